// Runs in a worker thread, so that a search never holds up a driver's call.
import { optimize } from './optimize.js';

/** Solves each problem in turn, with an equal share of the time. `progress` is shared memory, and holds a percentage. */
export default function solveAll({ problems, timeLimitMs, progress }) {
  return problems.map((problem, done) =>
    optimize(problem, {
      timeLimitMs: timeLimitMs / problems.length,
      onProgress: (share) => Atomics.store(progress, 0, (100 * (done + share)) / problems.length),
    }),
  );
}
