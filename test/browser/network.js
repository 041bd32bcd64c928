import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';
import { extname, join } from 'node:path';

const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
  '.svg': 'image/svg+xml',
};

/**
 * A venue's network, on loopback, in front of the real server. Set on it:
 * - `down`, to drop every request, a service worker's too (`cut` ends the open connections);
 * - `swallowsSockets`, to drop in silence all that a WebSocket sends or is sent;
 * - `portal`, a pattern of the paths that get a Wi-Fi sign-in page, which may be cached for a year;
 * - `build`, a folder whose files are served in place of the server's own;
 * - `target`, the server's address.
 * @param {string} target
 */
export async function openNetwork(target) {
  const open = new Set();
  const relay = createServer((request, reply) => {
    const { pathname } = new URL(request.url, target);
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
    const onward = forward(
      network.target + request.url,
      { method, headers, agent: false },
      (answer) => answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    request.pipe(onward.on('error', () => reply.destroy()));
  });
  relay.on('connection', (socket) => open.add(socket.on('close', () => open.delete(socket))));
  relay.on('upgrade', ({ url, headers }, near) => {
    if (network.down) return near.destroy();
    const far = connect(Number(new URL(network.target).port), '127.0.0.1');
    const send = (to, data) => network.down || network.swallowsSockets || to.write(data);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    send(far, `GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (data) => send(to, data));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const network = {
    url: `http://127.0.0.1:${relay.address().port}`,
    target,
    down: false,
    swallowsSockets: false,
    portal: null,
    build: null,
    cut: () => open.forEach((socket) => socket.destroy()),
    close: () => void (relay.close(), network.cut()),
  };
  return network;
}
