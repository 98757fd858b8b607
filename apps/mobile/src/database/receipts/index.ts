import type { Model, TableSchema } from '@nozbe/watermelondb';

export const receiptTables: TableSchema[] = [];
export const receiptModels: (typeof Model)[] = [];
