import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { TOKEN_LIFETIME } from '../../rules/limits.js';
import { setOrgActive } from '../../server/domain/events/orgs.js';
import { hashPassword, verifyPassword } from '../../server/domain/people/passwords.js';
import { TOKENS_SPARED } from '../../server/domain/people/signIn.js';
import { mintToken, PASSWORD, SQLITE_ONLY } from '../support/server.js';
import { ADA, BOB, client, startApp } from './harness.js';

const { db, dir, url, clock, now, night, phone, stranger } = await startApp();

test('signing in gives a token and the user, whatever the case and spaces of the e-mail', async () => {
  const { scanner, orgId } = await night();
  const { body } = await stranger.login(`  ${scanner.email.toUpperCase()} `);
  assert.deepEqual(body.user, { ...scanner, orgId, orgActive: true });
  assert.equal((await client(url, body).sessions()).status, 200);
});

test('a wrong password, an unknown account and an inactive one are refused alike', async () => {
  const { scanner, inactive } = await night();
  for (const email of [scanner.email, 'nobody@example.com', inactive.email]) {
    const { status, body } = await stranger.login(email, 'not the password');
    assert.deepEqual(
      [status, body],
      [401, { message: 'Wrong e-mail or password', code: 'wrong_password' }],
    );
  }
});

test("an inactive organizer's staff learn so with the right password, and get no token", async () => {
  const { inactive } = await night();
  const { status, body } = await stranger.login(inactive.email);
  assert.deepEqual([status, body.token, body.user.orgActive], [200, null, false]);
});

test('a token lasts 14 days', async () => {
  const { scanner } = await night();
  const signedIn = client(url, (await stranger.login(scanner.email)).body);
  clock.time += TOKEN_LIFETIME - 1;
  assert.equal((await signedIn.sessions()).status, 200);
  clock.time += 1;
  assert.equal((await signedIn.sessions()).status, 401);
});

test('a clock that runs a year ahead for a while ends no token', async () => {
  const { main, scanner } = await night();
  clock.time += 26 * TOKEN_LIFETIME;
  assert.equal((await stranger.login(scanner.email)).status, 200);
  clock.time -= 26 * TOKEN_LIFETIME;
  assert.equal((await main.sessions()).status, 200);
});

test("an account's expired tokens do not pile up without end", async () => {
  const { scanner } = await night();
  const mint = (_, age) => mintToken(db, scanner, now() - TOKEN_LIFETIME - age - 1);
  await Promise.all(Array.from({ length: TOKENS_SPARED + 50 }, mint));
  await stranger.login(scanner.email);
  const tokens = await db.all('SELECT hash FROM tokens WHERE user_id = ?', scanner.id);
  assert.equal(tokens.length, TOKENS_SPARED + 1);
});

test('the data folder holds no token and no password', SQLITE_ONLY, async () => {
  const { scanner } = await night();
  const { token } = (await stranger.login(scanner.email)).body;
  const stored = Buffer.concat(readdirSync(dir).map((name) => readFileSync(join(dir, name))));
  assert.deepEqual(
    [scanner.email, token, PASSWORD].map((text) => stored.includes(text)),
    [true, false, false],
  );
});

test('a password is salted, and matches however its accents are encoded', async () => {
  const hashes = await Promise.all([1, 2].map(() => hashPassword('caf\u00e9 au lait')));
  assert.match(hashes[0], /^scrypt\$16384\$8\$5\$/);
  assert.notEqual(hashes[0], hashes[1]);
  assert.equal(await verifyPassword('cafe\u0301 au lait', hashes[0]), true);
});

test('signing out ends that token only, however the empty body is labelled', async () => {
  const { main, scanner } = await night();
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const other = await phone(scanner);
    const { status } = await other.call('POST', '/auth/logout', '', { 'content-type': type });
    assert.deepEqual([status, (await other.sessions()).status], [204, 401]);
  }
  assert.equal((await main.sessions()).status, 200);
});

test('deleting an account removes the person, and leaves tickets checked in', async () => {
  const { main, side, scanner, lead, orgId, ticket, scans } = await night();
  await main.validate(ADA.code);
  await side.validate(BOB.code);
  await setOrgActive(db, orgId, false);
  assert.equal((await main.call('DELETE', '/me')).status, 204);

  assert.equal((await stranger.login(scanner.email)).status, 401);
  for (const table of ['tokens', 'assignments']) {
    assert.deepEqual(await db.all(`SELECT * FROM ${table} WHERE user_id = ?`, scanner.id), []);
  }
  assert.deepEqual(
    (await scans()).map(({ userId, deviceId }) => [userId, deviceId]),
    [
      [lead.id, 'phone-1'],
      [null, null],
    ],
  );
  assert.equal((await ticket(ADA.code)).checkedInAt, now());
});

test("a deleted account's other phone is told so, even after its token's time, and no other is", async () => {
  const { main, side, scanner } = await night();
  const [second, signedOut] = [await phone(scanner), await phone(scanner)];
  await signedOut.call('POST', '/auth/logout');
  await main.call('DELETE', '/me');
  clock.time += TOKEN_LIFETIME;
  const replies = await Promise.all([second, signedOut, side].map((door) => door.sessions()));
  assert.deepEqual(
    replies.map(({ status, body }) => `${status} ${body.code}`),
    ['401 account_deleted', '401 signed_out', '401 signed_out'],
  );
});
