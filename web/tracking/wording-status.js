// The sheet's news: what is wrong, if anything, and where the driver has got to.
import { HOUR, MINUTE } from '@route-manager/core/time';

const AWAITED = ['scheduled', 'on_the_way', 'next'];

function timeSince({ clock, now }, instant) {
  const age = now - new Date(instant);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)}\u00A0min\u00A0ago`;
  return `${clock.day(instant, now) === 'Today' ? 'at' : `on ${clock.date(instant)} at`} ${clock.time(instant)}`;
}

function positionNotice(view) {
  const text = 'The estimate may be less exact for now.';
  if (!AWAITED.includes(view.state)) return null;
  if (view.paused) return { icon: 'pause', title: 'Live location is paused', text };
  return view.stale && { icon: 'radio', title: "Driver's location is out of date", text };
}

function windowNotice({ view: { state, firstWindow }, clock, now }) {
  if (!firstWindow || !AWAITED.includes(state)) return null;
  const { start, end } = firstWindow;
  return {
    icon: 'calendar',
    title: 'Your window has changed',
    text: `Previously: ${clock.day(start, now)}, ${clock.span(start, end)}`,
  };
}

export function noticesOf(moment) {
  const { view, lost, heardAt, clock } = moment;
  return [
    lost && {
      icon: 'cloudOffline',
      title: 'Connection lost',
      text: `Last updated at ${clock.time(heardAt)}. Reconnecting…`,
    },
    view.late && { icon: 'time', title: 'Running late', text: 'Sorry, we expect to arrive after the promised window.' },
    windowNotice(moment),
    positionNotice(view),
  ].filter(Boolean);
}

function whereTheDriverIs({ view: { state, stopsAway, driverPos, etaAt, window }, now }) {
  if (state === 'arrived') return 'At your address';
  if (state === 'next' && stopsAway > 0) return 'At the stop before yours';
  const isEarly = now < Date.parse(window.start) && Date.parse(etaAt) <= Date.parse(window.start);
  if (state === 'next' && isEarly) return 'Coming when your window opens';
  if (state === 'next') return driverPos ? 'Driving to you now' : 'No stops before yours';
  if (stopsAway > 0) return `${stopsAway} ${stopsAway === 1 ? 'stop' : 'stops'} before yours`;
  return state === 'scheduled' ? "You're the first stop" : 'Your driver is on the route';
}

export function rowsOf(moment) {
  const { state, orgName, lastHeardAt } = moment.view;
  switch (state) {
    case 'delivered':
      return [{ icon: 'home', tone: 'success', title: 'All done', text: `Can't find it? Contact ${orgName}.` }];
    case 'rescheduled':
      return [
        {
          icon: 'calendar',
          tone: 'warning',
          title: 'What happens next',
          text: `${orgName} will set a new date.`,
        },
      ];
    case 'cancelled':
      return [{ icon: 'informationCircle', title: 'Not what you expected?', text: `Please contact ${orgName}.` }];
    default: {
      const heard = lastHeardAt && `Last heard from the driver ${timeSince(moment, lastHeardAt)}`;
      const text = state === 'scheduled' ? "The driver hasn't set off yet" : heard;
      return [{ icon: 'van', title: whereTheDriverIs(moment), text }];
    }
  }
}
