// What each org has learned. The learning folder fits it, and timelines read it.
import { ownedBy } from '../db/owned.js';

export const findLearned = (db, orgId, columns) => ownedBy(db, 'etaModels', orgId).select(columns).executeTakeFirst();

export const saveLearned = (db, orgId, learned) =>
  db
    .insertInto('etaModels')
    .values({ orgId, ...learned })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(learned))
    .execute();
