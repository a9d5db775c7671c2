// The replies of Live and of a stop's panel.
import { z } from 'zod';
import { fieldsOf, isoTime, orderShape, point, proofShape, stopShape } from '../http/shapes.js';
import { courseShape } from '../plans/course-shape.js';
import { FLAGS } from './flags.js';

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

const attention = z.array(z.object({ name: z.enum(FLAGS), seen: z.boolean() })).describe('Every flag that it has');
const crew = {
  vehicle: z.object({ id: z.string(), name: z.string() }),
  driver: z.object({ id: z.string(), displayName: z.string() }).nullable(),
};

const liveStop = fieldsOf(stopShape, LIVE_STOP_FIELDS).extend({
  etaAt: isoTime.nullable(),
  late: z.boolean(),
  lateMin: z.number(),
  attention,
  flags: z.array(z.string()).describe("Collisions between the driver's work and the planner's"),
  mistake: z.boolean(),
  scanMismatch: z.boolean(),
  emailFailed: z.boolean(),
  proofUploading: z.boolean(),
  order: fieldsOf(orderShape, LIVE_ORDER_FIELDS),
});

const liveRoute = courseShape.extend({
  id: z.string(),
  version: z.number(),
  ...crew,
  depot: point,
  departAt: isoTime,
  startedAt: isoTime.nullable(),
  finishedAt: isoTime.nullable(),
  lastHeardAt: isoTime.nullable(),
  offRoad: z.boolean(),
  phoneBehind: z.boolean().describe("The driver's phone is not known to have this version"),
  paused: z.boolean(),
  stale: z.boolean(),
  estimated: z.boolean(),
  position: point.extend({ accuracyM: z.number().nullable(), speedMps: z.number().nullable(), at: isoTime }).nullable(),
  stops: z.array(liveStop),
});

export const liveShape = z.object({
  date: z.iso.date(),
  planId: z.string().nullable(),
  routes: z.array(liveRoute),
  unassigned: z
    .object({ count: z.number(), orders: z.array(orderShape).describe('The first 100, urgent ones first') })
    .optional()
    .describe('Given once a route is dispatched'),
});

export const trailsShape = z.object({
  trails: z.array(
    z.object({ driverId: z.string(), from: isoTime, points: z.array(z.array(z.number()).describe('[lng, lat]')) }),
  ),
});

const codes = z.array(z.string());
const happened = z.object({ id: z.string(), at: isoTime, attempt: z.number(), userName: z.string() });
export const detailShape = stopShape.extend({
  ...crew,
  attention,
  flags: z.array(z.enum(FLAGS)),
  events: z.array(
    happened.extend({
      type: z.enum(['checkin', 'outcome', 'checkout', 'reopen', 'unscan', 'discard']),
      status: z.string().nullable(),
      reason: z.string().nullable(),
      note: z.string().nullable(),
    }),
  ),
  scans: z.array(happened.extend({ code: z.string(), matched: z.boolean() })),
  scanResult: z.object({ matched: codes, unexpected: codes, missing: codes }),
  strays: z
    .array(z.object({ code: z.string(), stopId: z.string(), customerName: z.string(), vehicleName: z.string() }))
    .describe('The unexpected codes that belong to other stops'),
  proofs: z.array(proofShape.extend({ replaced: z.boolean().describe('A later one of its kind stands in its place') })),
  proofUploading: z.number().describe('Proofs that the outcome names and that have not arrived'),
  otherAttempts: z
    .array(stopShape.pick({ id: true, status: true, outcomeAt: true }))
    .describe("The order's other stops"),
  notifications: z.array(z.looseObject({ kind: z.string(), status: z.string() })),
  trackingUrl: z.string().nullable(),
});
