import { DAY, HOUR } from '@route-manager/core/time';
import { trackedDay, useServer } from '../../tracking/testing/day.js';

/** One server for a test file, and days on it whose first emails have gone. */
export function useEmailedDays() {
  const t = useServer();
  const iso = (ms) => t.server.clock.iso(ms);
  const tomorrow = () => ({ windowStart: iso(DAY), windowEnd: iso(DAY + HOUR) });

  // Each test begins on a morning of its own, so that the clock's job meets no other test's routes.
  async function emailedDay(...vans) {
    t.server.clock.advance(3 * DAY - ((t.server.clock.now() - 7 * HOUR) % DAY));
    const day = await trackedDay(t, ...vans);
    await t.server.services.mail.drain();
    const edit = (stop, fields) => day.admin.patch(`/orders/${stop.orderId}`, fields);
    const updatesTo = async (stop) => (await day.newsTo(stop)).filter((news) => !['dispatched', 'next'].includes(news));
    const secondsTo = async (stop) => (await day.newsTo(stop)).filter((news) => news === 'next').length;
    return { ...day, edit, updatesTo, secondsTo };
  }

  return { t, iso, tomorrow, emailedDay };
}
