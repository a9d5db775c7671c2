import { RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { useTimeText } from '../hooks/useOrgTime';
import { Chip } from '../ui/Chip';
import { Fact } from '../ui/Fact';
import { Sheet } from '../ui/Sheet';
import { statusLook } from './statusLook';

const TimeFact = ({ at, ...rest }) => <Fact value={useTimeText(at) ?? words.status.notYet} {...rest} />;

export function StatusSheet({ stop, onClose }) {
  const look = statusLook(stop);
  const { status } = words;
  return (
    <Sheet title={status.title} onClose={onClose}>
      <View style={styles.chip}>
        <Chip {...look} />
      </View>
      <TimeFact label={status.plannedArrival} at={stop.plannedArrival} />
      <TimeFact label={status.checkInAt} at={stop.checkInAt} />
      {stop.outcomeAt && <TimeFact label={look.label} at={stop.outcomeAt} />}
      <TimeFact label={status.checkOutAt} at={stop.checkOutAt} />
      <Fact label={words.handover.title} value={stop.handover && words.handover.summary(stop.handover)} />
      <Fact label={status.missing} value={stop.missing.join(', ')} />
      <Fact label={status.reason} value={RESCHEDULE_REASONS[stop.rescheduleReason]} />
      <Fact label={status.note} value={stop.rescheduleNote} />
      <Fact label={status.proof} value={stop.proofIds?.length > 0 && status.proofCount(stop.proofIds.length)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chip: { alignItems: 'flex-start' } });
