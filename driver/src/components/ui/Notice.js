import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { describeError } from '../../i18n';
import { fills, gap, tones } from '../../theme';
import { Button } from './Button';
import { View } from './elements';
import { Icon } from './Icon';
import { Text } from './Text';

/** Gives the props that have screen readers announce a view once. iOS has no live regions, and is told the `text`. */
export function useAnnouncement(tone, text) {
  useEffect(() => {
    if (Platform.OS === 'ios' && text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return { role: tone === 'error' ? 'alert' : 'status', 'aria-live': 'polite' };
}

/** A card in a status's pale colour. One that is `pinned` outside the scrolling content grows less with large text. */
export function Notice({ tone = 'warning', icon = 'alert-circle', title, text, pinned = false, action }) {
  const { text: color, ground } = tones[tone];
  return (
    <View style={[styles.notice, fills[ground]]} {...useAnnouncement(tone, title ? `${title}. ${text}` : text)}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        {title && (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        )}
        <Text variant={pinned ? 'bar' : 'label'} color={color} numberOfLines={pinned ? 5 : undefined}>
          {text}
        </Text>
        {action && <Button look="white" guard={action.label} {...action} style={styles.action} />}
      </View>
    </View>
  );
}

/** Shows nothing for no error. */
export const ErrorNotice = ({ error }) => (error ? <Notice tone="error" text={describeError(error)} pinned /> : null);

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, paddingVertical: 10, paddingHorizontal: gap, borderRadius: 14 },
  texts: { flex: 1, gap: 2, alignSelf: 'center' },
  action: { marginTop: 6 },
});
