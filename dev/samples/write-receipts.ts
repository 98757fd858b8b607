// Redraws the sample receipts in this directory: npx tsx dev/samples/write-receipts.ts
import { writeFile } from 'node:fs/promises';
import { drawInvoice } from './draw-invoice';
import { drawReceipt, type PrintedReceipt } from './draw-receipt';

const RECEIPTS_BY_FILE_NAME: Record<string, PrintedReceipt> = {
  'receipt-bistro-eur.jpg': {
    merchant: 'Harbour Bistro',
    address: '14 Quay Street',
    date: '2027-01-05',
    total: '46.20',
    tax: '4.20',
    currency: 'EUR',
    category: 'meals',
    items: [
      { description: 'Fish of the day', quantity: '2', amount: '33.50' },
      { description: 'Sparkling water', quantity: '1', amount: '3.25' },
      { description: 'Espresso', quantity: '2', amount: '5.25' },
    ],
  },
  'receipt-stationery-usd.jpg': {
    merchant: 'Juniper Stationery',
    address: '221 Market Street',
    date: '2026-12-18',
    total: '31.86',
    tax: '2.36',
    currency: 'USD',
    category: 'supplies',
    items: [
      { description: 'Notebook', quantity: '3', amount: '23.85' },
      { description: 'Marker set', quantity: '1', amount: '8.90' },
      { description: 'Discount', quantity: '1', amount: '-3.25' },
    ],
  },
  'receipt-taxi-jpy.jpg': {
    merchant: 'Sakura Taxi',
    address: 'Shibuya, Tokyo',
    date: '2026-11-24',
    total: '4620',
    tax: '420',
    currency: 'JPY',
    category: 'travel',
    items: [
      { description: 'Metered fare', quantity: '1', amount: '3750' },
      { description: 'Booking fee', quantity: '1', amount: '450' },
    ],
  },
};

const INVOICE: PrintedReceipt = {
  merchant: 'Framekit',
  address: '90 Foundry Lane',
  date: '2027-01-04',
  total: '57.60',
  tax: '9.60',
  currency: 'USD',
  category: 'software',
  items: [{ description: 'Studio subscription', quantity: '4', amount: '48.00' }],
};

await writeFile(
  new URL('invoice-two-pages.pdf', import.meta.url),
  await drawInvoice(INVOICE, { pageCount: 2 }),
);
for (const [fileName, receipt] of Object.entries(RECEIPTS_BY_FILE_NAME)) {
  await writeFile(new URL(fileName, import.meta.url), await drawReceipt(receipt));
}
