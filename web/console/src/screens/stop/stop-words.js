// What the stop's panel and its printed page both say.
import { HANDOVERS, RESCHEDULE_REASONS } from '@route-manager/core/stop-state';

const CAPTIONS = {
  signature: (proof) => `Signed by ${proof.signerName}`,
  photo: () => 'Photo',
  note: () => 'Note',
  voice: (proof) => (proof.durationSec ? `Voice recording, ${Math.round(proof.durationSec)} s` : 'Voice recording'),
};

export const captionOf = (proof) => CAPTIONS[proof.kind](proof);

const withDetail = (words, detail) => [words, detail].filter(Boolean).join(': ');

export const reasonOf = (stop) => withDetail(RESCHEDULE_REASONS[stop.rescheduleReason], stop.rescheduleNote);
export const handoverOf = ({ handover }) => handover && withDetail(HANDOVERS[handover.to], handover.detail);
