import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, inks } from '../../theme';
import { Text } from './elements';

/**
 * Always beside a word or inside a labelled control, so screen readers skip it. It is a plain letter of the icon font,
 * which the app has loaded before any screen: the library's own component would check that again for every icon.
 */
export const Icon = memo(function Icon({ name, size = 'medium', color = colors.accent }) {
  return (
    <Text maxFontSizeMultiplier={1} style={[styles.icon, styles[size], inks[color]]} aria-hidden>
      {name in Ionicons.glyphMap ? String.fromCodePoint(Ionicons.glyphMap[name]) : '?'}
    </Text>
  );
});

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  small: { fontSize: 15 },
  medium: { fontSize: 21 },
  large: { fontSize: 36 },
});
