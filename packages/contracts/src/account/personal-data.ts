import { z } from 'zod';
import { defineEndpoint, idSchema } from '../common';

export const DATA_EXPORTS_PER_HOUR = 5;
export const DATA_EXPORT_MIME = 'application/zip';
export const DATA_EXPORT_FILE_NAME = 'wardroom-data.zip';

export const exportDataEndpoint = defineEndpoint({
  method: 'get',
  path: '/account/export',
  summary: "Download the caller's data as a ZIP archive",
});

export const ownedTeamSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The next owner. Null when the caller is the only member, and the team is deleted. */
  successorName: z.string().nullable(),
});
export type OwnedTeam = z.infer<typeof ownedTeamSchema>;

export const previewAccountDeletionEndpoint = defineEndpoint({
  method: 'get',
  path: '/account/deletion-preview',
  summary: 'List what deleting the account does to each team that the caller owns',
  response: z.object({ ownedTeams: z.array(ownedTeamSchema) }),
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'delete',
  path: '/account',
  summary: "Delete the caller's account",
});
