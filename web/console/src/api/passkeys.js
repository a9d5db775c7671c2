import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import { api } from './http.js';

const PROBLEMS = {
  NotAllowedError: 'No passkey was used. It was cancelled, or took too long.',
  InvalidStateError: 'This device already has a passkey for you.',
  SecurityError: 'Passkeys need the console to be opened by its host name, not by an IP address.',
};

async function withDevice(start, path) {
  if (!browserSupportsWebAuthn()) throw new Error('Passkeys need a recent browser and an https address.');
  const optionsJSON = await api.post(`${path}/options`);
  const response = await start({ optionsJSON }).catch((error) => {
    throw new Error(PROBLEMS[error.name] ?? error.message);
  });
  return api.post(path, { response });
}

export const addPasskey = () => withDevice(startRegistration, '/auth/passkeys');
export const signInWithPasskey = () => withDevice(startAuthentication, '/auth/passkey-login');
