// Everything that the assistant may import from chat. ESLint enforces it.
export { useChatEngine } from './ChatProvider';
export { Composer } from './composer/Composer';
export { prependToDraft } from './composer/use-draft';
export { LatestMessageList } from './conversation/LatestMessageList';
export type { ConversationDetails } from './local-conversation';
export type { LocalMessage } from './local-message';
export { TextBubble } from './messages/TextBubble';
