/** A ticket that is used again and again costs a door no more than a new one. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { firstWayIn } from '../../rules/entries.js';
import { partyAt } from '../../rules/verdict.js';
import { findTickets } from '../../server/db/tickets.js';
import { presentScope } from '../../server/domain/ledger/folding.js';
import { undoEntries } from '../../server/domain/checkIn/undo.js';
import { setTicket } from '../../server/domain/tickets/tickets.js';
import { ADA, BOB, iso, MINUTE, startApp } from './harness.js';

const { db, clock, now, night } = await startApp();

const bytesOf = ({ body }) => JSON.stringify(body).length;

async function uploadMany(phone, count, fields = () => ({})) {
  const start = now();
  clock.time += count;
  let reply;
  for (let done = 0; done < count; done += 50) {
    const scans = Array.from({ length: 50 }, (_, n) =>
      phone.scan(ADA.code, { scannedAt: iso(start + done + n), ...fields(done + n) }),
    );
    reply = await phone.call('POST', '/scans/batch', { scans });
  }
  return { start, reply };
}

for (const [kind, door] of Object.entries({ 're-entry': { reentry: true }, plain: {} })) {
  test(`with 1,000 entries at a ${kind} door, a scan and an upload stay small`, async () => {
    const { main, ticket } = await night([ADA, BOB], { doors: { main: door } });
    const { start, reply } = await uploadMany(main, 1000);
    const [used, fresh] = [await main.validate(ADA.code), await main.validate(BOB.code)];

    assert.ok(bytesOf(used) < 10 * bytesOf(fresh));
    assert.ok(bytesOf(reply) < 50 * 10 * bytesOf(fresh));
    assert.equal(used.body.listed.checkedInAt, iso(start));
    const waysIn = used.body.listed.log.reduce((sum, { folds }) => sum + (folds?.waysIn ?? 1), 0);
    assert.equal(waysIn, (await ticket(ADA.code)).entries.length);
    assert.equal(waysIn, door.reentry ? 1001 : 1000);
  });
}

test('folded entries give the figures of the whole record, whatever comes late or is changed', async () => {
  const step = fc.record({
    what: fc.constantFrom('in', 'in', 'in', 'out', 'out', 'late in', 'late out', 'undo', 'resize'),
    number: fc.integer({ min: 1, max: 5 }),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 50, maxLength: 50 }),
    async (steps) => {
      const doors = { side: { exit: true } };
      const { main, side, eventId, ticket } = await night([{ ...ADA, partySize: 5 }], { doors });
      for (const { what, number } of steps) {
        clock.time += MINUTE;
        const phone = what.endsWith('out') ? side : main;
        const { code } = ADA;
        const oldest = (await ticket(code)).entries[number];
        if (what === 'resize') await setTicket(db, { eventId, code, partySize: number }, now());
        else if (what === 'undo' && oldest)
          await undoEntries(db, { eventId, code, entryId: oldest.id }, now());
        else if (!what.startsWith('late'))
          await phone.validate(phone.scan(code, { people: number }));
        else
          await phone.upload(
            phone.scan(code, { people: number, scannedAt: iso(now() - 7.5 * number * MINUTE) }),
          );

        const [whole] = await findTickets(db, eventId, [code]);
        const [folded] = await findTickets(db, eventId, [code], { scope: presentScope({}, now()) });
        const figures = (one) => [
          one.version,
          partyAt(one, {}, now()).inside,
          firstWayIn(one.entries, '')?.id,
        ];
        assert.deepEqual(figures(folded), figures(whole));
        assert.ok(folded.entries.length <= 13);
      }
    },
  );
  await fc.assert(property, { seed: 28, numRuns: 8 });
});
