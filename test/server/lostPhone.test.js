import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { PHONE_HEADER } from '../../rules/headers.js';
import { deleteAccount } from '../../server/domain/erasure/erasures.js';
import { putStaff } from '../../server/domain/organizerApi/setUp.js';
import { revoke } from '../../server/domain/people/assignments.js';
import { afterSignIns, inTurn, QUEUE_LIMIT } from '../../server/domain/people/hashQueue.js';
import { hashPassword } from '../../server/domain/people/passwords.js';
import { HEARD_PRECISION, recentPhones } from '../../server/domain/people/phones.js';
import { setPassword } from '../../server/domain/people/staff.js';
import { eventually } from '../platforms/support.js';
import { runCheckin } from '../support/command.js';
import { startServer } from '../support/server.js';
import { ADA, BOB, client, startApp } from './harness.js';
import { connectPlatform } from './platform.js';

const app = await startApp();
const { db, now, clock, night, stranger } = app;
const server = await startServer({ run: runCheckin });
after(server.stop);
const { checkin, url } = server;

async function volunteer(displayName, ...doors) {
  const invite = (await checkin('invite', ...doors, '--url', url)).split('#invite=')[1];
  const { body } = await client(url).call('POST', '/auth/invite', { invite, displayName });
  const at = (sessionId) => client(url, { token: body.token, sessionId });
  const doorIds = async () => (await at().sessions()).body.map(({ session }) => session.id);
  return { ...body.user, at, doorIds };
}

describe('the commands for people', { concurrency: 3 }, () => {
  test('revoke with a door says what remains, and without one ends every door and sign-in', async () => {
    const { eventId, mainDoor, sideDoor } = await server.addEvent({ tickets: [ADA, BOB] });
    const noor = await volunteer('Noor Haddad', '--event', eventId, '--all-doors');
    const said = await checkin('revoke', 'Noor Haddad', 'Main door');
    assert.match(said, /can still scan at:\n {2}Side door \(Spring Gala\)\nFor a lost phone/);
    assert.equal((await noor.at(mainDoor).validate(ADA.code)).body.outcome, 'session_closed');
    assert.equal((await noor.at(sideDoor).validate(ADA.code)).body.outcome, 'admitted');

    await assert.rejects(checkin('revoke', 'Noor Haddad', '--event', eventId), /Name the door/);
    assert.match(await checkin('revoke', 'Noor Haddad'), /signed out on every phone/);
    await checkin('assign', noor.id, mainDoor);
    assert.equal((await noor.at(mainDoor).validate(BOB.code)).status, 401);
  });

  test('someone with a password who is shut out has no door on signing in again', async () => {
    const { scanner } = await server.addEvent();
    await checkin('revoke', scanner.email);
    const { token } = (await client(url).login(scanner.email)).body;
    assert.deepEqual((await client(url, { token }).sessions()).body, []);
  });

  test('a name that two volunteers share is settled by the door', async () => {
    const { mainDoor, sideDoor } = await server.addEvent();
    const [atMain, atSide] = [await volunteer('Kim', mainDoor), await volunteer('Kim', sideDoor)];
    await assert.rejects(checkin('revoke', 'Kim'), /More than one staff account/);
    await checkin('revoke', 'Kim', 'Side door');
    assert.deepEqual([await atMain.doorIds(), await atSide.doorIds()], [[mainDoor], []]);
  });

  test("assign takes the namesake of the door's own organization", async () => {
    const [ours, theirs] = [await server.addEvent(), await server.addEvent()];
    const jo = await volunteer('Jo', ours.mainDoor);
    await volunteer('Jo', theirs.mainDoor);
    await checkin('assign', 'Jo', ours.sideDoor);
    assert.deepEqual(await jo.doorIds(), [ours.mainDoor, ours.sideDoor]);
  });

  test('list shows a phone with its user and what it held, also once it is shut out', async () => {
    const { mainDoor } = await server.addEvent();
    const phone = (await volunteer('Rae Lost', mainDoor)).at(mainDoor);
    await phone.call('GET', '/sessions', undefined, { [PHONE_HEADER]: 'raes-phone 12' });
    // The reply does not wait for the report to be saved.
    await eventually(async () => (await checkin('list')).includes('raes-phone'));
    await checkin('revoke', 'Rae Lost');
    assert.match(
      await checkin('list'),
      /Phone {2}Rae Lost, last heard .* with 12 unsent scans {2}raes-phone/,
    );
  });

  test('invite takes several doors, or all of one event', async () => {
    const saturday = await server.addEvent();
    const sunday = await server.addEvent({ orgId: saturday.orgId });
    const doors = [saturday.mainDoor, sunday.sideDoor];
    assert.deepEqual((await (await volunteer('Ola', ...doors)).doorIds()).sort(), doors.sort());
    for (const args of [
      [],
      ['--all-doors'],
      [doors[0], '--event', sunday.eventId, '--all-doors'],
    ]) {
      await assert.rejects(checkin('invite', ...args, '--url', url), /Either name/);
    }
  });

  test('staff delete asks first, keeps the guests in and tells the phone', async () => {
    const { eventId, mainDoor } = await server.addEvent({ tickets: [ADA] });
    const phone = (await volunteer('Former Helper', mainDoor)).at(mainDoor);
    await phone.validate(ADA.code);
    await assert.rejects(checkin('staff', 'delete', 'Former Helper'), /add --yes/);
    assert.equal((await phone.sessions()).status, 200);
    await checkin('staff', 'delete', 'Former Helper', '--yes');
    assert.equal((await phone.sessions()).body.code, 'account_deleted');
    assert.doesNotMatch(
      (await checkin('list')) + (await checkin('export', 'scans', eventId)),
      /former.helper/i,
    );
    assert.ok((await server.ticket(eventId, ADA.code)).checkedInAt);
  });

  test('staff delete never guesses between namesakes', async () => {
    const { mainDoor } = await server.addEvent();
    await checkin('revoke', (await volunteer('Pat', mainDoor)).id);
    await volunteer('Pat', mainDoor);
    await assert.rejects(checkin('staff', 'delete', 'Pat', '--yes'), /More than one staff account/);
  });
});

