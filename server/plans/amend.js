// Routing and search are too slow for a transaction, so a change to a plan is worked out on a copy of the day. It is
// saved only if what it rests on is still so, and is otherwise worked out again: a driver's event, an edit or a cancel
// that lands meanwhile is never overwritten.
import { setImmediate } from 'node:timers/promises';
import { readDay } from './day.js';
import { orderWithStop } from './queries.js';
import { planRefusal } from './refusals.js';

const ATTEMPTS = 10;

const ORDER_FACTS = ['id', 'lat', 'lng', 'windowStart', 'windowEnd', 'serviceMin', 'load', 'urgent', 'cancelledAt'];
export const orderFacts = (order) => ORDER_FACTS.map((field) => order[field]);

const vanFacts = ({ vehicle, route, driver, shift, stops }) => [
  [vehicle, shift, driver?.id],
  route && [route.id, route.driverId, route.dispatchedAt, Boolean(route.startedAt), route.said.revision],
  stops.map((stop) => [stop.id, stop.seq, stop.status, stop.elsewhere, orderFacts(stop.order)]),
];

const looseFacts = (item) => item && [orderFacts(item.order), item.stop?.id, item.stop?.status, item.stop?.removed];
const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

async function stillHolds(trx, day, latest, { vans, loose = [] }) {
  if (day.simulation) return day.plan.version === latest.plan.version;
  const latestVans = new Map(latest.vans.map((van) => [van.vehicle.id, vanFacts(van)]));
  if (day.dispatched !== latest.dispatched) return false;
  if (!vans.every((van) => same(vanFacts(van), latestVans.get(van.vehicle.id)))) return false;

  const wasWaiting = new Set(day.waiting.map((item) => item.order.id));
  const waiting = new Map(latest.waiting.map((item) => [item.order.id, item]));
  for (const item of loose) {
    const { id } = item.order;
    const now = wasWaiting.has(id) ? waiting.get(id) : await orderWithStop(trx, day.plan.orgId, id);
    if (!same(looseFacts(item), looseFacts(now))) return false;
  }
  return true;
}

/**
 * `propose(day)` returns `{ vans, loose, write }`: the vans and the unrouted `{ order, stop }` items that the change
 * rests on, and `write(trx, latestDay)` to save it. It returns null when there is nothing to change.
 * `only` is as in readDay.
 */
export async function amendPlan(services, orgId, planId, propose, only) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const day = await readDay(services.db, orgId, planId, only);
    const proposal = await propose(day);
    if (!proposal) return;
    const involved = new Set(proposal.vans.map(({ vehicle }) => vehicle.id));
    // SQLite's queries never yield, so drivers' calls that have queued up get their turn here.
    await setImmediate();
    const saved = await services.record.change(orgId, async (trx) => {
      const latest = await readDay(trx, orgId, planId, ({ vehicle }) => involved.has(vehicle.id));
      if (!(await stillHolds(trx, day, latest, proposal))) return false;
      await proposal.write(trx, latest);
      return true;
    });
    if (saved) return;
  }
  throw planRefusal.overtaken();
}
