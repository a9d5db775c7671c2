// Times and days in words, for the customer's page and the emails. The words are English and the zone is the org's.
import { DAY } from './time.js';

const formatters = new Map();

// Making a formatter costs a hundred times as much as using one.
function partsOf(timeZone, instant) {
  if (!formatters.has(timeZone)) {
    const day = { year: 'numeric', month: 'long', day: 'numeric', weekday: 'long' };
    const time = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-GB', { timeZone, ...day, ...time }));
  }
  const parts = formatters.get(timeZone).formatToParts(new Date(instant));
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
}

/** Every function takes ISO strings or epoch milliseconds. */
export function wallClock(timeZone, { hour12 }) {
  const dayNumber = (instant) => {
    const { day, month, year } = partsOf(timeZone, instant);
    return Date.parse(`${day} ${month} ${year} UTC`) / DAY;
  };

  function time(instant) {
    const { hour, minute } = partsOf(timeZone, instant);
    return hour12 ? `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}` : `${hour}:${minute}`;
  }

  function date(instant) {
    const { weekday, day, month } = partsOf(timeZone, instant);
    return `${weekday} ${Number(day)} ${month}`;
  }

  /** The two ends of a span, such as `['9:00', '11:30 am']`. An end on a later day names it, unless it is that night. */
  function ends(from, to) {
    const [start, end] = [time(from), time(to)];
    const days = dayNumber(to) - dayNumber(from);
    if (days === 1 && dayNumber(new Date(to) - 1) === dayNumber(from)) return [start, 'midnight'];
    if (days > 1 || new Date(to) - new Date(from) >= DAY) return [start, `${date(to)}, ${end}`];
    const sameHalfOfDay = hour12 && days === 0 && start.slice(-2) === end.slice(-2);
    return [sameHalfOfDay ? start.slice(0, -3) : start, end];
  }

  return {
    time,
    date,
    ends,
    span: (from, to) => (time(from) === time(to) && date(from) === date(to) ? time(from) : ends(from, to).join(' – ')),
    /** "Today", "Tomorrow", "Yesterday" or the date. */
    day: (instant, now) => ['Yesterday', 'Today', 'Tomorrow'][dayNumber(instant) - dayNumber(now) + 1] ?? date(instant),
  };
}
