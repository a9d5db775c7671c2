// 4, for the driver: a phone that has sent everything shows what Live does, announces each change to it, tracks only
// when it should, and learns nothing of orders that have left it.
import { MINUTE } from '@route-manager/core/time';
import { expectSame, expectThat } from '../fault.js';
import { arrived, dateOf, housesIn, isToDo, isWithin } from '../world.js';

const pendingIn = (stops) => stops.filter(({ status }) => status === 'Pending');
const hasSentAll = (handset) => handset.isConnected() && handset.phone.state('outbox').pending === 0;

function checkRoute({ world }, handset, route) {
  const { routes, route: inFront, nextStopId, checkedInStopId } = handset.screen();
  const nameOf = (id) => world.stops.get(id)?.order.name;
  const about = `${route.vehicle.name} on ${handset.name}`;
  const shown = routes.find(({ id }) => id === route.id);
  expectThat(shown, "a phone has each of its driver's routes of today", about);

  // A visit to a stop that has since gone to another van may stay on the phone that made it.
  const isHere = (stop) => isToDo(stop) || route.stops.some(({ id }) => id === stop.id);
  const outline = (stops) => stops.map(({ id, number, status, order }) => [nameOf(id), number, status, order.address]);
  expectSame(
    outline(shown.stops.filter(isHere)),
    outline(route.stops),
    'a phone lists the stops that Live does',
    about,
  );
  const isLeaving = shown.stops.some((stop) => !isHere(stop) && !stop.checkOutAt);
  expectSame(
    shown.finished,
    Boolean(route.finishedAt) && !isLeaving,
    'a phone and Live agree on whether a route is finished',
    about,
  );
  const waiting = pendingIn(shown.stops).filter(({ id }) => id !== shown.said.heading?.stopId);
  const putOff = shown.said.putOff.filter((id) => waiting.some((stop) => stop.id === id));
  expectSame(putOff.map(nameOf), route.putOff.map(nameOf), 'a phone and Live agree on what is put off', about);
  if (/not_due|over/.test(route.phase)) return;

  const isOnBreak = shown.said.breaks.some(({ endedAt }) => !endedAt);
  expectSame(isOnBreak, Boolean(route.breakUntil), 'a phone and Live agree on a break', about);
  if (shown !== inFront) return;
  expectSame(
    nameOf(checkedInStopId ?? nextStopId),
    nameOf(route.upcoming[0]),
    'a phone and Live agree on the next stop',
    about,
  );
  for (const { id, etaAt } of pendingIn(route.stops).filter((stop) => stop.etaAt)) {
    const onPhone = handset.phone.state('etas').byStop[id];
    const isClose = isWithin(MINUTE, onPhone, etaAt);
    expectThat(isClose, 'a phone and Live agree on each ETA', { about, order: nameOf(id), onPhone, etaAt });
  }
}

function checkRoutes(day, handset) {
  const { world, views } = day;
  const { driver } = handset;
  const { routes, stops } = handset.screen();
  const theirs = views.routes.filter((route) => route.driver.id === driver.id);
  for (const route of theirs) if (route.date === views.today && route.stops.length > 0) checkRoute(day, handset, route);

  const strays = pendingIn(routes.flatMap((route) => route.stops)).map(({ id }) => world.stops.get(id));
  const names = strays.filter((stop) => stop.driver !== driver).map(({ order }) => order.name);
  expectSame(names, [], 'a phone sends its driver to no stop that has left them', handset.name);

  for (const listed of views.listed.values()) {
    const visit = arrived(world, ({ stop, at }) => stop?.id === listed.id && at === listed.outcomeAt).at(-1);
    const isTheirs = visit?.by === driver && visit.routeId === listed.route.id && !isToDo(listed);
    if (!isTheirs || listed.route.date !== views.today) continue;
    const onPhone = stops.find(({ id }) => id === listed.id);
    expectSame(
      onPhone?.status,
      listed.status,
      "a driver keeps the day's visits, whoever has the route now",
      visit.stop.order.name,
    );
    const isSilent =
      listed.flags.includes('old_address') && visit.shown.address !== visit.addressOnArrival && !onPhone.oldAddress;
    expectThat(!isSilent, 'a driver is told of a visit to an old address', visit.stop.order.name);
  }
}

const glanceAt = ({ routes, route, nextStopId, stops, today }) => ({
  today,
  routeIds: routes.filter(({ date }) => date === today).map(({ id }) => id),
  openIds: routes.filter((each) => each.date === today && pendingIn(each.stops).length > 0).map(({ id }) => id),
  inFront: route?.id,
  isUnderWay: route?.stops.some(({ driverId }) => driverId === route.driverId),
  nextStopId,
  stops: new Map(stops.map((stop) => [stop.id, stop])),
  pending: pendingIn(route?.stops ?? []),
});

