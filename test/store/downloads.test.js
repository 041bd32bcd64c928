import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SERVER_TIME_HEADER } from '../../rules/headers.js';
import { createApi } from '../../src/redux/services/api.js';
import { createServerClock } from '../../src/redux/services/clock.js';
import { createVirtualTime } from '../support/virtualTime.js';

const takenAt = '2027-03-06T18:00:00.000Z';
const BODY = JSON.stringify({ takenAt, cursor: 'gala.1.a', tickets: [] });

/** Downloads a list as Android delivers one: the text grows, and the count of bytes stays at 0. */
async function download(gaps, signal = new AbortController().signal) {
  const time = createVirtualTime(0);
  const clock = { wall: time.now, monotonic: time.now, after: time.after };
  const progress = [];
  async function adapter(config) {
    const target = { responseText: '' };
    for (const gap of gaps) {
      await time.sleep(gap);
      config.signal.throwIfAborted();
      target.responseText += ' '.repeat(1000);
      config.onDownloadProgress({ loaded: 0, event: { target } });
    }
    return { status: 200, headers: { [SERVER_TIME_HEADER]: takenAt }, data: BODY };
  }
  const services = { clock, serverClock: createServerClock(clock), seenCursors: () => [], adapter };
  const api = createApi({
    server: 'https://door.test',
    newId: () => 'id',
    report: () => null,
    ...services,
  });
  const onProgress = (bytes) => progress.push(bytes);
  return { reply: await time.finish(api.snapshot('door', { signal, onProgress })), progress };
}

test('a download shows its progress on Android, and may take longer than a stall', async () => {
  const { reply, progress } = await download([15_000, 15_000, 15_000]);
  assert.deepEqual([reply.ok, progress], [true, [1000, 2000, 3000]]);
});

test('a download that stalls is given up', async () => {
  assert.equal((await download([1000, 21_000])).reply.cause, 'timeout');
});

test('a call that was given up before it began is not made', async () => {
  const { reply, progress } = await download([1000], AbortSignal.abort());
  assert.deepEqual([reply.ok, progress], [false, []]);
});
