/**
 * The real server, for tests. It loads under node:test and under Jest, so nothing that it imports
 * may use `import.meta`, and tests run from the repository's root.
 */
import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { DAYTIME_ZONE } from './daytime.js';
import { databaseUrl, dropSchemas, openTestDatabase } from './engines.js';
import { mintToken, readScans, readTicket, readTickets, seedEvent } from './seed.js';

export { breakWrites, openTestDatabase, POSTGRES_ONLY, SQLITE_ONLY } from './engines.js';
export * from './seed.js';

const BIN = resolve('server/cli/main.js');

export const makeTempDir = () => mkdtempSync(join(tmpdir(), 'checkin-test-'));

export function removeDir(dir) {
  dropSchemas(dir);
  rmSync(dir, { recursive: true, force: true });
}

/**
 * Starts `checkin` as a process of its own.
 * @param {string[]} args
 * @param {{input?: string, env?: object, cwd?: string, bin?: string}} [options]
 * @returns `output` grows as the process writes, and `exited` gives `{status, stdout, stderr}`.
 */
export function spawnCheckin(args, { input = '', env, cwd, bin = BIN } = {}) {
  const dataDir = args.includes('--data') ? args[args.indexOf('--data') + 1] : env?.CHECKIN_DATA;
  const CHECKIN_DATABASE_URL =
    env?.CHECKIN_DATABASE_URL ?? databaseUrl(dataDir && resolve(cwd ?? '.', dataDir));
  const child = spawn(process.execPath, [bin, ...args], {
    cwd,
    env: { ...process.env, ...env, CHECKIN_DATABASE_URL },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  child.stdin.on('error', () => {}).end(input);
  const exited = new Promise((done) => child.on('close', (status) => done({ status, ...output })));
  return { child, output, exited };
}

/**
 * Starts `checkin serve` or `checkin demo`, and waits until it listens.
 * @param {Parameters<typeof spawnCheckin>} command
 */
export async function spawnListening(...command) {
  const running = spawnCheckin(...command);
  const kill = () => running.child.kill();
  process.once('exit', kill);
  running.exited.then(() => process.off('exit', kill));

  const url = await new Promise((found, fail) => {
    running.child.stdout.on('data', () => {
      const match = /^Listening on (\S+)\n/m.exec(running.output.stdout);
      if (match) found(match[1]);
    });
    running.exited.then(({ stderr }) => fail(new Error(`The server did not start: ${stderr}`)));
  });
  const stop = (signal = 'SIGTERM') => (running.child.kill(signal), running.exited);
  return { ...running, url, stop };
}

/**
 * Runs `checkin serve` on a free loopback port, with a data folder that `stop()` removes.
 * @param {object} [options]
 * @param {string[]} [options.args] Further arguments for `serve`.
 * @param {Function} [options.run] What runs its commands. `runCheckin` is quicker than the usual
 *   process for each, but Jest cannot load it, and a benchmark must not use it.
 */
export async function startServer({ args = [], run = (words) => spawnCheckin(words).exited } = {}) {
  const dataDir = makeTempDir();
  const db = await openTestDatabase(dataDir);
  const server = await spawnListening(['serve', '--port', '0', '--data', dataDir, ...args]);
  return {
    url: server.url,
    dataDir,
    /** A connection of the test's own, for the functions in server/db. */
    db,
    /** The server's process: see spawnListening. */
    process: server,
    /** Runs a command on the same data. It gives stdout, trimmed, or throws stderr. */
    async checkin(...command) {
      const { status, stdout, stderr } = await run(['--data', dataDir, ...command]);
      if (status !== 0) throw new Error(stderr.trim());
      return stdout.trim();
    },
    /** @param {Parameters<typeof seedEvent>[1]} [options] */
    addEvent: (options) => seedEvent(db, { timezone: DAYTIME_ZONE, ...options }),
    token: (user) => mintToken(db, user),
    ticket: (eventId, code) => readTicket(db, eventId, code),
    tickets: (eventId) => readTickets(db, eventId),
    scans: (eventId) => readScans(db, eventId),
    async stop() {
      await server.stop();
      await db.close();
      removeDir(dataDir);
    },
  };
}
