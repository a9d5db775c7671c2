// The screen can lock itself only while `display.holds` is 0.
import { useEffect } from 'react';

export const display = { holds: 0 };

export function useKeepAwake() {
  useEffect(() => {
    display.holds += 1;
    return () => void (display.holds -= 1);
  }, []);
}
