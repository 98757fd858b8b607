import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import { auditEvents } from '@wardroom/server/infrastructure/audit/tables';
import { socketRoutes } from '@wardroom/server/infrastructure/realtime/tables';
import { and, eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createMarkedUser } from './support/marked-user';
import { setUpFullServer } from './support/scenario';
import { dumpDatabase, findMarkers, readAllTables } from './support/storage-dump';

// Only the purged users write content on this server, so any content that remains is theirs.
const server = await setUpFullServer();

async function createPurgedUser() {
  const { user, markers } = await createMarkedUser(server);
  // A route whose deletion failed when its socket closed.
  const route = { id: randomUUID(), userId: user.id, instanceId: server.context.instanceId };
  await server.database.insert(socketRoutes).values(route);
  await user.request(deleteAccountEndpoint);
  const isPurge = and(eq(auditEvents.action, 'account.purged'), eq(auditEvents.subjectId, user.id));
  await expect.poll(() => server.database.$count(auditEvents, isPurge)).toBe(1);
  return { user, markers };
}

async function listTablesWithValue(isMatch) {
  return Object.entries(await readAllTables(server))
    .filter(([, rows]) => rows.some(row => Object.values(row).some(value => isMatch(value, row))))
    .map(([name]) => name)
    .sort();
}

it('leaves no e-mail address, name or receipt text in any table', async () => {
  const { secret, personal } = (await createPurgedUser()).markers;

  expect(findMarkers(await dumpDatabase(server), { ...secret, ...personal })).toEqual([]);
});

it('leaves no ciphertext but the bodies of system messages, which name no person', async () => {
  await createPurgedUser();

  const isCiphertext = (value, row) =>
    Buffer.isBuffer(value) && !(row.system_event && !row.sender_id);
  expect(await listTablesWithValue(isCiphertext)).toEqual([]);
});

it('leaves no file', async () => {
  await createPurgedUser();

  expect(await readdir(server.fileDirectory)).toEqual([]);
});

it('leaves the user’s id only in the tables that docs/security.md names', async () => {
  const { user } = await createPurgedUser();

  expect(await listTablesWithValue(value => String(value).includes(user.id))).toEqual([
    'public.audit_events',
    'public.computer_events',
    'public.conversations',
    'public.messages',
    'public.rate_limits',
    'public.users',
  ]);
});
