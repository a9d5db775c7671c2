// The times that a van has stood for about as long as a break, whether or not its driver declared one. They are read from
// check-ins and the newest fix, with no router, so that the phone finds the same ones.
import { straightLineLeg } from './geo.js';
import { STOPPED_MS } from './policy.js';
import { SECOND } from './time.js';

// Getting from one check-in to the next may take this many times the plain estimate with no pause at all.
const SLOW_GOING = 1.4;

/** Each as `{ from, to, ms }` in epoch milliseconds: between those two moments, the van stood for `ms`. */
export function pausesOf({ visited, fix }) {
  const seen = visited.map(({ order, checkInAt }) => ({ point: order, at: Date.parse(checkInAt) }));
  if (fix) seen.push({ point: fix, at: Date.parse(fix.at) });
  return seen.slice(1).flatMap(({ point, at }, i) => {
    const last = seen[i];
    const busySec = last.point.serviceMin * 60 + straightLineLeg(last.point, point).seconds;
    const ms = at - last.at - SLOW_GOING * busySec * SECOND;
    return ms >= STOPPED_MS ? [{ from: last.at, to: at, ms }] : [];
  });
}
