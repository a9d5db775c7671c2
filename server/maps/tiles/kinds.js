// What the street map draws: each OpenStreetMap tag's kind in web/map/style.js, and the zoom from which it shows.

/** The last zoom that has tiles of its own. Browsers enlarge these for closer views. */
export const MAX_ZOOM = 15;

const ROADS = {
  motorway: ['motorway', 5],
  trunk: ['primary', 6],
  primary: ['primary', 8],
  secondary: ['secondary', 10],
  tertiary: ['secondary', 11],
  motorway_link: ['secondary', 11],
  trunk_link: ['secondary', 11],
  primary_link: ['street', 12],
  secondary_link: ['street', 12],
  tertiary_link: ['street', 12],
  unclassified: ['street', 12],
  residential: ['street', 12],
  living_street: ['street', 12],
  road: ['street', 12],
  service: ['service', 14],
};
const WALKS = { pedestrian: ['street', 14], track: ['path', 14], footway: ['path', 15], path: ['path', 15] };
const PLACES = {
  city: ['town', 4],
  town: ['town', 8],
  village: ['town', 11],
  suburb: ['district', 12],
  quarter: ['district', 13],
  neighbourhood: ['district', 13],
  hamlet: ['district', 13],
};
const GREEN = /^(park|garden|golf_course|pitch|playground|grass|meadow|cemetery|recreation_ground|village_green)$/;

const own = (table, key) => (Object.hasOwn(table, key) ? table[key] : undefined);

export const isDrivable = (tags) => Object.hasOwn(ROADS, tags.highway);

export const placeKind = (tags) => own(PLACES, tags.place);

export function lineKind(tags) {
  const isHidden = tags.area === 'yes' || tags.indoor || ['sidewalk', 'crossing'].includes(tags.footway);
  const isUnderground = ['yes', 'culvert'].includes(tags.tunnel) || Number(tags.layer) < 0;
  if (isDrivable(tags)) return isHidden ? undefined : ROADS[tags.highway];
  if (isHidden || isUnderground) return undefined;
  if (tags.natural === 'coastline') return ['coast', 7];
  if (tags.railway === 'rail') return ['rail', tags.service ? 14 : 10];
  if (tags.waterway === 'river' || tags.waterway === 'canal') return ['stream', 9];
  return tags.waterway === 'stream' ? ['stream', 14] : own(WALKS, tags.highway);
}

export function areaKind(tags) {
  if (tags.building && tags.building !== 'no') return 'building';
  if (tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir') return 'water';
  if (tags.natural === 'wood' || tags.landuse === 'forest') return 'wood';
  return GREEN.test(tags.leisure) || GREEN.test(tags.landuse) ? 'green' : undefined;
}
