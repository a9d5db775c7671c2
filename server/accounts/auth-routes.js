import { requiredText } from '@route-manager/core/schemas/fields';
import { password } from '@route-manager/core/schemas/user';
import { DAY, MINUTE } from '@route-manager/core/time';
import { z } from 'zod';
import { limitAttempts } from '../http/attempts.js';
import { bearerToken } from '../http/guard.js';
import { done, sessionShape, userShape } from '../http/shapes.js';
import { isPasswordOf } from './passwords.js';
import { deactivated, wrongPassword, wrongSignIn } from './refusals.js';
import { deleteExpiredSessions, endSession, startSession } from './sessions.js';
import { updateUser, userByEmail } from './users.js';

const tags = ['sign-in'];
const typedPassword = z.string('is required').min(1, 'is required').max(200);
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
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Sign in with a password',
        body: z.object({ email: requiredText(254).toLowerCase(), password: typedPassword }),
        response: { 200: sessionShape },
      },
    },
    async (request) => {
      const user = await checkPassword(request, request.body.password);
      if (!user) throw wrongSignIn();
      // Only someone who knows the password learns that the account exists.
      if (!user.active) throw deactivated();
      return startSession(services, user);
    },
  );

  app.get(
    '/auth/me',
    {
      config: { access: 'user' },
      schema: { tags, summary: 'The signed-in user', response: { 200: z.object({ user: userShape }) } },
    },
    async ({ user }) => ({ user }),
  );

  app.post(
    '/auth/logout',
    { config: { access: 'user' }, schema: { tags, summary: 'End this session', response: { 200: done } } },
    async (request) => {
      await endSession(db, bearerToken(request));
      return { ok: true };
    },
  );

  app.post(
    '/auth/password',
    {
      config: { access: 'user' },
      schema: {
        tags,
        summary: 'Change your password and end your other sessions',
        body: z.object({ currentPassword: typedPassword, newPassword: password }),
        response: { 200: done },
      },
    },
    async (request) => {
      if (!(await checkPassword(request, request.body.currentPassword))) throw wrongPassword();
      await updateUser(db, request.user, { password: request.body.newPassword }, bearerToken(request));
      return { ok: true };
    },
  );
}
