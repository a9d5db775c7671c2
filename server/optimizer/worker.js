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

/** `progress` is shared memory, and holds a percentage. */
export default function solve({ problem, timeLimitMs, seed, progress, line }) {
  return optimize(problem, {
    timeLimitMs,
    seed,
    onProgress: (share) => Atomics.store(progress, 0, 100 * share),
    review: problem.review ? (routes) => ask(line, routes) : undefined,
  });
}
