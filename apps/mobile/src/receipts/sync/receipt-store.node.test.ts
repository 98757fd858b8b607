import { RECEIPT_SYNC_PAGE_SIZE } from '@wardroom/contracts/receipts';
import { Settings } from 'luxon';
import { createReceiptsServer } from '../../../../../test/app/receipts';
import { createSqliteCapabilities } from '../../../../../test/app/sqlite-capabilities';
import { createTestServices } from '../../../../../test/app/test-services';
import { queryReceipts } from '../../database/receipts/receipt-record';
import { getSubtotalCollection } from '../../database/receipts/subtotal-record';
import { prefetchImages } from './prefetch-images';
import { storeReceipt, syncReceipts } from './receipt-store';

const fetchValues = async query => (await query.fetch()).map(record => record.value);

async function createDevice(initialFields) {
  const server = createReceiptsServer(initialFields);
  const capabilities = createSqliteCapabilities(server);
  const { services } = await createTestServices({ server, capabilities });
  return {
    server,
    files: capabilities.files,
    firstReceipt: server.initialReceipts[0],
    runSync: () => syncReceipts(services),
    runPrefetch: () => prefetchImages(services, new AbortController().signal),
    storeResponse: receipt => storeReceipt(services, receipt),
    listReceipts: (options = {}) => fetchValues(queryReceipts(services.database, options)),
    listSubtotals: () => fetchValues(getSubtotalCollection(services.database).query()),
  };
}

async function createSyncedDevice(initialFields = [{}]) {
  const device = await createDevice(initialFields);
  await device.runSync();
  return device;
}

afterEach(() => {
  Settings.defaultZone = 'system';
});

describe('sync', () => {
  it('requests only the changes after the last sync', async () => {
    const { server, runSync } = await createSyncedDevice([{}, {}]);

    await runSync();

    expect(server.listHandler.mock.lastCall[0].query.after).toBe(2);
  });

  it('resumes after the last stored page when a request fails', async () => {
    const { server, runSync } = await createDevice(Array(RECEIPT_SYNC_PAGE_SIZE + 1).fill({}));
    server.listHandler
      .mockImplementationOnce(server.listChanges)
      .mockRejectedValueOnce(new Error('connection reset'));
    await Promise.allSettled([runSync()]);

    await runSync();

    const cursors = server.listHandler.mock.calls.map(([{ query }]) => query.after);
    expect(cursors).toEqual([0, RECEIPT_SYNC_PAGE_SIZE, RECEIPT_SYNC_PAGE_SIZE]);
  });

  it('sends the last change that it has applied', async () => {
    const { server, firstReceipt, runSync } = await createSyncedDevice();

    await runSync();

    const [{ query }] = server.listHandler.mock.lastCall;
    expect(query).toEqual({ after: 1, lastChangeId: firstReceipt.id, lastChangeSequence: 1 });
  });

  it('removes a receipt that another device deleted', async () => {
    const { server, firstReceipt, runSync, listReceipts } = await createSyncedDevice();
    server.deleteReceipt(firstReceipt.id);

    await runSync();

    expect(await listReceipts()).toEqual([]);
  });

  it('starts again when the server was restored to an earlier cursor', async () => {
    const { server, firstReceipt, runSync, listReceipts } = await createSyncedDevice([{}, {}]);
    server.listHandler.mockImplementation(createReceiptsServer([firstReceipt]).listChanges);

    await runSync();

    expect(await listReceipts()).toEqual([firstReceipt]);
  });

  it('ignores a response that is older than the stored receipt', async () => {
    const { server, storeResponse, listReceipts } = await createDevice();
    const readResult = server.writeReceipt({ state: 'review' });
    const saveResult = server.writeReceipt({ id: readResult.id, state: 'confirmed' });
    await storeResponse(saveResult);

    await storeResponse(readResult);

    expect(await listReceipts()).toEqual([saveResult]);
  });

  it('does not restore a deleted receipt from a late response', async () => {
    const { server, firstReceipt, runSync, storeResponse, listReceipts } = await createDevice([{}]);
    server.deleteReceipt(firstReceipt.id);
    await runSync();

    await storeResponse(firstReceipt);

    expect(await listReceipts()).toEqual([]);
  });
});

describe('list', () => {
  it('orders by date, and a receipt without one by its scan', async () => {
    const { listReceipts } = await createSyncedDevice([
      { date: '2024-09-01' },
      { date: '2024-09-20' },
      { date: null, state: 'failed', createdAt: '2024-09-10T12:00:00.000Z' },
    ]);

    const receipts = await listReceipts();

    expect(receipts.map(({ date }) => date)).toEqual(['2024-09-20', null, '2024-09-01']);
  });

  it.each(['America/Los_Angeles', 'Asia/Tokyo'])(
    'has 1 September in September in %s',
    async zone => {
      Settings.defaultZone = zone;
      const { listReceipts } = await createSyncedDevice([{ date: '2024-09-01' }]);

      expect(await listReceipts({ month: '2024-09' })).toHaveLength(1);
    },
  );
});

