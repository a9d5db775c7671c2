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
      <TimeFact icon="map-outline" label={status.plannedArrival} at={stop.plannedArrival} />
      <TimeFact icon="location-outline" label={status.checkInAt} at={stop.checkInAt} />
      {stop.outcomeAt && <TimeFact icon={look.icon} label={look.label} at={stop.outcomeAt} />}
      <TimeFact icon="exit-outline" label={status.checkOutAt} at={stop.checkOutAt} />
      <Fact
        icon="people-outline"
        label={words.handover.title}
        value={stop.handover && words.handover.summary(stop.handover)}
      />
      <Fact icon="cube-outline" label={status.missing} value={stop.missing.join(', ')} />
      <Fact icon="help-circle-outline" label={status.reason} value={RESCHEDULE_REASONS[stop.rescheduleReason]} />
      <Fact icon="create-outline" label={status.note} value={stop.rescheduleNote} />
      <Fact
        icon="shield-checkmark-outline"
        label={status.proof}
        value={stop.proofIds?.length > 0 && status.proofCount(stop.proofIds.length)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chip: { alignItems: 'flex-start' } });
