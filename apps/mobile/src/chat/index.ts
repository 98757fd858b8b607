// The parts of chat from which the assistant builds its conversation.
export { Composer, type ComposerHandle } from './composer/Composer';
export { prependToDraft } from './composer/use-draft';
export { formatPreview } from './conversation-text';
export { ConnectionStrip } from './conversation/ConnectionStrip';
export { useLatestMessages } from './conversation/use-conversation-history';
export type { ChatContext, ReceivedChanges } from './engine/context';
export {
  canChangeSettings,
  type ConversationDetails,
  type LocalConversation,
} from './local-conversation';
export { createLocalMessage, type LocalMessage } from './local-message';
export { Bubble } from './messages/Bubble';
export type { MessageHistory } from './messages/message-history';
export { MessageList, type MessageListHandle } from './messages/MessageList';
export { InlineStatus } from './messages/MessageStatus';
export { MessageText } from './messages/MessageText';
export { useChatEngine } from './ChatProvider';
