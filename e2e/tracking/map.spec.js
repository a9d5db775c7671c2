import { DEPOT } from '../../server/testing/day.js';
import { expect, test } from '../support/fixtures.js';
import { between, headline, PHONE, trackedDay, vanPin } from './customer.js';

test.use({ viewport: PHONE });

async function vanOnItsWay(server) {
  const day = await trackedDay(server, { stops: 1 });
  await day.van.isAt(DEPOT);
  return day;
}

test('the van glides between fixes, or jumps for a reader who asks for less motion', async ({ server, page }) => {
  const { van, stops, links } = await vanOnItsWay(server);
  await page.goto(links[0]);
  await expect(vanPin(page)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your address' })).toBeVisible();

  // Once the customer has moved the map it stays put, so only the van moves the pin.
  await page.locator('canvas').press('ArrowLeft');
  await expect(page.getByRole('button', { name: 'Recenter' })).toBeVisible();
  await vanPin(page).hover({ trial: true });
  await vanPin(page).evaluate((pin) => {
    window.places = new Set();
    new MutationObserver(() => window.places.add(pin.style.transform)).observe(pin, { attributeFilter: ['style'] });
  });
  const placesSeen = () => page.evaluate(() => window.places.size);
  const top = async () => (await vanPin(page).boundingBox()).y;

  await page.emulateMedia({ reducedMotion: 'reduce' });
  const start = await top();
  await van.isAt(between(DEPOT, stops[0].order, 0.3));
  await expect.poll(top).toBeLessThan(start - 20);
  expect(await placesSeen()).toBeLessThanOrEqual(2);

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await van.isAt(between(DEPOT, stops[0].order, 0.6));
  await expect.poll(placesSeen).toBeGreaterThan(3);

  await page.getByRole('button', { name: 'Recenter' }).click();
  await expect(page.getByRole('button', { name: 'Recenter' })).toBeHidden();
});

for (const [cause, breakMap] of [
  ['its code does not arrive', (page) => page.route('**/assets/maplibre*', (route) => route.abort())],
  ['there is no WebGL', (page) => page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null))],
]) {
  test(`the page works without its map when ${cause}`, async ({ server, page }) => {
    const { van, stops, links } = await vanOnItsWay(server);
    await breakMap(page);
    await page.goto(links[0]);
    await expect(page.getByText("The map couldn't load")).toBeVisible();
    await expect(page.getByRole('region', { name: 'Where your driver is' })).toBeHidden();
    await expect(headline(page)).toHaveText(/\d min/);

    await van.deliver(stops[0]);
    await expect(headline(page)).toHaveText('Delivered');
    await expect(page.getByText("The map couldn't load")).toBeHidden();
  });
}
