import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors } from '../../theme';
import { Row } from './Row';

/** The whole row is the switch, and fills teal when on. The small one at its end is only its picture. */
export function SwitchRow({ value, onChange, ...rest }) {
  const picture = (
    <View style={styles.picture} aria-hidden inert>
      <Switch
        value={value}
        thumbColor={colors.surface}
        activeThumbColor={colors.surface}
        activeTrackColor={colors.accent}
        trackColor={{ false: colors.inputBorder, true: colors.accent }}
      />
    </View>
  );
  return (
    <Row
      look={value ? 'on' : 'raised'}
      guard
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={picture}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
