// Everything that the server refuses, each with a stable code and a sentence that names the cause.

export class Refusal extends Error {
  constructor(statusCode, code, message, details) {
    super(message);
    Object.assign(this, { statusCode, code, details });
  }
}

/** A mistake in a command or a setting. The command line prints its message, with no stack. */
export class UsageError extends Error {}

/** The refusals that any subject can meet. A subject's own are in the `refusals.js` of its folder. */
export const refusal = {
  /** `problems` is `[{ field, message }]`, where the message reads on from the field's name. */
  invalid: (problems) =>
    new Refusal(422, 'invalid', `${problems.map(({ field, message }) => `${field} ${message}`).join('; ')}.`, problems),
  signedOut: () => new Refusal(401, 'signed_out', 'Sign in to continue.'),
  forbidden: (roles) => new Refusal(403, 'forbidden', `This needs the ${roles.join(' or ')} role.`),
  notFound: (thing) => new Refusal(404, 'not_found', `There is no such ${thing}.`),
  tooLarge: (what, limit) => new Refusal(413, 'too_large', `${what} is over the limit of ${limit}.`),
  tooMany: (what, retryAfterSec) =>
    new Refusal(429, 'too_many', `Too many ${what}. Try again in ${retryAfterSec} seconds.`, { retryAfterSec }),
  unavailable: (part) => new Refusal(503, 'unavailable', `${part} can't be reached. Nothing was lost; try again.`),
  storage: (cause) =>
    new Refusal(503, 'storage', `The server can't save: ${cause}. Nothing was lost; try again later.`),
};

/** Parses with a zod schema, and refuses with every problem named. */
export function parseOrRefuse(schema, value, whole = 'body') {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues.slice(0, 20);
  throw refusal.invalid(problems.map(({ path, message }) => ({ field: path.join('.') || whole, message })));
}

export const megabytes = (bytes) => `${Number((bytes / 1024 / 1024).toFixed(2))} MB`;
