/** A throwaway PostgreSQL on loopback, made with the programs that this machine has installed. */
import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN = '/usr/lib/postgresql';

const programs = [
  ...process.env.PATH.split(delimiter),
  ...(existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : []),
].find((dir) => existsSync(join(dir, 'initdb')));

export const hasPostgres = programs !== undefined;

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid() !== 0) return {};
  const id = (kind) => Number(execFileSync('id', [kind, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Its locale is one that sorts text differently from SQLite, as most hosted databases do. */
export async function startCluster() {
  const dir = mkdtempSync(join(tmpdir(), 'checkin-postgres-'));
  const options = { cwd: dir, env: { ...process.env, PGDATA: join(dir, 'data') }, ...owner() };
  if (options.uid) chownSync(dir, options.uid, options.gid);
  const run = (name, args) => promisify(execFile)(join(programs, name), args.split(' '), options);

  const [password, port] = [randomUUID(), await freePort()];
  writeFileSync(join(dir, 'password'), password);
  await run(
    'initdb',
    '-N -U checkin -A scram-sha-256 --pwfile password -E UTF8 --locale C --locale-provider icu --icu-locale en',
  );
  writeFileSync(
    join(dir, 'data', 'postgresql.auto.conf'),
    `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\nmax_connections = 300\n`,
  );

  function remove() {
    process.off('exit', remove);
    if (existsSync(join(dir, 'data', 'postmaster.pid'))) {
      execFileSync(join(programs, 'pg_ctl'), ['stop', '-s', '-m', 'immediate'], options);
    }
    rmSync(dir, { recursive: true, force: true });
  }
  process.once('exit', remove);

  const start = () => run('pg_ctl', 'start -l log');
  await start();
  return {
    url: `postgres://checkin:${password}@127.0.0.1:${port}/postgres`,
    start,
    /** As in a crash: the next start recovers from the log. */
    crash: () => run('pg_ctl', 'stop -m immediate'),
    log: () => readFileSync(join(dir, 'log'), 'utf8'),
    remove,
  };
}
