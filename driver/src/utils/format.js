// Dates, lengths of time and addresses as the driver reads them. Times of day come from core's wall clock.
import dayjs from 'dayjs';

export const PHONE_USES_12_HOURS = /[ap]\.?\s?m/i.test(new Date(2000, 0, 1, 13).toLocaleTimeString());

export const formatDate = (date) => dayjs(date).format('dddd D MMMM');

export const formatSeconds = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

const COUNTRIES =
  /^(United (States( of America)?|Kingdom)|Canada|Australia|New Zealand|Ireland|India|France|Germany)$/i;
// "NY", "NY 11412-1234", "NSW 2000", "USA" or "11412".
const REGION_CODES = /^(([A-Z]{2}|NSW|VIC|QLD|TAS|ACT|USA)( \d{4,5}(-\d{4})?)?|\d{5,6}(-\d{4})?)$/;

/** Without the state, numeric postcode and country. The first two parts may be the street and flat, and always stay. */
export const shortAddress = (address) =>
  address
    .split(', ')
    .filter((part, index) => index < 2 || !(COUNTRIES.test(part) || REGION_CODES.test(part)))
    .join(', ');
