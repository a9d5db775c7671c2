// A session is a random token, stored only as its hash. It lasts 30 days and is renewed while it is in use.
import { createHash, randomBytes } from 'node:crypto';
import { DAY, toIso } from '@route-manager/core/time';

const LIFETIME_MS = 30 * DAY;

export const USER_COLUMNS = ['id', 'orgId', 'role', 'displayName', 'email', 'phone', 'authSubject', 'active'];

const hashOf = (token) => createHash('sha256').update(token).digest('base64url');

export async function startSession({ db, now }, user) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = toIso(now() + LIFETIME_MS);
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId: user.id, expiresAt })
    .execute();
  return { token, user: Object.fromEntries(USER_COLUMNS.map((column) => [column, user[column]])) };
}

export async function userOfSession({ db, log, now }, token) {
  const tokenHash = hashOf(token);
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...USER_COLUMNS, 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row?.active || row.expiresAt <= toIso(now())) return null;

  const { expiresAt, ...user } = row;
  if (expiresAt < toIso(now() + LIFETIME_MS - DAY)) {
    // Reading must still work when the disk is full. The next request renews it.
    await db
      .updateTable('sessions')
      .set({ expiresAt: toIso(now() + LIFETIME_MS) })
      .where('tokenHash', '=', tokenHash)
      .execute()
      .catch((error) => log.warn({ err: error }, 'A session could not be renewed'));
  }
  return user;
}

export const endSession = (db, token) => db.deleteFrom('sessions').where('tokenHash', '=', hashOf(token)).execute();

export const endSessionsOf = (db, userId, keptToken = '') =>
  db.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '!=', hashOf(keptToken)).execute();

export const deleteExpiredSessions = ({ db, now }) =>
  db.deleteFrom('sessions').where('expiresAt', '<=', toIso(now())).execute();
