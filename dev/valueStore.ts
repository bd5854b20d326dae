export interface ValueStore<Value extends object> {
  get(): Value;
  update(changes: Partial<Value>): void;
  subscribe(listener: () => void): () => void;
}

export function createValueStore<Value extends object>(
  initialValue: Value,
): ValueStore<Value> {
  const listeners = new Set<() => void>();
  let value = initialValue;
  return {
    get: () => value,
    update(changes) {
      value = { ...value, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
