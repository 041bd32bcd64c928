import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TOKEN_LIFETIME } from '../../rules/limits.js';
import { setOrgActive } from '../../server/domain/events/orgs.js';
import { setSession } from '../../server/domain/events/sessions.js';
import { revoke } from '../../server/domain/people/assignments.js';
import { cancelInvitations, invite } from '../../server/domain/people/invitations.js';
import { ADA, client, connectSocket, HOUR, startApp } from './harness.js';

const { db, url, now, clock, night, stranger } = await startApp();

async function invited({ isLead, count, ...options } = {}) {
  const event = await night([ADA], options);
  const sessionId = event.mainDoor;
  const secrets = await invite(db, { sessionIds: [sessionId], isLead, count }, now());
  async function accept(displayName = 'María López', secret = secrets[0]) {
    const { status, body } = await stranger.call('POST', '/auth/invite', {
      invite: secret,
      displayName,
    });
    return { status, ...body, phone: client(url, { token: body.token, sessionId, now }) };
  }
  return { ...event, sessionId, secrets, accept };
}

test('a volunteer types a name, and has an account at that door alone', async () => {
  const { accept, sessionId, scans } = await invited({ isLead: true });
  const { user, phone } = await accept();
  assert.deepEqual([user.displayName, user.invited], ['María López', true]);
  assert.match(user.email, /^maria\.lopez\.\w{8}@invited\.invalid$/);
  const assignments = (await phone.sessions()).body;
  assert.deepEqual(
    assignments.map(({ session, isLead }) => [session.id, isLead]),
    [[sessionId, true]],
  );
  assert.equal((await phone.validate(ADA.code)).body.outcome, 'admitted');
  assert.equal((await scans())[0].userId, user.id);
  assert.equal((await stranger.login(user.email, 'any password')).status, 401);
});

test('a lost reply does not spend it, and leaves one account with one token', async () => {
  const { accept } = await invited();
  const lost = await accept('Mria');
  const second = await accept('Maria');
  assert.deepEqual([second.user.id, second.user.displayName], [lost.user.id, 'Maria']);
  assert.equal((await lost.phone.sessions()).status, 401);
  assert.equal((await second.phone.sessions()).status, 200);
});

test("its token's first use spends it, whatever that use is", async (t) => {
  for (const use of [
    (phone) => phone.sessions(),
    (phone) => phone.validate(ADA.code),
    (phone) => phone.batch(phone.scan(ADA.code)),
    (phone) => phone.call('POST', '/auth/logout'),
    (phone) => phone.call('DELETE', '/me'),
    (phone) => connectSocket(t, url, phone.token),
  ]) {
    const { accept } = await invited();
    await use((await accept()).phone);
    const { status, code } = await accept();
    assert.deepEqual([status, code], [409, 'invite_used'], String(use));
  }
});

test('of ten phones that race for one link, one gets in', async () => {
  const { accept } = await invited();
  const race = Array.from({ length: 10 }, async () => {
    const { phone } = await accept();
    await phone.sessions();
    return phone;
  });
  const after = await Promise.all((await Promise.all(race)).map((phone) => phone.sessions()));
  assert.equal(after.filter(({ status }) => status === 200).length, 1);
});

test('it ends with its door, a revocation, a cancellation or a lapse', async () => {
  for (const [end, expected] of [
    [({ sessionId }) => setSession(db, sessionId, { closesAt: now() }), 'invite_ended'],
    [({ sessionId }, userId) => revoke(db, { sessionId, userId }, now()), 'invite_ended'],
    [({ sessionId }) => cancelInvitations(db, sessionId), 'invite_ended'],
    [({ orgId }) => setOrgActive(db, orgId, false), 'organizer_inactive'],
  ]) {
    const event = await invited();
    await end(event, (await event.accept()).user.id);
    const { status, code, token } = await event.accept();
    assert.deepEqual([status, code, token], [403, expected, undefined]);
  }
});

test('cancelling leaves the volunteers who are already scanning', async () => {
  const { accept, sessionId, secrets } = await invited({ count: 3 });
  const { phone } = await accept();
  await phone.sessions();
  assert.equal(await cancelInvitations(db, sessionId), 2);
  assert.equal((await accept('Late', secrets[2])).code, 'invite_ended');
  assert.equal((await phone.validate(ADA.code)).body.outcome, 'admitted');
});

test('cancelling also ends a token that was taken and not yet used', async () => {
  const { accept, sessionId } = await invited();
  const { phone } = await accept();
  assert.equal(await cancelInvitations(db, sessionId), 1);
  assert.equal((await phone.snapshot()).status, 401);
});

test('a wrong secret or a bad name is refused, and spends nothing', async () => {
  const { accept, secrets } = await invited();
  assert.equal((await accept('Maria', `${secrets[0]}\0`)).code, 'invite_invalid');
  for (const name of [' ', 'x'.repeat(201), 'Maria\u001b[2J', 'Ma\0ria']) {
    assert.equal((await accept(name)).status, 400);
  }
  assert.equal((await accept('王芳')).user.displayName, '王芳');
  const stored = JSON.stringify(await db.all('SELECT * FROM invitations'));
  assert.ok(!stored.includes(secrets[0]));
});

test('whoever accepts weeks ahead is still signed in on the night', async () => {
  const opensAt = now() + 2 * TOKEN_LIFETIME;
  const { accept } = await invited({ opensAt, closesAt: opensAt + 4 * HOUR });
  const { phone } = await accept();
  await phone.sessions();
  clock.time = opensAt + HOUR;
  assert.equal((await phone.validate(ADA.code)).body.outcome, 'admitted');
});

