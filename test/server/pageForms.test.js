import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { formatPhoneReport, PHONE_HEADER } from '../../rules/headers.js';
import { findEvent } from '../../server/db/events.js';
import { findSession } from '../../server/db/sessions.js';
import { importTickets } from '../../server/domain/tickets/importing.js';
import { startLittlePretix, TOKEN } from '../platforms/standIns.js';
import { runCheckin } from '../support/command.js';
import { makeTempDir, PASSWORD, removeDir, spawnListening } from '../support/server.js';
import { ADA, BOB, client, HOUR, startApp } from './harness.js';
import { organizerOf, visitor } from './pageVisitor.js';

const server = await startApp();
const { db, url, clock, now, stranger } = server;

async function night(...options) {
  const event = await server.night(...options);
  const base = `/organize/events/${event.eventId}`;
  const at = (action, code = ADA.code) => `${base}/guest${action}?${new URLSearchParams({ code })}`;
  return { ...event, ...(await organizerOf(server, event.orgId)), base, at };
}
const outcomeAt = async (door, code) => (await door.validate(code)).body.outcome;

test('a refused form keeps what was typed, and has its error beside the field', async () => {
  const { post } = await night();
  const { status, html } = await post('/organize/new-event', {
    ...{ name: '"><b>Fair', timezone: 'Europe/Berlin', daily: 'on' },
    ...{ starts: '2031-03-30T02:30', ends: '2031-03-30T09:00' },
  });
  assert.equal(status, 400);
  assert.match(html, /value="&quot;&gt;&lt;b&gt;Fair"/);
  assert.match(html, /id="starts-error">.*clocks go forward/);
  assert.match(html, /name="daily"[^>]* checked/);
  assert.match(html, /value="Europe\/Berlin" selected/);
});

test("a door gives the command's warnings, and is kept open longer", async () => {
  const { post, base, main, mainDoor, closesAt } = await night();
  const lounge = await post(`${base}/new-door`, { name: 'Lounge', admits: 'VPI\r\n' });
  assert.match(lounge.text, /No ticket of Spring Gala has the type "VPI"/);
  await post(`${base}/doors/${mainDoor}/longer`);
  assert.equal((await findSession(db, mainDoor)).closesAt, closesAt + HOUR);
  clock.time += 1000;
  await post(`${base}/doors/${mainDoor}/close`);
  assert.equal(await outcomeAt(main, ADA.code), 'session_closed');
  await post(`${base}/doors/${mainDoor}/longer`);
  assert.equal(await outcomeAt(main, ADA.code), 'admitted');
});

test('a guest is paid for, changed, undone, reissued and erased, and the door follows', async () => {
  const { get, post, at, main, ticket } = await night([{ ...ADA, status: 'unpaid' }]);
  assert.notEqual(await outcomeAt(main, ADA.code), 'admitted');
  assert.match((await post(at('/paid'), { search: 'ada' })).text, /Ada Lovelace is marked paid/);
  assert.equal(await outcomeAt(main, ADA.code), 'admitted');

  const [, undo] = /href="([^"]*undo[^"]*)"/.exec((await get(at(''))).html);
  await post(undo.replace('&amp;', '&'));
  assert.equal((await ticket(ADA.code)).entries.length, 0);
  const saved = await post(at(''), { name: '<i>Ada', seats: 3, type: 'VIP', note: 'Table 2' });
  assert.doesNotMatch(saved.html, /<i>/);
  const { holderName, partySize, note } = await ticket(ADA.code);
  assert.deepEqual([holderName, partySize, note], ['<i>Ada', 3, 'Table 2']);

  const code = new URL((await post(at('/reissue'))).path, url).searchParams.get('code');
  assert.match((await post(at('/paid'))).text, /Nothing was changed.*Replaced/);
  assert.equal((await main.validate(ADA.code)).body.reason, 'replaced');
  await post(at('/erase', code));
  assert.equal((await ticket(code)).holderName, '');
  await post(at('/cancel', code));
  assert.equal((await ticket(code)).status, 'void');
});

