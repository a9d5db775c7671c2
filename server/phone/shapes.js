// What a phone is sent. Only the fields listed here reach it.
import { z } from 'zod';
import { fieldsOf, isoTime, orderShape, orgShape, point, stopShape, timeWindow } from '../http/shapes.js';

export const phoneOrder = fieldsOf(orderShape, [
  ...['id', 'reference', 'customerName', 'customerPhone', 'address', 'lat', 'lng', 'windowStart', 'windowEnd'],
  ...['serviceMin', 'load', 'barcodes', 'urgent', 'notes', 'cancelledAt'],
]).strict();

const visitShape = z
  .object({
    attempt: z.number(),
    scans: z.array(z.object({ id: z.string(), type: z.enum(['scan', 'unscan']), code: z.string() })),
    proofs: z.array(
      z.object({
        id: z.string(),
        kind: z.string(),
        at: isoTime,
        text: z.string().nullable(),
        signerName: z.string().nullable(),
        durationSec: z.number().nullable(),
      }),
    ),
  })
  .describe('With a route, on the stop that its driver is checked in at: what they have sent, from any phone');

export const phoneStop = z.strictObject({
  ...stopShape.omit({ state: true, orderState: true }).shape,
  checkOutAssumed: z.boolean(),
  proofIds: z.array(z.string()),
  formerWindow: timeWindow.nullable().describe('Its window, once its order has gone to another date or stop'),
  vehicleId: z.string().nullable().describe('The van that made the visit'),
  oldAddress: z.boolean().describe('It was visited at an address that had been changed meanwhile'),
  reopenedAt: isoTime.nullable(),
  reopenedFrom: stopShape.shape.status.nullable(),
  changedVersion: z.number().describe("The route's version when the planner last changed this stop"),
  movedVersion: z.number().describe("The route's version when the planner last put this stop in its place"),
  order: phoneOrder,
  visit: visitShape.optional(),
});

export const phoneOrg = orgShape
  .extend({ utcOffsets: z.array(z.object({ from: isoTime, minutes: z.number() })) })
  .strict();

export const saidShape = z
  .object({
    heading: z.object({ stopId: z.string(), at: isoTime }).nullable(),
    putOff: z.array(z.string()),
    breaks: z.array(z.object({ from: isoTime, minutes: z.number(), endedAt: isoTime.nullable() })),
    collected: z.array(z.object({ id: z.string(), at: isoTime })),
    latest: z.object({ at: isoTime, counter: z.number().nullable(), phoneId: z.string().nullish() }).nullable(),
    revision: z.number(),
  })
  .describe("What the driver's route events add up to");

export const etasShape = z
  .array(
    z.object({
      stopId: z.string().optional(),
      collectionId: z.string().optional(),
      etaAt: isoTime,
      serviceSec: z.number(),
      legSec: z.number(),
      from: point,
    }),
  )
  .describe('In upcoming order, with the times that keep them moving offline');

export const pickupsShape = z
  .array(
    z.object({
      id: z.string(),
      vehicleName: z.string(),
      driverName: z.string(),
      driverPhone: z.string().nullable(),
      etaAt: isoTime.nullable(),
      stops: z.array(
        fieldsOf(orderShape, ['customerName', 'reference', 'barcodes']).extend({
          id: z.string(),
          number: z.number().nullable().describe('The number that it was loaded by'),
        }),
      ),
    }),
  )
  .describe('The vans that are coming for parcels in this one');

export const phoneRoute = z.strictObject({
  id: z.string(),
  planId: z.string(),
  date: z.string(),
  version: z.number(),
  vehicleId: z.string(),
  vehicle: z.object({ id: z.string(), name: z.string() }),
  driverId: z.string(),
  depot: point,
  shiftStartAt: isoTime,
  departAt: isoTime,
  shiftEndAt: isoTime,
  plannedBreak: z.object({ minutes: z.number(), from: isoTime, until: isoTime }).nullable(),
  distanceKm: z.number(),
  durationMin: z.number(),
  dispatchedAt: isoTime,
  startedAt: isoTime.nullable(),
  finishedAt: isoTime.nullable(),
  offRoad: z.boolean().describe('The office has taken its van off the road'),
  pickups: pickupsShape,
  said: saidShape,
  etas: etasShape,
  stops: z.array(phoneStop),
});
