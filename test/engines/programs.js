import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** Generous, since it is only ever used up by a test that fails. */
const PATIENCE = 60_000;

/** The path of a command, or undefined. */
export const findCommand = (name) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find((path) => existsSync(path));

/** Gives the first truthy result of `look`, which may throw until then. */
export async function until(what, look) {
  const deadline = performance.now() + PATIENCE;
  for (let cause; ; await sleep(50)) {
    try {
      const found = await look();
      if (found) return found;
    } catch (error) {
      cause = error;
    }
    if (performance.now() > deadline) throw new Error(`Still waiting for ${what}`, { cause });
  }
}

/**
 * Starts a program with `home` as its home folder.
 * @returns {() => Promise<void>} Ends it, and all that it started.
 */
export function startProgram([command, ...args], home, env) {
  const child = spawn(command, args, {
    detached: true,
    stdio: 'ignore',
    env: { PATH: process.env.PATH, HOME: home, TMPDIR: home, LANG: 'C.UTF-8', ...env },
  });
  const exited = once(child, 'exit');
  function end() {
    try {
      process.kill(-child.pid);
    } catch {
      // It has gone already.
    }
  }
  process.once('exit', end);
  return async () => {
    process.off('exit', end);
    end();
    await exited;
  };
}
