import { useEffect, useState } from 'react';
import { Animated, Easing, KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { words } from '../../i18n';
import { colors, gutter, maxWidth, radii, veils } from '../../theme';
import { Button, IconButton, MainButton } from './Button';
import { noteUncovering, TapShield } from './DoubleTap';
import { Scroll } from './Screen';
import { Text } from './Text';

function useRise() {
  const [offset] = useState(() => new Animated.Value(80));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(offset, { toValue: 0, duration: 160, easing: Easing.out(Easing.cubic), useNativeDriver }).start();
  }, [offset]);
  return { transform: [{ translateY: offset }] };
}

/** A short choice that comes up from the bottom, for as long as it is rendered. With `unsaved`, closing asks first. */
export function Sheet({ title, onClose, unsaved = false, footer, children }) {
  const insets = useSafeAreaInsets();
  const rise = useRise();
  const [asking, setAsking] = useState(false);
  useEffect(() => noteUncovering, []);
  const close = () => (unsaved ? setAsking(true) : onClose());

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={close} aria-label={title}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + gutter }]}>
        <Pressable style={StyleSheet.absoluteFill} onPress={close} accessible={false} tabIndex={-1} aria-hidden />
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom + 16 }, rise]}
          onAccessibilityEscape={close}
        >
          <View style={styles.head}>
            <Text variant="headline" heading={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={words.close} guard onPress={close} />
          </View>
          <Scroll contentStyle={styles.body}>{children}</Scroll>
          <View style={styles.footer}>
            {asking ? (
              <>
                <Text variant="action" role="alert">
                  {words.discardQuestion}
                </Text>
                <MainButton label={words.discard} icon="trash-outline" danger onPress={onClose} />
                <Button label={words.keep} look="plain" onPress={() => setAsking(false)} />
              </>
            ) : (
              footer
            )}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: veils.dark },
  sheet: {
    width: '100%',
    maxWidth,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  head: { flexDirection: 'row', alignItems: 'center', paddingTop: 14, paddingLeft: gutter, paddingRight: 8 },
  title: { flex: 1 },
  body: { paddingTop: 4 },
  footer: { paddingHorizontal: gutter, paddingTop: 4, gap: 8 },
});
