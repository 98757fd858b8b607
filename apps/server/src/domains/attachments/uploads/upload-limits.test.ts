import { UPLOAD_BYTES_PER_DAY, UPLOADS_PER_DAY } from '@wardroom/contracts/attachments';
import { DAY_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  putContent,
  requestUpload,
  uploadFile,
} from '../../../../../../test/factories/attachments';
import { createFrozenClock } from '../../../../../../test/fakes/test-clock';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { rateLimits } from '../../../infrastructure/rate-limits/tables';
import { attachments } from '../tables';
import { enforceUploadLimits } from './upload-limits';

const REMAINING_BYTES = 5000;
const LIMIT_REACHED = { status: 429, code: 'upload_limit_reached' };

const server = await setUpTestServer({ clock: createFrozenClock() });

async function createUserNearSizeLimit() {
  const user = await server.createUser();
  await enforceUploadLimits(server.context, user.id, UPLOAD_BYTES_PER_DAY - REMAINING_BYTES);
  return user;
}

function requestRemainingBytes(user) {
  return requestUpload(user, { sizeBytes: REMAINING_BYTES });
}

it('accepts the upload that reaches the daily size limit', async () => {
  const user = await createUserNearSizeLimit();

  await expect(requestRemainingBytes(user)).resolves.toHaveProperty('uploadUrl');
});

it('rejects an upload that exceeds the daily size limit by one byte', async () => {
  const user = await createUserNearSizeLimit();

  const request = requestUpload(user, { sizeBytes: REMAINING_BYTES + 1 });

  await expect(request).rejects.toMatchObject(LIMIT_REACHED);
});

it('resets the size limit on the next day', async () => {
  const user = await createUserNearSizeLimit();
  await requestRemainingBytes(user);

  server.clock.advanceTime(DAY_MS);

  await expect(requestRemainingBytes(user)).resolves.toHaveProperty('uploadUrl');
});

it('does not count the size of a failed upload', async () => {
  const user = await createUserNearSizeLimit();
  const { uploadUrl } = await requestRemainingBytes(user);

  await Promise.allSettled([putContent(server, uploadUrl, 'truncated')]);

  await expect(requestRemainingBytes(user)).resolves.toHaveProperty('uploadUrl');
});

it('rejects an upload past the daily count', async () => {
  const user = await server.createUser();
  await requestUpload(user);
  await server.database
    .update(rateLimits)
    .set({ usedCount: UPLOADS_PER_DAY })
    .where(eq(rateLimits.key, `uploads:${user.id}`));

  await expect(requestUpload(user)).rejects.toMatchObject(LIMIT_REACHED);
});

it('rejects an upload once 50 GB are stored, and names the limit', async () => {
  const user = await server.createUser();
  for (let index = 0; index < 25; index++) await uploadFile(server, user);
  await server.database
    .update(attachments)
    .set({ sizeBytes: 2_000_000_000 })
    .where(eq(attachments.ownerId, user.id));

  await expect(requestUpload(user, { sizeBytes: 1 })).rejects.toMatchObject({
    code: 'storage_limit_reached',
    details: { limitGb: 50 },
  });
});
