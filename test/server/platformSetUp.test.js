import assert from 'node:assert/strict';
import { test } from 'node:test';
import { client, HOUR, iso, startApp } from './harness.js';
import { connectPlatform, readEverything } from './platform.js';

const server = await startApp();
const { db, url, now, stranger } = server;

const PASSWORD = 'tenor section';

function setUpCalls({ gala }, email) {
  return [
    ['/events/gala', { ...gala, venueLabel: 'Town Hall', barcode: '*c={code}&*' }],
    ['/events/gala/sessions/vip', { doorLabel: 'VIP door', admits: ['VIP'], checkpoint: 'Lounge' }],
    [`/staff/${email}`, { displayName: 'Kim', password: PASSWORD }],
    [`/events/gala/sessions/vip/staff/${email}`, { isLead: true }],
  ];
}

async function setUp(email) {
  const platform = await connectPlatform(server);
  const records = [];
  for (const [path, body] of setUpCalls(platform, email)) {
    const reply = await platform.put(path, body);
    assert.equal(reply.status, 200, JSON.stringify(reply.body));
    records.push(reply.body);
  }
  const { token } = (await stranger.login(email, PASSWORD)).body;
  return { platform, records, phone: client(url, { token, sessionId: records[1].id, now }) };
}

test('what a platform sets up under its own ids reaches the door', async () => {
  const { records, phone } = await setUp('one@example.com');
  const [{ id, isLead, session, event }] = (await phone.sessions()).body;
  assert.deepEqual([event.id, session.id, id], [records[0].id, records[1].id, records[3].id]);
  assert.deepEqual(
    [isLead, event.barcode, session.admits, session.checkpoint, session.opensAt],
    [true, '*c={code}&*', ['VIP'], 'Lounge', iso(now() - HOUR)],
  );
  assert.doesNotMatch(JSON.stringify(records), /password|scrypt|tenor/i);
});

test('repeating every write changes nothing, and signs nobody out', async () => {
  const { platform, records, phone } = await setUp('two@example.com');
  const before = await readEverything(db);
  const again = await Promise.all(
    setUpCalls(platform, 'TWO@example.com').map((call) => platform.put(...call)),
  );
  assert.deepEqual(
    again.map(({ body }) => body),
    records,
  );
  assert.deepEqual(await readEverything(db), before);
  assert.equal((await phone.sessions()).status, 200);

  await platform.put('/staff/two@example.com', { displayName: 'Kim', password: 'another one' });
  assert.equal((await phone.sessions()).status, 401);
});

test('the same new record sent ten times at once is made once', async () => {
  const platform = await connectPlatform(server);
  for (const [path, { password, ...body }] of setUpCalls(platform, 'three@example.com')) {
    const replies = await Promise.all(Array.from({ length: 10 }, () => platform.put(path, body)));
    assert.deepEqual([...new Set(replies.map(({ status }) => status))], [200]);
    assert.equal(new Set(replies.map((reply) => reply.body.id)).size, 1);
  }
  assert.equal((await stranger.login('three@example.com', PASSWORD)).status, 401);
});

test('our id names a record too; an absent field stays, and null clears', async () => {
  const { platform, records } = await setUp('four@example.com');
  const [event, session] = records;
  const path = `/events/${event.id}/sessions/${session.id}`;
  assert.deepEqual((await platform.put(`/events/${event.id}`, platform.gala)).body, event);
  assert.deepEqual((await platform.put(path, { doorLabel: 'Lounge' })).body, {
    ...session,
    doorLabel: 'Lounge',
  });
  const open = await platform.put(path, { doorLabel: 'Lounge', admits: null, checkpoint: null });
  assert.deepEqual([open.body.admits, open.body.checkpoint], [[], null]);
  const bare = await platform.put('/events/gala', { ...platform.gala, barcode: null });
  assert.deepEqual(bare.body, { ...event, barcode: null });
});

