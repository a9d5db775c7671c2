// The replies of Live and of a stop's panel.
import { PHASES } from '@route-manager/core/standing';
import { z } from 'zod';
import { fieldsOf, isoTime, orderShape, point, proofShape, stopShape } from '../http/shapes.js';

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
  phase: z.enum(PHASES),
  upcoming: z.array(z.string()).describe('The ids of the open stops, in the order that they will be served'),
  breakUntil: isoTime.nullable(),
  paused: z.boolean(),
  stale: z.boolean(),
  estimated: z.boolean(),
  position: point.extend({ accuracyM: z.number().nullable(), speedMps: z.number().nullable(), at: isoTime }).nullable(),
  stops: z.array(liveStop),
});

export const liveShape = z.object({ date: z.iso.date(), planId: z.string().nullable(), routes: z.array(liveRoute) });

export const trailsShape = z.object({
  trails: z.array(
    z.object({ driverId: z.string(), from: isoTime, points: z.array(z.array(z.number()).describe('[lng, lat]')) }),
  ),
});

const codes = z.array(z.string());
const happened = z.object({ id: z.string(), at: isoTime, attempt: z.number(), userName: z.string() });
export const detailShape = stopShape.extend({
  flags: z.array(
    z.enum(['moved', 'cancelled', 'postponed', 'reopened', 'two_drivers', 'already_delivered', 'left_checked_in']),
  ),
  events: z.array(
    happened.extend({
      type: z.enum(['checkin', 'outcome', 'checkout', 'reopen', 'unscan']),
      status: z.string().nullable(),
      reason: z.string().nullable(),
      note: z.string().nullable(),
    }),
  ),
  scans: z.array(happened.extend({ code: z.string(), matched: z.boolean() })),
  scanResult: z.object({ matched: codes, unexpected: codes, missing: codes }),
  proofs: z.array(proofShape),
  proofUploading: z.number().describe('Proofs that the outcome names and that have not arrived'),
  otherAttempts: z
    .array(stopShape.pick({ id: true, status: true, outcomeAt: true }))
    .describe("The order's other stops"),
  notifications: z.array(z.looseObject({ kind: z.string(), status: z.string() })),
  trackingUrl: z.string().nullable(),
});
