import { HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { NEVER } from '../../driver/src/store/testing/fake-device.js';
import { PNG } from '../../server/testing/driving.js';
import { answer, lose } from './support/phone.js';
import { startPhoneDay } from './support/setup.js';

const sentTo = (phone, ending) => phone.requests.filter(({ url }) => url.endsWith(ending));

test('a saved session opens its cached route with no network call', async () => {
  const { phone, stops } = await startPhoneDay();
  phone.requests.length = 0;
  await phone.launch({ screen: false });
  await phone.actions.open();
  expect(phone.stops().map(({ id }) => id)).toEqual(stops.map(({ id }) => id));
  expect(Object.keys(phone.state('etas').byStop)).toHaveLength(3);
  expect(phone.requests).toEqual([]);
});

test('with no cache and no signal the server is unreachable, which is not the same as having no route', async () => {
  const { phone } = await startPhoneDay();
  [...phone.hardware.rows.keys()].filter((key) => key !== 'session').forEach((key) => phone.hardware.rows.delete(key));
  phone.online = false;
  await phone.launch();
  expect(phone.state('routes')).toMatchObject({ load: 'unreachable', route: null });
  await phone.reconnect();
  expect(phone.stops()).toHaveLength(3);
});

test('on a full disk an action fails and changes nothing, while what was saved before still syncs', async () => {
  const { phone, stops, onServer } = await startPhoneDay();
  phone.online = false;
  await phone.deliver(stops[0], phone.photo());
  phone.hardware.diskFull = true;
  await expect(phone.actions.checkIn(stops[1].id)).rejects.toMatchObject({ code: 'not_saved' });
  expect(phone.statuses()).toEqual(['Completed', 'Pending', 'Pending']);

  await phone.reconnect();
  await phone.wait(15 * SECOND);
  expect(await onServer(stops[0])).toMatchObject({ status: 'Completed', proofs: [{ kind: 'photo' }] });
  expect(phone.hardware.files.size).toBe(0);
});

test('an action that was shown as not saved never turns up later, though iOS remembers the failed write', async () => {
  const { phone, stops, onServer } = await startPhoneDay();
  await phone.actions.checkIn(stops[0].id);
  Object.assign(phone.hardware, { diskFull: true, failedRowsLinger: true });
  await expect(phone.actions.complete(stops[0].id)).rejects.toMatchObject({ code: 'not_saved' });
  phone.hardware.diskFull = false;
  await phone.launch();
  expect((await onServer(stops[0])).status).toBe('CheckedIn');
});

test('a failing event is retried with growing waits, and nothing overtakes it', async () => {
  const { phone, stops, server } = await startPhoneDay();
  const tries = [];
  phone.online = false;
  await phone.deliver(stops[0]);
  phone.network = (request, send) => {
    if (!request.url.endsWith('/events')) return send();
    tries.push({ at: server.clock.now(), type: JSON.parse(request.data).type });
    return answer(429, { error: { code: 'too_many', message: 'Too many.' } })(request);
  };
  await phone.reconnect();
  tries.length = 0;
  for (let second = 0; second < 150; second += 1) await phone.wait(SECOND);

  expect(new Set(tries.map(({ type }) => type))).toEqual(new Set(['checkin']));
  expect(tries.length).toBeLessThan(7);
  expect(tries.at(-1).at - tries.at(-2).at).toBeGreaterThanOrEqual(45 * SECOND);
});

test('an upload is given up after 15 seconds without progress, but not while a slow link drains it', async () => {
  const { phone, stops } = await startPhoneDay();
  phone.network = (request, send) => (request.url === '/proofs' ? NEVER : send());
  await phone.deliver(stops[0], phone.photo());
  await phone.wait(14 * SECOND);
  const [stalled] = sentTo(phone, '/proofs');
  expect(stalled.signal.aborted).toBe(false);
  await phone.wait(SECOND);
  expect(stalled.signal.aborted).toBe(true);
  expect(phone.state('outbox')).toMatchObject({ offline: false, pending: 1 });

  await phone.wait(SECOND);
  const slow = sentTo(phone, '/proofs').at(-1);
  slow.onUploadProgress({ loaded: 300_000 });
  await phone.wait(MINUTE);
  expect(slow.signal.aborted).toBe(false);
  await phone.wait(2 * MINUTE);
  expect(slow.signal.aborted).toBe(true);
});

test('a refused item stays with its reason, the rest go on, and Retry sends it', async () => {
  const { phone, stops, onServer } = await startPhoneDay();
  phone.online = false;
  await phone.deliver(stops[0], phone.photo('This is no picture'), phone.photo());
  await phone.reconnect();
  await phone.launch();
  const { pending, refused } = phone.state('outbox');
  expect({ pending, refused }).toMatchObject({
    pending: 0,
    refused: [{ what: 'photo', stopName: stops[0].order.customerName, message: expect.stringMatching(/\w+ \w+/) }],
  });
  expect(await onServer(stops[0])).toMatchObject({ status: 'Completed', proofUploading: 1 });

  for (const name of phone.hardware.files.keys()) phone.hardware.files.set(name, PNG);
  await phone.actions.retry(refused[0].id);
  await phone.settle();
  expect(phone.state('outbox').refused).toEqual([]);
  expect((await onServer(stops[0])).proofUploading).toBe(0);
});

test('a proof whose file has gone is shown as refused and holds up no other', async () => {
  const { phone, stops, onServer } = await startPhoneDay();
  phone.online = false;
  await phone.deliver(stops[0], phone.photo(), { kind: 'note', text: 'By the gate' });
  phone.hardware.files.clear();
  await phone.reconnect();
  expect(phone.state('outbox').refused).toMatchObject([{ code: 'file_missing' }]);
  expect((await onServer(stops[0])).proofs).toMatchObject([{ kind: 'note' }]);
});

test("on a 409 the driver's status stands and the item is cleared", async () => {
  const { phone, stops, server, onServer } = await startPhoneDay();
  const statuses = [];
  Object.assign(server.switches, { conflict: true, delayMs: 5 });
  phone.network = async (request, send) => {
    const reply = await send();
    if (request.url.endsWith('/events')) statuses.push(reply.status);
    return reply;
  };
  await phone.deliver(stops[0]);
  await phone.settle();
  expect(statuses).toEqual([409, 409, 409]);
  expect(phone.state('outbox')).toEqual({ offline: false, pending: 0, refused: [] });
  expect([phone.statuses()[0], (await onServer(stops[0])).status]).toEqual(['Completed', 'Completed']);
});

test('a poll that knows nothing of a delivery does not undo it', async () => {
  const { phone, stops } = await startPhoneDay();
  phone.network = (request, send) => (request.method === 'post' ? lose(request) : send());
  await phone.deliver(stops[0]);
  await phone.actions.refresh();
  expect(phone.statuses()).toEqual(['Completed', 'Pending', 'Pending']);
});

test('with a clock that is a day behind, Today is right and the server gets true times', async () => {
  const { phone, stops, server, date, onServer } = await startPhoneDay();
  phone.clockErrorMs = -26 * HOUR;
  await phone.actions.refresh();
  phone.online = false;
  await phone.launch();
  const at = server.clock.iso();
  await phone.deliver(stops[0]);
  expect(phone.state('routes').today).toBe(date);
  expect(phone.stops()[0].outcomeAt).toBe(at);

  await phone.wait(HOUR);
  await phone.reconnect();
  expect((await onServer(stops[0])).outcomeAt).toBe(at);
});

test('events go in the order that they were made when the clock is set back between them', async () => {
  const { phone, stops, onServer } = await startPhoneDay();
  phone.online = false;
  phone.clockErrorMs = HOUR;
  await phone.actions.checkIn(stops[0].id);
  phone.clockErrorMs = 0;
  await phone.actions.complete(stops[0].id);
  await phone.actions.checkIn(stops[1].id);
  phone.online = true;
  await phone.launch();
  expect(phone.state('outbox')).toMatchObject({ pending: 0, refused: [] });
  expect([(await onServer(stops[0])).status, (await onServer(stops[1])).status]).toEqual(['Completed', 'CheckedIn']);
});

test.each([
  ['answers 413 to', answer(413, '<html>Too large</html>'), { pending: 0, refused: [{ code: 'proxy_too_large' }] }],
  ['forbids', answer(403, '<html>Forbidden</html>'), { pending: 0, refused: [{ code: 'proxy_refused' }] }],
  ['hangs up on', lose, { pending: 1, refused: [] }],
])('a photo that a proxy %s holds up no later proof', async (_name, fault, outbox) => {
  const { phone, stops, onServer } = await startPhoneDay();
  const isPhoto = ({ url, data }) => url === '/proofs' && data.get('kind') === 'photo';
  phone.network = (request, send) => (isPhoto(request) ? fault(request) : send());
  await phone.deliver(stops[0], phone.photo(), { kind: 'note', text: 'In the porch' });
  for (let i = 0; i < 4; i += 1) await phone.wait(15 * SECOND);
  expect((await onServer(stops[0])).proofs).toMatchObject([{ kind: 'note' }]);
  expect(phone.state('outbox')).toMatchObject(outbox);

  // The planner stops waiting for one that the driver gives up on, however often they tap.
  const { refused } = phone.state('outbox');
  await Promise.all([...refused, ...refused].map(({ id }) => phone.actions.discard(id)));
  await phone.settle();
  const { proofUploading, events } = await onServer(stops[0]);
  expect(proofUploading).toBe(outbox.pending);
  expect(events.filter(({ type }) => type === 'discard')).toHaveLength(refused.length);
});

test('a Wi-Fi login page that forbids everything refuses nothing', async () => {
  const { phone, stops } = await startPhoneDay();
  phone.network = answer(403, '<html>Sign in to use this network</html>');
  await phone.deliver(stops[0], phone.photo());
  for (let i = 0; i < 6; i += 1) await phone.wait(60 * SECOND);
  expect(phone.state('outbox')).toEqual({ offline: true, pending: 4, refused: [] });
});

test('a check-out stays behind its refused outcome, whichever of them is retried', async () => {
  const { phone, stops, onServer, server } = await startPhoneDay();
  const refuse = answer(422, { error: { code: 'invalid', message: 'Not now.' } });
  phone.network = (request, send) => (request.data?.includes('"outcome"') ? refuse(request) : send());
  await phone.actions.checkIn(stops[0].id);
  await phone.actions.complete(stops[0].id);
  await phone.wait(60 * SECOND);
  await phone.actions.checkOut(stops[0].id);
  await phone.settle();
  phone.network = (_request, send) => send();
  await phone.actions.retry(phone.state('outbox').refused.at(-1).id);
  await phone.settle();
  expect(await onServer(stops[0])).toMatchObject({ status: 'Completed', checkOutAt: server.clock.iso() });
});
