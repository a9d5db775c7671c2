// What a queued email says. It is written at the moment that it is sent, so a retry carries the newest news.
import { DAY, toIso } from '@route-manager/core/time';
import addressparser from 'nodemailer/lib/addressparser';
import { lastSent, newsBetween } from './news.js';
import { emailsOfOrders, recipientOf } from './queries.js';
import { oneLine, renderEmail } from './render.js';

export function senderFor({ config, publicUrl }, orgName) {
  const from = config.mailFrom ?? `no-reply@${new URL(publicUrl()).hostname}`;
  const [{ name, address }] = addressparser(from, { flatten: true });
  return { name: name || oneLine(orgName), address };
}

/** The first and second emails are for a stop that its van has yet to reach, which is one with a range. */
function isStillNews(kind, { view, expired }) {
  if (expired || !view.etaRange) return false;
  return kind === 'dispatched' || view.state !== 'scheduled';
}

/** Gives `{ message, record }`, or null when there is no longer anything to tell, or anyone to tell it to. */
export async function compose(services, { id, stopId, orderId, kind, told: queuedWith }) {
  const { db, tracking } = services;
  const latest = await tracking.latestFor(stopId, { review: kind === 'update' });
  if (!latest) return null;
  const { view, summary, routeId, expired } = latest;
  const before = kind === 'update' ? lastSent(await emailsOfOrders(db, [orderId]))?.told : null;
  const news = kind === 'update' ? before && newsBetween(before, summary) : isStillNews(kind, latest) && kind;
  // The link is read first. The other way round, a corrected order's new link could go to its old address.
  const link = expired ? null : await tracking.urlFor(stopId);
  const { customerName, customerEmail, emailTemplate } = (await recipientOf(db, id)) ?? {};
  if (!news || !customerEmail) return null;

  const from = senderFor(services, view.orgName);
  const message = {
    from,
    to: customerEmail,
    ...(view.contact.email && { replyTo: view.contact.email }),
    // The same on every attempt, so a mailbox can tell a repeat after a crash from a new email.
    messageId: `<${id}@${from.address.split('@').at(-1)}>`,
    headers: { 'Auto-Submitted': 'auto-generated', 'X-Delivery-News': news },
    ...renderEmail({ template: emailTemplate, news, customerName, view, before, link, stalled: summary.stalled }),
  };
  const told = { ...summary, routeId, etaAt: view.etaAt, after: queuedWith?.after };
  const watchUntil = view.newWindow && toIso(Date.parse(view.newWindow.end) + DAY);
  return { message, record: { told, watchUntil } };
}
