import { useSyncExternalStore } from 'react';

export type Unsubscribe = () => void;

export interface ReadonlyStore<Value> {
  getValue: () => Value;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export interface Store<Value> extends ReadonlyStore<Value> {
  setValue: (value: Value) => void;
}

/** An observable value for state that lives outside React. Listeners run only on a change. */
export function createStore<Value>(initialValue: Value): Store<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStore<Value>(store: ReadonlyStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
