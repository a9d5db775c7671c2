// How far a van may be ahead of its timeline, or behind it. Uncertainty grows with the work still to do, and a wait for a window
// absorbs it: a van that is 20 minutes slow loses nothing where it would have waited 30. Instants are epoch milliseconds.
//
// A call's `uncertainty` is `{ workSec, waitedSec, horizon }`: the driving and service before it, the waiting among that, and
// which of the org's misses apply. They count from now, or from the last call that even a slow van waits at.
import { walk } from './arrivals.js';
import { horizonOf, missesAt, missOf, PASSED_OVER, WAITING, withMiss } from './learned-spread.js';
import { SECOND } from './time.js';

const A_THIRD_SLOWER = 4 / 3;
const AFTER_A_WAIT = { workSec: 0, waitedSec: 0, horizon: WAITING };

/** Until an org's own slots have been tried, one reaches this many times as far as the range. */
export const FIRST_SLOT_REACH = 1.4;

export const stretched = ({ etaAt, from, to }, reach) => ({
  from: etaAt - reach * (etaAt - from),
  to: etaAt + reach * (to - etaAt),
});

/** The 80% range, from a quick van to a slow one. `shift` is a miss to add to both, and it holds the ETA whatever that is. */
export function spanOf(model, { etaAt, opensAt, uncertainty }, shift = 0) {
  const { workSec, waitedSec, horizon } = uncertainty;
  const { low, middle, high } = missesAt(model, horizon);
  const extraMs = (miss) => Math.round(withMiss(workSec, miss - middle + shift) - workSec) * SECOND;
  return {
    from: Math.min(etaAt, Math.max(opensAt, etaAt + Math.max(extraMs(low), -Math.floor(workSec) * SECOND))),
    to: Math.max(etaAt, etaAt + extraMs(high) - Math.round(waitedSec) * SECOND),
  };
}

/** The least miss whose range would have held a van that came `lateMs` after its ETA. */
export const missFrom = ({ workSec, waitedSec }, lateMs) =>
  missOf(workSec + lateMs / SECOND + (lateMs > 0 ? waitedSec : 0), workSec);

/** A stop that was passed over is expected as soon as the org's drivers usually go back for one. */
function bringForward(model, call, notBefore) {
  const { workSec, waitedSec } = call.uncertainty;
  const soonerSec = Math.max(0, workSec - withMiss(workSec, missesAt(model, PASSED_OVER).middle));
  call.etaAt = Math.max(call.opensAt, notBefore, call.etaAt - Math.round(soonerSec) * SECOND);
  call.uncertainty = { workSec: workSec - soonerSec, waitedSec, horizon: PASSED_OVER };
}

/** With no history to go by, no range runs past a window that a van a third slower than planned would keep. */
function keepToWindows(timed, start) {
  const slow = walk(timed, start, (i) => ({
    legSec: timed[i].legSec * A_THIRD_SLOWER,
    serviceSec: timed[i].serviceSec * A_THIRD_SLOWER,
  }));
  timed.forEach((call, i) => {
    const closesAt = Date.parse(call.stop?.order.windowEnd);
    if (slow[i].etaAt <= closesAt) call.to = Math.min(call.to, closesAt);
  });
}

/**
 * Gives each of the `timed` calls, which were walked from `start`, its `uncertainty`, its range and, once there is history, the
 * `slot` that a promise is cut from. With no history the times are the plain sum, and `pace` moves only the range.
 */
export function addRanges(timed, { heading, departAt, takingBreak }, { start, model, pace }) {
  const shift = model.legs ? 0 : Math.log(pace);
  const slowAt = (call, uncertainty) =>
    spanOf(model, { etaAt: call.etaAt, opensAt: call.opensAt, uncertainty }, shift).to;
  let workSec = (start.startAt - Math.max(departAt, takingBreak?.until ?? 0)) / SECOND;
  let [waitedSec, doors] = [0, 0];

  for (const [i, call] of timed.entries()) {
    workSec += call.legSec;
    waitedSec += (call.etaAt - call.arriveAt) / SECOND;
    if (i === 0 || call.isNewDoor) doors += 1;
    call.uncertainty = { workSec, waitedSec, horizon: horizonOf(doors, heading) };
    if (call.etaAt > call.arriveAt && slowAt(call, call.uncertainty) < slowAt(call, AFTER_A_WAIT)) {
      [call.uncertainty, workSec, waitedSec, doors] = [AFTER_A_WAIT, 0, 0, 1];
    } else if (call.isPassedOver && i > 0) bringForward(model, call, timed[0].etaAt);
    workSec += call.serviceSec;

    Object.assign(call, spanOf(model, call, shift), { earliestAt: departAt });
    call.slot = model.legs && stretched(call, model.slotReach ?? FIRST_SLOT_REACH);
  }
  if (!model.legs) keepToWindows(timed, start);
}
