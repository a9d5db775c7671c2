// The day's record is written in a change: a transaction that holds the org, so that reading and then writing is safe
// on both databases. The functions in writes.js note what they touch, and the change does the rest once: it raises
// versions, settles routes and plans, tells its followers, and announces.
import { lockOrg } from '../db/portable.js';
import { createTurns } from '../util/turns.js';
import { raiseVersions, settleRoute } from './settle.js';

const notesByTransaction = new WeakMap();

/**
 * What the change that `trx` belongs to has done so far:
 *
 *   touched      ids of routes with any change
 *   resent       ids of routes that their phones must fetch again
 *   revised      by route id, the ids of the stops that the planner changed
 *   moved        by route id, the ids of the stops that the planner put in their place
 *   mistimed     by the id of a route whose planned times no longer fit, the ids of its stops with a new window or place
 *   closed       ids of plans whose last stop has closed
 *   readdressed  ids of orders with a new email address
 *   afterwards   what its followers want done once it has committed, before its caller gets a reply
 */
export const notesOf = (trx) => notesByTransaction.get(trx);

export function createChanges({ db, bus, now }) {
  const followers = { route: [], readdressed: [], closed: [], mistimed: [] };
  // An org's changes wait here rather than at its lock, where each would hold a connection that a reader needs.
  const inTurn = createTurns(1);

  async function transact(trx, orgId, notes, work) {
    await lockOrg(trx, orgId);
    notesByTransaction.set(trx, Object.assign(notes, { now: now() }));
    const value = await work(trx, notes.now);
    await raiseVersions(trx, notes);
    for (const orderId of notes.readdressed) for (const follow of followers.readdressed) await follow(trx, orderId);
    for (const routeId of notes.touched) {
      const found = await settleRoute(trx, routeId, notes);
      if (found) for (const follow of followers.route) await follow(trx, routeId, found);
      // These may touch more routes, which this loop then reaches.
      for (const planId of notes.closed) {
        notes.closed.delete(planId);
        for (const follow of followers.closed) await follow(trx, { orgId, planId }, notes.now);
      }
    }
    return value;
  }

  return {
    /** Runs `work(trx, now)`. No mail, file or routing work belongs in it. */
    async change(orgId, work) {
      const [touched, resent, closed, readdressed] = Array.from({ length: 4 }, () => new Set());
      const [revised, moved, mistimed] = Array.from({ length: 3 }, () => new Map());
      const notes = { touched, resent, revised, moved, mistimed, closed, readdressed, afterwards: [] };
      const value = await inTurn(orgId, () => db.transaction().execute((trx) => transact(trx, orgId, notes, work)));
      for (const routeId of touched) bus.publish('route', { orgId, routeId });
      for (const route of mistimed) for (const follow of followers.mistimed) await follow(orgId, ...route);
      await Promise.all(notes.afterwards.map((task) => task()));
      return value;
    },

    /**
     * How the floors above keep in step. Inside the transaction: 'readdressed' gets `(trx, orderId)`, and then 'route'
     * gets `(trx, routeId, { org, route, track })` for each dispatched route that changed, and 'closed' gets
     * `(trx, { orgId, planId }, now)`. After it, 'mistimed' gets `(orgId, routeId, stopIds)`.
     */
    follow: (topic, follower) => void followers[topic].push(follower),
  };
}
