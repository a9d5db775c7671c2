// Records one of a driver's events. Whatever happened to the stop meanwhile, the event is kept: the rules in core
// decide what it changes, and a collision is flagged for the planner.
import { isExpected } from '@route-manager/core/scans';
import { changesFrom, checkedInStop, isOnRoute, isOvertaken, predatesReopen } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { change } from '../change.js';
import { findOwned } from '../db/owned.js';
import { refusal } from '../errors.js';
import { recordForgottenCheckOuts } from './forgotten-check-outs.js';
import { followStatus, withFlags } from './order-after-outcome.js';
import { findRoute, setRoute, setStop, stopDispatchedTo, stopRows, withOrder } from './queries.js';
import { alreadyCheckedIn, idReused } from './refusals.js';
import { placeFor, raiseRouteVersion } from './revise.js';

function collisions(stop, route, order, event) {
  const found = {
    moved: route.driverId !== event.driverId,
    cancelled: stop.removed === 'cancelled' || Boolean(order.cancelledAt),
    postponed: stop.removed === 'postponed',
    reopened: event.type === 'outcome' && predatesReopen(stop, event),
    two_drivers: Boolean(stop.driverId) && stop.driverId !== event.driverId,
  };
  return Object.keys(found).filter((flag) => found[flag]);
}

/** Gives false for a repeat. */
async function storeEvent(trx, stop, order, event, now) {
  const { id, type, at, counter, code, status, reason, note } = event;
  const stored = await trx
    .insertInto('stopEvents')
    .values({
      ...{ id, type, at, counter, code, status, reason, note },
      stopId: stop.id,
      userId: event.driverId,
      attempt: predatesReopen(stop, event) ? (event.attempt ?? stop.attempt - 1) : stop.attempt,
      matched: type === 'scan' ? isExpected(order.barcodes, code) : null,
      receivedAt: toIso(now),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (stored) return true;
  const first = await trx.selectFrom('stopEvents').select(['stopId', 'type']).where('id', '=', id).executeTakeFirst();
  if (first.stopId !== stop.id || first.type !== type) throw idReused();
  return false;
}

async function applyEvent(trx, touch, { stop, route, order, event, flags, now }) {
  const own = route.driverId === event.driverId;
  const changes = isOvertaken(stop, event) ? null : changesFrom(stop, event);
  if (own) {
    const startedAt = route.startedAt ?? (changes ? event.at : null);
    await setRoute(trx, route.id, { startedAt, lastHeardAt: toIso(now) });
  }
  if (flags.length > 0) await setStop(trx, stop.id, { flags: withFlags(stop, ...flags) }, now);
  if (!changes) return;

  const others = (await stopRows(trx, route.id)).filter((other) => other.id !== stop.id);
  const current = own && event.type === 'checkin' && checkedInStop(others);
  if (current) throw alreadyCheckedIn(current.id);

  const seq = isOnRoute(stop) ? stop.seq : placeFor(stop, others);
  const elsewhere = changes.status ? !own : stop.elsewhere;
  const changed = await setStop(trx, stop.id, { ...changes, elsewhere, seq, revision: stop.revision + 1 }, now);
  // The route's own driver did not do this, so their phone has to be told.
  if (!own) await raiseRouteVersion(trx, route.id);
  if (!changes.status) return;
  await followStatus(trx, touch, changed, order, now);
  // An outcome sent long after the fact is about to be followed by its own check-out, so the clock is not consulted.
  await recordForgottenCheckOuts(trx, [...others, changed], now, { byClock: false });
}

async function record(trx, touch, { driver, stopId, event, now }) {
  const stop = await stopDispatchedTo(trx, driver.id, stopId);
  if (!stop) throw refusal.notFound('stop');
  const route = await findRoute(trx, stop.routeId);
  const order = await findOwned(trx, 'orders', driver.orgId, stop.orderId);
  if (!(await storeEvent(trx, stop, order, event, now))) return { stop: withOrder(stop, order), collided: false };

  const flags = collisions(stop, route, order, event);
  await applyEvent(trx, touch, { stop, route, order, event, flags, now });
  touch(route.id);
  return {
    stop: withOrder(await findOwned(trx, 'stops', driver.orgId, stopId), withOrder(stop, order).order),
    collided: flags.length > 0 || predatesReopen(stop, event) || event.routeVersion < stop.changedVersion,
  };
}

/** Gives the stop as it now is, and whether it had changed since the driver last saw it. */
export async function recordEvent(services, driver, stopId, input) {
  const event = { ...input, driverId: driver.id };
  const touched = new Set();
  const result = await change(services, driver.orgId, (trx, touch) => {
    const noting = (routeId) => touched.add(routeId) && touch(routeId);
    return record(trx, noting, { driver, stopId, event, now: services.now() });
  });
  // Another day's route has lost a stop that this delivery made needless.
  touched.delete(result.stop.routeId);
  for (const routeId of touched) await services.plans.retime(driver.orgId, routeId);
  return result;
}