test('a list changes nothing until it is applied, and only as its preview said', async () => {
  const { upload, step, get, base, tickets } = await night([]);
  const file = 'Name,Email,Code\nAnn Ash,ann@example.org,CODE-ANN\n';
  const stale = await upload(base, `${file}Bo Birch,bo@example.org,CODE-BO\n`);
  const preview = await upload(base, file);
  assert.match(preview.text, /What will change.*Ann Ash/);
  assert.match((await step(stale, 'apply')).text, /out of date/);
  assert.deepEqual(await tickets(), []);

  const applied = await step(preview, 'apply');
  assert.deepEqual(
    (await tickets()).map(({ code }) => code),
    ['CODE-ANN'],
  );
  const archive = unzipSync((await step(applied, 'mail-merge')).bytes);
  assert.ok(Object.keys(archive).some((name) => name.endsWith('.png')));
  assert.match((await upload(base, '')).html, /role="alert">guests.csv: /);
  assert.match((await get(`${base}/list`)).text, /Upload the list/);
});

test('rows with no code among rows with one can be given codes, which they keep', async () => {
  const { upload, step, base, tickets } = await night([]);
  const file = 'Name,Code\nAnn Ash,CODE-ANN\nBo Birch,\nCy Cedar,\n';
  const offer = /Give these rows new codes/;
  const partial = await upload(base, file);
  assert.match(partial.text, /Would add 1.*row 3, row 4/);
  assert.match(partial.text, offer);
  const preview = await step(await step(partial, 'make-codes'), 'columns');
  assert.doesNotMatch(preview.text, offer);
  await step(preview, 'apply');

  const codes = Object.fromEntries((await tickets()).map((one) => [one.holderName, one.code]));
  assert.deepEqual(Object.keys(codes).sort(), ['Ann Ash', 'Bo Birch', 'Cy Cedar']);
  assert.equal(codes['Ann Ash'], 'CODE-ANN');
  assert.match((await upload(base, file)).text, /Would add 0, change 0, leave 3, skip 0/);
});

test('a mail merge has the codes of now, and undoes no later import', async () => {
  const { upload, step, get, post, at, base, eventId, tickets } = await night([]);
  const preview = await step(await upload(base, 'Name,Seats\nAnn Ash,2\n'), 'columns');
  const applied = await step(preview, 'apply');
  const [{ code: lost }] = await tickets();
  const merge = async () => step(await get(`${base}/list`), 'mail-merge');
  const paths = ({ bytes }) => Object.keys(unzipSync(bytes)).join();
  assert.ok(paths(await step(applied, 'mail-merge')).includes(lost));
  await post(at('/reissue', lost));
  const { code } = (await tickets()).find(({ status }) => status === 'valid');
  assert.ok(paths(await merge()).includes(code));

  await importTickets(db, await findEvent(db, eventId), Buffer.from('Name,Seats\nAnn Ash,5\n'));
  assert.match((await merge()).text, /What will change/);
  assert.equal((await tickets()).find((ticket) => ticket.code === code).partySize, 5);
});

test('only what has changed is printed again', async () => {
  const { post, at, base } = await night([ADA, BOB]);
  const printed = async (fields) => (await post(`${base}/tickets`, fields)).text.match(/Ada|Bob/g);
  assert.deepEqual(await printed({ which: 'all' }), ['Ada', 'Bob']);
  await post(at(''), { name: ADA.holderName, seats: 2, type: 'VIP' });
  assert.deepEqual(await printed({ which: 'changed' }), ['Ada']);
  assert.deepEqual(await printed({ code: BOB.code }), ['Bob']);
});

