// Just enough of the server for tests of screens: it signs anyone in, gives one route, and takes or refuses what is
// sent. The browser tests are the ones that talk to the real server.
import { NOTHING_SAID, saidAfter } from '@route-manager/core/said';
import { changesFrom, UNTOUCHED } from '@route-manager/core/stop-state';
import { DAY, HOUR, toIso } from '@route-manager/core/time';
import { AxiosError } from 'axios';

export const NOW = Date.parse('2027-03-18T09:00:00Z');

const stopNumbered = (seq) => ({
  ...UNTOUCHED,
  id: `stop-${seq}`,
  routeId: 'route-1',
  seq,
  number: seq,
  attempt: 1,
  revision: 0,
  elsewhere: false,
  plannedArrival: toIso(NOW + seq * HOUR),
  etaAt: toIso(NOW + seq * HOUR),
  order: {
    customerName: `Customer ${seq}`,
    address: `${seq} Harbour Road (rear)`,
    lat: 43 + seq / 100,
    lng: 7.5,
    windowStart: toIso(NOW),
    windowEnd: toIso(NOW + 8 * HOUR),
    serviceMin: 5,
    barcodes: [`A${seq}`, `B${seq}`],
  },
});

// Changes that a test can make to the route before the app fetches it.
export const served = (stop) =>
  Object.assign(stop, { status: 'Completed', checkInAt: toIso(NOW), outcomeAt: toIso(NOW), checkOutAt: toIso(NOW) });
export const makeFlats = ({ stops }, count) => stops.slice(0, count).forEach(({ order }) => (order.lat = 43.01));
export const handedOver = (stop) =>
  (stop.collectFrom = { id: 'collection-1', lat: 43.2, lng: 7.6, vehicleId: 'van-2', vehicleName: 'Van 2' });
export const tomorrows = (route) => ({
  ...route,
  id: 'route-2',
  date: '2027-03-19',
  shiftStartAt: toIso(NOW + DAY),
  departAt: toIso(NOW + DAY),
  shiftEndAt: toIso(NOW + DAY + 9 * HOUR),
  stops: [{ ...stopNumbered(7), routeId: 'route-2' }],
});

export function createScriptedServer() {
  const user = { id: `driver-${Math.random()}`, role: 'driver', displayName: 'Sam Rivera', email: 'sam@example.com' };
  const org = { name: 'Quay Vans', utcOffsets: [{ from: toIso(0), minutes: 0 }], proofPolicy: {}, customButton: null };
  const route = {
    id: 'route-1',
    date: '2027-03-18',
    version: 1,
    driverId: user.id,
    vehicle: { name: 'Van 1' },
    depot: { lat: 43, lng: 7.4 },
    shiftStartAt: toIso(NOW),
    said: NOTHING_SAID,
    departAt: toIso(NOW),
    shiftEndAt: toIso(NOW + 9 * HOUR),
    distanceKm: 12,
    durationMin: 95,
    etas: [],
    stops: [1, 2, 3, 4, 5, 6].map(stopNumbered),
  };
  const server = { org, route, routes: [route], online: true, refusal: null, events: [], answer };

  function hear(event) {
    server.events.push(event);
    route.said = { ...saidAfter(route, event), revision: route.said.revision + 1 };
    return route.said;
  }

  function takeEvent(stopId, event) {
    if (server.refusal) return { status: 422, data: { error: server.refusal } };
    const stop = server.routes.flatMap(({ stops }) => stops).find(({ id }) => id === stopId);
    Object.assign(stop, changesFrom(stop, { ...event, driverId: user.id }), { revision: stop.revision + 1 });
    return { data: { stop, said: hear({ ...event, stopId }) } };
  }

  function replyTo({ url, data }) {
    if (url === '/auth/login') return { data: { token: 'token', user } };
    if (url === '/auth/logout') return { data: {} };
    if (url === '/receipts') return { data: { missing: [] } };
    if (url === '/routes') return { data: { routes: server.routes, org } };
    if (url.endsWith('/updates'))
      return { data: { version: route.version, said: route.said, etas: [], route: null, org } };
    if (url === `/routes/${route.id}/events`) return { data: { said: hear(JSON.parse(data)), version: route.version } };
    if (url.endsWith('/events')) return takeEvent(url.split('/')[2], JSON.parse(data));
    return null;
  }

  /** An axios adapter. A call that the script does not know is left waiting. */
  function answer(request) {
    if (!server.online && request.url !== '/auth/login') return Promise.reject(new AxiosError('Network Error'));
    const reply = replyTo(request);
    return new Promise(
      (resolve) => reply && resolve({ status: 200, headers: {}, ...JSON.parse(JSON.stringify(reply)) }),
    );
  }

  return server;
}
