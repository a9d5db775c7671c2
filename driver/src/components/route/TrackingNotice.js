import { useState } from 'react';
import { words } from '../../i18n';
import { openSystemSettings } from '../../services/links';
import { actions, useTracking } from '../../store';
import { Notice } from '../ui/Notice';
import { showError } from '../ui/Toast';

const offer = (label, task) => task && { label, onPress: () => task().catch(showError) };
const inSettings = offer(words.openSettings, openSystemSettings);

function limitOf({ permission, approximate, backgroundPossible }, askForAlways) {
  const { tracking } = words;
  if (permission === 'blocked') {
    return inSettings
      ? { text: tracking.denied, action: inSettings }
      : { text: `${tracking.denied} ${words.allowInBrowser}` };
  }
  if (permission === 'denied' || permission === 'unasked') {
    return { text: tracking.denied, action: offer(tracking.allow, actions.askLocation) };
  }
  if (approximate) return { text: tracking.approximate, action: inSettings };
  if (permission === 'whileUsing' && backgroundPossible) {
    return {
      text: tracking.whileUsing,
      action: askForAlways ? offer(words.battery.allowAlways, askForAlways) : inSettings,
    };
  }
  return null;
}

/** Says what will not work with the location permission as it stands, or why tracking stopped. */
export function TrackingNotice() {
  const { notice, ...grant } = useTracking();
  // The system shows its prompt for "always" only once; after that the choice is in its settings.
  const [asked, setAsked] = useState(false);
  const limit = limitOf(grant, asked ? null : () => actions.askBackgroundLocation().then(() => setAsked(true)));
  return (
    <>
      {notice && (
        <Notice
          text={words.tracking.notices[notice]}
          onDismiss={() => actions.dismissTrackingNotice().catch(showError)}
        />
      )}
      {limit && <Notice icon="location-outline" {...limit} />}
    </>
  );
}
