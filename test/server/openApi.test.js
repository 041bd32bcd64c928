import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createConfig, lintFromString } from '@redocly/openapi-core';
import Fastify from 'fastify';
import { setEvent } from '../../server/domain/events/events.js';
import { invite } from '../../server/domain/people/invitations.js';
import { ADA, BOB, iso, startApp } from './harness.js';
import { connectPlatform } from './platform.js';

const server = await startApp();
const { db, now, stranger } = server;
const description = (await stranger.call('GET', '/openapi.json')).body;
const { paths, components } = description;

/** A field that the description lacks is as wrong as one that the reply lacks. */
const closed = (schema) =>
  JSON.parse(JSON.stringify(schema), (_key, value) => {
    if (value?.$ref) return closed(components.schemas[value.$ref.split('/').at(-1)]);
    return value?.type === 'object' && value.properties
      ? { ...value, additionalProperties: false }
      : value;
  });

async function mismatchOf(schema, payload) {
  const options = { removeAdditional: false, coerceTypes: false };
  const checker = Fastify({ ajv: { customOptions: options } });
  checker.post('/', { schema: { body: closed(schema) } }, async () => ({}));
  return (await checker.inject({ method: 'POST', url: '/', payload })).json().message;
}

test('each call says what it does and which credential it takes', () => {
  const credentials = {};
  for (const [path, methods] of Object.entries(paths)) {
    for (const { summary, security } of Object.values(methods)) {
      assert.ok(summary, path);
      (credentials[Object.keys(security[0] ?? {})[0] ?? 'none'] ??= new Set()).add(
        path.split('/')[1],
      );
    }
  }
  assert.deepEqual(credentials, {
    none: new Set(['health', 'auth', 'erasures', 'scans']),
    token: new Set(['auth', 'me', 'sessions', 'scans']),
    key: new Set(['organizer']),
  });
});

test("Redocly's recommended rules find nothing but the lack of a licence", async () => {
  const config = await createConfig({ extends: ['recommended'] });
  const problems = await lintFromString({ source: JSON.stringify(description), config });
  assert.deepEqual(
    problems.map(({ severity, ruleId }) => [severity, ruleId]),
    [['warn', 'info-license']],
  );
});

test('every call has an id, and every body and reply a name', () => {
  for (const { operationId, requestBody, responses } of Object.values(paths).flatMap(
    Object.values,
  )) {
    assert.match(operationId, /^[a-z]\w+$/);
    for (const { content } of [requestBody ?? {}, ...Object.values(responses)]) {
      if (content) assert.ok(content['application/json'].schema.$ref, operationId);
    }
  }
});

test('real replies have the shapes that are described', async () => {
  const doors = {
    side: { admits: ['VIP'], checkpoint: 'Lounge', reentry: true },
    main: { exit: true },
  };
  const tickets = [
    { ...ADA, note: 'Table 1', validFrom: now() - 1, partySize: 2, order: 'A1' },
    BOB,
  ];
  const { orgId, eventId, sideDoor, main, side, lead } = await server.night(tickets, {
    doors,
    barcode: '{code}-x',
  });
  const platform = await connectPlatform(server, orgId);
  await setEvent(db, eventId, { daily: true });
  const { receipt } = (await main.validate(BOB.code)).body;
  const [secret] = await invite(db, { sessionIds: [sideDoor] }, now());
  const scan = side.scan(ADA.code);
  const event = '/organizer/events/{eventRef}';
  const door = `/events/${eventId}/sessions/${sideDoor}`;
  const replies = {
    'post /auth/login': await side.login(lead.email),
    'post /auth/invite/look': await stranger.call('POST', '/auth/invite/look', { invite: secret }),
    'post /auth/invite': await side.call('POST', '/auth/invite', {
      invite: secret,
      displayName: 'Al',
    }),
    'post /scans/validate': await side.validate(scan),
    'post /scans/batch': await side.batch(side.scan(ADA.code, { scannedAt: iso(now() - 1) })),
    'post /scans/receipts': await stranger.call('POST', '/scans/receipts', {
      scans: [{ receipt }],
    }),
    'post /erasures': await stranger.call('POST', '/erasures', { ids: [eventId] }),
    'get /sessions': await side.sessions(),
    'get /sessions/{id}/snapshot': await side.snapshot(),
    'get /sessions/{id}/changes': await side.call(
      'GET',
      `/sessions/${sideDoor}/changes?after=${eventId}.0.0&known=0`,
    ),
    'get /sessions/{id}/conflicts': await side.call('GET', `/sessions/${sideDoor}/conflicts`),
    'post /scans/{id}/undo': await side.call('POST', `/scans/${scan.scanId}/undo`, {}),
    [`put ${event}`]: await platform.put('/events/new', platform.gala),
    [`put ${event}/sessions/{sessionRef}`]: await platform.put(door, { doorLabel: 'Gate' }),
    [`put ${event}/sessions/{sessionRef}/staff/{email}`]: await platform.put(
      `${door}/staff/${lead.email}`,
      {},
    ),
    'put /organizer/staff/{email}': await platform.put(`/staff/${lead.email}`, {
      displayName: 'Lee',
    }),
    [`post ${event}/tickets`]: await platform.push(eventId, [BOB]),
    [`post ${event}/invitations`]: await platform.post(`/events/${eventId}/invitations`, {
      sessions: [sideDoor],
    }),
    'get /organizer/events': await platform.get('/events'),
    [`get ${event}`]: await platform.get(`/events/${eventId}`),
    [`get ${event}/tickets`]: await platform.get(`/events/${eventId}/tickets`),
    [`get ${event}/scans`]: await platform.scans(eventId),
  };
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, { responses }] of Object.entries(methods)) {
      if (!responses[200]) continue;
      const { status, body } = replies[`${method} ${path}`];
      const mismatch = await mismatchOf(responses[200].content['application/json'].schema, body);
      assert.deepEqual([status, mismatch], [200, undefined], path);
    }
  }
});
