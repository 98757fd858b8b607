import type { Attachment } from '@wardroom/contracts/attachments';
import type { ReactElement } from 'react';
import type { LocalAttachment } from '../../database/stored-attachment';

export interface AttachmentContentProps {
  attachment: Attachment | LocalAttachment;
  /** Selects colours that suit the `outgoingMessage` background. */
  isOutgoing: boolean;
  /** The message's time, for the bottom right corner. Over a picture it must be white. */
  messageStatus?: ReactElement;
  /** From 0 to 1, and set only while the upload runs. */
  uploadProgress?: number;
  onOpenMedia: (attachmentId: string) => void;
  onCancelUpload: () => void;
  /** The content takes the touches over it, so the bubble passes its own handler in. */
  onLongPress: () => void;
}
