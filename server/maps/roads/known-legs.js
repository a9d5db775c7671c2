// Every leg that the router has answered on one map, by the keys of its two ends.
import { LRUCache } from 'lru-cache';

/** About 60 bytes each. A plan of 5,000 orders takes a third of them. */
const MAX_LEGS = 2_000_000;
const METRES = 2 ** 26;

/** Points within about a metre of each other are the same point. A van may be on a road that a house is not. */
export const keyOf = ({ lat, lng, isVan }) => `${lat.toFixed(5)},${lng.toFixed(5)}${isVan ? ' van' : ''}`;

const unpack = (packed) => ({ seconds: Math.floor(packed / METRES), metres: ((packed % METRES) + METRES) % METRES });

/** A leg is `{ seconds, metres }`, where negative seconds say why there is none: see table.js. */
export function createKnownLegs() {
  const rows = new LRUCache({ maxSize: MAX_LEGS, sizeCalculation: ({ legs }) => legs.size + 5 });
  return {
    get(fromKey, toKey) {
      const packed = rows.get(fromKey)?.legs.get(toKey);
      return packed === undefined ? undefined : unpack(packed);
    },
    /** Calls `visit(toKey, leg)` for each leg from a point. */
    eachFrom: (fromKey, visit) => rows.get(fromKey)?.legs.forEach((packed, toKey) => visit(toKey, unpack(packed))),
    /** `found` is `[toKey, leg]` pairs. A time is never replaced, so a leg keeps the time that it was planned with. */
    add(fromKey, found) {
      const legs = rows.get(fromKey)?.legs ?? new Map();
      for (const [toKey, { seconds, metres = 0 }] of found) {
        if (!(legs.get(toKey) >= 0)) legs.set(toKey, seconds * METRES + metres);
      }
      rows.set(fromKey, { legs });
    },
  };
}
