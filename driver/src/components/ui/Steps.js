import { StyleSheet } from 'react-native';
import { colors, fills, gap, radii, tones } from '../../theme';
import { View } from './elements';
import { Group, ruled } from './Row';
import { Text } from './Text';

/** A number in a disc, which grows with it. */
export const Numeral = ({ tone, children }) => (
  <Text variant="action" color={tones[tone].text} style={[styles.numeral, fills[tones[tone].ground]]}>
    {children}
  </Text>
);

/** Numbered `steps` down a card, each `[title, detail]`. The one at index `present` is filled. */
export const Steps = ({ steps, present = 0 }) => (
  <Group>
    {steps.map(([title, detail], index) => (
      <View key={title} style={styles.step} accessible>
        <Numeral tone={index === present ? 'active' : 'info'}>{index + 1}</Numeral>
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          {detail && (
            <Text variant="caption" color={colors.muted}>
              {detail}
            </Text>
          )}
        </View>
      </View>
    ))}
  </Group>
);

const styles = StyleSheet.create({
  numeral: { minWidth: 32, padding: 6, textAlign: 'center', overflow: 'hidden', borderRadius: radii.medium },
  step: { ...ruled, flexDirection: 'row', alignItems: 'center', gap, paddingVertical: 10, paddingHorizontal: 14 },
  texts: { flex: 1 },
});
