import { HOUR, MINUTE } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { DEPOT } from '../../server/testing/day.js';
import { startPhoneDay } from './support/setup.js';

const setClock = (hours) => (phone) => (phone.clockErrorMs = hours * HOUR);
const signal = (phone) => phone.reconnect().then(() => (phone.online = false));
const restart = (phone) => phone.launch();
const closed = (hours) => async (phone) => {
  phone.kill();
  await phone.wait(20 * MINUTE);
  setClock(hours)(phone);
  await phone.launch();
};

// What happens before the delivery, and between it and its upload.
const CASES = {
  'slow, and put right': [[setClock(-3), signal], [setClock(0)]],
  'fast, and put right': [[setClock(3), signal], [setClock(0)]],
  'wrong only while there was no signal': [[setClock(3)], [setClock(0), restart]],
  'right, and then set wrong': [[], [setClock(5)]],
  'slow, and put right while the app was closed': [[setClock(-3), signal], [closed(0)]],
  'fast, and put right while the app was closed': [[setClock(3), signal], [closed(0)]],
  'set wrong while the app was closed': [[closed(2)], [restart, setClock(0)]],
  'wrong throughout, over a long sleep': [[setClock(-3), signal], [closed(-3)]],
};

test.each(Object.keys(CASES))('with a clock that is %s, work and points have their true time', async (name) => {
  const { phone, server, stops, onServer, rowsOf } = await startPhoneDay({ stops: 2 });
  const [before, after] = CASES[name];
  phone.online = false;
  for (const step of before) await step(phone);
  const at = server.clock.iso();
  await phone.deliver(stops[0], { kind: 'note', text: 'In the porch' });
  await phone.fixes(DEPOT);
  await phone.wait(5 * MINUTE);
  for (const step of after) await step(phone);
  await phone.wait(5 * MINUTE);
  await phone.reconnect();

  expect(await onServer(stops[0])).toMatchObject({ checkInAt: at, outcomeAt: at, proofs: [{ at }] });
  expect(await rowsOf('tracks')).toMatchObject([{ fix: { at }, switches: [{ at }] }]);
});
