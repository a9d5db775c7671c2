// Dates and times of day as an org lives them. Everything else on the server is in UTC.
import { DAY, MINUTE, toIso } from '@route-manager/core/time';
import { DateTime, IANAZone } from 'luxon';

export const dateIn = (zone, ms) => DateTime.fromMillis(ms, { zone }).toISODate();

/** The instants that bound a date: `from` is in it and `to` is not. */
export function dayBounds(zone, date) {
  const start = DateTime.fromISO(date, { zone }).startOf('day');
  return { from: toIso(start.toMillis()), to: toIso(start.plus({ days: 1 }).startOf('day').toMillis()) };
}

/** An order's window at the same hours on another date, whatever the clocks do in between. */
export function windowOn(zone, date, { windowStart, windowEnd }) {
  const days = (Date.parse(date) - Date.parse(dateIn(zone, Date.parse(windowStart)))) / DAY;
  const moved = (instant) => (days ? toIso(DateTime.fromISO(instant, { zone }).plus({ days }).toMillis()) : instant);
  return { windowStart: moved(windowStart), windowEnd: moved(windowEnd) };
}

const dayAfter = (date) => DateTime.fromISO(date, { zone: 'utc' }).plus({ days: 1 }).toISODate();

function hoursOn(zone, date, from, until) {
  const at = (day, time) => DateTime.fromISO(`${day}T${time}`, { zone }).toMillis();
  return { start: at(date, from), end: at(until <= from ? dayAfter(date) : date, until) };
}

/**
 * A vehicle's shift on a date, as `start` and `end` in epoch milliseconds, and its `plannedBreak`. A shift that ends at or
 * before its start ends the next day, and its break may then fall after midnight.
 */
export function shiftOn(zone, date, { shiftStart, shiftEnd, break: usual }) {
  const shift = hoursOn(zone, date, shiftStart, shiftEnd);
  const choices = usual ? [date, dayAfter(date)].map((day) => hoursOn(zone, day, usual.from, usual.until)) : [];
  const hours = choices.find(({ start, end }) => end > shift.start && start < shift.end);
  return {
    ...shift,
    plannedBreak: hours ? { minutes: usual.minutes, from: toIso(hours.start), until: toIso(hours.end) } : null,
  };
}

/** The zone's UTC offsets from a month before `ms` to a month after, so that a phone needs no time zone data. */
export function utcOffsetsAround(zone, ms) {
  const rules = IANAZone.create(zone);
  const from = Math.floor(ms / DAY) * DAY - 31 * DAY;
  const to = from + 63 * DAY;
  const offsets = [{ from: toIso(from), minutes: rules.offset(from) }];
  const findChanges = (start, end, before, after) => {
    if (before === after) return;
    if (end - start <= MINUTE) return void offsets.push({ from: toIso(end), minutes: after });
    const middle = Math.floor((start + end) / 2 / MINUTE) * MINUTE;
    const between = rules.offset(middle);
    findChanges(start, middle, before, between);
    findChanges(middle, end, between, after);
  };
  findChanges(from, to, offsets[0].minutes, rules.offset(to));
  return offsets;
}
