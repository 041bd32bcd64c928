import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { findCommand, startProgram, until } from './programs.js';

const PREFERENCES = {
  'marionette.port': 0,
  'media.navigator.streams.fake': true,
  'media.navigator.permission.disabled': true,
  // No name is looked up, so nothing beyond the server's loopback address is ever called.
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.proxy.type': 0,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.manage-offline-status': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'datareporting.healthreport.uploadEnabled': false,
};

/** Marionette is WebDriver over a socket, as `length:JSON`. Gives a function to send one command. */
async function openMarionette(port) {
  const socket = connect(port, '127.0.0.1');
  const waiting = [];
  let unread = Buffer.alloc(0);
  socket.on('data', (chunk) => {
    unread = Buffer.concat([unread, chunk]);
    for (let colon; (colon = unread.indexOf(':')) > 0;) {
      const end = colon + 1 + Number(unread.toString('utf8', 0, colon));
      if (unread.length < end) return;
      waiting.shift()(JSON.parse(unread.toString('utf8', colon + 1, end)));
      unread = unread.subarray(end);
    }
  });
  socket.on('error', () => {});
  const closed = new Promise((resolve) =>
    socket.on('close', () => resolve([1, 0, { message: 'Firefox has gone.' }])),
  );
  const reply = () => Promise.race([new Promise((resolve) => waiting.push(resolve)), closed]);
  await Promise.all([reply(), once(socket, 'connect')]);

  return async (command, body) => {
    const json = JSON.stringify([0, 0, `WebDriver:${command}`, body]);
    socket.write(`${Buffer.byteLength(json)}:${json}`);
    const [, , error, result] = await reply();
    if (error) throw new Error(error.message);
    return result?.value;
  };
}

const program = findCommand('firefox-esr') ?? findCommand('firefox');

export const firefox = {
  missing: program && process.platform === 'linux' ? null : 'Firefox on Linux',
  async start(home, onStop) {
    const lines = Object.entries(PREFERENCES).map(([key, to]) => `user_pref("${key}", ${to});`);
    writeFileSync(join(home, 'user.js'), lines.join('\n'));
    onStop(startProgram([program, '--headless', '--marionette', '--profile', home], home));
    const port = await until('Firefox to start', () =>
      Number(readFileSync(join(home, 'MarionetteActivePort'), 'utf8')),
    );
    const send = await openMarionette(port);
    await send('NewSession', {});
    return {
      navigate: (url) => send('Navigate', { url }),
      // With no sandbox, a script sees and changes the page's own objects.
      execute: (script, args) => send('ExecuteScript', { script, args, sandbox: null }),
      perform: (actions) => send('PerformActions', { actions }),
    };
  },
};
