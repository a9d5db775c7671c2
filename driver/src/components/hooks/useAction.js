import { useRef, useState } from 'react';

/**
 * Runs what a tap asks for, one at a time, and keeps its failure for the screen to show. Returns
 * `{ run(task), busy, error, clearError }`; `run` never rejects. Only a `slow` action sets `busy`, since a write to the
 * phone's own disk is over before a spinner could be drawn.
 */
export function useAction({ slow = false, onError } = {}) {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);
  const running = useRef(false);

  async function run(task) {
    if (running.current) return;
    running.current = true;
    setBusy(slow);
    setError(null);
    try {
      await task();
    } catch (failure) {
      setError(failure);
      onError?.(failure);
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy, error, clearError: () => setError(null) };
}
