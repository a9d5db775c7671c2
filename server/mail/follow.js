// Brings a dispatched route's emails into line with its standing, in the transaction that changed it.
import { SETTLING_MS } from '@route-manager/core/policy';
import { standingOf } from '@route-manager/core/standing';
import { isAhead, lastActionAt, orderStateOf } from '@route-manager/core/stop-state';
import { SECOND } from '@route-manager/core/time';
import { atOneDoor } from '@route-manager/core/upcoming';
import { dayAfter } from '../tracking/customer-view.js';
import { summaryOf } from '../tracking/summary.js';
import { lastSent, newsBetween } from './news.js';
import { deleteWaiting, emailsAbout, insertEmails, markSpent } from './queries.js';

const REST_OF_OUTBOX_MS = 10 * SECOND;

const isUnsent = ({ status, sending }) => status === 'queued' && !sending;
const isUnsentUpdate = (email) => email.kind === 'update' && isUnsent(email);

const isAwaited = (stop, { phase, now }) =>
  isAhead(stop) && orderStateOf(stop) === 'coming' && phase !== 'over' && now < dayAfter(stop.order);

/** A phone that is catching up sends its past one event at a time. An email waits, in case the next one overtakes it. */
function catchingUpMs(route, { visited, now }) {
  const times = [route.startedAt, route.said.latest?.at, visited.length > 0 && lastActionAt(visited.at(-1))];
  return now - Math.max(...times.filter(Boolean).map(Date.parse)) > SETTLING_MS ? REST_OF_OUTBOX_MS : 0;
}

/** The flats at one door may be served together, and then only the first would ever be next. */
function dueTheirSecond({ soon, calls }) {
  const due = new Set(soon);
  calls.forEach(({ stop }, i) => {
    if (stop && due.has(calls[i - 1]?.stop) && atOneDoor(calls[i - 1], calls[i])) due.add(stop);
  });
  return due;
}

/** The office records outcomes after the fact. Until the driver is heard from again, nobody knows who is next. */
const isKnownOnlyToOffice = ({ stops, lastHeardAt }) =>
  stops.some(({ recordedBy, outcomeAt }) => recordedBy && !(lastHeardAt >= outcomeAt));

/** A second email is owed again when it was about another van, or followed a check-in that has been withdrawn. */
const wasInVain = ({ told }, { route, standing }, isDue) =>
  Boolean(told) &&
  (told.routeId !== route.id || (!isDue && told.after && !standing.visited.some(({ id }) => id === told.after)));

function updateFor(stop, emails, standing) {
  const summary = summaryOf(stop, standing);
  const last = lastSent(emails, summary);
  // An order can have several stops. Its updates are about the one that the customer last heard of, or that delivered it.
  if (!last || (last.stopId !== stop.id && summary.ending !== 'delivered')) return null;
  if (emails.some((email) => email.status === 'queued' && (email.kind === 'dispatched' || isUnsentUpdate(email))))
    return null;
  const newest = emails.at(-1);
  const isInFlight = newest.kind === 'update' && newest.sending;
  const news = newsBetween(last.told, summary);
  if (!news && !isInFlight) return null;
  if (newest.kind === 'update' && newest.status === 'failed' && !newsBetween(newest.told, summary)) return null;
  // A miss or a delivery that is reported days late is emailed only to correct an email, such as "no record".
  const isOld = standing.now >= dayAfter(stop.currentOrder) && (!last.told.ending || last.told.inherited);
  if (isOld && ['missed', 'delivered'].includes(news)) return null;
  // A new promise has settled already, and must not show on the page long before its email.
  const isNewPromise = !isInFlight && ['late', 'early'].includes(news) && stop.promiseBasis?.renewed;
  return { kind: 'update', told: summary, waitMs: isNewPromise ? 0 : SETTLING_MS };
}

/** The whole rule, with no I/O. Gives the emails to `queue`, those that are `overtaken`, and those that are `spent`. */
export function emailsDue({ route, standing }, routeEmails) {
  const due = { queue: [], overtaken: [], spent: [] };
  const second = dueTheirSecond(standing);
  for (const stop of route.stops.filter(({ order }) => order.customerEmail)) {
    const { orgId, orderId, id: stopId } = stop;
    const emails = routeEmails.filter((email) => email.orderId === orderId && !email.spent);
    const own = (kind) => emails.findLast((email) => email.stopId === stopId && email.kind === kind);
    const [dispatched, next] = [own('dispatched'), own('next')];
    const queue = (email) => due.queue.push({ ...email, orgId, orderId, stopId });

    const awaited = isAwaited(stop, standing);
    if (awaited && !dispatched) {
      due.overtaken.push(...emails.filter(isUnsentUpdate));
      queue({ kind: 'dispatched', waitMs: 0 });
    } else {
      const update = updateFor(stop, emails, standing);
      if (update) queue(update);
    }
    if (!awaited && dispatched && isUnsent(dispatched)) due.overtaken.push(dispatched);

    const isDue = awaited && second.has(stop);
    const inVain = awaited && next?.status === 'sent' && wasInVain(next, { route, standing }, isDue);
    if (inVain) due.spent.push(next);
    if (!isDue && next && isUnsent(next)) due.overtaken.push(next);
    if (isDue && (!next || inVain) && !isKnownOnlyToOffice(route)) {
      queue({ kind: 'next', told: { after: standing.visited.at(-1)?.id }, waitMs: catchingUpMs(route, standing) });
    }
  }
  return due;
}

/** Gives true when it has queued an email. */
export async function followRoute(trx, { route, track }, now) {
  if (!route.stops.some(({ order }) => order.customerEmail)) return false;
  const standing = standingOf(route, { now, fix: track.fix });
  const emails = await emailsAbout(trx, route.stops);
  const { queue, overtaken, spent } = emailsDue({ route, standing }, emails);
  await deleteWaiting(trx, overtaken);
  await markSpent(trx, spent);
  await insertEmails(trx, queue, { now, lastNumber: emails.at(-1)?.number ?? 0 });
  return queue.length > 0;
}
