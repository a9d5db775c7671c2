import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { colors } from '../../theme';

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export const Icon = memo(function Icon({ name, size = 22, color = colors.brand }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
