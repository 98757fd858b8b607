export type ChatRouteParams = {
  Conversation: { conversationId: string };
  NotificationSettings: undefined;
};
