// What an email says. A queued one is written at the moment that it is sent, so a retry carries the newest news.
import { DAY, MINUTE, toIso } from '@route-manager/core/time';
import { DateTime } from 'luxon';
import addressparser from 'nodemailer/lib/addressparser';
import { lastSent, newsBetween } from './news.js';
import { emailsAbout, recipientOf } from './queries.js';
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
  const before = kind === 'update' ? lastSent(await emailsAbout(db, [{ orderId }]), summary)?.told : null;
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

/** An email as the org's customers would get it, about a made-up delivery tomorrow morning. */
export function previewEmail(services, org, { kind, ...template }) {
  const morning = DateTime.fromMillis(services.now(), { zone: org.timezone }).plus({ days: 1 }).set({ hour: 9 });
  const after = (minutes) => toIso(morning.startOf('hour').toMillis() + minutes * MINUTE);
  const [from, to] = kind === 'next' ? [90, 100] : [80, 110];
  const view = {
    orgName: org.name,
    timezone: org.timezone,
    state: kind === 'next' ? 'next' : 'scheduled',
    heading: true,
    contact: org.contact,
    reference: 'A-1042',
    promise: { start: after(60), end: after(120) },
    etaAt: after(95),
    window: { start: after(0), end: after(180) },
    etaRange: { from: after(from), to: after(to) },
    destination: { address: '12 Example Street' },
  };
  const link = org.trackingLinks ? `${services.publicUrl()}/t/example` : null;
  return renderEmail({ template, news: kind, customerName: 'Sam Example', view, link });
}
