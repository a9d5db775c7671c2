// Who is signed in. The user is a row and the token is in the keychain, so a keychain that can't be read holds up
// sending but signs nobody out. Only the server's own 401, or the driver, does that.
import { driverCalls, signInCalls } from '../services/api.js';
import { Failure } from '../services/failure.js';
import { UNREADABLE } from './rows.js';

const KEY = 'session';

async function withKeychain(task) {
  try {
    return await task();
  } catch (cause) {
    throw new Failure('keychain', { cause });
  }
}

/** `onChange(session | null, { expired })` opens or closes the driver's day, and is awaited. */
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
    return onChange(session, { expired: false });
  }

  function close({ expired }) {
    current?.end();
    current = null;
    return onChange(null, { expired });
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
      if (error.status === 401 && session === current) inBackground(forget({ expired: true }));
      throw error;
    }
  }

  async function forget(reason) {
    await Promise.all([close(reason), rows.remove([KEY]), withKeychain(device.keychain.remove)]);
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

  const restore = (saved) => (saved && saved !== UNREADABLE ? begin(saved) : close({ expired: false }));
  rows.watch(KEY, (_key, saved) => inBackground(restore(saved)));

  return {
    load: async () => restore(await rows.read(KEY)),

    /**
     * Signs out here at once. `leave` runs just before, and resolves to `lastWords(api)`. Those and the server's own
     * sign-out follow if there is signal.
     */
    async signOut(leave) {
      const { token } = current;
      await rows.remove([KEY]);
      const lastWords = await leave();
      await Promise.all([close({ expired: false }), inBackground(withKeychain(device.keychain.remove))]);
      if (!token) return;
      const api = callsWith(token);
      inBackground(inBackground(lastWords(api)).then(api.signOut));
    },

    actions: {
      async signIn({ email, password }) {
        const reply = await signIn.withPassword({ email: email.trim(), password }).catch((error) => {
          throw error.code === 'wrong_sign_in' ? new Failure('wrong_password', { message: error.message }) : error;
        });
        await accept(reply);
      },
      async signInWithPasskey() {
        const credential = await device.passkeys.get(await signIn.passkeyChallenge());
        const reply = await signIn.withPasskey(credential).catch((error) => {
          throw error.code === 'passkey_refused' ? new Failure('passkey_failed', { message: error.message }) : error;
        });
        await accept(reply);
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
