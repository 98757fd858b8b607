export type ChatRouteParams = {
  Conversation: { conversationId: string };
};
