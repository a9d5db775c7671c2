// Taking a break, and the banner that shows while it lasts.
import { BREAK_MINUTES } from '@route-manager/core/said';
import { MINUTE } from '@route-manager/core/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { actions, useTimeline } from '../../store';
import { colors } from '../../theme';
import { useAction } from '../hooks/useAction';
import { useTimeText, useWallClock } from '../hooks/useOrgTime';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { showError } from '../ui/Toast';

export const openBreakOf = ({ said, finished }) => !finished && said.breaks.find(({ endedAt }) => !endedAt);

export function BreakBanner({ from, minutes }) {
  const dueAt = Date.parse(from) + minutes * MINUTE;
  const time = useTimeText(dueAt);
  const overdue = useTimeline((timeline) => timeline?.now > dueAt + MINUTE);
  return (
    <Notice
      tone={overdue ? 'warning' : 'quiet'}
      icon="cafe"
      text={overdue ? words.rest.overdue(time) : words.rest.until(time)}
      aside={{
        label: words.rest.end,
        'aria-label': words.rest.endNamed,
        onPress: () => actions.endBreak().catch(showError),
      }}
      pinned
    />
  );
}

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
