// Several orders at one door, the handover, missing items and the load check, from a phone with no signal to the server.
import { MINUTE } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { driving, PNG } from '../../server/testing/driving.js';
import { SIGNATURE } from './support/phone.js';
import { startPhoneDay } from './support/setup.js';

const DOOR = { lat: 43.735, lng: 7.41 };
const FLATS = [['A1'], ['B1', 'B2'], ['C1'], ['D1']].map((barcodes) => ({ ...DOOR, barcodes }));

async function atTheFlats(options) {
  const day = await startPhoneDay({ stops: FLATS, ...options });
  const flats = FLATS.map(({ barcodes }) => day.stops.find(({ order }) => order.barcodes[0] === barcodes[0]));
  await day.phone.actions.checkIn(flats[0].id);
  await day.phone.settle();
  return { ...day, flats, ids: flats.map(({ id }) => id) };
}

test('flats handed over together each get an ordinary visit, with the proof, the handover and their own scans', async () => {
  const { phone, flats, ids, onServer, admin } = await atTheFlats({
    settings: { proofPolicy: { signature: true, photo: false } },
  });
  const [here] = ids;
  phone.online = false;
  expect(await phone.actions.scan(here, 'b1')).toEqual({ result: 'unexpected' });
  await phone.actions.chooseTogether(here, ids);
  for (const code of ['A1', 'C1']) await phone.actions.scan(here, code);
  await phone.actions.chooseHandover(here, { to: 'reception', detail: ' Front desk ' });
  await phone.actions.addProof(here, { kind: 'signature', signerName: 'Ana', svg: SIGNATURE });
  await phone.launch();

  const { details } = await phone.actions.complete(here).catch((error) => error);
  expect(details.unexpected).toEqual([]);
  expect(details.unscanned.map(({ code }) => code).sort()).toEqual(['B2', 'D1']);
  const answer = { confirmed: true, missing: details.unscanned };
  phone.hardware.diskFull = true;
  await expect(phone.actions.complete(here, answer)).rejects.toMatchObject({ code: 'not_saved' });
  expect(phone.statuses()).not.toContain('Completed');
  phone.hardware.diskFull = false;
  await phone.actions.complete(here, answer);
  expect(await phone.actions.checkOut(phone.state('routes').checkOutStopId)).toBe(ids[3]);
  await phone.reconnect();

  const [a, b, c, d] = await Promise.all(flats.map(onServer));
  for (const stop of [a, b, c]) {
    expect(stop).toMatchObject({
      status: 'Completed',
      handover: { to: 'reception', detail: 'Front desk' },
      proofUploading: 0,
    });
    expect(stop.events.map(({ type }) => type).filter((type) => type !== 'unscan')).toEqual([
      'checkin',
      'outcome',
      'checkout',
    ]);
    expect(stop.proofs).toMatchObject([{ signerName: 'Ana' }]);
    expect(String(await admin.get(`/proofs/${stop.proofs[0].id}/file`))).toBe(SIGNATURE);
    expect(stop.scanResult.unexpected).toEqual([]);
  }
  expect([a, b, c].map(({ missing, scanResult }) => [scanResult.matched, missing])).toEqual([
    [['A1'], []],
    [['B1'], ['B2']],
    [['C1'], []],
  ]);
  expect(d).toMatchObject({ status: 'Pending', events: [], proofs: [] });
  expect(phone.state('outbox')).toMatchObject({ pending: 0, refused: [] });
});

test('a flat that is cancelled while the driver is at the door is not handed over with the rest', async () => {
  const { phone, flats, ids, admin, onServer } = await atTheFlats();
  await phone.actions.chooseTogether(ids[0], ids.slice(1, 3));
  await admin.delete(`/orders/${flats[1].order.id}`);
  await phone.wait(MINUTE);
  await phone.actions.complete(ids[0]);
  await phone.settle();
  const stops = await Promise.all(flats.map(onServer));
  expect(stops.map(({ status }) => status)).toEqual(['Completed', 'Pending', 'Completed', 'Pending']);
});

