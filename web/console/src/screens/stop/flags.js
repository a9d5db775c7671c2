// What a planner should know about a stop, each as a short label and a sentence.
import {
  alertCircle,
  barcodeOutline,
  calendarOutline,
  cloudUploadOutline,
  cubeOutline,
  gitCompareOutline,
  locateOutline,
  mailOutline,
} from 'ionicons/icons';

const flag = (icon, label, text, tone = 'warning') => ({ tone, icon, label, text });
const collision = (label, text) => flag(gitCompareOutline, label, text);
const workedAfter = (change, news) =>
  collision(`Worked after ${change}`, `A driver worked on this stop before hearing that it ${news}.`);

/** The most pressing come first. */
export const FLAGS = {
  mistake: flag(
    alertCircle,
    'Checked in by mistake',
    'The driver checked in here by mistake. Reopen the stop.',
    'error',
  ),
  missed: flag(
    calendarOutline,
    'Not delivered',
    'This order was not delivered. Reopen the stop, or give it a new date.',
  ),
  part_delivery: flag(cubeOutline, 'Delivered in part', 'Some items were not handed over.'),
  far_from_door: flag(locateOutline, 'Far from the door', 'The phone was far from the door at the outcome.'),
  not_loaded: flag(cubeOutline, 'Not in the load check', 'A parcel of this order was not scanned in the load check.'),
  scan_mismatch: flag(barcodeOutline, 'Scan mismatch', 'The scans don’t match the order.'),
  email_failed: flag(mailOutline, 'Email failed', 'An email to the customer could not be sent.', 'error'),
  moved: workedAfter('a move', 'had been given to another'),
  cancelled: workedAfter('cancelling', 'was cancelled'),
  postponed: workedAfter('removal', 'had left the route'),
  reopened: collision('Outcome before reopening', 'An outcome from before this stop was reopened arrived afterwards.'),
  two_drivers: collision('Two drivers', 'Two drivers worked on this stop. Proof from both is kept.'),
  already_delivered: collision(
    'Already delivered',
    'An earlier attempt turned out to have delivered this order, so this stop was not needed.',
  ),
  old_address: collision('Old address', 'The driver had not heard that the address had changed.'),
  after_day: collision(
    'Worked after its day',
    'A driver sent work dated after the day on which they had this stop. It changed nothing.',
  ),
  left_checked_in: collision(
    'Left checked in',
    'A former driver was still checked in here, so the stop was offered to its new driver.',
  ),
};

export const PROOF_UPLOADING = { tone: 'neutral', icon: cloudUploadOutline, label: 'Proof uploading' };

/** A stop's flags with their looks. One that has been seen is grey. */
export const flagsOf = (stop) =>
  stop.attention.map(({ name, seen }) => ({ ...FLAGS[name], ...(seen && { tone: 'neutral' }), name, seen }));
