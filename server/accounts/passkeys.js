// Passkeys belong to the host of PUBLIC_URL. Challenges are rows, so any server process can finish what another began.
import { MINUTE, toIso } from '@route-manager/core/time';
import { Refusal, refusal } from '../util/errors.js';

const CHALLENGE_MS = 5 * MINUTE;

const unknownPasskey = () =>
  new Refusal(401, 'passkey_refused', 'This passkey was not accepted. Sign in with your password.');
const badPasskey = () => new Refusal(422, 'passkey_refused', 'The passkey could not be added. Try again.');

const webauthn = () => import('@simplewebauthn/server');
const relyingPartyId = (services) => new URL(services.publicUrl()).hostname;

// Android names the app by its signing certificate; browsers and iOS give the web origin.
const androidOrigin = (fingerprint) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

async function remember({ db, now }, options, userId) {
  await db.deleteFrom('passkeyChallenges').where('expiresAt', '<=', toIso(now())).execute();
  const row = { challenge: options.challenge, userId, expiresAt: toIso(now() + CHALLENGE_MS) };
  await db.insertInto('passkeyChallenges').values(row).execute();
  return options;
}

const expectations = (services, userId) => ({
  expectedRPID: relyingPartyId(services),
  expectedOrigin: [new URL(services.publicUrl()).origin, ...services.config.androidCertSha256.map(androidOrigin)],
  async expectedChallenge(challenge) {
    const row = await services.db
      .deleteFrom('passkeyChallenges')
      .where('challenge', '=', challenge)
      .returningAll()
      .executeTakeFirst();
    return row?.userId === userId && row.expiresAt > toIso(services.now());
  },
});

// The library throws on every kind of bad response.
const unverified = (services) => (error) => {
  services.log.debug({ err: error }, 'A passkey was refused');
  return { verified: false };
};

export async function registrationOptions(services, user) {
  const known = await listPasskeys(services.db, user.id);
  const { generateRegistrationOptions } = await webauthn();
  const options = await generateRegistrationOptions({
    rpName: 'Delivery Route Manager',
    rpID: relyingPartyId(services),
    userID: Buffer.from(user.authSubject),
    userName: user.email,
    userDisplayName: user.displayName,
    excludeCredentials: known.map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return remember(services, options, user.id);
}

export async function addPasskey(services, user, response) {
  const { verifyRegistrationResponse } = await webauthn();
  const result = await verifyRegistrationResponse({ response, ...expectations(services, user.id) }).catch(
    unverified(services),
  );
  if (!result.verified) throw badPasskey();
  const { id, publicKey, counter } = result.registrationInfo.credential;
  const added = await services.db
    .insertInto('passkeys')
    .values({
      id,
      userId: user.id,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      counter,
      createdAt: toIso(services.now()),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw badPasskey();
}

export const listPasskeys = (db, userId) =>
  db
    .selectFrom('passkeys')
    .select(['id', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();

export async function removePasskey(db, userId, id) {
  const removing = db.deleteFrom('passkeys').where('userId', '=', userId).where('id', '=', id);
  if (!(await removing.returning('id').executeTakeFirst())) throw refusal.notFound('passkey');
}

export async function signInOptions(services) {
  const { generateAuthenticationOptions } = await webauthn();
  const options = await generateAuthenticationOptions({ rpID: relyingPartyId(services), userVerification: 'required' });
  return remember(services, options, null);
}

export async function userWithPasskey(services, response) {
  const { db } = services;
  const passkey = await db.selectFrom('passkeys').selectAll().where('id', '=', response.id).executeTakeFirst();
  if (!passkey) throw unknownPasskey();
  const credential = { ...passkey, publicKey: Buffer.from(passkey.publicKey, 'base64url') };
  const { verifyAuthenticationResponse } = await webauthn();
  const result = await verifyAuthenticationResponse({ response, credential, ...expectations(services, null) }).catch(
    unverified(services),
  );
  const user = await db.selectFrom('users').selectAll().where('id', '=', passkey.userId).executeTakeFirst();
  if (!result.verified || !user.active) throw unknownPasskey();
  await db
    .updateTable('passkeys')
    .set({ counter: result.authenticationInfo.newCounter, lastUsedAt: toIso(services.now()) })
    .where('id', '=', passkey.id)
    .execute();
  return user;
}
