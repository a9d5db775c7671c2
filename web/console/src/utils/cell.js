import { useSyncExternalStore } from 'react';

/** One value that lives outside React, so that plain functions can set it and components can follow it. */
export function createCell(value) {
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useCell = (cell) => useSyncExternalStore(cell.subscribe, cell.get);
