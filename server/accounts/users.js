import { randomUUID } from 'node:crypto';
import { toIso } from '@route-manager/core/time';
import { findOwned, ownedBy } from '../db/owned.js';
import { isUniqueViolation, lockOrg } from '../db/portable.js';
import { hashPassword } from './passwords.js';
import { emailTaken, lastAdmin } from './refusals.js';
import { endSessionsOf, USER_COLUMNS } from './sessions.js';

const refuseTakenEmail = (error) => Promise.reject(isUniqueViolation(error) ? emailTaken() : error);

export const listUsers = (db, orgId) =>
  ownedBy(db, 'users', orgId).select(USER_COLUMNS).orderBy('displayName').execute();

export const userByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** The row for a new user. Hashing is slow, so it is done before any transaction. */
export const newUser = async ({ password, ...fields }, orgId, now) => ({
  ...fields,
  id: randomUUID(),
  orgId,
  authSubject: randomUUID(),
  passwordHash: await hashPassword(password),
  createdAt: toIso(now),
});

export const insertUser = (db, row) =>
  db.insertInto('users').values(row).returning(USER_COLUMNS).executeTakeFirst().catch(refuseTakenEmail);

async function keepAnAdmin(trx, orgId) {
  const admins = ownedBy(trx, 'users', orgId).select('id').where('role', '=', 'admin').where('active', '=', true);
  if (!(await admins.executeTakeFirst())) throw lastAdmin();
}

/**
 * Deactivating a user or changing their password ends their sessions. A user who changes their own password passes
 * `ownToken` and keeps that session and their passkeys; a reset by someone else removes the passkeys too.
 */
export async function updateUser(db, { orgId, id }, { password, ...fields }, ownToken) {
  const changes = password ? { ...fields, passwordHash: await hashPassword(password) } : fields;
  return db.transaction().execute(async (trx) => {
    await lockOrg(trx, orgId);
    await findOwned(trx, 'users', orgId, id);
    const user = await trx
      .updateTable('users')
      .set({ orgId, ...changes })
      .where('id', '=', id)
      .returning(USER_COLUMNS)
      .executeTakeFirst()
      .catch(refuseTakenEmail);
    await keepAnAdmin(trx, orgId);
    if (password || !user.active) await endSessionsOf(trx, id, ownToken);
    if (password && !ownToken) await trx.deleteFrom('passkeys').where('userId', '=', id).execute();
    return user;
  });
}
