import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { oneAtATime } from '../../rules/oneAtATime.js';

test('calls during a run share the next one, which follows even a failure', async () => {
  const ends = [];
  const job = oneAtATime(() => new Promise((resolve, reject) => ends.push({ resolve, reject })));
  const first = job.run();
  await setImmediate();
  const later = [job.run(), job.run()];
  await setImmediate();
  assert.equal(ends.length, 1);

  ends[0].reject(new Error('failed'));
  await assert.rejects(first, /failed/);
  await setImmediate();
  ends[1].resolve('second');
  assert.deepEqual(
    [await Promise.all(later), ends.length, job.isBusy()],
    [['second', 'second'], 2, false],
  );
});
