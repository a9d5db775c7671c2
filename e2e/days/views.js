// What the product shows at one moment, through its API. Each view is fetched when it is first asked for.
import Papa from 'papaparse';
import { dateOf } from './world.js';

function once(read) {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, read(key)).get(key);
}

// Live also lists a miss that was reopened and then taken off its route, for the day's results.
const isOnRoute = ({ status, state }) => status !== 'Pending' || state === 'ahead';

export async function readViews({ planner, stage, dates, now }) {
  const routes = [];
  for (const date of dates) {
    const live = await planner.get(`/live?date=${date}`);
    routes.push(...live.routes.map((route) => ({ ...route, date, stops: route.stops.filter(isOnRoute) })));
  }
  const listed = new Map(routes.flatMap((route) => route.stops.map((stop) => [stop.id, { ...stop, route }])));

  return {
    at: now(),
    today: dateOf(now()),
    /** Live's routes, of every date that has had any. */
    routes,
    /** Their stops by id, each with its `route`. */
    listed,
    plan: once((date) => planner.demand('POST', '/plans', { date })),
    detail: once((stop) => planner.get(`/stops/${stop.id}`)),
    needingDate: once(async () => (await planner.get('/orders?needsNewDate=true')).orders),
    page: once((link) => stage.guest.send('GET', `/track/${link.split('/').at(-1)}`)),
    results: once(async () => {
      const file = await planner.get(`/reports/stops.csv?from=${[...dates][0]}&to=${[...dates].sort().at(-1)}`);
      return Papa.parse(file, { header: true, skipEmptyLines: true }).data;
    }),
  };
}
