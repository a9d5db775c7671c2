import { useEffect, useState } from 'react';

/**
 * Makes a hook that loads a heavy module on first use and gives `{ module, error }`. Unlike React.lazy, a failed load
 * is tried again the next time, and the screen around it shows at once.
 */
export function lazyModule(load) {
  let loaded;
  return function useLazyModule() {
    const [state, setState] = useState({ module: loaded });
    useEffect(() => {
      if (loaded !== undefined) return;
      load().then(
        (module) => setState({ module: (loaded = module) }),
        (cause) => setState({ error: { code: 'load_failed', cause } }),
      );
    }, []);
    return state;
  };
}

export const useDrawings = lazyModule(() => import('../drawings'));
