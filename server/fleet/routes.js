import { vehicleInput } from '@route-manager/core/schemas/vehicle';
import { z } from 'zod';
import { byId } from '../http/shapes.js';
import { createVehicle, listVehicles, retireVehicle, updateVehicle } from './vehicles.js';

const vehicle = vehicleInput.required().extend({ id: z.string(), depotAddress: z.string().nullable() });
const route = (summary, schema) => ({ config: { access: 'planner' }, schema: { tags: ['fleet'], summary, ...schema } });

export default async function fleetRoutes(app, services) {
  const { db } = services;

  app.get(
    '/vehicles',
    route('The vehicles in use', { response: { 200: z.object({ vehicles: z.array(vehicle) }) } }),
    async ({ user }) => ({
      vehicles: await listVehicles(db, user.orgId),
    }),
  );

  app.post(
    '/vehicles',
    route('Add a vehicle', { body: vehicleInput, response: { 201: vehicle } }),
    async ({ user, body }, reply) => {
      reply.code(201);
      return createVehicle(db, user.orgId, body);
    },
  );

  app.patch(
    '/vehicles/:id',
    route('Edit a vehicle', { params: byId, body: vehicleInput.partial(), response: { 200: vehicle } }),
    ({ user, params, body }) => updateVehicle(db, user.orgId, params.id, body),
  );

  app.delete(
    '/vehicles/:id',
    route('Retire a vehicle', { params: byId, response: { 200: vehicle } }),
    ({ user, params }) => retireVehicle(services, user.orgId, params.id),
  );
}
