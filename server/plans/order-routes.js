// The calls that edit or cancel orders. Each says what that changed on dispatched routes.
import { LIMITS } from '@route-manager/core/limits';
import { date } from '@route-manager/core/schemas/fields';
import { orderFields } from '@route-manager/core/schemas/order';
import { z } from 'zod';
import { oneOrder, orderRoute, pinned } from '../orders/routes.js';
import { cancelOrders, moveOrders } from '../record/order-batches.js';
import { deleteOrder, editOrder } from '../record/order-edits.js';
import { withChanges } from './shapes.js';
import { summarize } from './summary.js';

const orderIds = z.array(z.string()).max(LIMITS.ordersAtOnce, `must be at most ${LIMITS.ordersAtOnce} orders`);
const skipped = z.array(z.object({ id: z.string(), code: z.string(), message: z.string() }));
export const batchShape = z.object({ changed: z.number(), skipped });
const manyOrders = (fields) => ({
  body: z.object({ orderIds, ...fields }),
  response: { 200: withChanges(batchShape) },
});

const edited = { ...oneOrder, response: { 200: withChanges(oneOrder.response[200]) } };

export default async function orderEditRoutes(app, services) {
  /** `edit(orgId, id, body)` is given the path's order, if the call is about one. */
  const summarizing =
    (edit) =>
    async ({ user: { orgId }, params: { id }, body }) => {
      const scope = { orgId, orderIds: id === undefined ? body.orderIds : [id] };
      const { result, changes } = await summarize(services, scope, () => edit(orgId, id, body));
      return { ...result, changes };
    };

  app.patch(
    '/orders/:id',
    orderRoute('Edit an order', { ...edited, body: orderFields.extend(pinned) }),
    summarizing((orgId, id, body) => editOrder(services, orgId, id, body)),
  );

  app.delete(
    '/orders/:id',
    orderRoute('Delete an order, or cancel it once it has been dispatched', edited),
    summarizing((orgId, id) => deleteOrder(services, orgId, id)),
  );

  app.post(
    '/orders/move',
    orderRoute('Give many orders a new date, at the same hours', manyOrders({ date })),
    summarizing((orgId, _id, body) => moveOrders(services, orgId, body)),
  );

  app.post(
    '/orders/cancel',
    orderRoute('Delete or cancel many orders', manyOrders()),
    summarizing((orgId, _id, body) => cancelOrders(services, orgId, body)),
  );
}
