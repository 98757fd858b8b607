import type { ReactElement } from 'react';
import { getAttachmentDirectory } from './attachment-paths';
import type { AttachmentContentProps } from './content/content-props';
import { DocumentRow } from './content/DocumentRow';
import { MediaThumbnail } from './content/MediaThumbnail';

/** What a message bubble shows for its attachment. */
export function AttachmentContent(props: AttachmentContentProps): ReactElement {
  const Content = props.attachment.kind === 'document' ? DocumentRow : MediaThumbnail;
  // The key keeps a recycled list row from showing the previous attachment's picture or download.
  return <Content key={getAttachmentDirectory(props.attachment)} {...props} />;
}
