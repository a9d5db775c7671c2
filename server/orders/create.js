import { isUniqueViolation } from '../db/portable.js';
import { locateAddresses, rememberPin } from './locate.js';
import { insertOrders } from './queries.js';
import { addressNotFound, idTaken } from './refusals.js';

export async function withPlace(services, orgId, fields) {
  if (fields.lat != null || fields.lng != null) return fields;
  const [spot] = await locateAddresses(services, orgId, [fields.address]);
  if (!spot) throw addressNotFound();
  return { ...fields, lat: spot.lat, lng: spot.lng };
}

/** Unless the caller says otherwise, coordinates given for an address that the map lacks are a pin to remember. */
export const isPin = async ({ maps }, { pinned, address, lat }) =>
  pinned ?? (lat != null && !(await maps.findHouse(address)));

async function addOrder(services, orgId, input) {
  const pinned = await isPin(services, input);
  const { pinned: _asked, ...fields } = await withPlace(services, orgId, input);
  return services.db.transaction().execute(async (trx) => {
    if (pinned) await rememberPin(trx, orgId, fields);
    const [order] = await insertOrders(trx, orgId, [fields], services.now());
    return order;
  });
}

/** With an `id` of the caller's own, a repeat gives the order that was stored, even while the first is on its way. */
export async function createOrder(services, orgId, input) {
  const stored = async () => {
    const order = await services.db.selectFrom('orders').selectAll().where('id', '=', input.id).executeTakeFirst();
    if (order && order.orgId !== orgId) throw idTaken();
    return order;
  };
  try {
    return (input.id && (await stored())) ?? (await addOrder(services, orgId, input));
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    return stored();
  }
}