/** What has changed on the screen since the last step, and was not the driver's own doing. */
function newsOn({ world, before }, handset, was, is) {
  if (was.routeIds.length > 0 && is.openIds.some((id) => !was.routeIds.includes(id))) return 'a second route';
  if (was.inFront !== is.inFront) return null;
  if (was.pending.some(({ id }) => !is.stops.has(id))) return 'a stop has gone';
  if (is.pending.some(({ id }) => !was.stops.has(id))) return 'a new stop';
  const detailsOf = ({ order }) => `${order.address} ${order.windowStart}`;
  if (is.pending.some((stop) => detailsOf(stop) !== detailsOf(was.stops.get(stop.id))))
    return 'a new address or window';

  const isRecent = ({ at, arrivedAt }) => at > before.at || arrivedAt > was.upToDateAt;
  if (world.actions.some((action) => action.by === handset.driver && isRecent(action))) return null;
  const isStillPending = is.pending.some(({ id }) => id === was.nextStopId);
  return isStillPending && was.nextStopId !== is.nextStopId ? 'another next stop' : null;
}

async function checkBanner(day, handset) {
  const glances = (day.memory.glances ??= new Map());
  const was = glances.get(handset);
  glances.delete(handset);
  if (!handset.isSignedIn()) return;
  const screen = handset.screen();
  const is = { ...glanceAt(screen), upToDateAt: handset.upToDateAt, user: handset.phone.state('session').user };
  const news = was?.today === is.today && was.user === is.user && newsOn(day, handset, was, is);
  expectThat(!news || screen.change, "a planner's change raises a banner", { phone: handset.name, news });
  const isDisplaced =
    news === 'a second route' &&
    was.isUnderWay &&
    was.pending.some(({ id }) => is.stops.get(id)?.status === 'Pending' && screen.routeOf({ id }) === was.inFront);
  expectThat(!isDisplaced || is.inFront === was.inFront, 'a second route follows the one under way', handset.name);
  while (handset.screen().change) await handset.phone.actions.dismissChange();
  glances.set(handset, is);
}

function checkTracking({ world, views }, handset) {
  const { driver, phone } = handset;
  const { on } = phone.state('tracking');
  expectSame(phone.hardware.gpsRunning, on, 'GPS runs just while the switch reads On', handset.name);
  if (!on) return;

  const own = world.actions.filter((action) => action.handset === handset);
  const begun = own.findLast(({ type }) => /^(start|checkin|signIn)$/.test(type));
  expectThat(begun.type !== 'signIn', 'only Start or a check-in starts GPS', handset.name);
  const switched = own.findLast(({ type }) => /^(start|pause)$/.test(type));
  const isPaused = switched?.type === 'pause' && dateOf(switched.at) === views.today;
  expectThat(!isPaused, 'a check-in never overrides Pause', handset.name);
  const { stops, checkOutStopId, routes, todayRouteId } = handset.screen();
  const hasWork =
    checkOutStopId ||
    stops.some((stop) => isToDo(stop) || !stop.checkOutAt) ||
    routes.some(({ finished }) => !finished);
  expectThat(hasWork, 'GPS stops after the last check-out', handset.name);
  expectThat(dateOf(begun.at) === views.today, 'nobody is tracked overnight', handset.name);

  const fix = own.findLast(({ type, at }) => type === 'fix' && at > (switched?.at ?? ''));
  const route = views.routes.find(({ id, position }) => id === todayRouteId && position && position.at === fix?.at);
  const isPausedSince = world.actions.some(
    ({ type, by, at }) => type === 'pause' && by === driver && at > (switched?.at ?? ''),
  );
  if (!route || !hasSentAll(handset) || route.finishedAt || isPausedSince) return;
  expectThat(!route.paused, "only a driver's tap is a Pause", handset.name);
}

function checkPause({ world, views }, driver) {
  const switched = world.actions.findLast(({ type, by }) => by === driver && /^(start|pause|checkin)$/.test(type));
  if (switched?.type !== 'pause' || !driver.phones.every(hasSentAll)) return;
  const theirs = views.routes.filter((route) => route.driver.id === driver.id);
  const isShown = theirs.some(({ paused }) => paused) || !theirs.some(({ id }) => id === switched.routeId);
  expectThat(isShown, 'a Pause reaches Live', driver.name);
}

function checkReplies({ replies }) {
  for (const { driver, text, url } of replies) {
    const leaked = housesIn(text).filter((house) => !driver.mayKnow.has(house));
    expectSame(leaked, [], 'a driver learns nothing newer of an order that has left them', {
      driver: driver.name,
      url,
    });
  }
}

export async function phonesAgree(day) {
  checkReplies(day);
  for (const handset of day.handsets()) {
    await checkBanner(day, handset);
    if (handset.isAlive()) checkTracking(day, handset);
    // At a door, the phone holds updates back.
    if (!hasSentAll(handset) || handset.screen().atDoor) continue;
    handset.upToDateAt = day.views.at;
    if (handset.phone.state('outbox').refused.length === 0) checkRoutes(day, handset);
  }
  for (const driver of day.world.drivers) checkPause(day, driver);
}
