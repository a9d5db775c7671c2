// The server's calls, each with the shape of reply that proves it was our server that answered.
import { SECOND } from '@route-manager/core/time';

// The server holds a request for a nudge for 25 seconds.
const NUDGE_TIMEOUT_MS = 40 * SECOND;

const isSession = (reply) => typeof reply.token === 'string' && typeof reply.user?.id === 'string';
const isChallenge = (reply) => typeof reply.challenge === 'string';
const hasVersion = (reply) => Number.isInteger(reply.version);
const isNotAPage = (reply, status) => status !== 409 && (reply === '' || typeof reply === 'object');

function formOf(fields, file) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value != null) form.append(name, String(value));
  if (file) form.append('file', file);
  return form;
}

export const signInCalls = (request) => ({
  withPassword: (credentials) => request({ url: '/auth/login', data: credentials, isAnswer: isSession }),
  passkeyChallenge: () => request({ url: '/auth/passkey-login/options', data: {}, isAnswer: isChallenge }),
  withPasskey: (response) => request({ url: '/auth/passkey-login', data: { response }, isAnswer: isSession }),
});

/** `request` must add the driver's token, and the work that the server last acknowledged unless the call is `unchecked`. */
export const driverCalls = (request) => ({
  signOut: () => request({ url: '/auth/logout', data: {}, quiet: true, isAnswer: isNotAPage }),
  passkeyChallenge: () => request({ url: '/auth/passkeys/options', data: {}, isAnswer: isChallenge }),
  addPasskey: (response) => request({ url: '/auth/passkeys', data: { response }, isAnswer: isNotAPage }),

  routes: () => request({ url: '/routes', isAnswer: (reply) => Array.isArray(reply.routes) }),
  receipts: (ids) =>
    request({ url: '/receipts', data: { ids }, unchecked: true, isAnswer: (reply) => Array.isArray(reply.missing) }),
  updates: (routeId, sinceVersion) =>
    request({ url: `/routes/${routeId}/updates`, params: { sinceVersion }, isAnswer: hasVersion }),
  nudge: (cursor, signal) =>
    request({
      url: '/push',
      params: { cursor },
      signal,
      unchecked: true,
      quiet: true,
      timeout: NUDGE_TIMEOUT_MS,
      isAnswer: (reply) => typeof reply.cursor === 'string',
    }),

  sendEvent: (stopId, event) =>
    request({ url: `/stops/${stopId}/events`, data: event, isAnswer: (reply) => reply.stop?.id === stopId }),
  sendRouteEvent: (routeId, event) => request({ url: `/routes/${routeId}/events`, data: event, isAnswer: hasVersion }),
  sendProof: (fields, file) =>
    request({
      url: '/proofs',
      form: formOf(fields, file),
      quiet: true,
      isAnswer: (reply) => reply.proof?.id === fields.id,
    }),
  sendLocations: (batch) =>
    request({ url: '/locations', data: batch, quiet: true, isAnswer: (reply) => Number.isInteger(reply.stored) }),
});
