import { MINUTE } from '@route-manager/core/time';
import { z } from 'zod';
import { refusal } from '../errors.js';
import { limitAttempts } from '../http/attempts.js';
import { done, sessionShape } from '../http/shapes.js';
import { addPasskey, registrationOptions, signInOptions, userWithPasskey } from './passkeys.js';
import { startSession } from './sessions.js';

const tags = ['sign-in'];
const options = { 200: z.looseObject({ challenge: z.string() }).describe('WebAuthn options, as JSON') };
const body = z.object({
  response: z.looseObject({ id: z.string().max(2000) }).describe("The authenticator's answer, as JSON"),
});
const route = (access, summary, schema) => ({ config: { access }, schema: { tags, summary, ...schema } });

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
