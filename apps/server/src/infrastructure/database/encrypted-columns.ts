import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { ConfigError } from '../config/config';
import type { Keyring } from '../encryption/keyring';
import { decryptText } from '../encryption/text-cipher';
import type { Executor } from './connection';

const KEY_CHECK_ROW_COUNT = 100;
/** `undefined_table` and `undefined_column`. */
const UNMIGRATED_ERROR_CODES = ['42P01', '42703'];

export interface EncryptedColumn {
  /** Holds the output of `encryptText`. */
  valueColumn: PgColumn;
  /** A unique UUID column, whose value is the `associatedData` of the encryption. */
  idColumn: PgColumn;
}

export interface EncryptedValue {
  id: string;
  value: Buffer;
}

export function getColumnName({ valueColumn }: EncryptedColumn): string {
  return `${getTableName(valueColumn.table)}.${toSnakeCase(valueColumn.name)}`;
}

/** The ids are random, so the lowest ones are of every age. An unmigrated column has no values. */
async function sampleValues(
  executor: Executor,
  { valueColumn, idColumn }: EncryptedColumn,
): Promise<EncryptedValue[]> {
  try {
    const rows = await executor
      .select({ id: sql<string>`${idColumn}`, value: sql<Buffer | null>`${valueColumn}` })
      .from(valueColumn.table)
      .orderBy(idColumn)
      .limit(KEY_CHECK_ROW_COUNT);
    return rows.flatMap(({ id, value }) => (value ? [{ id, value }] : []));
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    if (cause instanceof pg.DatabaseError && UNMIGRATED_ERROR_CODES.includes(cause.code ?? ''))
      return [];
    throw error;
  }
}

/**
 * Rejects when a key decrypts none of the sampled values that name it. One success proves a key, so
 * a corrupt value does not prevent start-up.
 */
export async function checkEncryptionKeys(
  executor: Executor,
  keyring: Keyring,
  columns: EncryptedColumn[],
): Promise<void> {
  const verifiedKeyIds = new Set<number | undefined>();
  const failures = [];
  for (const column of columns) {
    for (const { id, value } of await sampleValues(executor, column)) {
      const [keyId] = value;
      try {
        decryptText(keyring, value, id);
        verifiedKeyIds.add(keyId);
      } catch {
        failures.push({ keyId, location: `${getColumnName(column)} of row ${id}` });
      }
    }
  }
  const failure = failures.find(({ keyId }) => !verifiedKeyIds.has(keyId));
  if (failure)
    throw new ConfigError(
      `ENCRYPTION_KEYS lacks the key ${failure.keyId} that encrypted ${failure.location}, ` +
        'or has another secret under that id',
    );
}
