// 2, for Optimize and Insert: the work that they list can be done, and they lose none that was under way.
import { straightLineLeg } from '@route-manager/core/geo';
import { MINUTE, SECOND } from '@route-manager/core/time';
import { expectSame, expectThat } from '../fault.js';
import { isToDo } from '../world.js';

const total = (values) => values.reduce((sum, value) => sum + value, 0);
// A van that has been quick today is expected to go on so.
const QUICKEST_SHARE = 0.5;

function checkDrivable(route, was) {
  const about = route.vehicle.name;
  const toDo = route.stops.filter(isToDo);
  const load = total(toDo.map(({ order }) => order.load));
  const hadAll = toDo.every(({ id }) => was?.stops.some((stop) => stop.id === id));
  // A delivery that is reopened takes its room back, whatever the van has been given meanwhile.
  const isTold = route.problems.some(({ code }) => code === 'capacity') && hadAll;
  expectThat(load <= route.vehicle.capacity || isTold, 'no van is given more than it holds', about);

  const ahead = (route.upcoming ?? []).map((id) => route.stops.find((stop) => stop.id === id));
  let last;
  for (const stop of ahead.filter(({ status }) => status === 'Pending')) {
    const { plannedArrival, order } = stop;
    const busyMs = last && last.order.serviceMin * MINUTE + straightLineLeg(last.order, order).seconds * SECOND;
    const earliest = last ? Date.parse(last.plannedArrival) + QUICKEST_SHARE * busyMs : 0;
    const canBeThere = Date.parse(plannedArrival) >= Math.max(earliest, Date.parse(order.windowStart));
    expectThat(canBeThere, 'a van can be at each stop when it is planned to be', { about, last, stop });
    last = stop;
  }
  const isBack = !last || last.pastShift || route.returnAt <= route.shiftEndAt;
  expectThat(isBack, "a van is back by its shift's end, or the planner is told", about);
}

export async function replansCanBeDriven({ world, views, before, isReplanned }) {
  if (!isReplanned) return;
  const plan = await views.plan(views.today);
  for (const route of plan.routes) {
    const was = before?.routes.find(({ id }) => id === route.id);
    if (route.version !== was?.version) checkDrivable(route, was);
  }
  const km = total(plan.routes.map(({ distanceKm }) => distanceKm));
  expectThat(Math.abs(plan.totals.km - km) < 0.01, "a plan's totals are those of its routes", plan.totals);

  for (const was of before?.listed.values() ?? []) {
    const is = views.listed.get(was.id);
    const { name } = world.stops.get(was.id).order;
    if (was.route.date !== views.today) continue;
    expectThat(is, 'a replan takes no dispatched stop off its route', name);
    const { vehicle, shiftEndAt } = plan.routes.find(({ id }) => id === was.route.id);
    const staysOnVan = was.status !== 'Pending' || (!vehicle.offRoad && shiftEndAt > views.at);
    if (staysOnVan) expectSame(is.route.id, was.route.id, 'a replan takes no stop from a van that can go on', name);
  }
}
