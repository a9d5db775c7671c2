// What a driver does, on the phone in their hand. They go by what its screen shows.
import { randomUUID } from 'node:crypto';
import { distanceM } from '@route-manager/core/geo';
import { SECOND } from '@route-manager/core/time';
import { createHandset } from '../handset.js';
import { choose, MISTAKE, noteArrival, isAtDepot } from '../world.js';

const SPEED_MPS = 9;

const orderOf = (day, listed) => day.world.stops.get(listed.id).order;
const pendingOn = (route) => route?.stops.filter(({ status }) => status === 'Pending') ?? [];
const routeOf = (handset, listed) => handset.screen().routes.find(({ id }) => id === handset.screen().routeOf(listed));
const vanOf = (day, route) => day.world.vans.find(({ id }) => id === route?.vehicleId);

/** Half of all commands fall to one driver, so that they collide. The third joins in once they have been given work. */
export function driverFor({ world }, which) {
  const [ana, ben, spare] = world.drivers;
  return choose([ana, ana, ben, spare.mayKnow.size > 0 ? spare : ben], which);
}

export async function phoneInHand(day, driver) {
  driver.inHand ??= await createHandset(day, driver);
  if (!driver.inHand.isSignedIn()) day.say(`${driver.name} opens the app on ${driver.inHand.name}, and is signed in`);
  await driver.inHand.open();
  return driver.inHand;
}

/** Each date's route starts at the depot, which loads the van by the planner's list, and with what another is to collect from it. */
async function load(day, van) {
  for (const listed of day.views.listed.values()) {
    const stop = day.world.stops.get(listed.id);
    if (stop.isWithdrawn || !isAtDepot(stop.order.parcel)) continue;
    const holder = vanOf(day, (await day.views.detail(stop)).collectFrom);
    if (listed.route.vehicle.id === van.id || holder === van) stop.order.parcel = holder ?? van;
  }
}

async function driveTo(day, { driver }, route, { lat, lng }, speedMps = 0) {
  const van = vanOf(day, route);
  if (!van.outOn.has(route.date)) await load(day, van);
  // A route is not under way before its day, so a van that goes out then comes back to start it.
  const listed = [...day.views.listed.values()].find((each) => each.route.id === route.id);
  if (listed?.route.phase !== 'not_due') van.outOn.add(route.date);
  day.pause(Math.ceil(distanceM(van.spot, { lat, lng }) / SPEED_MPS) * SECOND);
  van.spot = { lat, lng };
  await sendFix(day, driver, van.spot, speedMps);
}

async function sendFix(day, driver, spot, speedMps) {
  for (const handset of driver.phones.filter(({ phone }) => phone.app.state.alive && phone.hardware.gpsRunning)) {
    day.world.actions.push({ type: 'fix', at: day.now(), by: driver, handset, spot });
    await handset.phone.fixes({ ...spot, speedMps });
  }
}

async function collect(day, handset, route, { collectFrom }) {
  if (!collectFrom || route.said.collected.some(({ id }) => id === collectFrom.id)) return;
  const [van, holder] = [route, collectFrom].map((each) => vanOf(day, each));
  await driveTo(day, handset, route, collectFrom);
  for (const listed of route.stops.filter((each) => each.collectFrom?.id === collectFrom.id)) {
    const order = orderOf(day, listed);
    if (order.parcel === holder || (isAtDepot(order.parcel) && !holder?.outOn.has(route.date))) order.parcel = van;
  }
  const tap = { type: 'collected', routeId: route.id };
  await handset.tap(`collects from ${collectFrom.vehicleName}`, tap, (app) => app.collected(collectFrom.id));
}

async function checkIn(day, handset, listed) {
  const route = routeOf(handset, listed);
  const van = vanOf(day, route);
  await collect(day, handset, route, listed);
  await driveTo(day, handset, route, listed.order);
  const shown = handset.phone.place(listed)?.stop;
  if (shown?.status !== 'Pending') return;
  const words = `checks in for ${orderOf(day, shown).name} at ${shown.order.address}`;
  await handset.tap(words, { type: 'checkin', listed: shown, van }, (app) =>
    app.checkIn(shown.id, { confirmed: true }),
  );
}

/** Nobody delivers a parcel that is not in their van. */
export async function giveOutcome(day, handset, pick) {
  const listed = handset.screen().atDoor;
  if (!listed) return;
  const order = orderOf(day, listed);
  const van = vanOf(day, routeOf(handset, listed));
  const wish = choose([null, null, null, null, 'nobody_home', 'wrong_address', MISTAKE], pick);
  const reason = wish ?? (order.parcel === van ? null : 'missing_parcel');
  const tap = { type: 'outcome', listed, van, status: reason ? 'Rescheduled' : 'Completed', reason };
  const saved = await handset.tap(`${order.name} is ${tap.status}${reason ? `, ${reason}` : ''}`, tap, (app) =>
    reason ? app.reschedule(listed.id, { reason }) : app.complete(listed.id, { confirmed: true }),
  );
  if (saved && !reason) order.parcel = 'customer';
}

