import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../components/hooks/useAction';
import { Button } from '../components/ui/Button';
import { Dock } from '../components/ui/Dock';
import { Icon } from '../components/ui/Icon';
import { MainButton } from '../components/ui/MainButton';
import { ErrorNotice } from '../components/ui/Notice';
import { Row } from '../components/ui/Row';
import { Text } from '../components/ui/Text';
import { showError } from '../components/ui/Toast';
import { Welcome } from '../components/ui/Welcome';
import { words } from '../i18n';
import { actions, useTracking } from '../store';
import { colors, radii, veils } from '../theme';

const finish = () => actions.seeBatteryWarning().catch(showError);

const Step = ({ allowed, icon, title, why }) =>
  allowed ? (
    <Row look="done" icon="checkmark-circle" title={title} detail={words.battery.allowed} />
  ) : (
    <Row look="task" icon={icon} title={title} detail={why} />
  );

/** Shown once. It asks for location "while using", and only after that for "always", as the systems require. */
export function BatteryWarningScreen() {
  const permission = useTracking((tracking) => tracking.permission);
  const backgroundPossible = useTracking((tracking) => tracking.backgroundPossible);
  const [asked, setAsked] = useState(false);
  const { run, busy, error } = useAction({ slow: true });
  const { battery } = words;

  const secondStep = asked && backgroundPossible && permission === 'whileUsing';
  useEffect(() => {
    if (asked && !secondStep) finish();
  }, [asked, secondStep]);

  async function askWhileUsing() {
    await actions.askLocation();
    setAsked(true);
  }

  async function askAlways() {
    await actions.askBackgroundLocation();
    await actions.seeBatteryWarning();
  }

  const picture = (
    <View style={styles.ring}>
      <View style={styles.disc}>
        <Icon name="battery-half" size={40} color={colors.onBrand} />
      </View>
    </View>
  );
  const footer = (
    <Dock bar={<Button look="plain" label={battery.later} onPress={finish} style={styles.later} />}>
      <ErrorNotice error={error} />
      <MainButton
        label={secondStep ? battery.allowAlways : battery.next}
        icon="arrow-forward"
        busy={busy}
        onPress={() => run(secondStep ? askAlways : askWhileUsing)}
      />
    </Dock>
  );

  return (
    <Welcome picture={picture} title={battery.title} footer={footer}>
      <Text color={colors.muted}>{battery.body}</Text>
      <Step
        allowed={permission === 'whileUsing' || permission === 'always'}
        icon="location-outline"
        title={battery.whileUsing}
        why={battery.whileUsingWhy}
      />
      {backgroundPossible && (
        <Step
          allowed={permission === 'always'}
          icon="navigate-outline"
          title={battery.always}
          why={battery.alwaysWhy}
        />
      )}
    </Welcome>
  );
}

const styles = StyleSheet.create({
  ring: { marginBottom: 10, padding: 10, borderRadius: radii.round, borderWidth: 2, borderColor: veils.light },
  disc: { padding: 20, borderRadius: radii.round, backgroundColor: veils.light },
  later: { flex: 1 },
});
