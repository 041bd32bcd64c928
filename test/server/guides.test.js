/** Runs the guides' own commands, as a reader would. */
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { startLittlePretix, TOKEN } from '../platforms/standIns.js';
import { eventually } from '../platforms/support.js';
import { runCheckin } from '../support/command.js';
import { DAYTIME_ZONE } from '../support/daytime.js';
import { makeTempDir, removeDir, startServer } from '../support/server.js';
import { client } from './harness.js';

const server = await startServer({ run: runCheckin });
const { checkin, url } = server;
const folder = makeTempDir();
after(() => server.stop().then(() => removeDir(folder)));

const shellBlocks = (page) =>
  [...readFileSync(page, 'utf8').matchAll(/```sh\n(.*?)```/gs)].map(([, code]) => code);

/**
 * Runs the recipe under a heading of the command's guide, with the test's own server for its last line.
 * @returns Each volunteer's doors by name, and a reader of the files that were written.
 */
async function follow(heading, { files = {}, platform } = {}) {
  const section = readFileSync('docs/commands.md', 'utf8').split(`## ${heading}\n`)[1];
  const lines = /```sh\n(.*?)\n```/s
    .exec(section)[1]
    .replaceAll('\\\n', '')
    .replace(/ +#.*/, '')
    .replace(/--starts \S+ --ends \S+/, '--starts now --ends 2099-01-01')
    .replace(/--timezone \S+/, `--timezone ${DAYTIME_ZONE}`)
    .replace(/https:\/\/pretix\S+/, `${platform?.args[1]} --token-stdin`)
    .replace(/https:\S+/, url)
    .split('\n');
  assert.match(lines.pop(), /^checkin serve /);
  const home = mkdtempSync(join(folder, 'recipe-'));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(home, name), text);

  let printed;
  for (const line of lines) {
    const [, ...args] = line
      .match(/"[^"]*"|\S+/g)
      .map((word) => word.replaceAll('"', ''))
      .map((word) => (/\.(csv|html)$/.test(word) ? join(home, word) : word));
    printed = await runCheckin(['--data', server.dataDir, ...args], { input: TOKEN });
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
      const doors = (await client(url, { token }).sessions()).body.map(({ session }) => [
        session.doorLabel,
        client(url, { token, sessionId: session.id }),
      ]);
      return Object.fromEntries(doors);
    });
  return {
    volunteers: await Promise.all(volunteers),
    read: (name) => readFileSync(join(home, name), 'utf8'),
  };
}

const outcomeAt = async (door, code, more) =>
  (await door.validate(door.scan(code, more))).body.outcome;

test('the recipe for pretix puts twelve volunteers at its door, and their check-ins go back', async (t) => {
  const platform = await startLittlePretix(t, { size: 12 });
  platform.event.name = { en: 'Spring Gala' };
  const { volunteers } = await follow('An event on pretix', { platform });
  const outcomes = volunteers.map(({ Entrance }, index) => outcomeAt(Entrance, `secret-${index}`));
  assert.deepEqual(await Promise.all(outcomes), Array(12).fill('admitted'));
  await eventually(() => platform.checkins().length === 12);
  await checkin('disconnect', 'Spring Gala');
});

test('the recipe for a school prints tickets that let each family in, in parts', async () => {
  const files = { 'families.csv': 'Name,Party size\nOkoro family,4\n' };
  const { volunteers, read } = await follow('A school with a spreadsheet', { files });
  assert.equal(volunteers.length, 12);
  const [, code] = /<code>(.*?)<\/code>/.exec(read('tickets.html'));
  const outcomes = [];
  for (const doors of volunteers.slice(0, 3))
    outcomes.push(await outcomeAt(doors['Main door'], code, { people: 2 }));
  assert.deepEqual(outcomes, ['admitted', 'admitted', 'duplicate']);
});

test('the recipe for several days lets a guest out and in again', async () => {
  const files = { 'passes.csv': 'Name,Code\nA Guest,PASS-0001\n' };
  const [doors] = (await follow('A weekly or several-day event', { files })).volunteers;
  const outcomes = [];
  for (const door of ['Gate', 'Gate', 'Way out', 'Gate'])
    outcomes.push(await outcomeAt(doors[door], 'PASS-0001'));
  assert.deepEqual(outcomes, ['admitted', 'duplicate', 'admitted', 'admitted']);
  assert.equal((await doors.Gate.sessions()).body[0].event.daily, true);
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
  const guide = readFileSync('docs/commands.md', 'utf8');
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
