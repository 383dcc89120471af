import type { Unsubscribe } from '../../src/core/device';

export function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emitValue: (value: Value) => listeners.forEach((listener) => listener(value)),
    addListener(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
