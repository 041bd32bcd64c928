import { relative, sep } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

/** @typedef {string | {type: string, body: Buffer}} Page HTML, or a file. */
/** @typedef {Record<string, Page | ((languages: string[]) => Page)>} Pages By path. A function is asked at each request, with the browser's languages. */

const SELF = "'self'";
const HOST = /^[\w.:[\]-]+$/;

/**
 * Older Safari does not count a page's own WebSocket as 'self'.
 * @param {import('node:http').IncomingMessage} request
 */
const ownSockets = ({ headers: { host = '' } }) =>
  HOST.test(host) ? `ws://${host} wss://${host}` : SELF;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: [SELF],
  // The barcode decoder is WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:', 'blob:'],
  fontSrc: [SELF, 'data:', 'blob:'],
  mediaSrc: [SELF, 'data:', 'blob:'],
  workerSrc: [SELF, 'blob:'],
  connectSrc: [SELF, ownSockets],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: [SELF],
  frameAncestors: ["'none'"],
};

/**
 * Serves the browser build, and any further pages.
 * @param {import('fastify').FastifyInstance} web
 * @param {{root?: string, pages?: Pages}} site
 */
export async function webRoutes(web, { root, pages = {} }) {
  await web.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    xFrameOptions: { action: 'deny' },
    // The app sets this one, on every reply, and only where there is TLS.
    strictTransportSecurity: false,
  });
  web.addHook('onRequest', async (_request, reply) => {
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
  });

  for (const [path, source] of Object.entries(pages)) {
    web.get(path, ({ headers }, reply) => {
      // Browsers list them in the order of their weights.
      const languages = (headers['accept-language'] ?? '').replace(/;[^,]*/g, '').split(',');
      const page = typeof source === 'function' ? source(languages) : source;
      const { type, body } =
        typeof page === 'string' ? { type: 'text/html; charset=utf-8', body: page } : page;
      return reply.type(type).header('cache-control', 'no-store').send(body);
    });
  }
  if (!root) return;

  await web.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(response, file) {
      const isHashed = relative(root, file).startsWith(`assets${sep}`);
      const caching = isHashed ? 'public, max-age=31536000, immutable' : 'no-cache';
      // The service worker checks each file's hash, so no proxy may rewrite one.
      response.setHeader('cache-control', `${caching}, no-transform`);
      response.setHeader('vary', 'accept-encoding');
    },
  });
}
