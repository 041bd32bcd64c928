import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { deleteEvent } from '../../server/domain/erasure/erasures.js';
import { copyEvent } from '../../server/domain/events/events.js';
import { addSession, setSession } from '../../server/domain/events/sessions.js';
import { assignAllEvents, revoke, shutOut } from '../../server/domain/people/assignments.js';
import {
  cancelInvitations,
  invite,
  inviteToAllEvents,
} from '../../server/domain/people/invitations.js';
import { runCheckin } from '../support/command.js';
import { seedStaff } from '../support/server.js';
import { client, HOUR, startApp } from './harness.js';

const DAY = 24 * HOUR;
const { db, dir, url, clock, now, night, phone, stranger } = await startApp();

/** The doors that a phone is offered, with "*" where it leads. */
async function doorsOf(holder) {
  const { body } = await holder.sessions();
  return body.map(({ session, isLead }) => session.doorLabel + (isLead ? '*' : '')).sort();
}
const accept = (secret, from = stranger) =>
  from.call('POST', '/auth/invite', { invite: secret, displayName: 'Rae Regular' });

test('all events gives each present and future door of the organization, until it is revoked', async () => {
  const { orgId, eventId, mainDoor } = await night();
  const elsewhere = await night();
  const user = await seedStaff(db, { orgId });
  await assignAllEvents(db, { userId: user.id, isLead: true }, now());
  await addSession(db, { eventId, doorLabel: 'Tent' });
  await addSession(db, { eventId: elsewhere.eventId, doorLabel: 'Not ours' });
  assert.deepEqual(await doorsOf(await phone(user)), ['Main door*', 'Side door*', 'Tent*']);

  await revoke(db, { userId: user.id, sessionId: mainDoor }, now());
  await setSession(db, mainDoor, { closesAt: now() + DAY }, now());
  assert.deepEqual(await doorsOf(await phone(user)), ['Side door*', 'Tent*']);

  await shutOut(db, user.id, now());
  await addSession(db, { eventId, doorLabel: 'Late' });
  assert.deepEqual(await doorsOf(await phone(user)), []);
});

test('a regular who was invited outlasts the event and a quiet month', async () => {
  const { orgId, eventId } = await night();
  const [secret, spare, stale] = await inviteToAllEvents(db, { orgId, count: 3 }, now());
  const regular = client(url, { token: (await accept(secret)).body.token, now });
  assert.deepEqual(await doorsOf(regular), ['Main door', 'Side door']);
  assert.equal((await accept(secret)).body.code, 'invite_used');

  await deleteEvent(db, eventId);
  clock.time += 30 * DAY;
  assert.deepEqual(await doorsOf(regular), []);
  const next = await night([], { orgId });
  await copyEvent(db, next.eventId, { name: 'Again', startsAt: now() + 7 * DAY }, now());
  assert.equal((await doorsOf(regular)).length, 4);

  clock.time += 61 * DAY;
  assert.equal((await accept(stale)).body.code, 'invite_ended');
  clock.time -= 61 * DAY;
  assert.equal(await cancelInvitations(db, { orgId }), 2);
  assert.equal((await accept(spare)).body.code, 'invite_ended');
});

test('a further invitation renews the sign-in', async () => {
  const { orgId, main } = await night();
  clock.time += 13 * DAY;
  const { mainDoor } = await night([], { orgId });
  const [secret] = await invite(db, { sessionIds: [mainDoor] }, now());
  assert.equal((await accept(secret, main)).status, 200);
  clock.time += 13 * DAY;
  assert.equal((await main.sessions()).status, 200);
});

test('the command gives all events, and names the organizations that share a name', async () => {
  clock.time = Date.now();
  const run = (...args) => runCheckin(['--data', dir, ...args]);
  const { orgId } = await night([], { name: 'Shared' });
  await night([], { name: 'Shared' });
  const user = await seedStaff(db, { orgId });
  assert.match((await run('assign', user.email)).stderr, /name a door, or give --all-events/);
  assert.equal((await run('assign', user.email, '--all-events')).status, 0);
  assert.deepEqual(await doorsOf(await phone(user)), ['Main door', 'Side door']);

  const sheet = join(dir, 'slips.html');
  const asked = ['invite', '--all-events', '--url', 'doors.example.org'];
  assert.match((await run(...asked)).stderr, /Name the organization with --org/);
  const { stdout } = await run(...asked, '--org', orgId, '--lead', '--sheet', sheet);
  assert.match(readFileSync(sheet, 'utf8'), /<h2>All events · Lead/);
  const { token } = (await accept(stdout.trim().split('=')[1])).body;
  assert.deepEqual(await doorsOf(client(url, { token })), ['Main door*', 'Side door*']);

  const { stderr } = await run('event', 'delete', 'Shared');
  assert.equal(stderr.match(/, of Organizer \w+\)/g).length, 2);
});
