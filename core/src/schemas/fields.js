// The field rules that the server's routes and the console's forms share. The phone does not load them.
import { z } from 'zod';
import { LIMITS } from '../limits.js';

const orRequired = (message) => ({ error: ({ input }) => (input == null || input === '' ? 'is required' : message) });

export const text = (max) => z.string(orRequired('must be text')).trim().max(max, `must be at most ${max} characters`);
export const requiredText = (max = LIMITS.nameChars) => text(max).min(1, 'is required');

/** Blank text is stored as null. */
export const optionalText = (max) =>
  text(max)
    .transform((value) => value || null)
    .nullable();

/** What an order needs or a vehicle has, such as "fridge". They are kept as typed, and match whatever the letter case. */
export const features = z
  .array(requiredText(), 'must be a list of words')
  .max(LIMITS.features, `must be at most ${LIMITS.features} words`);

export const number = (min, max) =>
  z.number(orRequired('must be a number')).min(min, `must be ${min} or more`).max(max, `must be ${max} or less`);

export const id = z.guid(orRequired('must be a UUID')).toLowerCase();
export const latitude = number(-90, 90);
export const longitude = number(-180, 180);
export const email = text(254).toLowerCase().regex(z.regexes.html5Email, 'must be an email address');
export const timeOfDay = z
  .string(orRequired('must be text'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must look like 08:00');

const inRange = [(value) => value >= '1970' && value < '2200', 'must be between the years 1970 and 2199'];

export const date = z.iso.date(orRequired('must be a date such as 2027-03-18')).refine(...inRange);

/** Any ISO 8601 instant with an offset, rewritten in UTC so that instants compare as text. */
export const anyInstant = z.iso
  .datetime({ offset: true, ...orRequired('must be an ISO 8601 time with an offset, such as 2027-03-18T09:00:00Z') })
  .transform((value) => new Date(value).toISOString());

export const instant = anyInstant.refine(...inRange);

/** What the phone puts on both events and proofs. */
export const phoneStamp = { id, at: anyInstant };
