/**
 * The real `checkin` program in the test's own process, which saves starting Node and loading the
 * server for each command. Calls may overlap, and each has its own input and output. A test of
 * signals, terminals, the environment or the working folder needs `spawnCheckin` instead.
 */
import { AsyncLocalStorage } from 'node:async_hooks';
import { Console } from 'node:console';
import { resolve } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { runCommand } from '../../server/cli/program.js';
import { databaseUrl } from './engines.js';

const calls = new AsyncLocalStorage();

/** Within a call, `owner[name]` is the call's own. */
function redirect(owner, name) {
  const usual = Object.getOwnPropertyDescriptor(owner, name);
  const get = () => calls.getStore()?.[name] ?? usual.value ?? usual.get.call(owner);
  Object.defineProperty(owner, name, { get, configurable: true });
}

for (const name of ['stdin', 'stdout', 'stderr']) redirect(process, name);
redirect(globalThis, 'console');

// No test may reach the data of whoever runs it.
delete process.env.CHECKIN_DATA;
delete process.env.CHECKIN_DATABASE_URL;

/**
 * Runs a command that ends by itself.
 * @param {string[]} args They name the data, with `--data` or `--database`.
 * @param {{input?: string}} [options]
 * @returns {Promise<{status: number, stdout: string, stderr: string}>}
 */
export async function runCheckin(args, { input = '' } = {}) {
  const url = args.includes('--data') && databaseUrl(resolve(args[args.indexOf('--data') + 1]));
  const [stdin, stdout, stderr] = [Readable.from([input]), new PassThrough(), new PassThrough()];
  const printed = Promise.all([buffer(stdout), buffer(stderr)]);
  const call = { stdin, stdout, stderr, console: new Console(stdout, stderr) };
  const status = await calls.run(call, runCommand, url ? ['--database', url, ...args] : args);
  stdout.end();
  stderr.end();
  const [out, err] = await printed;
  return { status, stdout: String(out), stderr: String(err) };
}
