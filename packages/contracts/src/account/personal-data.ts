import { defineEndpoint } from '../common';

export const DATA_EXPORTS_PER_HOUR = 5;
export const DATA_EXPORT_MIME = 'application/zip';
export const DATA_EXPORT_FILE_NAME = 'wardroom-data.zip';

export const exportDataEndpoint = defineEndpoint({
  method: 'get',
  path: '/account/export',
  summary: "Download the caller's data as a ZIP archive",
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'delete',
  path: '/account',
  summary: "Delete the caller's account",
});
