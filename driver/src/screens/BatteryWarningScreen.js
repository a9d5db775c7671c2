import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PrivacyLink } from '../components/AppLinks';
import { useAction } from '../components/hooks/useAction';
import { limitOf, LocationGuide } from '../components/route/Location';
import { Button, MainButton } from '../components/ui/Button';
import { Dock } from '../components/ui/Dock';
import { Header } from '../components/ui/Header';
import { Icon } from '../components/ui/Icon';
import { ErrorNotice, Notice } from '../components/ui/Notice';
import { Screen, Scroll } from '../components/ui/Screen';
import { Steps } from '../components/ui/Steps';
import { Text } from '../components/ui/Text';
import { showError } from '../components/ui/Toast';
import { words } from '../i18n';
import { openSystemSettings } from '../services/links';
import { actions, useTracking } from '../store';
import { colors, gap } from '../theme';

const { location } = words;
const finish = () => actions.seeBatteryWarning().catch(showError);
// Apple wants this screen to lead always to the system's question, and Google wants a way to decline.
const CAN_DECLINE = Platform.OS !== 'ios';

const Point = ({ icon, text }) => (
  <View style={styles.point}>
    <Icon name={icon} />
    <Text style={styles.text}>{text}</Text>
  </View>
);

const Reasons = ({ inBackground, step }) => (
  <>
    <Text variant="figure" heading={2}>
      {location.heading}
    </Text>
    <Text color={colors.muted}>{inBackground ? location.why : location.whyOnScreen}</Text>
    <Point icon="battery-half" text={location.battery} />
    <Point icon="eye-outline" text={location.who} />
    <Point icon="pause-circle-outline" text={location.when} />
    {inBackground && <Steps steps={location.steps} present={step} />}
  </>
);

const Guide = ({ limit }) => (
  <>
    <Notice icon="location-outline" text={words.tracking.limits[limit]} />
    <Text variant="figure" heading={2}>
      {location.guideHeading}
    </Text>
    <LocationGuide asked />
  </>
);

/**
 * Shown once. It asks for location "while using", and only after that for "always", as the systems require. After a
 * refusal it gives the way to the system's settings. A browser has none, and goes on to Today, whose notice has the steps.
 */
export function BatteryWarningScreen() {
  const permission = useTracking((tracking) => tracking.permission);
  const inBackground = useTracking((tracking) => tracking.backgroundPossible);
  const limit = useTracking(limitOf);
  const [step, setStep] = useState(0);
  const { run, busy, error } = useAction({ slow: true });

  const isAsking = step === 0 || (step === 1 && inBackground && permission === 'whileUsing');
  const isGuiding = !isAsking && Boolean(limit && openSystemSettings);
  useEffect(() => {
    if (!isAsking && !isGuiding) finish();
  }, [isAsking, isGuiding]);

  async function ask() {
    await (step === 0 ? actions.askLocation() : actions.askBackgroundLocation());
    setStep(step + 1);
  }

  const bar = (
    <View style={styles.links}>
      <PrivacyLink />
      {CAN_DECLINE && !isGuiding && <Button look="plain" label={location.later} onPress={finish} />}
    </View>
  );
  const footer = (
    <Dock bar={bar}>
      <ErrorNotice error={error} />
      {isGuiding ? (
        <MainButton label={location.without} onPress={finish} />
      ) : (
        <MainButton label={location.next} busy={busy} onPress={() => run(ask)} />
      )}
    </Dock>
  );

  return (
    <Screen head={<Header title={words.signIn.title} />} footer={footer}>
      <Scroll>{isGuiding ? <Guide limit={limit} /> : <Reasons inBackground={inBackground} step={step} />}</Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'center', gap },
  text: { flex: 1 },
  links: { flex: 1, flexDirection: 'row', justifyContent: 'space-evenly' },
});
