import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { words } from '../../i18n';
import { actions, inOneDraw, useRoutes, useStop } from '../../store';
import { colors } from '../../theme';
import { useAction } from '../hooks/useAction';
import { FarFromDoor } from '../stop/FarFromDoor';
import { Dock } from '../ui/Dock';
import { MainButton } from '../ui/MainButton';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

function CheckOut({ stop, onCheckedOut }) {
  const { run, error } = useAction();
  const checkOut = () => run(() => inOneDraw(() => actions.checkOut(stop.id).then(onCheckedOut)));
  return (
    <Dock aboveTabs>
      <ErrorNotice error={error} />
      <FarFromDoor stop={stop} />
      <Text variant="bar" color={colors.muted} numberOfLines={1} style={styles.stop}>
        {words.stops.named(stop)}
      </Text>
      <MainButton label={words.stops.checkOut} icon="exit-outline" onPress={checkOut} />
    </Dock>
  );
}

/** Pinned above the tabs between an outcome and its check-out. `onCheckedOut` gets the next stop's id, or null. */
export function CheckOutDock({ onCheckedOut }) {
  const stop = useStop(useRoutes((routes) => routes.checkOutStopId));
  return useIsFocused() && stop ? <CheckOut key={stop.id} stop={stop} onCheckedOut={onCheckedOut} /> : null;
}

const styles = StyleSheet.create({ stop: { textAlign: 'center', marginVertical: -3 } });
