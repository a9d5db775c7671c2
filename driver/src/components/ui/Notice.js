import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { describeError, words } from '../../i18n';
import { radii, tones } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A banner that screen readers announce once. One that is `pinned` outside the scrolling content grows less with large
 * text. `action` is a button under it and `aside` a short one beside it. With `onOpen` it shows only its first lines,
 * and a tap opens the rest.
 */
export function Notice({ tone = 'warning', icon = 'alert-circle', title, text, pinned = false, ...controls }) {
  const { action, aside, onOpen, onDismiss } = controls;
  const { text: color, ground } = tones[tone];
  const Message = onOpen ? Touchable : View;

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title ? `${title}. ${text}` : text);
  }, [title, text]);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <View style={styles.row}>
        <Message style={styles.message} {...(onOpen && { onPress: onOpen })}>
          <Icon name={icon} size={20} color={color} />
          <View style={styles.texts}>
            {title && (
              <Text variant={pinned ? 'action' : 'strong'} color={color}>
                {title}
              </Text>
            )}
            <Text variant={pinned ? 'bar' : 'label'} color={color} numberOfLines={onOpen ? 2 : pinned ? 5 : undefined}>
              {text}
            </Text>
            {onOpen && (
              <Text variant="bar" color={color} style={styles.link}>
                {words.readAll}
              </Text>
            )}
          </View>
        </Message>
        {aside && <Button look="white" guard {...aside} style={styles.aside} />}
        {onDismiss && <IconButton icon="close" label={words.dismiss} color={color} guard onPress={onDismiss} />}
      </View>
      {action && <Button look="white" guard={action.label} {...action} style={styles.action} />}
    </View>
  );
}

/** Shows nothing for no error. */
export const ErrorNotice = ({ error }) => (error ? <Notice tone="error" text={describeError(error)} pinned /> : null);

const styles = StyleSheet.create({
  notice: { borderRadius: radii.medium },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  message: { flex: 1, flexDirection: 'row', gap: 10, padding: 12, alignSelf: 'center' },
  texts: { flex: 1, gap: 2, alignSelf: 'center' },
  link: { textDecorationLine: 'underline' },
  aside: { alignSelf: 'center', maxWidth: '42%', margin: 5, marginLeft: 0 },
  action: { marginHorizontal: 12, marginBottom: 12 },
});
