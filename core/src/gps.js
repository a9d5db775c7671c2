// Which GPS fixes a phone keeps.
import { distanceM } from './geo.js';
import { SECOND } from './time.js';

const SAMPLE_MS = 30 * SECOND;
const SAMPLE_M = 50;
export const WORST_ACCURACY_M = 100;

/** expo-location and the browser describe a position alike. */
export const fixOf = (coords, timestamp) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  speedMps: coords.speed,
  timestamp,
});

const isWithin = (value, lowest, highest) => Number.isFinite(value) && value >= lowest && value <= highest;

/** False for impossible coordinates, and for an accuracy that is unknown or worse than 100 m. */
const isGoodPoint = ({ lat, lng, accuracyM }) =>
  isWithin(lat, -90, 90) && isWithin(lng, -180, 180) && isWithin(accuracyM, 0, WORST_ACCURACY_M);

/** Receivers report an unknown speed as null, NaN or a negative number. */
export const knownSpeed = (speedMps) => (isWithin(speedMps, 0, Infinity) ? speedMps : null);

// A clock that was set back must not silence a parked van, so the gap counts in either direction.
const isDue = (last, fix) =>
  !last || Math.abs(Date.parse(fix.at) - Date.parse(last.at)) >= SAMPLE_MS || distanceM(last, fix) >= SAMPLE_M;

/** The good fixes that come 30 s or 50 m, whichever is first, after the one kept before them. */
export function sampleFixes(lastKept, fixes) {
  const kept = [];
  for (const fix of fixes) {
    if (isGoodPoint(fix) && isDue(kept.at(-1) ?? lastKept, fix)) kept.push(fix);
  }
  return kept;
}

/**
 * A fix's time as the phone's clock would have read it. The server corrects every time by the phone's error, `skewMs`,
 * but Android may stamp a fix with satellite time, which is right already and would be corrected into a wrong one.
 */
export function onPhoneClock(timestamp, { now, skewMs }) {
  const isTrueTime = Math.abs(timestamp - (now + skewMs)) < Math.abs(timestamp - now);
  return Math.min(now, Math.round(isTrueTime ? timestamp - skewMs : timestamp));
}
