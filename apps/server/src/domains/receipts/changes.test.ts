import {
  deleteReceiptEndpoint,
  listReceiptChangesEndpoint,
  RECEIPT_SYNC_PAGE_SIZE,
  saveReceiptEndpoint,
} from '@wardroom/contracts/receipts';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createReceipt,
  listChanges,
  RECEIPT_DETAILS,
} from '../../../../../test/factories/receipts';
import { countBlockedQueries } from '../../../../../test/server/blocked-queries';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { runReceiptChange } from './changes';
import { updateReceipt } from './rows';

const server = await setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createUser();
});

const saveReceipt = ({ params }) =>
  owner.request(saveReceiptEndpoint, { params, body: RECEIPT_DETAILS });

function insertReceipts(receiptCount) {
  return server.database.execute(sql`
    WITH images AS (
      INSERT INTO attachments (id, owner_id, purpose, kind, encrypted_name, mime, size_bytes, created_at)
      SELECT gen_random_uuid(), ${owner.id}, 'receipt', 'image', '', 'image/jpeg', 0, now()
      FROM generate_series(1, ${receiptCount}) RETURNING id
    ), counter AS (
      INSERT INTO receipt_sequences (owner_id, last_sequence) VALUES (${owner.id}, ${receiptCount})
    )
    INSERT INTO receipts (id, owner_id, original_id, page_ids, created_at, sequence)
    SELECT gen_random_uuid(), ${owner.id}, id, ARRAY[id], now(), row_number() OVER () FROM images`);
}

it('lists only the receipts that changed after the cursor', async () => {
  const changedReceipt = await createReceipt(server, owner);
  await createReceipt(server, owner);
  const { cursor } = await listChanges(owner);

  await saveReceipt(changedReceipt);

  expect((await listChanges(owner, cursor)).receipts).toMatchObject([{ id: changedReceipt.id }]);
});

it('lists a deletion once', async () => {
  const { id, params } = await createReceipt(server, owner);
  await owner.request(deleteReceiptEndpoint, { params });

  const firstPage = await listChanges(owner);
  const secondPage = await listChanges(owner, firstPage.cursor);

  expect([firstPage.deletedIds, secondPage.deletedIds]).toEqual([[id], []]);
});

it("omits other users' receipts", async () => {
  await createReceipt(server, await server.createUser());
  expect((await listChanges(owner)).receipts).toEqual([]);
});

it('misses no change when a later one is sent before an earlier one commits', async () => {
  const earlier = await createReceipt(server, owner);
  const later = await createReceipt(server, owner);

  const { cursor, laterSave } = await runReceiptChange(
    server.database,
    owner.id,
    async (transaction, sequence) => {
      await updateReceipt(transaction, server.context.keyring, earlier.id, { sequence });
      const laterSave = saveReceipt(later);
      await expect.poll(() => countBlockedQueries(server.database)).toBe(1);
      return { laterSave, cursor: (await listChanges(owner)).cursor };
    },
  );
  await laterSave;

  const { receipts } = await listChanges(owner, cursor);
  expect(receipts).toMatchObject([{ id: earlier.id }, { id: later.id }]);
});

it('pages through 10,000 receipts without a gap or a repeat', async () => {
  await insertReceipts(10_000);

  const sequences = [];
  let page = { cursor: 0, hasMore: true };
  while (page.hasMore) {
    page = await listChanges(owner, page.cursor);
    sequences.push(...page.receipts.map(receipt => receipt.sequence));
  }

  expect(sequences).toEqual(Array.from({ length: 10_000 }, (_, index) => index + 1));
});

it('lists a deletion on the page that holds its sequence number', async () => {
  await insertReceipts(RECEIPT_SYNC_PAGE_SIZE);
  const { id, params } = await createReceipt(server, owner);
  await owner.request(deleteReceiptEndpoint, { params });

  const firstPage = await listChanges(owner);
  const secondPage = await listChanges(owner, firstPage.cursor);

  expect([firstPage, secondPage]).toMatchObject([
    { deletedIds: [], hasMore: true },
    { deletedIds: [id], hasMore: false },
  ]);
});

it('returns its own cursor for one that is ahead of it', async () => {
  await createReceipt(server, owner);
  expect((await listChanges(owner, 99)).cursor).toBe(1);
});

describe("a client's last change", () => {
  function listChangesSince({ id, sequence }) {
    const query = { after: sequence, lastChangeId: id, lastChangeSequence: sequence };
    return owner.request(listReceiptChangesEndpoint, { query });
  }

  it('resets the cursor when a restore has reissued its sequence number', async () => {
    const { id } = await createReceipt(server, owner);
    await saveReceipt(await createReceipt(server, owner));

    expect((await listChangesSince({ id, sequence: 2 })).cursor).toBe(0);
  });

  it('stays valid after its receipt is deleted', async () => {
    const { id, params } = await createReceipt(server, owner);
    const { lastChange } = await listChanges(owner);

    await owner.request(deleteReceiptEndpoint, { params });

    expect((await listChangesSince(lastChange)).lastChange).toEqual({ id, sequence: 2 });
  });
});

it.each(['-1', 'abc', '1.5', '1e30'])('rejects the cursor %s', async cursor => {
  await expect(listChanges(owner, cursor)).rejects.toMatchObject({ status: 400 });
});

it("notifies the owner's other devices of a change", async () => {
  const socket = await owner.connectSocket();
  await createReceipt(server, owner);
  expect(await socket.waitForEvent('receipts.changed')).toEqual({ type: 'receipts.changed' });
});
