/**
 * A real pretix on loopback, with PostgreSQL and gunicorn's workers as its own guide has it.
 * CHECKIN_TEST_PRETIX names the virtual environment that .ci/pretix installs it in.
 */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, renameSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { freePort, startCluster } from '../../support/cluster.js';
import { makeTempDir, removeDir } from '../../support/server.js';

const VENV = process.env.CHECKIN_TEST_PRETIX;
const HERE = resolve('test/platforms/pretix');

export const NEEDS_PRETIX = { skip: !VENV && 'needs a real pretix: run .ci/pretix' };

const run = promisify(execFile);

export async function startPretix({ workers = 2 } = {}) {
  const [cluster, port, dir] = [await startCluster(), await freePort(), makeTempDir()];
  const url = `http://localhost:${port}`;
  const database = new URL(cluster.url);
  const env = {
    ...process.env,
    PYTHONPATH: HERE,
    PYTHONDONTWRITEBYTECODE: '1',
    DJANGO_SETTINGS_MODULE: 'offline_settings',
    PRETIX_CONFIG_FILE: '',
    PRETIX_PRETIX_URL: url,
    PRETIX_PRETIX_DATADIR: dir,
    PRETIX_PRETIX_ECB_RATES: 'off',
    PRETIX_DATABASE_BACKEND: 'postgresql',
    PRETIX_DATABASE_NAME: 'postgres',
    PRETIX_DATABASE_HOST: database.hostname,
    PRETIX_DATABASE_PORT: database.port,
    PRETIX_DATABASE_USER: database.username,
    PRETIX_DATABASE_PASSWORD: database.password,
  };
  const python = (...args) => run(join(VENV, 'bin/python'), args, { env, cwd: dir });
  const psql = (...args) => run('psql', ['-Xq', '-v', 'ON_ERROR_STOP=1', cluster.url, ...args]);
  const seed = (...args) => python(join(HERE, 'seed.py'), ...args);

  // Migrating takes minutes, so its result is kept beside the installation.
  const migrated = join(VENV, 'migrated.sql');
  if (existsSync(migrated)) await psql('-1', '-f', migrated);
  else {
    await python('-m', 'pretix', 'migrate');
    await run('pg_dump', ['-f', `${migrated}.${port}`, cluster.url]);
    renameSync(`${migrated}.${port}`, migrated);
  }
  await seed('organizer');

  let gunicorn;
  /** The workers are in gunicorn's process group, and end with it. */
  function killNow() {
    if (gunicorn) process.kill(-gunicorn.pid, 'SIGKILL');
    gunicorn = undefined;
  }
  async function kill() {
    const exited = gunicorn && once(gunicorn, 'exit');
    killNow();
    await exited;
  }
  async function start() {
    const args = ['pretix.wsgi', '--preload', `--workers=${workers}`, `--bind=127.0.0.1:${port}`];
    const options = { env, cwd: dir, detached: true, stdio: 'ignore' };
    const started = (gunicorn = spawn(join(VENV, 'bin/gunicorn'), args, options));
    while (!(await fetch(`${url}/api/v1/`).catch(() => null))) {
      if (started.exitCode !== null) throw new Error('pretix did not start.');
      await setTimeout(200);
    }
  }
  process.once('exit', killNow);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  await start();

  return {
    url,
    start,
    kill,
    /** Makes an order look like one of an import that took an hour to commit. */
    backdate: (code) =>
      psql(
        '-c',
        `UPDATE pretixbase_order SET datetime = datetime - interval '1 hour',
          last_modified = last_modified - interval '1 hour' WHERE code = '${code}'`,
      ),
    async seedOrders(slug, count) {
      await seed('orders', slug, String(count));
      await psql('-c', 'ANALYZE');
    },
    async stop() {
      await kill();
      cluster.remove();
      removeDir(dir);
    },
  };
}
