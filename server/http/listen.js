import { existsSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { keepFinishingErasures } from '../domain/erasure/erasures.js';
import { keepRenewed } from '../tls/renewal.js';
import { buildApp } from './app.js';
import { createSparseLog } from './log.js';

const WEB_ROOT = fileURLToPath(new URL('../../dist', import.meta.url));
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_TIMEOUT = 5000;

/** @type {Record<string, string>} */
const LISTEN_ADVICE = {
  EADDRINUSE: 'that port is already in use. Stop what is using it, or choose another with --port',
  EACCES: 'this user may not open that port. Choose one above 1023 with --port',
  EADDRNOTAVAIL: 'this machine has no such address. Check --host',
  ENOTFOUND: 'that name is unknown. Check --host',
};

/** @import {Pair} from '../tls/authority.js' */

/**
 * @typedef {object} Listening
 * @property {string} host
 * @property {number} port
 * @property {() => Pair | Promise<Pair>} [certificate] Asked again while the server runs.
 * @property {(ownAddress: string) => boolean} [accepts] Which of this machine's addresses to serve.
 * @property {import('./routes/web.js').Pages} [pages]
 * @property {(url: string) => string} [greeting]
 * @property {() => void} [onListening]
 */

/**
 * Serves until the process is told to stop, and then answers the requests that it has begun.
 * @param {Omit<import('./app.js').AppOptions, 'site' | 'tls'> & Listening} settings
 * @returns {Promise<string>} The signal that stopped it.
 */
export async function serveUntilStopped(settings) {
  const { host, port, certificate, accepts, pages, greeting, onListening, ...options } = settings;
  const tls = await certificate?.();
  const isBuilt = existsSync(join(WEB_ROOT, 'index.html'));
  const site = { root: isBuilt ? WEB_ROOT : undefined, pages };
  const log = createSparseLog();
  const app = buildApp({ ...log, ...options, tls, site });
  const stopped = new Promise((stop) => STOP_SIGNALS.forEach((name) => process.on(name, stop)));

  /** @type {Set<import('node:net').Socket>} */
  const connections = new Set();
  app.server.on('connection', (socket) => {
    connections.add(socket.once('close', () => connections.delete(socket)));
    if (accepts && !accepts(socket.localAddress ?? '')) socket.destroy();
  });

  await app.listen({ host, port }).catch((error) => {
    const advice = LISTEN_ADVICE[error.code] ?? error.message;
    throw new Error(`Cannot listen on port ${port} of ${host}: ${advice}.`, { cause: error });
  });
  const address = /** @type {import('node:net').AddressInfo} */ (app.server.address());
  const scheme = tls ? 'https' : 'http';
  const url = `${scheme}://${isIPv6(host) ? `[${host}]` : host}:${address.port}`;
  onListening?.();
  console.log(`Listening on ${url}${greeting ? `\n\n${greeting(url)}` : ''}`);
  if (!isBuilt) console.error('The browser app is not built, so only the API is served.');
  if (tls && certificate) {
    keepRenewed(/** @type {import('node:https').Server} */ (app.server), tls, certificate);
  }

  const stopErasing = keepFinishingErasures(options.db, log.onError);
  const signal = await stopped;
  stopErasing();
  // A phone that has lost its network never finishes its request or closes its socket.
  setTimeout(() => connections.forEach((socket) => socket.destroy()), STOP_TIMEOUT).unref();
  // Node closes only the connections that are idle when it stops, not those that become so.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  await app.close().finally(() => clearInterval(sweep));
  return signal;
}
