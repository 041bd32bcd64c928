import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatCursor, parseCursor } from '../../rules/cursor.js';
import { CODE_MAX_LENGTH, LABEL_MAX_LENGTH, NOTE_MAX_LENGTH } from '../../rules/limits.js';
import { createStorage } from '../../src/redux/services/storage.js';
import { migrateLists } from '../../src/redux/services/tickets/migrate.js';
import { createTicketList } from '../../src/redux/services/tickets/ticketList.js';
import { createMemoryDisk } from '../support/memoryDisk.js';
import { createVirtualTime } from '../support/virtualTime.js';

const EVENT = 'gala';
const takenAt = '2027-03-06T18:00:00.000Z';
const time = createVirtualTime(0);
const { signal } = new AbortController();

const cursorAt = (version) => formatCursor({ eventId: EVENT, version, stamp: 'a' });
const ticket = (n, version, more) => ({ code: `GUEST-${n}`, version, status: 'valid', ...more });
const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const bytesOf = ({ values }) => [...values.values()].reduce((sum, { length }) => sum + length, 0);

async function open(disk = createMemoryDisk()) {
  const ticketList = createTicketList({ storage: createStorage(disk), clock: time });
  await ticketList.load();
  ticketList.keepOnly([EVENT]);
  return { disk, ticketList, list: ticketList.of(EVENT) };
}

async function download(list, tickets, version = tickets.length) {
  await time.finish(list.takeSnapshot({ tickets, cursor: cursorAt(version), takenAt }, signal));
  return list.saveNow();
}

test('facts in any order leave the newest of each ticket, also after a restart', async () => {
  const facts = fc.array(fc.tuple(fc.nat(60), fc.nat(9)), { maxLength: 300, size: 'max' });
  await fc.assert(
    fc.asyncProperty(facts, async (heard) => {
      const { disk, list } = await open();
      const newest = new Map();
      for (const [n, version] of heard) {
        list.learn(ticket(n, version));
        newest.set(n, Math.max(version, newest.get(n) ?? 0));
        if (version === 0) await list.saveNow();
      }
      await list.saveNow();
      const { ticketList } = await open(disk);
      for (const [n, version] of newest) {
        assert.equal(ticketList.get(EVENT, `GUEST-${n}`).version, version);
      }
    }),
    { seed: 7, numRuns: 30 },
  );
});

test('whichever writes fail, the stored cursor is never ahead of the stored tickets', async () => {
  const steps = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 8, maxLength: 12 });
  const failing = fc.uniqueArray(fc.nat(40), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(steps, failing, async (sizes, failures) => {
      const { disk, list } = await open();
      const changes = times(500, (n) => ticket(n, n + 1));
      await download(list, changes);
      const states = [];
      const { setMany, removeMany } = disk;
      const keep = (write) => async (argument) => {
        const fails = failures.includes(states.length);
        if (!fails) await write(argument);
        states.push(new Map(disk.values));
        if (fails) throw new Error('The disk is full.');
      };
      Object.assign(disk, { setMany: keep(setMany), removeMany: keep(removeMany) });
      for (const size of sizes) {
        const from = changes.length;
        const tickets = times(size, (n) => ticket(((from + n) * 7) % 500, from + n + 1));
        changes.push(...tickets);
        list.advance({ tickets, cursor: cursorAt(changes.length), takenAt });
        await time.advance(2000);
      }
      for (const values of states) {
        const { contents } = (await open(createMemoryDisk(values))).list;
        const covered = changes.slice(0, parseCursor(contents.cursor).version);
        assert.ok(covered.every(({ code, version }) => contents.get(code).version >= version));
      }
    }),
    { seed: 7, numRuns: 10 },
  );
});

test('after many changes, one at a time, a list takes under twice its first room', async () => {
  const { disk, list } = await open();
  await download(
    list,
    times(2000, (n) => ticket(n, 10_000)),
  );
  const fresh = bytesOf(disk);
  for (let version = 10_001; version <= 18_000; version += 1) {
    list.advance({ tickets: [ticket(version % 900, version)], cursor: cursorAt(version), takenAt });
    await list.saveNow();
  }
  await time.advance(0);
  assert.ok(bytesOf(disk) < 2 * fresh, `${bytesOf(disk)} of ${fresh}`);
  assert.ok(disk.values.size < 100, `${disk.values.size} keys`);
  const { contents } = (await open(disk)).list;
  assert.deepEqual([contents.tickets.size, contents.get('GUEST-0').version], [2000, 18_000]);
});

test('the longest names and notes, at many checkpoints, fit the size of a stored value', async () => {
  const label = '𠮷'.repeat(LABEL_MAX_LENGTH);
  const log = times(12, () => ({ checkpoint: label, doorLabel: label, at: takenAt }));
  const longest = { holderName: label, ticketType: label, note: '𠮷'.repeat(NOTE_MAX_LENGTH) };
  const tickets = times(600, (n) => ({
    ...ticket(n, 1, n < 300 ? longest : { ...longest, log }),
    code: `${n}${'𠮷'.repeat(CODE_MAX_LENGTH - 3)}`,
  }));
  const { disk, list } = await open();
  assert.equal(await download(list, tickets), true);
  assert.deepEqual((await open(disk)).ticketList.get(EVENT, tickets[599].code), tickets[599]);
});

test('a list with a damaged page is dropped whole, to be fetched again', async () => {
  const { disk, list } = await open();
  await download(
    list,
    times(600, (n) => ticket(n, 1)),
  );
  disk.values.set(`list:${EVENT}:1`, '[{"code":');
  const { ticketList } = await open(disk);
  await time.advance(0);
  assert.deepEqual([ticketList.summaries(), [...disk.values.keys()]], [[], []]);
});

test('a list of format 1 serves, with what was learned, until any newer fact replaces it', async () => {
  const old = {
    'list:head': { id: 'x', eventId: EVENT, takenAt, count: 2 },
    'list:page:x:0': times(2, (n) => ({ code: `GUEST-${n}`, status: 'valid' })),
    [`list:change:${EVENT}|GUEST-1`]: { status: 'refunded' },
    [`list:change:${EVENT}|GUEST-9`]: { status: 'valid', checkedInAt: takenAt },
    'list:change:other|GUEST-0': { status: 'revoked' },
  };
  const disk = createMemoryDisk();
  await createStorage(disk).write(Object.entries(old));
  for (let run = 0; run < 2; run += 1) await migrateLists(createStorage(disk));
  const { ticketList, list } = await open(disk);
  const statuses = (held) => [0, 1, 9].map((n) => held.get(EVENT, `GUEST-${n}`)?.status);
  assert.deepEqual(statuses(ticketList), ['valid', 'refunded', 'valid']);
  assert.equal(ticketList.isOutdated(EVENT), true);

  await download(list, [ticket(0, 1, { status: 'void' }), ticket(1, 2)]);
  const reopened = (await open(disk)).ticketList;
  assert.deepEqual(statuses(reopened), ['void', 'valid', undefined]);
  assert.equal(reopened.isOutdated(EVENT), false);
});
