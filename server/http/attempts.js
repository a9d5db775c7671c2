import { refusal } from '../errors.js';

/**
 * Counts attempts that should be rare, by the caller's address unless `key(request)` says otherwise.
 * `await count(request)` refuses with 429 past `max` in `windowMs`; `await forgive(request)` takes one back.
 */
export function limitAttempts(app, { what, max, windowMs, key }) {
  const limiter = app.createRateLimit({ max, timeWindow: windowMs, cache: 50_000, ...(key && { keyGenerator: key }) });
  return {
    async count(request) {
      const { isExceeded, ttlInSeconds } = await limiter(request);
      if (isExceeded) throw refusal.tooMany(what, ttlInSeconds);
    },
    forgive: (request) => limiter(request, { refund: true }),
  };
}
