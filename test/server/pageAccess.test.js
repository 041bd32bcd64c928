import assert from 'node:assert/strict';
import { request } from 'node:http';
import { test } from 'node:test';
import { TOKEN_LIFETIME } from '../../rules/limits.js';
import { findUser } from '../../server/db/users.js';
import { inviteOrganizer } from '../../server/domain/events/organizers.js';
import { setOrgActive } from '../../server/domain/events/orgs.js';
import { shutOut } from '../../server/domain/people/assignments.js';
import { addKey } from '../../server/domain/people/keys.js';
import { GUESS_LIMIT } from '../../server/domain/people/throttle.js';
import { buildApp } from '../../server/http/app.js';
import { MAX_BYTES } from '../../server/ticketFiles/limits.js';
import { mintToken, PASSWORD } from '../support/server.js';
import { ADA, client, HOUR, startApp } from './harness.js';
import { organizerOf, visitor } from './pageVisitor.js';

const server = await startApp();
const { db, url, clock, now, night, stranger } = server;
const SIGN_IN = '/organize/sign-in';

/** Every route that the page has, so that a new one cannot be forgotten. */
const ROUTES = [];
const unheard = buildApp({ db });
unheard.addHook('onRoute', ({ method, url: path }) => {
  const isOwn = /^\/organize(\/(?!sign-in|join|assets|\*)|$)/.test(path);
  if (isOwn && method !== 'HEAD') ROUTES.push({ method, path });
});
await unheard.ready();
await unheard.close();

const FIELDS = {
  ...{ name: 'Changed', seats: 2, count: 1, allEvents: 'on', timezone: 'UTC' },
  ...{ starts: '2040-01-01T10:00', ends: '2040-01-01T12:00' },
};
const TABLES = 'events sessions tickets entries assignments users org_invitations organizer_links';
const everything = () =>
  Promise.all(TABLES.split(' ').map((table) => db.all(`SELECT * FROM ${table} ORDER BY 1`)));

/** Tries routes on an event's records, and checks that nothing was learnt or changed. */
async function tryRoutes(caller, event, routes, { eventId = event.eventId, headers } = {}) {
  const ids = { eventId, doorId: event.mainDoor, userId: event.scanner.id };
  const before = await everything();
  const answers = new Set();
  for (const { method, path } of routes) {
    const address = `${path.replace(/:(\w+)/g, (_, name) => ids[name])}?code=${ADA.code}`;
    const page = await (method === 'GET'
      ? caller.get(address)
      : caller.post(address, FIELDS, headers));
    assert.doesNotMatch(page.text, /Lovelace|Sam Scanner|Spring Gala/, `${method} ${path}`);
    answers.add(page.path === SIGN_IN ? 'sign in' : page.status);
  }
  assert.deepEqual(await everything(), before);
  return [...answers];
}

const withCookie = (token) => visitor(url, new Map([['organizer', token]]));
const after = (change) => async (event) => {
  const organizer = await organizerOf(server, event.orgId);
  const { get, post } = withCookie(organizer.cookies.get('organizer'));
  await change({ ...event, organizer, id: (await findUser(db, organizer.email)).id });
  return { get, post };
};

const STRANGERS = {
  'no cookie': () => visitor(url),
  "a scanner's token": ({ main }) => withCookie(main.token),
  "a lead's token": ({ side }) => withCookie(side.token),
  "the organization's key": async ({ orgId }) => withCookie(await addKey(db, { orgId }, now())),
  "the token of an organizer's phone": async ({ orgId }) => {
    const { email } = await organizerOf(server, orgId);
    return withCookie(await mintToken(db, await findUser(db, email), now()));
  },
  'a signed-out organizer': after(({ organizer }) => organizer.post('/organize/sign-out')),
  'a removed organizer': after(({ id }) => shutOut(db, id, now())),
  'an inactive organization': after(({ orgId }) => setOrgActive(db, orgId, false)),
  'an expired sign-in': after(() => (clock.time += TOKEN_LIFETIME)),
};

for (const [name, makeCaller] of Object.entries(STRANGERS)) {
  test(`every route asks ${name} to sign in`, async () => {
    assert.ok(ROUTES.length > 50);
    const event = await night();
    assert.deepEqual(await tryRoutes(await makeCaller(event), event, ROUTES), ['sign in']);
  });
}

test('an organizer finds nothing of another organization, even under an event of their own', async () => {
  const [event, own] = [await night(), await night([], { name: 'Own' })];
  const organizer = await organizerOf(server, own.orgId);
  const naming = (pattern) => ROUTES.filter(({ path }) => pattern.test(path));
  assert.deepEqual(await tryRoutes(organizer, event, naming(/:/)), [404]);
  const within = naming(/:doorId|:userId|\/guest(\/|$)/);
  assert.deepEqual(await tryRoutes(organizer, event, within, { eventId: own.eventId }), [404]);
});

