import { Model, Q, type Collection, type Query } from '@nozbe/watermelondb';
import type { z } from 'zod';
import type { Unsubscribe } from '../state/store';

export const JSON_COLUMN = 'json';

export type QueryColumns = Record<string, string | number | boolean | null>;

/** A record whose `value` is stored in the JSON column. */
export abstract class JsonRecord<Value> extends Model {
  protected abstract readonly valueSchema: z.ZodType<Value>;
  private cachedValue: Value | undefined;

  /**
   * WatermelonDB mutates a record in place. This value is immutable, and keeps its identity until
   * its content changes, so that a memoised row re-renders only for its own record.
   */
  get value(): Value {
    this.cachedValue ??= this.valueSchema.parse(JSON.parse(String(this._getRaw(JSON_COLUMN))));
    return this.cachedValue;
  }

  set value(value: Value) {
    const columns = { ...this.getQueryColumns?.(value), [JSON_COLUMN]: JSON.stringify(value) };
    for (const [name, columnValue] of Object.entries(columns)) this._setRaw(name, columnValue);
    this.cachedValue = value;
  }

  /** The table's other columns, which repeat the fields that queries filter and sort by. */
  protected getQueryColumns?(value: Value): QueryColumns;
}

export async function fetchRecordsById<Record extends Model>(
  collection: Collection<Record>,
  ids: string[],
): Promise<Map<string, Record>> {
  const records = await collection.query(Q.where('id', Q.oneOf(ids))).fetch();
  return new Map(records.map(record => [record.id, record]));
}

/** Returns the operation for `database.batch`, or undefined when `record` already holds `value`. */
export function prepareUpsert<Value>(
  collection: Pick<Collection<JsonRecord<Value>>, 'prepareCreate'>,
  record: JsonRecord<Value> | undefined,
  id: string,
  value: Value,
): Model | undefined {
  if (!record) {
    return collection.prepareCreate(newRecord => {
      newRecord._raw.id = id;
      newRecord.value = value;
    });
  }
  if (JSON.stringify(record.value) === JSON.stringify(value)) return undefined;
  return record.prepareUpdate(() => {
    record.value = value;
  });
}

/** Calls `listener` with the query's values, and again after each change to them. */
export function subscribeToValues<Value>(
  query: Pick<Query<JsonRecord<Value>>, 'observeWithColumns'>,
  listener: (values: Value[]) => void,
): Unsubscribe {
  const subscription = query
    .observeWithColumns([JSON_COLUMN])
    .subscribe(records => listener(records.map(record => record.value)));
  return () => subscription.unsubscribe();
}
