import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { toIso } from '@route-manager/core/time';
import { findOwned, ownedBy } from '../db/owned.js';
import { isUniqueViolation, lockOrg } from '../db/portable.js';
import { Refusal } from '../util/errors.js';
import { endSessionsOf, USER_COLUMNS } from './sessions.js';

// Keyboards compose accents differently, and the same password must work from each.
const hashPassword = (password) => hash(password.normalize('NFKC'));

let decoyHash;

/** Checks against a decoy when there is no such user, so that an unknown email takes as long as a wrong password. */
export async function isPasswordOf(user, password) {
  const stored = user?.passwordHash ?? (await (decoyHash ??= hashPassword(randomUUID())));
  return (await verify(stored, password.normalize('NFKC'))) && Boolean(user);
}

function refuseTakenEmail(error) {
  const details = [{ field: 'email', message: 'is already in use' }];
  throw isUniqueViolation(error)
    ? new Refusal(409, 'email_taken', 'A user with this email already exists.', details)
    : error;
}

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
  if (!(await admins.executeTakeFirst()))
    throw new Refusal(409, 'last_admin', 'This is the last admin. Make another user an admin first.');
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
