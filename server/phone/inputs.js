// What a phone may send.
import { WORST_ACCURACY_M } from '@route-manager/core/gps';
import { LIMITS } from '@route-manager/core/limits';
import { BREAK_MINUTES } from '@route-manager/core/said';
import {
  anyInstant,
  id,
  instant,
  latitude,
  longitude,
  number,
  optionalText,
  phoneStamp,
  requiredText,
} from '@route-manager/core/schemas/fields';
import { HANDOVERS, hasItsReason, RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { z } from 'zod';

const count = number(0, 2 ** 31 - 1).int('must be a whole number');
const oneOf = (names) => z.enum(names, `must be one of ${names.join(', ')}`);
const code = requiredText(LIMITS.scannedChars);
const reasons = Object.keys(RESCHEDULE_REASONS);

const event = z.object({
  ...phoneStamp,
  routeVersion: count.nullish().transform((version) => version ?? undefined),
  routeId: id.nullish().describe('The route that `routeVersion` is a version of'),
  attempt: count.nullish().describe("The stop's attempt, as the phone last saw it"),
  phoneId: requiredText(64).nullish().describe('The phone that `counter` belongs to. By default each sign-in is one'),
  counter: z.int().min(0).nullish().describe("Orders one phone's events, whatever its clock says"),
});

const outcome = event
  .extend({
    type: z.literal('outcome'),
    status: z.enum(['Completed', 'Rescheduled'], 'must be Completed or Rescheduled'),
    reason: oneOf(reasons).nullish(),
    note: optionalText(LIMITS.noteChars).optional(),
    handover: z
      .object(
        { to: oneOf(Object.keys(HANDOVERS)), detail: optionalText(LIMITS.handoverChars).default(null) },
        'must be { to, detail }',
      )
      .nullish()
      .describe('The customer reads this'),
    missing: z
      .array(requiredText(LIMITS.barcodeChars))
      .max(LIMITS.barcodesPerOrder)
      .nullish()
      .describe('The codes of items that were not handed over'),
    distanceM: number(0, 1e8).nullish().describe("The phone's distance from the door"),
    proofIds: z.array(id).max(100).nullish(),
  })
  .refine(hasItsReason, {
    path: ['reason'],
    error: 'is required to reschedule',
  });

export const stopEventInput = z.discriminatedUnion(
  'type',
  [
    event.extend({
      type: z.enum(['checkin', 'checkout']),
      afterRestore: z.boolean('must be true or false').nullish().describe('Made before the phone learned of a restore'),
    }),
    event.extend({ type: z.enum(['scan', 'unscan']), code }),
    outcome,
    event.extend({ type: z.literal('discard'), proofId: id.describe('A proof that will never be sent') }),
  ],
  'must be checkin, scan, unscan, outcome, checkout or discard',
);

const routeEvent = event.omit({ attempt: true, routeId: true });

export const routeEventInput = z.discriminatedUnion(
  'type',
  [
    routeEvent.extend({
      type: z.literal('heading'),
      stopId: id.nullable().describe('Null for somewhere that is no stop'),
    }),
    routeEvent.extend({ type: z.literal('later'), stopId: id }),
    routeEvent.extend({
      type: z.literal('break'),
      minutes: z.literal(BREAK_MINUTES, `must be one of ${BREAK_MINUTES.join(', ')}`),
    }),
    routeEvent.extend({ type: z.literal('break_end') }),
    routeEvent.extend({ type: z.enum(['load', 'unscan']), code }),
    routeEvent.extend({ type: z.literal('collected'), collectionId: id }),
  ],
  'must be heading, later, break, break_end, load, unscan or collected',
);

export const receiptsInput = z.object({ ids: z.array(id, 'must be a list of ids').max(1000, 'must be 1,000 at most') });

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
