// A dispatched day as tracking's tests need it: stops in a known order, and each one's link and inbox at hand.
import { randomUUID } from 'node:crypto';
import { MINUTE } from '@route-manager/core/time';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { httpClient } from '../../testing/client.js';
import { createTestOrg, DEPOT, sampleOrder } from '../../testing/day.js';
import { driving } from '../../testing/driving.js';
import { createFakeMailer } from '../../testing/fake-mailer.js';
import { launchServer } from '../../testing/launch.js';
import { MORNING } from '../../testing/server.js';
import { addDraftPlan, addVans } from './draft.js';
import { openStream } from './stream.js';

/** The point `n` stops up the road that the sample orders lie on: 0 is the depot and 1.5 is between the first two. */
export const along = (n) => ({ lat: DEPOT.lat + 0.005 * n, lng: DEPOT.lng });

/** One server for a whole test file, with a stopped clock. Each day is another org's. */
export function useServer() {
  const shared = { mailer: createFakeMailer() };
  beforeAll(async () => {
    shared.server = await launchServer({ at: MORNING, inMemory: true, mailer: shared.mailer });
  });
  // Routes depart on a whole minute, so from one a test's van is due to leave at once.
  beforeEach(() => {
    const { clock } = shared.server;
    clock.advance(Math.ceil(clock.now() / MINUTE) * MINUTE - clock.now());
  });
  afterAll(() => shared.server.close());
  return shared;
}

/** A driver's calls on one route. */
export function phoneOf(server, session, routeId) {
  const client = { ...httpClient(server.url, session.token), user: session.user };
  const point = (place, fields) => {
    return {
      id: randomUUID(),
      lat: place.lat,
      lng: place.lng,
      accuracyM: 10,
      speedMps: 8,
      at: server.clock.iso(),
      ...fields,
    };
  };
  const upload = (points, fields, headers) =>
    client.send('POST', '/locations', { routeId, points, ...fields }, headers);
  return {
    ...driving(client, server.clock),
    client,
    routeId,
    point,
    upload,
    moveTo: (place, fields) => upload([point(place, fields)]),
    pause: (paused = true, at = server.clock.iso()) => upload([], { paused, at }),
  };
}

/** `vans` holds each van's stops, as a count or a list of order fields. `van` and `stops` are the first van's. */
export async function trackedDay({ server, mailer }, ...vans) {
  const { services, clock, guest } = server;
  const { org, admin, date } = await createTestOrg(server);
  const tag = randomUUID().slice(0, 8);
  let count = 0;
  const order = (fields) => sampleOrder(clock.now(), ++count, { customerEmail: `${count}@${tag}.example`, ...fields });
  const { planId, routes } = await addDraftPlan(services, {
    orgId: org.id,
    date,
    departAt: clock.now(),
    vans: await addVans(services, org.id, vans.length, DEPOT),
    ordersOf: (_van, i) => (Array.isArray(vans[i]) ? vans[i] : Array(vans[i]).fill({})).map(order),
  });
  await admin.post(`/plans/${planId}/dispatch`);

  const paths = new Map();
  async function pathOf({ id }) {
    if (!paths.has(id)) paths.set(id, `/track/${(await admin.get(`/stops/${id}`)).trackingUrl.split('/').at(-1)}`);
    return paths.get(id);
  }
  const phones = routes.map((route) => phoneOf(server, route.session, route.id));
  const inboxOf = (stop) => mailer.messages.filter(({ to }) => to === stop.order.customerEmail);
  const plan = () => admin.get(`/plans/${planId}`);
  return {
    ...{ org, admin, date, planId, routes, phones, order, pathOf, plan },
    van: phones[0],
    stops: routes[0].stops,
    view: async (stop) => guest.get(await pathOf(stop)),
    status: async (stop) => (await guest.send('GET', await pathOf(stop))).status,
    async watch(stop, url = server.url) {
      const stream = await openStream(`${url}${await pathOf(stop)}/stream`);
      onTestFinished(stream.close);
      return stream;
    },
    move: async (stop, routeId, seq) =>
      admin.send('POST', `/stops/${stop.id}/move`, { routeId, seq, planVersion: (await plan()).version }),
    /** Lets `minutes` pass, with a fix from `spot` each minute if there is one, and sends what the clock calls for. */
    async pass(minutes, spot) {
      for (let minute = 0; minute < minutes; minute += spot ? 1 : minutes) {
        clock.advance((spot ? 1 : minutes) * MINUTE);
        if (spot) await phones[0].moveTo(spot);
        await services.jobs.run('review-forecasts');
        await services.mail.drain();
      }
    },
    /** What each of the stop's emails was about, once all that are due have gone. */
    async newsTo(stop) {
      await services.mail.drain();
      return inboxOf(stop).map(({ headers }) => headers['X-Delivery-News']);
    },
    lastEmailTo: (stop) => inboxOf(stop).at(-1),
    /** How many emails each of `stops` has had, once all that are due have gone. */
    async emailCounts(stops) {
      await server.services.mail.drain();
      return stops.map((stop) => inboxOf(stop).length);
    },
  };
}
