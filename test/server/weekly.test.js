import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { runCheckin } from '../support/command.js';
import { makeTempDir, removeDir, SQLITE_ONLY, startServer } from '../support/server.js';
import { ADA, BOB, client, connectSocket, CY, manyTickets } from './harness.js';

const server = await startServer({ run: runCheckin });
const { checkin, url, dataDir } = server;
const folder = makeTempDir();
after(() => server.stop().then(() => removeDir(folder)));

const run = (...args) => runCheckin(['--data', dataDir, ...args]);

async function openDoor(options) {
  const event = await server.addEvent({ tickets: [ADA, BOB, CY], ...options });
  const token = await server.token(event.scanner);
  return { ...event, main: client(url, { token, sessionId: event.mainDoor }) };
}

async function accept(link, displayName, sessionId) {
  const invite = link.split('#invite=')[1];
  const { body } = await client(url).call('POST', '/auth/invite', { invite, displayName });
  return client(url, { token: body.token, sessionId });
}

describe('from week to week', { concurrency: 3 }, () => {
  test("a door's rules are set, listed and cleared, with a warning for an unsold type", async () => {
    const { main, mainDoor } = await openDoor();
    const rules = ['--admits', 'vip', '--admits', 'Sponser', '--checkpoint', 'Lounge'];
    const { status, stderr } = await run('session', 'set', mainDoor, ...rules);
    assert.equal(status, 0);
    assert.match(stderr, /has the type "Sponser"\. Its types are "Guest", "VIP"/);
    assert.equal((await main.validate(BOB.code)).body.reason, 'wrong_door');
    assert.equal((await main.validate(ADA.code)).body.outcome, 'admitted');
    assert.match(
      await checkin('list'),
      /checked in at Lounge: 1 of 3 valid[^]*Admits: vip, Sponser/,
    );

    await checkin('session', 'set', mainDoor, '--no-admits', '--no-checkpoint');
    for (const { code } of [ADA, BOB])
      assert.equal((await main.validate(code)).body.outcome, 'admitted');
  });

  test('a barcode template is set and cleared, and leaves the rest of the event', async () => {
    const { main, eventId } = await openDoor();
    const wrapped = ({ code }) => `https://tickets.example/?security_code=${code}&v=2`;
    await checkin('event', 'set', eventId, '--barcode', '*security_code={code}&*');
    assert.equal((await main.validate(wrapped(ADA))).body.outcome, 'admitted');
    await checkin('event', 'set', eventId, '--no-barcode', '--name', 'Renamed');
    assert.equal((await main.validate(wrapped(BOB))).body.outcome, 'unknown');
    const [{ event }] = (await main.sessions()).body;
    assert.deepEqual([event.name, event.venueLabel], ['Renamed', 'Town Hall']);
  });

  test('after a copy, --event settles which door is meant', async () => {
    const { main, eventId, scanner } = await openDoor({ name: 'Week 1' });
    const copyId = await checkin(
      'event',
      'copy',
      'Week 1',
      'Week 2',
      '--starts',
      '2099-01-01T19:00',
    );
    await assert.rejects(checkin('revoke', scanner.email, 'Main door'), /Add --event.*Week 2/);
    await checkin('revoke', scanner.email, 'Main door', '--event', 'week 2');
    await checkin('assign', scanner.email, 'Side door', '--event', 'Week 2', '--lead');
    await checkin('session', 'set', 'Side door', '--event', copyId, '--name', 'Garden');
    const doors = (await main.sessions()).body.filter(({ event }) => event.id !== eventId);
    assert.deepEqual(
      doors.map(({ session, isLead }) => [session.doorLabel, isLead]),
      [['Garden', true]],
    );
  });

  test('a guest who came still counts in the list after a refund', async () => {
    const { main, eventId } = await openDoor();
    for (const { code } of [ADA, BOB]) await main.validate(code);
    await checkin('ticket', 'set', eventId, BOB.code, '--status', 'refunded');
    assert.match(
      await checkin('list'),
      new RegExp(`${eventId}\n.*\n +Tickets: 3, checked in: 2 of 3 people on 2 valid`),
    );
  });

  test('a key is shown once, and revoked by itself or by its listed id', async () => {
    const { orgId, eventId } = await openDoor();
    const keys = [
      await checkin('key', 'add', orgId),
      await checkin('key', 'add', orgId, '--name', 'Shop'),
    ];
    const statusOf = async (token) =>
      (await client(url, { token }).call('GET', `/organizer/events/${eventId}/scans`)).status;
    const listing = await checkin('list');
    const known = listing + JSON.stringify(await server.db.all('SELECT * FROM api_keys'));
    assert.ok(keys.every((key) => !known.includes(key.slice(-20))));

    await checkin('key', 'revoke', keys[0]);
    assert.deepEqual(await Promise.all(keys.map(statusOf)), [401, 200]);
    await checkin('key', 'revoke', /Key {2}Shop .* (\S+)/.exec(listing)[1]);
    assert.equal(await statusOf(keys[1]), 401);
  });

  test('the list, the export and revoke know an invited volunteer', async () => {
    const { mainDoor, eventId } = await openDoor();
    const links = (await checkin('invite', mainDoor, '--url', `${url}/`, '--count', '2')).split(
      '\n',
    );
    assert.deepEqual(
      links.map((link) => link.replace(/=[\w-]{32}$/, '')),
      Array(2).fill(`${url}/#invite`),
    );
    await fetch(links[0]);
    const volunteer = await accept(links[0], 'Noor Haddad', mainDoor);
    await volunteer.validate(ADA.code);
    assert.match(await checkin('list'), /Unused invitations: 1[^]*Noor Haddad <.*> \(invited\)/);
    assert.match(await checkin('export', 'scans', eventId), /Noor Haddad/);

    await checkin('revoke', 'noor haddad', 'Main door');
    assert.equal((await volunteer.validate(BOB.code)).body.outcome, 'session_closed');
    assert.equal(await checkin('invite', mainDoor, '--cancel'), 'Ended 1 invitation.');
    assert.ok(!JSON.stringify(server.process.output).includes(links[0].slice(-32)));
  });

  test("a volunteer's name means the account that can still scan, unless two can", async () => {
    const { mainDoor } = await openDoor();
    const links = (await checkin('invite', mainDoor, '--url', url, '--count', '4')).split('\n');
    for (const link of links.splice(0, 2)) {
      const volunteer = await accept(link, 'Sam Okafor', mainDoor);
      await checkin('revoke', 'Sam Okafor', mainDoor);
      assert.equal((await volunteer.validate(ADA.code)).body.reason, 'access_revoked');
    }
    for (const link of links) await accept(link, 'Sam Okafor', mainDoor);
    await assert.rejects(checkin('revoke', 'Sam Okafor', mainDoor), /More than one staff account/);
  });

  test('the sheet is private, keeps names as text, and overwrites nothing', async () => {
    const { eventId } = await openDoor({ name: '<script>alert(1)</script>' });
    const door = await checkin('session', 'add', eventId, '</title><img src=x>');
    const file = join(folder, 'sheet.html');
    const invite = () =>
      checkin('invite', door, '--url', 'doors.example.org', '--count', '3', '--sheet', file);
    const links = (await invite()).split('\n');
    const page = readFileSync(file, 'utf8');
    assert.ok(links.every((link) => link.startsWith('https://') && page.includes(link)));
    assert.equal(page.match(/<svg/g).length, 3);
    assert.doesNotMatch(page, /<script|<img/);
    assert.equal(statSync(file).mode & 0o777, 0o600);

    await assert.rejects(invite(), /already exists/);
    assert.equal(readFileSync(file, 'utf8'), page);
    assert.equal(await checkin('invite', door, '--cancel'), 'Ended 3 invitations.');
  });

  test('an escape in an argument never reaches the terminal', async () => {
    const { orgId, eventId, mainDoor } = await openDoor();
    const bad = 'x\u001b]0;\u0007\u009b2J\r';
    for (const args of [
      [bad],
      ['list', `--${bad}`],
      ['org', 'set', bad, '--active'],
      ['event', 'set', eventId, '--starts', bad],
      ['session', 'set', mainDoor, '--admits', bad],
      ['staff', 'add', orgId, bad, '--name', 'Kim'],
      ['invite', mainDoor, '--url', bad],
      ['import', eventId, bad],
      ['list', '--data', join(folder, bad)],
    ]) {
      const { stdout, stderr } = await run(...args);
      assert.match(stdout + stderr, /^[\P{Cc}\n]+$/u, JSON.stringify(args));
    }
  });
});

