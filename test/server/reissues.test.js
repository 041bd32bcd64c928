/** What a platform may say of a ticket beyond its details: its own entries, and a new code. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyTickets } from '../../server/domain/tickets/ticketSource.js';
import { ADA, MINUTE, startApp } from './harness.js';

const { db, clock, now, night } = await startApp();
const push = ({ eventId }, ...tickets) =>
  applyTickets(db, eventId, tickets, { source: 'platform', now });
const outcome = async (door, code) => (await door.validate(code)).body.outcome;

test("a platform's entry is taken once, at its checkpoint, and stays undone", async () => {
  const event = await night([ADA], { doors: { side: { checkpoint: 'Sunday' } } });
  const entry = { id: 'theirs-1', checkpoint: 'sunday', at: now() - MINUTE };
  for (const changed of [1, 0]) {
    assert.equal((await push(event, { code: ADA.code, entries: [entry] })).changed, changed);
  }
  assert.deepEqual(
    [await outcome(event.side, ADA.code), await outcome(event.main, ADA.code)],
    ['duplicate', 'admitted'],
  );
  for (const isUndone of [true, false])
    await push(event, { code: ADA.code, entries: [{ ...entry, isUndone }] });
  assert.equal(await outcome(event.side, ADA.code), 'admitted');
});

test("a new code takes the ticket's entries over, also those that arrive late for the old one", async () => {
  const event = await night([]);
  const { main, side } = event;
  await push(event, { ref: '1', code: 'FIRST-1' }, { ref: '2', code: 'FIRST-2' });
  const online = main.scan('FIRST-1');
  await main.validate(online);
  const offline = side.scan('FIRST-2');
  clock.time += MINUTE;
  await push(event, { ref: '1', code: 'SECOND-1' }, { ref: '2', code: 'SECOND-2' });
  await side.upload(offline);
  const codes = ['FIRST-1', 'SECOND-1', 'FIRST-2', 'SECOND-2'];
  assert.deepEqual(await Promise.all(codes.map((code) => outcome(main, code))), [
    'revoked',
    'duplicate',
    'revoked',
    'duplicate',
  ]);
  await main.undo(online);
  await push(event, { ref: '1', code: 'FIRST-1' });
  assert.deepEqual(
    [await outcome(main, 'SECOND-1'), await outcome(main, 'FIRST-1')],
    ['revoked', 'admitted'],
  );
});
