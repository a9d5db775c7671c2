// Runs a past round through the live ETA code again. Each forecast knows the stops still to come and the times of those
// already left, and no later time.
import { forecast } from '@route-manager/core/eta-forecast';
import { pacesOf } from './pace.js';
import { departureFor } from './rounds.js';

/** Yields `{ served, at, arrivals }` for the round's start, where it is known, and each departure but the last. */
export function* replay(model, round) {
  const paces = pacesOf(model, round);
  const planned = round.stops.map(({ arrivedAt, leftAt, ...stop }) => stop);
  for (let served = 0; served < planned.length; served++) {
    const { origin, at } = departureFor(round, served);
    if (at === null) continue;
    const ahead = { driverId: round.driverId, departAt: at, origin, served, pace: paces[served] };
    yield { served, at, arrivals: forecast(model, { ...ahead, stops: planned.slice(served) }).arrivals };
  }
}
