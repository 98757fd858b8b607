export type ChatRouteParams = {
  ArchivedChats: undefined;
  ConversationInfo: { conversationId: string };
  SearchConversation: { conversationId: string };
  SharedMedia: { conversationId: string; initialGroup: 'pictures' | 'documents' };
  Conversation: { conversationId: string; messageAtMs?: number };
};
