// Who is signed in. The user is a row and the token is in the keychain, so a keychain that can't be read holds up
// sending but signs nobody out. Only the driver does that, or the server, when the session has ended or its user is no
// longer a driver.
import { driverCalls, signInCalls } from '../services/api.js';
import { failingAs, Failure } from '../services/failure.js';
import { UNREADABLE } from './rows.js';

const KEY = 'session';
const ENDINGS = { 401: 'expired', 403: 'roleChanged' };

const withKeychain = (task) => failingAs('keychain', task);

/** `onChange(session | null, endedBy)` opens or closes the driver's day, and is awaited. */
export function createSession({ device, rows, request, inBackground }, { onChange, beforeSignIn }) {
  const signIn = signInCalls(request);
  const callsWith = (token) => driverCalls((options) => request({ ...options, token }));
  let current = null;

  function begin({ user, id }, token = null) {
    const ended = new AbortController();
    const session = { id, user, token, signal: ended.signal, end: () => ended.abort() };
    session.request = (options) => requestAs(session, options);
    current?.end();
    current = session;
    return onChange(session, null);
  }

  function close(endedBy) {
    current?.end();
    current = null;
    return onChange(null, endedBy);
  }

  // The token is stored with its user's id, so that one driver's work can never go out under another's name.
  async function tokenOf(session) {
    if (session.token) return session.token;
    const secret = JSON.parse(await withKeychain(device.keychain.read));
    if (secret?.userId === session.user.id) session.token = secret.token;
    return session.token;
  }

  async function requestAs(session, options) {
    try {
      // With no token, as on a phone restored from a backup, the server's 401 asks for a new sign-in.
      return await request({ signal: session.signal, ...options, token: await tokenOf(session) });
    } catch (error) {
      const endedBy = ENDINGS[error.status];
      if (!endedBy) throw error;
      if (session === current)
        inBackground(Promise.all([close(endedBy), rows.remove([KEY]), withKeychain(device.keychain.remove)]));
      throw new Failure('signed_out');
    }
  }

  async function accept({ token, user: { id, role, displayName, email } }) {
    if (role !== 'driver') {
      inBackground(callsWith(token).signOut());
      throw new Failure('not_a_driver');
    }
    const user = { id, displayName, email };
    await withKeychain(() => device.keychain.write(JSON.stringify({ userId: id, token })));
    await beforeSignIn(user);
    const saved = { user, id: device.newId() };
    await rows.write(KEY, saved);
    await begin(saved, token);
  }

  const restore = (saved) => (saved && saved !== UNREADABLE ? begin(saved) : close(null));
  rows.watch(KEY, (_key, saved) => inBackground(restore(saved)));

  return {
    load: async () => restore(await rows.read(KEY)),

    /** Signs out here at once, just after `leave`. The server's own sign-out follows if there is signal. */
    async signOut(leave) {
      const { token } = current;
      await rows.remove([KEY]);
      await leave();
      await Promise.all([close(null), inBackground(withKeychain(device.keychain.remove))]);
      if (token) inBackground(callsWith(token).signOut());
    },

    actions: {
      signIn: async ({ email, password }) => accept(await signIn.withPassword({ email: email.trim(), password })),
      async signInWithPasskey() {
        const credential = await device.passkeys.get(await signIn.passkeyChallenge());
        await accept(await signIn.withPasskey(credential));
      },
      async addPasskey() {
        if (!current) throw new Failure('signed_out');
        const api = driverCalls(current.request);
        await api.addPasskey(await device.passkeys.create(await api.passkeyChallenge()));
      },
      passkeysSupported: () => device.passkeys.isSupported(),
    },
  };
}
