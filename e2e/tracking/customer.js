// What the tests of the customer's page share.
import { randomUUID } from 'node:crypto';
import { dispatchedDay } from '../../server/testing/day.js';
import { driving } from '../../server/testing/driving.js';

export const PHONE = { width: 375, height: 700 };
export const A_RANGE = /\d:\d\d( [ap]m)? – \d+:\d\d [ap]m/;

export const headline = (page) => page.getByRole('heading', { level: 1 });
export const vanPin = (page) => page.getByRole('img', { name: 'Your driver' });

/** `dispatchedDay`, with each stop's `links` and a `van` that can also report where it is. */
export async function trackedDay(server, options) {
  const day = await dispatchedDay(server, options);
  const details = await Promise.all(day.stops.map(({ id }) => day.admin.get(`/stops/${id}`)));
  const upload = (fields) => day.driver.post('/locations', { routeId: day.route.id, points: [], ...fields });
  const van = {
    ...driving(day.driver, server.clock),
    isAt: ({ lat, lng }) =>
      upload({ points: [{ id: randomUUID(), lat, lng, accuracyM: 5, speedMps: 8, at: server.clock.iso() }] }),
    pause: (paused) => upload({ paused, at: server.clock.iso() }),
  };
  return { ...day, van, links: details.map(({ trackingUrl }) => trackingUrl) };
}

export const between = (a, b, fraction = 0.5) => ({
  lat: a.lat + (b.lat - a.lat) * fraction,
  lng: a.lng + (b.lng - a.lng) * fraction,
});
