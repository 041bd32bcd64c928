/** The guide's tunnel, with a stand-in that ends TLS on this machine and adds the headers that Tailscale does. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { createServer } from 'node:https';
import { connect } from 'node:net';
import { test } from 'node:test';
import selfsigned from 'selfsigned';
import { launchBrowser, skipWithoutBrowser } from '../support/browser.js';
import { PASSWORD, startServer } from '../support/server.js';
import { openPhone } from './phone.js';

/** Browsers take every name under localhost for their own machine. */
const HOST = 'doors.localhost';

async function startTunnel(t, portOfServer) {
  const pem = await selfsigned.generate([{ name: 'commonName', value: HOST }], { keyType: 'ec' });
  const forwarded = ({ headers }) => ({
    ...headers,
    'x-forwarded-host': headers.host,
    'x-forwarded-proto': 'https',
    'x-forwarded-for': '192.0.2.7',
  });
  const tunnel = createServer({ key: pem.private, cert: pem.cert }, (request, reply) => {
    const to = { host: '127.0.0.1', port: portOfServer(), path: request.url };
    const onward = httpRequest(
      { ...to, method: request.method, headers: forwarded(request) },
      (answer) => answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    request.pipe(onward.on('error', () => reply.destroy()));
  });
  const upgraded = new Promise((done) => {
    tunnel.on('upgrade', (request, socket) => {
      const onward = connect(portOfServer(), '127.0.0.1').on('error', () => socket.destroy());
      const head = Object.entries(forwarded(request)).map(
        ([name, value]) => `${name}: ${value}\r\n`,
      );
      onward.write(`GET ${request.url} HTTP/1.1\r\n${head.join('')}\r\n`);
      onward.once('data', (bytes) => done(String(bytes).split('\r\n')[0]));
      socket
        .on('error', () => onward.destroy())
        .pipe(onward)
        .pipe(socket);
    });
  });
  await once(tunnel.listen(0, '127.0.0.1'), 'listening');
  t.after(() => tunnel.close().closeAllConnections());
  return { url: `https://${HOST}:${tunnel.address().port}`, upgraded };
}

test(
  'through a tunnel, an organizer invites a volunteer who then scans',
  { skip: skipWithoutBrowser },
  async (t) => {
    const tunnel = await startTunnel(t, () => new URL(server.url).port);
    const server = await startServer({ args: ['--behind-proxy', '--url', tunnel.url] });
    const browser = await launchBrowser();
    t.after(() => browser.close().then(server.stop));
    const options = { ignoreHTTPSErrors: true, serviceWorkers: 'block' };

    const { page, context } = await openPhone(
      browser,
      /https\S+\/join\/\S+/.exec(server.process.output.stdout)[0],
      options,
    );
    const account = {
      Organization: 'Hill School',
      'Your name': 'Olga',
      'E-mail': 'olga@example.org',
      Password: PASSWORD,
    };
    for (const [label, text] of Object.entries(account))
      await page.getByLabel(label, { exact: true }).fill(text);
    await page.getByRole('button', { name: 'Create account' }).click();
    await page.getByText('No event is coming up').waitFor();
    assert.ok((await context.cookies()).find(({ name }) => name === 'organizer').secure);

    const { id: orgId } = await server.db.get('SELECT id FROM orgs');
    const { eventId } = await server.addEvent({ orgId, tickets: [{ code: 'HILL-0001' }] });
    await page.goto(`${tunnel.url}/organize/events/${eventId}/volunteers`);
    await page.getByLabel('Side door', { exact: true }).uncheck();
    await page.getByRole('button', { name: 'Show invitations' }).click();
    const link = await page.getByRole('link', { name: '#invite=' }).innerText();
    assert.ok(link.startsWith(`${tunnel.url}/#invite=`), link);

    const phone = await openPhone(browser, link, options);
    await phone.id('display-name').fill('Vera Volunteer');
    await phone.tap('accept-invitation');
    await phone.isOn('scan');
    assert.equal((await phone.scan('HILL-0001')).colour, 'green');
    assert.match(await tunnel.upgraded, / 101 /);
  },
);
