export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event: Event): void => {
      for (const listener of [...listeners]) listener(event);
    },
    /** Returns the unsubscribe function. */
    subscribe: (listener: (event: Event) => void): (() => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A value in the shape that `useSyncExternalStore` reads. */
export function createObservable<Value>(initialValue: Value) {
  const { emit, subscribe } = createEmitter<Value>();
  let value = initialValue;
  return {
    subscribe,
    get: () => value,
    set: (nextValue: Value): void => {
      if (nextValue === value) return;
      value = nextValue;
      emit(value);
    },
  };
}
