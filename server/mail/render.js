// Writes an email's subject, plain text and HTML from the org's template and the customer's view of their stop.
import { DEFAULT_EMAIL_TEMPLATE, templatePieces } from '@route-manager/core/email-template';
import { wallClock } from '@route-manager/core/wall-clock';
import { emailLayout, linkTo } from './layout.js';
import { markup } from './markup.js';

export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

const fill = (template, values) => templatePieces(template).map(({ text, placeholder }) => text ?? values[placeholder]);

function wordsFor(kind, view) {
  if (view.state === 'arrived') return { heading: 'Your driver has arrived', status: 'has arrived' };
  if (kind === 'next' && view.state === 'next') return { heading: "You're next", status: 'is next' };
  // After an out-of-sequence check-in, the following stop is told, though it may not be the one that is served next.
  if (kind === 'next' && view.state === 'on_the_way') return { heading: 'On the way', status: 'is on its way' };
  return { heading: 'Your delivery is scheduled', status: null };
}

function timesOf({ timezone, etaAt, etaRange, window }) {
  // An email can't know its reader's habit, and "am" and "pm" can't be misread.
  const clock = wallClock(timezone, { hour12: true });
  const { from, to } = etaRange ?? (etaAt ? { from: etaAt, to: etaAt } : { from: window.start, to: window.end });
  const arrival = clock.span(from, to);
  const date = clock.date(from);
  const promised = clock.span(window.start, window.end);
  return {
    arrival,
    date,
    eta: arrival === clock.time(from) ? `at about ${arrival}` : `between ${clock.ends(from, to).join(' and ')}`,
    window: clock.date(window.start) === date ? promised : `${clock.date(window.start)}, ${promised}`,
  };
}

/** `link` is null when the org has switched links off. A line of the template that holds `{link}` is then left out. */
export function renderEmail({ template, kind, customerName, view, link }) {
  const { subject, body } = template ?? DEFAULT_EMAIL_TEMPLATE;
  const { arrival, ...times } = timesOf(view);
  const { heading, status } = wordsFor(kind, view);
  const values = {
    ...times,
    status: status ?? `is scheduled for ${times.date}`,
    customerName: oneLine(customerName),
    orgName: oneLine(view.orgName),
    address: oneLine(view.destination.address),
    link,
  };
  const lines = body.split(/\r\n?|\n/).filter((line) => link || !line.includes('{link}'));
  const facts = [
    ['Promised window', values.window],
    ['Delivering to', values.address],
  ];
  const filledSubject = oneLine(fill(subject, values).join(''));

  const text = [
    fill(lines.join('\n'), values).join(''),
    [['Estimated arrival', `${values.date}, ${arrival}`], ...facts].map((fact) => fact.join(': ')).join('\n'),
    link && !body.includes('{link}') && `Track your delivery:\n${link}`,
  ];
  const valuesInHtml = { ...values, eta: values.eta.replace(/ ([ap]m)/g, '\u00A0$1'), link: link && linkTo(link) };
  const message = lines.map((line, i) => markup`${i > 0 ? markup`<br>` : ''}${fill(line, valuesInHtml)}`);

  return {
    subject: filledSubject,
    text: `${text.filter(Boolean).join('\n\n')}\n`,
    html: String(emailLayout({ ...values, subject: filledSubject, heading, arrival, message, facts })),
  };
}
