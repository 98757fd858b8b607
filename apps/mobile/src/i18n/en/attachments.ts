export const attachments = {} as const;

export const attachmentsErrors = {
  attachment_link_invalid: 'That took too long. Try again.',
  attachment_too_large: 'This file is over the 100 MB limit.',
  image_unreadable: 'This photo is damaged, or in a format that Wardroom can’t read.',
  image_dimensions_too_large: 'This photo has too many pixels. Choose a smaller one.',
} as const;
