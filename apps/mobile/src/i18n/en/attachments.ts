export const attachments = {} as const;

export const attachmentsErrors = {
  attachment_too_large: 'This file is over the 100 MB limit.',
} as const;
