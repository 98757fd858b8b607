import { and, gt, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  getColumnName,
  type EncryptedColumn,
  type EncryptedValue,
} from '../../infrastructure/database/encrypted-columns';
import { decryptText, encryptText } from '../../infrastructure/encryption/text-cipher';
import {
  BATCH_SIZE,
  iterateBatches,
  type RotationContext,
  type RotationTarget,
} from './rotation-target';

function matchStaleValues({ keyring }: RotationContext, { valueColumn }: EncryptedColumn): SQL {
  return sql`get_byte(${valueColumn}, 0) <> ${keyring.activeKeyId}`;
}

function reencryptValue(
  { keyring, logger }: RotationContext,
  { id, value }: EncryptedValue,
): Buffer | null {
  try {
    return encryptText(keyring, decryptText(keyring, value, id), id);
  } catch (error) {
    logger.error({ error, id, keyId: value[0] }, 'value cannot be decrypted');
    return null;
  }
}

/**
 * The row locks keep a concurrent edit or erasure from being overwritten. Rows that the server has
 * locked are skipped, so that a batch never waits for the server and cannot deadlock with it.
 */
function reencryptBatch(
  context: RotationContext,
  column: EncryptedColumn,
  lastId: string,
): Promise<{ id: string; newValue: Buffer | null }[]> {
  const { valueColumn, idColumn } = column;
  return context.database.transaction(async transaction => {
    const staleRows = await transaction
      .select({ id: sql<string>`${idColumn}`, value: sql<Buffer>`${valueColumn}` })
      .from(valueColumn.table)
      .where(and(gt(idColumn, lastId), matchStaleValues(context, column)))
      .orderBy(idColumn)
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    const rows = staleRows.map(row => ({ id: row.id, newValue: reencryptValue(context, row) }));
    await transaction.execute(sql`
      UPDATE ${valueColumn.table}
      SET ${sql.identifier(toSnakeCase(valueColumn.name))} = batch.new_value
      FROM unnest(
        ${sql.param(rows.map(row => row.id))}::uuid[],
        ${sql.param(rows.map(row => row.newValue))}::bytea[]
      ) AS batch (id, new_value)
      WHERE ${idColumn} = batch.id AND batch.new_value IS NOT NULL`);
    return rows;
  });
}

export function createColumnTarget(
  context: RotationContext,
  column: EncryptedColumn,
): RotationTarget {
  const { table } = column.valueColumn;
  return {
    name: getColumnName(column),
    async reencryptStaleValues() {
      let valueCount = 0;
      for await (const rows of iterateBatches(lastId => reencryptBatch(context, column, lastId))) {
        valueCount += rows.filter(row => row.newValue).length;
      }
      return valueCount;
    },
    countStaleValues: () => context.database.$count(table, matchStaleValues(context, column)),
  };
}
