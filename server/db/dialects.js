// Makes SQLite and PostgreSQL look alike to the rest of the server: booleans are booleans, JSON columns are objects,
// instants are ISO strings, and counts are numbers.
import Database from 'better-sqlite3';
import {
  CompiledQuery,
  PostgresDialect,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';

function toParameter(value) {
  // PostgreSQL can't store NUL in text.
  if (typeof value === 'string') return value.includes('\0') ? value.replaceAll('\0', '\uFFFD') : value;
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'object' && value !== null && !ArrayBuffer.isView(value)) return JSON.stringify(value);
  return value;
}

const withPlainParameters = (Compiler) =>
  class extends Compiler {
    addParameter(value) {
      super.addParameter(toParameter(value));
    }
  };

const SQLITE_READERS = { boolean: Boolean, json_text: (text) => (text === '[]' ? [] : JSON.parse(text)) };

// The driver's own row objects are hash tables, slow to make, read and copy. Rows made here all share one shape.
function prepareDecoding(database, text) {
  const statement = database.prepare(text);
  if (!statement.reader) return statement;
  const columns = statement.raw().columns();
  const names = columns.map(({ name }) => name);
  const readers = columns.map(({ type }) => SQLITE_READERS[type?.toLowerCase()]);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values) {
    const row = { ...blank };
    for (let i = 0; i < values.length; i++) {
      if (values[i] !== null) row[names[i]] = readers[i] ? readers[i](values[i]) : values[i];
    }
    return row;
  }
  return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
}

function openSqlite(file) {
  const database = new Database(file, { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  // FULL flushes every commit to disk, so a reply is never sent for work that a power cut could take back.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // An upgrade or a large import swells the write-ahead log, which otherwise keeps that size while the server runs.
  database.pragma(`journal_size_limit = ${16 * 1024 * 1024}`);
  const statements = new LRUCache({ max: 500, memoMethod: (text) => prepareDecoding(database, text) });
  return {
    prepare(text) {
      // A cached `select *` would go on without a column that a migration adds.
      if (text.startsWith('alter table')) statements.clear();
      return statements.memo(text);
    },
    inTransaction: () => database.inTransaction,
    close: () => database.close(),
  };
}

class ImmediateDriver extends SqliteDriver {
  constructor(config) {
    super(config);
    this.database = config.database;
  }

  // A deferred transaction fails at its first write if another process, such as `org create`, wrote since it began.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // On a full disk SQLite rolls back by itself, and a second rollback's error would hide the cause.
  async rollbackTransaction(connection) {
    if (this.database.inTransaction()) await super.rollbackTransaction(connection);
  }
}

class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file) {
  const config = { database: openSqlite(file) };
  const Compiler = withPlainParameters(SqliteQueryCompiler);
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new Compiler(),
  });
}

export function postgresDialect(connectionString, onError) {
  const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  types.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A connection that breaks emits an error, which would end the process. The pool opens a new one when it is needed.
  pool.on('error', onError).on('connect', (client) => client.on('error', onError));
  // A process that freezes inside a transaction would otherwise hold its org's lock for good. This is a statement, since
  // poolers refuse start-up parameters that they don't know.
  const onCreateConnection = (connection) =>
    connection.executeQuery(CompiledQuery.raw("set idle_in_transaction_session_timeout = '10s'"));
  const Compiler = withPlainParameters(PostgresQueryCompiler);
  const dialect = new PostgresDialect({ pool, onCreateConnection });
  return Object.assign(dialect, { createQueryCompiler: () => new Compiler() });
}
