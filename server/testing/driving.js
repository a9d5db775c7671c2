// A driver's calls, for tests that need a route worked without the app.
import { randomUUID } from 'node:crypto';

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export function proofForm({ file, ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  if (file) form.set('file', new Blob([file]), 'proof');
  return form;
}

/** Each call is stamped with `clock` and gives the whole reply, as the client's `send` does. */
export function driving(driver, clock) {
  const stamp = () => ({ id: randomUUID(), at: clock.iso() });
  const report = (stop, fields, headers) =>
    driver.send('POST', `/stops/${stop.id}/events`, { ...stamp(), ...fields }, headers);
  const calls = {
    report,
    checkIn: (stop, fields) => report(stop, { type: 'checkin', ...fields }),
    scan: (stop, code, fields) => report(stop, { type: 'scan', code, ...fields }),
    complete: (stop, fields) => report(stop, { type: 'outcome', status: 'Completed', ...fields }),
    reschedule: (stop, fields) =>
      report(stop, { type: 'outcome', status: 'Rescheduled', reason: 'nobody_home', ...fields }),
    checkOut: (stop, fields) => report(stop, { type: 'checkout', ...fields }),
    prove: (stop, fields) => driver.send('POST', '/proofs', proofForm({ ...stamp(), stopId: stop.id, ...fields })),
    /** A route event, such as `say(route, 'heading', { stopId })`. */
    say: (route, type, fields) => driver.send('POST', `/routes/${route.id}/events`, { ...stamp(), type, ...fields }),
    async deliver(stop) {
      await calls.checkIn(stop);
      await calls.complete(stop);
      return calls.checkOut(stop);
    },
  };
  return calls;
}
