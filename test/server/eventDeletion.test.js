import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { deleteAccount, deleteEvent } from '../../server/domain/erasure/erasures.js';
import { readScansAfter } from '../../server/domain/organizerApi/reading.js';
import { acceptInvitation, invite } from '../../server/domain/people/invitations.js';
import { ADA, BOB, connectSocket, CY, startApp } from './harness.js';

const { db, url, now, night } = await startApp();

test("a deleted event's codes also leave the scans that refused them at another", async () => {
  const lastWeek = await night([ADA, BOB, CY]);
  const { main, scans } = await night([CY], { orgId: lastWeek.orgId });
  const rival = await night([]);
  for (const text of [ADA.code, `EV:${lastWeek.eventId}|${BOB.code}`, CY.code, 'NO-SUCH-CODE']) {
    await main.validate(text);
  }
  await rival.main.validate(ADA.code);
  await deleteEvent(db, lastWeek.eventId);
  assert.deepEqual(
    [...(await scans()), ...(await rival.scans())].map(({ code }) => code),
    [null, null, CY.code, 'NO-SUCH-CODE', ADA.code],
  );
});

test('a phone that follows a deleted event is sent to ask, and is refused', async (t) => {
  const { main, mainDoor, eventId } = await night();
  const { socket } = await connectSocket(t, url, main.token);
  await socket.emitWithAck('join', { sessionId: mainDoor, feed: true });
  const [[{ tickets, more }]] = await Promise.all([
    once(socket, 'changes'),
    deleteEvent(db, eventId),
  ]);
  assert.deepEqual([tickets, more], [[], true]);
  assert.equal((await main.snapshot()).body.code, 'no_access');
});

test('an account that is made while its event is being deleted goes too', async () => {
  const { eventId, mainDoor } = await night();
  const secrets = await invite(db, { sessionIds: [mainDoor], count: 20 }, now());
  const accept = (secret) =>
    acceptInvitation(db, { invite: secret, displayName: 'Late Volunteer' }, now());
  await accept(secrets.pop());
  const deleting = deleteEvent(db, eventId);
  for (const secret of secrets) await accept(secret).catch(() => {});
  await deleting;
  assert.deepEqual(await db.all("SELECT id FROM users WHERE display_name = 'Late Volunteer'"), []);
});

test("a platform that follows the scans hears that their maker's account is deleted", async () => {
  const { main, eventId, scanner } = await night();
  await main.validate(ADA.code);
  const { cursor } = await readScansAfter(db, eventId);
  await deleteAccount(db, scanner.id);
  const { scans } = await readScansAfter(db, eventId, cursor);
  assert.deepEqual(
    scans.map(({ code, staff, staffEmail }) => [code, staff, staffEmail]),
    [[ADA.code, null, null]],
  );
});
