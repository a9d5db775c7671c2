import { isAtDoor } from '@route-manager/core/driver-stop';
import { PROOF_KINDS } from '@route-manager/core/proof-policy';
import { matchParcels } from '@route-manager/core/scans';
import { useState } from 'react';
import { words } from '../../i18n';
import { useVisit } from '../../store';
import { useHandover } from '../hooks/useHandover';
import { ProofTask } from '../proof/ProofTask';
import { Row } from '../ui/Row';
import { HandoverSheet } from './HandoverSheet';

const DONE = { look: 'done', icon: 'checkmark-circle' };

function ScanTask({ stops, codes, onPress }) {
  const { scanner } = words;
  const { matched, missing, unexpected } = matchParcels(stops, codes);
  const task = { icon: 'barcode-outline', title: scanner.task, onPress };
  if (codes.length === 0) return <Row {...task} look="task" detail={scanner.taskIdle(missing.length)} />;

  const detail = scanner.count(matched.length, matched.length + missing.length, unexpected.length);
  return <Row {...task} {...(missing.length + unexpected.length > 0 ? { look: 'warning' } : DONE)} detail={detail} />;
}

function HandoverTask({ stopId, handover }) {
  const [choosing, setChoosing] = useState(false);
  const state = handover
    ? { ...DONE, detail: words.handover.summary(handover) }
    : { look: 'task', icon: 'people-outline', detail: words.handover.idle };
  return (
    <>
      <Row title={words.handover.title} {...state} onPress={() => setChoosing(true)} />
      {choosing && <HandoverSheet stopId={stopId} saved={handover} onClose={() => setChoosing(false)} />}
    </>
  );
}

/** What can be done at the door: the proof that the org demands, then scanning, the handover and any other proof. */
export function StopTasks({ stop, highlightMissing, onOpen }) {
  const { proofs, policy } = useVisit(stop.id);
  const { stops, codes, handover } = useHandover(stop);
  const required = PROOF_KINDS.filter((kind) => policy?.[kind]);
  // Of two notes or signatures, only the later one stands.
  const standing = proofs.filter(
    (proof) => proof.kind === 'photo' || proof === proofs.findLast(({ kind }) => kind === proof.kind),
  );
  const extras = standing.filter((proof) => !required.includes(proof.kind)).length;
  return (
    <>
      {required.map((kind) => (
        <ProofTask key={kind} stopId={stop.id} kind={kind} highlightMissing={highlightMissing} onOpen={onOpen} />
      ))}
      {isAtDoor(stop) && (
        <>
          <ScanTask stops={stops} codes={codes} onPress={() => onOpen('Scanner')} />
          <HandoverTask stopId={stop.id} handover={handover} />
        </>
      )}
      <Row
        {...(extras > 0 ? DONE : { look: 'task', icon: 'add-circle-outline' })}
        title={words.proof.task}
        detail={extras > 0 ? words.proof.taskDone(extras) : words.proof.taskIdle}
        onPress={() => onOpen('Proof')}
      />
    </>
  );
}
