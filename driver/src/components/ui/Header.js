import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { words } from '../../i18n';
import { colors, gutter } from '../../theme';
import { IconButton } from './Button';
import { View } from './elements';
import { Text } from './Text';

/** The white head of a screen. With no way back, the title is a name, in blue. `children` are its buttons. */
export function Header({ title, subtitle, onBack, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, insets.top > 0 && { paddingTop: insets.top + PADDING }]}>
      {onBack && <IconButton icon="chevron-back" label={words.back} onPress={onBack} style={styles.back} />}
      <View style={styles.titles}>
        <Text variant="title" heading={1} color={onBack ? colors.text : colors.brand} numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bar" color={colors.muted} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const PADDING = 6;

const styles = StyleSheet.create({
  header: {
    minHeight: 61,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: PADDING,
    paddingHorizontal: gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  back: { borderWidth: 1, borderColor: colors.hairline },
  titles: { flex: 1 },
});
