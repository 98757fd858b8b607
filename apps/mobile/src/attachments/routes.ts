export type AttachmentsRouteParams = {
  /** `name` is the title and the shared file's name. `mime` selects the photo or the video view. */
  MediaViewer: { attachmentId: string; name: string; mime: string };
};
