import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A TCP relay on loopback in front of the real server, which carries WebSockets too. Set on it:
 * - `down`, to refuse new connections (`cut` ends those that are open);
 * - `swallowsSockets`, to drop in silence all that a WebSocket sends or is sent;
 * - `target`, the server's address.
 * @param {string} target
 */
export async function openRelay(target) {
  const open = new Set();
  const server = createServer((near) => {
    if (relay.down) return near.destroy();
    const far = connect(Number(new URL(relay.target).port), '127.0.0.1');
    let isSocket = false;
    near.on('data', (data) => (isSocket ||= /^upgrade: websocket/im.test(data.toString('latin1'))));
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      open.add(from);
      from.on('data', (data) => (isSocket && relay.swallowsSockets) || to.write(data));
      from.on('error', () => {}).on('close', () => (open.delete(from), to.end()));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const relay = {
    url: `http://127.0.0.1:${server.address().port}`,
    target,
    down: false,
    swallowsSockets: false,
    cut: () => open.forEach((socket) => socket.destroy()),
    close: () => void (server.close(), relay.cut()),
  };
  return relay;
}
