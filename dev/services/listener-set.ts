export function createListenerSet<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value: Value): void {
      [...listeners].forEach((listener) => listener(value));
    },
    isEmpty: () => listeners.size === 0,
  };
}
