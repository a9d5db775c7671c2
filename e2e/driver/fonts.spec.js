import { expect, test } from '../support/driver-test.js';

test("a name in other alphabets is drawn in the app's typeface, with no signal", async ({
  app,
  startDay,
  context,
  page,
}) => {
  const customerName = 'Łucja Nguyễn Жукова Σοφία';
  await startDay({ stops: [{ customerName }] });
  await app.keptForOffline();
  await context.setOffline(true);
  await page.reload();
  await app.openStop(customerName);

  const devtools = await context.newCDPSession(page);
  await devtools.send('DOM.enable');
  await devtools.send('CSS.enable');
  async function typefacesOf(selector) {
    const { root } = await devtools.send('DOM.getDocument');
    const { nodeId } = await devtools.send('DOM.querySelector', { nodeId: root.nodeId, selector });
    const { fonts } = await devtools.send('CSS.getPlatformFontsForNode', { nodeId });
    return [...new Set(fonts.map(({ familyName }) => familyName.split(' ')[0]))];
  }
  await app.button('Check in').waitFor();
  await page
    .getByText(customerName)
    .last()
    .evaluate((node) => (node.id = 'name'));
  await app
    .button('Check in')
    .locator('[aria-hidden]')
    .evaluate((node) => (node.id = 'icon'));
  await expect.poll(() => typefacesOf('#name')).toEqual(['Inter']);
  await expect.poll(() => typefacesOf('#icon')).toEqual(['Ionicons']);
});
