import { randomUUID } from 'node:crypto';
import { toIso } from '@route-manager/core/time';
import { lockOrg } from '../db/portable.js';
import { insertUser, newUser } from './users.js';

export const allOrgs = (db) => db.selectFrom('orgs').select(['id', 'timezone']).execute();

export const findOrg = (db, id) => db.selectFrom('orgs').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const anyOrgExists = async (db) => Boolean(await db.selectFrom('orgs').select('id').limit(1).executeTakeFirst());

/** An org and its first admin. */
export async function createOrg({ db, now }, { name, timezone, email, password, displayName = email.split('@')[0] }) {
  const id = randomUUID();
  const admin = await newUser({ email, password, displayName, role: 'admin' }, id, now());
  const proofPolicy = { signature: false, photo: false };
  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('orgs')
      .values({ id, name, timezone, proofPolicy, createdAt: toIso(now()) })
      .execute();
    return { org: await findOrg(trx, id), admin: await insertUser(trx, admin) };
  });
}

// Email is the only channel, so there is nothing to store for `notificationChannel`.
export async function updateOrg({ db, bus }, id, { notificationChannel, ...changes }) {
  const org = await db.transaction().execute(async (trx) => {
    await lockOrg(trx, id);
    const before = await findOrg(trx, id);
    const merged = (field) => ({ [field]: { ...before[field], ...changes[field] } });
    return trx
      .updateTable('orgs')
      .set({ ...changes, ...merged('proofPolicy'), ...merged('contact') })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
  });
  bus.publish('org', { orgId: id });
  return org;
}
