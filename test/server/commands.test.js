import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { runCheckin } from '../support/command.js';
import {
  makeTempDir,
  removeDir,
  spawnCheckin,
  SQLITE_ONLY,
  startServer,
} from '../support/server.js';
import { ADA, client } from './harness.js';
import { readEverything } from './platform.js';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const server = await startServer({ run: runCheckin });
const { checkin, url } = server;
after(() => server.stop());

const withPassword = (password, ...args) =>
  runCheckin([...args, '--password-stdin', '--data', server.dataDir], { input: password });

async function openDoor(options) {
  const event = await server.addEvent({ tickets: [ADA], ...options });
  const token = await server.token(event.scanner);
  return { ...event, main: client(url, { token, sessionId: event.mainDoor }) };
}

describe('while the server runs', { concurrency: 3 }, () => {
  test('an event is set up by names, in its own time zone', async () => {
    const orgId = await checkin('org', 'add', 'Parish Choir');
    const eventId = await checkin(
      ...['event', 'add', 'parish choir', 'Sommerfest', '--venue', 'St Mary’s'],
      ...[
        '--starts',
        '2099-06-12T19:30',
        '--ends',
        '2099-06-12T23:00',
        '--timezone',
        'Europe/Berlin',
      ],
    );
    const sessionId = await checkin('session', 'add', 'Sommerfest', 'West gate');
    const added = await withPassword(
      'tenor section\r\n',
      'staff',
      'add',
      orgId,
      'Kim@Example.com',
      '--name',
      'Kim',
    );
    await checkin('assign', 'kim@example.com', 'West gate', '--lead');
    for (const id of [orgId, eventId, sessionId, added.stdout.trim()]) assert.match(id, UUID);

    const kim = client(url, (await client(url).login('kim@example.com', 'tenor section')).body);
    const [{ isLead, session, event }] = (await kim.sessions()).body;
    assert.deepEqual(
      [isLead, event.venueLabel, session.opensAt, event.startsAt, session.closesAt],
      [
        true,
        'St Mary’s',
        '2099-06-12T15:30:00.000Z',
        '2099-06-12T17:30:00.000Z',
        '2099-06-12T21:00:00.000Z',
      ],
    );

    const listing = await checkin('list');
    for (const part of [orgId, eventId, sessionId, added.stdout.trim(), 'kim@example.com (lead)']) {
      assert.ok(listing.includes(part), part);
    }
    await checkin('session', 'set', sessionId, '--closes', 'now');
    assert.equal((await kim.sessions()).body[0].session.status, 'closed');
  });

  test('a refund, a closing, a revocation and a lapse each hold from the next scan', async () => {
    const { main, orgId, eventId, mainDoor, scanner } = await openDoor();
    for (const [command, expected] of [
      [['ticket', 'set', eventId, `EV:${eventId}|${ADA.code}`, '--status', 'refunded'], 'refunded'],
      [['session', 'set', mainDoor, '--closes', 'now'], 'session_closed'],
      [['session', 'set', mainDoor, '--closes', '2099-01-01'], 'refunded'],
      [['revoke', scanner.email, 'Main door'], 'session_closed'],
      [['assign', scanner.email, 'Main door'], 'refunded'],
      [['org', 'set', orgId, '--inactive'], 403],
      [['org', 'set', orgId, '--active'], 'refunded'],
      [['ticket', 'set', eventId, ADA.code, '--status', 'valid'], 'admitted'],
    ]) {
      await checkin(...command);
      const { status, body } = await main.validate(ADA.code);
      assert.equal(body.outcome ?? status, expected, command.join(' '));
    }
  });

  test('a new password ends the old one and its tokens', async () => {
    const { main, scanner } = await openDoor();
    await withPassword('a new password', 'staff', 'password', scanner.email);
    assert.equal((await main.sessions()).status, 401);
    assert.equal((await main.login(scanner.email)).status, 401);
    assert.equal((await main.login(scanner.email, 'a new password')).status, 200);
  });
});

