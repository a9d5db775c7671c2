import { StyleSheet, View } from 'react-native';
import { textScale } from '../../theme';
import { Button } from './Button';

// Two columns fit on a 360 dp phone, which keeps the last choice and what follows it on screen.
const CHOICE_WIDTH = 150;

/** One of a few. `labels` are by key. */
export function Choices({ label, labels, chosen, onChoose }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {Object.keys(labels).map((key) => (
        <Button
          key={key}
          role="radio"
          aria-checked={key === chosen}
          label={labels[key]}
          icon={key === chosen ? 'radio-button-on' : 'radio-button-off'}
          look={key === chosen ? 'filled' : 'tinted'}
          onPress={() => onChoose(key)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: { flexGrow: 1, flexBasis: CHOICE_WIDTH * textScale, justifyContent: 'flex-start', paddingHorizontal: 10 },
});
