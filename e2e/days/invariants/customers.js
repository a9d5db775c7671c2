// 4, for the customer: their page and their newest email say what has become of the order, and the page shows the van
// only when and as closely as it may.
import { distanceM } from '@route-manager/core/geo';
import { MINUTE, toIso } from '@route-manager/core/time';
import { expectSame, expectThat } from '../fault.js';
import { arrived, choose, deliveriesOf, endOf, isToDo, isWithin, MISTAKE, OFFICE } from '../world.js';

/** The most that steadying, and never showing a time within the present minute, can move a customer's time. */
const STEADYING_MS = 3 * MINUTE;
const DAY_AND_MONTH = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });
const COMING = ['scheduled', 'on_the_way', 'next'];

export const newsIn = (email) => email.headers['X-Delivery-News'];
const emailsOf = ({ stage }, order) => stage.mailer.messages.filter(({ to }) => to === order.fields.customerEmail);
const ago = ({ views }, ms) => toIso(Date.parse(views.at) - ms);

function checkPosition(day, { driverPos, state }, { id, route }, about) {
  const { world, views } = day;
  const atDoor = route.stops.find(({ status, elsewhere }) => status === 'CheckedIn' && !elsewhere);
  const first = route.upcoming.find((other) => other !== atDoor?.id);
  const isNear = [atDoor?.id, first].includes(id) && ['next', 'arrived'].includes(state);
  expectThat(isNear, 'only a customer who is at most one stop away sees the van', about);
  const fix = world.actions.find(({ type, at }) => type === 'fix' && at === route.position?.at);
  const mayShow =
    fix?.at >= ago(day, 5 * MINUTE) && fix.by.id === route.driver.id && !route.paused && !route.breakUntil;
  expectThat(mayShow, 'a position is fresh, and hidden in a pause or a break', about);
  const isExact = distanceM(driverPos, fix.spot) < 1;
  expectThat(
    driverPos.approximate !== isExact && distanceM(driverPos, fix.spot) < 400,
    'a position is where the van was',
    about,
  );
  if (!isExact) return;

  const served = arrived(world, ({ type, by, stop }) => type === 'checkin' && by === fix.by && stop.id !== id).at(-1);
  const isOnRoute =
    served &&
    views.listed.get(served.stop.id)?.route === route &&
    views.listed.get(served.stop.id).status !== 'Pending';
  const isPrivate = (atDoor && atDoor.id !== id) || (isOnRoute && distanceM(fix.spot, served.shown) <= 200);
  expectThat(!isPrivate, "the van is never shown exactly at another customer's door", about);
}

function checkComing(day, order, page, listed) {
  const about = { order: order.name, state: page.state, etaAt: page.etaAt };
  if (listed.status === 'CheckedIn')
    return expectSame(page.state, 'arrived', 'the page says when the driver has arrived', about);
  expectThat(COMING.includes(page.state), 'the page of a Pending stop says that it is coming', about);
  expectSame(
    page.destination.address,
    order.fields.address,
    'the page gives the address that the van is sent to',
    about,
  );
  if (!page.etaAt || !listed.etaAt) return;
  const isClose = isWithin(STEADYING_MS, page.etaAt, listed.etaAt);
  expectThat(isClose && page.etaAt >= day.views.at, "the page's ETA is Live's", { ...about, live: listed.etaAt });
  const times = [page.etaRange.from, page.etaAt, page.etaRange.to];
  expectSame(times, times.toSorted(), 'an ETA lies within its range', about);
}

async function checkPage(day, order, stop, page) {
  const { world, views } = day;
  const end = endOf(world, order);
  const listed = views.listed.get(stop.id);
  const about = { order: order.name, state: page.state, end };
  if (page.driverPos) {
    expectThat(listed, 'a stop that has left its route shows no van', about);
    checkPosition(day, page, listed, about);
  }
  const ending = ['delivered', 'cancelled'].includes(page.state) ? page.state : null;
  expectSame(ending, end, 'the page says delivered or cancelled when it is, and only then', about);

  if (end === 'delivered') {
    const doors = arrived(world, (tap) => tap.stop?.order === order && tap.shown).map(({ shown }) => shown.address);
    const isByOffice = deliveriesOf(world, order).some(({ by }) => by === OFFICE);
    const isTrue = isByOffice || doors.includes(page.destination.address);
    expectThat(isTrue, 'the page says where the parcel was really left', { ...about, page: page.destination.address });
  }
  if (end || listed?.rescheduleReason === MISTAKE) return;
  // A driver who checks in at a stop that was taken away is told so, and its customer is promised nothing by it.
  if (listed && isToDo(listed) && !stop.isWithdrawn && listed.route.date === views.today)
    return checkComing(day, order, page, listed);
  if (!day.touched.has(order) || listed?.status === 'CheckedIn') return;
  const needsDate = (await views.needingDate()).some(({ id }) => id === order.id);
  const saysNoDate = page.state === 'rescheduled' && !page.newWindow;
  expectSame(saysNoDate, needsDate, 'the page and the planner agree on whether an order needs a new date', about);
  if (page.newWindow) expectSame(page.newWindow.start, order.fields.windowStart, 'the page gives the new date', about);
}

