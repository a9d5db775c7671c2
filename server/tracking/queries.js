/** The stops that delivered these orders, by order id. */
export async function deliveriesOf(db, orders) {
  if (orders.length === 0) return new Map();
  const ids = orders.map(({ id }) => id);
  const stops = await db.selectFrom('stops').selectAll().where('orderId', 'in', ids).execute();
  const withOrder = (stop) => [stop.orderId, { ...stop, order: orders[ids.indexOf(stop.orderId)] }];
  return new Map(stops.filter(({ status }) => status === 'Completed').map(withOrder));
}