test("a platform's repeated word undoes no revocation, until it removes the door and gives it again", async () => {
  const { scanner, mainDoor, main, orgId, eventId } = await night();
  const platform = await connectPlatform(app, orgId);
  const path = `/events/${eventId}/sessions/${mainDoor}/staff/${scanner.email}`;
  const pair = { userId: scanner.id, sessionId: mainDoor };
  const put = async (isLead) => (await platform.put(path, { isLead })).body;
  await put(false);
  await revoke(db, pair, now());
  assert.equal((await put(false)).revoked, true);
  const { isLead, revoked } = await put(true);
  assert.deepEqual([isLead, revoked], [true, true]);
  assert.equal((await main.validate(ADA.code)).body.outcome, 'session_closed');

  await platform.remove(path);
  assert.equal((await put(true)).revoked, false);
  assert.equal((await main.validate(ADA.code)).body.outcome, 'admitted');
});

test("a platform's repeated password undoes no newer one, and a changed one applies", async () => {
  const { orgId } = await night();
  const email = 'kim@platform.example';
  const put = (password) => putStaff(db, { orgId, email }, { displayName: 'Kim', password });
  const works = async (password) => (await stranger.login(email, password)).status === 200;
  const { id } = await put('on the lost phone');
  await setPassword(db, id, await hashPassword('set by the command'));
  await put('on the lost phone');
  assert.deepEqual(
    [await works('on the lost phone'), await works('set by the command')],
    [false, true],
  );
  await put('new on the platform');
  assert.equal(await works('new on the platform'), true);
});

test("a sign-in goes before any number of a platform's passwords", async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const pushes = Array.from({ length: QUEUE_LIMIT + 50 }, () =>
    afterSignIns(() => held).catch(({ details }) => details.code),
  );
  assert.equal(await inTurn(async () => 'signed in'), 'signed in');
  release('set');
  assert.deepEqual(new Set(await Promise.all(pushes)), new Set(['set', 'busy']));
});

test('each phone is known by its user, when it was heard and what it held, with few writes', async () => {
  const { main, side, orgId, lead } = await night();
  async function heard(phone, report) {
    await phone.call('GET', '/sessions', undefined, { [PHONE_HEADER]: report });
    await db.transaction(async () => {});
    return (await recentPhones(db, now()))
      .filter((one) => one.orgId === orgId)
      .map(({ id, displayName, unsent, heardAt }) => [id, displayName, unsent, now() - heardAt]);
  }
  assert.deepEqual(await heard(main, 'no report'), []);
  assert.deepEqual(await heard(main, 'phone-1 12'), [['phone-1', 'Sam Scanner', 12, 0]]);
  clock.time += 3000;
  assert.deepEqual(await heard(main, 'phone-1 12'), [['phone-1', 'Sam Scanner', 12, 3000]]);
  assert.deepEqual(await heard(main, 'phone-1 0'), [['phone-1', 'Sam Scanner', 0, 0]]);
  clock.time += HEARD_PRECISION;
  assert.deepEqual(await heard(main, 'phone-1 0'), [['phone-1', 'Sam Scanner', 0, 0]]);
  assert.deepEqual(await heard(side, 'phone-1 0'), [['phone-1', 'Lee Lead', 0, 0]]);
  await deleteAccount(db, lead.id);
  assert.deepEqual(await heard(side, 'phone-1 0'), []);
});
