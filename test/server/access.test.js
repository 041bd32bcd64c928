import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TOKEN_LIFETIME } from '../../rules/limits.js';
import { assign, revoke } from '../../server/db/assignments.js';
import { setOrgActive } from '../../server/db/orgs.js';
import { setSessionTimes } from '../../server/db/sessions.js';
import { mintToken, seedStaff } from '../support/server.js';
import { ADA, BOB, client, connectSocket, startApp } from './harness.js';

const { db, url, now, night, phone } = await startApp();

const SIGNED_OUT = {
  sessions: 401,
  snapshot: 401,
  validate: 401,
  batch: 401,
  join: 'refused',
  logout: 401,
  deleteMe: 401,
};
const SHUT_OUT = {
  sessions: 'not listed',
  snapshot: 403,
  validate: 403,
  batch: 'unknown',
  join: false,
  logout: 204,
  deleteMe: 204,
};
/** Their guests are inside, so an upload still checks in. */
const TOO_LATE = { ...SHUT_OUT, batch: 'admitted' };

const asScanner = (change) => async (event) => (await change(event), event.main);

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
  'another organization, even if assigned by mistake': [
    async ({ mainDoor }) => {
      const { scanner } = await night([]);
      await assign(db, { userId: scanner.id, sessionId: mainDoor }, now());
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
    { ...TOO_LATE, sessions: 403 },
  ],
  'a closed session': [
    asScanner(({ mainDoor }) => setSessionTimes(db, mainDoor, { closesAt: now() })),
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
  validate: [(door) => door.validate(ADA.code), ({ outcome }) => outcome],
  batch: [(door) => door.batch(door.scan(BOB.code)), ({ results }) => results[0].serverOutcome],
  logout: [(door) => door.call('POST', '/auth/logout')],
  deleteMe: [(door) => door.call('DELETE', '/me')],
};

async function tryEverything(t, makePhone) {
  const answers = {};
  const checkedIn = [];
  let learnt = '';
  for (const [name, [call, summarize]] of Object.entries(CALLS)) {
    const event = await night();
    const { status, body } = await call(await makePhone(event));
    answers[name] = status === 200 ? summarize(body, event) : status;
    learnt += JSON.stringify(body);
    if ((await event.tickets()).some(({ checkedInAt }) => checkedInAt)) checkedIn.push(name);
  }
  const event = await night();
  answers.join = await connectSocket(t, url, (await makePhone(event)).token).then(
    async (door) => (await door.join(event.mainDoor)).ok,
    () => 'refused',
  );
  return { answers, checkedIn, learnt };
}

const CODE_OR_NAME = /TICKET-|Lovelace|Marley/;

test('an assigned scanner at an open door may do everything', async (t) => {
  const { answers, checkedIn, learnt } = await tryEverything(t, ({ main }) => main);
  const allowed = { sessions: 'open', snapshot: 'given', validate: 'admitted', join: true };
  assert.deepEqual(answers, { ...TOO_LATE, ...allowed });
  assert.deepEqual(checkedIn, ['validate', 'batch']);
  assert.match(learnt, CODE_OR_NAME);
});

for (const [caller, [makePhone, expected]] of Object.entries(CALLERS)) {
  test(`no call tells a code or a name to ${caller}`, async (t) => {
    const { answers, checkedIn, learnt } = await tryEverything(t, makePhone);
    assert.deepEqual(answers, expected);
    assert.deepEqual(checkedIn, expected.batch === 'admitted' ? ['batch'] : []);
    assert.doesNotMatch(learnt, CODE_OR_NAME);
  });
}
