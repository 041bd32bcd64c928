/** Runs the guides' own commands, as a reader would. */
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { makeTempDir, removeDir, spawnCheckin, startServer } from '../support/server.js';
import { client } from './harness.js';

const server = await startServer();
const { checkin, url } = server;
const folder = makeTempDir();
after(() => server.stop().then(() => removeDir(folder)));

const shellBlocks = (page) =>
  [...readFileSync(page, 'utf8').matchAll(/```sh\n(.*?)```/gs)].map(([, code]) => code);

test('six commands turn a spreadsheet into twelve volunteers who scan', async () => {
  const block = shellBlocks('docs/organizer.md').find((code) => code.includes('--count 12'));
  const lines = block
    .replaceAll('\\\n', '')
    .replace(/--starts \S+ --ends \S+/, '--starts now --ends 2099-01-01')
    .replace(/https:\S+/, url)
    .trim()
    .split('\n');
  assert.equal(lines.length, 6);
  // The test's own server, on loopback, stands for the last.
  assert.match(lines.pop(), /^checkin serve /);

  const codes = Array.from({ length: 12 }, (_, index) => `GUEST-${100 + index}`);
  writeFileSync(
    join(folder, 'attendees.csv'),
    `Name,Code\n${codes.map((code) => `A Guest,${code}\n`).join('')}`,
  );
  let printed;
  for (const line of lines) {
    const [, ...args] = line.match(/"[^"]*"|\S+/g).map((word) => word.replaceAll('"', ''));
    printed = await spawnCheckin(['--data', server.dataDir, ...args], { cwd: folder }).exited;
    assert.equal(printed.status, 0, printed.stderr);
  }

  const volunteers = printed.stdout
    .trim()
    .split('\n')
    .map(async (link, index) => {
      const accepting = {
        invite: new URL(link).hash.split('=')[1],
        displayName: `Volunteer ${index}`,
      };
      const { token } = (await client(url).call('POST', '/auth/invite', accepting)).body;
      const [{ session }] = (await client(url, { token }).sessions()).body;
      return (await client(url, { token, sessionId: session.id }).validate(codes[index])).body
        .outcome;
    });
  assert.deepEqual(await Promise.all(volunteers), Array(12).fill('admitted'));
});

test('a script with only a key runs an event from its creation to its scans', async (t) => {
  const KEY = await checkin('key', 'add', await checkin('org', 'add', 'Web Shop'));
  const env = { PATH: process.env.PATH, SERVER: url, KEY };
  const shell = async (script) =>
    (await promisify(execFile)('sh', ['-ec', script], { env })).stdout;
  if (!(await shell('command -v curl || true'))) return t.skip('curl is not installed');

  const [setUp, sales, reading] = shellBlocks('docs/platform-api.md');
  await shell(setUp + sales);
  const [, email, password] = /staff\/(\S+) .*"password": "(.*?)"/.exec(setUp);
  const { token } = (await client(url).login(email, password)).body;
  const [{ session }] = (await client(url, { token }).sessions()).body;
  const phone = client(url, { token, sessionId: session.id });
  for (const code of new Set(sales.match(/GALA-\d+/g))) await phone.validate(code);

  const output = await shell(/^api\(\).*?^}\n/ms.exec(setUp)[0] + reading);
  const [all, since] = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.deepEqual(
    all.scans.map(({ holderName, outcome, staff }) => [holderName, outcome, staff]),
    [
      ['Ada Okoye', 'admitted', 'Kim'],
      ['Ben Marsh', 'refunded', 'Kim'],
    ],
  );
  assert.deepEqual(since.scans, []);
  assert.deepEqual((await phone.sessions()).body, []);
});

test('the table of commands has every command', async () => {
  const guide = readFileSync('docs/organizer.md', 'utf8');
  const table = guide.slice(guide.indexOf('## Commands'));
  async function commandsUnder(...words) {
    const listing = (await checkin(...words, '--help')).split('Commands:')[1] ?? '';
    return [...listing.matchAll(/^ {2}(?!help)([a-z]+)/gm)].map(([, name]) =>
      [...words, name].join(' '),
    );
  }
  const groups = await commandsUnder();
  const commands = [
    ...groups,
    ...(await Promise.all(groups.map((name) => commandsUnder(name)))).flat(),
  ];
  assert.ok(commands.includes('event copy'));
  assert.deepEqual(
    commands.filter((command) => !table.includes(`\`${command}`)),
    [],
  );
});
