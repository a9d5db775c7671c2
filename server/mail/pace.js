// Finds the rate that a mail server accepts. There is no wait between emails until it says "too fast". The wait then
// grows with each refusal in a row, and shrinks again with each email that it takes.
import { SECOND } from '@route-manager/core/time';

const FIRST_GAP_MS = 50;
const LONGEST_WAIT_MS = 30 * SECOND;

export function createPace() {
  let gapMs = 0;
  let refusalsInARow = 0;
  return {
    waitMs: () => Math.min(gapMs * 1.5 ** refusalsInARow, LONGEST_WAIT_MS),
    slowDown() {
      if (refusalsInARow++ === 0) gapMs = Math.min(Math.max(gapMs * 1.25, FIRST_GAP_MS), LONGEST_WAIT_MS);
    },
    speedUp() {
      refusalsInARow = 0;
      gapMs = gapMs < 1 ? 0 : gapMs * 0.98;
    },
  };
}
