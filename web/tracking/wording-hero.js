// The band's answer to "when": a range while the stop is far off, and minutes once it is close.
import { MINUTE } from '@route-manager/core/time';

const CLOSE_MINUTES = 20;

const UNDER_WAY = {
  scheduled: { icon: 'calendar', label: 'Scheduled' },
  on_the_way: { icon: 'van', label: 'On the way' },
  next: { icon: 'navigate', label: "You're next" },
};

/** "today", "tomorrow" or "on Friday 12 March". */
function dayInSentence({ clock, now }, instant) {
  const day = clock.day(instant, now);
  return day === clock.date(instant) ? `on ${day}` : day.toLowerCase();
}

function estimate(moment) {
  const { view, lost, now, clock } = moment;
  if (!view.etaAt) return { headline: 'Confirming the time', caption: 'A new estimate will show here.' };
  const { from, to } = view.etaRange ?? { from: view.etaAt, to: view.etaAt };
  const range = clock.span(from, to);
  const minutes = Math.ceil((Date.parse(view.etaAt) - now) / MINUTE);
  // A countdown claims to know where the van is now.
  const watching = view.state !== 'scheduled' && !view.stale && !view.paused && !lost;
  if (watching && minutes <= CLOSE_MINUTES) {
    return { headline: `${Math.max(1, minutes)} min`, countdown: true, caption: `Estimated arrival ${range}` };
  }
  return {
    headline: range,
    caption: `${lost ? 'Last estimate for' : 'Estimated arrival'} ${dayInSentence(moment, from)}`,
  };
}

/** `settled` is true once nothing more is expected to happen. */
export function heroOf(moment) {
  const { view, clock, now } = moment;
  const closed = view.closedAt && `${clock.day(view.closedAt, now)} at ${clock.time(view.closedAt)}`;
  switch (view.state) {
    case 'arrived':
      return { icon: 'home', label: 'Arrived', headline: 'Your driver is here', caption: 'Please come to the door.' };
    case 'delivered':
      return { icon: 'checkmark', headline: 'Delivered', caption: closed, settled: true };
    case 'rescheduled':
      return { icon: 'calendar', headline: 'Rescheduled', caption: "We couldn't deliver this time.", settled: true };
    case 'cancelled':
      return { icon: 'close', headline: 'Cancelled', caption: "This delivery won't be made.", settled: true };
    default:
      return { ...UNDER_WAY[view.state], ...estimate(moment) };
  }
}
