import { MINUTE, SECOND } from '@route-manager/core/time';
import { upcomingStops } from '@route-manager/core/upcoming';
import { expect, test } from 'vitest';
import { startPhoneDay } from './support/setup.js';

const upcomingOn = (phone) => Object.keys(phone.state('etas').byStop);

test('heading, Later and a break work with no signal, through a restart, and the server then agrees', async () => {
  const { phone, stops, driver, route, rowsOf } = await startPhoneDay();
  const { headFor, putOff, startBreak } = phone.actions;
  phone.online = false;
  await Promise.all([headFor(stops[2].id), headFor(stops[2].id)]);
  const etaAt = await putOff(stops[0].id);
  expect(etaAt > phone.state('etas').byStop[stops[1].id]).toBe(true);
  await Promise.all([startBreak(30), startBreak(30)]);
  await phone.launch();
  expect(upcomingOn(phone)).toEqual([2, 1, 0].map((i) => stops[i].id));
  expect(phone.state('etas').timeline.phase).toBe('on_break');

  await phone.wait(10 * MINUTE);
  await phone.actions.checkIn(stops[2].id, { confirmed: true });
  const { said } = phone.state('routes').route;
  expect(said).toMatchObject({ heading: null, putOff: [stops[0].id], breaks: [{ endedAt: expect.any(String) }] });
  await phone.reconnect();
  await phone.wait(15 * SECOND);
  const onServer = (await driver.get(`/routes/${route.id}/updates`)).said;
  expect(onServer).toEqual({ ...said, revision: 4 });
  await phone.launch();
  expect(phone.state('routes').route.said).toEqual(onServer);
  expect((await rowsOf('routeEvents')).map(({ type }) => type).sort()).toEqual(['break', 'heading', 'later']);
});

const numbersOn = (phone) => upcomingStops(phone.state('routes').route).map(({ number }) => number);

test.each([
  ['offline', 4, 2, [1, 4, 3, 2]],
  ['checked in', 4, 2, [4, 3, 2]],
  ['offline', 2, 3, [1, 3, 2, 4]],
  ['checked in', 2, 3, [3, 2, 4]],
])(
  'stop 2 is put off while %s, unaware that stop %i is now at %i, and a banner brings the order %j',
  async (how, moved, seq, order) => {
    const { phone, stops, route, move, driver } = await startPhoneDay({ stops: 4 });
    if (how === 'offline') phone.online = false;
    else await phone.actions.checkIn(stops[0].id);
    await phone.settle();
    await move(stops[moved - 1], route.id, seq);
    await phone.actions.putOff(stops[1].id);
    await phone.wait(15 * SECOND);
    await phone.launch();
    expect([numbersOn(phone), phone.state('routes').change]).toEqual([[1, 3, 4, 2], null]);

    if (how !== 'offline') await phone.actions.complete(stops[0].id);
    await phone.reconnect();
    await phone.wait(15 * SECOND);
    expect([numbersOn(phone), phone.state('routes').change?.reordered]).toEqual([order, true]);
    expect((await driver.get(`/routes/${route.id}/updates`)).said.putOff).toEqual(moved === 2 ? [] : [stops[1].id]);
  },
);

test("a planner's move of a put-off stop to its old place undoes the Later, with a banner", async () => {
  const { phone, stops, route, move } = await startPhoneDay();
  await phone.actions.putOff(stops[0].id);
  await phone.wait(15 * SECOND);
  await move(stops[0], route.id, 1);
  await phone.wait(15 * SECOND);
  expect([numbersOn(phone), phone.state('routes').change?.reordered]).toEqual([[1, 2, 3], true]);
});

test("a dead phone's unsent break does not start again after work on another, whose counter is lower", async () => {
  const { phone: dead, stops, driver, route, addPhone } = await startPhoneDay();
  await dead.deliver(stops[0]);
  await dead.settle();
  dead.online = false;
  await dead.actions.startBreak(30);
  await dead.wait(35 * MINUTE);
  const spare = await addPhone(driver);
  await spare.actions.checkIn(stops[1].id);
  await spare.settle();
  await dead.reconnect();
  expect(dead.state('outbox').pending).toBe(0);
  expect((await driver.get(`/routes/${route.id}/updates`)).said.breaks).toEqual([]);
});

test('ETAs that the server worked out before it heard that a break was over are not shown', async () => {
  const { phone, stops } = await startPhoneDay();
  await phone.actions.headFor(stops[0].id);
  await phone.actions.startBreak(60);
  await phone.wait(15 * SECOND);
  phone.online = false;
  await phone.actions.endBreak();
  await phone.wait(SECOND);
  const etas = phone.state('etas').byStop;

  // The list is asked for first, and answered last.
  let listed, ended;
  const [afterList, afterEnd] = [new Promise((done) => (listed = done)), new Promise((done) => (ended = done))];
  phone.network = async ({ url }, send) => {
    if (url !== '/routes') return afterList.then(send).finally(() => setTimeout(ended, 20));
    const reply = await send().finally(listed);
    return afterEnd.then(() => reply);
  };
  await phone.reconnect();
  expect(phone.state('etas').byStop).toEqual(etas);
});

test('while an update is held, the ETAs follow the order on screen', async () => {
  const { phone, stops, route, move } = await startPhoneDay();
  await phone.actions.checkIn(stops[0].id);
  await phone.settle();
  await move(stops[2], route.id, 2);
  await phone.wait(15 * SECOND);
  const { byStop } = phone.state('etas');
  expect(byStop[stops[1].id] < byStop[stops[2].id]).toBe(true);
});
