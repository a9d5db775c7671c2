import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Keyboards compose accents differently, and the same password must work from each.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

let decoyHash;

/** The active user with this email and password, or null. An unknown email takes as long as a wrong password. */
export async function userWithPassword(db, email, password) {
  const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  const stored = user?.passwordHash ?? (await (decoyHash ??= hashPassword(randomUUID())));
  const matches = await verify(stored, password.normalize('NFKC'));
  return matches && user?.active ? user : null;
}
