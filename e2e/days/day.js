// One running day: the world, the product, and what happens by itself between two commands.
import { MINUTE, SECOND } from '@route-manager/core/time';
import { expectSame } from './fault.js';
import { readViews } from './views.js';
import { createWorld, dateOf, housesIn } from './world.js';

const POLL_MS = 15 * SECOND;
// A phone works a forgotten check-out out at once, so the server is not left a minute behind it.
const JOB_MINUTES = { 'forgotten-check-outs': 0, learning: Infinity };

const outlineOf = (listed) =>
  JSON.stringify(listed && [listed.status, listed.checkOutAt, listed.order, listed.route.id, listed.route.driver]);

/** Optimize and Insert choose the van, so the world learns from Live which driver has been given which stop. */
function noteDispatches({ world, views, before, touched }) {
  for (const { id, status, order, route, removed } of views.listed.values()) {
    const stop = world.stops.get(id) ?? { id, order: world.orders.find((each) => each.id === order.id), drivers: [] };
    const driver = world.drivers.find((each) => each.id === route.driver?.id);
    if (stop.routeId !== route.id || stop.driver !== driver) stop.givenAt = views.at;
    world.stops.set(
      id,
      Object.assign(stop, { routeId: route.id, date: route.date, driver, isWithdrawn: Boolean(removed) }),
    );
    if (status === 'Pending') stop.window = { windowStart: order.windowStart, windowEnd: order.windowEnd };
    if (!stop.drivers.includes(driver)) stop.drivers.push(driver);
    for (const house of housesIn(order.address)) driver.mayKnow.add(house);
  }
  for (const stop of world.stops.values()) {
    if (!views.listed.has(stop.id)) stop.driver = null;
    if (outlineOf(views.listed.get(stop.id)) !== outlineOf(before?.listed.get(stop.id))) touched.add(stop.order);
  }
}

/** A push nudge, sent by hand so that it comes at the same point in every replay. */
async function nudge({ world, views, before }, handset) {
  const { driver } = handset;
  const versionsIn = (seen) =>
    String(seen?.routes.filter((route) => route.driver?.id === driver.id).map(({ id, version }) => id + version));
  // Work on a driver's other phone is promised only with the next whole list.
  const isNews = (tap) => tap.by === driver && tap.handset !== handset && tap.arrivedAt > before?.at;
  if (versionsIn(views) !== versionsIn(before) || world.actions.some(isNews)) await handset.phone.actions.refresh();
}

export async function createDay(stage, invariants) {
  await stage.reset();
  const { server } = stage;
  const { clock } = server;
  const world = createWorld(stage.drivers);
  let linesChecked = 0;
  let jobsRanAt = clock.now();

  async function settle() {
    for (const { phone } of day.handsets()) await phone.settle();
    await server.services.mail.drain();
  }

  async function runJobs() {
    const { jobs } = server.services;
    const minutes = Math.floor(clock.now() / MINUTE) - Math.floor(jobsRanAt / MINUTE);
    const isDue = (name) => minutes >= (JOB_MINUTES[name] ?? (/^(delete|expire)/.test(name) ? 60 : 1));
    for (const name of jobs.names().filter(isDue)) await jobs.run(name);
    jobsRanAt = clock.now();
  }

  const day = {
    stage,
    world,
    planner: await stage.signIn(stage.planner),
    /** The dates that have been planned. */
    dates: new Set(),
    story: [],
    /** What the product showed after this step, and after the one before. */
    views: null,
    before: null,
    /** What this step did: the orders that it bore on, the replies that drivers got, and the planner's edit or replan. */
    touched: new Set(),
    replies: [],
    edit: null,
    isReplanned: false,
    /** For an invariant's own notes from one step to the next. */
    memory: {},

    now: () => clock.iso(),
    today: () => dateOf(clock.iso()),
    say: (words) => day.story.push(`${clock.iso().slice(5, 19).replace('T', ' ')}  ${words}`),
    handsets: () => world.drivers.flatMap(({ phones }) => phones),
    touchAll: () => world.orders.forEach((order) => day.touched.add(order)),

    /** No two actions share an instant. */
    pause: (ms = SECOND) => clock.advance(ms),

    async wait(ms) {
      await settle();
      clock.advance(ms);
      await runJobs();
      for (const { phone } of day.handsets()) phone.app.runDueTimers();
      await settle();
    },

    /** Does something, lets the phones poll, and checks every invariant. */
    async step(act) {
      await act();
      // The command found nothing to act on, or its parts were steps of their own.
      if (day.story.length === linesChecked) return;
      linesChecked = day.story.length;
      await day.wait(POLL_MS);
      day.before = day.views;
      day.views = await readViews(day);
      noteDispatches(day);
      for (const handset of day.handsets()) if (handset.isConnected()) await nudge(day, handset);
      await settle();

      const failed = day.replies.filter(({ status }) => status >= 500).map(({ url }) => url);
      const crashes = day.handsets().flatMap(({ phone }) => phone.crashes);
      expectSame([...failed, ...crashes, ...stage.errors], [], 'neither the server nor the app reports an error');
      for (const check of invariants) await check(day);
      Object.assign(day, { touched: new Set(), replies: [], edit: null, isReplanned: false });
      day.pause();
    },

    async close() {
      for (const { phone } of day.handsets()) phone.kill();
      await settle();
    },
  };
  return day;
}
