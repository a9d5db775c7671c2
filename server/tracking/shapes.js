// The shape of a customer's view.
import { HANDOVERS, RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { z } from 'zod';
import { isoTime, point, timeWindow } from '../http/shapes.js';
import { DRIVER_DOINGS } from './driver.js';

const text = z.string().nullable();

export const viewShape = z.strictObject({
  orgName: z.string(),
  timezone: z.string(),
  contact: z.object({ phone: text, email: text }),
  reference: text,
  destination: point.extend({ address: z.string() }),
  state: z.enum(['scheduled', 'on_the_way', 'next', 'arrived', 'delivered', 'rescheduled', 'cancelled']),
  window: timeWindow,
  firstWindow: timeWindow.nullable().describe('The window at dispatch, if it has changed since'),
  newWindow: timeWindow.nullable().describe("The order's window, once it is to come after this route"),
  promise: timeWindow.nullable().describe('The slot that the customer was given'),
  firstPromise: timeWindow.nullable().describe('The first slot in this window, if an update has replaced it'),
  etaAt: isoTime.nullable(),
  etaRange: z.object({ from: isoTime, to: isoTime }).nullable().describe('Holds the arrival four times in five'),
  stopsAway: z.number().nullable().describe('Doors before this one, counting the one that the van is at'),
  estimated: z.boolean().describe('Some of the way is a straight-line estimate'),
  late: z.boolean().describe('Expected after the promise, or with none after the window'),
  overdue: z.boolean().describe('The shift is long over and the stop is still open, so no time is given'),
  stale: z.boolean().describe('The newest fix is over 5 minutes old'),
  paused: z.boolean(),
  heading: z.boolean().describe('The stop is next, and the driver has said that they are going there'),
  driver: z.enum(DRIVER_DOINGS).nullable().describe('What the driver is doing, where there is fresh evidence of it'),
  driverPos: point.extend({ approximate: z.boolean() }).nullable(),
  breakUntil: isoTime.nullable().describe("When the driver's break is to end, while they are on one"),
  lastHeardAt: isoTime.nullable(),
  arrivedAt: isoTime.nullable(),
  closedAt: isoTime.nullable().describe('The time of the delivery or the miss'),
  reason: z.enum(Object.keys(RESCHEDULE_REASONS)).nullable().describe('Why it was missed'),
  earlierAddress: text.describe('The address that the visit went to, if the order now has another'),
  handover: z.object({ to: z.enum(Object.keys(HANDOVERS)), detail: text }).nullable(),
  items: z.object({ delivered: z.number(), ordered: z.number() }).nullable().describe('Only for a delivery in part'),
});
