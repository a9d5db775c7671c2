// Failures that users of similar apps have met, each replayed on the real engine against the real server.
import { HOUR, MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { NEVER } from '../../driver/src/store/testing/fake-device.js';
import { DEPOT } from '../../server/testing/day.js';
import { PNG } from '../../server/testing/driving.js';
import { answer, loginPage, loseReply, SIGNATURE } from './support/phone.js';
import { startPhoneDay } from './support/setup.js';

const uploads = (fault) => (request, send) => (request.url === '/proofs' ? fault(request, send) : send());

test('two signatures taken offline each reach their own stop, with their own time', async () => {
  const { phone, server, stops, admin, onServer } = await startPhoneDay();
  phone.online = false;
  const signed = [];
  for (const [i, signerName] of ['Ana', 'Ben'].entries()) {
    signed.push({ signerName, at: server.clock.iso(), svg: SIGNATURE.replace('40', `5${i}`) });
    await phone.deliver(stops[i], { kind: 'signature', signerName, svg: signed[i].svg });
    await phone.wait(10 * MINUTE);
  }
  await phone.wait(40 * MINUTE);
  await phone.reconnect();

  for (const [i, { signerName, at, svg }] of signed.entries()) {
    const { proofs, outcomeAt } = await onServer(stops[i]);
    expect({ proofs, outcomeAt }).toMatchObject({ proofs: [{ signerName, at }], outcomeAt: at });
    expect(String(await admin.get(`/proofs/${proofs[0].id}/file`))).toBe(svg);
  }
});

test('Complete does not wait for a stalled photo, which arrives once after the app is killed', async () => {
  const { phone, stops, onServer } = await startPhoneDay();
  phone.network = uploads(() => NEVER);
  await phone.deliver(stops[0], phone.photo());
  await phone.settle();
  expect(await onServer(stops[0])).toMatchObject({ status: 'Completed', proofUploading: 1 });

  phone.network = (_request, send) => send();
  await phone.launch();
  expect(phone.statuses()[0]).toBe('Completed');
  expect(await onServer(stops[0])).toMatchObject({ proofUploading: 0, proofs: [{ kind: 'photo' }] });
});

test('a stop that is rescheduled, reopened and then completed shows both attempts', async () => {
  const { phone, stops, admin, onServer } = await startPhoneDay();
  await phone.actions.checkIn(stops[0].id);
  await phone.actions.reschedule(stops[0].id, { reason: 'nobody_home' });
  await phone.wait(SECOND);
  await admin.post(`/stops/${stops[0].id}/reopen`);
  await phone.wait(15 * SECOND);
  expect(phone.state('routes').change.reopened).toMatchObject([{ stopId: stops[0].id }]);

  await phone.deliver(stops[0]);
  await phone.settle();
  const { status, events } = await onServer(stops[0]);
  expect(status).toBe('Completed');
  expect(events.filter(({ type }) => type === 'outcome')).toMatchObject([
    { attempt: 1, status: 'Rescheduled' },
    { attempt: 2, status: 'Completed' },
  ]);
});

test('an edited address reaches the driver with one banner that names it', async () => {
  const { phone, stops, admin } = await startPhoneDay();
  const place = { address: '9 Mill Lane', lat: stops[2].order.lat, lng: DEPOT.lng + 0.001 };
  await admin.patch(`/orders/${stops[2].orderId}`, place);
  await phone.wait(15 * SECOND);
  await phone.wait(15 * SECOND);

  expect(phone.state('routes').change.edited).toMatchObject([{ address: place.address, addressChanged: true }]);
  expect(phone.app.state.chimes).toBe(1);
  expect(phone.place(stops[2]).stop.order).toMatchObject(place);
});

test('a van that stands still for 20 minutes is not stale, and its ETAs slide', async () => {
  const { phone, stops, server, onServer } = await startPhoneDay();
  const view = async () => server.guest.get(`/track/${(await onServer(stops[1])).trackingUrl.split('/').at(-1)}`);
  await phone.actions.setTracking(true);
  await phone.fixes(DEPOT);
  const before = await view();
  for (let i = 0; i < 40; i += 1) {
    await phone.wait(30 * SECOND);
    await phone.fixes(DEPOT);
  }
  const after = await view();
  expect(after.stale).toBe(false);
  expect(Date.parse(after.etaAt) - Date.parse(before.etaAt)).toBeGreaterThan(15 * MINUTE);
});

test('points, events and proofs whose replies are lost are stored once', async () => {
  const { phone, stops, rowsOf } = await startPhoneDay();
  const lost = new Set();
  phone.network = (request, send) => {
    const body = request.data instanceof FormData ? request.data.get('id') : request.data;
    return !body || lost.has(body) ? send() : lost.add(body) && loseReply(request, send);
  };
  await phone.deliver(stops[0], phone.photo());
  await phone.fixes(DEPOT);
  for (let i = 0; i < 5; i += 1) await phone.wait(15 * SECOND);

  expect(lost.size).toBe(6);
  expect(phone.state('outbox').pending).toBe(0);
  const counts = await Promise.all(['stopEvents', 'proofs', 'locationPoints'].map(rowsOf));
  expect(counts.map((rows) => rows.length)).toEqual([3, 1, 1]);
});

test('a 500 and then a Wi-Fi login page leave the item and its file on the phone', async () => {
  const { phone, stops, onServer } = await startPhoneDay();
  phone.network = answer(500, { error: { code: 'internal', message: 'Something broke.' } });
  await phone.deliver(stops[0], phone.photo());
  for (const network of [phone.network, loginPage, answer(401, '<html>Sign in to Wi-Fi</html>'), answer(200, {})]) {
    phone.network = network;
    await phone.wait(MINUTE);
    expect(phone.state('outbox')).toEqual({ offline: true, pending: 4, refused: [] });
    expect(phone.hardware.files.size).toBe(1);
  }

  phone.network = (_request, send) => send();
  await phone.wait(MINUTE);
  await phone.wait(15 * SECOND);
  expect((await onServer(stops[0])).proofs).toHaveLength(1);
  expect(phone.state('outbox').pending).toBe(0);
});

test('a scan that gained a leading zero still matches', async () => {
  const { phone, stops, onServer } = await startPhoneDay({ stops: [{ barcodes: ['012345678905'] }] });
  await phone.actions.checkIn(stops[0].id);
  expect(await phone.actions.scan(stops[0].id, '0012345678905')).toMatchObject({ result: 'matched' });
  await phone.settle();
  expect((await onServer(stops[0])).scans).toMatchObject([{ matched: true }]);
});

test('a token that the location task cannot read signs nobody out, and the points wait', async () => {
  const { phone, rowsOf } = await startPhoneDay();
  await phone.actions.setTracking(true);
  phone.hardware.keychainLocked = true;
  await phone.launch({ screen: false });
  await phone.fixes(DEPOT);
  expect(phone.state('session').status).toBe('signedIn');
  expect(await rowsOf('locationPoints')).toEqual([]);

  phone.hardware.keychainLocked = false;
  await phone.fixes({ ...DEPOT, lat: DEPOT.lat + 0.001 });
  expect(await rowsOf('locationPoints')).toHaveLength(2);
});

test('a queued photo is known by its name alone, so it uploads after the documents folder moves', async () => {
  const { phone, stops, admin, onServer } = await startPhoneDay();
  phone.online = false;
  await phone.deliver(stops[0], phone.photo());
  expect([...phone.hardware.rows.values()].join()).not.toMatch(/file:|documents|cache/);

  phone.hardware.cache.clear();
  phone.online = true;
  await phone.launch();
  expect(await admin.get(`/proofs/${(await onServer(stops[0])).proofs[0].id}/file`)).toEqual(PNG);
});

test('10,000 points and 60 stops survive a restart, and no stored value nears 1 MB', async () => {
  const { phone, server, stops, rowsOf } = await startPhoneDay({ stops: Array(60).fill({ lat: DEPOT.lat + 0.001 }) });
  phone.online = false;
  await phone.actions.setTracking(true);
  server.clock.advance(3 * HOUR);
  const first = server.clock.now() - 10_000 * SECOND;
  const pointAt = (i) => ({ lat: DEPOT.lat + (i % 2) / 1000, lng: DEPOT.lng, timestamp: first + i * SECOND });
  await phone.fixes(...Array.from({ length: 10_000 }, (_, i) => pointAt(i)));
  for (const stop of stops) await phone.deliver(stop);

  await phone.launch();
  expect(phone.statuses()).toEqual(Array(60).fill('Completed'));
  expect(Math.max(...[...phone.hardware.rows.values()].map((text) => text.length))).toBeLessThan(100_000);
  await phone.reconnect();
  const points = await rowsOf('locationPoints');
  expect(new Set(points.map(({ at }) => at)).size).toBe(10_000);
  expect(points.map(({ at }) => at).sort()[0]).toBe(toIso(first));
  expect(await rowsOf('stopEvents')).toHaveLength(180);
});

test('when NetInfo never reports the network back, sync still runs and the banner clears', async () => {
  const { phone, stops, server, onServer } = await startPhoneDay();
  server.switches.offline = true;
  await phone.app.emit('network');
  await phone.deliver(stops[0]);
  await phone.settle();
  expect(phone.state('outbox')).toMatchObject({ offline: true, pending: 3 });

  server.switches.offline = false;
  await phone.wait(15 * SECOND);
  expect(phone.state('outbox')).toMatchObject({ offline: false, pending: 0 });
  expect((await onServer(stops[0])).status).toBe('Completed');
});
