// The day's record: plans, routes, stops, and what drivers report on them. Nothing else writes those tables.
import { HOUR, MINUTE } from '@route-manager/core/time';
import { createChanges } from './change.js';
import { deleteOldBreadcrumbs } from './locations.js';
import { tieLooseEnds } from './loose-ends.js';

export function createRecord({ bus, config, db, jobs, now }) {
  const record = createChanges({ bus, db, now });
  jobs.every('forgotten-check-outs', MINUTE, () => tieLooseEnds({ db, record, now }));
  jobs.every('delete-breadcrumbs', HOUR, (signal) => deleteOldBreadcrumbs({ config, db, now }, signal));
  return record;
}
