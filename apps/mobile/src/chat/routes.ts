export type ChatRouteParams = {
  ArchivedChats: undefined;
  ConversationInfo: { conversationId: string };
  SearchConversation: { conversationId: string };
  SharedMedia: { conversationId: string; initialGroup: 'media' | 'documents' };
  /** `messageAtMs` is the `createdAtMs` of a message to open at and highlight. */
  Conversation: { conversationId: string; messageAtMs?: number };
  NewChat: undefined;
  NewGroup: undefined;
  AddGroupMembers: { conversationId: string };
};
