import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer, request as forward } from 'node:http';
import { extname, join } from 'node:path';

const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
  '.svg': 'image/svg+xml',
};

/**
 * A venue's network, on loopback, in front of the real server. Set on it:
 * - `down`, to drop every request, a service worker's too;
 * - `portal`, a pattern of the paths that get a Wi-Fi sign-in page, which may be cached for a year;
 * - `build`, a folder whose files are served in place of the server's own.
 * @param {string} serverUrl
 */
export async function openNetwork(serverUrl) {
  const relay = createServer((request, reply) => {
    const { pathname } = new URL(request.url, serverUrl);
    const file = join(network.build ?? '', pathname === '/' ? 'index.html' : pathname);
    if (network.down) return request.socket.destroy();
    if (network.portal?.test(pathname)) {
      reply.writeHead(200, { 'content-type': 'text/html', 'cache-control': 'max-age=31536000' });
      return reply.end('<h1>Accept the terms to use this Wi-Fi</h1>');
    }
    if (network.build && existsSync(file)) {
      const type = TYPES[extname(file)] ?? 'application/octet-stream';
      reply.writeHead(200, { 'content-type': type, 'cache-control': 'no-cache' });
      return reply.end(readFileSync(file));
    }
    const { method, headers } = request;
    const onward = forward(serverUrl + request.url, { method, headers, agent: false }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    request.pipe(onward.on('error', () => reply.destroy()));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const network = {
    url: `http://127.0.0.1:${relay.address().port}`,
    down: false,
    portal: null,
    build: null,
    close: () => void relay.close().closeAllConnections(),
  };
  return network;
}
