// Finds an address's place: a pin that the org dropped for it before, or else that exact house on the map.
import { ownedBy } from '../db/owned.js';
import { inChunks } from '../db/portable.js';
import { foldText } from '../util/fold-text.js';

export const rememberPin = (db, orgId, { address, lat, lng }) =>
  db
    .insertInto('pins')
    .values({ orgId, addressKey: foldText(address), lat, lng })
    .onConflict((conflict) => conflict.columns(['orgId', 'addressKey']).doUpdateSet({ lat, lng }))
    .execute();

export const forgetPin = (db, orgId, address) =>
  db.deleteFrom('pins').where('orgId', '=', orgId).where('addressKey', '=', foldText(address)).execute();

async function pinsFor(db, orgId, addresses) {
  const pins = new Map();
  for (const keys of inChunks([...new Set(addresses.map(foldText))])) {
    const rows = await ownedBy(db, 'pins', orgId).selectAll().where('addressKey', 'in', keys).execute();
    for (const { addressKey, lat, lng } of rows) pins.set(addressKey, { lat, lng, level: 'pin' });
  }
  return addresses.map((address) => pins.get(foldText(address)));
}

/** `{ lat, lng, level }` or null for each address. */
export async function locateAddresses({ db, maps }, orgId, addresses) {
  const pins = await pinsFor(db, orgId, addresses);
  return Promise.all(addresses.map((address, i) => pins[i] ?? maps.findHouse(address)));
}

export async function suggestAddresses({ db, maps }, org, query) {
  const [[pin], found] = await Promise.all([
    pinsFor(db, org.id, [query]),
    maps.suggest(query, { near: org.depot ?? undefined }),
  ]);
  return pin ? [{ label: query, ...pin }, ...found] : found;
}