export async function checkOut(day, handset) {
  const listed = handset.screen().stops.find(({ id }) => id === handset.screen().checkOutStopId);
  if (!listed) return;
  const words = `checks out of ${orderOf(day, listed).name}`;
  await handset.tap(words, { type: 'checkout', listed }, (app) => app.checkOut(listed.id));
}

/** Usually the stop that the app points to. */
function stopToVisit(handset, pick) {
  const { route, nextStopId } = handset.screen();
  const pending = pendingOn(route);
  return (pick % 4 > 0 && pending.find(({ id }) => id === nextStopId)) || choose(pending, pick >> 2);
}

async function arrive(day, handset, pick) {
  const listed = !handset.screen().atDoor && stopToVisit(handset, pick);
  if (listed) await checkIn(day, handset, listed);
}

/** The rest of a visit, or a whole one. One check-out in five is forgotten. */
async function serve(day, handset, pick) {
  await arrive(day, handset, pick);
  await giveOutcome(day, handset, pick);
  if (pick % 5 > 0) await checkOut(day, handset);
}

/** What a phone that kept an old route would send: a scan, whose reply is the stop, or days later a delivery. */
async function reportOnFormerStop(day, { which, pick }) {
  const stops = [...day.world.stops.values()];
  const pairs = stops.flatMap((stop) => stop.drivers.filter((by) => by !== stop.driver).map((by) => ({ stop, by })));
  if (pairs.length === 0) return;
  const { stop, by } = choose(pairs, which);
  const client = await day.stage.signIn(by);
  day.pause();
  const isLate = day.today() > stop.date && pick % 3 > 0;
  const event = { at: day.now(), ...(isLate ? { type: 'outcome', status: 'Completed' } : { type: 'scan', code: 'X' }) };
  day.say(`${by.name}, who no longer has ${stop.order.name}, reads its day and sends ${event.status ?? 'a scan'}`);
  const replies = [
    await client.send('GET', `/routes?date=${stop.date}`),
    await client.send('POST', `/stops/${stop.id}/events`, { id: randomUUID(), ...event }),
  ];
  day.replies.push(...replies.map(({ status, body }) => ({ driver: by, status, text: JSON.stringify(body) })));
  day.touched.add(stop.order);
  if (!isLate) return;
  day.world.actions.push({ ...event, stop, by });
  noteArrival(day.world.actions.at(-1), day.now());
}

export const onPhone =
  (run) =>
  async (day, { which, pick }) =>
    run(day, await phoneInHand(day, driverFor(day, which)), pick);

const onPending = (run) =>
  onPhone((day, handset, pick) => {
    const listed = stopToVisit(handset, pick);
    return listed && run(handset, listed, orderOf(day, listed).name);
  });

const navigate = (handset, listed, name) =>
  handset.tap(`Navigate to ${name}`, { type: 'heading', listed }, (app) => app.headFor(listed.id));

export const DRIVER = {
  serve: [16, onPhone(serve)],
  arrive: [6, onPhone(arrive)],
  checkOut: [1, onPhone(checkOut)],

  later: [
    4,
    onPending((handset, listed, name) => {
      if (routeOf(handset, listed).said.putOff.includes(listed.id)) return;
      return handset.tap(`Later for ${name}`, { type: 'later', listed }, (app) => app.putOff(listed.id));
    }),
  ],
  navigate: [2, onPending(navigate)],
  takeBreak: [3, onPhone((_day, handset) => handset.tap('a break', { type: 'break' }, (app) => app.startBreak(30)))],
  endBreak: [1, onPhone((_day, handset) => handset.tap('End break', { type: 'break_end' }, (app) => app.endBreak()))],

  switchTracking: [
    3,
    onPhone((_day, handset) => {
      const on = !handset.phone.state('tracking').on;
      return handset.tap(on ? 'Start' : 'Pause', { type: on ? 'start' : 'pause' }, (app) => app.setTracking(on));
    }),
  ],

  driveOn: [
    2,
    onPhone(async (day, handset, pick) => {
      const listed = !handset.screen().atDoor && stopToVisit(handset, 1);
      if (!listed) return;
      const route = routeOf(handset, listed);
      const van = vanOf(day, route);
      // A van that sets off with no tap and no GPS leaves no record that anybody could plan by.
      if (!van.outOn.has(route.date)) await navigate(handset, listed, orderOf(day, listed).name);
      const along = (axis) => van.spot[axis] + (listed.order[axis] - van.spot[axis]) * choose([0.1, 0.5, 0.9], pick);
      await driveTo(day, handset, route, { lat: along('lat'), lng: along('lng') }, SPEED_MPS);
      day.say(`${handset.driver.name} drives towards ${orderOf(day, listed).name}`);
    }),
  ],

  showOtherRoute: [
    2,
    onPhone(async (day, handset, pick) => {
      const route = choose(handset.screen().otherRoutes, pick);
      if (!route) return;
      day.say(`On ${handset.name}: opens ${route.vehicle.name}'s route of ${route.date}`);
      await handset.phone.actions.showRoute(route.id);
    }),
  ],

  reportOnFormerStop: [3, reportOnFormerStop],
};
