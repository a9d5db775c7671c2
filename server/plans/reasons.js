// Why an order was left out holds only until something changes that could make room for it. A plan keeps the `grounds`
// of its reasons: a digest of its fleet and of each such order, and how many stops and how much load its vans had.
import { createHash } from 'node:crypto';
import { sum } from '../util/collections.js';
import { orderFacts } from './amend.js';
import { isOnDuty } from './day.js';
import { isOverloaded, roomAhead, unitsOf } from './loads.js';
import { asItStands, pendingOrders } from './vans.js';

const digest = (facts) => createHash('sha256').update(JSON.stringify(facts)).digest('base64url').slice(0, 11);

const fleetDigest = (vans) =>
  digest(
    vans
      .filter(({ vehicle }) => isOnDuty(vehicle))
      .map(({ vehicle, shift, driver }) => [vehicle.capacity, vehicle.depotLat, vehicle.depotLng, shift, !driver]),
  );

const workOf = (sequences) => ({
  stops: sum(sequences, ({ van, orders }) => van.stops.length - van.pending.length + orders.length),
  room: sum(sequences, ({ van, orders }) => (van.barred ? 0 : roomAhead(van) - unitsOf(orders))),
});

/** `sequences` has a `{ van, orders }` for every van. */
export const groundsOf = (sequences, leftOut) => ({
  fleet: fleetDigest(sequences.map(({ van }) => van)),
  ...workOf(sequences),
  orders: Object.fromEntries(leftOut.map((order) => [order.id, digest(orderFacts(order))])),
});

/** Gives a function from an order that is waiting to its reason. */
export function reasonsIn({ plan: { reasons, grounds }, simulation }, vans) {
  const isSameFleet = grounds?.fleet === fleetDigest(vans);
  const { stops, room } = workOf(vans.map(asItStands));
  const fits = (order) => vans.some((van) => !van.barred && !isOverloaded(van, [...pendingOrders(van), order]));
  function stillHolds(reason, order) {
    if (simulation || !grounds) return true;
    if (!isSameFleet || grounds.orders[order.id] !== digest(orderFacts(order))) return false;
    if (reason === 'capacity') return room <= grounds.room || !fits(order);
    return reason !== 'shift' || stops >= grounds.stops;
  }
  return (order) => (reasons[order.id] && stillHolds(reasons[order.id], order) ? reasons[order.id] : 'not_planned');
}
