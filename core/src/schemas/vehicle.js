import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { features, id, latitude, longitude, number, optionalText, requiredText, timeOfDay } from './fields.js';

const minuteOf = (time) => 60 * Number(time.slice(0, 2)) + Number(time.slice(3, 5));
const minutesBetween = (from, until) => (minuteOf(until) - minuteOf(from) + 1440) % 1440;

/** A break of `minutes`, to be taken between two times of day. */
const vehicleBreak = z
  .object({ minutes: number(1, 240).int('must be whole minutes'), from: timeOfDay, until: timeOfDay })
  .refine(({ minutes, from, until }) => minutesBetween(from, until) >= minutes, {
    path: ['until'],
    error: 'must leave room for the whole break',
  });

/** Whether the break's hours and the shift have the whole break in common. Either may run past midnight. */
export function fitsInShift({ shiftStart, shiftEnd, break: { minutes, from, until } }) {
  const shiftLength = minutesBetween(shiftStart, shiftEnd) || 1440;
  const opens = minutesBetween(shiftStart, from);
  const shared = (start) => Math.min(shiftLength, start + minutesBetween(from, until)) - Math.max(0, start);
  return Math.max(shared(opens), shared(opens - 1440)) >= minutes;
}

/** With no depot of its own, a new vehicle takes the org's. */
export const vehicleInput = z.object({
  name: requiredText(),
  capacity: number(0, 1e9),
  shiftStart: timeOfDay,
  shiftEnd: timeOfDay,
  depotLat: latitude.optional(),
  depotLng: longitude.optional(),
  depotAddress: optionalText(LIMITS.addressChars).optional(),
  break: vehicleBreak.nullable().optional(),
  features: features.optional(),
  driverId: id.nullable().optional(),
});