describe('search', () => {
  const RECEIPTS = [
    { merchant: 'Café Marlow', total: '38.40', note: 'Lunch with Tomás' },
    {
      merchant: 'Paper & Ink',
      total: '1238.40',
      items: [{ description: 'Sketch pad', quantity: '1', amount: '23.00' }],
    },
    { merchant: '東京タクシー', total: '3200', currency: 'JPY' },
  ];

  it.each([
    ['marlow CAFE', ['Café Marlow']],
    ['tomas', ['Café Marlow']],
    ['€38,40', ['Café Marlow']],
    ['sketch', ['Paper & Ink']],
    ['paper & ink', ['Paper & Ink']],
    ['1 238,40', ['Paper & Ink']],
    ['東京', ['東京タクシー']],
    ['¥3,200', ['東京タクシー']],
    ['m%w', []],
  ])('finds %j in %j', async (searchText, expectedMerchants) => {
    const { listReceipts } = await createSyncedDevice(RECEIPTS);

    const receipts = await listReceipts({ searchText });

    expect(receipts.map(receipt => receipt.merchant)).toEqual(expectedMerchants);
  });
});

describe('subtotals', () => {
  it.each([
    ['EUR', ['0.10', '0.20'], '0.3'],
    ['JOD', ['12.345', '0.001'], '12.346'],
  ])('adds %s %j exactly', async (currency, totals, amount) => {
    const { listSubtotals } = await createSyncedDevice(totals.map(total => ({ total, currency })));

    expect(await listSubtotals()).toEqual([
      { month: '2024-09', category: 'meals', currency, amount, receiptCount: 2 },
    ]);
  });

  it('adds 10,000 receipts exactly', async () => {
    const { listSubtotals } = await createSyncedDevice(Array(10_000).fill({ total: '0.10' }));

    expect(await listSubtotals()).toMatchObject([{ amount: '1000', receiptCount: 10_000 }]);
  });

  it('omits an unconfirmed receipt', async () => {
    const { listSubtotals } = await createSyncedDevice([{ state: 'review' }]);

    expect(await listSubtotals()).toEqual([]);
  });

  it.each([
    [{ total: '3.05' }, { amount: '3.05' }],
    [{ date: '2024-08-31' }, { month: '2024-08' }],
    [{ currency: 'USD' }, { currency: 'USD' }],
    [{ category: 'travel' }, { category: 'travel' }],
    [{ merchant: 'Renamed' }, { receiptCount: 1 }],
  ])('follows the edit %j', async (edit, expected) => {
    const { server, firstReceipt, runSync, listSubtotals } = await createSyncedDevice();
    server.writeReceipt({ ...firstReceipt, ...edit });

    await runSync();

    expect(await listSubtotals()).toMatchObject([expected]);
  });

  it('subtracts a deleted receipt', async () => {
    const device = await createSyncedDevice([{ total: '0.10' }, { total: '0.25' }]);
    device.server.deleteReceipt(device.firstReceipt.id);

    await device.runSync();

    expect(await device.listSubtotals()).toMatchObject([{ amount: '0.25', receiptCount: 1 }]);
  });

  it('counts a receipt once when a response and two syncs deliver it together', async () => {
    const { firstReceipt, runSync, storeResponse, listSubtotals } = await createDevice([{}]);

    await Promise.all([runSync(), storeResponse(firstReceipt), runSync()]);

    expect(await listSubtotals()).toMatchObject([{ receiptCount: 1 }]);
  });
});

describe('images', () => {
  it('downloads each image once', async () => {
    const { files, runPrefetch } = await createSyncedDevice([{}, {}]);

    await runPrefetch();
    await runPrefetch();

    expect(files.downloadFile).toHaveBeenCalledTimes(2);
  });

  it('skips the image of the 501st newest receipt', async () => {
    const device = await createSyncedDevice([{ date: '2020-01-01' }, ...Array(500).fill({})]);

    await device.runPrefetch();

    const cachedPaths = [...device.files.contentsByPath.keys()];
    expect(cachedPaths).toHaveLength(500);
    expect(cachedPaths.join()).not.toContain(device.firstReceipt.imageId);
  });

  it('continues after an image that no longer exists', async () => {
    const { files, runPrefetch } = await createSyncedDevice([{}, {}]);
    files.downloadFile.mockResolvedValueOnce({ status: 404 });

    await runPrefetch();

    expect(files.contentsByPath.size).toBe(1);
  });

  it("deletes a deleted receipt's image", async () => {
    const { server, files, firstReceipt, runSync, runPrefetch } = await createSyncedDevice();
    await runPrefetch();
    server.deleteReceipt(firstReceipt.id);

    await runSync();

    expect(files.contentsByPath.size).toBe(0);
  });
});
