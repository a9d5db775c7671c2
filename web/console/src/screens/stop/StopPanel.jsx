import { Group, Text } from '@mantine/core';
import { checkmarkDone, createOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useClock, useGet } from '../../api/queries.js';
import { DialogButton } from '../../components/Actions.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { Facts } from '../../components/Figures.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Loaded } from '../../components/States.jsx';
import { StateTag, UrgentTag } from '../../components/Tag.jsx';
import { useChosenDate } from '../../utils/chosen-date.js';
import { countOf, formatNumber } from '../../utils/format.js';
import { OrderDialog } from '../orders/OrderDialog.jsx';
import { flagsOf } from './flags.js';
import { OutcomeDialog } from './OutcomeDialog.jsx';
import { PrintProof } from './PrintProof.jsx';
import { Proofs } from './Proofs.jsx';
import { ReopenButton, SeenButton } from './StopButtons.jsx';
import { Customer, History, Scans, Section } from './StopSections.jsx';
import { proofsOf, visitFacts } from './visits.js';

const POLL_MS = 3000;

/** Everything about one stop. `onSelect` gets another stop's id, or null to close. */
export function StopPanel({ stopId, onSelect }) {
  const query = useGet(`/stops/${stopId}`, undefined, { refetchInterval: POLL_MS });
  return (
    <Dialog side size={520} title={query.data?.order.customerName ?? 'Stop'} onClose={() => onSelect(null)}>
      <Loaded query={query} what="the stop">
        {(stop) => <StopDetails key={stop.id} stop={stop} onSelect={onSelect} />}
      </Loaded>
    </Dialog>
  );
}

/** What has become of the order, where the stop's own state does not say. */
function orderNews({ state, orderState, currentOrder }, span) {
  if (orderState === 'cancelled') return 'This order was cancelled.';
  if (orderState === 'moved') return `This order was moved to ${span(currentOrder)}.`;
  return orderState === 'needs_date' && state !== 'missed' && 'This order needs a new date.';
}

function bothAddresses({ order, currentOrder }) {
  const now = currentOrder.address === order.address ? 'Its pin has been moved' : `It is now ${currentOrder.address}`;
  return ` They went to ${order.address}. ${now}.`;
}

function StopDetails({ stop, onSelect }) {
  const clock = useClock();
  const [date] = useChosenDate();
  const time = (instant) => clock.time(instant, date);
  const span = (window) => clock.window(window, date);
  const factsOf = (visit) => visitFacts(visit, { time, span, codes: (codes) => codes.join(', ') });
  const stamp = (proof) => (stop.attempt > 1 ? `${time(proof.at)}, attempt ${proof.attempt}` : time(proof.at));
  const { order, state, orderState, earlierVisits, proofUploading } = stop;
  const proofs = proofsOf(stop, stop);
  const news = orderNews(stop, span);

  // A visit is known by its place among the stop's, which a Reopen does not change.
  const visits = ['delivered', 'missed'].includes(state) ? [...earlierVisits, stop] : earlierVisits;
  const [printed, setPrinted] = useState(null);
  function printButton(visit) {
    const place = visits.indexOf(visit);
    const isChosen = place === (printed ?? visits.length - 1);
    return (
      place >= 0 && <PrintProof stop={stop} visit={visit} isChosen={isChosen} onChoose={() => setPrinted(place)} />
    );
  }
  const isRecordable = stop.recordable.some(({ id }) => id === stop.id);
  const outcomeDialog = (close) => <OutcomeDialog stop={stop} onClose={close} />;
  const editDialog = (close) => <OrderDialog order={{ ...stop.currentOrder, state: orderState }} onClose={close} />;

  return (
    <>
      <Group gap={6}>
        <StateTag state={stop.result} />
        {order.urgent && <UrgentTag />}
        <Group gap={6} ml="auto">
          {printButton(stop)}
          {/* Only hidden, so that its dialog lasts while this stop is recorded and the others are not yet. */}
          <DialogButton
            size="xs"
            icon={checkmarkDone}
            display={isRecordable ? undefined : 'none'}
            dialog={outcomeDialog}
          >
            Record outcome
          </DialogButton>
          {stop.latest && (
            <DialogButton size="xs" icon={createOutline} dialog={editDialog}>
              {orderState === 'needs_date' ? 'New date' : 'Edit order'}
            </DialogButton>
          )}
          {stop.latest && !['ahead', 'cancelled'].includes(state) && <ReopenButton stop={stop} />}
        </Group>
      </Group>
      {news && <Notice>{news}</Notice>}
      {flagsOf(stop).map((flag) => (
        <Notice
          key={flag.name}
          tone={flag.seen ? 'neutral' : 'warning'}
          action={!flag.seen && <SeenButton flag={flag.name} stops={[stop]} variant="white" />}
        >
          {flag.text}
          {flag.name === 'old_address' && bothAddresses(stop)}
        </Notice>
      ))}
      <Facts
        facts={[
          ['Stop', stop.number],
          ...factsOf(stop),
          ['Parcels from', stop.collectFrom?.vehicleName],
          ['Planned', time(stop.plannedArrival)],
          ['ETA', state === 'ahead' && stop.etaAt && time(stop.etaAt)],
          ['Phone', stop.currentOrder.customerPhone],
          ['Load', formatNumber(order.load)],
          ['Needs', order.needs.join(', ')],
          ['Notes', order.notes],
        ]}
      />
      {(!stop.planner || proofs.length > 0) && (
        <Section title="Proof">
          {proofUploading > 0 && (
            <Notice>Proof uploading: {countOf(proofUploading, 'item')} still to come from the phone.</Notice>
          )}
          <Proofs proofs={proofs} stamp={stamp} />
          {proofs.length + proofUploading === 0 && <Text c="dimmed">No proof has been collected.</Text>}
        </Section>
      )}
      <Scans stop={stop} onSelect={onSelect} />
      {earlierVisits.map((visit, i) => (
        <Section key={i} title={`Earlier visit ${i + 1}`}>
          <Facts facts={factsOf(visit)} />
          <Proofs proofs={proofsOf(stop, visit)} stamp={stamp} />
          <div>{printButton(visit)}</div>
        </Section>
      ))}
      <Customer stop={stop} time={time} />
      <History stop={stop} time={time} onSelect={onSelect} />
    </>
  );
}
