import { useState } from 'react';
import { View } from 'react-native';
import { describeError, words } from '../../i18n';
import { actions, useOutbox, useRoutes } from '../../store';
import { useTimeText } from '../hooks/useOrgTime';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { Group, Row } from '../ui/Row';
import { SectionTitle } from '../ui/Text';
import { showError } from '../ui/Toast';

function RefusedItem({ item }) {
  const time = useTimeText(item.at);
  const [asking, setAsking] = useState(false);
  const { settings } = words;
  const title = [settings.items[item.what], item.stopName, time].filter(Boolean).join(' · ');

  function discard() {
    setAsking(false);
    actions.discard(item.id).catch(showError);
  }

  return (
    <View>
      <Notice
        tone="error"
        title={title}
        text={settings.reasons[item.code] ?? describeError(item)}
        action={{ label: words.retry, onPress: () => actions.retry(item.id).catch(showError) }}
      />
      <Button look="plain" guard label={words.discard} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={settings.discardQuestion}
          body={settings.discardWhy(title)}
          confirm={words.discard}
          danger
          cancel={words.keep}
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

/** The pending count, and each item that the server refused, with its reason, Retry and Discard. */
export function UnsentWork() {
  const pending = useOutbox((outbox) => outbox.pending);
  const offline = useOutbox((outbox) => outbox.offline);
  const refused = useOutbox((outbox) => outbox.refused);
  const atDoor = useRoutes((routes) => Boolean(routes.checkedInStopId));
  const { settings } = words;

  const state =
    pending === 0
      ? { icon: 'cloud-done-outline', detail: refused.length > 0 ? settings.someRefused : settings.allSent }
      : {
          tone: 'warning',
          icon: offline ? 'cloud-offline-outline' : 'cloud-upload-outline',
          detail: offline ? settings.sendsLater : atDoor ? settings.sendsAfterOutcome : settings.sending,
          onPress: () => actions.refresh(),
        };

  return (
    <>
      <Group>
        <Row title={settings.pending(pending)} {...state} />
      </Group>
      {refused.length > 0 && <SectionTitle>{settings.refused}</SectionTitle>}
      {refused.map((item) => (
        <RefusedItem key={item.id} item={item} />
      ))}
    </>
  );
}
