// Dates, lengths of time and addresses as the driver reads them. Times of day come from core's wall clock.
import dayjs from 'dayjs';

export const phoneUses12Hours = () => /[ap]\.?\s?m/i.test(new Date(2000, 0, 1, 13).toLocaleTimeString());

export const formatDate = (date) => dayjs(date).format('dddd D MMMM');

export const formatSeconds = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

const COUNTRIES =
  /^(United (States( of America)?|Kingdom)|Canada|Australia|New Zealand|Ireland|India|France|Germany)$/i;
// "NY", "NY 11412-1234", "NSW 2000", "USA" or "11412".
const REGION_CODES = /^(([A-Z]{2}|NSW|VIC|QLD|TAS|ACT|USA)( \d{4,5}(-\d{4})?)?|\d{5,6}(-\d{4})?)$/;

const isRegion = (part) => COUNTRIES.test(part) || REGION_CODES.test(part);

/**
 * Without the state, numeric postcode and country. A flat such as "PH" or "12004" looks like one of those, so only their
 * last run goes, and never a code that stands alone or either of the first two parts.
 */
export function shortAddress(address) {
  const parts = address.split(', ');
  const end = parts.findLastIndex(isRegion) + 1;
  const start = parts.findLastIndex((part, index) => index < end && (index < 2 || !isRegion(part))) + 1;
  const run = parts.splice(start, end - start).join(' ');
  return /^(\w\w|\d+)$/.test(run) ? address : parts.join(', ');
}

const DOOR_PART = /\d|^\w\w?$|\b(apt|apartment|flat|unit|suite|floor|block|basement|rear)\b/i;

/** The parts that tell one door from the next, which are those before the town. */
export function streetAndFlat(address) {
  const parts = address.split(', ');
  const town = parts.findIndex((part, index) => index > 0 && !DOOR_PART.test(part));
  return town < 0 ? address : parts.slice(0, town).join(', ');
}
