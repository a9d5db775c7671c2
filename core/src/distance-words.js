// Distances are stored in kilometres and metres, and read in the org's `units`: 'km' or 'mi'.
const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;

// The first use of Intl loads its data, which would delay the opening of the driver's app.
const decimal = (number) => String(Math.round(number * 10) / 10).replace(/\B(?=(\d{3})+\b)/g, ',');

/** "12.4 km" or "7.7 mi". */
export const kmInWords = (km, units) => (units === 'mi' ? `${decimal(km / KM_PER_MILE)} mi` : `${decimal(km)} km`);

/** For a way that may be short: "350 m" or "820 ft", and from a thousand of those, as `kmInWords`. */
export function metresInWords(metres, units) {
  const [length, unit] = units === 'mi' ? [metres / METRES_PER_FOOT, 'ft'] : [metres, 'm'];
  const rounded = Math.round(length / 10) * 10;
  return rounded < 1000 ? `${rounded} ${unit}` : kmInWords(metres / 1000, units);
}
