import { useRef, useState } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import { useAction } from '../components/hooks/useAction';
import { Button } from '../components/ui/Button';
import { Field } from '../components/ui/Field';
import { IconButton } from '../components/ui/IconButton';
import { MainButton } from '../components/ui/MainButton';
import { ErrorNotice, Notice } from '../components/ui/Notice';
import { Welcome } from '../components/ui/Welcome';
import { describeError, words } from '../i18n';
import { actions, useSession, useSettings } from '../store';
import { colors } from '../theme';

const SERVER_ERRORS = ['no_server', 'bad_server_url'];
// The web build may only talk to the server that it came from.
const CAN_CHANGE_SERVER = Platform.OS !== 'web' || __DEV__;
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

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
  const mark = <Image source={require('../../assets/mark.png')} style={styles.mark} aria-hidden />;

  return (
    <Welcome picture={mark} title={signIn.title} subtitle={signIn.subtitle}>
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
            color={colors.muted}
            onPress={() => setRevealed(!revealed)}
          />
        }
        {...VERBATIM}
      />
      {!aboutServer && error?.code !== 'passkey_cancelled' && <ErrorNotice error={error} />}
      <MainButton label={signIn.submit} icon="log-in-outline" busy={busy} onPress={submit} />
      {actions.passkeysSupported() && (
        <Button label={signIn.passkey} icon="finger-print" onPress={() => attempt(actions.signInWithPasskey)} />
      )}
      {server === null && CAN_CHANGE_SERVER && (
        <Button
          look="plain"
          label={signIn.changeServer}
          onPress={() => setServer(savedServer)}
          style={styles.serverLink}
        />
      )}
    </Welcome>
  );
}

const styles = StyleSheet.create({
  mark: { width: 76, height: 76, marginBottom: 10 },
  serverLink: { marginTop: 'auto' },
});
