// Every change of the tracking switch, in order, as `{ routeId, date, mode, at, era, sessionId, sent }`. The mode is
//
//   on       by the driver's tap or check-in
//   paused   by the driver's tap. It holds for that date's other routes too
//   off      by the app, at the route's end, off duty, or once the sign-in that started it is over
//
// The server hears of all but `off`, which is about this phone alone: the driver may be tracking on another.
import { DAY } from '@route-manager/core/time';
import { unlessRefused } from '../services/failure.js';

const KEPT_MS = 8 * DAY;

export function createSwitches({ api, rows, owner, signal, clock, settleClock, sessionId, inBackground }) {
  const saved = rows.record(`tracking/${owner}`, { defaults: { switches: [], notice: null }, signal });
  let unsaved = false;
  const all = () => saved.get().switches;

  // A switch takes effect before it is written: Pause must stop the receiver even on a full disk.
  async function update(fields) {
    unsaved = true;
    await saved.force({ ...saved.get(), ...fields });
    unsaved = false;
  }

  /** The switch that turned tracking on, while it is on. */
  const running = () => (all().at(-1)?.mode === 'on' ? all().at(-1) : null);
  const isUnsent = ({ sent, mode }) => !sent && mode !== 'off';

  return {
    load: saved.load,
    running,
    last: () => all().at(-1),
    lastFor: (route) => all().findLast(({ routeId, date }) => routeId === route.id || date === route.date),
    notice: () => saved.get().notice,
    forgetNotice: () => update({ notice: null }),
    /** A point must not outlast, on disk, the switches before it. */
    saveAgain: () => unsaved && update({}),

    add({ id: routeId, date }, mode, notice) {
      const made = { ...clock.stamp(), sessionId, sent: false };
      const kept = all().filter((each) => isUnsent(each) || Date.parse(made.at) - Date.parse(each.at) < KEPT_MS);
      return update({ switches: [...kept, { ...made, routeId, date, mode }], notice });
    },

    /** Resolves to false if the server has them all. */
    async sendOldest() {
      const next = all().find(isUnsent);
      if (!next) return false;
      await settleClock(next);
      const paused = next.mode !== 'on';
      await api
        .sendLocations({ routeId: next.routeId, points: [], paused, at: clock.forServer(next) })
        .catch(unlessRefused);
      const switches = all().map((each) => (each === next ? { ...next, sent: true } : each));
      if (!signal.aborted) inBackground(update({ switches }));
      return true;
    },
    sendAgain: () => update({ switches: all().map((each) => ({ ...each, sent: false })) }),
  };
}
