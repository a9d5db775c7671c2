// A brief message for things that leave no other trace on the screen.
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { describeError } from '../../i18n';
import { bottomBarHeight, colors, radii } from '../../theme';
import { Text } from './Text';

const useToast = create(() => ({ text: '', visible: false }));
const hide = () => useToast.setState({ visible: false });

export const showToast = (text) => useToast.setState({ text, visible: true });
export const showError = (error) => showToast(describeError(error));

export function Toast() {
  const { text, visible } = useToast();
  if (!text) return null;
  return (
    <Snackbar
      key={text}
      visible={visible}
      onDismiss={hide}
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
  toast: { borderRadius: radii.medium },
});
