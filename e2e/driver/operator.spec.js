import { signIn } from '../../server/testing/client.js';
import { runCommand, spawnServer } from '../../server/testing/command.js';
import { dispatchedDay, morningZone, PASSWORD } from '../../server/testing/day.js';
import { createClock, makeTempFolder, removeFolder } from '../../server/testing/launch.js';
import { expect, inSequence, test } from '../support/driver-test.js';

const STOPS = 20;
const SIGNED = 4;
const NOBODY_HOME = 7;
const RESTART_AFTER = 10;

test(
  'An operator starts from an empty folder, and a driver works 20 stops while the server is out of reach',
  { tag: '@long' },
  async ({ app, page }) => {
    const env = { DATA_DIR: await makeTempFolder() };
    const email = 'admin@example.com';
    const args = ['org', 'create', '--name', 'Quay Vans', '--timezone', morningZone(Date.now()), '--email', email];
    expect(await runCommand(args, { env, input: `${PASSWORD}\n` })).toMatchObject({ code: 0 });
    let server = await spawnServer(env);

    try {
      const admin = await signIn(server.url, email, PASSWORD);
      const day = await dispatchedDay({ clock: createClock() }, { admin, stops: inSequence(STOPS) });
      // The test moves the phone's clock past each button's half-second guard, in place of waiting for it.
      await page.clock.install();
      const step = async (name) => {
        await expect(app.button(name)).toBeVisible();
        await page.clock.fastForward(500);
        await app.tap(name);
      };
      await app.signIn(server.url, day.driver);
      await app.keptForOffline();
      await server.stop('SIGKILL');

      await app.tap('Open stop');
      for (let number = 1; number <= STOPS; number++) {
        await expect(app.heading(`Stop ${number}`)).toBeVisible();
        await step('Check in');
        if (number === SIGNED) {
          await app.tap(/^Add proof/);
          await app.sign('Grace Hopper');
          await app.tap('Done');
        }
        if (number === NOBODY_HOME) await app.reschedule('Nobody home');
        else await step('Complete');
        if (number === RESTART_AFTER) {
          await expect(app.button('Check out')).toBeVisible();
          await page.reload();
        }
        await step('Check out');
      }
      await expect(page.getByText('19 completed, 1 rescheduled.')).toBeVisible();
      await expect(page.getByRole('switch', { name: /^Tracking/ })).not.toBeChecked();
      await app.expectPending(3 * STOPS + 1);

      server = await spawnServer({ ...env, PORT: new URL(server.url).port });
      await app.tap(/^Waiting to send/);
      await app.expectPending(0);

      const stops = await Promise.all(day.stops.map(({ id }) => admin.get(`/stops/${id}`)));
      expect(stops.map(({ status }) => status)).toEqual(
        stops.map((_, i) => (i + 1 === NOBODY_HOME ? 'Rescheduled' : 'Completed')),
      );
      for (const { events } of stops)
        expect(events.map(({ type }) => type)).toEqual(['checkin', 'outcome', 'checkout']);
      const times = stops.flatMap(({ checkInAt, checkOutAt }) => [checkInAt, checkOutAt]);
      expect(times).toEqual([...new Set(times)].sort());
      expect(stops[SIGNED - 1].proofs).toMatchObject([{ kind: 'signature', signerName: 'Grace Hopper' }]);
      expect(stops[NOBODY_HOME - 1].rescheduleReason).toBe('nobody_home');
      expect((await admin.get(`/plans/${day.plan.id}`)).status).toBe('closed');
    } finally {
      await server.stop();
      await removeFolder(env.DATA_DIR);
    }
  },
);
