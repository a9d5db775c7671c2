// Finds an address's place: a pin that the org dropped for it before, or else that exact house on the map.
import { ownedBy } from '../db/owned.js';
import { inChunks } from '../db/portable.js';

/** The same for spellings that differ only in case, accents, spacing, commas and full stops. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/\p{Diacritic}/gu, '')
    .toLowerCase()
    .replace(/[\s,.]+/g, ' ')
    .trim();

export const rememberPin = (db, orgId, { address, lat, lng }) =>
  db
    .insertInto('pins')
    .values({ orgId, addressKey: foldText(address), lat, lng })
    .onConflict((conflict) => conflict.columns(['orgId', 'addressKey']).doUpdateSet({ lat, lng }))
    .execute();

async function pinsFor(db, orgId, addresses) {
  const pins = new Map();
  for (const keys of inChunks([...new Set(addresses.map(foldText))])) {
    const rows = await ownedBy(db, 'pins', orgId).selectAll().where('addressKey', 'in', keys).execute();
    for (const { addressKey, lat, lng } of rows) pins.set(addressKey, { lat, lng });
  }
  return addresses.map((address) => pins.get(foldText(address)));
}

/** `{ lat, lng }` or null for each address. */
export async function locateAddresses({ db, maps }, orgId, addresses) {
  const pins = await pinsFor(db, orgId, addresses);
  return Promise.all(
    addresses.map(async (address, i) => {
      const place = pins[i] ?? (await maps.findHouse(address));
      return place && { lat: place.lat, lng: place.lng };
    }),
  );
}

export async function suggestAddresses({ db, maps }, org, query) {
  const [[pin], found] = await Promise.all([
    pinsFor(db, org.id, [query]),
    maps.suggest(query, { near: org.depot ?? undefined }),
  ]);
  return pin ? [{ label: query, ...pin, level: 'house', pinned: true }, ...found] : found;
}