test('a volunteer is invited, seen with their unsent scans, given all events and shut out', async () => {
  const { get, post, base, mainDoor } = await night();
  const proxied = { origin: 'https://doors.example.org', 'sec-fetch-site': 'same-origin' };
  const slips = await post(
    `${base}/volunteers`,
    { doors: mainDoor, count: 2, as: 'slips' },
    proxied,
  );
  const [first, second] = slips.text.match(/(?<=https:\/\/doors.example.org\/#invite=)\S+/g);
  const accept = (invite) => stranger.call('POST', '/auth/invite', { invite, displayName: 'Vera' });
  const { token, user } = (await accept(first)).body;
  const phone = client(url, { token, now });
  await phone.call('GET', '/sessions', undefined, {
    [PHONE_HEADER]: formatPhoneReport({ deviceId: 'phone-7', unsent: 3 }),
  });

  await post(`${base}/volunteers/${user.id}/all-events`);
  assert.match((await get(`${base}/volunteers`)).text, /Vera All events .* 3 unsent scans/);
  assert.match((await get(`${base}/delete`)).text, /still hold 3 unsent scans/);
  assert.equal((await phone.sessions()).body.length, 2);
  await post(`${base}/volunteers/${user.id}/shut-out`);
  assert.equal((await phone.sessions()).status, 401);
  await post(`${base}/invitations/${mainDoor}/cancel`);
  assert.equal((await accept(second)).body.code, 'invite_ended');
});

test("on a hall's network, slips lead to the laptop even if the page is open on localhost", async () => {
  const doors = { known: () => 'https://192.168.1.20:8443', fingerprint: () => 'AB:CD' };
  const hall = await startApp({ doors });
  const { orgId, eventId, mainDoor } = await hall.night();
  const { post } = await organizerOf(hall, orgId);
  const form = { doors: mainDoor, count: 1, as: 'slips', language: 'de' };
  const { html, text } = await post(`/organize/events/${eventId}/volunteers`, form);
  assert.match(text, /192.168.1.20:8443\/trust.*AB:CD.*192.168.1.20:8443\/#invite=/);
  assert.match(html, /<html lang="de/);
});

test('attendance names who came and who is inside, with conflicts and exports', async () => {
  const { get, base, main, side } = await night(undefined, { doors: { side: { exit: true } } });
  for (const [door, { code }] of [
    [main, ADA],
    [main, BOB],
    [side, BOB],
  ]) {
    clock.time += 5000;
    await door.validate(code);
  }
  await main.upload(main.scan(ADA.code, { deviceId: 'another' }));
  const names = async (list) =>
    /<tbody>.*<\/tbody>/s
      .exec((await get(`${base}/attendance?list=${list}`)).html)[0]
      .match(/Ada|Bob|Cy/g);
  assert.deepEqual(await Promise.all(['came', 'inside', 'missing'].map(names)), [
    ['Ada', 'Bob'],
    ['Ada'],
    ['Cy'],
  ]);
  assert.match(
    (await get(`${base}/attendance`)).text,
    /Open conflicts Ada Lovelace Let in, but the ticket had been used/,
  );
  const file = await get(`${base}/exports/scans.csv`);
  assert.match(file.headers.get('content-disposition'), /Spring-Gala-scans.csv$/);
  assert.match(file.html, /TICKET-BOB/);
});

test("serve's first link makes the organization, and invitations use the given address", async (t) => {
  const dir = makeTempDir();
  const served = await spawnListening([
    'serve',
    '--port',
    '0',
    '--data',
    dir,
    '--url',
    'doors.example.org',
  ]);
  t.after(() => served.stop().then(() => removeDir(dir)));
  const { stdout } = served.output;
  assert.match(stdout, /doors: +https:\/\/doors.example.org\n.*page: +https:\S+\/organize\n/);
  const { post } = visitor(served.url);
  const person = { orgName: 'Choir', name: 'Olga', email: 'olga@example.org', password: PASSWORD };
  await post(/\/organize\/join\S+/.exec(stdout)[0], person);
  const times = { starts: '2099-01-01T19:00', ends: '2099-01-01T22:00', timezone: 'UTC' };
  const { path } = await post('/organize/new-event', { name: 'Carols', ...times });
  const { text } = await post(`${path}/volunteers`, { allEvents: 'on', count: 1 });
  assert.match(text, /https:\/\/doors.example.org\/#invite=/);
  assert.match(
    (await post(`${path}/copy`, { name: 'Again', starts: '2099-02-01T19:00' })).text,
    /Again.*Main door/,
  );

  const invited = await runCheckin(['--data', dir, 'invite', '--organizer', '--url', served.url]);
  assert.match((await visitor(served.url).get(invited.stdout.trim())).text, /Organize for Choir/);
});

test('a connected event shows its connection, and leaves its tickets to the platform', async (t) => {
  const platform = await startLittlePretix(t, { size: 2 });
  const { orgId, get, post } = await night([]);
  const connecting = ['connect', ...platform.args.slice(0, 2), '--org', orgId, '--token-stdin'];
  const { stdout, stderr } = await runCheckin(['--data', server.dir, ...connecting], {
    input: TOKEN,
  });
  const base = `/organize/events/${stdout.trim()}`;
  const { text } = await get(base);
  assert.match(text, /Connected to pretix/, stderr);
  assert.doesNotMatch(text, /Upload|Tickets/);
  assert.doesNotMatch((await get(`${base}/guest?code=secret-0`)).text, /Save guest|Reissue/);
  for (const path of [
    '/guest/cancel',
    '/guest/reissue',
    '/guest',
    '/walk-in',
    '/list',
    '/tickets',
  ]) {
    assert.match((await post(`${base}${path}?code=secret-0`)).text, /kept in pretix/, path);
  }
});
