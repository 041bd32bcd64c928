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
  const secrets = await invite(db, { sessionId, isLead, count }, now());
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
