import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { useRoutes } from '../../store';
import { gutter } from '../../theme';
import { Notice } from '../ui/Notice';

function Withdrawn({ stopId, name, reason }) {
  const navigation = useNavigation();
  const isThere = useRoute().params?.stopId === stopId;
  const { withdrawn, withdrawnAdvice } = words.stop;
  const open = { label: words.today.openStop, onPress: () => navigation.navigate('StopDetail', { stopId }) };
  if (!useIsFocused()) return null;
  return (
    <View style={styles.pinned}>
      <Notice
        tone="error"
        text={`${withdrawn[reason]} ${isThere ? withdrawnAdvice : words.stop.checkedInThere(name)}`}
        action={!isThere && open}
        pinned
      />
    </View>
  );
}

/** The planner has taken away the stop that the driver is at. Every screen shows it. */
export function WithdrawnNotice() {
  const withdrawn = useRoutes((routes) => routes.withdrawn);
  return withdrawn && <Withdrawn {...withdrawn} />;
}

const styles = StyleSheet.create({ pinned: { paddingHorizontal: gutter, paddingTop: 16 } });
