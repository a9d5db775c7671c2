import { createContext, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { colors, gap, gutter, radii } from '../../theme';

/** What every screen shows above its own content. */
export const ScreenNotice = createContext(null);

/** The shell of every screen: a `head`, a white sheet riding over it, and a `footer` that stays above the keyboard. */
export function Screen({ head, footer, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {head}
      <View style={[styles.sheet, head && styles.riding]}>
        {use(ScreenNotice)}
        {children}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

/** The padded, scrolling content of a sheet. */
export function Scroll({ contentStyle = styles.content, ...rest }) {
  return <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled" tabIndex={0} {...rest} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  sheet: { flex: 1, backgroundColor: colors.surface, overflow: 'hidden' },
  riding: { marginTop: -radii.sheet, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { padding: gutter, gap, flexGrow: 1 },
});
