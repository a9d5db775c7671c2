import { z } from 'zod';
import { date } from './fields.js';

/** Both dates are included. */
export const dateRange = z
  .object({ from: date, to: date })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before the first date' });
