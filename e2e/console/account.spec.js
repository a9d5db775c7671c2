import { addUser, createTestOrg } from '../../server/testing/day.js';
import { DESK, dialog, field, fillIn, openScreen, press, signInToConsole } from '../support/console.js';
import { addVirtualAuthenticator, expect, expectAccessible, test } from '../support/fixtures.js';

test.use(DESK);

async function chooseFromAccount(page, name) {
  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('menuitem', { name }).click();
}

test('a planner adds a passkey and changes their password, and signs in with each', async ({ page, server }) => {
  const { admin } = await createTestOrg(server);
  const [planner, driver] = [await addUser(admin, 'planner'), await addUser(admin, 'driver')];
  await addVirtualAuthenticator(page);
  await signInToConsole(page, planner);

  await chooseFromAccount(page, 'Passkeys');
  await press(page, 'Add a passkey');
  await expect(dialog(page, 'Passkeys').getByRole('listitem')).toContainText('Added');
  await page.keyboard.press('Escape');
  await chooseFromAccount(page, 'Change password');
  await fillIn(page, { 'Current password': 'not my password', 'New password': 'a fresh new password' });
  await press(page, 'Save');
  await expect(field(page, 'Current password')).toHaveAccessibleDescription('The current password is wrong.');
  await fillIn(page, { 'Current password': planner.password });
  await press(page, 'Save');
  await expect(page.getByText('Password changed.')).toBeVisible();
  await chooseFromAccount(page, 'Sign out');

  for (const [{ email, password }, refusal] of [
    [planner, 'The email or password is wrong.'],
    [driver, 'Drivers sign in on the phone app.'],
  ]) {
    await fillIn(page, { Email: email, Password: password });
    await press(page, 'Sign in');
    await expect(page.getByRole('alert')).toContainText(refusal);
  }
  await expectAccessible(page);

  await press(page, 'Use a passkey');
  await openScreen(page, 'Settings', 'Driver app');
  await expect(page.getByText('Only an admin can change settings.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Require a photo' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Save' })).toHaveCount(0);

  await chooseFromAccount(page, 'Passkeys');
  await expect(dialog(page, 'Passkeys').getByRole('listitem')).toContainText('Last used');
  await press(page, 'Remove');
  await press(dialog(page, 'Remove this passkey?'), 'Remove');
  await expect(page.getByText('You have none yet.')).toBeVisible();
  await page.keyboard.press('Escape');
  await chooseFromAccount(page, 'Sign out');
  await press(page, 'Use a passkey');
  await expect(page.getByRole('alert')).toContainText('This passkey was not accepted.');
  await signInToConsole(page, { ...planner, password: 'a fresh new password' });
});

test('typed text outlasts a link, the Back button, a failed save and the end of the session', async ({
  page,
  server,
}) => {
  const { admin } = await createTestOrg(server);
  await signInToConsole(page, admin);
  await openScreen(page, 'Settings', 'Notifications');
  await fillIn(page, { Subject: 'Parcel for {customerName}' });
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText(/Parcel for \w/);
  await expect(page.getByRole('radio', { name: 'SMS Coming soon' })).toBeDisabled();

  await page.getByRole('link', { name: 'Orders' }).click();
  await press(dialog(page, 'Discard your changes?'), 'Keep editing');
  await page.evaluate(() => history.back());
  await press(dialog(page, 'Discard your changes?'), 'Keep editing');

  await page.context().setOffline(true);
  await press(page, 'Save');
  await expect(page.locator('form').getByRole('alert')).toContainText("The server can't be reached.");
  await admin.patch(`/users/${admin.user.id}`, { password: 'reset by a colleague' });
  await page.context().setOffline(false);
  await page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
  await fillIn(dialog(page, 'Sign in again'), { Password: 'reset by a colleague' });
  await press(page, 'Sign in');

  await press(page, 'Save');
  await expect(page.getByText('Settings saved.')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Subject')).toHaveValue('Parcel for {customerName}');

  await fillIn(page, { Subject: 'Second thoughts' });
  await page.getByRole('link', { name: 'Fleet' }).click();
  await press(dialog(page, 'Discard your changes?'), 'Discard');
  await expect(page.getByRole('heading', { name: 'Fleet' })).toBeVisible();
});

test('an admin adds a user, resets their password and deactivates them, but not the last admin', async ({
  page,
  server,
}) => {
  const { admin } = await createTestOrg(server);
  const signInStatus = async (password) =>
    (await server.guest.send('POST', '/auth/login', { email: 'noor@example.com', password })).status;
  await signInToConsole(page, admin);
  await openScreen(page, 'Settings', 'Users');

  await press(page, 'Add user');
  await fillIn(page, { Name: 'Noor', Email: admin.email, Password: 'her first password' });
  await press(page, 'Save');
  await expect(field(page, 'Email')).toHaveAccessibleDescription('Email is already in use.');
  await fillIn(page, { Email: 'noor@example.com' });
  await press(page, 'Save');

  await press(page, 'Reset the password of Noor');
  await fillIn(page, { 'New password': 'her second password' });
  await press(page, 'Save');
  await expect.poll(() => signInStatus('her second password')).toBe(200);

  for (const name of ['Noor', admin.email]) {
    await press(page.getByRole('row', { name }), 'Deactivate');
    await press(dialog(page, 'Deactivate'), 'Deactivate');
  }
  await expect(page.getByRole('row', { name: 'Noor' })).toContainText('Deactivated');
  expect(await signInStatus('her second password')).toBe(401);
  await expect(page.getByRole('alert')).toContainText('This is the last admin.');
});
