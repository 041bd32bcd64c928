import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { inTurn, QUEUE_LIMIT, QUEUE_PATIENCE } from '../../server/domain/people/hashQueue.js';
import { hashPassword } from '../../server/domain/people/passwords.js';
import { signIn } from '../../server/domain/people/signIn.js';
import { setPassword } from '../../server/domain/people/staff.js';
import { GUESS_LIMIT, GUESS_WINDOW } from '../../server/domain/people/throttle.js';
import { buildApp } from '../../server/http/app.js';
import { openTestDatabase, PASSWORD } from '../support/server.js';
import { client, HOUR, MINUTE, startApp } from './harness.js';

const { app, db, dir, url, clock, now, night, stranger } = await startApp();

async function signInAtOnce(count, email, password) {
  const replies = await Promise.all(
    Array.from({ length: count }, () => stranger.login(email, password)),
  );
  return replies.map(({ status }) => status).sort();
}

/** Keeps every hash waiting until the test ends, or calls what this gives. */
function blockQueue(t) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const lanes = Promise.all([1, 2, 3].map(() => inTurn(() => released)));
  t.after(() => (release(), lanes));
  return release;
}

/** By then the sign-ins that were begun have made their reads, and are in the queue. */
async function settle() {
  for (let turn = 0; turn < 50; turn++) await setImmediate(await db.get('SELECT 1'));
}

test('guesses sent at once cannot outrun the throttle, which holds one account only', async () => {
  const { scanner, lead } = await night();
  assert.deepEqual(await signInAtOnce(GUESS_LIMIT + 20, scanner.email, 'a wrong guess'), [
    ...Array(GUESS_LIMIT).fill(401),
    ...Array(20).fill(429),
  ]);
  const { status, headers, body } = await stranger.login(` ${scanner.email.toUpperCase()}`);
  assert.deepEqual([status, headers.get('retry-after')], [429, '300']);
  assert.match(body.message, /Try again in 5 min/);
  assert.equal((await stranger.login(lead.email)).status, 200);

  clock.time += GUESS_WINDOW;
  assert.equal((await stranger.login(scanner.email)).status, 200);
});

test('the throttle does not tell which accounts exist', async () => {
  const statuses = await signInAtOnce(GUESS_LIMIT + 1, 'stranger@example.com', 'a wrong guess');
  assert.deepEqual(statuses, [...Array(GUESS_LIMIT).fill(401), 429]);
});

test('many phones can sign in to one account at once', async () => {
  const { scanner } = await night();
  assert.deepEqual(await signInAtOnce(30, scanner.email), Array(30).fill(200));
});

test('servers that share a database share the count of guesses', async (t) => {
  const { scanner } = await night();
  const otherDb = await openTestDatabase(dir);
  const other = buildApp({ db: otherDb, now });
  t.after(() => other.close().then(otherDb.close));
  const phones = [stranger, client(await other.listen({ host: '127.0.0.1', port: 0 }))];

  const guess = (_, index) => phones[index % 2].login(scanner.email, 'a wrong guess');
  const replies = await Promise.all(Array.from({ length: 3 * GUESS_LIMIT }, guess));
  assert.equal(replies.filter(({ status }) => status === 401).length, GUESS_LIMIT);
  for (const phone of phones)
    assert.equal((await phone.login(scanner.email)).body.code, 'locked_out');
});

test('a step of the clock neither lengthens a lock-out nor brings an old one back', async () => {
  const { scanner } = await night();
  await signInAtOnce(GUESS_LIMIT, scanner.email, 'a wrong guess');
  clock.time -= HOUR;
  assert.equal((await stranger.login(scanner.email)).status, 200);
  clock.time += HOUR;
  assert.equal((await stranger.login(scanner.email)).status, 200);

  await signInAtOnce(GUESS_LIMIT, scanner.email, 'a wrong guess');
  clock.time += 2 * MINUTE;
  assert.match((await stranger.login(scanner.email)).body.message, /in 3 min/);
});

test('a new password ends a lock-out, and a sign-in that the old one had begun', async (t) => {
  const { scanner, lead } = await night();
  const passwordHash = await hashPassword('a new password');
  await signInAtOnce(GUESS_LIMIT, scanner.email, 'a wrong guess');
  await setPassword(db, scanner.id, passwordHash);
  assert.equal((await stranger.login(scanner.email, 'a new password')).status, 200);

  const release = blockQueue(t);
  const begun = signIn(db, { email: lead.email, password: PASSWORD }, now);
  await settle();
  await setPassword(db, lead.id, passwordHash);
  release();
  await assert.rejects(begun, /Wrong e-mail or password/);
});

test('a full queue says when to come back, and whoever leaves it makes room', async (t) => {
  const { scanner } = await night();
  const release = blockQueue(t);
  const waiting = Array.from({ length: QUEUE_LIMIT - 1 }, () => inTurn(async () => {}));
  const leaving = new AbortController();
  const arrived = once(app.server, 'request');
  const abandoned = fetch(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: scanner.email, password: PASSWORD }),
    signal: leaving.signal,
  });
  const [, response] = await arrived;
  await settle();

  const { status, headers, body } = await stranger.login(scanner.email);
  assert.deepEqual([status, body.code], [503, 'busy']);
  assert.match(body.message, new RegExp(`Try again in ${headers.get('retry-after')} seconds`));

  leaving.abort();
  await Promise.all([assert.rejects(abandoned), once(response, 'close')]);
  waiting.push(inTurn(async () => {}));
  release();
  await Promise.all(waiting);
  await settle();
  const tokens = await db.all('SELECT hash FROM tokens WHERE user_id = ?', scanner.id);
  assert.equal(tokens.length, 1, 'only the token that the night began with');
});

test('a sign-in whose turn does not come in time is answered, and never hashed', async (t) => {
  const release = blockQueue(t);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const hash = t.mock.fn();
  const late = inTurn(hash);
  t.mock.timers.tick(QUEUE_PATIENCE);
  t.mock.timers.reset();
  await assert.rejects(late, /Many people are signing in/);
  release();
  await inTurn(async () => {});
  assert.equal(hash.mock.callCount(), 0);
});
