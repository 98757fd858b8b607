export type AttachmentsRouteParams = {
  /** Opens at `attachmentId`, among the conversation's photos and videos. */
  MediaViewer: { conversationId: string; attachmentId: string };
};
