import { LIMITS } from '@route-manager/core/limits';
import { date, text } from '@route-manager/core/schemas/fields';
import { orderInput } from '@route-manager/core/schemas/order';
import { z } from 'zod';
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { byId, orderShape, point, stopShape } from '../http/shapes.js';
import { createOrder } from './create.js';
import { listOrders } from './list.js';
import { suggestAddresses } from './locate.js';

export const orderRoute = (summary, schema) => ({
  config: { access: 'planner' },
  schema: { tags: ['orders'], summary, ...schema },
});
export const pinned = {
  pinned: z
    .boolean()
    .optional()
    .describe('Remember these coordinates for this address. By default, only if the map lacks it'),
};
const listed = orderShape.extend({ stopId: z.string().nullable(), status: stopShape.shape.status.nullable() });
const suggestion = point.extend({ label: z.string(), level: z.enum(['house', 'interpolated', 'street']) });
export const oneOrder = { params: byId, response: { 200: orderShape } };

export default async function orderRoutes(app, services) {
  const { db } = services;

  app.get(
    '/orders',
    orderRoute('List or search orders', {
      querystring: z.object({ date, needsNewDate: z.stringbool(), q: text(LIMITS.addressChars) }).partial(),
      response: { 200: z.object({ orders: z.array(listed) }) },
    }),
    async ({ user, query }) => ({ orders: await listOrders(db, await findOrg(db, user.orgId), query) }),
  );

  app.post(
    '/orders',
    orderRoute('Add an order', { body: orderInput.safeExtend(pinned), response: { 201: orderShape } }),
    async ({ user, body }, reply) => {
      reply.code(201);
      return createOrder(services, user.orgId, body);
    },
  );

  app.get('/orders/:id', orderRoute('One order', oneOrder), ({ user, params }) =>
    findOwned(db, 'orders', user.orgId, params.id),
  );

  app.get(
    '/addresses',
    orderRoute('Suggest addresses from the imported map and remembered pins', {
      querystring: z.object({ q: text(LIMITS.addressChars) }),
      response: { 200: z.object({ suggestions: z.array(suggestion) }) },
    }),
    async ({ user, query }) => ({
      suggestions: await suggestAddresses(services, await findOrg(db, user.orgId), query.q),
    }),
  );
}
