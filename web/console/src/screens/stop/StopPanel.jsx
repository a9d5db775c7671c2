import { Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { isClosed, isMistake } from '@route-manager/core/stop-state';
import { createOutline } from 'ionicons/icons';
import { useClock, useGet } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Loaded } from '../../components/States.jsx';
import { StatusTag, UrgentTag } from '../../components/Tag.jsx';
import { useChosenDate } from '../../utils/chosen-date.js';
import { countOf, formatMetres, formatNumber } from '../../utils/format.js';
import { OrderDialog } from '../orders/OrderDialog.jsx';
import { flagsOf } from './flags.js';
import { PrintProof } from './PrintProof.jsx';
import { Proofs } from './Proofs.jsx';
import { ReopenButton } from './ReopenButton.jsx';
import { SeenButton } from './SeenButton.jsx';
import { handoverOf, reasonOf } from './stop-words.js';
import { Customer, History, Scans, Section } from './StopSections.jsx';

const POLL_MS = 3000;
const REMOVED = {
  cancelled: 'This order was cancelled.',
  postponed: 'This stop was taken off its route.',
};

/** Everything about one stop. `onSelect` gets another stop's id, or null to close. */
export function StopPanel({ stopId, onSelect }) {
  const query = useGet(`/stops/${stopId}`, undefined, { refetchInterval: POLL_MS });
  return (
    <Dialog side size={520} title={query.data?.order.customerName ?? 'Stop'} onClose={() => onSelect(null)}>
      <Stack gap="sm">
        <Loaded query={query} what="the stop">
          {(stop) => <StopDetails stop={stop} onSelect={onSelect} />}
        </Loaded>
      </Stack>
    </Dialog>
  );
}

function StopDetails({ stop, onSelect }) {
  const clock = useClock();
  const [date] = useChosenDate();
  const time = (instant) => clock.time(instant, date);
  const stamp = (proof) => (stop.attempt > 1 ? `${time(proof.at)}, attempt ${proof.attempt}` : time(proof.at));
  const { order, promise, proofs, proofUploading } = stop;
  const [isEditing, editing] = useDisclosure();
  const canReopen = !stop.formerWindow && (stop.status !== 'Pending' || stop.removed === 'postponed');

  return (
    <>
      <Group gap={6}>
        <StatusTag status={stop.status} />
        {order.urgent && <UrgentTag />}
        <Group gap={6} ml="auto">
          {isClosed(stop) && !isMistake(stop) && <PrintProof stop={stop} />}
          {!stop.formerWindow && (
            <Press size="xs" icon={createOutline} onClick={editing.open}>
              {order.needsNewDate ? 'New date' : 'Edit order'}
            </Press>
          )}
          {canReopen && <ReopenButton stop={stop} />}
        </Group>
      </Group>
      {stop.removed && <Notice>{REMOVED[stop.removed]}</Notice>}
      {flagsOf(stop).map((flag) => (
        <Notice
          key={flag.name}
          tone={flag.seen ? 'neutral' : 'warning'}
          action={!flag.seen && <SeenButton stop={stop} flags={[flag]} variant="white" />}
        >
          {flag.text}
        </Notice>
      ))}
      <Facts
        facts={[
          ['Reason', reasonOf(stop)],
          ['Handed to', handoverOf(stop)],
          ['Not handed over', stop.missing.join(', ')],
          ['From the door', stop.distanceM !== null && formatMetres(stop.distanceM)],
          ['Van', stop.vehicle.name],
          ['Driver', stop.driver?.displayName],
          ['Parcels from', stop.collectFrom?.vehicleName],
          ['Address', order.address],
          ['Phone', order.customerPhone],
          ['Window', clock.window(order, date)],
          ['Promised', promise && clock.window({ windowStart: promise.start, windowEnd: promise.end }, date)],
          ['Planned', time(stop.plannedArrival)],
          ['ETA', stop.status === 'Pending' && stop.etaAt && time(stop.etaAt)],
          ['Reference', order.reference],
          ['Load', formatNumber(order.load)],
          ['Notes', order.notes],
        ]}
      />
      <Section title="Proof">
        {proofUploading > 0 && (
          <Notice>Proof uploading: {countOf(proofUploading, 'item')} still to come from the phone.</Notice>
        )}
        {proofs.length > 0 && <Proofs proofs={proofs} stamp={stamp} />}
        {proofs.length + proofUploading === 0 && <Text c="dimmed">No proof has been collected.</Text>}
      </Section>
      <Scans stop={stop} onSelect={onSelect} />
      <Customer stop={stop} time={time} />
      <History stop={stop} time={time} onSelect={onSelect} />
      {isEditing && <OrderDialog order={order} onClose={editing.close} />}
    </>
  );
}