test('a mistake gets one line on stderr, and changes nothing', async () => {
  const { orgId, eventId, mainDoor, scanner, inactive } = await openDoor({ name: 'Twin' });
  const other = await openDoor({ name: 'Twin' });
  const unassigned = await checkin('session', 'add', eventId, 'Stage door');
  const event = (starts, ends, zone) =>
    `event add ${orgId} Fete --starts ${starts} --ends ${ends} --timezone ${zone}`;
  const mistakes = [
    ['org add ', /1 to 200 characters/],
    ['org set Nobody --active', /No organization matches "Nobody"/],
    [`org set ${orgId}`, /either --active or --inactive/],
    [event('now', '2099-01-01', 'Mars/Olympus'), /not a time zone/],
    [event('now', '2099-01-01', 'BST'), /Did you mean Europe\/London/],
    [event('12/06/2099', '2099-01-01', 'UTC'), /not a time\./],
    [event('2099-01-01', 'now', 'UTC'), /end after it starts/],
    [`event add ${orgId} Fete`, /required option '--starts/],
    ['session add Twin Gate', new RegExp(`More than one event.*${other.eventId}`)],
    [`session add ${eventId} Gate --opens 2099-01-01`, /close after it opens/],
    [`session set ${mainDoor}`, /--opens, --closes or both/],
    [`session set ${mainDoor} --event ${other.eventId} --closes now`, /No session of Twin/],
    [`event set ${eventId}`, /Give --name/],
    [`event set ${eventId} --barcode *`, /exactly one \{code\}/],
    [`event set ${eventId} --starts 2099-01-01`, /end after it starts/],
    [`event delete ${eventId}`, /its 1 ticket and .* add --yes/],
    [`invite ${mainDoor}`, /Give --url/],
    [`invite ${mainDoor} --url http://doors.example.org`, /only over https/],
    [`invite ${mainDoor} --url https://doors.example.org/app`, /address alone/],
    [`invite ${mainDoor} --url doors.example.org --count 1.5`, /1 to 500/],
    ['key revoke checkin_mistyped', /^(?!.*mistyped).*no such key/],
    [`staff add ${orgId} kim --name Kim`, /not an e-mail address/],
    [`staff add ${orgId} ${scanner.email.toUpperCase()} --name Kim`, /already has an account/],
    [`staff add ${orgId} new@example.com --name Kim`, /Use --password-stdin/],
    [`staff password ${scanner.email} --password-stdin`, /8 to 1024 characters/],
    [`assign nobody@example.com ${mainDoor}`, /No staff account matches/],
    [`assign ${inactive.email} ${mainDoor}`, /No session of this person's organization/],
    [`revoke ${scanner.email} ${unassigned}`, /is not assigned/],
    [`ticket set ${eventId} NO-SUCH-CODE --status void`, /has no ticket/],
    [`ticket set ${eventId} EV:${other.eventId}|${ADA.code} --status void`, /another event/],
    [`ticket set ${eventId} ${ADA.code} --status lost`, /valid, refunded, revoked, void/],
    [`backup ${join(server.dataDir, 'no', 'such.db')}`, /folder is missing/],
  ];

  const before = await readEverything(server.db);
  const tryNext = async () => {
    while (mistakes.length > 0) {
      const [line, message] = mistakes.pop();
      const args = [...line.split(' '), '--data', server.dataDir];
      const { status, stdout, stderr } = await runCheckin(args, { input: 'short' });
      assert.deepEqual([status, stdout, stderr.trim().split('\n').length], [1, '', 1], line);
      assert.match(stderr, message);
    }
  };
  await Promise.all([tryNext(), tryNext(), tryNext()]);
  assert.deepEqual(await readEverything(server.db), before);
});

test(
  'the data folder is ./data, and only adding an organization makes it',
  SQLITE_ONLY,
  async (t) => {
    const cwd = makeTempDir();
    t.after(() => removeDir(cwd));
    const run = (...args) => spawnCheckin(args, { cwd, env: { CHECKIN_DATA: undefined } }).exited;
    assert.match((await run('list')).stdout, /nothing in .*data yet/);
    assert.match((await run('org', 'set', 'Choir', '--active')).stderr, /There is no data in/);
    assert.deepEqual(readdirSync(cwd), []);

    const added = await Promise.all(['A', 'B', 'C'].map((name) => run('org', 'add', name)));
    assert.deepEqual(
      added.map(({ stderr }) => stderr),
      ['', '', ''],
    );
    assert.deepEqual(readdirSync(cwd), ['data']);
  },
);
