export interface ViewerHeading {
  title: string;
  subtitle?: string;
}

export type AttachmentsRouteParams = {
  MediaViewer: {
    attachmentId: string;
    /** The shared file's name, and the title when there is no `heading`. */
    name: string;
    /** Selects the photo or the video view. */
    mime: string;
    heading?: ViewerHeading;
  };
};
