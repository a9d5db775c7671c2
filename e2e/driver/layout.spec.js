// Visits every screen and sheet on the smallest phone, with doubled text and long names.
import { touchTarget } from '@route-manager/core/tokens';
import { dispatchedDay } from '../../server/testing/day.js';
import { expect, inSequence, test } from '../support/driver-test.js';
import { expectAccessible } from '../support/fixtures.js';

const LONG = 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh';
const ORDER = {
  customerName: `Hubert ${LONG} Senior`,
  address: `Flat 12, ${LONG} Mansions, 1,024 Llanfairpwllgwyngyllgogerychwyrndrobwll Road`,
  notes: `Ask for ${LONG} at the side gate.`,
  reference: LONG,
  barcodes: ['A1', '00340123450000000018'.repeat(3)],
  customerPhone: '+44 (0)20 7946 0018 ext. 2231, or ask at the desk',
  urgent: true,
};

test.use({
  viewport: { width: 320, height: 568 },
  locale: 'en-US',
  permissions: ['geolocation', 'camera', 'microphone'],
});

/** Runs in the page. Lists the controls that are too small, and the text that sticks out of its box or the screen. */
function layoutFaults(minimum) {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
  const name = (node) => (node.getAttribute('aria-label') ?? node.textContent).slice(0, 40);

  const small = shown(
    'button, input, textarea, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox]',
  ).filter((node) => {
    const { width, height } = node.getBoundingClientRect();
    return Math.min(width, height) < minimum - 0.5;
  });
  const spilling = shown('[dir=auto]').filter((node) => {
    const box = node.getBoundingClientRect();
    const parent = node.parentElement.getBoundingClientRect();
    const cutOff = node.scrollWidth > node.clientWidth + 1 && getComputedStyle(node).textOverflow !== 'ellipsis';
    const inside =
      box.left >= parent.left - 1 &&
      box.right <= Math.min(parent.right, innerWidth) + 1 &&
      box.bottom <= parent.bottom + 1;
    return !node.matches('input, textarea') && (cutOff || !inside);
  });
  return [...small.map((node) => `too small: ${name(node)}`), ...spilling.map((node) => `spills: ${name(node)}`)];
}

test(
  'Every screen passes axe, has 48 dp targets and holds at 320 dp with large text',
  { tag: '@long' },
  async ({ app, page, context, server }) => {
    const browserSettings = await context.newCDPSession(page);
    await browserSettings.send('Page.enable');
    await browserSettings.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    const check = (screen, landmark) =>
      test.step(screen, async () => {
        await expect(landmark).toBeVisible();
        expect(await page.evaluate(layoutFaults, touchTarget)).toEqual([]);
        await expectAccessible(page);
      });
    const { admin, driver, orders } = await dispatchedDay(server, {
      stops: inSequence([ORDER, ORDER, { ...ORDER, lat: 43.75 }, ORDER, { ...ORDER, lat: 43.75 }]),
      vehicle: { name: LONG },
      settings: { proofPolicy: { signature: true, photo: true }, contact: { phone: '020 7946 0018', email: null } },
    });
    await admin.patch(`/users/${driver.user.id}`, { displayName: LONG });

    await page.goto(`${server.url}/driver/`);
    await app.submitSignIn({ email: driver.email, password: 'not the password' });
    await check('Sign-in', app.notice('That email and password do not match.'));
    await expect(page.getByText('Sign in to get your route')).toHaveCSS('font-size', '30px');
    await app.submitSignIn(driver);
    await check('Battery warning', app.heading('Share your location on a route'));
    await app.tap('Continue');
    await check('Today', app.button('Open stop'));
    await app.tap(/^Load check/);
    await check('Load check', app.notice('Not for this van').or(app.notice('Loaded')));
    await app.tap('Done');
    await app.tap(/^Take a break/);
    await check('Break', app.sheet('How long a break?'));
    await app.tap('15 min');
    await app.tab('Stops').click();
    await app.tap('Find a stop');
    await check('Search, on a break', app.notice('On a break'));
    await app.tap('Close search');
    await app.tap('Route map');
    await check('Route map', page.getByRole('img', { name: 'Map of the depot and 5 stops' }).getByText('Depot'));
    await app.tap('Back');

    await app.rows().nth(2).click();
    await app.tap('Status');
    await check('Status', app.sheet('Status'));
    await app.tap('Close');
    await app.tap('Check in');
    await check('Out of sequence', app.sheet('Out of sequence'));
    await app.tap('Check in here');
    await admin.patch('/org', {
      customButton: { label: 'Report a problem with the door', urlTemplate: 'https://example.com/{stopId}' },
    });
    await admin.delete(`/orders/${orders[3].id}`);
    await app.tap('Complete');
    await expect(app.button(/^Report a problem/)).toBeVisible();
    await check('Stop detail', app.notice('This stop needs a signature and a photo first.'));

    await app.tap(/^1 more at this door/);
    await check('Also at this door', app.sheet('Also at this door'));
    await app.tap('Close');
    await app.tap(/^Handover/);
    await page.getByRole('radio', { name: 'A safe place' }).click();
    await check('Handover', app.sheet('Handover'));
    await app.tap('Save');
    await app.tap(/^Signature/);
    await check('Signature', app.button('Save signature'));
    await app.tap('Back');
    await app.sign(LONG);
    await app.tap(/^Scan/);
    await check('Scanner', page.getByTestId('scan-result').filter({ hasText: 'Unexpected' }));
    await app.tap('Done');
    await app.tap(/^Add proof/);
    await app.tap(/^Photos/);
    await check('Camera', app.button('Take photo'));
    await app.tap('Take photo');
    await check('Photo preview', app.button('Retake'));
    await app.tap('Use photo');
    await app.tap(/^Note/);
    await page.getByRole('textbox', { name: 'Note for the dispatcher' }).fill(LONG);
    await check('Note', app.sheet('Note'));
    await app.tap('Save note');
    await app.tap(/^Voice note/);
    await check('Voice note', app.notice('Recording'));
    await app.tap('Stop and save');
    await check('Proof', app.button(/Tap to play/));
    await app.tap('Done');

    await context.setOffline(true);
    await app.tap('Reschedule');
    await check('Reschedule', app.sheet('Why reschedule?'));
    await app.tap('Close');
    await app.tap('Complete');
    await check('Scan mismatch', app.sheet("Scans don't match"));
    await app.tap(/^Yes/);
    await expect(app.notice('Offline')).toBeVisible();
    await check('Stops', app.notice('Route updated'));
    await expect(app.button('Check out')).toBeInViewport({ ratio: 1 });
    await app.tap(/Route updated/);
    await check('Route updated', app.sheet('Notices'));
    await app.tap('Got it');
    await app.tab('Settings').click();
    await check('Settings', app.heading('Settings'));
    await app.tap(/^Directions/);
    await check('Directions', app.sheet('Directions'));
    await page.getByRole('radio', { name: 'Waze' }).click();
    await app.tap(/^Location is/);
    await check('Location', app.sheet('Location'));
    await app.tap('Close');
    await app.tap('Sign out');
    await check('Sign-out warning', app.sheet('Sign out?').getByText(/\d+ items have not been sent/));
  },
);

