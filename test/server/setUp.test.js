import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEvent } from '../../server/db/events.js';
import { listSessionsOf } from '../../server/db/sessions.js';
import { deleteAccount } from '../../server/domain/erasure/erasures.js';
import { addEvent, copyEvent, setEvent } from '../../server/domain/events/events.js';
import { addOrg, setOrgActive } from '../../server/domain/events/orgs.js';
import { addSession, setSession } from '../../server/domain/events/sessions.js';
import { parseTimezone } from '../../server/domain/events/timezones.js';
import { assign, revoke } from '../../server/domain/people/assignments.js';
import { acceptInvitation, invite } from '../../server/domain/people/invitations.js';
import { setPassword } from '../../server/domain/people/staff.js';
import { readOverview } from '../../server/domain/reports/overview.js';
import { headOf } from '../../server/domain/timeline/cursors.js';
import { formatTime, parseTime } from '../../server/domain/times.js';
import { ADA, iso, startApp } from './harness.js';

const { db, now, night } = await startApp();

const timezone = 'Europe/Berlin';
const at = (text) => parseTime(text, timezone);

async function addDance(starts, ends) {
  const orgId = await addOrg(db, 'Dance Club');
  return addEvent(db, { orgId, name: 'Dance', startsAt: at(starts), endsAt: at(ends), timezone });
}

async function hoursOf(eventId) {
  const sessions = await listSessionsOf(db, eventId);
  const span = (...times) => times.map((time) => formatTime(time, timezone)).join(' to ');
  return Object.fromEntries(
    sessions.map((one) => [one.doorLabel, span(one.opensAt, one.closesAt)]),
  );
}

test('every change to the set-up tells the doors, and a repeat does not', async () => {
  const { orgId, eventId, mainDoor, scanner, lead } = await night();
  const pair = { userId: scanner.id, sessionId: mainDoor };
  const version = async () => (await headOf(db, eventId)).setupVersion;
  for (const [change, isRepeatable] of [
    [() => setEvent(db, eventId, { barcode: '{code}-*' }), true],
    [() => setSession(db, mainDoor, { admits: ['VIP'] }), true],
    [() => addSession(db, { eventId, doorLabel: 'Stage door' })],
    [() => assign(db, { ...pair, isLead: true }, now()), true],
    [() => revoke(db, pair, now()), true],
    [() => setOrgActive(db, orgId, false), true],
    [() => setPassword(db, lead.id, 'another hash')],
    [() => deleteAccount(db, lead.id), true],
  ]) {
    const before = await version();
    await change();
    const after = await version();
    assert.ok(after > before, String(change));
    if (isRepeatable) await change();
    assert.equal(await version(), after, String(change));
  }
});

test('checkpoints that differ only in case are one, also after every door has left it', async () => {
  const { mainDoor, sideDoor, main, side } = await night();
  await setSession(db, mainDoor, { checkpoint: 'Sunday' });
  assert.equal((await main.validate(ADA.code)).body.outcome, 'admitted');
  await setSession(db, mainDoor, { checkpoint: '' });
  await setSession(db, sideDoor, { checkpoint: ' SUNDAY ' });
  assert.equal((await side.validate(ADA.code)).body.outcome, 'duplicate');
});

test("a door's usual opening and closing follow the event, and its own stay", async () => {
  const eventId = await addDance('2040-06-12T20:00', '2040-06-12T23:00');
  await addSession(db, { eventId, doorLabel: 'Usual' });
  await addSession(db, { eventId, doorLabel: 'Early', opensAt: at('2040-06-12T15:00') });
  await addSession(db, { eventId, doorLabel: 'Brief', closesAt: at('2040-06-12T20:30') });
  await setEvent(db, eventId, { startsAt: at('2040-06-12T21:00'), endsAt: at('2040-06-13T01:00') });
  assert.deepEqual(await hoursOf(eventId), {
    Usual: '2040-06-12 19:00 to 2040-06-13 01:00',
    Early: '2040-06-12 15:00 to 2040-06-13 01:00',
    Brief: '2040-06-12 19:00 to 2040-06-12 20:30',
  });
});

