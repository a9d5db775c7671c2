// Actions are stamped with the phone's clock, and the server corrects them. What the phone shows, such as ETAs and
// today's date, uses the phone's clock plus the error that it last saw against the server's.
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';

// A reply may have been this long on its way, so a smaller change in the error means nothing.
const NOISE_MS = 20 * SECOND;

export function createClock({ device, rows, inBackground }) {
  const saved = rows.record('clock', { defaults: { skewMs: 0 } });
  const skewMs = () => saved.get().skewMs;
  return {
    load: saved.load,
    skewMs,
    now: () => device.now() + skewMs(),
    corrected: (phoneTime) => (skewMs() === 0 ? phoneTime : toIso(Date.parse(phoneTime) + skewMs())),
    heard(serverMs) {
      const difference = serverMs - device.now();
      if (Number.isNaN(difference)) return;
      const next = Math.abs(difference) > MINUTE ? difference : 0;
      if (Math.abs(next - skewMs()) > NOISE_MS) inBackground(saved.force({ skewMs: next }));
    },
  };
}
