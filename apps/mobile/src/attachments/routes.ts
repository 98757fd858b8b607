export type AttachmentsRouteParams = {
  MediaViewer: { attachmentId: string };
};
