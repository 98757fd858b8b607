import { readPreference } from '../../../apps/mobile/src/database/preferences';
import { queryReceipts } from '../../../apps/mobile/src/database/receipts/receipt-record';
import { STORED_SCANS } from '../../../apps/mobile/src/receipts/scan/scan-queue';
import { upgradeStoredReceipts } from '../../../apps/mobile/src/receipts/sync/receipt-store';
import { launchUpgradedPhone } from './upgraded-phone';

async function fetchUpgradedReceipts(options) {
  const { services } = await launchUpgradedPhone('1.0.0');
  await upgradeStoredReceipts(services);
  return (await queryReceipts(services.database, options).fetch()).map(record => record.value);
}

it('lists the draft that 1.0.0 stored, with its photo as the only page', async () => {
  const drafts = await fetchUpgradedReceipts({ isConfirmed: false });

  expect(drafts).toMatchObject([{ merchant: 'Paper & Ink', pageIds: [drafts[0].imageId] }]);
});

it('finds a receipt that 1.0.0 stored', async () => {
  const receipts = await fetchUpgradedReceipts({ searchText: 'cafe 38,40' });

  expect(receipts).toMatchObject([{ merchant: 'Café Marlow' }]);
});

it('keeps the scan that 1.1.0 had not uploaded', async () => {
  const { services } = await launchUpgradedPhone('1.1.0');

  const scans = await readPreference(services.database, STORED_SCANS);

  expect(scans).toMatchObject([{ step: 'uploading', file: { name: 'Invoice.pdf' } }]);
});
