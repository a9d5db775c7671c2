// A valid call to every route, on a day that holds one of everything, for the tests that walk the whole API.
import { randomUUID } from 'node:crypto';
import { PASSWORD, sampleOrder, sampleVehicle } from './day.js';
import { PNG, proofForm } from './driving.js';
import { startDay } from './server.js';

const CSV = 'Name,Address,lat,lng\nIlsa Varnet,4 Rue Grimaldi,43.73,7.42\n';

function inputs({ t, date, plan, route, stops, orders, driver }) {
  const stamp = { id: randomUUID(), at: t.clock.iso() };
  const order = sampleOrder(t.clock.now(), 9, { urgent: true, notes: 'Ring twice' });
  const vehicle = sampleVehicle({ driverId: driver.user.id });
  const user = { email: 'new@example.com', password: PASSWORD, displayName: 'New', role: 'planner' };
  const emailTemplate = { subject: 'Your delivery', body: 'It is on its way.' };
  const fix = { ...stamp, lat: 43.73, lng: 7.41, accuracyM: 5, speedMps: 3 };
  const passkey = { response: { id: 'x', rawId: 'x', type: 'public-key', response: { clientDataJSON: 'e30' } } };
  const outcome = { status: 'Rescheduled', reason: 'other', note: 'By phone', at: stamp.at };
  const settings = {
    name: 'Quay',
    timezone: 'UTC',
    proofPolicy: { photo: true },
    depot: { lat: 1, lng: 2 },
    emailTemplate,
  };
  return {
    'POST /auth/login': { body: { email: driver.email, password: PASSWORD } },
    'POST /auth/password': { body: { currentPassword: 'wrong', newPassword: PASSWORD } },
    'POST /auth/passkeys': { body: passkey },
    'POST /auth/passkey-login': { body: passkey },
    'PATCH /org': { body: { ...settings, customButton: { label: 'Go', urlTemplate: 'https://example.com/{stopId}' } } },
    'POST /org/email-preview': { body: emailTemplate },
    'POST /users': { body: user },
    'PATCH /users/:id': { body: { displayName: 'Renamed' } },
    'POST /vehicles': { body: vehicle },
    'PATCH /vehicles/:id': { body: vehicle },
    'GET /orders': { query: { date, q: 'Customer' } },
    'POST /orders': { body: order },
    'PATCH /orders/:id': { body: order },
    'POST /orders/move': { body: { orderIds: [orders.at(-1).id], date } },
    'POST /orders/cancel': { body: { orderIds: [orders[0].id] } },
    'DELETE /pins': { query: { address: '4 Harbour Road' } },
    'POST /orders/import': {
      query: { date, dateOrder: 'dmy', columns: '{}' },
      body: CSV,
      headers: { 'content-type': 'text/csv' },
    },
    'GET /addresses': { query: { q: '4 Harbour Road' } },
    'POST /plans': { body: { date } },
    'POST /plans/:id/optimize': { body: { timeLimitSec: 1 } },
    'POST /plans/:id/proposals': { body: { orderId: orders[0].id } },
    'POST /plans/:id/insert': { body: { orderId: orders[0].id, routeId: route.id } },
    'POST /plans/:id/hand-over': { body: { vehicleId: route.vehicleId, stopIds: [stops[0].id] } },
    'POST /plans/:id/hand-over/proposals': { body: { vehicleId: route.vehicleId } },
    'PATCH /plans/:id/vehicles/:vehicleId': { body: { offRoad: false, shiftEnd: '23:00', driverId: driver.user.id } },
    'POST /stops/:id/outcome': { body: outcome },
    'POST /stops/outcomes': { body: { ...outcome, stopIds: [stops.at(-1).id] } },
    'POST /stops/seen': { body: { stopIds: [stops[0].id], flags: ['missed'] } },
    'POST /stops/:id/seen': { body: { flags: ['missed'] } },
    'PATCH /simulations/:id': { body: { addVehicles: [vehicle], addOrders: [order], removeOrderIds: [orders[0].id] } },
    'PATCH /routes/:id': { body: { driverId: driver.user.id } },
    'POST /stops/:id/move': { body: { routeId: route.id, seq: 2, planVersion: plan.version } },
    'GET /live': { query: { date } },
    'GET /reports/stops.csv': { query: { from: date, to: date } },
    'DELETE /auth/passkeys': { query: { id: 'x' } },
    'GET /routes': { query: { date } },
    'GET /routes/:id/updates': { query: { sinceVersion: 1 } },
    'POST /receipts': { body: { ids: [stamp.id] } },
    'POST /stops/:id/events': {
      body: {
        ...stamp,
        type: 'outcome',
        status: 'Rescheduled',
        reason: 'other',
        note: 'No',
        proofIds: [],
        routeVersion: 1,
        attempt: 1,
        counter: 1,
      },
    },
    'POST /routes/:id/events': { body: { ...stamp, type: 'later', stopId: stops[0].id, routeVersion: 1, counter: 1 } },
    'POST /proofs': {
      names: true,
      form: true,
      body: { ...stamp, stopId: stops[0].id, kind: 'signature', signerName: 'Edda', attempt: 1, file: PNG },
    },
    'POST /locations': { names: true, body: { routeId: route.id, points: [fix], paused: false, at: stamp.at } },
  };
}

/**
 * Gives the day, and `calls`: for each registered route `{ name, access, params, query, body, names }`, where `names`
 * says that the call names something of this org's.
 */
export async function startSampleCalls(serverOptions) {
  const routes = [];
  const prepare = (app) => app.addHook('onRoute', (route) => route.method !== 'HEAD' && routes.push(route));
  const day = await startDay({}, { ...serverOptions, prepare });
  const { admin, drive, driver, plan, route, stops } = day;
  const [failedEmail] = (await day.detail(stops.at(-1))).notifications;
  await day.t.services.db
    .updateTable('notifications')
    .set({ status: 'failed' })
    .where('id', '=', failedEmail.id)
    .execute();
  const things = {
    users: driver.user.id,
    vehicles: route.vehicle.id,
    orders: stops[0].orderId,
    plans: plan.id,
    simulations: (await admin.post(`/plans/${plan.id}/simulations`)).id,
    routes: route.id,
    stops: stops[0].id,
    proofs: (await drive.prove(stops[0], { kind: 'photo', file: PNG })).body.proof.id,
    notifications: failedEmail.id,
    track: (await day.detail(stops[0])).trackingUrl.split('/').at(-1),
  };

  const given = inputs(day);
  const calls = routes.map(({ method, url, config }) => {
    const slots = [...url.matchAll(/([^/]*)\/(:\w+|\*)/g)];
    const params = Object.fromEntries(slots.map(([, noun, slot]) => [slot, things[noun] ?? '1']));
    const name = `${method} ${url}`;
    return { name, method, url, access: config.access, params, names: slots.length > 0, ...given[name] };
  });
  return { ...day, calls };
}

const inUrl = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed());

/** Sends a call and gives its status. A reply that never ends, such as an event stream, is left unread. */
export async function statusOf(client, { method, url, params, query = {}, body, form, headers }) {
  const path = url.replace(/:\w+|\*/g, (slot) => inUrl(params[slot]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
  const response = await client.open(method, `${path}?${search.join('&')}`, form ? proofForm(body) : body, headers);
  await response.body?.cancel();
  return response.status;
}
