// The sheet's news: what is wrong, if anything, and where the driver has got to or how the delivery ended.
import { handoverInWords, itemsInWords, missInWords } from '@route-manager/core/delivery-words';
import { HOUR, MINUTE } from '@route-manager/core/time';
import { dayAndTime, dayInSentence, isOverdue } from './wording-hero.js';

const AWAITED = ['scheduled', 'on_the_way', 'next'];

export const dayAndWindow = ({ clock, now }, window) => `${clock.day(window.start, now)}, ${clock.window(window)}`;

function timeSince(moment, instant) {
  const age = moment.now - new Date(instant);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)}\u00A0min\u00A0ago`;
  return `${dayInSentence(moment, instant)} at ${moment.clock.time(instant)}`;
}

function positionNotice({ driver, paused, stale }) {
  const text = 'The estimate may be less exact for now.';
  if (driver === 'on_break') return null;
  if (paused) return { icon: 'pause', title: 'Live location is paused', text };
  return stale && { icon: 'radio', title: "Driver's location is out of date", text };
}

function changeNotice(moment) {
  const { firstWindow, firstPromise, promise, late } = moment.view;
  const notice = (title, text, first) => ({ icon: 'calendar', title, text: `${text}: ${dayAndWindow(moment, first)}` });
  if (firstWindow) return notice('Your window has changed', 'Previously', firstWindow);
  if (!firstPromise || late) return null;
  const change = promise?.end < firstPromise.end ? 'Coming earlier' : 'Running late';
  return notice(change, 'First promised', firstPromise);
}

function lateNotice({ view: { late, promise, etaAt } }) {
  const text = `Sorry, ${etaAt ? 'we expect to arrive after' : 'we have missed'} the ${promise ? 'promised' : 'delivery'} window.`;
  return late && { icon: 'time', title: 'Running late', text };
}

export function noticesOf(moment) {
  const { view, lost, heardAt, clock } = moment;
  const offline = lost && {
    icon: 'cloudOffline',
    title: 'Connection lost',
    text: `Last updated at ${clock.time(heardAt)}. Reconnecting…`,
  };
  const isAwaited = AWAITED.includes(view.state) && !isOverdue(moment);
  return [offline, ...(isAwaited ? [lateNotice(moment), changeNotice(moment), positionNotice(view)] : [])].filter(
    Boolean,
  );
}

function stopsBefore({ state, stopsAway }) {
  if (stopsAway === null) return 'Your stop is being confirmed';
  if (stopsAway > 0) return `${stopsAway} ${stopsAway === 1 ? 'stop' : 'stops'} before yours`;
  return state === 'scheduled' ? "You're the first stop" : 'No stops planned before yours';
}

// The server names what the driver is doing only on fresh evidence, and a page that has lost touch has none.
function whereTheDriverIs({ view, lost, now, clock }) {
  const { state, breakUntil } = view;
  const driver = lost ? null : view.driver;
  if (driver === 'at_door') return 'At your address';
  if (state === 'arrived') return 'No word of the delivery yet';
  if (driver === 'on_break') {
    return Date.parse(breakUntil) > now ? `On a break until ${clock.time(breakUntil)}` : 'Still on a break';
  }
  if (driver === 'at_building') return 'Delivering at your building';
  if (driver === 'held_up') return 'The van has stopped for a while';
  if (driver === 'waiting') return 'Coming when your window opens';
  if (driver === 'driving') return 'Driving to you now';
  return driver === 'at_stop' && state === 'next' ? 'At the stop before yours' : stopsBefore(view);
}

function deliveredRows(view) {
  const { handover, items, earlierAddress, orgName } = view;
  const where = handover && { title: handoverInWords(view), text: handover.detail };
  return [
    items && { icon: 'cube', tone: 'warning', title: itemsInWords(items), text: `Contact ${orgName} about the rest.` },
    where && { icon: 'home', tone: 'success', ...where },
    !(items || where || earlierAddress) && {
      icon: 'home',
      tone: 'success',
      title: 'All done',
      text: `Can't find it? Contact ${orgName}.`,
    },
  ];
}

function missedRows(moment) {
  const { reason, closedAt, newWindow, orgName } = moment.view;
  const why = { title: missInWords(moment.view).replace(/\.$/, ''), text: dayAndTime(moment, closedAt) };
  const next = newWindow ? 'Live tracking for the new date has a new link.' : `${orgName} will set a new date.`;
  return [
    (reason || !newWindow) && { icon: 'informationCircle', tone: 'warning', ...why },
    { icon: 'calendar', title: 'What happens next', text: next },
  ];
}

function rowsFor(moment) {
  const { view, lost } = moment;
  const { state, orgName, lastHeardAt } = view;
  const contactUs = `Please contact ${orgName}.`;
  const heard = lastHeardAt && `Last heard from the driver ${timeSince(moment, lastHeardAt)}`;
  if (state === 'delivered') return deliveredRows(view);
  if (state === 'cancelled') return [{ icon: 'informationCircle', title: 'Not what you expected?', text: contactUs }];
  if (isOverdue(moment))
    return [{ icon: 'informationCircle', tone: 'warning', title: 'Still waiting for it?', text: contactUs }];
  if (state === 'rescheduled') return missedRows(moment);
  const text = state === 'scheduled' ? view.etaAt && !lost && "The route hasn't started yet" : heard;
  return [{ icon: view.driver === 'on_break' && !lost ? 'cafe' : 'van', title: whereTheDriverIs(moment), text }];
}

function earlierAddressRow({ state, earlierAddress, orgName }) {
  const title = `${{ delivered: 'Delivered to', arrived: 'Arrived at' }[state] ?? 'We tried'} the earlier address`;
  const text = state === 'rescheduled' ? earlierAddress : `${earlierAddress}. Contact ${orgName} if that's wrong.`;
  return earlierAddress && { icon: 'location', tone: 'warning', title, text };
}

export const rowsOf = (moment) => [earlierAddressRow(moment.view), ...rowsFor(moment)].filter(Boolean);
