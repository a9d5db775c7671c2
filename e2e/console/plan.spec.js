import { optimize, stockedDay } from '../../server/testing/day.js';
import {
  DESK,
  dialog,
  dragHandle,
  dragStop,
  field,
  fillIn,
  openScreen,
  optimizePlan,
  press,
  routeCard,
  signInToConsole,
  stopNames,
} from '../support/console.js';
import { expect, test } from '../support/fixtures.js';

test.use(DESK);

const namesOf = (route) => route.stops.map((stop) => stop.order.customerName);

/** Five stops on two vans that hold three each, open on Plan. `full` has three of them and `roomy` two. */
async function openTwoRoutes(page, server) {
  const { admin, date } = await stockedDay(server, { stops: 5, vans: 2 });
  const plan = await optimize(admin, (await admin.post('/plans', { date })).id, { timeLimitSec: 1 });
  await signInToConsole(page, admin);
  await openScreen(page, 'Plan');
  const [roomy, full] = plan.routes
    .toSorted((a, b) => a.stops.length - b.stops.length)
    .map((route) => ({
      ...route,
      names: namesOf(route),
      card: routeCard(page, route.vehicle.name),
      saved: async () => namesOf((await admin.get(`/plans/${plan.id}`)).routes.find(({ id }) => id === route.id)),
    }));
  return { admin, plan, roomy, full };
}

async function moveByKeyboard(page, name, keys) {
  await expect(dragHandle(page, name)).toBeEnabled();
  await dragHandle(page, name).press('Space');
  const announcement = page.locator('[aria-live=assertive]');
  await expect(announcement).toContainText('Over stop');
  for (const key of keys) {
    const before = await announcement.textContent();
    await page.keyboard.press(key);
    await expect(announcement).not.toHaveText(before);
  }
  await page.keyboard.press('Space');
}

test('the keyboard moves a stop within its route and to another, by arrows or from a list', async ({
  page,
  server,
}) => {
  const { plan, roomy, full } = await openTwoRoutes(page, server);
  const [a, b, c] = full.names;

  await moveByKeyboard(page, a, ['ArrowDown']);
  await expect.poll(full.saved).toEqual([b, a, c]);
  await expect(dragHandle(page, a)).toBeFocused();

  // The row that ends a route lies between it and the next.
  const isAbove = plan.routes[0].id === full.id;
  await moveByKeyboard(page, isAbove ? c : b, isAbove ? ['ArrowDown', 'ArrowDown'] : ['ArrowUp']);
  const expected = isAbove ? [c, ...roomy.names] : [...roomy.names, b];
  await expect.poll(roomy.saved).toEqual(expected);
  await expect(stopNames(roomy.card)).toHaveText(expected);

  const left = await full.saved();
  await expect(dragHandle(page, expected[1])).toBeEnabled();
  await dragHandle(page, expected[1]).press('Enter');
  await field(page, 'Route').selectOption(full.vehicleId);
  await field(page, 'Position').selectOption(`Before stop 2, ${left[1]}`);
  await press(page, 'Move');
  await expect.poll(full.saved).toEqual([left[0], expected[1], left[1]]);
});

test('a drag that overloads a van, or follows a colleague’s change, is refused with the reason', async ({
  page,
  server,
}) => {
  const { admin, plan, roomy, full } = await openTwoRoutes(page, server);
  await dragStop(page, roomy.names[0], full.card.getByText(full.names[1]));
  await expect(page.getByRole('alert')).toContainText(`${full.vehicle.name} would be over its capacity.`);
  await expect(stopNames(full.card)).toHaveText(full.names);
  await expect(dragHandle(page, roomy.names[0])).toBeFocused();
  await expect(stopNames(roomy.card)).toHaveText(roomy.names);

  await page.route('**/progress', (route) => route.abort());
  await admin.post(`/stops/${roomy.stops[0].id}/move`, { routeId: roomy.id, seq: 2, planVersion: plan.version });
  await dragStop(page, full.names[0], roomy.card.getByText(roomy.names[0]));
  await expect(page.getByRole('alert')).toContainText('The plan has changed');
  await expect(stopNames(roomy.card)).toHaveText(roomy.names.toReversed());

  // A folded route takes the stop at its end.
  await press(roomy.card, roomy.vehicle.name);
  await dragStop(page, full.names[0], roomy.card.getByRole('heading'));
  await expect.poll(roomy.saved).toEqual([...roomy.names.toReversed(), full.names[0]]);
});

test('a simulation with one more van places every order, and leaves the fleet alone', async ({ page, server }) => {
  const { admin } = await stockedDay(server, { stops: 3, vehicle: { capacity: 2 } });
  await signInToConsole(page, admin);
  await optimizePlan(page);

  await openScreen(page, 'Simulation');
  await page.getByRole('button', { name: 'Copy the plan' }).dblclick({ delay: 150 });
  await expect(routeCard(page, 'Left out')).toContainText('No vehicle has room');
  await press(page, 'Add vehicle');
  await press(dialog(page, 'Hypothetical vehicle'), 'Save');
  await press(page, 'Add order');
  await fillIn(dialog(page, 'Hypothetical order'), {
    'Customer name': 'New shop',
    Address: 'Mill Lane',
    Latitude: 43.74,
    Longitude: 7.42,
  });
  await press(page, 'Save');
  await press(page, 'Optimize');

  const total = (name) => page.getByRole('table', { name: 'Totals' }).getByRole('row', { name }).getByRole('cell');
  await expect(total('Unassigned')).toHaveText(['1', '1', '0', '−1']);
  await expect(total('Stops routed')).toHaveText(['2', '2', '4', '+2']);
  await expect(page.getByRole('button', { name: 'Dispatch' })).toHaveCount(0);
  expect((await admin.get('/vehicles')).vehicles).toHaveLength(1);

  const refused = [];
  page.on('response', (reply) => reply.status() >= 400 && refused.push(reply.url()));
  await press(page, 'Delete Simulation 1');
  const reloaded = page.waitForResponse('**/plans/*/simulations');
  await press(dialog(page, 'Delete Simulation 1?'), 'Delete');
  await (await reloaded).finished();
  await expect(page.getByText('No simulation for this date')).toBeVisible();
  expect(refused).toEqual([]);
});
