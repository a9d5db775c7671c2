import { createContext, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { colors, gap, gutter } from '../../theme';

/** The component that every screen shows under its head. */
export const ScreenNotice = createContext(null);

/** The shell of every screen: a `head`, the grey page, and a `footer` that stays above the keyboard. */
export function Screen({ head, footer, children }) {
  const Notices = use(ScreenNotice);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {head}
      {Notices && <Notices />}
      {children}
      {footer}
    </KeyboardAvoidingView>
  );
}

/** The padded, scrolling content of a screen or a sheet. */
export const Scroll = ({ contentStyle, ...rest }) => (
  <ScrollView
    contentContainerStyle={[styles.content, contentStyle]}
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    {...rest}
  />
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { paddingVertical: gap, paddingHorizontal: gutter, gap, flexGrow: 1 },
});
