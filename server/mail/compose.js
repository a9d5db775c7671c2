// What a queued email says. It is written at the moment that it is sent, so a retry carries the newest news.
import { DAY, toIso } from '@route-manager/core/time';
import addressparser from 'nodemailer/lib/addressparser';
import { lastTold, newsBetween } from './news.js';
import { emailsOfOrder, recipientOf } from './queries.js';
import { oneLine, renderEmail } from './render.js';

export function senderFor({ config, publicUrl }, orgName) {
  const from = config.mailFrom ?? `no-reply@${new URL(publicUrl()).hostname}`;
  const [{ name, address }] = addressparser(from, { flatten: true });
  return { name: name || oneLine(orgName), address };
}

function isStillNews(kind, { view, fate, expired }) {
  if (expired || fate.ending || view.overdue || view.state === 'arrived') return false;
  return kind === 'dispatched' || ['on_the_way', 'next'].includes(view.state);
}

/** Gives `{ message, record }`, or null when there is no longer anything to tell, or anyone to tell it to. */
export async function compose(services, { id, stopId, orderId, kind, told: queuedWith }) {
  const { db, tracking } = services;
  const latest = await tracking.latestFor(stopId, { review: kind === 'update' });
  if (!latest) return null;
  const { view, fate, routeId, expired } = latest;
  const before = kind === 'update' ? lastTold(await emailsOfOrder(db, orderId))?.told : null;
  const news = kind === 'update' ? before && newsBetween(before, fate) : isStillNews(kind, latest) && kind;
  // The link is read first. The other way round, a corrected order's new link could go to its old address.
  const link = expired ? null : await tracking.urlFor(stopId);
  const { customerName, customerEmail, emailTemplate } = await recipientOf(db, orderId);
  if (!news || !customerEmail) return null;

  const from = senderFor(services, view.orgName);
  const message = {
    from,
    to: customerEmail,
    ...(view.contact.email && { replyTo: view.contact.email }),
    // The same on every attempt, so a mailbox can tell a repeat after a crash from a new email.
    messageId: `<${id}@${from.address.split('@').at(-1)}>`,
    headers: { 'Auto-Submitted': 'auto-generated', 'X-Delivery-News': news },
    ...renderEmail({ template: emailTemplate, news, customerName, view, before, link, stalled: fate.stalled }),
  };
  const told = { ...fate, routeId, etaAt: view.etaAt, after: queuedWith?.after };
  const watchUntil = view.newWindow && toIso(Date.parse(view.newWindow.end) + DAY);
  return { message, record: { told, watchUntil } };
}
