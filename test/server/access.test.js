import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TOKEN_LIFETIME } from '../../rules/limits.js';
import { saveAssignment } from '../../server/db/assignments.js';
import { setOrgActive } from '../../server/domain/events/orgs.js';
import { setSession } from '../../server/domain/events/sessions.js';
import { revoke } from '../../server/domain/people/assignments.js';
import { acceptInvitation, invite } from '../../server/domain/people/invitations.js';
import { addKey } from '../../server/domain/people/keys.js';
import { mintToken, seedStaff } from '../support/server.js';
import { ADA, BOB, client, connectSocket, CY, startApp } from './harness.js';

const { db, url, now, night, phone } = await startApp();

const SIGNED_OUT = {
  sessions: 401,
  snapshot: 401,
  changes: 401,
  conflicts: 401,
  undo: 401,
  validate: 401,
  batch: 401,
  join: 'refused',
  follow: 'refused',
  logout: 401,
  deleteMe: 401,
};
const SHUT_OUT = {
  sessions: 'not listed',
  snapshot: 403,
  changes: 403,
  conflicts: 403,
  undo: 404,
  validate: 403,
  batch: 'unknown',
  join: false,
  follow: false,
  logout: 204,
  deleteMe: 204,
};
/** Their guests are inside, so an upload still checks in. */
const TOO_LATE = { ...SHUT_OUT, batch: 'admitted' };

const asScanner = (change) => async (event) => (await change(event), event.main);

const withToken = (makeToken) => async (event) =>
  client(url, { token: await makeToken(event), sessionId: event.mainDoor, now });

async function volunteerAt(sessionId) {
  const [secret] = await invite(db, { sessionIds: [sessionId] }, now());
  return (await acceptInvitation(db, { invite: secret, displayName: 'Maria' }, now())).token;
}

/** Each gives a phone at the event's main door, and what every call answers it. */
const CALLERS = {
  'no token': [async ({ mainDoor }) => client(url, { sessionId: mainDoor, now }), SIGNED_OUT],
  'an expired token': [
    async ({ scanner, mainDoor }) => {
      const token = await mintToken(db, scanner, now() - TOKEN_LIFETIME);
      return client(url, { token, sessionId: mainDoor, now });
    },
    SIGNED_OUT,
  ],
  'a signed-out token': [asScanner(({ main }) => main.call('POST', '/auth/logout')), SIGNED_OUT],
  'a deleted user': [asScanner(({ main }) => main.call('DELETE', '/me')), SIGNED_OUT],
  "the organization's key": [withToken(({ orgId }) => addKey(db, { orgId }, now())), SIGNED_OUT],
  "an invitation's secret": [
    withToken(async ({ mainDoor }) => (await invite(db, { sessionIds: [mainDoor] }, now()))[0]),
    SIGNED_OUT,
  ],
  'a volunteer invited to another door': [
    withToken(({ sideDoor }) => volunteerAt(sideDoor)),
    SHUT_OUT,
  ],
  'another organization, even if assigned by mistake': [
    async ({ mainDoor }) => {
      const { scanner } = await night([]);
      const mistake = { userId: scanner.id, sessionId: mainDoor, isLead: 1, revokedAt: null };
      await saveAssignment(db, { id: randomUUID(), ...mistake });
      return phone(scanner, mainDoor);
    },
    SHUT_OUT,
  ],
  'someone assigned to another door': [
    async ({ orgId, mainDoor, sideDoor }) =>
      phone(await seedStaff(db, { orgId, sessionIds: [sideDoor] }), mainDoor),
    SHUT_OUT,
  ],
  'someone revoked': [
    asScanner(({ scanner, mainDoor }) =>
      revoke(db, { userId: scanner.id, sessionId: mainDoor }, now()),
    ),
    { ...SHUT_OUT, validate: 'session_closed', batch: 'session_closed' },
  ],
  'an inactive organizer': [
    asScanner(({ orgId }) => setOrgActive(db, orgId, false)),
    { ...TOO_LATE, sessions: 403, undo: 403 },
  ],
  'someone whose doors have closed': [
    asScanner(({ mainDoor, sideDoor }) =>
      Promise.all([mainDoor, sideDoor].map((id) => setSession(db, id, { closesAt: now() }))),
    ),
    { ...TOO_LATE, sessions: 'closed', validate: 'session_closed' },
  ],
};

