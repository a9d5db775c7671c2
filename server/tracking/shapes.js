// The shapes of tracking's requests and replies.
import { WORST_ACCURACY_M } from '@route-manager/core/gps';
import { anyInstant, id, instant, latitude, longitude, requiredText } from '@route-manager/core/schemas/fields';
import { z } from 'zod';
import { isoTime, orderShape, point, stopShape } from '../http/shapes.js';

const gpsPoint = z.object({
  id: requiredText(64),
  lat: latitude,
  lng: longitude,
  accuracyM: z.number().min(0).max(WORST_ACCURACY_M).nullable().default(null),
  speedMps: z.number().min(0).nullable().catch(null).describe('Null or negative when unknown'),
  at: instant,
});

export const locationsInput = z.object({
  routeId: id,
  points: z
    .array(gpsPoint.nullable().catch(null), 'must be a list of points')
    .describe('A bad point is dropped alone, and a repeat is ignored'),
  paused: z.boolean('must be true or false').optional().describe('Pauses or resumes tracking'),
  at: anyInstant.optional().describe('When tracking was paused or resumed'),
});

export const locationsReply = z.object({ stored: z.number().describe('New points'), routeVersion: z.number() });

const timeWindow = z.object({ start: isoTime, end: isoTime });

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
  lastHeardAt: isoTime.nullable(),
  closedAt: isoTime.nullable(),
});

const fieldsOf = (shape, names) => shape.pick(Object.fromEntries(names.map((name) => [name, true])));

export const LIVE_STOP_FIELDS = [
  'id',
  'seq',
  'status',
  'removed',
  'elsewhere',
  'plannedArrival',
  'checkInAt',
  'outcomeAt',
  'checkOutAt',
  'rescheduleReason',
];
export const LIVE_ORDER_FIELDS = [
  'id',
  'reference',
  'customerName',
  'address',
  'lat',
  'lng',
  'windowStart',
  'windowEnd',
  'urgent',
];

const liveStop = fieldsOf(stopShape, LIVE_STOP_FIELDS).extend({
  etaAt: isoTime.nullable(),
  late: z.boolean(),
  flags: z.array(z.string()).describe("Collisions between the driver's work and the planner's"),
  mistake: z.boolean(),
  scanMismatch: z.boolean(),
  emailFailed: z.boolean(),
  proofUploading: z.boolean(),
  order: fieldsOf(orderShape, LIVE_ORDER_FIELDS),
});

const liveRoute = z.object({
  id: z.string(),
  version: z.number(),
  vehicle: z.object({ id: z.string(), name: z.string() }),
  driver: z.object({ id: z.string(), displayName: z.string() }).nullable(),
  depot: point,
  departAt: isoTime,
  startedAt: isoTime.nullable(),
  finishedAt: isoTime.nullable(),
  lastHeardAt: isoTime.nullable(),
  paused: z.boolean(),
  stale: z.boolean(),
  estimated: z.boolean(),
  position: point.extend({ accuracyM: z.number().nullable(), speedMps: z.number().nullable(), at: isoTime }).nullable(),
  stops: z.array(liveStop),
});

export const liveShape = z.object({ date: z.iso.date(), planId: z.string().nullable(), routes: z.array(liveRoute) });

export const trailsShape = z.object({
  trails: z.array(z.object({ driverId: z.string(), points: z.array(z.array(z.number()).describe('[lng, lat]')) })),
});
