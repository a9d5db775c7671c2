// Rounds with known habits, for tests.
import { straightLineLeg } from '@route-manager/core/geo';
import { DAY, HOUR, SECOND, toIso } from '@route-manager/core/time';
import fc from 'fast-check';
import { replayDays } from './replay.js';

const FIRST_DAY = Date.parse('2027-03-01');
const DEPOT = { lat: 43.7, lng: 7.4 };

/** A seeded source of numbers from 0 to 1. */
export function randomNumbers(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 30_011 });
  let next = 0;
  return () => numbers[next++ % numbers.length] / 10_000;
}

/**
 * A round on the `day`th day from 09:00 UTC, planned at 5 minutes a stop. Legs take `parkSec` plus `pace` times the
 * router's time, and stops `serviceSec`, each give or take 30%. `extraSec(index)` lengthens a leg.
 */
export function madeUpRound(random, day, habits = {}) {
  const { driverId = 'ada', count = 20, pace = 1.5, parkSec = 60, serviceSec = 120, extraSec = () => 0 } = habits;
  const about = (seconds) => seconds * (0.7 + 0.6 * random()) * SECOND;
  const start = { ...DEPOT, at: FIRST_DAY + day * DAY + 9 * HOUR };
  let last = { ...start, leftAt: start.at };
  const stops = Array.from({ length: count }, (_, index) => {
    const place = { lat: DEPOT.lat + 0.03 * random(), lng: DEPOT.lng + 0.03 * random() };
    const roadSec = straightLineLeg(last, place).seconds;
    const arrivedAt = last.leftAt + about(parkSec + pace * roadSec) + extraSec(index) * SECOND;
    return (last = { id: index, ...place, roadSec, serviceMin: 5, arrivedAt, leftAt: arrivedAt + about(serviceSec) });
  });
  return { date: toIso(start.at).slice(0, 10), offsetMin: 0, driverId, count, start, stops };
}

/** What had been learned after each of `days`, which are lists of rounds. */
export const learnNightly = (days) => Array.from(replayDays(days), ({ learned }) => learned);
