import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, gap } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** What fills a screen that has no content to show: it is loading (no `icon`), empty or has failed. */
export function Message({ icon, title, body, action }) {
  return (
    <View style={styles.message}>
      {icon ? <Icon name={icon} size="large" /> : <ActivityIndicator size="large" color={colors.brand} aria-hidden />}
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
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap, padding: gap },
  centred: { textAlign: 'center' },
});
