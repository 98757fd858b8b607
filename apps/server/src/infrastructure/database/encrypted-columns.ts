import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { ConfigError } from '../config/config';
import type { Keyring } from '../encryption/keyring';
import { decryptText } from '../encryption/text-cipher';
import type { Executor } from './connection';

const KEY_CHECK_ROW_COUNT = 100;

export interface EncryptedColumn {
  /** Holds the output of `encryptText`. */
  valueColumn: PgColumn;
  /** A unique UUID column, whose value is the `associatedData` of the encryption. */
  idColumn: PgColumn;
}

export function getColumnName({ valueColumn }: EncryptedColumn): string {
  return `${getTableName(valueColumn.table)}.${toSnakeCase(valueColumn.name)}`;
}

/** Decrypts a sample of each column. The ids are random, so the lowest ones are of every age. */
export async function checkEncryptionKeys(
  executor: Executor,
  keyring: Keyring,
  columns: EncryptedColumn[],
): Promise<void> {
  for (const column of columns) {
    const { valueColumn, idColumn } = column;
    const rows = await executor
      .select({ id: sql<string>`${idColumn}`, value: sql<Buffer | null>`${valueColumn}` })
      .from(valueColumn.table)
      .orderBy(idColumn)
      .limit(KEY_CHECK_ROW_COUNT);
    for (const { id, value } of rows) {
      if (!value) continue;
      try {
        decryptText(keyring, value, id);
      } catch {
        throw new ConfigError(
          `ENCRYPTION_KEYS lacks the key ${value[0]} that encrypted ${getColumnName(column)} ` +
            `of row ${id}, or has another secret under that id`,
        );
      }
    }
  }
}
