import type { Model, TableSchema } from '@nozbe/watermelondb';

export const chatTables: TableSchema[] = [];
export const chatModels: (typeof Model)[] = [];
