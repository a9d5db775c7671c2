import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../components/hooks/useAction';
import { TrackingNotice } from '../components/route/TrackingNotice';
import { TrackingSwitch } from '../components/route/TrackingSwitch';
import { UnsentWork } from '../components/settings/UnsentWork';
import { Band } from '../components/ui/Band';
import { ConfirmSheet } from '../components/ui/ConfirmSheet';
import { ErrorNotice } from '../components/ui/Notice';
import { Row } from '../components/ui/Row';
import { Screen, Scroll } from '../components/ui/Screen';
import { SwitchRow } from '../components/ui/SwitchRow';
import { Text } from '../components/ui/Text';
import { showError, showToast } from '../components/ui/Toast';
import { words } from '../i18n';
import { actions, useSession, useSettings, useUnsentCount } from '../store';
import { colors } from '../theme';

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
      <Row look="danger" icon="log-out-outline" title={settings.signOut} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={settings.signOutQuestion}
          body={unsent > 0 ? settings.signOutUnsent(unsent) : settings.signOutPlain}
          confirm={settings.signOut}
          icon="log-out-outline"
          danger
          cancel={settings.stay}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function SettingsScreen() {
  const user = useSession((session) => session.user);
  const soundOn = useSettings((state) => state.soundOn);
  const serverUrl = useSettings((state) => state.serverUrl);

  return (
    <Screen head={<Band title={settings.title} subtitle={user?.displayName} />}>
      <Scroll>
        <UnsentWork />
        <TrackingSwitch />
        <TrackingNotice />
        <SwitchRow
          icon={soundOn ? 'volume-high' : 'volume-mute-outline'}
          title={settings.sound}
          detail={soundOn ? settings.soundOn : settings.soundOff}
          value={soundOn}
          onChange={(wanted) => actions.setSoundOn(wanted).catch(showError)}
        />
        {actions.passkeysSupported() && <AddPasskey />}
        <SignOut />
        <Text variant="caption" color={colors.muted} style={styles.account}>
          {`${user?.email}\n${serverUrl}`}
        </Text>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { marginTop: 8, textAlign: 'center' },
});
