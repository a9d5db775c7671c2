// What a planner should know about a stop, each as a short label and a sentence.
import { alertCircle, barcodeOutline, cloudUploadOutline, gitCompareOutline, mailOutline } from 'ionicons/icons';

const collision = (label, text) => ({ tone: 'warning', icon: gitCompareOutline, label, text });

export const COLLISIONS = {
  moved: collision('Worked after a move', 'A driver worked on this stop after it had been given to another.'),
  cancelled: collision(
    'Worked after cancelling',
    'The driver worked on this stop before hearing that it was cancelled.',
  ),
  postponed: collision(
    'Worked after closing',
    'The driver worked on this stop before hearing that the plan was closed.',
  ),
  reopened: collision('Outcome before reopening', 'An outcome from before this stop was reopened arrived afterwards.'),
  two_drivers: collision('Two drivers', 'Two drivers worked on this stop. Proof from both is kept.'),
  already_delivered: collision(
    'Already delivered',
    'An earlier attempt turned out to have delivered this order, so this stop was not needed.',
  ),
};

const ALERTS = {
  mistake: { tone: 'error', icon: alertCircle, label: 'Checked in by mistake' },
  scanMismatch: { tone: 'warning', icon: barcodeOutline, label: 'Scan mismatch' },
  emailFailed: { tone: 'error', icon: mailOutline, label: 'Email failed' },
};

export const PROOF_UPLOADING = { tone: 'neutral', icon: cloudUploadOutline, label: 'Proof uploading' };

/** The flags of a stop on the live board. */
export const flagsOf = (stop) => [
  ...Object.keys(ALERTS)
    .filter((name) => stop[name])
    .map((name) => ALERTS[name]),
  ...stop.flags.map((name) => COLLISIONS[name]),
];
