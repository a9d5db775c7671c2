// What can happen on a bad day. fast-check draws a list of these steps, and each is carried out on the running day.
// A `pick` chooses among whatever is there at the time, so every step is possible in every state.
import { randomUUID } from 'node:crypto';
import { nextStep } from '@route-manager/core/driver-stop';
import { HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import fc from 'fast-check';
import { NEVER } from '../../../driver/src/store/testing/fake-device.js';
import { DEPOT, sampleOrder } from '../../../server/testing/day.js';
import { PNG } from '../../../server/testing/driving.js';
import { answer, loginPage, lose, loseReply, SIGNATURE } from './phone.js';

const CLOCK_ERRORS = [0, 0, 3 * HOUR, -26 * HOUR];

const refusal = (status, code) => answer(status, { error: { code, message: 'Try again later.' } });
const choose = (list, pick) => list[pick % list.length];

/** `later(task)` runs a task a few steps from now. */
export const FAULTS = {
  lose,
  loseReply,
  loginPage,
  serverError: refusal(500, 'internal'),
  badGateway: answer(502, '<html>Bad gateway</html>'),
  tooMany: refusal(429, 'too_many'),
  errorAfterCommit: (request, send) => send().then(() => refusal(503, 'unavailable')(request)),
  duplicate: (_request, send) => Promise.all([send(), send()]).then(([, second]) => second),
  hang: () => NEVER,
  arriveLate(request, send, later) {
    later(() => Promise.allSettled([send()]));
    return lose(request);
  },
  replyLate: (_request, send, later) =>
    send().then((reply) => ({ ...reply, heldUntil: new Promise((go) => later(go)) })),
};

function workAtDoor(van, stop, pick) {
  const { actions, phone } = van;
  const unique = randomUUID();
  const bytes = Buffer.concat([PNG, Buffer.from(unique)]);
  const prove = (input, content) =>
    van.act({ type: input.kind, stop, content }, () => actions.addProof(stop.id, input));
  const complete = () => van.act({ type: 'Completed', stop }, () => actions.complete(stop.id, { confirmed: true }));
  const svg = SIGNATURE.replace('40', pick);
  const options = [
    complete,
    complete,
    complete,
    () => van.act({ type: 'Rescheduled', stop }, () => actions.reschedule(stop.id, { reason: 'nobody_home' })),
    () => van.act({ type: 'scan', stop, content: unique }, () => actions.scan(stop.id, unique)),
    () => prove(phone.photo(bytes), bytes.toString('latin1')),
    () => prove({ kind: 'note', text: unique }, unique),
    () => prove({ kind: 'signature', signerName: 'Ana', svg }, svg),
    () => van.removeProof(stop, choose(phone.place(stop).visit.proofs, pick)),
  ];
  return choose(options, pick)();
}

/** The driver's next tap. Some check-outs are forgotten, and some stops are taken out of sequence. */
export async function work(van, pick) {
  await van.getReady();
  if (!van.isSignedIn()) return;
  const at = (step) => van.phone.allStops().filter((stop) => nextStep(stop) === step);
  const [atDoor] = at('outcome');
  const [served] = at('checkOut');
  const next = pick % 3 === 0 ? choose(at('checkIn'), Math.floor(pick / 3)) : at('checkIn')[0];
  if (atDoor) await workAtDoor(van, atDoor, pick);
  else if (served && pick % 5 !== 4)
    await van.act({ type: 'checkout', stop: served }, () => van.actions.checkOut(served.id));
  else if (next)
    await van.act({ type: 'checkin', stop: next }, () => van.actions.checkIn(next.id, { confirmed: true }));
}

/** The driver says something about their route. */
function say(van, pick) {
  const route = van.isSignedIn() && van.phone.state('routes').route;
  if (!route) return;
  const { actions } = van;
  const open = route.stops.filter(({ id, status }) => status === 'Pending' && !route.said.putOff.includes(id));
  const stop = choose(open, pick >> 2);
  const options = [
    () => stop && van.act({ type: 'heading', stop }, () => actions.headFor(stop.id)),
    () => stop && van.act({ type: 'later', stop }, () => actions.putOff(stop.id)),
    () => van.act({ type: 'break' }, () => actions.startBreak(30)),
    () => van.act({ type: 'break_end' }, () => actions.endBreak()),
  ];
  return choose(options, pick)();
}

// The planner may be refused, as when the stop has been begun, but never with a server error.
async function plannerEdit(day, pick, edit) {
  const plan = await day.admin.get(`/plans/${day.plan.id}`);
  const stops = plan.routes.flatMap((route) => route.stops);
  const [method, path, body] = await edit({ plan, stops, stop: choose(stops, pick) });
  const reply = await day.admin.send(method, path, body);
  if (reply.status >= 500) throw new Error(`${method} ${path} gave ${reply.status}`);
  if (reply.status < 300) day.tally('planner edits');
}

const byPlanner = (edit) => (day, _van, pick) => plannerEdit(day, pick, (seen) => edit({ ...seen, day, pick }));
const NOTHING = ['GET', '/health'];

const STEPS = {
  work: [40, (_day, van, pick) => work(van, pick)],
  say: [8, (_day, van, pick) => say(van, pick)],
  setClock: [3, (_day, van, pick) => van.setClock(choose(CLOCK_ERRORS, pick))],
  backUp: [2, (day) => day.backUp()],
  restore: [1, (day) => day.restore()],
  move: [4, (_day, van, pick) => van.report({ lat: DEPOT.lat + pick / 1000, lng: DEPOT.lng })],
  signal: [5, (_day, van, pick) => (pick % 2 ? van.phone.reconnect() : (van.phone.online = false))],
  faults: [8, (_day, van, _pick, faults) => van.faults.push(...faults)],
  killAtWrite: [5, (_day, van, pick) => (van.phone.hardware.writesUntilKill = pick % 6)],
  diskFull: [2, (_day, van, pick) => van.setDisk({ diskFull: pick % 2 === 0, failedRowsLinger: pick % 4 === 0 })],
  expireSession: [1, (day, van) => day.endSessionsOf(van.driver)],
  lendPhone: [1, (day, van) => van.lendTo(day.stranger)],
  wait: [8, (day, _van, pick) => day.wait(choose([15 * SECOND, 15 * SECOND, MINUTE, 16 * MINUTE], pick))],
  restartServer: [1, (day, _van, pick) => pick % 2 && day.restartServer()],
  moveStop: [
    5,
    byPlanner(({ plan, stop, pick }) => {
      const to = { routeId: choose(plan.routes, pick >> 3).id, seq: 1 + (pick % 3), planVersion: plan.version };
      return stop ? ['POST', `/stops/${stop.id}/move`, to] : NOTHING;
    }),
  ],
  cancel: [2, byPlanner(({ stop }) => (stop ? ['DELETE', `/orders/${stop.orderId}`] : NOTHING))],
  editAddress: [
    2,
    byPlanner(({ stop, pick }) => {
      const place = { address: `${pick} Mill Lane`, lat: DEPOT.lat, lng: DEPOT.lng + pick / 1e5 };
      return stop ? ['PATCH', `/orders/${stop.orderId}`, place] : NOTHING;
    }),
  ],
  reopen: [
    4,
    byPlanner(({ stops, pick }) => {
      const stop = choose(
        stops.filter(({ status }) => status !== 'Pending'),
        pick,
      );
      return stop ? ['POST', `/stops/${stop.id}/reopen`] : NOTHING;
    }),
  ],
  handOverRoute: [
    1,
    byPlanner(({ day, plan, pick }) => {
      const driverId = choose(day.drivers, pick >> 3).user.id;
      return ['PATCH', `/routes/${choose(plan.routes, pick).id}`, { driverId }];
    }),
  ],
  insert: [
    1,
    byPlanner(async ({ day, plan, pick }) => {
      const order = await day.admin.post('/orders', sampleOrder(day.server.clock.now(), pick % 20, { load: 0 }));
      return ['POST', `/plans/${plan.id}/insert`, { orderId: order.id }];
    }),
  ],
};

export const runStep = (day, { kind, van, pick, faults }) => STEPS[kind][1](day, day.vans[van], pick, faults);

const stepOf = (kind) =>
  fc.record({
    kind: fc.constant(kind),
    van: fc.nat(1),
    pick: fc.noBias(fc.nat(999)),
    ...(kind === 'faults' && {
      faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { minLength: 1, maxLength: 4 }),
    }),
  });
const anyStep = fc.oneof(...Object.entries(STEPS).map(([kind, [weight]]) => ({ weight, arbitrary: stepOf(kind) })));
const clockError = fc.constantFrom(...CLOCK_ERRORS);

export const badDays = fc.record({
  clockErrors: fc.tuple(clockError, clockError),
  steps: fc.array(anyStep, { maxLength: 150, size: 'max' }),
});
