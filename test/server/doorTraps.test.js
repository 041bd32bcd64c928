import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runCheckin } from '../support/command.js';
import { makeTempDir, removeDir } from '../support/server.js';

const dir = makeTempDir();
after(() => removeDir(dir));

async function run(...args) {
  const { status, stdout, stderr } = await runCheckin(['--data', dir, ...args]);
  assert.equal(status, 0, stderr);
  return { stdout, stderr };
}
const warnings = async (...args) => (await run(...args)).stderr;
const addEvent = (name, starts, ends) =>
  run(
    'event',
    'add',
    'Org',
    name,
    '--starts',
    starts,
    '--ends',
    ends,
    '--timezone',
    'Europe/Berlin',
  );
await run('org', 'add', 'Org');

test('a checkpoint that is open on both days of a weekend is pointed out', async () => {
  await addEvent('Weekend', '2099-06-13T10:00', '2099-06-14T22:00');
  const add = (door, ...more) => warnings('session', 'add', 'Weekend', door, ...more);
  assert.equal(await add('Gate'), '');
  assert.match(
    await add('Sunday', '--checkpoint', 'Sunday'),
    /open on several days, from 2099-06-13 08:00/,
  );
  assert.equal(await warnings('session', 'set', 'Sunday', '--opens', '2099-06-14T09:00'), '');
  assert.equal(await add('Tent', '--checkpoint', 'Tent', '--reentry'), '');
  assert.match(await add('Out', '--exit', '--checkpoint', 'Sundae'), /No entrance counts/);
});

test('a lounge with no checkpoint, and a ticket that gets in nowhere, are pointed out', async () => {
  await addEvent('Gala', '2099-06-13T19:00', '2099-06-14T01:00');
  await run('ticket', 'add', 'Gala', 'GALA-1', '--type', 'VIP');
  assert.equal(await warnings('session', 'add', 'Gala', 'Front', '--admits', 'VIP'), '');
  assert.match(
    await warnings('session', 'add', 'Gala', 'Lounge', '--admits', 'vip'),
    /came in at Front is a Duplicate at Lounge/,
  );
  assert.match(
    await warnings('ticket', 'add', 'Gala', 'GALA-2'),
    /with no type gets in at no door/,
  );
  assert.match(
    await warnings('ticket', 'set', 'Gala', 'GALA-2', '--type', 'VPI'),
    /"VPI" gets in at no door/,
  );
  assert.match(
    await warnings('session', 'set', 'Lounge', '--checkpoint', 'Lounge'),
    /^warning: A ticket with "VPI".*\n$/,
  );
});

test('doors follow an event that is postponed, and one that is left outside its times is pointed out', async () => {
  await addEvent('Fair', '2099-03-20T10:00', '2099-03-20T18:00');
  await run(
    'session',
    'add',
    'Fair',
    'Morning',
    '--opens',
    '2099-03-20T09:00',
    '--closes',
    '2099-03-20T12:00',
  );
  assert.equal(
    await warnings(
      'event',
      'set',
      'Fair',
      '--starts',
      '2099-04-10T10:00',
      '--ends',
      '2099-04-10T18:00',
    ),
    '',
  );
  assert.match((await run('list')).stdout, /Morning.*\s+2099-04-10 09:00 to 2099-04-10 12:00/);
  assert.match(
    await warnings('event', 'set', 'Fair', '--starts', '2099-04-10T16:00'),
    /Morning is not open during the event/,
  );
});

test('one ticket is found by name and put right, and the past is listed only when asked for', async () => {
  await addEvent('Long ago', '2020-01-01T10:00', '2020-01-01T18:00');
  await run('ticket', 'add', 'Long ago', 'OLD-0001', '--name', 'Zoe Muler');
  await run(
    'ticket',
    'set',
    'Long ago',
    'OLD-0001',
    '--name',
    'Zoë Müller',
    '--party',
    '3',
    '--note',
    'Table 2',
  );
  assert.equal(
    (await run('ticket', 'find', 'Long ago', 'mueller')).stdout,
    'OLD-0001  Zoë Müller  valid  0 of 3 in  Table 2\n',
  );
  const { stdout } = await run('list');
  assert.deepEqual([/Long ago/.test(stdout), /1 earlier event/.test(stdout)], [false, true]);
  assert.match((await run('list', '--all')).stdout, /Long ago/);
});
