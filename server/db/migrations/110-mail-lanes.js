// The sender picks one email at a time from two lanes, org by org. These keep each pick quick in a long queue.
import { sql } from 'kysely';

export async function up(db) {
  for (const [lane, comparison] of Object.entries({ urgent: '<>', burst: '=' })) {
    await db.schema
      .createIndex(`notifications_${lane}`)
      .on('notifications')
      .columns(['orgId', 'nextAttemptAt'])
      .where(sql`status = 'queued' and kind ${sql.raw(comparison)} 'dispatched'`)
      .execute();
  }
}
