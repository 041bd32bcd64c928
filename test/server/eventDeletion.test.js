import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { deleteEvent } from '../../server/domain/events/eventDeletion.js';
import { ADA, BOB, connectSocket, CY, startApp } from './harness.js';

const { db, url, night } = await startApp();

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
