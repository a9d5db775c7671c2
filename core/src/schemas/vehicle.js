import { z } from 'zod';
import { id, latitude, longitude, number, requiredText, timeOfDay } from './fields.js';

const minuteOf = (time) => 60 * Number(time.slice(0, 2)) + Number(time.slice(3, 5));
const minutesBetween = (from, until) => (minuteOf(until) - minuteOf(from) + 1440) % 1440;

/** A break of `minutes`, to be taken between two times of day. */
const vehicleBreak = z
  .object({ minutes: number(1, 240).int('must be whole minutes'), from: timeOfDay, until: timeOfDay })
  .refine(({ minutes, from, until }) => minutesBetween(from, until) >= minutes, {
    path: ['until'],
    error: 'must leave room for the whole break',
  });

/** With no depot of its own, a new vehicle takes the org's. */
export const vehicleInput = z.object({
  name: requiredText(),
  capacity: number(0, 1e9),
  shiftStart: timeOfDay,
  shiftEnd: timeOfDay,
  depotLat: latitude.optional(),
  depotLng: longitude.optional(),
  break: vehicleBreak.nullable().optional(),
  driverId: id.nullable().optional(),
});
