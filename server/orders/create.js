import { locateAddresses, rememberPin } from './locate.js';
import { insertOrders } from './queries.js';
import { addressNotFound } from './refusals.js';

export async function withPlace(services, orgId, fields) {
  if (fields.lat != null || fields.lng != null) return fields;
  const [place] = await locateAddresses(services, orgId, [fields.address]);
  if (!place) throw addressNotFound();
  return { ...fields, ...place };
}

/** Unless the caller says otherwise, coordinates given for an address that the map lacks are a pin to remember. */
export const isPin = async ({ maps }, { pinned, address, lat }) =>
  pinned ?? (lat != null && !(await maps.findHouse(address)));

export async function createOrder(services, orgId, input) {
  const pinned = await isPin(services, input);
  const { pinned: _asked, ...fields } = await withPlace(services, orgId, input);
  return services.db.transaction().execute(async (trx) => {
    if (pinned) await rememberPin(trx, orgId, fields);
    const [order] = await insertOrders(trx, orgId, [fields], services.now());
    return order;
  });
}
