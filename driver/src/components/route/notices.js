// Everything that the notice line can say. A notice is `{ tone, icon, title, text }`, with an `action` or `onDismiss`
// where the driver can answer it, and `details` to show once the line is opened.
import { metresInWords } from '@route-manager/core/distance-words';
import { distanceFromDoor, isFarFromDoor } from '@route-manager/core/door-distance';
import { isAtDoor } from '@route-manager/core/driver-stop';
import { isOffDuty } from '@route-manager/core/standing';
import { MINUTE } from '@route-manager/core/time';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { words } from '../../i18n';
import { actions, useDoor, useOutbox, useReloadOffer, useRoutes, useStop, useTimeline, useTracking } from '../../store';
import { formatDate, shortAddress } from '../../utils/format';
import { useTimeText } from '../hooks/useOrgTime';
import { Fact } from '../ui/Fact';
import { SectionTitle } from '../ui/Text';
import { showError } from '../ui/Toast';
import { openBreakOf } from './Break';
import { limitOf, LocationGuide } from './Location';

const orToast = (task) => () => task().catch(showError);

/** A stop's notice lapses with the day of its route. */
const useTodaysStop = (stopId) =>
  useRoutes(({ places, todayRouteId }) => places.get(stopId)?.routeId === todayRouteId && places.get(stopId)?.stop);

function useWithdrawn(shownStopId) {
  const navigation = useNavigation();
  const withdrawn = useRoutes((routes) => routes.withdrawn);
  if (!useTodaysStop(withdrawn?.stopId)) return null;
  const { stopId, name, reason } = withdrawn;
  const what = words.stop.withdrawn[reason];
  if (stopId === shownStopId) return { tone: 'error', text: `${what} ${words.stop.withdrawnAdvice}` };
  const action = { label: words.today.openStop, onPress: () => navigation.navigate('StopDetail', { stopId }) };
  return { tone: 'error', text: `${what} ${words.stop.checkedInThere(name)}`, action };
}

/** The visit is at an address that has been changed, or the phone is far from the door, or was at the outcome. */
function useFarFromDoor(shownStopId) {
  const stop = useStop(useRoutes((routes) => shownStopId ?? routes.checkOutStopId));
  const units = useRoutes(({ org }) => org?.units);
  const isThere = Boolean(stop) && isAtDoor(stop);
  const fix = useTracking((tracking) => isThere && tracking.fix);
  const distance = useTimeline((timeline) => {
    const distanceM = isThere ? timeline && distanceFromDoor(stop.order, fix, timeline.now) : stop?.distanceM;
    return isFarFromDoor({ distanceM }) && metresInWords(distanceM, units);
  });
  if (stop?.oldAddress) return { tone: 'error', text: words.stop.oldAddress(stop) };
  return distance && { icon: 'locate-outline', text: (isThere ? words.stop.far : words.stop.wasFar)(distance) };
}

function changeNotice(change) {
  const details = words.change.lists(change).map(({ title, stops }) => (
    <Fragment key={title}>
      <SectionTitle>{title}</SectionTitle>
      {stops.map(({ stopId, name, address }) => (
        <Fact key={stopId} label={name} value={shortAddress(address)} />
      ))}
    </Fragment>
  ));
  const text = words.change.summary(change);
  const onDismiss = orToast(actions.dismissChange);
  return { tone: 'info', icon: 'swap-vertical', title: words.change.title, text, details, onDismiss };
}

function useBreak() {
  const taken = useRoutes(({ route, todayRouteId }) => route?.id === todayRouteId && openBreakOf(route));
  const dueAt = taken && Date.parse(taken.from) + taken.minutes * MINUTE;
  const time = useTimeText(dueAt);
  const overdue = useTimeline((timeline) => Boolean(taken) && timeline?.now > dueAt + MINUTE);
  const route = useRoutes((routes) => overdue && routes.route);
  const hasLapsed = useTimeline((timeline) => route && isOffDuty(route, { now: timeline?.now }));
  if (!taken || hasLapsed) return null;
  const action = { label: words.rest.end, 'aria-label': words.rest.endNamed, onPress: orToast(actions.endBreak) };
  const state = overdue ? { text: words.rest.overdue(time) } : { tone: 'info', text: words.rest.until(time) };
  return { icon: 'cafe', ...state, action };
}

function useLostRecording() {
  const stop = useTodaysStop(useDoor((door) => door.lostRecording));
  const onDismiss = orToast(() => actions.noteRecording(null));
  return stop && { icon: 'mic-off-outline', text: words.proof.recordingLost(stop.order.customerName), onDismiss };
}

function useOffline() {
  const hasRoute = useRoutes((routes) => Boolean(routes.route));
  const text = useOutbox(({ offline, pending }) => offline && words.offline.banner(pending));
  return hasRoute && text && { icon: 'cloud-offline', text };
}

function useOtherDay() {
  const date = useRoutes(({ route }) => route?.date);
  const today = useRoutes((routes) => routes.today);
  const todayRouteId = useRoutes((routes) => routes.todayRouteId);
  const isPreview = useRoutes(({ route }) => route?.id !== todayRouteId);
  if (!date || (!isPreview && date === today)) return null;
  const say = isPreview && date > today ? words.today.preview : words.today.notToday;
  const back = { label: words.today.backToToday, onPress: orToast(() => actions.showRoute(todayRouteId)) };
  return { tone: 'info', icon: 'calendar-outline', text: say(formatDate(date)), action: isPreview && back };
}

function useReload() {
  const offer = useReloadOffer();
  if (!offer) return {};
  const [text, label] = words.reload[offer.reason];
  return { [offer.reason]: { icon: 'refresh', text, action: { label, onPress: offer.reload } } };
}

// Each hook gives the notices of one kind of screen, the most urgent first, with blanks for those that don't apply.

export function useTaskNotices(stopId) {
  const { storage } = useReload();
  return [storage && { ...storage, tone: 'error' }, useWithdrawn(stopId)];
}

export function useStopNotices(stopId) {
  const change = useRoutes((routes) => routes.change);
  const pickup = useRoutes(({ route }) => !route?.gone && route?.pickups?.[0]);
  return [
    ...useTaskNotices(stopId),
    change && changeNotice(change),
    useFarFromDoor(stopId),
    pickup && { tone: 'info', icon: 'cube-outline', text: words.collect.notice(pickup.vehicleName) },
    useLostRecording(),
    useBreak(),
    useOffline(),
  ];
}

export function useTabNotices() {
  const stopped = useTracking((tracking) => tracking.notice);
  const limit = useTracking(limitOf);
  const { update } = useReload();
  const shared = useStopNotices();
  // No signal needs no answer, so it stays last.
  return [
    ...shared.slice(0, -1),
    useOtherDay(),
    stopped && { text: words.tracking.notices[stopped], onDismiss: orToast(actions.dismissTrackingNotice) },
    update && { ...update, tone: 'info' },
    limit && { icon: 'location-outline', text: words.tracking.limits[limit], details: <LocationGuide /> },
    shared.at(-1),
  ];
}
