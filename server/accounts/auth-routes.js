import { requiredText } from '@route-manager/core/schemas/fields';
import { password } from '@route-manager/core/schemas/user';
import { DAY, MINUTE } from '@route-manager/core/time';
import { z } from 'zod';
import { limitAttempts } from '../http/attempts.js';
import { bearerToken, routeOptions } from '../http/guard.js';
import { done, sessionShape, userShape } from '../http/shapes.js';
import { Refusal } from '../util/errors.js';
import { deleteExpiredSessions, endSession, startSession } from './sessions.js';
import { isPasswordOf, updateUser, userByEmail } from './users.js';

const route = routeOptions('sign-in');
const typedPassword = z.string('is required').min(1, 'is required').max(200);
const credentials = z.object({ email: requiredText(254).toLowerCase(), password: typedPassword });
const passwordChange = z.object({ currentPassword: typedPassword, newPassword: password });
const emailOf = (request) => request.user?.email ?? request.body.email;

export default async function authRoutes(app, services) {
  const { db } = services;
  services.jobs.every('expired-sessions', DAY, () => deleteExpiredSessions(services));

  // Only wrong passwords count. One driver's mistakes lock out neither the depot that shares their address nor that
  // driver on another network; the wider limits are for guessing spread over many accounts or addresses.
  // They are counted against the stored password, so a reset lifts them, whichever process or command makes it.
  app.decorateRequest('guessedAt', '');
  const failures = { what: 'wrong passwords', windowMs: 15 * MINUTE };
  const limits = [
    limitAttempts(app, { ...failures, max: 10, key: (request) => `${request.ip} ${request.guessedAt}` }),
    limitAttempts(app, { ...failures, max: 100, key: (request) => request.guessedAt }),
    limitAttempts(app, { ...failures, max: 1000 }),
  ];

  async function checkPassword(request, typed) {
    const user = await userByEmail(db, emailOf(request));
    request.guessedAt = user?.passwordHash ?? `nobody ${emailOf(request)}`;
    for (const limit of limits) await limit.count(request);
    if (!(await isPasswordOf(user, typed))) return null;
    for (const limit of limits) await limit.forgive(request);
    return user;
  }

  app.post(
    '/auth/login',
    route('public', 'Sign in with a password', { body: credentials, response: { 200: sessionShape } }),
    async (request) => {
      const user = await checkPassword(request, request.body.password);
      if (!user) throw new Refusal(401, 'wrong_sign_in', 'The email or password is wrong.');
      // Only someone who knows the password learns that the account exists.
      if (!user.active)
        throw new Refusal(401, 'deactivated', 'This account has been deactivated. Ask the office to turn it back on.');
      return startSession(services, user);
    },
  );

  app.get(
    '/auth/me',
    route('user', 'The signed-in user', { response: { 200: z.object({ user: userShape }) } }),
    async ({ user }) => ({ user }),
  );

  app.post('/auth/logout', route('user', 'End this session', { response: { 200: done } }), async (request) => {
    await endSession(db, bearerToken(request));
    return { ok: true };
  });

  app.post(
    '/auth/password',
    route('user', 'Change your password and end your other sessions', {
      body: passwordChange,
      response: { 200: done },
    }),
    async (request) => {
      if (!(await checkPassword(request, request.body.currentPassword)))
        throw new Refusal(422, 'wrong_password', 'The current password is wrong.');
      await updateUser(db, request.user, { password: request.body.newPassword }, bearerToken(request));
      return { ok: true };
    },
  );
}
