import { StyleSheet } from 'react-native';
import { words } from '../../i18n';
import { actions, inOneDraw } from '../../store';
import { colors, gutter } from '../../theme';
import { useAction } from '../hooks/useAction';
import { MainButton } from '../ui/Button';
import { View } from '../ui/elements';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Pinned above the tabs between an outcome and its check-out. `onCheckedOut` gets the next stop's id, or null. */
export function CheckOutDock({ stop, onCheckedOut }) {
  const { run, error } = useAction();
  const checkOut = () => run(() => inOneDraw(() => actions.checkOut(stop.id), onCheckedOut));
  return (
    <View style={styles.dock}>
      <ErrorNotice error={error} />
      <Text variant="bar" color={colors.muted} numberOfLines={1} style={styles.stop}>
        {words.stops.named(stop)}
      </Text>
      <MainButton label={words.stops.checkOut} icon="exit-outline" onPress={checkOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { gap: 4, paddingTop: 4, paddingHorizontal: gutter, borderTopWidth: 1, borderTopColor: colors.hairline },
  stop: { textAlign: 'center' },
});
