// The notifications table as the sender's queue: which email goes next, who holds it, and how its attempt ended.
import { sql } from 'kysely';

// Literals, so that both databases see that a lane's partial index applies.
const QUEUED = sql`status = 'queued'`;
const LANES = { urgent: sql`kind <> 'dispatched'`, burst: sql`kind = 'dispatched'` };

const queued = (db) => db.updateTable('notifications').where('status', '=', 'queued');

/** Urgent kinds go before a dispatch's burst. In each lane the orgs take turns, and `lastOrgs` notes who went last. */
async function nextDue(db, { at, busy, lastOrgs }) {
  for (const [lane, inLane] of Object.entries(LANES)) {
    const due = db
      .selectFrom('notifications')
      .select(['id', 'orgId', 'nextAttemptAt'])
      .where(QUEUED)
      .where(inLane)
      .where('nextAttemptAt', '<=', at)
      .$if(busy.length > 0, (query) => query.where('id', 'not in', busy))
      .orderBy('orgId')
      .orderBy('nextAttemptAt')
      // SQLite plans a statement afresh each time that its limit is bound.
      .limit(sql.lit(1));
    const first = await due.executeTakeFirst();
    if (!first) continue;
    const next = (await due.where('orgId', '>', lastOrgs[lane] ?? '').executeTakeFirst()) ?? first;
    lastOrgs[lane] = next.orgId;
    return next;
  }
  return null;
}

/** Takes the next due email, so that no other process takes it before `until`. `busy` holds ids to leave alone. */
export async function leaseNext(db, { at, until, busy = [], lastOrgs = {} }) {
  for (;;) {
    const next = await nextDue(db, { at, busy, lastOrgs });
    if (!next) return null;
    const taken = await queued(db)
      .set((column) => ({ sending: true, nextAttemptAt: until, attempts: column('attempts', '+', 1) }))
      .where('id', '=', next.id)
      .where('nextAttemptAt', '<=', at)
      .returningAll()
      .executeTakeFirst();
    if (taken) return taken;
  }
}

/** Records how an attempt ended, unless the lease ran out and another process has begun the next. */
export const settle = (db, { id, attempts }, changes) =>
  db
    .updateTable('notifications')
    .set({ sending: false, nextAttemptAt: null, ...changes })
    .where('id', '=', id)
    .where('attempts', '=', attempts)
    .execute();

export const deleteNotification = (db, { id }) => db.deleteFrom('notifications').where('id', '=', id).execute();

export const failOverdue = (db, dueBefore, error) =>
  queued(db)
    .set({ status: 'failed', sending: false, nextAttemptAt: null, error })
    .where('nextAttemptAt', '<', dueBefore)
    .execute();

export const bringForward = (db, dueAfter, at) =>
  queued(db).set({ nextAttemptAt: at }).where('nextAttemptAt', '>', dueAfter).execute();

/** Puts failed emails back in the queue, with all of their retries and a new shelf life. */
const requeued = (db, at) =>
  db
    .updateTable('notifications')
    .set({ status: 'queued', attempts: 0, error: null, nextAttemptAt: at, createdAt: at })
    .where('status', '=', 'failed');

export const requeueFailed = (db, id, at) => requeued(db, at).where('id', '=', id).execute();

export const requeueYoung = (db, { error, createdAfter, at }) =>
  requeued(db, at).where('error', '=', error).where('createdAt', '>', createdAfter).execute();
