// How far from the door an outcome was recorded. The phone measures it, and the driver and the planner read it alike.
import { distanceM } from './geo.js';
import { AT_DOOR_M } from './policy.js';
import { SECOND } from './time.js';

// Tracking gives a fix every 30 s. One that is much older may be from the drive to the door.
const FIX_AGE_MS = 90 * SECOND;

/** Whole metres from the order's point, or null without a fresh fix. `now` is on the clock that dated the fix. */
export const distanceFromDoor = (order, fix, now) =>
  fix && Math.abs(now - Date.parse(fix.at)) <= FIX_AGE_MS ? Math.round(distanceM(fix, order)) : null;

/** Takes a stop, or anything else with a `distanceM` that may be null. */
export const isFarFromDoor = (stop) => stop.distanceM > AT_DOOR_M;