/** Each gives a reply, and what to compare of it if it is a 200. */
const CALLS = {
  sessions: [
    (door) => door.sessions(),
    (body, { mainDoor }) =>
      body.find(({ session }) => session.id === mainDoor)?.session.status ?? 'not listed',
  ],
  snapshot: [(door) => door.snapshot(), () => 'given'],
  changes: [
    (door, { mainDoor, eventId }) =>
      door.call('GET', `/sessions/${mainDoor}/changes?after=${eventId}.0.0`),
    () => 'given',
  ],
  conflicts: [
    (door, { mainDoor }) => door.call('GET', `/sessions/${mainDoor}/conflicts`),
    () => 'given',
  ],
  undo: [
    (door, { leadsScanId }) => door.call('POST', `/scans/${leadsScanId}/undo`, {}),
    () => 'undone',
  ],
  validate: [(door) => door.validate(ADA.code), ({ outcome }) => outcome],
  batch: [(door) => door.batch(door.scan(BOB.code)), ({ results }) => results[0].serverOutcome],
  logout: [(door) => door.call('POST', '/auth/logout')],
  deleteMe: [(door) => door.call('DELETE', '/me')],
};

/** At the main door the lead has admitted one guest, and then let the same ticket in offline. */
async function busyNight() {
  const event = await night();
  const atMainDoor = () => event.side.scan(CY.code, { sessionId: event.mainDoor });
  const scan = atMainDoor();
  await event.side.validate(scan);
  await event.side.batch(atMainDoor());
  return { ...event, leadsScanId: scan.scanId };
}

async function tryEverything(t, makePhone) {
  const answers = {};
  const checkedIn = [];
  let learnt = '';
  for (const [name, [call, summarize]] of Object.entries(CALLS)) {
    const event = await busyNight();
    const { status, body } = await call(await makePhone(event), event);
    answers[name] = status === 200 ? summarize(body, event) : status;
    learnt += JSON.stringify(body);
    if ((await event.tickets()).filter(({ checkedInAt }) => checkedInAt).length !== 1)
      checkedIn.push(name);
  }
  for (const [name, feed] of Object.entries({ join: false, follow: true })) {
    const event = await night();
    answers[name] = await connectSocket(t, url, (await makePhone(event)).token).then(
      async ({ socket }) =>
        (await socket.emitWithAck('join', { sessionId: event.mainDoor, feed })).ok,
      () => 'refused',
    );
  }
  return { answers, checkedIn, learnt };
}

const CODE_OR_NAME = /TICKET-|Lovelace|Marley|Young/;

const SCANNER = {
  ...TOO_LATE,
  sessions: 'open',
  snapshot: 'given',
  changes: 'given',
  validate: 'admitted',
  join: true,
  follow: true,
};

for (const [caller, makePhone, expected] of [
  ['an assigned scanner', ({ main }) => main, SCANNER],
  ['an invited volunteer', withToken(({ mainDoor }) => volunteerAt(mainDoor)), SCANNER],
  [
    'another lead',
    async ({ orgId, mainDoor }) =>
      phone(await seedStaff(db, { orgId, sessionIds: [mainDoor], isLead: true }), mainDoor),
    { ...SCANNER, conflicts: 'given' },
  ],
]) {
  test(`${caller} at an open door may do all but undo a colleague's scan`, async (t) => {
    const { answers, checkedIn, learnt } = await tryEverything(t, makePhone);
    assert.deepEqual(answers, expected);
    assert.deepEqual(checkedIn, ['validate', 'batch']);
    assert.match(learnt, CODE_OR_NAME);
  });
}

for (const [caller, [makePhone, expected]] of Object.entries(CALLERS)) {
  test(`no call tells a code or a name to ${caller}`, async (t) => {
    const { answers, checkedIn, learnt } = await tryEverything(t, makePhone);
    assert.deepEqual(answers, expected);
    assert.deepEqual(checkedIn, expected.batch === 'admitted' ? ['batch'] : []);
    assert.doesNotMatch(learnt, CODE_OR_NAME);
  });
}
