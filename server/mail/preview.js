import { MINUTE, toIso } from '@route-manager/core/time';
import { DateTime } from 'luxon';
import { renderEmail } from './render.js';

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
