// The shapes of replies that several subjects share. They feed the OpenAPI document.
import { PROOF_KINDS } from '@route-manager/core/proof-policy';
import { ROLES } from '@route-manager/core/schemas/user';
import { HANDOVERS, ORDER_STATES, STOP_STATES } from '@route-manager/core/stop-state';
import { z } from 'zod';

export const byId = z.object({ id: z.string() });
export const isoTime = z.iso.datetime();
export const point = z.object({ lat: z.number(), lng: z.number() });
export const timeWindow = z.object({ start: isoTime, end: isoTime });
export const done = z.object({ ok: z.literal(true) });

export const fieldsOf = (shape, names) => shape.pick(Object.fromEntries(names.map((name) => [name, true])));

export const errorShape = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() }),
});

export const userShape = z.object({
  id: z.string(),
  orgId: z.string(),
  role: z.enum(ROLES),
  displayName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  authSubject: z.string(),
  active: z.boolean(),
});

export const orderShape = z.object({
  id: z.string(),
  reference: z.string().nullable(),
  customerName: z.string(),
  customerEmail: z.string().nullable(),
  customerPhone: z.string().nullable(),
  address: z.string(),
  ...point.shape,
  windowStart: isoTime,
  windowEnd: isoTime,
  serviceMin: z.number(),
  load: z.number(),
  barcodes: z.array(z.string()),
  needs: z.array(z.string()).describe('It goes only on a vehicle that has all of these features'),
  urgent: z.boolean(),
  notes: z.string().nullable(),
  needsNewDate: z.boolean(),
  cancelledAt: isoTime.nullable(),
  createdAt: isoTime,
});

export const handoverShape = z.object({ to: z.enum(Object.keys(HANDOVERS)), detail: z.string().nullable() });

export const stopShape = z.object({
  id: z.string(),
  routeId: z.string(),
  orderId: z.string(),
  seq: z.number().describe('Its place in the sequence'),
  number: z.number().describe('What people call it. It is fixed at dispatch, for as long as the stop stays on its van'),
  state: z.enum(STOP_STATES).optional().describe('What its van did, or is to do'),
  orderState: z.enum(ORDER_STATES).optional().describe('What has become of its order'),
  status: z.enum(['Pending', 'CheckedIn', 'Completed', 'Rescheduled']),
  plannedArrival: isoTime,
  etaAt: isoTime.nullish(),
  checkInAt: isoTime.nullable(),
  outcomeAt: isoTime.nullable(),
  checkOutAt: isoTime.nullable(),
  rescheduleReason: z.string().nullable(),
  rescheduleNote: z.string().nullable(),
  handover: handoverShape.nullable(),
  missing: z.array(z.string()).describe('The codes of the items that a Completed stop did not get'),
  distanceM: z.number().nullable().describe('How far from the door the phone was at the outcome'),
  promise: timeWindow.nullable().describe('The slot that the customer was given'),
  collectFrom: point
    .extend({
      id: z.string(),
      vehicleId: z.string().nullable().describe('Null for the depot'),
      vehicleName: z.string(),
      beforeStopId: z.string().nullish().describe('The stop that a call at the depot is planned to come before'),
      number: z.number().nullish().describe("The stop's number on that van"),
      sinceVersion: z.number().optional().describe("The route's version when this stop joined the collection"),
    })
    .nullable()
    .describe('Where its parcels wait: in another van, or at the depot'),
  driverId: z.string().nullable().describe('The driver who gave it its status'),
  recordedBy: z.string().nullable().describe('The planner who gave it its status, where the office did'),
  attempt: z.number().describe('Rises with each reopen'),
  revision: z.number().describe('Rises with each change of status'),
  elsewhere: z.boolean().describe('Worked by a driver who had the stop before it was moved'),
  removed: z.enum(['cancelled', 'postponed']).nullable(),
  updatedAt: isoTime,
  order: orderShape.describe("For a stop that was visited or has left its route, as the driver's phone showed it"),
});

export const sessionShape = z.object({ token: z.string(), user: userShape });

/** The settings that a driver's phone is given too. */
export const orgShape = z.object({
  name: z.string(),
  timezone: z.string(),
  contact: z.object({ phone: z.string().nullable(), email: z.string().nullable() }),
  units: z.enum(['km', 'mi']),
  proofPolicy: z.object({ signature: z.boolean(), photo: z.boolean() }),
  customButton: z.object({ label: z.string(), urlTemplate: z.string() }).nullable(),
});

export const proofShape = z.object({
  id: z.string(),
  stopId: z.string(),
  kind: z.enum(PROOF_KINDS),
  attempt: z.number(),
  fileKey: z.string().nullable(),
  contentType: z.string().nullable(),
  text: z.string().nullable(),
  signerName: z.string().nullable(),
  durationSec: z.number().nullable(),
  at: isoTime,
  synced: z.literal(true),
});