test('a form from any other site is refused', async () => {
  const event = await night();
  const organizer = await organizerOf(server, event.orgId);
  const forms = [...ROUTES, { method: 'POST', path: SIGN_IN }].filter(
    ({ method }) => method === 'POST',
  );
  for (const headers of [
    {},
    { origin: 'null' },
    { origin: 'https://elsewhere.example' },
    { origin: url, 'sec-fetch-site': 'same-site' },
  ]) {
    assert.deepEqual(await tryRoutes(organizer, event, forms, { headers }), [403]);
  }
});

test('only an organizer signs in, and wrong passwords count with those at the doors', async () => {
  const { orgId, lead } = await night();
  const signIn = (email, password) => visitor(url).post(SIGN_IN, { email, password });
  assert.equal((await signIn(lead.email, PASSWORD)).status, 403);
  const { email, cookies } = await organizerOf(server, orgId);
  assert.equal((await signIn(email, PASSWORD)).path, '/organize');
  assert.equal((await client(url, { token: cookies.get('organizer') }).sessions()).status, 401);

  const wrong = await signIn(email, 'not the password');
  assert.ok(wrong.html.includes(email) && !wrong.html.includes('not the password'));
  for (let guess = 1; guess < GUESS_LIMIT; guess++) await stranger.login(email, 'a wrong guess');
  assert.equal((await signIn(email, PASSWORD)).status, 429);
});

test('the cookie is out of reach of scripts, and pages load nothing from elsewhere', async () => {
  const { email } = await organizerOf(server, (await night()).orgId);
  const { headers } = await fetch(url + SIGN_IN, {
    method: 'POST',
    redirect: 'manual',
    headers: { origin: 'https://doors.example.org', 'sec-fetch-site': 'same-origin' },
    body: new URLSearchParams({ email, password: PASSWORD }),
  });
  assert.match(headers.get('set-cookie'), /Path=\/organize; HttpOnly; Secure; SameSite=Lax/);
  assert.match(headers.get('content-security-policy'), /^default-src 'none';script-src 'self';/);
  assert.equal(headers.get('cache-control'), 'no-store');
});

test('a link works once, replaces a forgotten password, and takes no account from elsewhere', async () => {
  const [{ orgId }, other] = [await night(), await night()];
  const first = await organizerOf(server, orgId);
  const link = await inviteOrganizer(db, { orgId }, now());
  const join = (email, path = link) =>
    visitor(url).post(path, { name: 'Olga', email, password: 'a new password' });
  assert.match((await join(other.lead.email)).text, /already has an account/);
  assert.equal((await join(first.email)).path, '/organize');
  assert.equal((await first.get('/organize')).path, SIGN_IN);
  assert.equal((await stranger.login(first.email, 'a new password')).status, 200);
  assert.equal((await join('second@example.com')).status, 410);

  const founding = await inviteOrganizer(db, { orgId: null }, now());
  assert.equal((await visitor(url).get(founding)).status, 410);
  const late = await inviteOrganizer(db, { orgId }, now() - 7 * 24 * HOUR);
  assert.equal((await visitor(url).get(late)).status, 410);
});

test("an organizer removes another but not themselves, and the other's links end", async () => {
  const { orgId } = await night();
  const [one, two] = [await organizerOf(server, orgId), await organizerOf(server, orgId)];
  const [link] = /http[^"]+join[^"]+/.exec((await two.post('/organize/organizers')).html);
  assert.equal((await visitor(url).get(link)).status, 200);
  const remove = async ({ email }) =>
    one.post(`/organize/organizers/${(await findUser(db, email)).id}/remove`);
  assert.match((await remove(one)).text, /cannot remove yourself/);
  assert.match((await remove(two)).text, /no longer an organizer/);
  assert.equal((await visitor(url).get(link)).status, 410);
});

test('an upload past the limit is refused before it is sent', async () => {
  const { orgId, eventId } = await night();
  const { cookies } = await organizerOf(server, orgId);
  const headers = {
    origin: url,
    cookie: `organizer=${cookies.get('organizer')}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': 2 * MAX_BYTES,
  };
  const sending = request(`${url}/organize/events/${eventId}/list`, { method: 'POST', headers });
  const reply = await new Promise((got) => sending.on('response', got).write('--x'));
  sending.destroy();
  assert.match(decodeURIComponent(reply.headers['set-cookie']), /larger\+than/);
});
