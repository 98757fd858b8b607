import { randomUUID } from 'node:crypto';
import {
  getAttachmentLinkEndpoint,
  UNATTACHED_UPLOAD_LIFETIME_MS,
} from '@wardroom/contracts/attachments';
import {
  createReceiptEndpoint,
  deleteReceiptEndpoint,
  readReceiptEndpoint,
  saveReceiptEndpoint,
  updateReceiptEndpoint,
} from '@wardroom/contracts/receipts';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createReceipt,
  listChanges,
  listReceipts,
  RECEIPT_DETAILS,
  storeReceiptImage,
} from '../../../../../test/factories/receipts';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { deleteUnattachedUploads } from '../attachments/deletion';
import { auditEvents } from '../../infrastructure/audit/tables';
import { createReceiptsUserDataHandler } from './user-data';

const server = await setUpTestServer();
let owner, receipt;

beforeEach(async () => {
  server.clock.setTime('2027-03-01T09:00:00Z');
  owner = await server.createUser();
  receipt = await createReceipt(server, owner);
});

const saveReceipt = (overrides, user = owner) =>
  user.request(saveReceiptEndpoint, {
    params: receipt.params,
    body: { ...RECEIPT_DETAILS, ...overrides },
  });
const deleteReceipt = (user = owner) =>
  user.request(deleteReceiptEndpoint, { params: receipt.params });

describe('creation', () => {
  const requestCreation = (user, id, imageId) =>
    user.request(createReceiptEndpoint, { body: { id, imageId } });

  it('assumes no date or currency', async () => {
    expect(await listReceipts(owner)).toMatchObject([
      { state: 'uploading', date: null, total: null, currency: null },
    ]);
  });

  it('creates one receipt for concurrent requests with one id', async () => {
    const [id, imageId] = [randomUUID(), await storeReceiptImage(server, owner)];

    const [first, second] = await Promise.all([
      requestCreation(owner, id, imageId),
      requestCreation(owner, id, imageId),
    ]);

    expect(second).toEqual(first);
  });

  it('purges the second image of a creation that is repeated with a new upload', async () => {
    const attachmentId = await storeReceiptImage(server, owner);
    await requestCreation(owner, receipt.id, attachmentId);
    server.clock.advanceTime(UNATTACHED_UPLOAD_LIFETIME_MS);

    await deleteUnattachedUploads(server.context);

    await expect(
      owner.request(getAttachmentLinkEndpoint, { params: { attachmentId } }),
    ).rejects.toMatchObject({ status: 404 });
  });

  it("rejects another user's receipt id", async () => {
    const otherUser = await server.createUser();
    const imageId = await storeReceiptImage(server, otherUser);
    await expect(requestCreation(otherUser, receipt.id, imageId)).rejects.toMatchObject({
      status: 404,
    });
  });

  it("rejects another user's image", async () => {
    const imageId = await storeReceiptImage(server, await server.createUser());
    await expect(requestCreation(owner, randomUUID(), imageId)).rejects.toMatchObject({
      status: 404,
    });
  });

  it('rejects an image that another receipt uses', async () => {
    await expect(requestCreation(owner, randomUUID(), receipt.imageId)).rejects.toMatchObject({
      status: 404,
    });
  });
});

it('reports a missing model before requiring consent', async () => {
  await expect(
    owner.request(readReceiptEndpoint, { params: receipt.params }),
  ).rejects.toMatchObject({ code: 'ai_unavailable' });
});

describe('saving', () => {
  it('confirms the receipt with its details', async () => {
    await saveReceipt();
    expect(await listReceipts(owner)).toMatchObject([{ ...RECEIPT_DETAILS, state: 'confirmed' }]);
  });

  it('replaces the line items', async () => {
    await saveReceipt();
    expect((await saveReceipt({ items: [] })).items).toEqual([]);
  });

  it.each([
    ['12,5', 'EUR', '12.50'],
    ['12.345', 'JOD', '12.345'],
    ['999999999999.999', 'JOD', '999999999999.999'],
  ])('stores %s %s as exactly %s', async (total, currency, expected) => {
    expect((await saveReceipt({ total, currency })).total).toBe(expected);
  });

  it.each([{ tax: '12.51' }, { total: 12.5 }, { merchant: 'a\0b' }, { date: '0000-01-01' }])(
    'saves nothing when given %j',
    async overrides => {
      await expect(saveReceipt(overrides)).rejects.toMatchObject({ status: 400 });
      expect(await listReceipts(owner)).toMatchObject([{ state: 'uploading', total: null }]);
    },
  );

  it('rejects a date that has not begun at UTC+14', async () => {
    server.clock.setTime('2027-03-01T09:59:00Z');
    await expect(saveReceipt({ date: '2027-03-02' })).rejects.toThrow('date_in_future');
  });

  it('accepts a date that has begun at UTC+14', async () => {
    server.clock.setTime('2027-03-01T10:00:00Z');
    expect((await saveReceipt({ date: '2027-03-02' })).date).toBe('2027-03-02');
  });

  it('returns 404 for another user', async () => {
    await expect(saveReceipt({}, await server.createUser())).rejects.toMatchObject({ status: 404 });
  });
});

describe('updating', () => {
  const updateReceipt = body =>
    owner.request(updateReceiptEndpoint, { params: receipt.params, body });

  it('keeps the total that another device saved', async () => {
    await saveReceipt({ total: '200.50' });
    expect(await updateReceipt({ note: 'Team lunch' })).toMatchObject({
      total: '200.50',
      note: 'Team lunch',
    });
  });

  it('validates a change together with the stored details', async () => {
    await saveReceipt();
    await expect(updateReceipt({ tax: '99' })).rejects.toThrow('tax_exceeds_total');
  });

  it('keeps the note when a client that has no note field saves', async () => {
    await updateReceipt({ ...RECEIPT_DETAILS, note: 'Team lunch' });
    expect((await saveReceipt()).note).toBe('Team lunch');
  });
});

describe('deletion', () => {
  it('removes the image', async () => {
    await deleteReceipt();
    await expect(
      owner.request(getAttachmentLinkEndpoint, { params: { attachmentId: receipt.imageId } }),
    ).rejects.toMatchObject({ status: 404 });
  });

  it('is recorded in the audit log', async () => {
    await deleteReceipt();
    expect(
      await server.database.select().from(auditEvents).where(eq(auditEvents.subjectId, receipt.id)),
    ).toMatchObject([{ action: 'receipt.deleted', actorId: owner.id }]);
  });

  it('returns 404 for another user', async () => {
    await expect(deleteReceipt(await server.createUser())).rejects.toMatchObject({ status: 404 });
  });
});

describe('user data', () => {
  const userData = createReceiptsUserDataHandler(server.context);

  it("exports the user's receipts with their items", async () => {
    await saveReceipt();
    expect(await userData.exportUser(owner.id)).toMatchObject([{ json: [RECEIPT_DETAILS] }]);
  });

  it('purges receipts and tombstones', async () => {
    await deleteReceipt();
    await createReceipt(server, owner);

    await userData.purgeUser(owner.id);

    expect(await listChanges(owner)).toMatchObject({ receipts: [], deletedIds: [] });
  });
});
