// Writes an email's subject, plain text and HTML from the customer's view of their stop. The first two emails take their
// words from the org's template, and updates have their own.
import { contactsOf, estimateOf, spanInWords, windowsOf } from '@route-manager/core/delivery-words';
import { DEFAULT_EMAIL_TEMPLATE, templatePieces } from '@route-manager/core/email-template';
import { wallClock } from '@route-manager/core/wall-clock';
import { emailLayout, linkTo, withLinks } from './layout.js';
import { UPDATES } from './updates.js';

export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

const fill = (template, values, asText = String) =>
  templatePieces(template).map(({ text, placeholder }) => (placeholder ? values[placeholder] : asText(text)));

function statusOf(news, { state, heading }, date) {
  if (news === 'dispatched') return ['Your delivery is scheduled', `is scheduled for ${date}`];
  // The van is over half an hour away, or after an out-of-sequence check-in may serve another stop first.
  if (state !== 'next') return ['On the way', 'is on its way'];
  return heading ? ["You're next", 'is next'] : ["You're planned next", 'is planned next'];
}

function timeInWords(clock, span, caption) {
  const date = clock.date(span.start);
  const [from, to] = clock.ends(span.start, span.end);
  const between = span.start === span.end ? `at about ${clock.time(span.start)}` : `between ${from} and ${to}`;
  const inSentence = clock.isWholeDay(span) ? 'at any time' : between;
  return { date, headline: spanInWords(clock, span), caption: `${caption} ${date}`, inSentence };
}

/** The `estimate`, if there is one, and what the email leads with: the promise while it holds, until the second email. */
function timesOf(clock, news, view, stalled) {
  const { etaAt, window, newWindow, promise, late, stale } = view;
  // An update gives no time where the page has none or the van is getting nowhere, and no estimate from a silent phone if
  // the window will do.
  if (news in UPDATES && (stalled || !(etaAt || newWindow)))
    return { estimate: null, coming: { date: clock.date(etaAt ?? window.start) } };
  const isGuess = news in UPDATES && stale && etaAt <= window.end;
  const estimate = etaAt && !isGuess ? timeInWords(clock, estimateOf(view), 'Estimated for') : null;
  const holds = promise && !late && news !== 'next' && !(etaAt < promise.start);
  const promised = holds ? timeInWords(clock, promise, 'Promised for') : null;
  return { estimate, coming: promised ?? estimate ?? timeInWords(clock, newWindow ?? window, 'On') };
}

function fromTemplate({ template, news, view, link, values, coming, clock }) {
  const { subject, body } = template ?? DEFAULT_EMAIL_TEMPLATE;
  const [heading, status] = statusOf(news, view, coming.date);
  const [[, promised]] = windowsOf(view);
  const all = {
    ...values,
    link,
    status,
    eta: coming.inSentence,
    date: coming.date,
    window: windowOn(clock, promised, coming.date),
  };
  const inHtml = { ...all, eta: all.eta.replace(/ ([ap]m)/g, '\u00A0$1'), link: link && linkTo(link) };
  const lines = body.split(/\r\n?|\n/).filter((line) => link || !line.includes('{link}'));
  return {
    ...{ heading, headline: coming.headline, caption: coming.caption, hasLink: body.includes('{link}') },
    subject: fill(subject, all).join(''),
    text: fill(lines.join('\n'), all).join(''),
    lines: lines.map((line) => fill(line, inHtml, withLinks)),
  };
}

function asUpdate({ news, values, ...facts }) {
  const { subject, sentences, ...band } = UPDATES[news](facts);
  const lines = [`Hello ${values.customerName},`, '', oneLine(sentences.filter(Boolean).join(' '))];
  return { ...band, subject: `Your delivery from ${values.orgName} ${subject}`, text: lines.join('\n'), lines };
}

const windowOn = (clock, window, date) =>
  clock.date(window.start) === date ? clock.window(window) : `${clock.date(window.start)}, ${clock.window(window)}`;

/**
 * `news` is 'dispatched', 'next' or one of UPDATES, and `before` is what an update's reader was last sent. `link` is null
 * when there is none to give, and a line of the template that holds `{link}` is then left out.
 */
export function renderEmail(request) {
  const { news, customerName, view, link, stalled } = request;
  // An email can't know its reader's habit, and "am" and "pm" can't be misread.
  const clock = wallClock(view.timezone, { hour12: true });
  const { estimate, coming } = timesOf(clock, news, view, stalled);
  const values = {
    customerName: oneLine(customerName),
    orgName: oneLine(view.orgName),
    address: oneLine(view.destination.address),
  };
  const write = news in UPDATES ? asUpdate : fromTemplate;
  const { text, lines, hasLink, ...words } = write({ ...request, values, coming, clock });

  const isComing = !['cancelled', 'missed', 'delivered'].includes(news);
  // A promise that has gone by is no part of an update's news.
  const windows = windowsOf(news in UPDATES && view.late ? { ...view, promise: null } : view);
  const facts = [
    ...(isComing ? windows.map(([name, window]) => [name, windowOn(clock, window, coming.date)]) : []),
    isComing && estimate && ['Estimated arrival', `${estimate.date}, ${estimate.headline}`],
    ['Delivery address', values.address],
    view.reference && ['Reference', oneLine(view.reference)],
  ].filter(Boolean);
  const contacts = contactsOf(view.contact);
  const action = isComing ? 'Track your delivery' : 'See your delivery';
  const subject = oneLine(words.subject);
  const parts = [
    text,
    facts.map((fact) => fact.join(': ')).join('\n'),
    link && !hasLink && `${action}:\n${link}`,
    contacts.length > 0 &&
      [`Contact ${values.orgName}:`, ...contacts.map((contact) => oneLine(contact.text))].join('\n'),
  ];
  const html = emailLayout({ ...words, subject, orgName: values.orgName, lines, facts, contacts, action, link });
  return { subject, text: `${parts.filter(Boolean).join('\n\n')}\n`, html: String(html) };
}
