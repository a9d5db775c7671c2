// Most snapshots follow a batch of fixes, which changes no stop. Reading the stops and their orders is the dearest part
// of one, so they are kept until the route changes, and for a minute at most.
import { MINUTE } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import { everyStopOf } from '../record/queries.js';

export function createKeptStops({ db, now }, max) {
  const kept = new LRUCache({ max });
  return {
    read({ id, version }) {
      const known = kept.get(id);
      if (known?.version === version && Math.abs(now() - known.readAt) < MINUTE) return known.stops;
      const stops = everyStopOf(db, [id]).catch((error) => {
        kept.delete(id);
        throw error;
      });
      kept.set(id, { version, readAt: now(), stops });
      return stops;
    },
    forget: (routeId) => kept.delete(routeId),
    forgetAll: () => kept.clear(),
  };
}
