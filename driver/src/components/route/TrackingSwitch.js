import { words } from '../../i18n';
import { actions, useTracking } from '../../store';
import { useAction } from '../hooks/useAction';
import { SwitchRow } from '../ui/SwitchRow';
import { showError } from '../ui/Toast';

/** The one Start and Pause switch, shown on Today and in Settings. */
export function TrackingSwitch() {
  const on = useTracking((tracking) => tracking.on);
  const available = useTracking((tracking) => tracking.available);
  const refused = useTracking(({ permission }) => permission === 'denied' || permission === 'blocked');
  const { run } = useAction({ onError: showError });
  const { tracking } = words;
  const whyOff = (!available && tracking.unavailable) || (refused ? tracking.needsLocation : tracking.off);
  return (
    <SwitchRow
      icon={on ? 'navigate' : 'navigate-outline'}
      title={tracking.title}
      detail={on ? tracking.on : whyOff}
      value={on}
      disabled={!on && !available}
      onChange={(wanted) => run(() => actions.setTracking(wanted))}
    />
  );
}
