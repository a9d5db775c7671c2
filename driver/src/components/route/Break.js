import { BREAK_MINUTES } from '@route-manager/core/said';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { actions, useTimeline } from '../../store';
import { colors } from '../../theme';
import { useAction } from '../hooks/useAction';
import { useWallClock } from '../hooks/useOrgTime';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export const openBreakOf = ({ said, finished }) => !finished && said.breaks.find(({ endedAt }) => !endedAt);

function BreakSheet({ onClose }) {
  const { run, error } = useAction();
  const start = (minutes) => run(() => actions.startBreak(minutes).then(onClose));
  return (
    <Sheet title={words.rest.howLong} onClose={onClose} footer={<ErrorNotice error={error} />}>
      <Text color={colors.muted}>{words.rest.effect}</Text>
      <View style={styles.lengths}>
        {BREAK_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            label={words.minutes(minutes)}
            guard
            onPress={() => start(minutes)}
            style={styles.length}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Offered while the route is out, or about to be. It names the vehicle's planned break until that has been taken. */
export function BreakRow({ route }) {
  const [choosing, setChoosing] = useState(false);
  const isDue = useTimeline((timeline) => Boolean(timeline) && !['not_due', 'over'].includes(timeline.phase));
  const owed = useTimeline((timeline) => Boolean(timeline?.owedBreak));
  const clock = useWallClock();
  if (!isDue || openBreakOf(route)) return null;

  const planned = owed && route.plannedBreak;
  return (
    <>
      <Row
        icon="cafe-outline"
        title={words.rest.take}
        detail={planned && words.rest.planned(planned.minutes, clock.span(planned.from, planned.until))}
        onPress={() => setChoosing(true)}
      />
      {choosing && <BreakSheet onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  lengths: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  length: { flexGrow: 1, flexBasis: '40%', minHeight: 64 },
});
