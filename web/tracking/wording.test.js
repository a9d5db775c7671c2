import { MINUTE, toIso } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { createAnnouncer } from './announcer.js';
import { wordingOf } from './wording.js';

const NOW = Date.parse('2027-03-09T09:00:00Z');
const HABITS = { hour12: false, utcOffsetAt: () => 60 };
const inMinutes = (minutes) => toIso(NOW + minutes * MINUTE);
const dueIn = (minutes) => ({
  etaAt: inMinutes(minutes),
  etaRange: { from: inMinutes(minutes - 5), to: inMinutes(minutes + 10) },
});

const viewWith = (changes) => ({
  orgName: 'Acme',
  timezone: 'Europe/Paris',
  state: 'on_the_way',
  window: { start: inMinutes(0), end: inMinutes(120) },
  ...dueIn(60),
  stopsAway: 3,
  destination: { address: '1 High Street' },
  contact: {},
  lastHeardAt: inMinutes(-2),
  ...changes,
});
const words = (changes, feed, habits = HABITS) =>
  wordingOf({ view: viewWith(changes), heardAt: NOW, ...feed }, NOW, habits);

test('the page leads with the range while the stop is far off, and with minutes when it is close', () => {
  expect(words().hero).toMatchObject({ headline: '10:55 – 11:10', caption: 'Estimated arrival today' });
  expect(words(dueIn(12)).hero).toMatchObject({ headline: '12 min', caption: 'Estimated arrival 10:07 – 10:22' });
  expect(words(dueIn(12)).title).toBe('12 min · On the way · Acme');
});

test('the countdown never reaches zero or runs below it', () => {
  expect(words(dueIn(-3)).hero.headline).toBe('1 min');
});

test.each([
  ['stale', { stale: true }, {}],
  ['paused', { paused: true }, {}],
  ['standing still', { driver: 'held_up' }, {}],
  ['not started', { state: 'scheduled' }, {}],
  ["lost to the customer's connection", {}, { lost: true }],
])('a van that is %s gets no countdown', (_title, changes, feed) => {
  const { hero, signal } = words({ ...dueIn(12), ...changes }, feed);
  expect(hero.headline).toBe('10:07 – 10:22');
  expect(signal === 'Live').toBe(Boolean(changes.driver));
});

test('a delivery on another day names the day', () => {
  expect(words({ state: 'scheduled', ...dueIn(24 * 60) }).hero.caption).toBe('Estimated arrival tomorrow');
  expect(words({ state: 'scheduled', ...dueIn(72 * 60) }).hero.caption).toBe('Estimated arrival on Friday 12 March');
});

test('a page that has lost touch, or has just woken, makes no claim about the present and shows no van', () => {
  const driving = { state: 'next', heading: true, driver: 'driving', stopsAway: 0, ...dueIn(5) };
  const atDoor = { state: 'arrived', driver: 'at_door', arrivedAt: inMinutes(-1) };
  const claims = /You're next|Driving to you|is here|At your address|"Live"|\d min"/;
  for (const view of [driving, atDoor]) {
    expect(JSON.stringify(words(view))).toMatch(claims);
    for (const feed of [{ lost: true }, { heardAt: NOW - 2 * MINUTE }]) {
      expect(words(view, feed).map).toBeNull();
      expect(JSON.stringify(words(view, feed))).not.toMatch(claims);
    }
  }
});

test('a late delivery says so, and keeps the promised window', () => {
  const { notices, record, title } = words({ late: true, ...dueIn(150) });
  expect(notices.map((notice) => notice.title)).toEqual(['Running late']);
  expect(record[0].value).toBe('Today, 10:00 – 12:00');
  expect(title).toContain('Running late');
});

test('a customer is told that they are next only when the server says so', () => {
  expect(JSON.stringify([words({ stopsAway: 0 }).hero, words({ stopsAway: 0 }).rows])).not.toMatch(/next|to you/i);
});

test('a stop with no estimate says that its time is being confirmed', () => {
  expect(words({ etaAt: null, etaRange: null, stopsAway: null }).hero.headline).toBe('Confirming the time');
});

test("a reader in another zone is told whose time it is, in the reader's habit", () => {
  const abroad = words({}, {}, { hour12: true, utcOffsetAt: () => -300 });
  expect(abroad.hero.headline).toBe('10:55 – 11:10 am');
  expect(abroad.footnote).toContain('Times are in Central European Standard Time.');
  expect(words().footnote).not.toContain('Times are in');
});

test('a screen reader hears of a new state, a notice and a real delay, but not of each minute', () => {
  const announce = createAnnouncer();
  const hear = (changes) => announce(words(changes), viewWith(changes).etaAt);
  expect([hear(dueIn(15)), hear(dueIn(14)), hear(dueIn(18))]).toEqual([null, null, null]);
  expect(hear(dueIn(20))).toContain('20 min');
  expect(hear({ ...dueIn(20), state: 'next' })).toContain("You're planned next");
  expect(hear({ ...dueIn(20), state: 'next', heading: true })).toContain("You're next");
  expect(hear({ ...dueIn(20), state: 'next', stale: true })).toContain('out of date');
  const delivered = { state: 'delivered', etaAt: null, closedAt: inMinutes(0) };
  expect([hear(delivered), hear(delivered)]).toEqual(['Delivered. Today at 10:00', null]);
});

test('a window that the planner has changed is pointed out, with what it was', () => {
  const firstWindow = { start: inMinutes(-60), end: inMinutes(0) };
  expect(words({ firstWindow }).notices).toMatchObject([
    { title: 'Your window has changed', text: expect.stringMatching(/09:00.*10:00/) },
  ]);
  expect(words({ firstWindow, state: 'delivered' }).notices).toEqual([]);
});
