import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { actions, useOutbox, useRoutes } from '../../store';
import { gutter } from '../../theme';
import { showError } from '../ui/Toast';
import { Notice } from '../ui/Notice';

function OfflineBanner() {
  const pending = useOutbox((outbox) => outbox.pending);
  return <Notice icon="cloud-offline" text={words.offline.banner(pending)} pinned />;
}

/** What stays at the top of a route screen: no signal, and the one banner for a changed route. */
export const RouteBanners = memo(function RouteBanners() {
  const focused = useIsFocused();
  const hasRoute = useRoutes((routes) => Boolean(routes.route));
  const offline = useOutbox((outbox) => outbox.offline) && hasRoute;
  const change = useRoutes((routes) => routes.change);
  if (!focused || !(offline || change)) return null;

  return (
    <View style={styles.banners}>
      {offline && <OfflineBanner />}
      {change && (
        <Notice
          tone="quiet"
          icon="swap-vertical"
          title={words.change.title}
          text={words.change.summary(change)}
          onDismiss={() => actions.dismissChange().catch(showError)}
          pinned
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ banners: { paddingHorizontal: gutter, paddingTop: 16, paddingBottom: 4, gap: 8 } });
