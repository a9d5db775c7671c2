// The system's passkey sheets. The library throws on import where its native half is missing, as in Expo Go, so it
// is loaded on first use.
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { Failure } from './failure.js';

const isSupported = () =>
  Platform.OS === 'web'
    ? 'PublicKeyCredential' in globalThis
    : Boolean(requireOptionalNativeModule('ReactNativePasskeys')?.isSupported());

// Browsers name the cause in `name`, Android in `message`, and iOS in `code`.
function codeOf(error) {
  const text = `${error.name} ${error.code} ${error.message}`;
  if (/InvalidState/.test(text)) return 'passkey_exists';
  return /cancel|NotAllowed/i.test(text) ? 'passkey_cancelled' : 'passkey_failed';
}

// The server needs no extension, and in a browser the library raises an alert for each one that goes unanswered.
async function prompt(method, { extensions: _unused, ...options }) {
  if (!isSupported()) throw new Failure('passkey_unsupported');
  let credential;
  try {
    credential = await require('react-native-passkeys')[method](options);
  } catch (cause) {
    throw new Failure(codeOf(cause), { cause });
  }
  if (!credential) throw new Failure('passkey_cancelled');
  // The native modules give null for what is absent, where WebAuthn's JSON leaves the field out.
  return { clientExtensionResults: {}, ...JSON.parse(JSON.stringify(credential, (_key, value) => value ?? undefined)) };
}

export const passkeys = {
  isSupported,
  create: (options) => prompt('create', options),
  get: (options) => prompt('get', options),
};