describe('deleting an event', () => {
  const tickets = manyTickets(2500).map(({ code }) => ({
    code: `GONE-${code}`,
    holderName: 'Erased Guest',
    note: 'Erased note',
  }));

  test('takes its doors and invited accounts, and leaves all else', async (t) => {
    const { main, eventId, mainDoor, orgId } = await openDoor({ tickets, name: 'Doomed' });
    const other = await openDoor({ orgId });
    const volunteer = await accept(
      await checkin('invite', mainDoor, '--url', url),
      'Erased Helper',
      mainDoor,
    );
    await volunteer.validate(tickets[0].code);
    await main.validate('GONE-NEVER-SOLD');
    await other.main.validate(ADA.code);
    const { socket } = await connectSocket(t, url, main.token);
    await socket.emitWithAck('join', { sessionId: mainDoor, feed: true });
    const told = new Promise((heard) => socket.on('changes', ({ more }) => more && heard()));

    await checkin('event', 'delete', eventId, '--yes');
    await told;
    assert.doesNotMatch(server.process.output.stderr, /Error|Refusal/);
    assert.doesNotMatch(await checkin('list'), /Doomed|Erased/);
    assert.deepEqual((await main.sessions()).body, []);
    assert.equal((await volunteer.sessions()).body.code, 'account_deleted');
    assert.equal((await other.main.validate(ADA.code)).body.outcome, 'duplicate');
  });

  test('leaves no name or code in the files, while the server runs', SQLITE_ONLY, async () => {
    const { main, eventId } = await openDoor({ tickets });
    await main.validate(tickets[0].code);
    // Another process reads them: closing a file here would drop this process's SQLite locks.
    const found = () => spawnSync('grep', ['-rlaE', 'GONE-|Erased', dataDir]).stdout.toString();
    assert.notEqual(found(), '');
    await checkin('event', 'delete', eventId, '--yes');
    assert.equal(found(), '');
  });
});
