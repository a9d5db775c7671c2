// Dates and times of day as an org lives them. Everything else on the server is in UTC.
import { DAY, MINUTE, toIso } from '@route-manager/core/time';
import { DateTime, IANAZone } from 'luxon';

export const dateIn = (zone, ms) => DateTime.fromMillis(ms, { zone }).toISODate();

/** The instants that bound a date: `from` is in it and `to` is not. */
export function dayBounds(zone, date) {
  const start = DateTime.fromISO(date, { zone }).startOf('day');
  return { from: toIso(start.toMillis()), to: toIso(start.plus({ days: 1 }).startOf('day').toMillis()) };
}

/** A vehicle's shift on a date, in epoch milliseconds. One that ends at or before its start ends the next day. */
export function shiftOn(zone, date, { shiftStart, shiftEnd }) {
  const endDate = shiftEnd <= shiftStart ? DateTime.fromISO(date, { zone: 'utc' }).plus({ days: 1 }).toISODate() : date;
  const at = (day, time) => DateTime.fromISO(`${day}T${time}`, { zone }).toMillis();
  return { start: at(date, shiftStart), end: at(endDate, shiftEnd) };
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
