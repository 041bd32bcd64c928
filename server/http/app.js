import Fastify from 'fastify';
import { SERVER_TIME_HEADER } from '../../rules/headers.js';
import { PAGE_PATH } from '../domain/events/organizers.js';
import { isoTime } from '../domain/times.js';
import { organizePage } from '../organize/index.js';
import { Refusal } from '../refusal.js';
import { errorReplies, refuseUnknownAddress } from './errorReplies.js';
import { createFeed } from './feed.js';
import { attachLive } from './live.js';
import { createSparseLog } from './log.js';
import { describeRoutes } from './openApi.js';
import { accountRoutes } from './routes/account.js';
import { organizerRoutes } from './routes/organizer/index.js';
import { scanRoutes } from './routes/scans.js';
import { sessionRoutes } from './routes/sessions.js';
import { webRoutes } from './routes/web.js';

/**
 * @typedef {object} Context
 * @property {import('../db/connection.js').Database} db
 * @property {() => number} now The server's clock, in epoch milliseconds.
 */
/** @typedef {(api: import('fastify').FastifyInstance, context: Context) => void} Routes */

/**
 * @typedef {object} AppOptions
 * @property {Context['db']} db The caller closes it, after the app.
 * @property {Context['now']} [now]
 * @property {import('../tls/authority.js').Pair} [tls]
 * @property {boolean} [behindProxy]
 * @property {boolean} [isProxyRemote] Others than the proxy may reach the port, so each request must
 *   be marked as HTTPS.
 * @property {Parameters<typeof webRoutes>[1]} [site]
 * @property {import('../organize/volunteers.js').Doors} [doors]
 * @property {number} [stallLimit] How long a connection may move no bytes before it is closed.
 * @property {(error: unknown) => void} [onError]
 * @property {(text: string) => void} [note] Told what the operator should know, but for failures.
 */

const API_ROUTES = [accountRoutes, sessionRoutes, scanRoutes, organizerRoutes];
const BODY_LIMIT = 64 * 1024;
const RECEIVE_TIMEOUT = 30_000;
/** Longer than a request may wait for the database. */
const STALL_LIMIT = 40_000;

const HEALTH = { operationId: 'getHealth', summary: 'Whether the server can record a scan' };

const FORMATS = {
  'iso-8601': (/** @type {string} */ time) =>
    /^[+-]?\d{4,6}-\d\d-\d\d/.test(time) && !Number.isNaN(Date.parse(time)),
};

const API_HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
};

/**
 * Builds the API, the live check-ins, the organizer's page and the browser build into one server, not yet listening.
 * @param {AppOptions} options
 */
export function buildApp(options) {
  const { db, now = Date.now, tls, behindProxy, isProxyRemote, site } = options;
  const { onError = createSparseLog().onError, note = () => {} } = options;
  const replyWithError = errorReplies(now, { onError, note });
  const app = /** @type {import('fastify').FastifyInstance} */ (
    Fastify({
      https: tls ?? null,
      bodyLimit: BODY_LIMIT,
      requestTimeout: RECEIVE_TIMEOUT,
      connectionTimeout: options.stallLimit ?? STALL_LIMIT,
      // E-mail addresses and a platform's own ids are parts of paths.
      routerOptions: { maxParamLength: 1024 },
      return503OnClosing: false,
      onProtoPoisoning: 'remove',
      onConstructorPoisoning: 'remove',
      ajv: { customOptions: { coerceTypes: false, formats: FORMATS } },
      frameworkErrors: replyWithError.toRequest,
      clientErrorHandler: replyWithError.toConnection,
    })
  );
  app.setErrorHandler(replyWithError.toRequest);
  app.setNotFoundHandler(refuseUnknownAddress);

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, isoTime(now()));
    if (tls || behindProxy) reply.header('strict-transport-security', 'max-age=31536000');
    done();
  });

  /** @param {import('node:http').IncomingMessage} request */
  function isAllowed(request) {
    if (!behindProxy) return true;
    const schemes = forwardedSchemes(request);
    if (schemes.length > 0) return schemes.every((scheme) => /^(https|wss)$/i.test(scheme));
    if (isProxyRemote) note('A request with no "X-Forwarded-Proto: https" was refused.');
    return !isProxyRemote;
  }
  app.addHook('onRequest', (request, _reply, done) => {
    done(
      isAllowed(request.raw)
        ? undefined
        : new Refusal('forbidden', 'Use https:// for this server.'),
    );
  });

  const context = { db, now };
  const feed = createFeed(context);
  const live = attachLive(app.server, context, { feed, isAllowed, onError, note });
  app.addHook('preClose', live.close);

  app.register(async (api) => {
    api.decorateRequest('caller', null);
    api.addHook('onRequest', (_request, reply, done) => {
      reply.headers(API_HEADERS);
      done();
    });
    await describeRoutes(api);
    api.get('/health', { schema: HEALTH }, async (_request, reply) => {
      await db.probeWrite();
      return reply.code(204).send();
    });
    for (const routes of API_ROUTES) routes(api, context);
  });
  app.register(organizePage, { prefix: PAGE_PATH, context, onError, doors: options.doors });
  if (site) app.register(webRoutes, site);
  return Object.assign(app, { feed });
}

/**
 * How the request came to each proxy on its way, as far as they say.
 * @param {import('node:http').IncomingMessage} request
 * @returns {string[]}
 */
const forwardedSchemes = ({ headers }) => [
  ...(String(headers['x-forwarded-proto'] ?? '').match(/\w+/g) ?? []),
  ...(headers.forwarded?.match(/(?<=\bproto="?)\w+/gi) ?? []),
];
