import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { email, optionalText, requiredText } from './fields.js';

export const ROLES = ['driver', 'planner', 'admin'];

export const password = z
  .string('is required')
  .min(LIMITS.passwordMinChars, `must be at least ${LIMITS.passwordMinChars} characters`)
  .max(200, 'must be at most 200 characters');

export const userInput = z.object({
  email,
  password,
  displayName: requiredText(),
  phone: optionalText(LIMITS.nameChars).optional(),
  role: z.enum(ROLES, 'must be driver, planner or admin'),
});

export const userChanges = userInput.extend({ active: z.boolean() }).partial();
