export type AttachmentsRouteParams = {
  /** Opens at the message with `localId`, among the conversation's photos and videos. */
  MediaViewer: { conversationId: string; localId: string; senderId: string | null };
};
