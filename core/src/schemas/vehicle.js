import { z } from 'zod';
import { id, latitude, longitude, number, requiredText, timeOfDay } from './fields.js';

/** With no depot of its own, a new vehicle takes the org's. */
export const vehicleInput = z.object({
  name: requiredText(),
  capacity: number(0, 1e9),
  shiftStart: timeOfDay,
  shiftEnd: timeOfDay,
  depotLat: latitude.optional(),
  depotLng: longitude.optional(),
  driverId: id.nullable().optional(),
});
