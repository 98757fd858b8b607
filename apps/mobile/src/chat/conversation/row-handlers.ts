import type { PublicProfile } from '@wardroom/contracts/common';
import type { LocalMessage } from '../local-message';
import type { GroupedMessage } from '../messages/message-items';

export interface SelectedRow extends GroupedMessage {
  /** The top of the bubble, in the window. */
  windowY: number;
}

/** What a row can ask of its screen. The object is stable, so that it re-renders no row. */
export interface RowHandlers {
  openMenu: (row: SelectedRow) => void;
  showSender: (sender: PublicProfile) => void;
  showReactions: (localId: string) => void;
  showOriginal: (message: LocalMessage) => Promise<void>;
  /** Undefined when the user cannot write in the conversation. */
  startReply: ((message: LocalMessage) => void) | undefined;
  /** Cancels the messages, and returns their caption to the composer. */
  cancelUpload: (messages: LocalMessage[]) => void;
}
