import { LIMITS } from '@route-manager/core/limits';
import { LISTED_STATES } from '@route-manager/core/results';
import { date, id, text } from '@route-manager/core/schemas/fields';
import { orderInput } from '@route-manager/core/schemas/order';
import { z } from 'zod';
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { routeOptions } from '../http/guard.js';
import { byId, done, orderShape, point, stopShape } from '../http/shapes.js';
import { createOrder } from './create.js';
import { listOrders } from './list.js';
import { forgetPin, suggestAddresses } from './locate.js';
import { sendInPieces } from './long-reply.js';

export const orderRoute = (summary, schema) => routeOptions('orders')('planner', summary, schema);
export const pinned = {
  pinned: z
    .boolean()
    .optional()
    .describe('Remember these coordinates for this address. By default, only if the map lacks it'),
};
const listed = orderShape.extend({
  state: z.enum(LISTED_STATES),
  stopId: z.string().nullable(),
  status: stopShape.shape.status.nullable(),
  vehicleName: z.string().nullable(),
});
const more = z.boolean().describe(`Over ${LIMITS.foundOrders} orders match, and only so many are listed`);
const ownId = id.optional().describe('A UUID of your own, with which the call is safe to repeat');
const suggestion = point.extend({ label: z.string(), level: z.enum(['pin', 'house', 'interpolated', 'street']) });
export const oneOrder = { params: byId, response: { 200: orderShape } };

export default async function orderRoutes(app, services) {
  const { db } = services;

  app.get(
    '/orders',
    orderRoute('List or search orders', {
      querystring: z.object({ date, needsNewDate: z.stringbool(), q: text(LIMITS.addressChars) }).partial(),
      response: { 200: z.object({ orders: z.array(listed), more }) },
    }),
    async ({ user, query }, reply) =>
      sendInPieces(reply, await listOrders(db, await findOrg(db, user.orgId), query), 'orders'),
  );

  app.post(
    '/orders',
    orderRoute('Add an order', {
      body: orderInput.safeExtend({ ...pinned, id: ownId }),
      response: { 201: orderShape },
    }),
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

  app.delete(
    '/pins',
    orderRoute('Forget the pin for an address. Orders that it placed stay where they are', {
      querystring: z.object({ address: text(LIMITS.addressChars) }),
      response: { 200: done },
    }),
    async ({ user, query }) => {
      await forgetPin(db, user.orgId, query.address);
      return { ok: true };
    },
  );
}
