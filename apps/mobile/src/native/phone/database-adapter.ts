import { Q } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import type { Capabilities, DatabaseDefinition } from '../capabilities';

/** Overwrites deleted content with zeros. It applies to one connection. */
const ENABLE_SECURE_DELETE = 'pragma secure_delete = on';
/** Empties the write-ahead log, which holds earlier versions of pages. Only Android has one. */
const TRUNCATE_LOG = 'pragma wal_checkpoint(truncate)';

/** Keeps deleted text out of the database's files. The native side runs calls in order. */
export class SecureDeleteAdapter extends SQLiteAdapter {
  private readonly reportError: Capabilities['reportError'];

  constructor(
    dbName: string,
    definition: DatabaseDefinition,
    reportError: Capabilities['reportError'],
  ) {
    // WatermelonDB's JSI mode needs the bridge, which the New Architecture does not have.
    super({ ...definition, dbName, jsi: false, onSetUpError: reportError });
    this.reportError = reportError;
    this.runPragma(ENABLE_SECURE_DELETE);
  }

  override batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    super.batch(operations, callback);
    if (operations.some(([type]) => type !== 'create')) this.runPragma(TRUNCATE_LOG);
  }

  override unsafeResetDatabase(callback: ResultCallback<void>): void {
    super.unsafeResetDatabase(callback);
    // On iOS, a reset opens a new connection.
    this.runPragma(ENABLE_SECURE_DELETE);
    this.runPragma(TRUNCATE_LOG);
  }

  /** `unsafeExecute` fails on a statement that returns a row, and a query has to name a table. */
  private runPragma(sql: string): void {
    const [table = ''] = Object.keys(this.schema.tables);
    const description = Q.buildQueryDescription([Q.unsafeSqlQuery(sql)]);
    this.unsafeQueryRaw({ table, description, associations: [] }, result => {
      if ('error' in result) this.reportError(result.error);
    });
  }
}
