import { LIMITS } from '@route-manager/core/limits';
import { anyInstant, id, number, optionalText, requiredText } from '@route-manager/core/schemas/fields';
import { RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { z } from 'zod';

const count = number(0, 2 ** 31 - 1).int('must be a whole number');
const reasons = Object.keys(RESCHEDULE_REASONS);

/** What the phone puts on both events and proofs. */
export const phoneStamp = { id, at: anyInstant };

const event = z.object({
  ...phoneStamp,
  routeVersion: count.nullish().transform((version) => version ?? undefined),
  attempt: count.nullish().describe("The stop's attempt, as the phone last saw it"),
  counter: z.int().min(0).nullish().describe("Orders one phone's events, whatever its clock says"),
});

const outcome = event
  .extend({
    type: z.literal('outcome'),
    status: z.enum(['Completed', 'Rescheduled'], 'must be Completed or Rescheduled'),
    reason: z.enum(reasons, `must be one of ${reasons.join(', ')}`).nullish(),
    note: optionalText(LIMITS.noteChars).optional(),
    proofIds: z.array(id).max(100).nullish(),
  })
  .refine(({ status, reason }) => status === 'Completed' || reason, {
    path: ['reason'],
    error: 'is required to reschedule',
  });

export const eventInput = z.discriminatedUnion(
  'type',
  [
    event.extend({ type: z.enum(['checkin', 'checkout']) }),
    event.extend({ type: z.literal('scan'), code: requiredText(LIMITS.scannedChars) }),
    outcome,
  ],
  'must be checkin, scan, outcome or checkout',
);
