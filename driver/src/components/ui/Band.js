import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { words } from '../../i18n';
import { colors, gap, gutter, radii, veils } from '../../theme';
import { Discs } from './Discs';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The teal head of a screen. `progress` lists, for each segment, how full it is from 0 to 1. */
export function Band({ title, subtitle, onBack, actions, progress }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: insets.top + 14 }]}>
      <Discs />
      <View style={styles.row}>
        {onBack && <IconButton icon="arrow-back" label={words.back} onPress={onBack} />}
        <View style={styles.titles}>
          <Text variant="title" heading={1} color={colors.onBrand} numberOfLines={1}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="bar" color={colors.onBrandMuted} numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {progress && (
        <View style={styles.progress}>
          {progress.map((share, index) => (
            <View key={index} style={styles.segment}>
              <View style={[styles.fill, { width: `${share * 100}%` }]} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.brand, paddingHorizontal: gutter, paddingBottom: 14 + radii.sheet, gap },
  row: { flexDirection: 'row', alignItems: 'center', gap, minHeight: 48 },
  titles: { flex: 1, gap: 2 },
  progress: { flexDirection: 'row', gap: 8 },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: veils.track, overflow: 'hidden' },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.onBrand },
});
