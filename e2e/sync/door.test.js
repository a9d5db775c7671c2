import { MINUTE, SECOND } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { SIGNATURE } from './support/phone.js';
import { startPhoneDay } from './support/setup.js';

const signature = { kind: 'signature', signerName: 'Ana', svg: SIGNATURE };
const refusal = (code, details) => ({ code, ...(details && { details }) });

test('a second check-in is refused, and a double tap records once', async () => {
  const { phone, stops, rowsOf } = await startPhoneDay();
  const { checkIn, complete, checkOut } = phone.actions;
  await Promise.all([checkIn(stops[0].id), checkIn(stops[0].id)]);
  await expect(checkIn(stops[1].id)).rejects.toMatchObject(refusal('already_checked_in', { stopId: stops[0].id }));
  await Promise.allSettled([complete(stops[0].id), complete(stops[0].id)]);
  expect(await Promise.all([checkOut(stops[0].id), checkOut(stops[0].id)])).toEqual([stops[1].id, stops[1].id]);
  await phone.settle();
  expect((await rowsOf('stopEvents')).map(({ type }) => type).sort()).toEqual(['checkin', 'checkout', 'outcome']);
});

test('an out-of-sequence check-in asks once for that stop, through a restart and a reopen', async () => {
  const { phone, stops, admin } = await startPhoneDay();
  await expect(phone.actions.checkIn(stops[2].id)).rejects.toMatchObject(refusal('out_of_sequence'));
  await phone.actions.checkIn(stops[2].id, { confirmed: true });
  await phone.settle();
  await admin.post(`/stops/${stops[2].id}/reopen`);
  await phone.launch();
  expect(phone.statuses()).toEqual(['Pending', 'Pending', 'Pending']);
  await phone.actions.checkIn(stops[2].id);
  expect(phone.state('routes').checkedInStopId).toBe(stops[2].id);
});

test('Complete demands the proof that the policy asked for at check-in, and Reschedule only a reason', async () => {
  const { phone, stops, admin } = await startPhoneDay({ settings: { proofPolicy: { signature: true, photo: false } } });
  const { checkIn, complete, addProof, reschedule } = phone.actions;
  await checkIn(stops[0].id);
  await admin.patch('/org', { proofPolicy: { signature: false, photo: true } });
  await phone.wait(15 * SECOND);
  expect(phone.state('routes').change).toBeNull();

  await expect(complete(stops[0].id)).rejects.toMatchObject(refusal('proof_missing', { kinds: ['signature'] }));
  await expect(addProof(stops[0].id, { ...signature, signerName: ' ' })).rejects.toMatchObject(refusal('name_missing'));
  await addProof(stops[0].id, signature);
  await complete(stops[0].id);

  await checkIn(stops[1].id);
  await expect(complete(stops[1].id)).rejects.toMatchObject(refusal('proof_missing', { kinds: ['photo'] }));
  await expect(reschedule(stops[1].id, {})).rejects.toMatchObject(refusal('reason_missing'));
  await reschedule(stops[1].id, { reason: 'no_access', note: 'Gate locked' });
  expect(phone.statuses()).toEqual(['Completed', 'Rescheduled', 'Pending']);
});

test('proof can be removed until the outcome and added until check-out, and what was removed never leaves', async () => {
  const { phone, stops, onServer } = await startPhoneDay();
  const { checkIn, complete, addProof, removeProof, checkOut } = phone.actions;
  const [{ id }] = stops;
  await checkIn(id);
  for (let i = 0; i < 5; i += 1) await addProof(id, phone.photo());
  await expect(addProof(id, phone.photo())).rejects.toMatchObject(refusal('too_many_photos'));
  await expect(addProof(id, { kind: 'note', text: 'x'.repeat(1001) })).rejects.toMatchObject(refusal('too_long'));
  await addProof(id, { kind: 'note', text: 'A first thought' });
  await addProof(id, { kind: 'note', text: `${'x\n'.repeat(499)}xx` });
  await phone.wait(15 * SECOND);
  const [removed, kept] = phone.place({ id }).visit.proofs;
  await removeProof(removed.id);

  await complete(id);
  await expect(removeProof(kept.id)).rejects.toMatchObject(refusal('stop_changed'));
  await addProof(id, signature);
  await checkOut(id);
  await expect(addProof(id, signature)).rejects.toMatchObject(refusal('stop_changed'));
  await phone.settle();
  const { proofs } = await onServer({ id });
  expect(proofs.map(({ kind }) => kind).sort()).toEqual(['note', 'photo', 'photo', 'photo', 'photo', 'signature']);
  expect(proofs.map((proof) => proof.id)).not.toContain(removed.id);
  expect(proofs.find(({ kind }) => kind === 'note').text).toHaveLength(1000);
});

test('camera repeats count once, a code listed twice needs two scans, and a mismatch asks once', async () => {
  const { phone, stops, server } = await startPhoneDay({ stops: [{ barcodes: ['A1', 'A1'] }, { barcodes: ['B1'] }] });
  const [here] = stops[0].order.barcodes[0] === 'A1' ? stops : stops.toReversed();
  const { checkIn, scan, complete } = phone.actions;
  const see = async (code, afterMs) => {
    server.clock.advance(afterMs);
    return (await scan(here.id, code, { camera: true })).result;
  };
  await checkIn(here.id, { confirmed: true });
  const results = [await see('A1', 0), await see('A1', 1500), await see('A1', 1500), await see('A1', 3000)];
  expect([...results, await see('A1', 3000)]).toEqual(['matched', 'repeat', 'repeat', 'matched', 'repeat']);
  expect(await scan(here.id, 'B1')).toEqual({ result: 'unexpected' });

  await expect(complete(here.id)).rejects.toMatchObject(
    refusal('scan_mismatch', { unexpected: ['B1'], unscanned: [] }),
  );
  await complete(here.id, { confirmed: true });
  expect(phone.place(here).stop.status).toBe('Completed');
});

test("a forgotten check-out takes its outcome's time at the next check-in, or after 15 minutes at the last stop", async () => {
  const { phone, stops, server, onServer } = await startPhoneDay({ stops: 2 });
  const outcomes = [];
  for (const { id } of stops) {
    await phone.actions.checkIn(id);
    await phone.actions.complete(id);
    outcomes.push(server.clock.iso());
    await phone.wait(14 * MINUTE);
    expect(phone.state('routes').checkOutStopId).toBe(id);
  }
  await phone.wait(MINUTE);
  expect(phone.stops().map(({ checkOutAt }) => checkOutAt)).toEqual(outcomes);
  expect(phone.hardware.gpsRunning).toBe(false);
  expect((await onServer(stops[0])).checkOutAt).toBe(outcomes[0]);
});

test('a tap leaves every other stop as the same object, so the list redraws one row', async () => {
  const { phone, stops } = await startPhoneDay();
  const before = phone.stops();
  await phone.actions.checkIn(stops[0].id);
  expect(phone.stops().map((stop, i) => stop === before[i])).toEqual([false, true, true]);
});
