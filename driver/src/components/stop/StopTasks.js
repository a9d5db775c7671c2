import { PROOF_KINDS } from '@route-manager/core/proof-policy';
import { hasScanMismatch, matchScans } from '@route-manager/core/scans';
import { words } from '../../i18n';
import { useVisit } from '../../store';
import { ProofTask } from '../proof/ProofTask';
import { Row } from '../ui/Row';

function ScanTask({ barcodes, scans, onPress }) {
  const { scanner } = words;
  const task = { icon: 'barcode-outline', title: scanner.task, onPress };
  if (scans.length === 0) return <Row {...task} look="task" detail={scanner.taskIdle(barcodes.length)} />;

  const { matched, unexpected } = matchScans(barcodes, scans);
  const detail = scanner.count(matched.length, barcodes.length, unexpected.length);
  if (hasScanMismatch(barcodes, scans)) return <Row {...task} look="warning" detail={detail} />;
  return <Row {...task} look="done" icon="checkmark-circle" detail={detail} />;
}

/** What can be done at the door: the proof that the org demands, then scanning and any other proof. */
export function StopTasks({ stop, highlightMissing, onOpen }) {
  const { scans, proofs, policy } = useVisit(stop.id);
  const required = PROOF_KINDS.filter((kind) => policy?.[kind]);
  const extras = proofs.filter((proof) => !required.includes(proof.kind)).length;
  return (
    <>
      {required.map((kind) => (
        <ProofTask key={kind} stopId={stop.id} kind={kind} highlightMissing={highlightMissing} onOpen={onOpen} />
      ))}
      {stop.status === 'CheckedIn' && (
        <ScanTask barcodes={stop.order.barcodes} scans={scans} onPress={() => onOpen('Scanner')} />
      )}
      <Row
        look={extras > 0 ? 'done' : 'task'}
        icon={extras > 0 ? 'checkmark-circle' : 'add-circle-outline'}
        title={words.proof.task}
        detail={extras > 0 ? words.proof.taskDone(extras) : words.proof.taskIdle}
        onPress={() => onOpen('Proof')}
      />
    </>
  );
}
