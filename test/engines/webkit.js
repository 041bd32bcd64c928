import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { findCommand, startProgram, until } from './programs.js';

const COMMAND = ['xvfb-run', '-a', 'dbus-run-session', 'WebKitWebDriver'];
const NEEDED = COMMAND.filter((word) => word !== '-a');

/** Debian keeps it in the folder of the machine's architecture. */
const findMiniBrowser = () =>
  readdirSync('/usr/lib')
    .map((folder) => `/usr/lib/${folder}/webkit2gtk-4.1/MiniBrowser`)
    .find((path) => existsSync(path));

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** WebKitGTK's MiniBrowser, which calls nothing but the page that it is given. */
export const webkit = {
  missing:
    NEEDED.every(findCommand) && findMiniBrowser() ? null : `WebKitGTK with ${NEEDED.join(', ')}`,
  async start(home, onStop) {
    const port = await freePort();
    onStop(
      startProgram([...COMMAND, `--port=${port}`], home, {
        GIO_USE_NETWORK_MONITOR: 'base',
        LIBGL_ALWAYS_SOFTWARE: '1',
      }),
    );
    async function send(path, body) {
      const request = body && { method: 'POST', body: JSON.stringify(body) };
      const reply = await fetch(`http://127.0.0.1:${port}${path}`, request);
      const { value } = await reply.json();
      if (!reply.ok) throw new Error(`${value.error}: ${value.message}`);
      return value;
    }
    await until('WebKit’s driver to start', () => send('/status'));
    const args = [
      '--automation',
      '--enable-media-stream=true',
      '--enable-mock-capture-devices=true',
    ];
    const { sessionId } = await send('/session', {
      capabilities: {
        alwaysMatch: { 'webkitgtk:browserOptions': { binary: findMiniBrowser(), args } },
      },
    });
    const session = `/session/${sessionId}`;
    return {
      navigate: (url) => send(`${session}/url`, { url }),
      execute: (script, args) => send(`${session}/execute/sync`, { script, args }),
      perform: (actions) => send(`${session}/actions`, { actions }),
    };
  },
};
