// The real Sentry SDK, reporting to a mock of its service on this machine.
import http from 'node:http';
import { version } from '../../package.json';
import { crashReports } from './crash-reports';

const SECRETS = ['12 Harbour Road', 'Ana Lima', 'token-abc123', 'Left by the gate', 'depot.example.com'];

// Jest's phone has no working fetch.
const post = (url, { body }) =>
  new Promise((resolve, reject) => {
    const answered = (reply) => resolve({ status: reply.resume().statusCode, headers: { get: () => null } });
    http.request(url, { method: 'POST', agent: false }, answered).on('error', reject).end(body);
  });

test("a crash report holds the stack, the version and the user's id, and no address, name, token, proof or URL", async () => {
  const mock = http.createServer();
  const received = new Promise((resolve) =>
    mock.on('request', async (request, response) => {
      resolve((await request.toArray()).join(''));
      response.end();
    }),
  );
  await new Promise((resolve) => mock.listen(0, '127.0.0.1', resolve));
  Object.assign(globalThis, { fetch: post, __DEV__: false });
  // Loading the SDK starts an interval that would keep Jest running.
  jest.spyOn(globalThis, 'setInterval').mockImplementation(() => 0);
  crashReports.start(`http://key@127.0.0.1:${mock.address().port}/1`);
  crashReports.setUser('user-42');

  const Sentry = require('@sentry/react-native');
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: 'https://depot.example.com/routes' } });
  Sentry.setExtra('stop', { address: SECRETS[0] });
  const error = new TypeError(`Can't save\n${SECRETS.join(', ')} /stops`, { cause: new Error(SECRETS[1]) });
  error.stack += '\n    at saveProof (https://depot.example.com/index.bundle?token=token-abc123:10:20)';
  error.config = { headers: { Authorization: 'Bearer token-abc123' } };
  crashReports.report(error);

  const envelope = await received;
  await Sentry.close();
  await new Promise((resolve) => mock.close(resolve));
  const report = JSON.parse(envelope.split('\n')[2]);
  expect(report.release).toBe(`route-manager-driver@${version}`);
  expect(report.user).toEqual({ id: 'user-42' });
  expect(report.exception.values.map(({ type }) => type)).toContain('TypeError');
  expect(envelope).toContain('saveProof');
  for (const secret of [...SECRETS, 'http:', 'https:', 'file:']) expect(envelope).not.toContain(secret);
});
