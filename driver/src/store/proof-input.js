// Checks what the driver enters at a door. A proof is split into the row's fields and the file to keep.
import { LIMITS } from '@route-manager/core/limits';
import { HANDOVERS } from '@route-manager/core/stop-state';
import { Failure } from '../services/failure.js';

export function withinLimit(input, limit) {
  const text = (input ?? '').trim();
  if (text.length > limit) throw new Failure('too_long', { details: { limit } });
  return text;
}

function present(value, code = 'empty') {
  if (!value) throw new Failure(code);
  return value;
}

const KINDS = {
  signature: ({ signerName, svg }) => ({
    capture: { text: present(svg), type: 'image/svg+xml' },
    fields: { signerName: present(withinLimit(signerName, LIMITS.nameChars), 'name_missing') },
  }),
  photo: ({ uri, type = 'image/jpeg' }) => ({ capture: { uri: present(uri), type } }),
  voice: ({ uri, type = 'audio/mp4', durationSec }) => ({
    capture: { uri: present(uri), type },
    // A recorder that is stopped at the limit reports a moment more.
    fields: { durationSec: Math.min(durationSec, LIMITS.voiceSec) },
  }),
  note: ({ text }) => ({ fields: { text: present(withinLimit(text, LIMITS.noteChars)) } }),
};

/** Null for none. A detail needs someone or somewhere to be about. */
export function handoverFrom({ to, detail }) {
  const text = withinLimit(detail, LIMITS.handoverChars);
  if (!to && !text) return null;
  present(Object.keys(HANDOVERS).includes(to), 'handover_missing');
  return { to, detail: text || null };
}

export function proofFrom(input) {
  const { fields, capture } = KINDS[input.kind](input);
  return { proof: { kind: input.kind, ...fields }, capture };
}
