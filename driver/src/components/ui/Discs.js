import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, veils } from '../../theme';

/** The app's only ornament: faint discs that bleed off the top right of a teal surface. */
export const Discs = memo(function Discs() {
  return (
    <View style={styles.clip}>
      <View style={[styles.disc, styles.large]} />
      <View style={[styles.disc, styles.small]} />
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  disc: { position: 'absolute', borderRadius: radii.round, backgroundColor: veils.faint },
  large: { width: 230, height: 230, top: -90, right: -70 },
  small: { width: 130, height: 130, top: -50, right: -24 },
});
