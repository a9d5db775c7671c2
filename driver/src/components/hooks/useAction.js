import { useRef, useState } from 'react';

/**
 * Runs what a tap asks for, one at a time, and keeps its failure for the screen to show.
 * Returns `{ run(task), busy, error, clearError }`; `run` never rejects.
 */
export function useAction({ onError } = {}) {
  const [state, setState] = useState({ busy: false, error: null });
  const running = useRef(false);

  async function run(task) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    let error = null;
    try {
      await task();
    } catch (failure) {
      error = failure;
      onError?.(failure);
    }
    running.current = false;
    setState({ busy: false, error });
  }

  return { ...state, run, clearError: () => setState((now) => ({ ...now, error: null })) };
}
