// 2. Every order is delivered, cancelled, or on exactly one list of work to do.
import { expectThat } from '../fault.js';
import { dateOf, endOf, isToDo } from '../world.js';

async function listsWith({ views }, order) {
  const isIt = (item) => item.order.id === order.id;
  // A route whose day is over is no list of work, though a stop stays on it for a phone that has yet to report.
  const stops = [...views.listed.values()].filter((stop) => isIt(stop) && stop.route.date >= views.today);
  const lists = stops.filter(({ status }) => status === 'Pending').map(({ route }) => route.vehicle.name);

  const dates = new Set([views.today, dateOf(order.fields.windowStart)].filter((date) => date >= views.today));
  for (const date of dates) {
    const { unassigned, routes } = await views.plan(date);
    if (unassigned.some(isIt)) lists.push(`unassigned on ${date}`);
    if (routes.some(({ dispatchedAt, stops }) => !dispatchedAt && stops.some(isIt))) lists.push(`a draft of ${date}`);
  }
  if ((await views.needingDate()).some(({ id }) => id === order.id)) lists.push('Needs new date');
  return { lists, isBegun: stops.some((stop) => stop.status !== 'Pending' && isToDo(stop)) };
}

export async function everyOrderIsOnOneList(day) {
  for (const order of day.touched) {
    const end = endOf(day.world, order);
    const { lists, isBegun } = await listsWith(day, order);
    const details = { order: order.name, end, lists };
    expectThat(!end || lists.length === 0, 'a delivered or cancelled order is on no list', details);
    expectThat(lists.length <= 1, 'no order is on two lists', details);
    // A driver at its door has it in hand, and a mistaken check-in is under Needs attention.
    expectThat(end || isBegun || lists.length > 0, 'an order that is still to come is on a list', details);
  }
}
