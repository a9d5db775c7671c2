import { orderFields } from '@route-manager/core/schemas/order';
import { oneOrder, orderRoute, pinned } from '../orders/routes.js';
import { deleteOrder, editOrder } from './order-edits.js';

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
}
