import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, tones, typography } from '../../theme';
import { Text } from './Text';

/** A labelled input with its error or hint under it. `accessory` is a control inside its right end. */
export function Field({ label, error, hint, accessory, ...rest }) {
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          maxFontSizeMultiplier={typography.button.maxScale}
          style={styles.input}
          outlineStyle={styles.outline}
          contentStyle={[rest.multiline && styles.tall, accessory && styles.besideAccessory]}
          {...rest}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {error ? (
        <Text variant="label" role="alert" color={tones.error.text}>
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" color={colors.muted}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { fontSize: typography.button.style.fontSize, backgroundColor: colors.surface },
  outline: { borderRadius: 14 },
  tall: { minHeight: 96, paddingTop: 14, paddingBottom: 14 },
  besideAccessory: { paddingRight: 56 },
  accessory: { position: 'absolute', top: 0, bottom: 0, right: 4, justifyContent: 'center' },
});
