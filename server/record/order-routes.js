import { LIMITS } from '@route-manager/core/limits';
import { date } from '@route-manager/core/schemas/fields';
import { orderFields } from '@route-manager/core/schemas/order';
import { z } from 'zod';
import { oneOrder, orderRoute, pinned } from '../orders/routes.js';
import { cancelOrders, moveOrders } from './order-batches.js';
import { deleteOrder, editOrder } from './order-edits.js';

const orderIds = z.array(z.string()).max(LIMITS.ordersAtOnce, `must be at most ${LIMITS.ordersAtOnce} orders`);
const skipped = z.array(z.object({ id: z.string(), code: z.string(), message: z.string() }));
export const batchShape = z.object({ changed: z.number(), skipped });
const manyOrders = (fields) => ({
  body: z.object({ orderIds, ...fields }),
  response: { 200: batchShape },
});

export default async function orderEditRoutes(app, services) {
  app.patch(
    '/orders/:id',
    orderRoute('Edit an order', { ...oneOrder, body: orderFields.extend(pinned) }),
    ({ user, params, body }) => editOrder(services, user.orgId, params.id, body),
  );

  app.delete(
    '/orders/:id',
    orderRoute('Delete an order, or cancel it once it has been dispatched', oneOrder),
    ({ user, params }) => deleteOrder(services, user.orgId, params.id),
  );

  app.post(
    '/orders/move',
    orderRoute('Give many orders a new date, at the same hours', manyOrders({ date })),
    ({ user, body }) => moveOrders(services, user.orgId, body),
  );

  app.post('/orders/cancel', orderRoute('Delete or cancel many orders', manyOrders()), ({ user, body }) =>
    cancelOrders(services, user.orgId, body),
  );
}
