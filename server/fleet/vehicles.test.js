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

test("a vehicle's usual driver is one of the org's own drivers", async () => {
  const t = await startServer();
  const { admin } = await createTestOrg(t);
  const stranger = await addUser((await createTestOrg(t)).admin, 'driver');
  const statusWith = async ({ user }) =>
    (await admin.send('POST', '/vehicles', sampleVehicle({ driverId: user.id }))).status;
  expect([await statusWith(stranger), await statusWith(admin)]).toEqual([404, 422]);
});
