import { useState } from 'react';
import { words } from '../../i18n';
import { useVisit } from '../../store';
import { NoteSheet } from './NoteSheet';
import { PhotoTask } from './PhotoTask';
import { RemoveProof } from './RemoveProof';
import { VoiceTask } from './VoiceTask';
import { Row } from '../ui/Row';

const ICONS = {
  signature: 'pencil-outline',
  photo: 'camera-outline',
  note: 'document-text-outline',
  voice: 'mic-outline',
};

function SignatureTask({ row, saved, onOpen }) {
  const proof = saved.at(-1);
  return (
    <Row
      {...row}
      {...(proof && { detail: words.proof.signedBy(proof.signerName) })}
      onPress={() => onOpen('Signature')}
    />
  );
}

function NoteTask({ row, saved, stopId }) {
  const proof = saved.at(-1);
  const [writing, setWriting] = useState(false);
  return (
    <>
      <Row {...row} {...(proof && { detail: proof.text })} onPress={() => setWriting(true)} />
      {writing && <NoteSheet stopId={stopId} savedText={proof?.text ?? ''} onClose={() => setWriting(false)} />}
    </>
  );
}

const TASKS = { signature: SignatureTask, photo: PhotoTask, note: NoteTask, voice: VoiceTask };

function stateOf({ done, required, highlightMissing }) {
  if (done) return { tone: 'success', icon: 'checkmark-circle' };
  if (required && highlightMissing) return { tone: 'error', icon: 'alert-circle', detail: words.proof.missing };
  return { detail: required ? words.proof.required : words.proof.optional };
}

/** The row for one kind of proof: green once saved, and red when Complete was refused for lack of it. */
export function ProofTask({ stopId, kind, highlightMissing, onOpen }) {
  const { proofs, policy } = useVisit(stopId);
  const saved = proofs.filter((proof) => proof.kind === kind);
  const title = words.proof.kinds[kind];
  const row = {
    title,
    icon: ICONS[kind],
    aside: kind !== 'photo' && saved.at(-1)?.removable && <RemoveProof proof={saved.at(-1)} name={title} />,
    ...stateOf({ done: saved.length > 0, required: policy?.[kind], highlightMissing }),
  };
  const Task = TASKS[kind];
  return <Task row={row} saved={saved} stopId={stopId} onOpen={onOpen} />;
}
