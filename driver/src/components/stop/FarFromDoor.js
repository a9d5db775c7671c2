import { metresInWords } from '@route-manager/core/distance-words';
import { distanceFromDoor, isFarFromDoor } from '@route-manager/core/door-distance';
import { words } from '../../i18n';
import { useRoutes, useTimeline, useTracking } from '../../store';
import { Notice } from '../ui/Notice';

/** A line when the phone is far from the door of the stop that it is checked in at, or was at the outcome. */
export function FarFromDoor({ stop }) {
  const units = useRoutes(({ org }) => org?.units);
  const fix = useTracking((tracking) => tracking.fix);
  const isThere = stop.status === 'CheckedIn' && !stop.elsewhere;
  const distance = useTimeline((timeline) => {
    const distanceM = isThere ? timeline && distanceFromDoor(stop.order, fix, timeline.now) : stop.distanceM;
    return isFarFromDoor({ distanceM }) && metresInWords(distanceM, units);
  });
  const say = isThere ? words.stop.far : words.stop.wasFar;
  return distance && <Notice icon="locate-outline" text={say(distance)} pinned />;
}
