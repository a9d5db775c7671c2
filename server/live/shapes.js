// The replies of Live and of a stop's panel.
import { z } from 'zod';
import { fieldsOf, isoTime, orderShape, point, proofShape, stopShape } from '../http/shapes.js';
import { courseShape } from '../plans/shapes.js';
import { FLAGS } from './flags.js';

export const LIVE_STOP_FIELDS = [
  'id',
  'seq',
  'number',
  'status',
  'removed',
  'elsewhere',
  'plannedArrival',
  'checkOutAt',
];
export const LIVE_VISIT_FIELDS = ['checkInAt', 'outcomeAt', 'rescheduleReason', 'driverId', 'recordedBy'];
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
const result = stopShape.shape.state.unwrap().describe('The state that the console and the results file name');
const states = { ...fieldsOf(stopShape, ['state', 'orderState']).required().shape, result };
const person = z.object({ id: z.string(), displayName: z.string() }).nullable();
const crew = { vehicle: z.object({ id: z.string(), name: z.string() }), driver: person };
const recorder = {
  planner: person.describe('Who recorded the outcome, where the office did'),
  officeNote: z.string().nullable(),
};

export const liveStopShape = fieldsOf(stopShape, [...LIVE_STOP_FIELDS, ...LIVE_VISIT_FIELDS]).extend({
  ...states,
  etaAt: isoTime.nullable(),
  late: z.boolean(),
  lateMin: z.number(),
  attention,
  flags: z.array(z.string()).describe("Collisions between the driver's work and the planner's"),
  proofUploading: z.boolean(),
  order: fieldsOf(orderShape, LIVE_ORDER_FIELDS),
});

const liveRoute = courseShape.extend({
  id: z.string(),
  version: z.number(),
  driverId: z.string().nullable(),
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
  silentMin: z.number().nullable().describe('How long it has sent nothing, once that is too long for a van at work'),
  estimated: z.boolean(),
  position: point.extend({ accuracyM: z.number().nullable(), speedMps: z.number().nullable(), at: isoTime }).nullable(),
  results: z
    .array(z.object({ driverId: z.string(), minutes: z.number(), delivered: z.number(), onTime: z.number() }))
    .describe("Each driver's work in this van so far"),
  stops: z.array(liveStopShape),
});

export const liveShape = z.object({
  date: z.iso.date(),
  planId: z.string().nullable(),
  routes: z.array(liveRoute),
  workedAfterDay: z
    .array(fieldsOf(stopShape, ['id', 'order']))
    .describe('The stops of any date, on a route or not, whose `after_day` flag has not been seen'),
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
  ...states,
  ...crew,
  ...recorder,
  currentOrder: orderShape.describe('The order as it is now'),
  latest: z.boolean().describe('False once its order has been given a new date'),
  earlierVisits: z
    .array(z.looseObject({ state: states.state, ...crew, ...recorder, order: orderShape.partial() }))
    .describe('The visits that a Reopen or a better report replaced, with the fields of a stop that tell of a visit'),
  recordable: z
    .array(z.object({ id: z.string(), number: z.number(), order: fieldsOf(orderShape, ['customerName']) }))
    .describe('The stops of its route that the office can give an outcome. A miss is listed only in its own reply'),
  attention,
  flags: z.array(z.enum(FLAGS)),
  events: z.array(
    happened.extend({
      type: z.enum(['checkin', 'outcome', 'checkout', 'reopen', 'unscan', 'discard']),
      status: z.string().nullable(),
      reason: z.string().nullable(),
      note: z.string().nullable(),
      byOffice: z.boolean().describe('Made by a planner who has recorded an outcome of this stop'),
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
    .array(stopShape.pick({ id: true, status: true, outcomeAt: true }).extend({ result }))
    .describe("The order's other stops"),
  notifications: z.array(z.looseObject({ kind: z.string(), status: z.string() })),
  trackingUrl: z.string().nullable(),
});
