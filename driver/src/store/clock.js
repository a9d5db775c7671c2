// The phone's clock may be wrong, and may be set right between a tap and its upload. The server moves each time by the
// error that the clock has as the request leaves, so a tap's time is first moved by every change to the clock since.
//
// A change shows as a jump against the uptime, and each jump begins a new `era`, which taps are stamped with. But the
// uptime stands still while the phone sleeps or the app is closed, so a jump forward may only be time passing. The next
// reply from the server says how much the error has changed in all, and that settles which jumps were changes.
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';

// A request may have been this long on its way, so a smaller change in the error means nothing.
const NOISE_MS = 20 * SECOND;
// The server lets a smaller error pass.
const JUMP_MS = MINUTE;
const JUMPS_KEPT = 200;

const changeIn = (jumps) => jumps.reduce((sum, { changeMs }) => sum + changeMs, 0);

/** The jumps that are not `settled`, once `restMs` more of a change is known to lie among them. */
function withRest(open, restMs) {
  const roomIn = ({ jumpMs, changeMs }) => jumpMs - changeMs;
  const adding = (chosen, ms) =>
    open.map((jump) => (jump === chosen ? { ...jump, changeMs: jump.changeMs + ms } : jump));
  const byRoom = open.filter((jump) => restMs > 0 && roomIn(jump) > 0).sort((a, b) => roomIn(a) - roomIn(b));
  const [tightest, widest] = [byRoom.find((jump) => roomIn(jump) > restMs - NOISE_MS), byRoom.at(-1)];
  // No one jump is long enough, so the clock was put forward more than once.
  if (widest && !tightest) return withRest(adding(widest, roomIn(widest)), restMs - roomIn(widest));
  return adding(tightest ?? open.findLast(({ changeMs }) => changeMs !== 0) ?? open.at(-1), restMs);
}

export function createClock({ device, rows, inBackground }) {
  // `skewMs` is what the clock lacks of the true time, and `seenAt` is a recent reading, for the next launch.
  const saved = rows.record('clock', { defaults: { skewMs: 0, era: 0, seenAt: 0, jumps: [] } });
  const update = (fields) => inBackground(saved.force({ ...saved.get(), ...fields }));
  let offsetMs = null;

  function noteJump(jumpMs, seenAt) {
    const { skewMs, era, jumps } = saved.get();
    // Sleep can't explain a jump backwards, and one that equals the known error is the clock being set right.
    const changeMs = jumpMs < 0 || Math.abs(jumpMs - skewMs) < JUMP_MS ? jumpMs : 0;
    const jump = { era: era + 1, jumpMs, changeMs, settled: false };
    update({ skewMs: skewMs - changeMs, era: jump.era, seenAt, jumps: [...jumps, jump].slice(-JUMPS_KEPT) });
  }

  function read() {
    const ms = device.now();
    const offsetBefore = offsetMs;
    offsetMs = ms - device.uptime();
    const jumpMs = offsetBefore === null ? ms - saved.get().seenAt : offsetMs - offsetBefore;
    if (Math.abs(jumpMs) > JUMP_MS) noteJump(jumpMs, ms);
    return ms;
  }

  const jumpsSince = (era) => saved.get().jumps.filter((jump) => jump.era > era);
  const onPresentClock = ({ at, era }) => Date.parse(at) + changeIn(jumpsSince(era));

  return {
    load: () => saved.load().then(read),
    skewMs: () => saved.get().skewMs,
    /** The true time, as far as it is known. */
    now: () => read() + saved.get().skewMs,

    /** The `{ at, era }` of this moment. */
    stamp() {
      const ms = read();
      if (ms - saved.get().seenAt > JUMP_MS / 2) update({ seenAt: ms });
      return { at: toIso(ms), era: saved.get().era };
    },
    /** The true time of a stamp, as far as it is known. */
    corrected: (stamp) => toIso(onPresentClock(stamp) + saved.get().skewMs),
    /** A stamp's time, for a request that leaves now. */
    forServer: (stamp) => toIso(onPresentClock(stamp)),
    /** True when a stamp should wait for a reply from the server before it is sent. */
    needsServerTime({ era }) {
      read();
      return jumpsSince(era).some(({ settled }) => !settled);
    },

    /** The server's clock read `serverMs` as a request that was stamped `sent` arrived. */
    heard(serverMs, sent) {
      const { skewMs, era, jumps } = saved.get();
      if (Number.isNaN(serverMs) || sent.era !== era) return;
      const difference = serverMs - Date.parse(sent.at);
      const measured = Math.abs(difference) > MINUTE ? difference : 0;
      const restMs = Math.abs(skewMs - measured) > NOISE_MS ? skewMs - measured : 0;
      const open = jumps.filter(({ settled }) => !settled);
      if (restMs === 0 && open.length === 0) return;
      const changes = withRest(open, restMs).filter(({ changeMs }) => Math.abs(changeMs) > NOISE_MS);
      const kept = [...jumps.filter(({ settled }) => settled), ...changes.map((jump) => ({ ...jump, settled: true }))];
      update({ skewMs: skewMs - restMs, jumps: kept });
    },
  };
}
