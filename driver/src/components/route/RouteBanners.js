import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { actions, useDoor, useOutbox, useRoutes, useStop } from '../../store';
import { gutter } from '../../theme';
import { Notice } from '../ui/Notice';
import { showError } from '../ui/Toast';
import { BreakBanner, openBreakOf } from './Break';
import { ChangeBanner } from './ChangeBanner';

function OfflineBanner() {
  const pending = useOutbox((outbox) => outbox.pending);
  return <Notice icon="cloud-offline" text={words.offline.banner(pending)} pinned />;
}

const LostRecording = ({ stop }) => (
  <Notice
    icon="mic-off-outline"
    text={words.proof.recordingLost(stop.order.customerName)}
    onDismiss={() => actions.noteRecording(null).catch(showError)}
    pinned
  />
);

/** What stays at the top of a route screen: no signal, a break, a lost recording and a changed route. */
export const RouteBanners = memo(function RouteBanners() {
  const focused = useIsFocused();
  const hasRoute = useRoutes((routes) => Boolean(routes.route));
  const offline = useOutbox((outbox) => outbox.offline) && hasRoute;
  const taken = useRoutes(({ route }) => route && openBreakOf(route));
  const unrecorded = useStop(useDoor((door) => door.lostRecording));
  const change = useRoutes((routes) => routes.change);
  if (!focused || !(offline || taken || unrecorded || change)) return null;

  return (
    <View style={styles.banners}>
      {offline && <OfflineBanner />}
      {taken && <BreakBanner {...taken} />}
      {unrecorded && <LostRecording stop={unrecorded} />}
      {change && <ChangeBanner change={change} />}
    </View>
  );
});

const styles = StyleSheet.create({
  banners: { paddingHorizontal: gutter, paddingTop: 16, paddingBottom: 4, gap: 8 },
});
