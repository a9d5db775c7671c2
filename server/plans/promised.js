// Optimize takes no dispatched stop off its route unasked. One that fits no van stays where it is, and that van runs past
// its shift, which the planner is then shown.
import { DAY } from '@route-manager/core/time';
import { mayCarry } from './parcels.js';
import { asSaid, hasLaterDate } from './vans.js';

/** The dispatched parcels that `routes`, which are lists of parcels, leave out and that have no later date. */
function strandedBy(day, parcels, routes) {
  const placed = new Set(routes.flat());
  return parcels.filter((p) => p.promised && !placed.has(p) && !hasLaterDate(day, p.home, p.order));
}

/**
 * The vans and the rule for a second search, or null if none is needed. A van with a stranded stop has no end to its
 * shift there, and carries only what it had and no sound van has taken, so it is never fuller than it was.
 */
export function secondSearch(day, vans, parcels, routes) {
  // A stop that is held over takes none of its van's time, and once aboard it has its room.
  const stranded = strandedBy(day, parcels, routes).filter((p) => !(p.aboard && p.home.heldOver.has(p.order)));
  if (stranded.length === 0) return null;
  const kept = new Set(stranded);
  const stuck = new Set(stranded.map(({ home }) => home));
  for (const van of stuck) {
    for (const parcel of routes[vans.indexOf(van)].filter(({ promised }) => promised)) {
      kept.add(parcel);
      stuck.add(parcel.home);
    }
  }
  const endless = (van) => ({ ...van, shift: { ...van.shift, end: Math.max(van.shift.end, van.from) + DAY } });
  const originals = new Map(vans.map((van) => [stuck.has(van) ? endless(van) : van, van]));
  return {
    vans: [...originals.keys()],
    mayCarry(searched, parcel) {
      const van = originals.get(searched);
      if (kept.has(parcel)) return van === parcel.home && !van.heldOver.has(parcel.order);
      return !stuck.has(van) && mayCarry(van, parcel);
    },
  };
}

/** Each van's `{ van, orders }`, with whatever is still stranded at the end of its own route. */
export function sequencesOf(day, vans, parcels, routes) {
  const stranded = strandedBy(day, parcels, routes);
  return vans.map((van, i) => {
    const carried = [...routes[i], ...stranded.filter(({ home }) => home === van)];
    return {
      van,
      orders: asSaid(
        van,
        carried.map(({ order }) => order),
      ),
    };
  });
}
