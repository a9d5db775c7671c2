import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme';

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export const Icon = ({ name, size = 22, color = colors.brand }) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);
