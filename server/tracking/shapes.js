// The shape of a customer's view.
import { z } from 'zod';
import { isoTime, point, timeWindow } from '../http/shapes.js';

export const viewShape = z.strictObject({
  orgName: z.string(),
  timezone: z.string(),
  state: z.enum(['scheduled', 'on_the_way', 'next', 'arrived', 'delivered', 'rescheduled', 'cancelled']),
  window: timeWindow,
  firstWindow: timeWindow.nullable().describe('The window first promised, if it has changed since'),
  destination: point.extend({ address: z.string() }),
  etaAt: isoTime.nullable(),
  etaRange: z.object({ from: isoTime, to: isoTime }).nullable().describe('Holds the arrival four times in five'),
  stopsAway: z.number().nullable().describe('Stops before this one, counting the one that the van is at'),
  estimated: z.boolean().describe('Some of the way is a straight-line estimate'),
  late: z.boolean(),
  stale: z.boolean().describe('The newest fix is over 5 minutes old'),
  paused: z.boolean(),
  driverPos: point.extend({ approximate: z.boolean() }).nullable(),
  breakUntil: isoTime.nullable().describe("When the driver's break is to end, while they are on one"),
  lastHeardAt: isoTime.nullable(),
  closedAt: isoTime.nullable(),
});