test('a reply can be sent back as it is', async () => {
  const { platform, records } = await setUp('seven@example.com');
  for (const [index, [path]] of setUpCalls(platform, 'seven@example.com').entries()) {
    assert.deepEqual((await platform.put(path, records[index])).body, records[index]);
  }
});

test('an assignment can be ended twice, and given back', async () => {
  const { platform, phone } = await setUp('five@example.com');
  const path = '/events/gala/sessions/vip/staff/five@example.com';
  assert.equal((await platform.remove(path)).status, 204);
  assert.equal((await platform.remove(path, '')).status, 204);
  assert.deepEqual((await phone.sessions()).body, []);
  await platform.put(path, {});
  assert.equal((await phone.sessions()).body[0].isLead, false);
});

test('long ids, and ids with slashes or spaces, work', async () => {
  const platform = await connectPlatform(server);
  for (const ref of ['gid://shop/Event/1 2', 'é'.repeat(200)]) {
    assert.equal(
      (await platform.put(`/events/${encodeURIComponent(ref)}`, platform.gala)).body.ref,
      ref,
    );
  }
});

test('a bad write says why, and changes nothing', async () => {
  const { platform } = await setUp('six@example.com');
  const { gala } = platform;
  const before = await readEverything(db);
  for (const [path, body, status, message] of [
    ['/events/gala', { name: 'Gala' }, 400, /startsAt/],
    ['/events/gala', { ...gala, endsAt: gala.startsAt }, 400, /end after it starts/],
    ['/events/gala', { ...gala, startsAt: '12/06/2040' }, 400, /not a time/],
    ['/events/gala', { ...gala, timezone: 'Mars/Olympus' }, 400, /not a time zone/],
    ['/events/gala', { ...gala, timezone: 'BST' }, 400, /Did you mean Europe\/London/],
    ['/events/gala', { ...gala, barcode: '(.*)' }, 400, /exactly one/],
    ['/events/gala', { ...gala, barcode: '\0{code}' }, 400, /one line/],
    ['/events/gala', { ...gala, name: 'Gala\u001b[2J' }, 400, /one line/],
    ['/events/a%00b', gala, 400, /An id is/],
    [`/events/${'x'.repeat(201)}`, gala, 400, /An id is/],
    ['/events/none/sessions/vip', { doorLabel: 'Gate' }, 404, /no such event/],
    ['/events/gala/sessions/%1b', { doorLabel: 'Gate' }, 400, /An id is/],
    ['/events/gala/sessions/new', { doorLabel: 'Gate', opensAt: '2099-01-01' }, 400, /close after/],
    ['/events/gala/sessions/new', { doorLabel: 'Gate', admits: ['V\0IP'] }, 400, /ticket type/],
    ['/events/gala/sessions/new', { doorLabel: 'Gate', checkpoint: '\ud800' }, 400, /checkpoint/],
    ['/events/gala', { ...gala, barCode: '*={code}' }, 400, /"barCode" is not one of .*barcode/],
    ['/events/gala/sessions/new', { doorLabel: 'Gate', admit: ['VIP'] }, 400, /"admit" is not/],
    ['/staff/six@example.com', { displayName: 'Kim', pasword: PASSWORD }, 400, /"pasword" is not/],
    ['/events/gala/sessions/vip/staff/six@example.com', { lead: true }, 400, /"lead" is not/],
    ['/staff/kim', { displayName: 'Kim' }, 400, /not an e-mail/],
    ['/staff/k%00@example.com', { displayName: 'Kim' }, 400, /not an e-mail/],
    ['/staff/six@example.com', { displayName: 'Kay', password: 'short' }, 400, /8 to 1024/],
    ['/events/gala/sessions/none/staff/six@example.com', {}, 404, /no such session/],
    ['/events/gala/sessions/vip/staff/none@example.com', {}, 404, /no such account/],
  ]) {
    const reply = await platform.put(path, body);
    assert.equal(reply.status, status, path);
    assert.match(reply.body.message, message);
  }
  assert.deepEqual(await readEverything(db), before);
});
