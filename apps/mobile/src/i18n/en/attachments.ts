export const attachments = {
  size: {
    bytes: '{{value}} B',
    kilobytes: '{{value}} KB',
    megabytes: '{{value}} MB',
    gigabytes: '{{value}} GB',
  },
  transferred: '{{transferredSize}} of {{totalSize}}',
  percent: '{{value}}%',
  openPhoto: 'Open photo',
  playVideo: 'Play video',
  openDocument: 'Open {{name}}, {{size}}',
  uploading: 'Uploading',
  downloading: 'Downloading',
  cancelUpload: 'Cancel upload',
  thumbnail: {
    offline: 'Loads when you reconnect',
    failed: 'Didn’t load. Tap to retry.',
  },
  sources: {
    photoCamera: 'Take a photo',
    videoCamera: 'Record a video',
    library: 'Photo library',
    files: 'Choose a file',
  },
  picker: {
    limit: 'Each file can be up to {{limit}}.',
    compressionTitle: 'Preparing your video…',
    compressionMessage: 'Making it smaller, so that it sends faster.',
    chooseFromLibrary: 'Choose from library',
    chooseAnother: 'Choose another',
    openSettings: 'Allow the camera in Settings',
    removePhoto: 'Remove photo',
  },
  pickerFailures: {
    cameraDenied: {
      title: 'Camera access is off',
      message: 'Wardroom can’t use your camera. You can use your photo library instead.',
    },
    cameraUnavailable: {
      title: 'The camera isn’t available',
      message: 'You can choose from your photo library instead.',
    },
    tooLarge: {
      title: 'This file is too large',
      message: 'The {{limit}} limit applies to every file, so nothing was sent.',
    },
    unreadable: {
      title: 'Can’t open this file',
      message: 'It may be damaged or unsupported, or your phone may be out of space.',
    },
  },
  avatar: { add: 'Add a photo', change: 'Change photo' },
  viewer: {
    sentTime: '{{day}}, {{time}}',
    share: 'Share',
    photo: 'Photo. Pinch or double-tap to zoom.',
    offlinePreview: 'Offline. Showing a preview.',
    offline: { title: 'You’re offline', message: 'This will load as soon as you reconnect.' },
    failed: { title: 'That didn’t load', message: 'Check your connection and try again.' },
    missing: { title: 'No longer available', message: 'This file has been deleted.' },
    unplayable: {
      title: 'Can’t play this video',
      message: 'Use Share to open it in another app.',
    },
  },
} as const;

export const attachmentsErrors = {
  attachment_link_invalid: 'That took too long. Try again.',
  attachment_too_large: 'This file is over the 100 MB limit.',
  image_unreadable: 'This photo is damaged, or in a format that Wardroom can’t read.',
  image_dimensions_too_large: 'This photo has too many pixels. Choose a smaller one.',
  upload_limit_reached: 'You’ve uploaded as much as you can today.',
} as const;
