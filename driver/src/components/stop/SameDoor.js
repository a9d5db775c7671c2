// What else goes to a stop's door, and the choice of which of it to hand over together.
import { HOUR } from '@route-manager/core/time';
import { useState } from 'react';
import { words } from '../../i18n';
import { actions, useTimeline } from '../../store';
import { colors } from '../../theme';
import { shortAddress } from '../../utils/format';
import { useAction } from '../hooks/useAction';
import { useHandover } from '../hooks/useHandover';
import { useWindowText } from '../hooks/useOrgTime';
import { MainButton } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { CheckRow, Group, Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const { together } = words;
const namesOf = (stops) => stops.map(({ order }) => order.customerName);

function OtherOrder({ stop, ...rest }) {
  const { order } = stop;
  const facts = [
    order.reference,
    order.barcodes.length > 0 && together.items(order.barcodes.length),
    useWindowText(order),
  ];
  return (
    <>
      <Group>
        <CheckRow
          title={words.stops.named(stop)}
          detail={`${shortAddress(order.address)}\n${facts.filter(Boolean).join(' · ')}`}
          {...rest}
        />
      </Group>
      {Boolean(order.notes) && <Text variant="caption">{together.notes(order.notes)}</Text>}
    </>
  );
}

function TogetherSheet({ stopId, others, joined, onClose }) {
  const now = useTimeline((timeline) => timeline?.now ?? Infinity);
  // Someone whose window is hours away is not expecting a van.
  const due = others.filter(({ order }) => Date.parse(order.windowStart) < now + HOUR);
  const [ids, setIds] = useState((joined.length > 0 ? joined : due).map(({ id }) => id));
  const { run, error } = useAction();
  const save = () => run(() => actions.chooseTogether(stopId, ids).then(onClose));

  const footer = (
    <>
      <ErrorNotice error={error} />
      <MainButton label={ids.length > 0 ? together.confirm : together.alone} icon="checkmark" onPress={save} />
    </>
  );
  return (
    <Sheet title={together.title} onClose={onClose} footer={footer}>
      <Text color={colors.muted}>{together.effect}</Text>
      {others.map((stop) => (
        <OtherOrder
          key={stop.id}
          stop={stop}
          checked={ids.includes(stop.id)}
          onChange={(checked) => setIds(checked ? [...ids, stop.id] : ids.filter((id) => id !== stop.id))}
        />
      ))}
    </Sheet>
  );
}

export function SameDoor({ stop, canJoin }) {
  const { others, stops } = useHandover(stop);
  const [choosing, setChoosing] = useState(false);
  const joined = stops.slice(1);
  if (others.length === 0) return null;

  const more = { icon: 'layers-outline', title: together.more(others.length) };
  if (!canJoin)
    return (
      <Group>
        <Row {...more} detail={together.names(namesOf(others))} />
      </Group>
    );
  const row =
    joined.length > 0
      ? {
          tone: 'success',
          icon: 'layers',
          title: together.chosen(stops.length),
          detail: together.names(namesOf(stops)),
        }
      : { ...more, detail: together.offer };
  return (
    <>
      <Row {...row} onPress={() => setChoosing(true)} />
      {choosing && (
        <TogetherSheet stopId={stop.id} others={others} joined={joined} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
