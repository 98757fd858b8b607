import type { Model, TableSchema } from '@nozbe/watermelondb';
import { ReceiptRecord, receiptsTable } from './receipt-record';
import { SubtotalRecord, subtotalsTable } from './subtotal-record';

export const receiptTables: TableSchema[] = [receiptsTable, subtotalsTable];
export const receiptModels: (typeof Model)[] = [ReceiptRecord, SubtotalRecord];
