import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import type { ReadonlyStore } from './store';

/** Re-renders only when the content of the selected value changes. */
export function useStoreSelector<Value, Selection>(
  store: ReadonlyStore<Value>,
  selectValue: (value: Value) => Selection,
): Selection {
  const previousSelection = useRef<Selection>(undefined);
  return useSyncExternalStore(store.subscribe, () => {
    const selection = replaceEqualDeep(previousSelection.current, selectValue(store.getValue()));
    previousSelection.current = selection;
    return selection;
  });
}
