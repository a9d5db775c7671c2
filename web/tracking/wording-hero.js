// The band's answer to "when": a range while the stop is far off, and minutes once it is close.
import { estimateOf, spanInWords } from '@route-manager/core/delivery-words';
import { MINUTE } from '@route-manager/core/time';

const CLOSE_MINUTES = 20;

/** "today", "tomorrow" or "on Friday 12 March". */
export function dayInSentence({ clock, now }, instant) {
  const day = clock.day(instant, now);
  return day === clock.date(instant) ? `on ${day}` : day.toLowerCase();
}

export const dayAndTime = ({ clock, now }, instant) =>
  instant && `${clock.day(instant, now)} at ${clock.time(instant)}`;

function stageOf({ view: { state, heading }, lost }) {
  if (state === 'scheduled') return 'Scheduled';
  if (state === 'on_the_way') return 'On the way';
  return heading && !lost ? "You're next" : "You're planned next";
}

function estimate(moment) {
  const { view, lost, now, clock } = moment;
  if (!view.etaAt) return { headline: 'Confirming the time', caption: 'A new estimate will show here.' };
  const from = view.etaRange.from;
  const range = spanInWords(clock, estimateOf(view));
  if (lost) return { headline: range, caption: `Last estimate for ${dayInSentence(moment, from).replace('on ', '')}` };
  if (view.driver === 'held_up') return { headline: range, caption: 'If the van moves on now' };
  const minutes = Math.ceil((Date.parse(view.etaAt) - now) / MINUTE);
  // A countdown claims to know where the van is now, and that it is coming.
  const watching = view.state !== 'scheduled' && !view.stale && !view.paused && view.driver !== 'on_break';
  if (watching && minutes <= CLOSE_MINUTES) {
    return {
      headline: `${Math.max(1, minutes)} min`,
      countdown: true,
      caption: `Estimated arrival ${range.toLowerCase()}`,
    };
  }
  return {
    headline: range,
    caption: `${view.stale ? 'Rough estimate' : 'Estimated arrival'} ${dayInSentence(moment, from)}`,
  };
}

function atTheDoor(moment) {
  if (moment.view.driver === 'at_door' && !moment.lost) {
    return { icon: 'home', label: 'Arrived', headline: 'Your driver is here', caption: 'Please come to the door.' };
  }
  return { icon: 'home', headline: 'Your driver arrived', caption: dayAndTime(moment, moment.view.arrivedAt) };
}

/** True when the time that was given has long gone by, with no word of the delivery. */
export const isOverdue = ({ view, now }) => view.overdue || Date.parse(view.newWindow?.end) < now;

/** `settled` is true once nothing more is expected to happen on this route. */
export function heroOf(moment) {
  const { view, clock } = moment;
  const { state, newWindow } = view;
  const closed = dayAndTime(moment, view.closedAt);
  if (state === 'arrived') return atTheDoor(moment);
  if (state === 'delivered') {
    return {
      icon: 'checkmark',
      headline: view.items ? 'Delivered in part' : 'Delivered',
      caption: closed,
      settled: true,
    };
  }
  if (state === 'cancelled') {
    return { icon: 'close', headline: 'Cancelled', caption: "This delivery won't be made.", settled: true };
  }
  if (isOverdue(moment)) {
    return { icon: 'hourglass', headline: 'No recent news', caption: "We can't give a time.", settled: true };
  }
  if (newWindow) {
    const headline = `Now coming ${dayInSentence(moment, newWindow.start)}`;
    return { icon: 'calendar', label: 'Rescheduled', headline, caption: clock.window(newWindow), settled: true };
  }
  if (state === 'rescheduled') {
    const caption = view.reason ? "We couldn't deliver this time." : 'This delivery needs a new date.';
    return { icon: 'calendar', headline: 'Rescheduled', caption, settled: true };
  }
  return { label: stageOf(moment), ...estimate(moment) };
}
