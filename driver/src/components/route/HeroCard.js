import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../../theme';
import { Button } from '../ui/Button';
import { Discs } from '../ui/Discs';
import { Text } from '../ui/Text';

/** Today's hero: where to go now. `facts` may hold blanks, and `main` and `other` are its two buttons. */
export const HeroCard = ({ heading, title, subtitle, facts, main, other }) => (
  <View style={styles.card}>
    <Discs />
    <Text variant="label" heading={2} color={colors.onBrandMuted}>
      {heading}
    </Text>
    <Text variant="headline" color={colors.onBrand} numberOfLines={3}>
      {title}
    </Text>
    <Text color={colors.onBrandMuted} numberOfLines={2}>
      {subtitle}
    </Text>
    {facts.filter(Boolean).map((fact) => (
      <Text key={fact} variant="strong" color={colors.onBrand}>
        {fact}
      </Text>
    ))}
    <View style={styles.buttons}>
      <Button look="white" {...main} style={styles.button} />
      {other && <Button look="veiled" {...other} style={styles.button} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  card: {
    padding: 24,
    gap: 4,
    borderRadius: radii.large,
    overflow: 'hidden',
    backgroundColor: colors.brand,
    boxShadow: shadows.brand,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 14 },
  button: { flexGrow: 1 },
});
