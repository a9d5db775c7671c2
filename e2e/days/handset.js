// One of a driver's phones: the app's real store, what its screens show, and a watch on what it sends and is sent.
import { createPhone } from '../sync/support/phone.js';
import { noteArrival } from './world.js';

// What the app may answer to a tap on a screen that has just changed.
const REFUSALS = ['already_checked_in', 'stop_changed', 'no_route'];

export async function createHandset(day, driver) {
  const { stage, world } = day;
  const phone = createPhone(stage.server, { url: stage.url });

  function watch(request, reply) {
    day.replies.push({ driver, url: request.url, status: reply.status, text: String(reply.data) });
    if (!request.url.endsWith('/events')) return reply;
    const { type, at } = JSON.parse(request.data);
    const tap = world.actions.find((each) => each.handset === handset && each.type === type && each.at === at);
    if (tap && (reply.status < 300 || reply.status === 409)) noteArrival(tap, day.now());
    return reply;
  }
  phone.network = (request, send) => {
    request.headers.set('Accept-Encoding', 'identity');
    return send().then((reply) => watch(request, reply));
  };

  const handset = {
    name: `${driver.name}'s ${driver.phones.length > 0 ? 'second ' : ''}phone`,
    driver,
    phone,
    /** When its list was last seen to be the planner's. */
    upToDateAt: day.now(),
    isAlive: () => phone.app.state.alive,
    isSignedIn: () => handset.isAlive() && Boolean(phone.state('session').user),
    isConnected: () => handset.isSignedIn() && phone.online,

    screen() {
      const shown = phone.state('routes');
      const routes = [shown.route, ...shown.otherRoutes].filter(Boolean);
      const stops = phone.allStops();
      const atDoor = stops.find((stop) => stop.status === 'CheckedIn' && !stop.elsewhere);
      return { ...shown, routes, stops, atDoor, routeOf: (stop) => phone.place(stop).routeId };
    },

    /** Records the tap if the app shows it as saved. `listed` is the stop as the screen has it. */
    async tap(words, { listed, ...fields }, press) {
      await day.pause();
      const tap = { at: day.now(), by: driver, handset, sawPlanAt: handset.upToDateAt, ...fields };
      if (listed) {
        const routeId = phone.place(listed)?.routeId;
        Object.assign(tap, { stop: world.stops.get(listed.id), shown: listed.order, routeId });
      }
      tap.routeId ??= handset.screen().todayRouteId;
      world.actions.push(tap);
      const refusal = await press(phone.actions).then(
        (result) => result === false && 'nothing new',
        (error) => (REFUSALS.includes(error.code) ? error.code : Promise.reject(error)),
      );
      if (refusal) world.actions.splice(world.actions.indexOf(tap), 1);
      day.say(`On ${handset.name}${phone.online ? '' : ' (offline)'}: ${words}${refusal ? ` (${refusal})` : ''}`);
      await phone.settle();
      return refusal ? null : tap;
    },

    /** Signing in needs a signal, so it finds one. */
    async open() {
      if (!handset.isAlive()) await phone.launch();
      if (handset.isSignedIn()) return;
      phone.online = true;
      await phone.signIn(driver);
      world.actions.push({ type: 'signIn', at: day.now(), by: driver, handset });
    },
  };
  driver.phones.push(handset);
  await phone.launch();
  await handset.open();
  return handset;
}
