import { createTestOrg, DEPOT, PASSWORD } from '../../server/testing/day.js';
import { createFakeMailer } from '../../server/testing/fake-mailer.js';
import {
  chooseFile,
  DESK,
  dialog,
  dispatchPlan,
  dragStop,
  expectDrawn,
  field,
  fillIn,
  insertUrgentOrder,
  openScreen,
  openStop,
  optimizePlan,
  press,
  routeCard,
  saveSettings,
  setProofPolicy,
  signInToConsole,
  stopNames,
} from '../support/console.js';
import { driverApp, PHONE } from '../support/driver.js';
import { expect, test } from '../support/fixtures.js';

const ORDERS = `Reference,Customer,Email,Address,Lat,Lng,From,To
D-1,Ilsa Varnet,ilsa@example.com,1 Harbour Road,43.735,7.41,08:00,17:00
D-2,Tobin Quell,tobin@example.com,2 Harbour Road,43.740,7.41,08:00,17:00
D-3,Mirela Oaksby,mirela@example.com,3 Harbour Road,43.745,7.41,08:00,17:00
`;
const DRIVER = { email: 'amara@example.com', password: PASSWORD };
const mailer = createFakeMailer();

test.use({ ...DESK, serverOptions: { mailer } });

test('a dispatcher runs a whole day in the console, from an empty org to the proof', async ({
  page,
  browser,
  server,
}) => {
  const { admin } = await createTestOrg(server);
  const app = driverApp(await browser.newPage(PHONE));
  const van = routeCard(page, 'Van 1');
  await signInToConsole(page, admin);

  await test.step('set up the depot, a driver, a van and the proof policy', async () => {
    await page.getByRole('link', { name: 'Open Settings' }).click();
    await fillIn(page, { Address: 'The Old Dock', Latitude: DEPOT.lat, Longitude: DEPOT.lng });
    await saveSettings(page);
    await setProofPolicy(page, { signature: true });
    await openScreen(page, 'Fleet');
    await press(page, 'Add driver');
    await fillIn(dialog(page, 'Add driver'), { Name: 'Amara Okafor', Email: DRIVER.email, Password: DRIVER.password });
    await press(page, 'Save');
    await press(page, 'Add vehicle');
    await fillIn(dialog(page, 'Add vehicle'), { Name: 'Van 1', Capacity: 20 });
    await press(page, 'Save');
    await expect(page.getByRole('row', { name: 'Van 1' })).toContainText('The Old Dock');
  });

  await test.step('import', async () => {
    await chooseFile(page, ORDERS);
    await press(page, 'Import 3 orders');
    await expect(page.getByText('3 orders imported.')).toBeVisible();
  });

  let sequence;
  await test.step('optimize, drag the first stop to the end, choose the driver and dispatch', async () => {
    await optimizePlan(page);
    const [first, ...others] = await stopNames(van).allTextContents();
    await dragStop(page, first, van.getByText(others.at(-1)));
    sequence = [...others, first];
    await expect(stopNames(van)).toHaveText(sequence);
    await expect(van).toContainText('Van 1 has no active driver.');
    await field(van, 'Driver of Van 1').selectOption('Amara Okafor');
    await expect(van).not.toContainText('no active driver');
    await dispatchPlan(page);
    await expect.poll(() => new Set(mailer.messages.map(({ to }) => JSON.stringify(to))).size).toBe(3);
  });

  await test.step('the driver delivers, and Live follows by itself', async () => {
    await openScreen(page, 'Live');
    await expect(van).toContainText('Not started');
    await app.signIn(server.url, DRIVER);
    await app.openStop(sequence[0]);
    await app.checkIn();
    await app.sign('M. Neighbour');
    await app.tap('Complete');
    await app.tap('Check out');
    await expect(van.getByRole('listitem').first()).toContainText('Completed');
    await expect(van).toContainText('1 of 3 done · heard just now');
  });

  await test.step('an urgent order joins the route', async () => {
    await insertUrgentOrder(page, { customerName: 'Rush Pharmacy', address: '9 Quay Street', lat: 43.742, lng: 7.411 });
    await expect(van).toContainText('1 of 4 done');
  });

  await test.step('review the proof', async () => {
    const panel = await openStop(page, sequence[0]);
    await expect(panel).toContainText('Signed by M. Neighbour');
    await expectDrawn(panel, 'Signature');
    await expect(panel.getByRole('region', { name: 'Customer tracking' })).toContainText('Sent at');
    await page.keyboard.press('Escape');
  });

  await test.step('close the day, and give a leftover order a new date', async () => {
    await openScreen(page, 'Plan');
    await press(page, 'Close plan');
    await press(dialog(page, 'Close this plan?'), 'Close plan');
    await expect(page.getByText('Plan closed.')).toBeVisible();
    await openScreen(page, 'Orders');
    await page.getByText('Needs new date (3)').click();
    await press(page, 'New date for Rush Pharmacy');
    await press(page, 'Save');
    await expect(page.getByText('Needs new date (2)')).toBeVisible();
  });
  await app.page.close();
});