const doorsOf = async (phone) =>
  (await phone.sessions()).body.map(({ session, isLead }) => [session.id, isLead]).sort();
const look = async (phone, invite) =>
  (await phone.call('POST', '/auth/invite/look', { invite })).body;
const join = (phone, invite, fields) => phone.call('POST', '/auth/invite', { invite, ...fields });

test('a second invitation adds its door to the account that is signed in, and is then spent', async () => {
  const saturday = await invited({ isLead: true });
  const sunday = await invited({ orgId: saturday.orgId });
  const { phone, user } = await saturday.accept();
  const joined = await join(phone, sunday.secrets[0]);
  assert.deepEqual(joined.body, { token: phone.token, user });
  const both = [
    [saturday.sessionId, true],
    [sunday.sessionId, false],
  ].sort();
  assert.deepEqual(await doorsOf(phone), both);
  assert.equal((await sunday.accept('Someone else')).code, 'invite_used');

  const [asScanner] = await invite(db, { sessionIds: [saturday.sessionId] }, now());
  await join(phone, asScanner);
  assert.deepEqual(await doorsOf(phone), both, 'a lead stays a lead');
});

test("one's own used link changes nothing, and gives no revoked door back", async () => {
  const { accept, secrets, sessionId } = await invited();
  const { phone, user } = await accept();
  await revoke(db, { userId: user.id, sessionId }, now());
  assert.deepEqual(await look(phone, secrets[0]), { state: 'yours' });
  assert.equal((await join(phone, secrets[0])).body.user.id, user.id);
  assert.deepEqual(await doorsOf(phone), []);
});

test("another organizer's invitation, or an ended token, needs a name and makes a new account", async () => {
  const [ours, theirs] = [await invited(), await invited()];
  assert.equal((await look(ours.main, theirs.secrets[0])).joins, false);
  assert.equal((await join(ours.main, theirs.secrets[0])).status, 400);
  const { user } = (await join(ours.main, theirs.secrets[0], { displayName: 'Sam' })).body;
  assert.deepEqual([user.orgId, user.invited], [theirs.orgId, true]);

  await ours.main.call('POST', '/auth/logout');
  assert.equal((await join(ours.main, ours.secrets[0])).status, 401);
  const fresh = await join(ours.main, ours.secrets[0], { displayName: 'Sam' });
  assert.notEqual(fresh.body.user.id, ours.scanner.id);
});

test('joining takes an invitation over from an account whose reply was lost', async () => {
  const { accept, secrets, main } = await invited();
  const lost = await accept();
  assert.equal((await join(main, secrets[0])).status, 200);
  assert.equal((await lost.phone.sessions()).status, 401);
});

test('one invitation covers several doors, names them, and is cancelled at all of them', async () => {
  const { mainDoor, sideDoor, main, accept, opensAt } = await invited();
  const [taken, left] = await invite(db, { sessionIds: [mainDoor, sideDoor], count: 2 }, now());
  const offer = await look(stranger, taken);
  assert.match(offer.organizer, /^Organizer /);
  assert.deepEqual(
    offer.doors.map((door) => [door.doorLabel, door.eventName, Date.parse(door.opensAt)]),
    ['Main door', 'Side door'].map((label) => [label, 'Spring Gala', opensAt]),
  );
  assert.deepEqual([offer.joins, (await look(main, taken)).joins], [false, true]);
  const { phone } = await accept('Maria', taken);
  assert.deepEqual(
    await doorsOf(phone),
    [
      [mainDoor, false],
      [sideDoor, false],
    ].sort(),
  );
  assert.deepEqual(await look(stranger, taken), { state: 'used' });

  assert.equal(await cancelInvitations(db, sideDoor), 1);
  assert.deepEqual(await look(stranger, left), { state: 'cancelled' });
  assert.match((await accept('Late', left)).message, /was cancelled/);
  assert.deepEqual(await look(stranger, 'made-up'), { state: 'invalid' });
});

test('an invitation lasts as long as any of its doors, and stays within one organization', async () => {
  const { mainDoor, sideDoor, accept } = await invited();
  const [secret] = await invite(db, { sessionIds: [mainDoor, sideDoor] }, now());
  await setSession(db, mainDoor, { closesAt: now() });
  assert.deepEqual(await doorsOf((await accept('Maria', secret)).phone), [[sideDoor, false]]);
  const sessionIds = [sideDoor, (await invited()).mainDoor];
  await assert.rejects(invite(db, { sessionIds }, now()), /one organization/);
});

test("a volunteer's sign-in follows a postponed door, and a password's does not", async (t) => {
  const { accept, sessionId, main } = await invited();
  const { phone } = await accept();
  await phone.sessions();
  const opensAt = now() + 21 * 24 * HOUR;
  await setSession(db, sessionId, { opensAt, closesAt: opensAt + 4 * HOUR });
  clock.time = opensAt + HOUR;
  const listener = await connectSocket(t, url, phone.token);
  await listener.join(sessionId);
  assert.equal((await phone.validate(ADA.code)).body.outcome, 'admitted');
  assert.equal((await listener.hear(1)).length, 1);
  assert.equal((await main.sessions()).status, 401);
  clock.time = opensAt + TOKEN_LIFETIME - 1;
  assert.equal((await phone.sessions()).status, 200);
  clock.time += 1;
  assert.equal((await phone.sessions()).status, 401);
});