test.describe('On a small phone', () => {
  test.use({ viewport: { width: 360, height: 560 } });

  /** All of it is on screen with no scrolling, and nothing lies over its foot. */
  async function expectInSight(...locators) {
    for (const locator of locators) {
      await expect(locator).toBeInViewport({ ratio: 0.98 });
      const isUncovered = () =>
        locator.evaluate((node) => {
          const { left, width, bottom } = node.getBoundingClientRect();
          return node.contains(document.elementFromPoint(left + width / 2, bottom - 3));
        });
      await expect.poll(isUncovered).toBe(true);
    }
  }

  test("Today's buttons, five stops, and a door's address, note and tasks need no scrolling", async ({
    app,
    page,
    context,
    startDay,
  }) => {
    const notes = 'Gate code 4412. Ring twice, and mind the dog in the yard.';
    const address = '115-24 201st Street, Apt 4B, St. Albans, NY, 11412, United States';
    const { admin, orders } = await startDay({
      stops: Array(7).fill({ address, notes, customerPhone: '+1 718 555 0101' }),
      settings: { proofPolicy: { signature: true, photo: true }, contact: { phone: '020 7946 0018', email: null } },
    });
    await admin.delete(`/orders/${orders[6].id}`);
    await expect(app.notice('Route updated')).toBeVisible();
    await context.setOffline(true);
    await expect(app.notice(/Route updated.*Offline/)).toBeVisible();
    await expectInSight(app.button('Open stop'), app.button('Navigate'));
    await app.tab('Stops').click();
    await expectInSight(app.rows().first(), app.rows().nth(4));

    await app.tap('Dismiss');
    await app.rows().first().click();
    const door = [
      page.getByText('115-24 201st Street, Apt 4B, St. Albans', { exact: true }).last(),
      page.getByText(notes),
    ];
    await expectInSight(...door, app.button('Navigate'));
    await context.setGeolocation({ latitude: orders[0].lat, longitude: orders[0].lng });
    await app.checkIn();
    await expectInSight(...door, ...[/^Signature/, /^Photos/, /^Scan/, /^Handover/, /^Add proof/].map(app.button));
  });

  test('@long A flat and a late ETA stay in sight, and a forgotten break ends with its day', async ({
    app,
    page,
    context,
    startDay,
  }) => {
    await page.clock.install();
    const address = '216-10 Francis Lewis Boulevard, Apt 12C, Cambria Heights';
    await startDay({ stops: [{ address }] });
    await app.keptForOffline();
    await app.tap(/^Take a break/);
    await app.tap('15 min');
    await context.setOffline(true);
    await page.clock.fastForward('02:00:00');
    await expect(app.notice('Your break was due to end')).toBeVisible();
    await expect(page.getByText(/^[\d:–apm ]+ · ETA .*, late$/)).toBeVisible();
    await app.tab('Stops').click();
    const isWhole = (node) => node.scrollWidth <= node.clientWidth && node.scrollHeight <= node.clientHeight + 1;
    expect(await app.rows().getByText(address).evaluate(isWhole)).toBe(true);

    await page.clock.fastForward('22:00:00');
    await app.tab('Today').click();
    await app.tap(/Van 1 · 1 stop/);
    await expect(app.notice('This route is for')).toBeVisible();
    await expect(app.notice('break')).toBeHidden();
  });
});
