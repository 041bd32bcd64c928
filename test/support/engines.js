/**
 * With CHECKIN_TEST_POSTGRES set to a database's URL, tests run on PostgreSQL: a schema of that
 * database then stands for each data folder. .ci/postgres sets one up.
 */
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { hasDatabase, openDatabase, openPostgres } from '../../server/db/open.js';

const POSTGRES = process.env.CHECKIN_TEST_POSTGRES;

export const SQLITE_ONLY = { skip: Boolean(POSTGRES) && 'about SQLite' };
export const POSTGRES_ONLY = { skip: !POSTGRES && 'needs PostgreSQL: run .ci/postgres' };

/** @type {Map<string, string>} */
const schemas = new Map();

function psql(sql) {
  const quiet = 'SET synchronous_commit = off; SET client_min_messages = error';
  execFileSync('psql', ['-Xq', '-d', POSTGRES, '-c', `${quiet}; ${sql}`]);
}

/** The PostgreSQL address that stands for a folder. It is empty at first. */
export function postgresUrl(dir) {
  if (!schemas.has(dir)) {
    schemas.set(dir, `test_${randomUUID().slice(0, 8)}`);
    psql(`CREATE SCHEMA ${schemas.get(dir)}`);
  }
  const url = new URL(POSTGRES);
  url.searchParams.set('options', `--search_path=${schemas.get(dir)}`);
  return url.href;
}

/** Those of a folder and of the folders in it. */
export function dropSchemas(parent) {
  for (const [dir, schema] of schemas) {
    if (!dir.startsWith(parent)) continue;
    schemas.delete(dir);
    psql(`DROP SCHEMA ${schema} CASCADE`);
  }
}

/** For a command on that folder. One that has a SQLite file, such as a backup, stays on SQLite. */
export const databaseUrl = (dir) =>
  POSTGRES && dir && !hasDatabase(dir) ? postgresUrl(dir) : undefined;

export const openTestDatabase = (dir) =>
  POSTGRES ? openPostgres(postgresUrl(resolve(dir))) : openDatabase(dir);

const BREAK = {
  sqlite: 'PRAGMA query_only = ON',
  postgres: `
    CREATE FUNCTION disk_full() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
    DO $$ DECLARE name text; BEGIN
      FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = current_schema() LOOP
        EXECUTE format('CREATE TRIGGER disk_full BEFORE INSERT OR UPDATE OR DELETE ON %I
          EXECUTE FUNCTION disk_full()', name);
      END LOOP;
    END $$`,
};
const MEND = {
  sqlite: (db) => db.readTransaction((tx) => tx.exec('PRAGMA query_only = OFF')),
  postgres: (db) => db.exec('DROP FUNCTION disk_full CASCADE'),
};

/** Makes the engine refuse this connection's writes, until the function that it gives is called. */
export async function breakWrites(db) {
  await db.exec(BREAK[db.engine.name]);
  return () => MEND[db.engine.name](db);
}
