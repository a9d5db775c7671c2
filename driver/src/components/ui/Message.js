import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, gap, radii } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** What fills a screen that has no content to show: it is loading (no `icon`), empty or has failed. */
export function Message({ icon, title, body, action }) {
  return (
    <View style={styles.message}>
      <View style={styles.disc}>
        {icon ? <Icon name={icon} size="large" /> : <ActivityIndicator size="large" color={colors.brand} aria-hidden />}
      </View>
      <Text variant="headline" heading={2} style={styles.centred}>
        {title}
      </Text>
      {body && (
        <Text color={colors.muted} style={styles.centred}>
          {body}
        </Text>
      )}
      {action && <Button icon="refresh" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap,
    paddingVertical: 24,
    paddingHorizontal: gap,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.large,
    backgroundColor: colors.tint,
  },
  centred: { textAlign: 'center' },
});
