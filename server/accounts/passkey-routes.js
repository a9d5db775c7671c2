import { MINUTE } from '@route-manager/core/time';
import { z } from 'zod';
import { refusal } from '../util/errors.js';
import { limitAttempts } from '../http/attempts.js';
import { routeOptions } from '../http/guard.js';
import { done, isoTime, sessionShape } from '../http/shapes.js';
import {
  addPasskey,
  listPasskeys,
  registrationOptions,
  removePasskey,
  signInOptions,
  userWithPasskey,
} from './passkeys.js';
import { startSession } from './sessions.js';

const route = routeOptions('sign-in');
const options = { 200: z.looseObject({ challenge: z.string() }).describe('WebAuthn options, as JSON') };
const passkeyId = z.object({ id: z.string('is required').max(2000) });
const passkeys = z.object({
  passkeys: z.array(passkeyId.extend({ createdAt: isoTime, lastUsedAt: isoTime.nullable() })),
});
const body = z.object({
  response: passkeyId.loose().describe("The authenticator's answer, as JSON"),
});

export default async function passkeyRoutes(app, services) {
  const { iosAppId, androidPackage, androidCertSha256 } = services.config;
  const challenges = limitAttempts(app, { what: 'passkey sign-ins', max: 600, windowMs: MINUTE });

  app.post('/auth/passkeys/options', route('user', 'Begin adding a passkey', { response: options }), ({ user }) =>
    registrationOptions(services, user),
  );

  app.post('/auth/passkeys', route('user', 'Add a passkey', { body, response: { 200: done } }), async (request) => {
    await addPasskey(services, request.user, request.body.response);
    return { ok: true };
  });

  app.get('/auth/passkeys', route('user', 'Your passkeys', { response: { 200: passkeys } }), async ({ user }) => ({
    passkeys: await listPasskeys(services.db, user.id),
  }));

  // A passkey's id can be longer than the router allows a part of a path to be.
  app.delete(
    '/auth/passkeys',
    route('user', 'Remove one of your passkeys', { querystring: passkeyId, response: { 200: done } }),
    async ({ user, query }) => {
      await removePasskey(services.db, user.id, query.id);
      return { ok: true };
    },
  );

  app.post(
    '/auth/passkey-login/options',
    route('public', 'Begin a passkey sign-in', { response: options }),
    async (request) => {
      await challenges.count(request);
      return signInOptions(services);
    },
  );

  app.post(
    '/auth/passkey-login',
    route('public', 'Sign in with a passkey', { body, response: { 200: sessionShape } }),
    async (request) => startSession(services, await userWithPasskey(services, request.body.response)),
  );

  app.get('/.well-known/apple-app-site-association', route('public', 'Lets the iOS app use passkeys'), async () => {
    if (!iosAppId) throw refusal.notFound('app: set IOS_APP_ID');
    return { webcredentials: { apps: [iosAppId] } };
  });

  app.get('/.well-known/assetlinks.json', route('public', 'Lets the Android app use passkeys'), async () => {
    if (!androidPackage) throw refusal.notFound('app: set ANDROID_PACKAGE');
    const fingerprints = androidCertSha256.map((fingerprint) => fingerprint.toUpperCase());
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: { namespace: 'android_app', package_name: androidPackage, sha256_cert_fingerprints: fingerprints },
      },
    ];
  });
}
