import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { words } from '../i18n';
import { useRoutes, useUnsentCount } from '../store';
import { bottomBarHeight, colors, radii, shadows, tones } from '../theme';

const MAX_BADGE = 99;
const TABS = {
  Today: { icon: 'today', label: words.today.title },
  Stops: { icon: 'list-circle', label: words.stops.title },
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
      <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text variant="bar" color={color}>
        {label}
      </Text>
      {badge > 0 && (
        <Text variant="bar" color={tones.urgent.text} style={styles.badge}>
          {badge > MAX_BADGE ? `${MAX_BADGE}+` : badge}
        </Text>
      )}
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }) {
  const unsent = useUnsentCount();
  const shown = state.routes[state.index].name;
  // The lists' Check out button sits on this bar, and then casts the shadow for both.
  const underDock = useRoutes((routes) => Boolean(routes.checkOutStopId)) && shown !== 'Settings';
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }, !underDock && styles.raised]}>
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
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.surface },
  raised: { boxShadow: shadows.upward },
  tab: { flex: 1, height: bottomBarHeight, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: 4,
    left: '54%',
    minWidth: 20,
    paddingHorizontal: 5,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: tones.urgent.ground,
  },
});
