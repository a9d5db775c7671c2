// Brings a dispatched route's emails into line with its standing, in the transaction that changed it.
import { SETTLING_MS } from '@route-manager/core/policy';
import { standingOf } from '@route-manager/core/standing';
import { isWaiting, lastActionAt } from '@route-manager/core/stop-state';
import { SECOND } from '@route-manager/core/time';
import { atOneDoor } from '@route-manager/core/upcoming';
import { expiryOf } from '../tracking/customer-view.js';
import { fateOf } from '../tracking/fate.js';
import { lastTold, newsBetween } from './news.js';
import { deleteWaiting, emailsOfRoute, insertEmails, markSpent } from './queries.js';

const REST_OF_OUTBOX_MS = 10 * SECOND;

const isUnsent = ({ status, sending }) => status === 'queued' && !sending;
const isUnsentUpdate = (email) => email.kind === 'update' && isUnsent(email);

const isOnItsWay = (stop, { phase, heldOver, now }) =>
  isWaiting(stop) && !stop.order.needsNewDate && (phase !== 'over' || heldOver.includes(stop)) && now < expiryOf(stop);

/** A phone that is catching up sends its past one event at a time. An email waits, in case the next one overtakes it. */
function catchingUpMs(route, { visited, now }) {
  const times = [route.startedAt, route.said.latest?.at, visited.length > 0 && lastActionAt(visited.at(-1))];
  return now - Math.max(...times.filter(Boolean).map(Date.parse)) > SETTLING_MS ? REST_OF_OUTBOX_MS : 0;
}

/** The flats at one door may be served together, and then only the first would ever have its turn. */
function dueTheirSecond({ soon, calls }) {
  const due = new Set(soon);
  calls.forEach(({ stop }, i) => {
    if (stop && due.has(calls[i - 1]?.stop) && atOneDoor(calls[i - 1], calls[i])) due.add(stop);
  });
  return due;
}

/** A second email is owed again when it was about another van, or followed a check-in that has been withdrawn. */
const wasInVain = ({ told }, { route, standing }, isDue) =>
  Boolean(told) &&
  (told.routeId !== route.id || (!isDue && told.after && !standing.visited.some(({ id }) => id === told.after)));

function updateFor(stop, emails, { route, standing }) {
  const last = lastTold(emails);
  // Of an order's attempts, the one that the customer last heard of speaks for it until the present one is dispatched.
  if (!last || (stop.formerWindow && last.stopId !== stop.id)) return null;
  if (emails.some((email) => email.status === 'queued' && (email.kind === 'dispatched' || isUnsentUpdate(email))))
    return null;
  const fate = fateOf(route, stop, standing);
  const newest = emails.at(-1);
  const isInFlight = newest.kind === 'update' && newest.sending;
  const news = newsBetween(last.told, fate);
  if (!news && !isInFlight) return null;
  if (newest.kind === 'update' && newest.status === 'failed' && !newsBetween(newest.told, fate)) return null;
  // Days later an ending is no news, unless the customer was told of another.
  const isOld = !stop.formerWindow && standing.now >= expiryOf(stop) && (!last.told.ending || last.told.inherited);
  if (isOld && ['missed', 'delivered'].includes(news)) return null;
  // A new promise has settled already, and must not show on the page long before its email.
  const isNewPromise = !isInFlight && ['late', 'early'].includes(news) && stop.promiseBasis?.renewed;
  return { kind: 'update', told: fate, waitMs: isNewPromise ? 0 : SETTLING_MS };
}

/** Gives the emails to `queue`, those that are `overtaken`, and those that are `spent`. */
export function emailsDue({ route, standing }, emailsByOrder) {
  const due = { queue: [], overtaken: [], spent: [] };
  const second = dueTheirSecond(standing);
  for (const stop of route.stops.filter(({ order }) => order.customerEmail)) {
    const everyEmail = emailsByOrder.get(stop.orderId) ?? [];
    const emails = everyEmail.filter(({ spent }) => !spent);
    const own = (kind) => emails.findLast((email) => email.stopId === stop.id && email.kind === kind);
    const [dispatched, next] = [own('dispatched'), own('next')];
    const queue = (email) => {
      const { orgId, orderId, id: stopId } = stop;
      const number = Math.max(0, ...everyEmail.map((other) => other.number)) + 1;
      due.queue.push({ ...email, orgId, orderId, stopId, number });
      emailsByOrder.set(orderId, everyEmail);
      everyEmail.push({ ...due.queue.at(-1), status: 'queued' });
    };

    const isAwaited = isOnItsWay(stop, standing);
    if (isAwaited && !dispatched) {
      due.overtaken.push(...emails.filter(isUnsentUpdate));
      queue({ kind: 'dispatched', waitMs: 0 });
      emails.push(everyEmail.at(-1));
    }
    if (!isAwaited && dispatched && isUnsent(dispatched)) due.overtaken.push(dispatched);

    const isDue = isAwaited && second.has(stop);
    const inVain = isAwaited && next?.status === 'sent' && wasInVain(next, { route, standing }, isDue);
    if (inVain) due.spent.push(next);
    if (!isDue && next && isUnsent(next)) due.overtaken.push(next);
    if (isDue && (!next || inVain)) {
      queue({ kind: 'next', told: { after: standing.visited.at(-1)?.id }, waitMs: catchingUpMs(route, standing) });
    }

    const update = updateFor(stop, emails, { route, standing });
    if (update) queue(update);
  }
  return due;
}

export async function followRoute(trx, { route, track }, now) {
  if (!route.stops.some(({ order }) => order.customerEmail)) return;
  const standing = standingOf(route, { now, fix: track.fix });
  const { queue, overtaken, spent } = emailsDue({ route, standing }, await emailsOfRoute(trx, route.id));
  await deleteWaiting(trx, overtaken);
  await markSpent(trx, spent);
  await insertEmails(trx, queue, now);
}
