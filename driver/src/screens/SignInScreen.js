import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InstallOffer, PrivacyLink } from '../components/AppLinks';
import { useAction } from '../components/hooks/useAction';
import { Button, IconButton, MainButton } from '../components/ui/Button';
import { Field } from '../components/ui/Field';
import { ErrorNotice, Notice } from '../components/ui/Notice';
import { Screen, Scroll } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { describeError, words } from '../i18n';
import { actions, useSession, useSettings } from '../store';
import { colors, gap, radii } from '../theme';

const SERVER_ERRORS = ['no_server', 'bad_server_url'];
// The web build may only talk to the server that it came from.
const CAN_CHANGE_SERVER = Platform.OS !== 'web' || __DEV__;
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

/** The app's only blue band. It scrolls away to make room for the keyboard. */
function Welcome({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen head={<View style={[styles.statusBar, { height: insets.top }]} />}>
      <StatusBar style="light" />
      <Scroll contentStyle={styles.page}>
        <View style={styles.band}>
          <Image source={require('../../assets/badge.png')} style={styles.mark} aria-hidden />
          <Text variant="display" heading={1} color={colors.onBrand}>
            {words.signIn.title}
          </Text>
          <Text color={colors.onBrandMuted}>{words.signIn.subtitle}</Text>
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + gap }]}>{children}</View>
      </Scroll>
    </Screen>
  );
}

export function SignInScreen() {
  const savedServer = useSettings((settings) => settings.serverUrl);
  const endedBy = useSession((session) => session.endedBy);
  const hasUnsent = useSession((session) => session.hasUnsent);
  // Null while the field is folded away behind its link.
  const [server, setServer] = useState(savedServer ? null : '');
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
  const [submitted, setSubmitted] = useState(false);
  const passwordInput = useRef(null);
  const { run, busy, error } = useAction({ slow: true });
  const { signIn } = words;

  const attempt = (signInWith) =>
    run(async () => {
      if (server !== null) await actions.setServerUrl(server);
      await signInWith();
    });

  function submit() {
    setSubmitted(true);
    if (email.trim() && password) attempt(() => actions.signIn({ email: email.trim(), password }));
  }

  const aboutServer = SERVER_ERRORS.includes(error?.code);

  return (
    <Welcome>
      {(endedBy || hasUnsent) && <Notice text={signIn[endedBy ?? 'unsent']} />}
      {server !== null && (
        <Field
          label={signIn.server}
          value={server}
          onChangeText={setServer}
          inputMode="url"
          hint={signIn.serverHint}
          error={aboutServer && describeError(error)}
          {...VERBATIM}
        />
      )}
      <Field
        label={signIn.email}
        value={email}
        onChangeText={setEmail}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current.focus()}
        error={submitted && !email.trim() && signIn.emailMissing}
        {...VERBATIM}
      />
      <Field
        ref={passwordInput}
        label={signIn.password}
        value={password}
        onChangeText={setPassword}
        secureTextEntry={!revealed}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        error={submitted && !password && signIn.passwordMissing}
        accessory={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? signIn.hidePassword : signIn.showPassword}
            onPress={() => setRevealed(!revealed)}
          />
        }
        {...VERBATIM}
      />
      {!aboutServer && error?.code !== 'passkey_cancelled' && <ErrorNotice error={error} />}
      <MainButton label={signIn.submit} busy={busy} onPress={submit} />
      {actions.passkeysSupported() && (
        <Button label={signIn.passkey} icon="finger-print" onPress={() => attempt(actions.signInWithPasskey)} />
      )}
      <InstallOffer />
      <View style={styles.links}>
        <PrivacyLink />
        {server === null && CAN_CHANGE_SERVER && (
          <Button look="plain" label={signIn.changeServer} onPress={() => setServer(savedServer)} />
        )}
      </View>
    </Welcome>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.brand },
  page: { paddingVertical: 0, paddingHorizontal: 0, gap: 0 },
  band: { gap: 4, padding: 20, paddingBottom: 18 + radii.sheet, backgroundColor: colors.brand },
  mark: { width: 48, height: 48, marginBottom: 6, borderRadius: 14 },
  sheet: {
    flexGrow: 1,
    gap,
    marginTop: -radii.sheet,
    padding: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', marginTop: 'auto' },
});
