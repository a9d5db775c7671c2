// Instants travel and are stored as ISO 8601 strings in UTC, so they compare with < and >.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (ms) => new Date(ms).toISOString();

/** The UTC offset in minutes at `ms`, from the `[{ from, minutes }]` list that the server sends with a route. */
export const offsetAt = (utcOffsets, ms) =>
  (utcOffsets.findLast(({ from }) => Date.parse(from) <= ms) ?? utcOffsets[0]).minutes;
