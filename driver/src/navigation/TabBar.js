import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckOutDock } from '../components/route/CheckOutDock';
import { View } from '../components/ui/elements';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { words } from '../i18n';
import { useStopNavigation } from '../screens/useStopNavigation';
import { useRoutes, useStop, useUnsentCount } from '../store';
import { bottomBarHeight, colors, radii, tabOverlap, tones } from '../theme';

const PREPARE_AFTER_MS = 300;
const MAX_BADGE = 99;
const TABS = {
  Today: { icon: 'home', label: words.today.title },
  Stops: { icon: 'list', label: words.stops.title },
  Settings: { icon: 'settings', label: words.settings.title },
};

const Tab = memo(function Tab({ name, badge, selected, navigation }) {
  const { icon, label } = TABS[name];
  const color = selected ? colors.brand : colors.muted;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badge ? words.settings.tabLabel(badge) : label}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <Icon name={selected ? icon : `${icon}-outline`} color={color} />
      <Text variant="bar" color={color}>
        {label}
      </Text>
      {badge > 0 && (
        <Text variant="bar" color={colors.surface} style={styles.badge}>
          {badge > MAX_BADGE ? `${MAX_BADGE}+` : badge}
        </Text>
      )}
    </Touchable>
  );
});

function CheckOut() {
  const stop = useStop(useRoutes((routes) => routes.checkOutStopId));
  const nextStopId = useRoutes((routes) => routes.checkOutStopId && routes.nextStopId);
  const { goOn, prepareStop } = useStopNavigation();
  // Check out opens the next stop, which is drawn out of sight while the driver walks back to the van.
  useEffect(() => {
    const timer = nextStopId && setTimeout(() => prepareStop(nextStopId), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [nextStopId, prepareStop]);
  return stop ? <CheckOutDock key={stop.id} stop={stop} onCheckedOut={goOn} /> : null;
}

export function TabBar({ state, navigation }) {
  const insets = useSafeAreaInsets();
  const unsent = useUnsentCount();
  const shown = state.routes[state.index].name;
  const underDock = useRoutes((routes) => Boolean(routes.checkOutStopId));
  return (
    <View style={[styles.foot, underDock && styles.docked, insets.bottom > 0 && { paddingBottom: insets.bottom }]}>
      <CheckOut />
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ name }) => (
          <Tab
            key={name}
            name={name}
            badge={name === 'Settings' ? unsent : 0}
            selected={name === shown}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const MARGIN = 7;

const styles = StyleSheet.create({
  foot: { marginTop: -tabOverlap - MARGIN },
  docked: { backgroundColor: colors.page },
  bar: {
    height: bottomBarHeight - 2 * MARGIN,
    flexDirection: 'row',
    marginVertical: MARGIN,
    marginHorizontal: 14,
    borderRadius: 24,
    backgroundColor: colors.surface,
    boxShadow: '0 3px 12px rgba(23, 39, 88, 0.16)',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  badge: {
    position: 'absolute',
    top: 3,
    left: '56%',
    minWidth: 20,
    paddingHorizontal: 5,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: tones.warning.text,
  },
});
