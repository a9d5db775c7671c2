import { Refusal, refusal } from '../util/errors.js';

/**
 * Counts attempts that should be rare, by the caller's address unless `key(request)` says otherwise.
 * `await count(request)` refuses with 429 past `max` in `windowMs`; `await forgive(request)` takes one back.
 */
export function limitAttempts(app, { what, max, windowMs, key }) {
  const create = () =>
    app.createRateLimit({ max, timeWindow: windowMs, cache: 50_000, ...(key && { keyGenerator: key }) });
  let limiter = create();
  return {
    async count(request) {
      // A closed connection has no address left to count by, and nobody to answer.
      if (!request.ip) throw new Refusal(400, 'abandoned', 'The connection has closed.');
      const { isExceeded, ttl, ttlInSeconds } = await limiter(request);
      // These were counted while the clock was ahead, and would lock people out until it got there again.
      if (ttl > 2 * windowMs) limiter = create();
      else if (isExceeded) throw refusal.tooMany(what, ttlInSeconds);
    },
    forgive: async (request) => request.ip && limiter(request, { refund: true }),
  };
}
