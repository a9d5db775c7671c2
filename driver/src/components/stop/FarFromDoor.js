import { metresInWords } from '@route-manager/core/distance-words';
import { distanceFromDoor, isFarFromDoor } from '@route-manager/core/door-distance';
import { isAtDoor } from '@route-manager/core/driver-stop';
import { words } from '../../i18n';
import { useRoutes, useTimeline, useTracking } from '../../store';
import { Notice } from '../ui/Notice';

/** A line when the visit is at an address that has been changed, or the phone is far from the door, or was at the outcome. */
export function FarFromDoor({ stop }) {
  const units = useRoutes(({ org }) => org?.units);
  const fix = useTracking((tracking) => tracking.fix);
  const isThere = isAtDoor(stop);
  const distance = useTimeline((timeline) => {
    const distanceM = isThere ? timeline && distanceFromDoor(stop.order, fix, timeline.now) : stop.distanceM;
    return isFarFromDoor({ distanceM }) && metresInWords(distanceM, units);
  });
  if (stop.oldAddress) return <Notice tone="error" text={words.stop.oldAddress(stop)} pinned />;
  const say = isThere ? words.stop.far : words.stop.wasFar;
  return distance && <Notice icon="locate-outline" text={say(distance)} pinned />;
}
