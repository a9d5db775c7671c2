import { expect, test } from 'vitest';
import { renderEmail } from './render.js';

const LINK = 'https://routes.example.com/t/abc';
const VIEW = {
  orgName: 'Acme',
  timezone: 'America/New_York',
  state: 'scheduled',
  window: { start: '2027-03-09T14:00:00.000Z', end: '2027-03-09T17:00:00.000Z' },
  etaAt: '2027-03-09T15:30:00.000Z',
  etaRange: { from: '2027-03-09T15:20:00.000Z', to: '2027-03-09T15:50:00.000Z' },
  destination: { address: '1 High Street' },
};

const render = ({ view, ...rest } = {}) =>
  renderEmail({ kind: 'dispatched', customerName: 'Ann', link: LINK, view: { ...VIEW, ...view }, ...rest });

test("the first email gives the day, the range and the window in the org's zone, and the link", () => {
  const { subject, text, html } = render();
  expect(subject).toBe('Your delivery from Acme is scheduled for Tuesday 9 March');
  expect(text).toContain('between 10:20 and 10:50 am');
  for (const body of [text, html]) {
    for (const part of ['10:20 – 10:50 am', '9:00 am – 12:00 pm', '1 High Street', LINK]) expect(body).toContain(part);
  }
});

test('the second email says "next" only when that is known', () => {
  expect(render({ kind: 'next', view: { state: 'next' } }).subject).toBe('Your delivery from Acme is next');
  expect(render({ kind: 'next', view: { state: 'on_the_way' } }).subject).toBe('Your delivery from Acme is on its way');
});

test('a window on another day than the estimate names its own day', () => {
  const window = { start: '2027-03-08T14:00:00.000Z', end: '2027-03-08T17:00:00.000Z' };
  expect(render({ view: { window } }).text).toContain('Promised window: Monday 8 March, 9:00 am – 12:00 pm');
});

test('with links off, the email has no link, no button and no line that led to one', () => {
  const { text, html } = render({ link: null, template: { subject: 'Hi', body: 'Hello\nFollow it at {link}\nBye' } });
  expect(text).toMatch(/^Hello\nBye\n/);
  expect(text + html).not.toMatch(/Follow it|Track your|href|null/);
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
