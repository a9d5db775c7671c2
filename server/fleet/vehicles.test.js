import { fitsInShift } from '@route-manager/core/schemas/vehicle';
import { expect, test } from 'vitest';
import { addUser, createTestOrg, sampleVehicle } from '../testing/day.js';
import { startServer } from '../testing/server.js';

test("a vehicle takes the org's depot when it has none, and leaves the list when retired", async () => {
  const { admin } = await createTestOrg(await startServer());
  const van = sampleVehicle({ depotLat: undefined, depotLng: undefined });
  expect((await admin.send('POST', '/vehicles', van)).body.error.message).toMatch('depotLat');
  await admin.patch('/org', { depot: { lat: 1, lng: 2 } });
  const { id } = await admin.post('/vehicles', van);
  expect(await admin.patch(`/vehicles/${id}`, { capacity: 7 })).toMatchObject({
    depotLat: 1,
    depotLng: 2,
    capacity: 7,
  });
  await admin.delete(`/vehicles/${id}`);
  expect((await admin.get('/vehicles')).vehicles).toEqual([]);
});

test("a depot's address stays with its point", async () => {
  const { admin } = await createTestOrg(await startServer());
  await admin.patch('/org', { depot: { lat: 1, lng: 2, address: '1 Quay' } });
  const { id } = await admin.post('/vehicles', sampleVehicle({ depotLat: undefined, depotLng: undefined }));
  const addressAfter = async (changes) => (await admin.patch(`/vehicles/${id}`, changes)).depotAddress;
  expect(await addressAfter({ capacity: 7, depotLat: 1, depotLng: 2 })).toBe('1 Quay');
  expect(await addressAfter({ depotLat: 3, depotAddress: '3 Dock' })).toBe('3 Dock');
  expect(await addressAfter({ depotLat: 4 })).toBeNull();
});

test.each([
  ['08:00-18:00', '12:00-14:00', true],
  ['08:00-12:15', '12:00-14:00', false],
  ['13:00-18:00', '12:00-14:00', true],
  ['22:00-06:00', '01:00-03:00', true],
  ['22:00-06:00', '12:00-14:00', false],
  ['08:00-08:00', '03:00-04:00', true],
])('in the shift %s, half an hour within %s fits: %s', (shift, hours, fits) => {
  const [[shiftStart, shiftEnd], [from, until]] = [shift.split('-'), hours.split('-')];
  expect(fitsInShift({ shiftStart, shiftEnd, break: { minutes: 30, from, until } })).toBe(fits);
});

test('a break outside the shift is refused, but a shift can be cut short of its break', async () => {
  const { admin } = await createTestOrg(await startServer());
  const [lunch, supper] = ['12', '22'].map((hour) => ({ minutes: 30, from: `${hour}:00`, until: `${hour}:45` }));
  const van = sampleVehicle({ shiftStart: '08:00', shiftEnd: '18:00', break: lunch });
  const { id } = await admin.post('/vehicles', van);
  await expect(admin.post('/vehicles', { ...van, break: supper })).rejects.toThrow('break must fit in the shift');
  await expect(admin.patch(`/vehicles/${id}`, { break: supper })).rejects.toThrow('break must fit in the shift');
  expect(await admin.patch(`/vehicles/${id}`, { shiftEnd: '10:00' })).toMatchObject({ shiftEnd: '10:00' });
});

test("a vehicle's usual driver is one of the org's own drivers", async () => {
  const t = await startServer();
  const { admin } = await createTestOrg(t);
  const stranger = await addUser((await createTestOrg(t)).admin, 'driver');
  const statusWith = async ({ user }) =>
    (await admin.send('POST', '/vehicles', sampleVehicle({ driverId: user.id }))).status;
  expect([await statusWith(stranger), await statusWith(admin)]).toEqual([404, 422]);
});
