import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme';

export const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  thumbnail: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.medium,
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
  image: { width: 84, height: 72, backgroundColor: colors.hairline },
});