test('a copy keeps its times on the wall clock, although the clocks change that night', async () => {
  const eventId = await addDance('2040-03-17T21:00', '2040-03-18T05:00');
  await addSession(db, { eventId, doorLabel: 'Usual' });
  await addSession(db, { eventId, doorLabel: 'Late', opensAt: at('2040-03-18T04:00') });
  const calledOff = await addSession(db, { eventId, doorLabel: 'Called off' });
  await setSession(db, calledOff, { closesAt: now() }, now());

  const copy = await copyEvent(
    db,
    eventId,
    { name: 'Next', startsAt: at('2040-03-24T21:00') },
    now(),
  );
  assert.equal(iso((await findEvent(db, copy.id)).endsAt), '2040-03-25T03:00:00.000Z');
  assert.deepEqual(await hoursOf(copy.id), {
    Usual: '2040-03-24 19:00 to 2040-03-25 05:00',
    Late: '2040-03-25 04:00 to 2040-03-25 05:00',
    'Called off': '2040-03-24 19:00 to 2040-03-25 05:00',
  });
});

test('a copy has the rules and staff, without tickets, the revoked or the invited', async () => {
  const rules = { admits: ['VIP'], checkpoint: 'Lounge' };
  const { orgId, eventId, mainDoor, scanner, lead } = await night([ADA], {
    barcode: '{code}-*',
    doors: { main: rules },
  });
  await revoke(db, { userId: scanner.id, sessionId: mainDoor }, now());
  const [secret] = await invite(db, { sessionIds: [mainDoor] }, now());
  await acceptInvitation(db, { invite: secret, displayName: 'Maria' }, now());

  const { id } = await copyEvent(db, eventId, { name: 'Next', startsAt: at('2040-01-01') }, now());
  const { events } = (await readOverview(db, { now: now() })).find((org) => org.id === orgId);
  const { barcode, guests, sessions } = events.find((event) => event.id === id);
  const [{ admits, checkpoint, assignments }] = sessions;
  assert.deepEqual([barcode, guests.tickets, { admits, checkpoint }], ['{code}-*', 0, rules]);
  assert.deepEqual(
    assignments.map(({ email, isLead }) => [email, isLead]),
    [[lead.email, 1]],
  );
});

test("nobody is assigned to another organization's door", async () => {
  const [{ mainDoor }, { scanner }] = [await night(), await night()];
  await assert.rejects(
    assign(db, { userId: scanner.id, sessionId: mainDoor }, now()),
    /no such account/,
  );
});

test("a time is in the event's zone unless it has an offset, and must exist", () => {
  const read = (text) => iso(parseTime(text, 'America/New_York'));
  assert.equal(read('2040-01-15 19:30'), '2040-01-16T00:30:00.000Z');
  assert.equal(read('2040-07-15T19:30'), '2040-07-15T23:30:00.000Z');
  assert.equal(read('2040-07-15T19:30+02:00'), '2040-07-15T17:30:00.000Z');
  assert.throws(() => read('2027-03-14T02:30'), /clocks go forward/);
  for (const text of ['19:30', '2040', '2040-02-30', ''])
    assert.throws(() => read(text), /not a time/);
  assert.equal(parseTimezone('europe/berlin'), 'Europe/Berlin');
  assert.throws(() => parseTimezone('+02:00'), /not a time zone/);
});

test('a time zone is Area/City or UTC, and any other name gets a suggestion', () => {
  for (const zone of ['UTC', 'Asia/Kolkata', 'America/Argentina/Buenos_Aires']) {
    assert.equal(parseTimezone(zone), zone);
  }
  const suggestions = {
    BST: 'Europe/London?',
    EST: 'America/New_York?',
    IST: 'Asia/Kolkata or Europe/Dublin?',
    'US/Pacific': 'America/Los_Angeles?',
    'new york': 'America/New_York?',
    'Europa/Madrid': 'Europe/Madrid?',
    'Etc/GMT+1': 'An example is Europe/Berlin.',
    AST: 'An example is Europe/Berlin.',
  };
  for (const [name, ending] of Object.entries(suggestions)) {
    assert.throws(
      () => parseTimezone(name),
      ({ message }) => message.endsWith(ending),
      name,
    );
  }
});
