import { isStillOwed } from '@route-manager/core/stop-state';
import { words } from '../../i18n';
import { statusLooks } from '../../theme';

const OWED = { label: words.stops.owed, icon: 'arrow-undo-outline', tone: 'warning' };
const IN_PART = { label: words.stops.inPart, icon: 'remove-circle', tone: 'warning' };

/** A stop's chip. Neither a check-in by mistake nor a part delivery reads as done. */
export function statusLook(stop) {
  if (isStillOwed(stop)) return OWED;
  return stop.missing.length > 0 ? IN_PART : statusLooks[stop.status];
}
