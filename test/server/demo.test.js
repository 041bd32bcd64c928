import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { makeTempDir, removeDir, spawnListening } from '../support/server.js';
import { client } from './harness.js';

const folder = makeTempDir();
const demo = await spawnListening(['demo', '--port', '0', '--data', join(folder, 'real')], {
  env: { CHECKIN_DATA: join(folder, 'also-real'), TMPDIR: folder },
});
after(() => demo.stop().then(() => removeDir(folder)));

const { stdout } = demo.output;
const [, password] = /password (\S+)/.exec(stdout);
const signIns = await Promise.all(
  stdout
    .match(/\S+@\S+/g)
    .map(async (email) => (await client(demo.url).login(email, password)).body),
);

test('the demo prints sign-ins for a scanner, a lead and an inactive organizer', async () => {
  assert.match(demo.url, /^http:\/\/127\.0\.0\.1:/);
  const [scanner, lead, inactive] = signIns;
  for (const [signIn, isLead] of [
    [scanner, false],
    [lead, true],
  ]) {
    const { body } = await client(demo.url, signIn).sessions();
    assert.deepEqual(
      body.map((assignment) => [assignment.isLead, assignment.session.status]),
      Array(4).fill([isLead, 'open']),
    );
  }
  assert.equal(inactive.user.orgActive, false);
});

test('the note, the search and the VIP door are as the greeting says', async () => {
  const { token } = signIns[0];
  const { session } = (await client(demo.url, { token }).sessions()).body.at(-2);
  const vipDoor = client(demo.url, { token, sessionId: session.id });
  const { tickets } = (await vipDoor.snapshot()).body;
  const [, code, note] = /(\S+) +Admit, with the note "(.+)"/.exec(stdout);
  assert.equal(tickets.find((ticket) => ticket.code === code).note, note);
  assert.match(stdout, /type "zoe"/);
  assert.ok(tickets.some(({ holderName }) => holderName.startsWith('Zoë')));

  const [, vip, other] = /VIP door (\S+) gets in, and (\S+) is/.exec(stdout);
  assert.equal((await vipDoor.validate(other)).body.reason, 'wrong_door');
  const scan = vipDoor.scan(vip);
  assert.equal((await vipDoor.validate(scan)).body.outcome, 'admitted');
  await vipDoor.call('POST', `/scans/${scan.scanId}/undo`, {});
});

test('each sample barcode gets the verdict that is printed on it', async () => {
  const page = await (await fetch(/Sample barcodes: +(\S+)/.exec(stdout)[1])).text();
  const samples = [...page.matchAll(/<h3.*?>(.*?) <span>(.*?)<.*?<svg.*?<code>(.*?)</gs)];
  const { token } = signIns[0];
  const sessionId = (await client(demo.url, { token }).sessions()).body[0].session.id;

  const outcomes = new Set();
  for (const [, printed, , code] of samples) {
    const { outcome } = (await client(demo.url, { token, sessionId }).validate(code)).body;
    outcomes.add(`${printed}: ${outcome}`);
  }
  assert.deepEqual(
    [...outcomes],
    [
      'Admit: admitted',
      'How many?: admitted',
      'Duplicate: duplicate',
      'Refunded: refunded',
      'Revoked: revoked',
      'Wrong event: wrong_event',
      'Unknown ticket: unknown',
    ],
  );
  assert.deepEqual(
    [...new Set(samples.map((match) => match[2]))],
    ['QR code', 'Code 128', 'PDF417'],
  );
});

test('the demo touches no real data folder, and leaves nothing behind', async () => {
  assert.match(readdirSync(folder).join(), /^checkin-demo-\w+$/);
  assert.equal((await demo.stop('SIGINT')).status, 0);
  assert.deepEqual(readdirSync(folder), []);
});
