import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text } from 'react-native';
import { colors } from '../../theme';

/**
 * Always beside a word or inside a labelled control, so screen readers skip it. It is a plain letter of the icon font,
 * which the app has loaded before any screen: the library's own component would check that again for every icon.
 */
export const Icon = memo(function Icon({ name, size = 22, color = colors.brand }) {
  const style = { fontFamily: Ionicons.getFontFamily(), fontSize: size, color };
  return (
    <Text selectable={false} allowFontScaling={false} style={style} aria-hidden>
      {name in Ionicons.glyphMap ? String.fromCodePoint(Ionicons.glyphMap[name]) : '?'}
    </Text>
  );
});
