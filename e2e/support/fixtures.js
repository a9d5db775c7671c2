import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { launchServer } from '../../server/testing/launch.js';

/** Each test gets the real server, on the real clock with its timed jobs running. */
export const test = base.extend({
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, use) {
    const server = await launchServer({ runJobs: true, ...serverOptions });
    await use(server);
    await server.close();
  },
});

export { expect };

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.map(({ id, nodes }) => ({ id, at: nodes.map((node) => node.html.slice(0, 200)) }))).toEqual([]);
}

/** Gives the page's browser a built-in authenticator that holds passkeys and always verifies its user. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
