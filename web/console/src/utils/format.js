import { kmInWords, metresInWords } from '@route-manager/core/distance-words';

const decimal = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

export const formatNumber = (value) => decimal.format(value);
export const countOf = (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
export const joined = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);
export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export function formatMinutes(minutes) {
  const whole = Math.round(minutes);
  return whole < 60 ? `${whole} min` : `${Math.floor(whole / 60)} h ${String(whole % 60).padStart(2, '0')} min`;
}

// Set whenever the org's settings are read, which is before any screen shows.
let units;
export const showDistancesIn = (chosen) => void (units = chosen);
export const formatKm = (km) => kmInWords(km, units);
export const formatMetres = (metres) => metresInWords(metres, units);

const collator = new Intl.Collator('en', { numeric: true });

/** In the order that people expect: Van 2 comes before Van 10. */
export const sortedBy = (items, nameOf) => items.toSorted((a, b) => collator.compare(nameOf(a), nameOf(b)));
