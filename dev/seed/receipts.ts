import { randomUUID } from 'node:crypto';
import { applyCurrencyScale, sumAmounts, type ReceiptDetails } from '@wardroom/contracts/receipts';
import type { ServerContext } from '@wardroom/server/domains/context';
import { runReceiptChange } from '@wardroom/server/domains/receipts/changes';
import { normalizeFields } from '@wardroom/server/domains/receipts/fields';
import { createReceipt } from '@wardroom/server/domains/receipts/receipts';
import { updateReceipt } from '@wardroom/server/domains/receipts/rows';
import type { RunningServer } from '@wardroom/server/server';
import { DateTime } from 'luxon';
import { storeAttachment } from '../store-attachment';
import { drawInvoice } from '../samples/draw-invoice';
import { drawReceipt } from '../samples/draw-receipt';
import type { SeedUsers } from './users';

type Merchant = Pick<ReceiptDetails, 'merchant' | 'category' | 'currency'> & { note?: string };
type Item = [quantity: number, description: string, amount: string];
type Purchase = [monthsAgo: number, daysAgo: number, merchant: Merchant, tax: string, ...Item[]];

const CAFE: Merchant = { merchant: 'Café Marlow', category: 'meals', currency: 'EUR' };
const RAIL: Merchant = { merchant: 'Coastline Rail', category: 'travel', currency: 'EUR' };
const HOTEL: Merchant = {
  merchant: 'Hotel Alder',
  category: 'travel',
  currency: 'EUR',
  note: 'Location shoot. Bill to the client.',
};
const STATIONER: Merchant = { merchant: 'Paper & Ink', category: 'supplies', currency: 'EUR' };
const COURIER: Merchant = { merchant: 'Swift Couriers', category: 'other', currency: 'EUR' };
const BISTRO: Merchant = { merchant: 'Harbour Bistro', category: 'meals', currency: 'EUR' };
const TAXI: Merchant = { merchant: 'Northside Taxi', category: 'travel', currency: 'EUR' };
const FRAMEKIT: Merchant = { merchant: 'Framekit', category: 'software', currency: 'USD' };
const FOUNDRY: Merchant = { merchant: 'Moji Type', category: 'software', currency: 'JPY' };

/** The second is a PDF, and a duplicate of a confirmed purchase. */
const UNCONFIRMED_PURCHASES: Purchase[] = [
  [0, 0, STATIONER, '4.60', [4, 'Sketch pad', '23.00']],
  [0, 4, FRAMEKIT, '0.00', [4, 'Editor seat', '48.00']],
];

const CONFIRMED_PURCHASES: Purchase[] = [
  [0, 1, CAFE, '3.20', [2, 'Lunch special', '28.00'], [2, 'Flat white', '7.20']],
  [0, 2, RAIL, '19.50', [2, 'Return ticket', '195.40']],
  [0, 5, HOTEL, '35.00', [2, 'Double room', '318.00'], [2, 'Breakfast', '36.00']],
  [0, 4, FRAMEKIT, '0.00', [4, 'Editor seat', '48.00']],
  [0, 6, FOUNDRY, '290', [1, 'Font licence', '2910']],
  [1, 1, CAFE, '24.60', [4, 'Set dinner', '246.00']],
  [1, 3, HOTEL, '50.10', [3, 'Double room', '501.00']],
  [1, 4, FRAMEKIT, '0.00', [4, 'Editor seat', '48.00']],
  [1, 5, TAXI, '2.60', [1, 'Airport fare', '26.00']],
  [2, 2, STATIONER, '119.80', [1, 'Photo printer', '599.00']],
  [2, 4, FRAMEKIT, '0.00', [4, 'Editor seat', '48.00']],
  [2, 5, RAIL, '25.20', [3, 'Return ticket', '252.00']],
  [2, 6, COURIER, '3.70', [1, 'Standard parcel', '18.50']],
  [3, 1, HOTEL, '41.80', [2, 'Studio room', '418.00']],
  [3, 2, BISTRO, '8.40', [3, 'Fish of the day', '72.00'], [3, 'Espresso', '12.00']],
  [3, 4, FRAMEKIT, '0.00', [3, 'Editor seat', '36.00']],
  [3, 6, COURIER, '14.50', [1, 'Express parcel', '72.50']],
  [4, 1, CAFE, '1.80', [5, 'Flat white', '18.00']],
  [4, 2, TAXI, '1.90', [1, 'Metered fare', '19.00']],
  [4, 3, RAIL, '66.40', [4, 'Sleeper ticket', '664.00']],
  [5, 2, STATIONER, '75.60', [6, 'Ink cartridge', '378.00']],
  [5, 5, BISTRO, '6.20', [2, 'Set dinner', '62.00']],
];

function createDetails([monthsAgo, daysAgo, merchant, tax, ...lines]: Purchase): ReceiptDetails {
  const sameDayOfMonth = DateTime.now().minus({ months: monthsAgo });
  const date = sameDayOfMonth.set({ day: Math.max(1, sameDayOfMonth.day - daysAgo) }).toISODate();
  const items = lines.map(([quantity, description, amount]) => ({
    description,
    quantity: String(quantity),
    amount,
  }));
  const total = sumAmounts([tax, ...items.map(item => item.amount)]);
  return {
    note: '',
    ...merchant,
    date,
    tax,
    items,
    total: applyCurrencyScale(total, merchant.currency),
  };
}

async function storeReceipt(
  context: ServerContext,
  ownerId: string,
  purchase: Purchase,
  state: 'review' | 'confirmed',
): Promise<void> {
  const details = createDetails(purchase);
  const printedReceipt = { ...details, address: '8 Harbour Road' };
  const isPdf = details.category === 'software' && state === 'review';
  const upload = await storeAttachment(context, {
    ownerId,
    purpose: 'receipt',
    name: isPdf ? 'invoice.pdf' : 'receipt.jpg',
    content: await (isPdf
      ? drawInvoice(printedReceipt, { pageCount: 2 })
      : drawReceipt(printedReceipt)),
  });
  const id = randomUUID();
  await createReceipt(context, ownerId, { id, [isPdf ? 'documentId' : 'imageId']: upload.id });
  await runReceiptChange(context.database, ownerId, (transaction, sequence) =>
    updateReceipt(transaction, context.keyring, id, {
      fields: normalizeFields(details),
      state,
      sequence,
    }),
  );
}

/** The team's owner has every purchase, and each teammate has a third of them. */
export async function seedReceipts(
  { context }: RunningServer,
  { maya, priya, tomas, hana }: SeedUsers,
): Promise<void> {
  const storeConfirmedReceipts = (ownerId: string, purchases: Purchase[]): Promise<void[]> =>
    Promise.all(purchases.map(purchase => storeReceipt(context, ownerId, purchase, 'confirmed')));

  await storeConfirmedReceipts(maya.id, CONFIRMED_PURCHASES);
  for (const purchase of UNCONFIRMED_PURCHASES)
    await storeReceipt(context, maya.id, purchase, 'review');
  const teammates = [priya, tomas, hana];
  for (const [teammateIndex, { id }] of teammates.entries()) {
    await storeConfirmedReceipts(
      id,
      CONFIRMED_PURCHASES.filter((_, index) => index % teammates.length === teammateIndex),
    );
  }
}
