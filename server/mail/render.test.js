import { expect, test } from 'vitest';
import { renderEmail } from './render.js';

const LINK = 'https://routes.example.com/t/abc';
const VIEW = {
  orgName: 'Acme',
  timezone: 'America/New_York',
  state: 'scheduled',
  window: { start: '2027-03-09T14:00:00.000Z', end: '2027-03-09T17:00:00.000Z' },
  promise: { start: '2027-03-09T15:00:00.000Z', end: '2027-03-09T16:00:00.000Z' },
  reference: 'A-17',
  contact: { phone: '+44 (0)20 7946 0018 ext. 4', email: 'help@acme.example' },
  etaAt: '2027-03-09T15:30:00.000Z',
  etaRange: { from: '2027-03-09T15:20:00.000Z', to: '2027-03-09T15:50:00.000Z' },
  destination: { address: '1 High Street' },
};

const render = ({ view, ...rest } = {}) =>
  renderEmail({ news: 'dispatched', customerName: 'Ann', link: LINK, view: { ...VIEW, ...view }, ...rest });

test("the first email gives the day, the promise and the range in the org's zone, the link and someone to reach", () => {
  const { subject, text, html } = render();
  expect(subject).toBe('Your delivery from Acme is scheduled for Tuesday 9 March');
  expect(text).toContain('between 10:00 and 11:00 am');
  expect(render({ news: 'next' }).text).toContain('between 10:20 and 10:50 am');
  for (const body of [text, html]) {
    const parts = [
      '10:00 – 11:00 am',
      '10:20 – 10:50 am',
      '9:00 am – 12:00 pm',
      '1 High Street',
      'A-17',
      'ext. 4',
      LINK,
    ];
    for (const part of parts) expect(body).toContain(part);
  }
  expect(html).toMatch(/href="tel:\+442079460018,4".*href="mailto:help@acme.example"/s);
});

test('the second email says "next" only when that is known', () => {
  const subjectOf = (view) => render({ news: 'next', view }).subject.replace('Your delivery from Acme ', '');
  const views = [{ state: 'next', heading: true }, { state: 'next' }, { state: 'on_the_way' }];
  expect(views.map(subjectOf)).toEqual(['is next', 'is planned next', 'is on its way']);
});

test('a whole day reads "Any time"', () => {
  const window = { start: '2027-03-09T05:00:00.000Z', end: '2027-03-10T05:00:00.000Z' };
  expect(render({ view: { window } }).text).toContain('Promised window: 10:00 – 11:00 am\nBooked window: Any time');
});

test("a template keeps its indents, and its addresses become links though a customer's name does not", () => {
  const body = 'Hi {customerName}\n   - see https://acme.example/faq?a=1&b=2.\n\t(www.acme.com)\n {orgName}';
  const { text, html } = render({ template: { subject: 'Hi', body }, customerName: 'www.other.com' });
  expect(text).toContain('\n   - see https://acme.example/faq?a=1&b=2.\n\t(');
  const shown = html.replaceAll('\u00A0', '_').replace(/ style="[^"]*"/g, '');
  expect(shown).toContain('Hi www.other.com<br>___- see <a href="https://acme.example/faq?a=1&amp;b=2">');
  expect(shown).toContain('</a>.<br>____(<a href="http://www.acme.com">www.acme.com</a>)<br>_Acme');
});

test('a window on another day than the estimate names its own day', () => {
  const window = { start: '2027-03-08T14:00:00.000Z', end: '2027-03-08T17:00:00.000Z' };
  expect(render({ view: { window, promise: null } }).text).toContain(
    'Delivery window: Monday 8 March, 9:00 am – 12:00 pm',
  );
});

test('with links off, the email has no link, no button and no line that led to one', () => {
  const { text, html } = render({ link: null, template: { subject: 'Hi', body: 'Hello\nFollow it at {link}\nBye' } });
  expect(text).toMatch(/^Hello\nBye\n/);
  expect(text + html).not.toMatch(/Follow it|Track your|href="http|null/);
});

test('names, addresses and templates stay text, and a name is not read as a placeholder', () => {
  const { subject, text, html } = render({
    template: { subject: 'For {customerName}', body: '<i>Hi</i> {customerName}' },
    customerName: '<b>Ann</b>\r\n{link} $&',
    view: { orgName: 'A & "B" <u>', destination: { address: '<s>1</s> High Street' } },
  });
  expect(subject).toBe('For <b>Ann</b> {link} $&');
  expect(text).toContain('<i>Hi</i> <b>Ann</b> {link} $&');
  expect(html).not.toMatch(/<[bius]>/);
  expect(html).toContain('A &amp; &quot;B&quot; &lt;u&gt;');
});
