import { NO_ROAD } from './network.js';

/** Why a job was left out: each test narrows the vehicles, and the first that leaves none is the reason. */
export function reasonFor(solution, job) {
  const { network, room } = solution;
  const { vehicles, jobs, drive, mayCarry, startOf, endOf } = network;
  const there = (vehicle) => drive(startOf(vehicle), job);
  const back = (vehicle) => drive(job, endOf(vehicle));
  const tests = [
    ['no_vehicle', (vehicle) => mayCarry(vehicle, job)],
    ['unreachable', (vehicle) => there(vehicle) < NO_ROAD && back(vehicle) < NO_ROAD],
    ['capacity', (vehicle) => jobs[job].load <= vehicles[vehicle].capacity],
    ['shift', (vehicle) => solution.price(vehicle, [job]) < Infinity],
    ['capacity', (vehicle) => jobs[job].load <= room[vehicle]],
  ];
  let able = vehicles.map((_, vehicle) => vehicle);
  for (const [reason, passes] of tests) {
    able = able.filter(passes);
    if (able.length === 0) return reason;
  }
  return 'shift';
}
