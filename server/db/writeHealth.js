import { setTimeout } from 'node:timers/promises';
import { oneAtATime } from '../../rules/oneAtATime.js';
import { CannotWriteError } from './engines/engine.js';

const RECENT = 1000;
const PROBE_TIMEOUT = 1000;
/** A full disk may still have room for a page, so a database recovers by writing more than a scan. */
const BALLAST = 'x'.repeat(256 * 1024);

/**
 * Knows whether the database can write, from the writes that it makes anyway or from one of its own.
 * @param {import('./engines/engine.js').Engine} engine
 * @param {import('./connection.js').Transactions['transaction']} transaction
 */
export function watchWrites(engine, transaction) {
  /** @type {CannotWriteError | null} */
  let failure = null;
  let probedAt = -Infinity;

  const probes = oneAtATime(async () => {
    const ballast = failure ? BALLAST : '';
    await transaction(async (tx) => {
      await tx.run('DELETE FROM write_probe');
      await tx.run('INSERT INTO write_probe (ballast) VALUES (?)', ballast);
    });
    if (ballast) failure = null;
    probedAt = performance.now();
  });

  /** Waiting for another program's lock is no failure, as long as the database answers. */
  async function failIfWriteHangs() {
    await setTimeout(PROBE_TIMEOUT, null, { ref: false });
    if (failure) throw failure;
    if (probes.isBusy()) await engine.get('SELECT 1');
  }

  const probe = () => Promise.race([probes.run(), failIfWriteHangs()]);

  return {
    /** @param {unknown} error */
    noteFailure(error) {
      if (error instanceof CannotWriteError) failure = error;
    },
    async checkWritable() {
      if (failure) await probe();
    },
    async probeWrite() {
      if (failure || performance.now() - probedAt > RECENT) await probe();
    },
  };
}