test('a code that is taken back leaves no mismatch, and an order of which nothing came is not completed', async () => {
  const { phone, ids, onServer } = await atTheFlats();
  const { scan, unscan, complete } = phone.actions;
  const [id] = ids;
  await scan(id, 'A11');
  const { details } = await complete(id).catch((error) => error);
  await expect(complete(id, { confirmed: true, missing: details.unscanned })).rejects.toMatchObject({
    code: 'nothing_handed_over',
  });
  await scan(id, 'A1');
  await unscan(id, 'A11');
  await unscan(id, 'A1');
  await complete(id);
  await phone.settle();
  expect((await onServer({ id })).scanResult).toEqual({ matched: ['A1'], unexpected: [], missing: [] });
});

test('an outcome keeps its distance from the door only while the fix is fresh', async () => {
  const { phone, stops, onServer } = await startPhoneDay();
  for (const [index, { id, order }] of stops.slice(0, 2).entries()) {
    await phone.actions.checkIn(id);
    await phone.wait(MINUTE);
    await phone.fixes({ lat: order.lat - 0.004, lng: order.lng });
    await phone.wait(index * 5 * MINUTE);
    await phone.actions.complete(id);
  }
  await phone.settle();
  expect((await Promise.all(stops.slice(0, 2).map(onServer))).map(({ distanceM }) => distanceM)).toEqual([445, null]);
});

test('required proof that another phone took is taken again for the other flats', async () => {
  const { phone, flats, ids, driver, server, addPhone, onServer } = await atTheFlats({
    settings: { proofPolicy: { signature: false, photo: true } },
  });
  phone.kill();
  await driving(driver, server.clock).prove(flats[0], { kind: 'photo', file: PNG });
  const other = await addPhone(driver);
  await other.actions.chooseTogether(ids[0], ids);
  await expect(other.actions.complete(ids[0])).rejects.toMatchObject({ code: 'proof_elsewhere' });
  await other.actions.addProof(ids[0], other.photo());
  await other.actions.complete(ids[0]);
  await other.settle();
  expect(await onServer(flats[3])).toMatchObject({ status: 'Completed', proofs: [{ kind: 'photo' }] });
});

test("the load check names each parcel's stop, outlasts a restart, and is no scan at the door", async () => {
  const { phone, route, stops, onServer } = await startPhoneDay();
  const [code] = stops[1].order.barcodes;
  phone.online = false;
  expect(await phone.actions.scanLoad(route.id, code)).toMatchObject({ result: 'matched', stop: { id: stops[1].id } });
  await phone.launch();
  expect(await phone.actions.scanLoad(route.id, code.toLowerCase())).toEqual({ result: 'repeat' });
  expect(await phone.actions.scanLoad(route.id, 'X9')).toEqual({ result: 'unexpected' });
  await phone.reconnect();
  expect(phone.state('routes').route.loaded).toEqual([code, 'X9']);
  expect((await onServer(stops[1])).scans).toEqual([]);
});

test('a stray code that is taken back leaves no load check, for the driver or the planner', async () => {
  const { phone, route, stops, onServer } = await startPhoneDay();
  await phone.actions.scanLoad(route.id, 'X9');
  await phone.actions.unscanLoad(route.id, 'X9');
  await phone.actions.checkIn(stops[0].id);
  await phone.wait(MINUTE);
  expect(phone.state('routes').route.loaded).toEqual([]);
  expect((await onServer(stops[1])).attention).toEqual([]);
});

test('a recording that a restart cut short is reported until the driver has seen it', async () => {
  const { phone, ids } = await atTheFlats();
  await phone.actions.noteRecording(ids[0]);
  expect(phone.state('door').lostRecording).toBeNull();
  await phone.launch();
  expect(phone.state('door').lostRecording).toBe(ids[0]);
  await phone.actions.noteRecording(null);
  await phone.launch();
  expect(phone.state('door').lostRecording).toBeNull();
});
