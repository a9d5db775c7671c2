import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { InstallOffer, PrivacyLink } from '../components/AppLinks';
import { useAction } from '../components/hooks/useAction';
import { TrackingSwitch } from '../components/route/Location';
import { UnsentWork } from '../components/settings/UnsentWork';
import { ConfirmSheet } from '../components/ui/ConfirmSheet';
import { ErrorNotice } from '../components/ui/Notice';
import { CheckRow, Group, Row, SwitchRow } from '../components/ui/Row';
import { Scroll } from '../components/ui/Screen';
import { Sheet } from '../components/ui/Sheet';
import { SectionTitle, Text } from '../components/ui/Text';
import { showError, showToast } from '../components/ui/Toast';
import { words } from '../i18n';
import { actions, useSession, useSettings, useUnsentCount } from '../store';
import { tabOverlap } from '../theme';

const { settings } = words;

function AddPasskey() {
  const { run, error } = useAction();
  const add = () => run(() => actions.addPasskey().then(() => showToast(settings.passkeyAdded)));
  return (
    <>
      <Row icon="finger-print" title={settings.passkey} detail={settings.passkeyWhy} onPress={add} />
      {error?.code !== 'passkey_cancelled' && <ErrorNotice error={error} />}
    </>
  );
}

function SignOut() {
  const unsent = useUnsentCount();
  const [asking, setAsking] = useState(false);

  function signOut() {
    setAsking(false);
    actions.signOut().catch(showError);
  }

  return (
    <>
      <Row tone="error" icon="log-out-outline" title={settings.signOut} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={settings.signOutQuestion}
          body={unsent > 0 ? settings.signOutUnsent(unsent) : settings.signOutPlain}
          confirm={settings.signOut}
          danger
          cancel={settings.stay}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Directions() {
  const chosen = useSettings((state) => state.directionsApp);
  const [choosing, setChoosing] = useState(false);
  const { directions: title, directionsApps } = settings;

  function choose(app) {
    setChoosing(false);
    actions.setDirectionsApp(app).catch(showError);
  }

  return (
    <>
      <Row icon="map-outline" title={title} detail={directionsApps[chosen]} onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title={title} onClose={() => setChoosing(false)}>
          <Group role="radiogroup" aria-label={title}>
            {Object.entries(directionsApps).map(([app, name]) => (
              <CheckRow key={app} role="radio" title={name} checked={app === chosen} onChange={() => choose(app)} />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}

export function SettingsScreen() {
  const user = useSession((session) => session.user);
  const soundOn = useSettings((state) => state.soundOn);
  const serverUrl = useSettings((state) => state.serverUrl);

  return (
    <Scroll contentStyle={styles.content}>
      <Text variant="figure" heading={2}>
        {settings.title}
      </Text>
      <UnsentWork />
      <SectionTitle>{settings.onTheRoad}</SectionTitle>
      <Group>
        <TrackingSwitch />
        <Directions />
        <SwitchRow
          icon={soundOn ? 'volume-high' : 'volume-mute-outline'}
          title={settings.sound}
          detail={soundOn ? settings.soundOn : settings.soundOff}
          value={soundOn}
          onChange={(wanted) => actions.setSoundOn(wanted).catch(showError)}
        />
      </Group>
      <InstallOffer />
      <SectionTitle>{settings.account}</SectionTitle>
      <Group>
        <Row icon="person-outline" title={user?.displayName} detail={`${user?.email}\n${serverUrl}`} />
        {actions.passkeysSupported() && <AddPasskey />}
        <SignOut />
      </Group>
      <PrivacyLink />
    </Scroll>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: tabOverlap } });
