// Every turn of the tracking switch, in order, as `{ routeId, mode, at, era, sessionId, told }`. The mode is 'on', 'paused'
// by the driver, or 'stopped' by the app. The server is told of each one, since it hides where a pause was taken.
import { DAY } from '@route-manager/core/time';
import { isRefusal } from '../services/failure.js';

const KEPT_MS = 8 * DAY;

export function createSwitches({ api, rows, owner, signal, clock, settleClock, sessionId, inBackground }) {
  const saved = rows.record(`tracking/${owner}`, { defaults: { turns: [], notice: null }, signal });
  let unsaved = false;
  const turns = () => saved.get().turns;

  // A turn takes effect before it is written: Pause must stop the receiver even on a full disk.
  async function update(fields) {
    unsaved = true;
    await saved.force({ ...saved.get(), ...fields });
    unsaved = false;
  }

  /** The turn that switched tracking on, while it is on. */
  const running = () => (turns().at(-1)?.mode === 'on' ? turns().at(-1) : null);
  const firstUntold = () => turns().find(({ told }) => !told);

  const tell = (calls, turn) =>
    calls
      .sendLocations({ routeId: turn.routeId, points: [], paused: turn.mode !== 'on', at: clock.forServer(turn) })
      .catch((error) => (isRefusal(error) ? null : Promise.reject(error)));

  return {
    load: saved.load,
    running,
    firstUntold,
    modeOf: (routeId) => turns().findLast((turn) => turn.routeId === routeId)?.mode ?? 'stopped',
    notice: () => saved.get().notice,
    forgetNotice: () => update({ notice: null }),
    /** A point must not outlast, on disk, the turns before it. */
    saveAgain: () => unsaved && update({}),

    turn(routeId, mode, notice = null) {
      const made = { ...clock.stamp(), sessionId, told: false };
      const kept = turns().filter(({ told, at }) => !told || Date.parse(made.at) - Date.parse(at) < KEPT_MS);
      const other = running() && running().routeId !== routeId ? [{ ...running(), ...made, mode: 'stopped' }] : [];
      return update({ turns: [...kept, ...other, { ...made, routeId, mode }], notice });
    },

    /** Tells the server of the oldest turn that it has not heard. */
    async tellNext() {
      const turn = firstUntold();
      await settleClock(turn);
      await tell(api, turn);
      if (signal.aborted) return;
      inBackground(update({ turns: turns().map((each) => (each === turn ? { ...turn, told: true } : each)) }));
    },
    tellAgain: () => update({ turns: turns().map((turn) => ({ ...turn, told: false })) }),

    /** For a sign-out: the function that tells of every turn still untold, once the rows are closed. */
    lastWords() {
      const untold = turns().filter(({ told }) => !told);
      return async (calls) => {
        for (const turn of untold) await tell(calls, turn);
      };
    },
  };
}
