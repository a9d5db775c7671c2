// Sends one kind of work, oldest first and one at a time, and backs off while it fails.
import { SECOND } from '@route-manager/core/time';
import { Failure } from '../services/failure.js';

const FIRST_WAIT_MS = SECOND;
const LONGEST_WAIT_MS = 60 * SECOND;

// The jitter keeps a fleet from calling a restarted server all in the same instant.
const waitAfter = (failures) =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);

/** `sendNext` resolves to false when nothing is left, and rejects when its work should be tried again later. */
export function createLane({ device, signal }, sendNext) {
  let running = null;
  let wokenAgain = false;
  let failures = 0;
  let cancelRetry = null;

  async function drain() {
    try {
      const drawing = device.afterDraw?.();
      if (drawing) await drawing;
      while (!signal.aborted && (await sendNext())) failures = 0;
      failures = 0;
    } catch (error) {
      if (!(error instanceof Failure)) device.crashReports.report(error);
      failures += 1;
    }
  }

  async function run() {
    do {
      wokenAgain = false;
      await drain();
    } while (wokenAgain && !signal.aborted);
    running = null;
    if (failures > 0 && !signal.aborted) cancelRetry = device.later(waitAfter(failures), wake);
  }

  /** Tries now. Resolves when the lane is empty or has failed, and never rejects. */
  function wake() {
    cancelRetry?.();
    wokenAgain = true;
    running ??= run();
    return running;
  }

  signal.addEventListener('abort', () => cancelRetry?.());
  return {
    wake,
    /** Looks for work, unless the lane is waiting out a failure. */
    wakeIfIdle: () => failures === 0 && wake(),
  };
}
