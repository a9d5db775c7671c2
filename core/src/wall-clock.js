// Times, days and windows in English words, for the customer's page, the emails, the console and the phone.
import { DAY, MINUTE, offsetAt } from './time.js';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = 'January February March April May June July August September October November December'.split(' ');

const formatters = new Map();

// Making a formatter costs a hundred times as much as using one.
function wallMsIn(timeZone, ms) {
  if (!formatters.has(timeZone)) {
    const fields = ['year', 'month', 'day', 'hour', 'minute'].map((name) => [name, 'numeric']);
    const options = { timeZone, hourCycle: 'h23', ...Object.fromEntries(fields) };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-GB', options));
  }
  const parts = formatters.get(timeZone).formatToParts(ms);
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return Date.UTC(year, month - 1, day, hour, minute);
}

/**
 * `zone` is a time zone's name or, where there is no zone data, the `utcOffsets` that come with a route. `compact` is for
 * tables and lists: "Tue 9 Mar 09:00–24:00". Every function takes ISO strings or epoch milliseconds.
 */
export function wallClock(zone, { hour12, compact = false }) {
  /** A Date whose UTC fields are what the wall clock reads. */
  function wall(instant) {
    const ms = new Date(instant).getTime();
    return new Date(typeof zone === 'string' ? wallMsIn(zone, ms) : ms + offsetAt(zone, ms) * MINUTE);
  }
  const dayNumber = (instant) => Math.floor(wall(instant) / DAY);
  const named = (name) => (compact ? name.slice(0, 3) : name);
  const onDay = (day, words) => `${day}${compact ? '' : ','} ${words}`;

  function time(instant) {
    const [hour, minute] = wall(instant).toISOString().slice(11, 16).split(':');
    return hour12 ? `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}` : `${hour}:${minute}`;
  }

  function date(instant) {
    const at = wall(instant);
    return `${named(WEEKDAYS[at.getUTCDay()])} ${at.getUTCDate()} ${named(MONTHS[at.getUTCMonth()])}`;
  }

  /** The two ends of a span, such as `['9:00', '11:30 am']`. An end on a later day names it, unless it is that night. */
  function ends(from, to) {
    const [start, end] = [time(from), time(to)];
    const days = dayNumber(to) - dayNumber(from);
    const endsWithDay = days === 1 && dayNumber(new Date(to) - 1) === dayNumber(from);
    if (endsWithDay) return [start, compact && !hour12 ? '24:00' : 'midnight'];
    if (days > 1 || new Date(to) - new Date(from) >= DAY) return [start, onDay(date(to), end)];
    const sameHalfOfDay = hour12 && days === 0 && start.slice(-2) === end.slice(-2);
    return [sameHalfOfDay ? start.slice(0, -3) : start, end];
  }

  const span = (from, to) =>
    time(from) === time(to) && date(from) === date(to) ? time(from) : ends(from, to).join(compact ? '–' : ' – ');

  /** From a day's first minute to its last, or to midnight. */
  function isWholeDay({ start, end }) {
    const day = dayNumber(start);
    const reachesMidnight = dayNumber(new Date(end).getTime() + MINUTE) > day;
    return dayNumber(new Date(start) - MINUTE) < day && dayNumber(new Date(end) - 1) === day && reachesMidnight;
  }

  /** "9:00 – 11:30 am" or "Any time". Given `today` as `2027-03-09`, a window of another day has its date in front. */
  function window({ start, end }, today) {
    const isToday = !today || wall(start).toISOString().startsWith(today);
    if (isWholeDay({ start, end })) return isToday ? 'Any time' : `${date(start)}, Any time`;
    return isToday ? span(start, end) : onDay(date(start), span(start, end));
  }

  return {
    time,
    date,
    ends,
    span,
    window,
    isWholeDay,
    /** "Today", "Tomorrow", "Yesterday" or the date. */
    day: (instant, now) => ['Yesterday', 'Today', 'Tomorrow'][dayNumber(instant) - dayNumber(now) + 1] ?? date(instant),
  };
}
