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
  uploading: 'Uploading',
  downloading: 'Downloading',
  cancel: { upload: 'Cancel upload', download: 'Cancel download' },
  remove: 'Remove attachment',
  kinds: { image: 'Photo', video: 'Video' },
  gif: 'GIF',
  moreCount: '+{{value}}',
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
    limits: {
      any: 'Up to {{maxCount}} at once, and {{limit}} each.',
      receipt: 'Photos or PDFs, up to {{maxCount}} at once.',
    },
    compressionTitle_one: 'Preparing your video…',
    compressionTitle_other: 'Preparing {{count}} files…',
    notAdded: '{{size}} · Not added',
    chooseFromLibrary: 'Choose from library',
    chooseAnother: 'Choose another',
    openSettings: 'Allow the camera in Settings',
    removePhoto: 'Remove photo',
  },
  pickerFailures: {
    cameraDenied: {
      title: 'Camera access is off',
      message: 'You can use your photo library instead.',
    },
    cameraUnavailable: {
      title: 'The camera isn’t available',
      message: 'You can choose from your photo library instead.',
    },
    tooLarge: {
      title_one: 'This file is too large',
      title_other: 'These files are too large',
      message: 'The {{limit}} limit applies to every file.',
    },
    tooMany: {
      title: 'That’s too many at once',
      message: 'You can add up to {{maxCount}} at a time. Add the rest afterwards.',
    },
    unreadable: {
      title_one: 'Can’t open this file',
      title_other: 'Can’t open these files',
      message: 'What you chose may be damaged or unsupported, or your phone may be out of space.',
    },
  },
  avatar: { add: 'Add a photo', change: 'Change photo' },
  viewer: {
    sentTime: '{{day}}, {{time}}',
    share: 'Share',
    delete: 'Delete',
    position: '{{position}} of {{total}}',
    previous: 'Previous',
    next: 'Next',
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
  storage_limit_reached:
    'You’ve reached your {{limitGb}} GB storage limit. It covers your receipts and the files you’ve sent.',
  upload_limit_reached: 'You’ve reached today’s upload limit of 1,000 files or 5 GB.',
} as const;
