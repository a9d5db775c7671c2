import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { fills, radii, tones } from '../../theme';
import { View } from './elements';
import { Icon } from './Icon';
import { Text } from './Text';

/** A state as an icon and a word, never as colour alone. */
export const Chip = memo(function Chip({ label, icon, tone }) {
  const { text, ground } = tones[tone];
  return (
    <View style={[styles.chip, fills[ground]]}>
      <Icon name={icon} size="small" color={text} />
      <Text variant="bar" color={text}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 1,
    paddingHorizontal: 7,
    borderRadius: radii.round,
  },
});
