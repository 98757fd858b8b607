import { DAY_MS } from '@wardroom/contracts/common';
import { deleteExpiredData } from '@wardroom/server/jobs-module';
import { createLogger } from '@wardroom/server/infrastructure/logger';
import { expect, it, vi } from 'vitest';
import { uploadFile } from '../../factories/attachments';
import { createEmailAddress, sendCode } from '../../factories/auth';
import { createPendingRequest } from '../../factories/discovery';
import { createInvite, createTeam } from '../../factories/teams';
import { setUpTestServer } from '../test-server';
import { readAllTables } from './support/storage-dump';

const EXPIRING_TABLES = [
  'sign_in_challenges',
  'auth_sessions',
  'refresh_tokens',
  'chat_requests',
  'invites',
  'attachments',
  'rate_limits',
];

const server = await setUpTestServer();

async function listNonEmptyTables() {
  const rowsByTable = await readAllTables(server);
  return EXPIRING_TABLES.filter(name => rowsByTable[`public.${name}`].length > 0);
}

it('deletes the expired rows of every domain in one run', async () => {
  const { sender } = await createPendingRequest(server);
  const team = await createTeam(server, { owner: sender });
  await createInvite(server, { team, inviter: sender, email: createEmailAddress() });
  await sendCode(server, createEmailAddress());
  await uploadFile(server, sender);
  const populatedTables = await listNonEmptyTables();
  server.clock.advanceTime(30 * DAY_MS);

  await deleteExpiredData(server.context, server.modules);

  expect(populatedTables).toEqual(EXPIRING_TABLES);
  expect(await listNonEmptyTables()).toEqual([]);
});

it('continues with the next domain after one fails', async () => {
  const failingModule = { deleteExpiredData: () => Promise.reject(new Error('disk failure')) };
  const nextModule = { deleteExpiredData: vi.fn().mockResolvedValue() };
  const context = { ...server.context, logger: createLogger('silent') };

  await deleteExpiredData(context, [failingModule, nextModule]);

  expect(nextModule.deleteExpiredData).toHaveBeenCalledOnce();
});

it('registers the run with the job scheduler', async () => {
  await expect
    .poll(async () => (await readAllTables(server))['graphile_worker._private_known_crontabs'])
    .toMatchObject([{ identifier: 'delete_expired_data' }]);
});
