import { memo } from 'react';
import { View } from 'react-native';
import { styles } from '../../styles/Discs.styles';

/** The app's only ornament: faint discs that bleed off the top right of a teal surface. */
export const Discs = memo(function Discs() {
  return (
    <View style={styles.clip}>
      <View style={[styles.disc, styles.large]} />
      <View style={[styles.disc, styles.small]} />
    </View>
  );
});
