import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setOrgActive } from '../../server/domain/events/orgs.js';
import { invite } from '../../server/domain/people/invitations.js';
import { revokeKey } from '../../server/domain/people/keys.js';
import { ADA, client, startApp } from './harness.js';
import { connectPlatform, readEverything } from './platform.js';

const server = await startApp();
const { db, url, now, night, stranger } = server;

const { gala } = await connectPlatform(server);
const ASSIGNMENT = '/organizer/events/{eventRef}/sessions/{sessionRef}/staff/{email}';

/** Each would change or reveal something of the event that it is aimed at. */
const CALLS = [
  ['GET', '/organizer/events/{eventRef}'],
  ['GET', '/organizer/events/{eventRef}/tickets'],
  ['GET', '/organizer/events/{eventRef}/scans'],
  ['PUT', '/organizer/events/{eventRef}', { ...gala, name: 'Taken' }],
  ['PUT', '/organizer/events/{eventRef}/sessions/{sessionRef}', { doorLabel: 'Taken' }],
  ['PUT', '/organizer/staff/{email}', { displayName: 'Taken', password: 'taken over' }],
  ['PUT', ASSIGNMENT, { isLead: true }],
  ['DELETE', ASSIGNMENT],
  ['POST', '/organizer/events/{eventRef}/tickets', { tickets: [{ ...ADA, status: 'void' }] }],
  ['POST', '/organizer/events/{eventRef}/tickets/erase', { code: ADA.code }],
  [
    'POST',
    '/organizer/events/{eventRef}/invitations',
    ({ mainDoor }) => ({ sessions: [mainDoor] }),
  ],
  ['DELETE', '/organizer/events/{eventRef}/sessions/{sessionRef}/invitations'],
  ['DELETE', '/organizer/staff/{email}'],
  ['DELETE', '/organizer/events/{eventRef}'],
];
/** It names no record, so any organization's key may make it. */
const OWN_EVENTS = '/organizer/events';

const keyOf = async (orgId) => (await connectPlatform(server, orgId)).key;

/** Each gives a bearer token, and what every call answers it. */
const CALLERS = {
  'no key': [() => undefined, 401],
  "a scanner's token": [({ main }) => main.token, 401],
  "a lead's token": [({ side }) => side.token, 401],
  'a revoked key': [
    async ({ orgId }) => {
      const key = await keyOf(orgId);
      return revokeKey(db, key, now()).then(() => key);
    },
    401,
  ],
  "an inactive organizer's key": [
    ({ orgId }) => setOrgActive(db, orgId, false).then(() => keyOf(orgId)),
    403,
  ],
  "another organization's key": [() => keyOf(), 404],
};

async function scannedNight() {
  const event = await night();
  await event.main.validate(ADA.code);
  await invite(db, { sessionIds: [event.mainDoor] }, now());
  return event;
}

async function tryEverything(token, { eventId, mainDoor, scanner }) {
  const names = { eventRef: eventId, sessionRef: mainDoor, email: scanner.email };
  const replies = [];
  for (const [method, path, body] of CALLS) {
    const address = path.replace(/\{(\w+)\}/g, (_, name) => names[name]);
    const sent = typeof body === 'function' ? body({ mainDoor }) : body;
    replies.push(await client(url, { token }).call(method, address, sent));
  }
  const listing = await client(url, { token }).call('GET', OWN_EVENTS);
  return {
    statuses: replies.map(({ status }) => status),
    listing,
    learnt: JSON.stringify([replies, listing]),
  };
}

const PRIVATE = /TICKET-|Lovelace|Spring Gala|Sam Scanner/;

test('the table has every route of the organizer API', async () => {
  const { paths } = (await stranger.call('GET', '/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  assert.deepEqual(
    routes.filter((route) => route.includes('/organizer/')).sort(),
    [...CALLS, ['GET', OWN_EVENTS]].map(([method, path]) => `${method} ${path}`).sort(),
  );
});

test("an organization's own key may do everything", async () => {
  const event = await scannedNight();
  const { statuses, learnt } = await tryEverything(await keyOf(event.orgId), event);
  assert.deepEqual(
    statuses,
    [200, 200, 200, 200, 200, 200, 200, 204, 200, 204, 200, 204, 204, 204],
  );
  assert.match(learnt, PRIVATE);
});

for (const [caller, [makeToken, status]] of Object.entries(CALLERS)) {
  test(`nothing is read or changed with ${caller}`, async () => {
    const event = await scannedNight();
    const token = await makeToken(event);
    const before = await readEverything(db);
    const { statuses, listing, learnt } = await tryEverything(token, event);
    assert.equal(listing.status, status === 404 ? 200 : status);
    assert.deepEqual(
      statuses,
      CALLS.map(() => status),
    );
    assert.doesNotMatch(learnt, PRIVATE);
    assert.deepEqual(await readEverything(db), before);
  });
}

test("a key cannot mix its own records with another organization's", async () => {
  const [own, other] = [await night(), await night()];
  const platform = await connectPlatform(server, own.orgId);
  const before = await readEverything(db);
  const door = (sessionId) => `/events/${own.eventId}/sessions/${sessionId}`;
  for (const [path, body] of [
    [door(other.mainDoor), { doorLabel: 'Taken' }],
    [`${door(other.mainDoor)}/staff/${own.scanner.email}`, { isLead: true }],
    [`${door(own.mainDoor)}/staff/${other.scanner.email}`, { isLead: true }],
  ]) {
    assert.equal((await platform.put(path, body)).status, 404, path);
  }
  const invitation = { sessions: [own.mainDoor, other.mainDoor] };
  assert.equal((await platform.post(`/events/${own.eventId}/invitations`, invitation)).status, 404);
  assert.equal((await platform.remove(`${door(other.mainDoor)}/invitations`)).status, 404);
  assert.deepEqual(await readEverything(db), before);
});

test('two platforms may use the same id for events of their own', async () => {
  const ids = [];
  for (const platform of [await connectPlatform(server), await connectPlatform(server)]) {
    ids.push((await platform.put('/events/1', gala)).body.id);
  }
  assert.notEqual(ids[0], ids[1]);
});
