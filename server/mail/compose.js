// What a queued email says. It is written at the moment that it is sent, so a retry carries the newest ETA.
import addressparser from 'nodemailer/lib/addressparser';
import { recipientOf } from './queries.js';
import { oneLine, renderEmail } from './render.js';

const CLOSED = ['delivered', 'rescheduled', 'cancelled'];

const isOvertaken = (kind, view) => CLOSED.includes(view.state) || (kind === 'next' && view.state === 'arrived');

function senderFor({ config, publicUrl }, orgName) {
  const from = config.mailFrom ?? `no-reply@${new URL(publicUrl()).hostname}`;
  const [{ name, address }] = addressparser(from, { flatten: true });
  return { name: name || oneLine(orgName), address };
}

/** Gives `{ message }`, or null when there is no longer anything to tell, or anyone to tell it to. */
export async function compose(services, { id, stopId, kind }) {
  const { customerName, customerEmail, emailTemplate } = await recipientOf(services.db, stopId);
  const view = customerEmail && (await services.tracking.viewFor(stopId));
  if (!view || isOvertaken(kind, view)) return null;
  const link = await services.tracking.urlFor(stopId);
  const from = senderFor(services, view.orgName);
  const message = {
    from,
    to: customerEmail,
    // The same on every attempt, so a mailbox can tell a repeat after a crash from a new email.
    messageId: `<${id}@${from.address.split('@').at(-1)}>`,
    headers: { 'Auto-Submitted': 'auto-generated' },
    ...renderEmail({ template: emailTemplate, kind, customerName, view, link }),
  };
  return { message };
}
