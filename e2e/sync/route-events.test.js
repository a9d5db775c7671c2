import { MINUTE, SECOND } from '@route-manager/core/time';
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

test("a planner's move undoes a Later on the phone", async () => {
  const { phone, stops, route, move } = await startPhoneDay();
  await phone.actions.putOff(stops[0].id);
  await phone.settle();
  await move(stops[0], route.id, 2);
  await phone.wait(15 * SECOND);
  expect(upcomingOn(phone)).toEqual([1, 0, 2].map((i) => stops[i].id));
});
