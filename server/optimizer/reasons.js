import { NO_ROAD } from './network.js';

/** Why a job was left out. `capacity` means that no vehicle has room, and `shift` that none with room has time. */
export function reasonFor(solution, job) {
  const { vehicles, jobs, drive, mayCarry, startOf, endOf } = solution.network;
  const allowed = [...vehicles.keys()].filter((vehicle) => mayCarry(vehicle, job));
  if (allowed.length === 0) return 'no_vehicle';
  const joined = allowed.filter((vehicle) => drive(startOf(vehicle), job) + drive(job, endOf(vehicle)) < NO_ROAD);
  if (joined.length === 0) return 'unreachable';
  const fitsAShift = joined.some((vehicle) => solution.price(vehicle, [job]) < Infinity);
  return fitsAShift && allowed.every((vehicle) => jobs[job].load > solution.room[vehicle]) ? 'capacity' : 'shift';
}
