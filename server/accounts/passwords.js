import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Keyboards compose accents differently, and the same password must work from each.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

let decoyHash;

/** Checks against a decoy when there is no such user, so that an unknown email takes as long as a wrong password. */
export async function isPasswordOf(user, password) {
  const stored = user?.passwordHash ?? (await (decoyHash ??= hashPassword(randomUUID())));
  return (await verify(stored, password.normalize('NFKC'))) && Boolean(user);
}
