// What a route costs under each goal, in seconds of driving. The search weighs routes by this and by nothing else.

/** What a second of lateness costs, whatever the goal. */
export const LATE_WEIGHT = 1000;

/** What a second inside a window's margin costs: worth a short detour, but never worth making anyone late. */
const TIGHT_WEIGHT = 3;

// Waiting costs a little less than driving, so that no van is sent the long way round to pass the time.
const WAIT_WEIGHT = 0.9;

// Work beyond a van's share costs more the further beyond it is. Too little work costs nothing, so a detour never pays.
const EVEN_WEIGHT = 6;

/** A goal that counts waiting also lets a van leave later. `hot` is the search's first temperature: evening out takes larger steps. */
export const GOALS = {
  driving: { waitWeight: 0, evenWeight: 0, hot: 1.25 },
  hours: { waitWeight: WAIT_WEIGHT, evenWeight: 0, hot: 1.25 },
  even: { waitWeight: WAIT_WEIGHT, evenWeight: EVEN_WEIGHT, hot: 12 },
};

/** `busy` is the day's driving and service, `rest` is its break, and `share` is what the two would be if every van had the same. */
export function costOf(
  { waitWeight, evenWeight },
  { drive, late, tight = 0, wait = 0, busy = 0, rest = 0 },
  share = 1,
) {
  const beyond = Math.max(0, busy + rest - share);
  return (
    drive +
    LATE_WEIGHT * late +
    TIGHT_WEIGHT * tight +
    waitWeight * (wait + rest) +
    (evenWeight * beyond * beyond) / share
  );
}
