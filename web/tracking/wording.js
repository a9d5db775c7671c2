// What the page says in each state. It is a pure function of the feed, the time and the reader's habits.
import { contactsOf, windowsOf } from '@route-manager/core/delivery-words';
import { SECOND } from '@route-manager/core/time';
import { wallClock } from '@route-manager/core/wall-clock';
import { heroOf } from './wording-hero.js';
import { dayAndWindow, noticesOf, rowsOf } from './wording-status.js';

// A phone that has slept wakes with an old view, and does not know yet whether it is connected.
const VIEW_KEEPS_MS = 90 * SECOND;

const NO_DELIVERY = {
  expired: {
    icon: 'hourglass',
    headline: 'Link expired',
    caption: 'Tracking for this delivery has ended.',
    advice: ['Still waiting for it?', 'Look for a newer email, or contact the company that sent you this link.'],
  },
  unknown: {
    icon: 'search',
    headline: 'Link not found',
    caption: 'No delivery has this link.',
    advice: ['Check the link', 'Part of it may be missing. Open it again from the button in your email.'],
  },
  unreachable: {
    icon: 'cloudOffline',
    headline: "Can't connect",
    caption: "We couldn't load your delivery.",
    advice: ['Check your connection', 'This page will keep trying by itself.'],
  },
};

const STEPS = [
  { name: 'Scheduled', icon: 'calendar', state: 'scheduled' },
  { name: 'On the way', icon: 'van', state: 'on_the_way' },
  { name: 'Next stop', icon: 'navigate', state: 'next' },
  { name: 'Your door', icon: 'home', state: 'arrived' },
];

function stepsOf({ state, overdue }) {
  if (overdue) return [];
  const current = state === 'delivered' ? STEPS.length : STEPS.findIndex((step) => step.state === state);
  if (current < 0) return [];
  const standing = (i) => (i < current ? 'done' : i === current ? 'current' : 'ahead');
  return STEPS.map(({ name, icon }, i) => ({ name, icon: i < current ? 'checkmark' : icon, standing: standing(i) }));
}

function withoutDelivery(state) {
  const { advice, ...hero } = NO_DELIVERY[state];
  const rows = [{ icon: 'informationCircle', title: advice[0], text: advice[1] }];
  return { state, hero, title: hero.headline, rows, notices: [], canRetry: state === 'unreachable' };
}

function recordOf(moment) {
  const { view } = moment;
  const windows = ['delivered', 'cancelled'].includes(view.state) ? [] : windowsOf(view);
  return [
    ...windows.map(([name, window], i) => ({
      icon: i > 0 ? 'calendar' : 'time',
      name,
      value: dayAndWindow(moment, window),
    })),
    { icon: 'location', name: 'Delivery address', value: view.destination.address },
    view.reference && { icon: 'cube', name: 'Reference', value: view.reference },
  ].filter(Boolean);
}

function zoneNote(view, habits) {
  const here = wallClock([{ minutes: habits.utcOffsetAt(view.window.start) }], habits);
  const there = wallClock(view.timezone, habits);
  if (here.time(view.window.start) === there.time(view.window.start)) return null;
  const parts = new Intl.DateTimeFormat('en', { timeZone: view.timezone, timeZoneName: 'long' });
  return `Times are in ${parts.formatToParts(new Date(view.window.start)).at(-1).value}.`;
}

/** `habits` is the browser's `{ hour12, utcOffsetAt(instant) }`, with the offset in minutes. */
export function wordingOf({ view, heardAt, deadEnd, ...feed }, now, habits) {
  if (!view) return withoutDelivery(deadEnd ?? 'unreachable');
  const clock = wallClock(view.timezone, habits);
  const lost = feed.lost || now - heardAt > VIEW_KEEPS_MS;
  const moment = { view, heardAt, lost, now, clock };
  const hero = heroOf(moment);
  return {
    state: view.state,
    org: view.orgName,
    signal: hero.settled ? null : signalOf(moment),
    hero,
    title: [hero.headline, view.late ? 'Running late' : hero.label, view.orgName].filter(Boolean).join(' · '),
    notices: noticesOf(moment),
    steps: stepsOf(view),
    rows: rowsOf(moment),
    record: recordOf(moment),
    contacts: contactsOf(view.contact),
    // A van that stands still on an outdated map would look live.
    map: lost ? null : view,
    footnote: [!hero.settled && 'This page updates by itself.', zoneNote(view, habits)].filter(Boolean).join(' '),
  };
}

function signalOf({ view, lost }) {
  if (lost) return 'Offline';
  return view.state === 'scheduled' || !view.lastHeardAt || !view.etaAt || view.stale || view.paused ? null : 'Live';
}
