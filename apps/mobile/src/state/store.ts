import { useSyncExternalStore } from 'react';

export type Unsubscribe = () => void;

export interface ReadonlyStore<Value> {
  getValue: () => Value;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export interface Store<Value> extends ReadonlyStore<Value> {
  setValue: (value: Value) => void;
}

export interface Emitter<Event> {
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: event => listeners.forEach(listener => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** An observable value for state that lives outside React. Listeners run only on a change. */
export function createStore<Value>(initialValue: Value): Store<Value> {
  let currentValue = initialValue;
  const { emit, subscribe } = createEmitter<Value>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      emit(value);
    },
    subscribe,
  };
}

export function useStore<Value>(store: ReadonlyStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
