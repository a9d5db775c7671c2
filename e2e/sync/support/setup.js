import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { dispatchedDay } from '../../../server/testing/day.js';
import { MORNING } from '../../../server/testing/server.js';
import { launchStandIn } from '../../../server/testing/stand-in.js';
import { signedInPhone } from './phone.js';

// A file's tests share one server, each with an org of its own and the clock put back to the morning.
let server;
beforeAll(async () => {
  server = await launchStandIn({ at: MORNING });
});
afterAll(() => server.close());

/** A dispatched day on the stand-in, with the first driver's phone signed in. The app must report no crash. */
export async function startPhoneDay({ phone: phoneOptions, ...options } = {}) {
  server.clock.advance(Date.parse(MORNING) - server.clock.now());
  Object.assign(server.switches, { delayMs: 0, offline: false, conflict: false });
  const phones = [];
  onTestFinished(async () => {
    phones.forEach((phone) => phone.kill());
    await Promise.all(phones.map((phone) => phone.settle()));
    expect(phones.flatMap((phone) => phone.crashes)).toEqual([]);
  });
  const day = await dispatchedDay(server, options);

  async function addPhone(driver, more) {
    phones.push(await signedInPhone(server, driver, more));
    return phones.at(-1);
  }

  return {
    ...day,
    server,
    addPhone,
    phone: await addPhone(day.driver, phoneOptions),
    /** The stop as the planner sees it, with its scans and proofs. */
    onServer: (stop) => day.admin.get(`/stops/${stop.id}`),
    /** The rows that this day's drivers made. */
    rowsOf(table) {
      const maker = ['stopEvents', 'routeEvents', 'sessions'].includes(table) ? 'userId' : 'driverId';
      const drivers = day.drivers.map(({ user }) => user.id);
      return server.services.db.selectFrom(table).selectAll().where(maker, 'in', drivers).execute();
    },
    async move(stop, routeId, seq) {
      const { version } = await day.admin.get(`/plans/${day.plan.id}`);
      await day.admin.post(`/stops/${stop.id}/move`, { routeId, seq, planVersion: version });
    },
  };
}
