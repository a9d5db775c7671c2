// Each order's searched text, with an index of every three characters in it, so that any part of a word is found at once.
import { sql } from 'kysely';
import { SEARCHED_FIELDS, searchedText } from '../../util/fold-text.js';
import { belongsTo, isPostgres, primary, required } from '../portable.js';

const POSTGRES_INDEX = [
  'create extension if not exists pg_trgm',
  // Every search reads the whole list of pending entries, so it is kept short.
  'create index order_texts_trigrams on "orderTexts" using gin (text gin_trgm_ops) with (gin_pending_list_limit = 256)',
  'analyze "orderTexts"',
];

const SQLITE_INDEX = [
  `create virtual table orderTrigrams using fts5(
     text, content = orderTexts, content_rowid = serial, tokenize = trigram, detail = none, columnsize = 0)`,
  `insert into orderTrigrams (orderTrigrams) values ('rebuild')`,
  `create trigger order_text_added after insert on orderTexts begin
     insert into orderTrigrams (rowid, text) values (new.serial, new.text); end`,
  `create trigger order_text_removed after delete on orderTexts begin
     insert into orderTrigrams (orderTrigrams, rowid, text) values ('delete', old.serial, old.text); end`,
];

async function addTexts(db) {
  const inOrder = db
    .selectFrom('orders')
    .select(['id', 'orgId', 'windowStart', ...SEARCHED_FIELDS])
    .orderBy('orgId')
    .orderBy('windowStart')
    .orderBy('id')
    .limit(5000);
  let orders = await inOrder.execute();
  while (orders.length > 0) {
    const texts = orders.map((order) => ({ orderId: order.id, orgId: order.orgId, text: searchedText(order) }));
    await db.insertInto('orderTexts').values(texts).execute();
    const { orgId, windowStart, id } = orders.at(-1);
    orders = await inOrder.where(sql`("orgId", "windowStart", id) > (${orgId}, ${windowStart}, ${id})`).execute();
  }
}

export async function up(db) {
  await db.schema
    .createTable('orderTexts')
    .addColumn('serial', isPostgres(db) ? 'bigserial' : 'integer', primary)
    .addColumn('orderId', 'text', (column) => belongsTo('orders')(column).onDelete('cascade'))
    .addColumn('orgId', 'text', required)
    .addColumn('text', 'text', required)
    .execute();
  await addTexts(db);
  await db.schema.createIndex('order_texts_order').unique().on('orderTexts').column('orderId').execute();
  for (const statement of isPostgres(db) ? POSTGRES_INDEX : SQLITE_INDEX) await sql.raw(statement).execute(db);

  // With the time in it, a reference near a date is looked up, where every order near that date was read.
  await db.schema.dropIndex('orders_reference').execute();
  await db.schema.createIndex('orders_reference').on('orders').columns(['orgId', 'reference', 'windowStart']).execute();
}
