/** Connecting to PostgreSQL, and saying why when that fails. */
import pg from 'pg';
import { CannotWriteError } from './engine.js';
import { PLAN_BY_INDEX } from './postgresPlans.js';
import { NEEDS_SESSIONS, unreachable } from './postgresQueries.js';

const CONNECT_TIMEOUT = 10_000;
/** A full pooler lets a client in, and then keeps its first statement waiting. Doors wait 3 s. */
const FIRST_REPLY_TIMEOUT = 2000;

/** A later schema of the path may be another application's, with tables of the same names. */
const OWN_SCHEMA_ONLY = `
  SELECT set_config('search_path', quote_ident(current_schema()), false)
  WHERE current_schema() IS NOT NULL`;

/** @type {[RegExp, string][]} By the driver's message. */
const ADVICE = [
  [/^Invalid URL/, 'In a password, write # as %23, / as %2F and ? as %3F.'],
  [
    /self.signed|unable to (verify|get)/i,
    "No known authority has signed the database's certificate. Add &sslrootcert=<the file from " +
      'your host> to the address, or use sslmode=no-verify to encrypt without checking it.',
  ],
  [/altnames/, "Use a host name that the database's certificate has."],
  [/does not support SSL/, 'Turn TLS on there, or on a private network use sslmode=disable.'],
  [/no encryption|SSL off|SSL required/, 'To encrypt, add ?sslmode=verify-full to the address.'],
];

export class PoolerFullError extends CannotWriteError {
  constructor() {
    const cause = new Error(
      'Its connection pooler has no free connection. Each checkin process needs up to 9.',
    );
    super("the database's connection pooler is full", cause);
  }
}

/** @type {WeakSet<pg.ClientBase>} Connections that are known to have ended. */
export const lost = new WeakSet();

/** @param {any} error From an attempt to connect. */
export function connectionFailure(error) {
  if (error instanceof CannotWriteError) return error;
  const message = error.message || error.code;
  const advice = ADVICE.find(([words]) => words.test(message))?.[1];
  return unreachable(advice ? new Error(`${message}. ${advice}`) : error);
}

/** @param {string} url */
const settingsOf = (url) => ({
  // The driver checks the certificate in these modes, but warns that its next version will not.
  connectionString: url.replace(/(?<=[?&]sslmode=)(prefer|require|verify-ca)(?=&|$)/, (mode) =>
    /[?&]uselibpqcompat=true/.test(url) ? mode : 'verify-full',
  ),
  pipeline: true,
  keepAlive: true,
  keepAliveInitialDelayMillis: CONNECT_TIMEOUT,
  connectionTimeoutMillis: CONNECT_TIMEOUT,
  fallback_application_name: 'checkin',
});

/**
 * @param {pg.ClientBase} client
 * @param {string} text
 */
function firstQuery(client, text) {
  const query = { text, query_timeout: FIRST_REPLY_TIMEOUT };
  return client.query(query).catch((error) => {
    throw error.message === 'Query read timeout' ? new PoolerFullError() : error;
  });
}

/**
 * @param {string} url
 * @param {number} max
 */
export function createPool(url, max) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    ...settingsOf(url),
    max,
    types,
    idleTimeoutMillis: 60_000,
    async onConnect(client) {
      // A lost connection fails its queries and leaves the pool. With no listener, its error would end the process.
      client.on('error', () => lost.add(client));
      await firstQuery(client, `${PLAN_BY_INDEX}; ${OWN_SCHEMA_ONLY}`);
    },
  });
  return pool.on('error', () => {});
}

/**
 * Refuses a pooler that shares the database's connections between its clients. It changes no
 * setting, since that would reach whoever is given the connection next.
 * @param {string} url
 */
export async function requireOwnSessions(url) {
  /** @type {pg.Client[]} */
  const clients = [];
  async function open() {
    const client = new pg.Client(settingsOf(url)).on('error', () => {});
    clients.push(client);
    await client.connect();
    return async () => (await firstQuery(client, 'SELECT pg_backend_pid() AS pid')).rows[0].pid;
  }

  try {
    const [first, second] = await Promise.all([open(), open()]);
    // A pooler that rotates its connections changes the first client's pid. One that reuses the last gives both the same.
    const [own, again, other] = [await first(), await first(), await second()];
    if (own !== again || own === other) throw new Error(NEEDS_SESSIONS);
  } catch (error) {
    throw connectionFailure(error);
  } finally {
    await Promise.all(clients.map((client) => client.end()));
  }
}
