import { setTimeout } from 'node:timers/promises';

/** @import {Pair} from './authority.js' */

const CHECK_INTERVAL = 2000;

/**
 * Gives new connections the newest certificate while the server listens. Until a new one is whole,
 * as when only one of its two files has been written, the old one stays.
 * @param {import('node:tls').Server} server
 * @param {Pair} first
 * @param {() => Pair | Promise<Pair>} load
 */
export async function keepRenewed(server, first, load) {
  let { cert } = first;
  let lastProblem = '';
  for (;;) {
    await setTimeout(CHECK_INTERVAL, null, { ref: false });
    if (!server.listening) return;
    try {
      const next = await load();
      lastProblem = '';
      if (next.cert === cert) continue;
      server.setSecureContext(next);
      cert = next.cert;
      console.log('Now using a new certificate.');
    } catch (error) {
      const { message } = /** @type {Error} */ (error);
      if (message !== lastProblem) console.error(`${message} The old certificate stays in use.`);
      lastProblem = message;
    }
  }
}
