import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { actions } from '../../store';
import { colors } from '../../theme';
import { MainButton } from '../ui/MainButton';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { showError } from '../ui/Toast';

const dismiss = () => actions.dismissChange().catch(showError);

const ChangeSheet = ({ change, onClose }) => (
  <Sheet
    title={words.change.title}
    onClose={onClose}
    footer={<MainButton label={words.change.seen} icon="checkmark" onPress={dismiss} />}
  >
    {change.reordered && <Text variant="strong">{words.change.reordered}</Text>}
    {words.change.lists(change).map(({ title, stops }) => (
      <View key={title} style={styles.list}>
        <SectionTitle>{title}</SectionTitle>
        {stops.map(({ stopId, name, address }) => (
          <View key={stopId} accessible>
            <Text variant="strong">{name}</Text>
            <Text color={colors.muted}>{address}</Text>
          </View>
        ))}
      </View>
    ))}
  </Sheet>
);

/** The one banner for a changed route. It sums the change up, and opens to list all of it. */
export function ChangeBanner({ change }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Notice
        tone="quiet"
        icon="swap-vertical"
        title={words.change.title}
        text={words.change.summary(change)}
        onOpen={() => setOpen(true)}
        onDismiss={dismiss}
        pinned
      />
      {open && <ChangeSheet change={change} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
