// Tests run on SQLite, or on PostgreSQL when TEST_DATABASE_URL names a server where they may create databases.
import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function run(connectionString, statement) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new empty database, as `{ url, drop }`. With no server named, `url` is undefined. */
export async function createTestDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
  if (!serverUrl) return { url: undefined, drop: async () => undefined };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => run(serverUrl, `drop database ${name} with (force)`) };
}
