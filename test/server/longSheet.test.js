import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCheckin } from '../support/command.js';
import { makeTempDir, openTestDatabase, removeDir, seedEvent } from '../support/server.js';

test('a long sheet says how far it is', async (t) => {
  const dir = makeTempDir();
  t.after(() => removeDir(dir));
  const db = await openTestDatabase(dir);
  const tickets = Array.from({ length: 5001 }, (_, n) => ({ code: `LONG-${1000 + n}` }));
  const { eventId } = await seedEvent(db, { tickets });
  await db.close();
  const command = ['--data', dir, 'ticket', 'sheet', eventId, join(dir, 'tickets.html')];
  const { stdout, stderr } = await runCheckin(command);
  assert.equal(stderr, 'Drew 5,000 of 5,001\n');
  assert.match(stdout, /^Wrote 5,001 tickets/);
});