/** Changes within two minutes make one email, so it is looked at once the order has been left alone for longer. */
async function checkNewestEmail(day, order, stop, email) {
  const { world, views, memory } = day;
  const changedAt = arrived(world, ({ stop }) => stop?.order === order).map(({ arrivedAt }) => arrivedAt);
  if (
    !day.touched.has(order) ||
    [order.changedAt, memory.replannedAt, ...changedAt].some((at) => at > ago(day, 5 * MINUTE))
  )
    return;
  const end = endOf(world, order);
  const news = newsIn(email);
  const about = { order: order.name, end, subject: email.subject };
  const needsDate = (await views.needingDate()).some(({ id }) => id === order.id);
  const isTrue = { delivered: end === 'delivered', cancelled: end === 'cancelled', missed: needsDate }[news];
  const isOver = [...views.listed.values()].some(
    (stop) => stop.order.id === order.id && stop.route.phase === 'over' && isToDo(stop),
  );
  expectThat((isTrue ?? end !== 'cancelled') || isOver, "a customer's newest email is still true", about);
  if (end || isOver) return;
  const isMissed =
    needsDate && views.listed.get(stop.id)?.state === 'missed' && order.changedAt < views.listed.get(stop.id).outcomeAt;
  expectThat(!isMissed || news === 'missed', 'a customer is emailed of a miss', about);
  if (needsDate) return;
  // While a driver is at an earlier address, the next email waits for their outcome.
  const door = views.listed.get(stop.id)?.status === 'CheckedIn' && views.listed.get(stop.id).order.address;
  if (door && door !== order.fields.address) {
    const isOfDoor = news === 'address' && email.text.includes(door);
    const wasNewOnce = emailsOf(day, order)
      .slice(0, -1)
      .every(({ text }) => !text.includes(door));
    return expectThat(!isOfDoor || wasNewOnce, 'no email gives an earlier address as the new one', about);
  }
  const date = DAY_AND_MONTH.format(Date.parse(order.fields.windowStart));
  const isComing = [order.fields.address, date].every((words) => email.text.includes(words));
  expectThat(isComing, "a customer's newest email has their address and date", about);
}

/** To save time, pages that the step is unlikely to have changed are looked at in rotation. */
function isLookingAt({ world, views, touched, story }, order, stop) {
  const isNear = views.routes.some(({ upcoming, position }) => position && upcoming.slice(0, 2).includes(stop.id));
  return isNear || touched.has(order) || order === choose(world.orders, story.length);
}

export async function customersAgree(day) {
  const { world, views, memory } = day;
  const links = (memory.links ??= new Map());
  if (views.routes.some(({ version }, i) => version !== day.before?.routes[i]?.version)) memory.replannedAt = views.at;
  for (const order of world.orders) {
    const stop = [...world.stops.values()].findLast((each) => each.order === order);
    if (!stop || !isLookingAt(day, order, stop)) continue;
    const key = `${stop.id} ${order.fields.customerEmail}`;
    if (!links.has(key)) links.set(key, (await views.detail(stop)).trackingUrl);
    const { status, body } = links.get(key) ? await views.page(links.get(key)) : { status: 410 };
    expectThat(status === 200 || stop.window.windowEnd < views.at, 'a link works until its window is over', order.name);
    if (status !== 200) {
      links.delete(key);
      continue;
    }
    await checkPage(day, order, stop, body);
    const email = emailsOf(day, order).at(-1);
    if (email) await checkNewestEmail(day, order, stop, email);
  }
}
