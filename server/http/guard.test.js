import { expect, test } from 'vitest';
import { addUser, createTestOrg } from '../testing/day.js';
import { startSampleCalls, statusOf } from '../testing/sample-calls.js';
import { startServer } from '../testing/server.js';

// Written out by hand, so that a route can't be opened up by changing only its own file. Any other is for planners.
const OPEN_TO = [
  [
    /^GET \/(health|openapi\.json|\.well-known\/.*|map(\/.*)?|track\/.*|privacy|(console|driver|route-map)(\/\*)?|t\/.*)?$/,
    'anyone',
  ],
  [/^POST \/auth\/(login|passkey-login(\/options)?)$/, 'anyone'],
  [/^\w+ \/auth\/|^GET \/proofs\/:id\/file$/, ['driver', 'planner', 'admin']],
  [
    /^GET \/(routes|routes\/:id\/updates|push.*)$|^POST \/((stops|routes)\/:id\/events|proofs|locations|receipts)$/,
    ['driver'],
  ],
  [/^(PATCH|POST|DELETE) \/(org|users|users\/:id)$/, ['admin']],
  [/./, ['planner', 'admin']],
];
const openTo = (call) => OPEN_TO.find(([pattern]) => pattern.test(call.name))[1];

test('every route refuses nobody, the wrong role, another org and another driver', async () => {
  const { t, admin, driver, calls } = await startSampleCalls();
  const own = { admin, driver, planner: await addUser(admin, 'planner') };
  const otherAdmin = (await createTestOrg(t)).admin;
  const strangers = [otherAdmin, await addUser(otherAdmin, 'driver'), await addUser(admin, 'driver')];
  expect(calls.length).toBeGreaterThan(50);

  for (const call of calls) {
    const roles = openTo(call);
    expect.soft(call.access === 'public', call.name).toBe(roles === 'anyone');
    if (roles === 'anyone') continue;
    expect.soft(await statusOf(t.guest, call), `${call.name} as nobody`).toBe(401);
    for (const [role, client] of Object.entries(own)) {
      if (!roles.includes(role)) expect.soft(await statusOf(client, call), `${call.name} as ${role}`).toBe(403);
    }
    for (const stranger of strangers.filter(({ user }) => call.names && roles.includes(user.role))) {
      expect.soft(await statusOf(stranger, call), `${call.name} as another ${stranger.user.role}`).toBe(404);
    }
  }

  // The same calls reach their things when the owner makes them, so the 404s above were the guard's.
  const named = calls.filter((call) => call.names && call.access !== 'public');
  for (const call of [
    ...named.filter(({ method }) => method !== 'DELETE'),
    ...named.filter(({ method }) => method === 'DELETE'),
  ]) {
    expect
      .soft([401, 403, 404, 500], `${call.name} as its owner`)
      .not.toContain(await statusOf(own[openTo(call)[0]], call));
  }
});

test("no list holds another org's things", async () => {
  const { t, org, plan, stops, driver, route, calls } = await startSampleCalls();
  const { admin } = await createTestOrg(t);
  for (const { url, query } of calls.filter(
    (call) => call.method === 'GET' && call.access === 'planner' && !call.names,
  )) {
    const reply = JSON.stringify(await admin.get(`${url}?${new URLSearchParams(query)}`));
    expect(reply, url).not.toMatch(new RegExp([org.id, plan.id, route.id, stops[0].orderId, driver.user.id].join('|')));
  }
});

test('a route that does not state its access stops the start', async () => {
  const forgetful = async (app) => app.get('/secrets', async () => 'open');
  await expect(startServer({ plugins: [forgetful] })).rejects.toThrow('GET /secrets does not state its access');
});
