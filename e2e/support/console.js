// A planner's steps in the console, for any browser test. Each takes the console's own page.
import { expect } from '@playwright/test';

export const DESK = { viewport: { width: 1440, height: 900 } };

/** Signs in on `page`. `user` is a test client, or any `{ url, email, password }`. */
export async function signInToConsole(page, { url, email, password }) {
  await page.goto(`${url}/console/`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, 'Sign in');
  await expect(page.getByRole('navigation', { name: 'Screens' })).toBeVisible();
}

/** A signed-in console in a desktop browser of its own, beside the test's phone. Close it with `page.close()`. */
export async function openConsole(browser, user) {
  const page = await browser.newPage({ ...DESK, isMobile: false, hasTouch: false, deviceScaleFactor: 1 });
  await signInToConsole(page, user);
  return page;
}

export const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).and(scope.locator('input, textarea, select'));
export const dialog = (page, name) => page.getByRole('dialog', { name });
export const routeCard = (page, name) => page.getByRole('region', { name, exact: true });

/** Opens a screen, and a section of it when `section` is given. */
export async function openScreen(page, name, section) {
  await page.getByRole('navigation', { name: 'Screens' }).getByRole('link', { name }).click();
  if (section) await page.getByRole('navigation', { name }).getByRole('link', { name: section }).click();
  await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
}

/** Fills fields by their labels. */
export async function fillIn(scope, fields) {
  for (const [label, value] of Object.entries(fields)) await field(scope, label).fill(String(value));
}

/** Optimizes today's plan for the first time. */
export async function optimizePlan(page) {
  await openScreen(page, 'Plan');
  await press(page, 'Optimize');
  await expect(page.getByRole('button', { name: 'Dispatch', exact: true })).toBeEnabled({ timeout: 60_000 });
}

/** Dispatches today's optimized plan. */
export async function dispatchPlan(page) {
  await openScreen(page, 'Plan');
  await press(page, 'Dispatch');
  await press(dialog(page, 'Dispatch'), 'Dispatch');
  await expect(page.getByText('Dispatched', { exact: true })).toBeVisible();
}

export async function saveSettings(page) {
  await press(page, 'Save');
  await expect(page.getByText('You have unsaved changes.')).toBeHidden();
  await expect(page.getByText('Settings saved.')).toBeVisible();
}

export async function setProofPolicy(page, { signature = false, photo = false }) {
  await openScreen(page, 'Settings', 'Driver app');
  await page.getByRole('switch', { name: 'Require a signature' }).setChecked(signature);
  await page.getByRole('switch', { name: 'Require a photo' }).setChecked(photo);
  await saveSettings(page);
}

export async function setCustomButton(page, { label, urlTemplate }) {
  await openScreen(page, 'Settings', 'Driver app');
  await page.getByRole('switch', { name: 'Use a custom button' }).check();
  await fillIn(page, { 'Button label': label, 'Link template': urlTemplate });
  await saveSettings(page);
}

/** Enters an urgent order on Live, and confirms the cheapest route. */
export async function insertUrgentOrder(page, { customerName, address, lat, lng }) {
  await openScreen(page, 'Live');
  await press(page, 'Urgent order');
  await fillIn(dialog(page, 'Urgent order'), {
    'Customer name': customerName,
    Address: address,
    Latitude: lat,
    Longitude: lng,
  });
  await press(page, 'Find a route');
  await press(dialog(page, 'Choose a route'), 'Insert');
  await expect(dialog(page, 'Choose a route')).toBeHidden();
}

/** Opens a stop on Live, and gives its panel. */
export async function openStop(page, customerName) {
  await openScreen(page, 'Live');
  await page
    .getByRole('group', { name: 'Routes' })
    .getByRole('listitem')
    .getByRole('button')
    .filter({ has: page.getByText(customerName, { exact: true }) })
    .click();
  await expect(dialog(page, customerName)).toBeVisible();
  return dialog(page, customerName);
}

/** Waits for a picture in a stop's panel to be decoded, and gives its size. `name` is 'Photo' or 'Signature'. */
export async function expectDrawn(panel, name) {
  const picture = panel.getByRole('img', { name }).first();
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  return picture.evaluate((image) => ({ width: image.naturalWidth, height: image.naturalHeight }));
}

/** Plays the recording in a stop's panel, and waits for it to make headway. */
export async function expectPlays(panel) {
  const recording = panel.locator('audio').first();
  await recording.evaluate((audio) => audio.play());
  await expect.poll(() => recording.evaluate((audio) => audio.currentTime)).toBeGreaterThan(0);
}

/** Opens the import screen and gives it a file's text or bytes. */
export async function chooseFile(page, contents, name = 'orders.csv') {
  await openScreen(page, 'Orders');
  await page.getByRole('link', { name: 'Import CSV' }).click();
  await page.getByLabel('CSV file').setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

/** The customers of a route's card, in order. */
export const stopNames = (card) => card.getByRole('listitem').locator('strong[title]');

export const dragHandle = (page, customerName) =>
  page.getByRole('button', { name: `Move ${customerName}`, exact: true });

/** Drags a stop onto `target` with the mouse. */
export async function dragStop(page, customerName, target) {
  await dragHandle(page, customerName).hover();
  await page.mouse.down();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  await expect(page.locator('[data-drop]')).toBeVisible();
  await page.mouse.up();
}
