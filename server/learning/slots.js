// How wide an org's slots must be. Its latest forecasts from before a van set off are cut into slots again, narrowest
// first, until enough of those would have been kept.
import { missesAt, withMiss } from '@route-manager/core/learned-spread';
import { promiseFor } from '@route-manager/core/promise';
import { FIRST_SLOT_REACH, spanOf, stretched } from '@route-manager/core/ranges';
import { SECOND } from '@route-manager/core/time';
import { pick, sum } from '../util/collections.js';

// The promise is nine in ten. A route's slots are kept or lost together, so aiming at just that would often fall short.
const KEPT_SHARE = 0.915;
// One bad day would otherwise decide a small fleet's slots.
const ROUNDS_TO_TRUST = 40;
// No slot can hold a van that misses the window itself. Where many do, slots may still lose this share of the rest.
const SPARE_SHARE = 0.04;
const REACHES = Array.from({ length: 41 }, (_, step) => 0.5 + step / 20);

// Enough to tell by, whatever the fleet's size.
const MOST_ROUNDS = 150;
const FIELDS = ['earliestAt', 'etaAt', 'uncertainty', 'middle', 'window', 'arrivedAt'];

/** `trials` has a list of outcomes for each round, oldest first. Gives it with one more round's. */
export function withTrial(trials, outcomes) {
  const trial = outcomes.filter(({ window, middle }) => window && middle !== null).map((one) => pick(one, FIELDS));
  return trial.length > 0 ? [...trials, trial].slice(-MOST_ROUNDS) : trials;
}

/** An old forecast as `model` would give it, which may have learned since that vans run later or earlier. */
function revised(model, { etaAt: givenAt, uncertainty, middle, window: order, ...outcome }) {
  const [opensAt, closesAt] = [order.windowStart, order.windowEnd].map(Date.parse);
  const laterSec =
    withMiss(uncertainty.workSec, missesAt(model, uncertainty.horizon).middle - middle) - uncertainty.workSec;
  const etaAt = Math.max(
    opensAt,
    givenAt + (laterSec > 0 ? Math.max(0, laterSec - uncertainty.waitedSec) : laterSec) * SECOND,
  );
  const isInWindow = opensAt <= outcome.arrivedAt && outcome.arrivedAt <= closesAt;
  return { ...outcome, stop: { order }, etaAt, isInWindow, ...spanOf(model, { etaAt, opensAt, uncertainty }) };
}

/** A model's `slotReach`. */
export function slotReachOf(model, trials) {
  const items = trials.flat().map((outcome) => revised(model, outcome));
  const isEnough = (reach) => {
    const promised = items
      .map((item) => ({ item, slot: promiseFor({ ...item, slot: stretched(item, reach) }, model) }))
      .filter(({ slot }) => slot);
    const kept = sum(promised, ({ item, slot }) => Number(slot.start <= item.arrivedAt && item.arrivedAt <= slot.end));
    const inWindow = sum(promised, ({ item }) => Number(item.isInWindow));
    return kept >= Math.min(KEPT_SHARE * promised.length, (1 - SPARE_SHARE) * inWindow);
  };
  const trust = Math.min(1, trials.length / ROUNDS_TO_TRUST);
  return trust * (REACHES.find(isEnough) ?? REACHES.at(-1)) + (1 - trust) * FIRST_SLOT_REACH;
}
