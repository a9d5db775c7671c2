import { findOwned } from '../db/owned.js';
import { refusal } from '../util/errors.js';
import { stopDispatchedTo } from '../record/queries.js';
import { idReused } from '../record/refusals.js';
import { predatesReopen } from '@route-manager/core/stop-state';
import { contentTypeOf } from './file-kind.js';
import { storeDown } from './refusals.js';

const describe = (proof) => ({ ...proof, synced: true });
const findProof = (db, id) => db.selectFrom('proofs').selectAll().where('id', '=', id).executeTakeFirst();

export const proofsOfStop = async (db, stopId) =>
  (await db.selectFrom('proofs').selectAll().where('stopId', '=', stopId).orderBy('at').orderBy('id').execute()).map(
    describe,
  );

// A file is named by its content, so no repeat or race can put other bytes under a stored proof.
async function storeFile({ files, log }, orgId, kind, { path, hash }) {
  const contentType = await contentTypeOf(kind, path);
  const fileKey = `${orgId}/${hash.slice(0, 2)}/${hash}`;
  await files.put(fileKey, path).catch(storeDown(log));
  return { fileKey, contentType };
}

/** Accepts proof whenever it arrives. The file is durable before its row exists, and a repeat changes nothing. */
export async function saveProof(services, driver, { file, ...fields }) {
  const { db } = services;
  const stop = await stopDispatchedTo(db, driver.id, fields.stopId);
  if (!stop) throw refusal.notFound('stop');

  if (!(await findProof(db, fields.id))) {
    const stored = file && (await storeFile(services, driver.orgId, fields.kind, file));
    const attempt = fields.attempt ?? stop.attempt - Number(predatesReopen(stop, fields));
    await db
      .insertInto('proofs')
      .values({ ...fields, ...stored, attempt, orgId: driver.orgId, driverId: driver.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  const proof = await findProof(db, fields.id);
  if (proof.stopId !== stop.id || proof.kind !== fields.kind) throw idReused();
  return describe(proof);
}

export async function proofFile({ db, files, log }, user, id) {
  const { fileKey, contentType, driverId } = await findOwned(db, 'proofs', user.orgId, id);
  if (user.role === 'driver' && driverId !== user.id) throw refusal.notFound('proof');
  const file = fileKey && (await files.get(fileKey).catch(storeDown(log)));
  if (!file) throw refusal.notFound('file');
  return { ...file, contentType };
}
