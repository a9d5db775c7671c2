import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { MISTAKE, RESCHEDULE_REASONS } from '../stop-state.js';
import { instant, optionalText } from './fields.js';

export const OFFICE_REASONS = Object.keys(RESCHEDULE_REASONS).filter((reason) => reason !== MISTAKE);

/** An outcome that the office records for a driver who can't. */
export const officeOutcomeInput = z.object({
  status: z.enum(['Completed', 'Rescheduled'], 'must be Completed or Rescheduled'),
  note: optionalText(LIMITS.noteChars).default(null),
  reason: z.enum(OFFICE_REASONS, `must be one of ${OFFICE_REASONS.join(', ')}`).nullish(),
  at: instant.nullish().describe('When it happened. The default is now'),
});
