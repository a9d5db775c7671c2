// The product's thresholds. Each answers one question, and every rule that asks that question uses it.
import { HOUR, MINUTE } from './time.js';

/** A fix or a driver's action is evidence of the present for this long. After that the van is silent. */
export const FRESH_MS = 5 * MINUTE;

/** A planner who is rearranging a route, or a phone that is sending its backlog, is given this long to finish. */
export const SETTLING_MS = 2 * MINUTE;

/** A van that stands this long has stopped: for a break, or with a check-out forgotten. */
export const STOPPED_MS = 15 * MINUTE;

/** A van that is expected within this time is near. */
export const NEAR_MS = 30 * MINUTE;

/** A route's day runs from this long before its shift until this long after it. */
export const OFF_DUTY_MS = 2 * HOUR;

/** The flats of one building share a point. Houses in a terrace are further apart than this. */
export const ONE_DOOR_M = 2;

/** Two points this close are one spot, give or take GPS. */
export const SAME_SPOT_M = 50;

/** A phone further than this from a door is not at it. */
export const AT_DOOR_M = 300;
