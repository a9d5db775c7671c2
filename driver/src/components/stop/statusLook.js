import { stateOf } from '@route-manager/core/stop-state';
import { words } from '../../i18n';
import { statusLooks } from '../../theme';

const OWED = { label: words.stops.owed, icon: 'arrow-undo-outline', tone: 'warning' };
const TAKEN_OFF = { label: words.stops.takenOff, icon: 'close-circle', tone: 'neutral' };
const LOOKS = { owed: OWED, not_attempted: TAKEN_OFF, moved: TAKEN_OFF, cancelled: TAKEN_OFF };
const IN_PART = { label: words.stops.inPart, icon: 'remove-circle', tone: 'warning' };

/** A stop's chip. Neither a check-in by mistake nor a part delivery reads as done. */
export const statusLook = (stop) =>
  LOOKS[stateOf(stop)] ?? (stop.missing.length > 0 ? IN_PART : statusLooks[stop.status]);
