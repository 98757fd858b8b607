import type { Query } from '@nozbe/watermelondb';
import { useEffect, useState } from 'react';
import { subscribeToValues, type JsonRecord } from './json-column';

/** Undefined until the first read. Memoise `query`, because each new one is read again. */
export function useQueryValues<Value>(
  query: Pick<Query<JsonRecord<Value>>, 'observeWithColumns'>,
): Value[] | undefined {
  const [values, setValues] = useState<Value[]>();
  useEffect(() => subscribeToValues(query, setValues), [query]);
  return values;
}
