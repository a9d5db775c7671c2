// The few places where SQL differs between the two databases.
import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Column types for migrations. */
export const columnTypes = (db) => ({
  instant: isPostgres(db) ? 'timestamptz' : 'text',
  json: isPostgres(db) ? 'json' : sql`json_text`,
  real: 'double precision',
});

export const required = (column) => column.notNull();
export const primary = (column) => column.primaryKey().notNull();
export const defaulting = (value) => (column) => column.notNull().defaultTo(value);
export const belongsTo = (table) => (column) => column.notNull().references(`${table}.id`);

/** Holds the org until the transaction ends. SQLite's transactions already exclude each other. */
export async function lockOrg(trx, orgId) {
  if (isPostgres(trx)) await trx.selectFrom('orgs').select('id').where('id', '=', orgId).forNoKeyUpdate().execute();
}

export const isUniqueViolation = (error) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(error.code);

/** Splits rows or ids so that one statement stays under both databases' limit on parameters. */
export const inChunks = (items, size = 500) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) => items.slice(i * size, (i + 1) * size));

/** True when PostgreSQL is down, restarting, out of connections or ended a stalled transaction, so a retry may succeed. */
export const isConnectionError = (error) =>
  /^(08|57P|25P03|53300|ECONN|EPIPE|ETIMEDOUT|SQLITE_BUSY)/.test(error.code ?? '') ||
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when)/.test(error.message);
