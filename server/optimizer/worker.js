// Runs in a worker thread, so that a search never holds up a driver's call.
import { receiveMessageOnPort } from 'node:worker_threads';
import { optimize } from './optimize.js';

/** Puts a question to the main thread, and sleeps until it has answered. */
function ask({ port, answered }, question) {
  Atomics.store(answered, 0, 0);
  port.postMessage(question);
  // On a busy machine, the previous answer's `notify` can arrive this late and wake the thread with no answer.
  while (Atomics.load(answered, 0) === 0) Atomics.wait(answered, 0, 0);
  return receiveMessageOnPort(port).message;
}

/** Solves each problem in turn, with an equal share of the time. `progress` is shared memory, and holds a percentage. */
export default function solveAll({ problems, timeLimitMs, progress, line }) {
  return problems.map((problem, done) =>
    optimize(problem, {
      timeLimitMs: timeLimitMs / problems.length,
      onProgress: (share) => Atomics.store(progress, 0, (100 * (done + share)) / problems.length),
      review: problem.review ? (routes) => ask(line, { problem: done, routes }) : undefined,
    }),
  );
}
