import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gap, gutter, radii } from '../../theme';
import { Discs } from './Discs';
import { Screen, Scroll } from './Screen';
import { Text } from './Text';

/** The layout before the tabs: a tall band with a `picture`, which scrolls away to make room for the keyboard. */
export function Welcome({ picture, title, subtitle, footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen footer={footer}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <Scroll contentStyle={styles.page}>
        <View style={styles.band}>
          <Discs />
          {picture}
          <Text variant="headline" heading={1} color={colors.onBrand} style={styles.centred}>
            {title}
          </Text>
          {subtitle && (
            <Text color={colors.onBrandMuted} style={styles.centred}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.sheet}>{children}</View>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.brand },
  page: { flexGrow: 1 },
  band: {
    alignItems: 'center',
    gap: 6,
    paddingTop: 40,
    paddingHorizontal: gutter,
    paddingBottom: 28 + radii.sheet,
    backgroundColor: colors.brand,
  },
  centred: { textAlign: 'center' },
  sheet: {
    flexGrow: 1,
    gap: gap + 4,
    marginTop: -radii.sheet,
    padding: gutter,
    paddingTop: 28,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
