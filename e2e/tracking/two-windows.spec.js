import { driverApp, PHONE as DRIVER_PHONE } from '../support/driver.js';
import { expect, test } from '../support/fixtures.js';
import { importTown } from '../support/town.js';
import { between, headline, PHONE, trackedDay, vanPin } from './customer.js';

test.use(DRIVER_PHONE);

test("as the driver's app moves and delivers, the customer's page goes from scheduled to Delivered", async ({
  server,
  browser,
  context,
  page,
}) => {
  const { depot, addresses } = await importTown(server);
  const { driver, stops, links } = await trackedDay(server, {
    stops: [addresses[0], addresses.at(-1)],
    vehicle: { depotLat: depot.lat, depotLng: depot.lng },
  });
  const [first, second] = stops.map(({ order }) => order);
  const driveTo = ({ lat, lng }) => context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });

  const customer = await browser.newPage({ viewport: PHONE, reducedMotion: 'reduce' });
  const requests = [];
  customer.context().on('request', (request) => requests.push(request));
  await customer.goto(links[1]);
  await expect(headline(customer)).toContainText('Scheduled');

  const app = driverApp(page);
  await driveTo(depot);
  await app.signIn(server.url, driver);
  await page.getByRole('switch', { name: /^Tracking/ }).click();
  await expect(headline(customer)).toContainText('On the way');
  await expect(vanPin(customer)).toBeHidden();

  await driveTo(first);
  await app.openStop(first.customerName);
  await app.deliver();
  await expect(headline(customer)).toContainText("You're planned next");
  await expect(customer.getByText('Approximate location')).toBeVisible();
  await expect(customer.getByRole('link', { name: '© OpenStreetMap' })).toBeVisible();

  await driveTo(between(first, second));
  await expect(customer.getByText('Approximate location')).toBeHidden();
  await expect(vanPin(customer)).toBeInViewport();

  await driveTo(second);
  await app.checkIn();
  await expect(headline(customer)).toContainText('Your driver is here');
  await app.tap('Complete');
  await expect(headline(customer)).toHaveText('Delivered');

  const urls = requests.map((request) => new URL(request.url()));
  expect(requests.filter((request) => request.isNavigationRequest())).toHaveLength(1);
  expect(urls.some(({ pathname }) => pathname.includes('/tiles/'))).toBe(true);
  expect([...new Set(urls.map(({ origin }) => origin))]).toEqual([server.url]);
  await customer.close();
});
