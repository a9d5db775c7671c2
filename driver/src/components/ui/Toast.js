// A brief message for things that leave no other trace on the screen.
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { describeError } from '../../i18n';
import { bottomBarHeight, colors, radii, touchTarget } from '../../theme';
import { Text } from './Text';

const useToast = create(() => ({ text: '', visible: false }));
const hide = () => useToast.setState({ visible: false });

/** `action` is `{ label, onPress }`. */
export const showToast = (text, action) => useToast.setState({ text, action, visible: true });
export const showError = (error) => showToast(describeError(error));

export function Toast() {
  const { text, action, visible } = useToast();
  if (!text) return null;
  return (
    <Snackbar
      key={text}
      visible={visible}
      onDismiss={hide}
      action={action && { ...action, textColor: colors.tintBorder, contentStyle: styles.action }}
      duration={4000}
      wrapperStyle={styles.place}
      style={styles.toast}
    >
      <Text variant="action" color={colors.surface}>
        {text}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clear of the main button.
  place: { bottom: bottomBarHeight + 72, paddingHorizontal: 12 },
  action: { minHeight: touchTarget },
  toast: { borderRadius: radii.medium },
});
