// Works the driver's app in a browser as a driver would, by what is on the screen.
import { expect } from './fixtures.js';

/** Context options for a phone that has allowed location. Add 'camera' and 'microphone' to `permissions` for proof. */
export const PHONE = {
  viewport: { width: 390, height: 800 },
  hasTouch: true,
  locale: 'en-GB',
  permissions: ['geolocation'],
  geolocation: { latitude: 43.73, longitude: 7.41, accuracy: 10 },
};

export function driverApp(page) {
  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const tap = (name) => button(name).click();
  const tab = (name) => page.getByRole('tab', { name });

  const app = {
    page,
    button,
    tap,
    tab,
    /** The rows of the list that is on screen. Only those near the top of a long list are drawn. */
    rows: () => page.getByRole('button').and(page.getByTestId('stop-row')),
    row: (text) => app.rows().filter({ has: page.getByText(text, { exact: true }) }),
    heading: (name) => page.getByRole('heading', { name, exact: typeof name === 'string' }),
    /** A banner or an error that is on screen. */
    notice: (text) => page.getByRole('status').or(page.getByRole('alert')).filter({ hasText: text }),
    sheet: (title) => page.getByRole('dialog', { name: title }),

    async submitSignIn({ email, password }) {
      await page.getByRole('textbox', { name: 'Email' }).fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await tap('Sign in');
    },

    /** Opens the app, signs in and passes the battery warning. Ends on Today. */
    async signIn(serverUrl, driver) {
      await page.goto(`${serverUrl}/driver/`);
      await app.submitSignIn(driver);
      await tap('Continue');
      await expect(tab('Today')).toBeVisible();
    },

    /** Waits until the browser holds the whole app, so that it can be reloaded with no signal. */
    keptForOffline: () => page.waitForFunction(() => navigator.serviceWorker.controller),

    /** From any tab, opens the stop with this customer name or address. */
    async openStop(text) {
      await tab('Stops').click();
      await app.row(text).click();
    },

    async checkIn() {
      await tap('Check in');
      await expect(button('Complete')).toBeVisible();
    },

    /** From Stop detail: the three taps. Ends on the next stop's detail, or on Today after the last. */
    async deliver() {
      await tap('Check in');
      await tap('Complete');
      await tap('Check out');
      await expect(button('Check out')).toBeHidden();
    },

    /** From Stop detail, once checked in. Ends on the list. */
    async reschedule(reason) {
      await tap('Reschedule');
      await page.getByRole('radio', { name: reason }).click();
      await app.sheet('Why reschedule?').getByRole('button', { name: 'Reschedule' }).click();
    },

    async drawSignature() {
      const pad = page.getByRole('img', { name: 'Signature pad' });
      await pad.scrollIntoViewIfNeeded();
      const { x, y } = await pad.boundingBox();
      await page.mouse.move(x + 30, y + 110);
      await page.mouse.down();
      for (const [right, down] of [
        [70, 40],
        [100, 120],
        [140, 60],
        [220, 100],
      ])
        await page.mouse.move(x + right, y + down, { steps: 2 });
      await page.mouse.up();
    },

    /** From a screen with a Signature row. */
    async sign(signerName) {
      await tap(/^Signature/);
      await page.getByRole('textbox', { name: "Signer's name" }).fill(signerName);
      await app.drawSignature();
      await tap('Save signature');
      await expect(button(/Signed by/)).toBeVisible();
    },

    /** From any tab. Ends on Settings. */
    async expectPending(count) {
      await tab('Settings').click();
      await expect(page.getByText(`Waiting to send: ${count}`, { exact: true })).toBeVisible();
    },
  };
  return app;
}
