// A phone keeps what the server has acknowledged, in case the server is restored from a backup. It names its latest items
// in X-Acknowledged, and a server that lacks one refuses the request, so that the phone sends the lost ones first.
import { id } from '@route-manager/core/schemas/fields';
import { z } from 'zod';
import { Refusal } from '../util/errors.js';

const MOST_NAMED = 20;
const named = z.array(id).max(MOST_NAMED);

const wentBack = () =>
  new Refusal(412, 'server_went_back', 'The server no longer has work that it acknowledged. Send that again first.');
const badHeader = () =>
  new Refusal(400, 'bad_header', `X-Acknowledged must be up to ${MOST_NAMED} ids, separated by commas.`);

/** Those of `ids` that name no event or proof of this driver's. */
export async function missingWork(db, driver, ids) {
  if (ids.length === 0) return [];
  const among = (table, maker) =>
    db
      .selectFrom(table)
      .select(['id', `${maker} as makerId`])
      .where('id', 'in', ids);
  const rows = await among('stopEvents', 'userId')
    .unionAll(among('routeEvents', 'userId'))
    .unionAll(among('proofs', 'driverId'))
    .execute();
  const found = new Set(rows.flatMap((row) => (row.makerId === driver.id ? row.id : [])));
  return ids.filter((each) => !found.has(each));
}

export function checkAcknowledged(app, { db }) {
  async function check(user, header) {
    const { data: ids } = named.safeParse(header.split(','));
    if (!ids) throw badHeader();
    if ((await missingWork(db, user, ids)).length > 0) throw wentBack();
  }

  app.addHook('preParsing', ({ user, headers }, _reply, _payload, done) => {
    const header = headers['x-acknowledged'];
    if (header && user) check(user, header).then(() => done(), done);
    else done();
  });
}
