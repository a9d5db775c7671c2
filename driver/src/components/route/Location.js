// Whether location is working: the header's mark, the tracking switch, and the way to mend a permission.
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { words } from '../../i18n';
import { openSystemSettings } from '../../services/links';
import { actions, useTracking } from '../../store';
import { colors, fills, radii, tones } from '../../theme';
import { useAction } from '../hooks/useAction';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Group, SwitchRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Steps } from '../ui/Steps';
import { Text } from '../ui/Text';
import { showError } from '../ui/Toast';
import { Touchable } from '../ui/Touchable';

const { tracking: say, location } = words;

/** What the permission falls short by, as a key of `words.tracking.limits`, or null. */
export function limitOf({ permission, approximate, backgroundPossible }) {
  if (permission !== 'always' && permission !== 'whileUsing') return 'denied';
  if (approximate) return 'approximate';
  return permission === 'whileUsing' && backgroundPossible ? 'whileUsing' : null;
}

/** The steps that allow location. The app reads the permission again whenever it comes back to the front. */
export function LocationGuide({ asked = false }) {
  const permission = useTracking((tracking) => tracking.permission);
  const limit = useTracking(limitOf);
  // The system shows its prompt for "always" only once; after that the choice is in its settings.
  const [askedAlways, setAskedAlways] = useState(asked);
  const askAlways = () => actions.askBackgroundLocation().then(() => setAskedAlways(true));
  const ask =
    (['unasked', 'denied'].includes(permission) && actions.askLocation) ||
    (limit === 'whileUsing' && !askedAlways && askAlways);
  const mend = ask || openSystemSettings;
  return (
    <>
      {permission !== 'unasked' && <Steps steps={location.guide[Platform.OS]} />}
      {mend && <Button label={ask ? say.allow : words.openSettings} onPress={() => mend().catch(showError)} />}
    </>
  );
}

/** The one Start and Pause switch, for a group. */
export function TrackingSwitch() {
  const on = useTracking((tracking) => tracking.on);
  const available = useTracking((tracking) => tracking.available);
  const refused = useTracking(({ permission }) => permission === 'denied' || permission === 'blocked');
  const inBackground = useTracking((tracking) => tracking.backgroundPossible);
  const { run } = useAction({ onError: showError });
  const whyOff = (!available && say.unavailable) || (refused ? say.needsLocation : say.off);
  return (
    <SwitchRow
      icon={on ? 'navigate' : 'navigate-outline'}
      title={say.title}
      detail={on ? (inBackground ? say.on : say.onScreen) : whyOff}
      value={on}
      disabled={!on && !available}
      onChange={(wanted) => run(() => actions.setTracking(wanted))}
    />
  );
}

function LocationSheet({ onClose }) {
  const limit = useTracking(limitOf);
  return (
    <Sheet title={location.title} onClose={onClose}>
      <Group>
        <TrackingSwitch />
      </Group>
      {limit && <Notice icon="location-outline" text={say.limits[limit]} />}
      {limit && <LocationGuide />}
      <Text color={colors.muted}>{location.who}</Text>
    </Sheet>
  );
}

/** Green while positions are coming in, and red while they are not on a route that could have them. */
export function LocationMark() {
  const working = useTracking(({ on, notice, approximate }) => on && !notice && !approximate);
  const available = useTracking((tracking) => tracking.available);
  const [open, setOpen] = useState(false);
  const { text, ground } = tones[working ? 'success' : available ? 'error' : 'neutral'];
  return (
    <>
      <Touchable
        aria-label={working ? location.on : location.off}
        onPress={() => setOpen(true)}
        style={[styles.mark, fills[ground]]}
      >
        <Icon name={working ? 'location' : 'location-outline'} color={text} />
        <Text variant="bar" color={text} style={styles.word}>
          {working ? words.on : words.off}
        </Text>
      </Touchable>
      {open && <LocationSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  word: { marginTop: -3 },
});
