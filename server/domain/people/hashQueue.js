import { randomInt } from 'node:crypto';
import PQueue from 'p-queue';
import { Refusal } from '../../refusal.js';

export const QUEUE_LIMIT = 256;
/** A phone gives up on a sign-in after 10 s, and must hear before then when to come back. */
export const QUEUE_PATIENCE = 7000;

/** Three of Node's four worker threads, so that a rush of sign-ins leaves one to compress snapshots. */
const hashing = new PQueue({ concurrency: 3 });

/** Passwords that platforms set wait here, so that they never fill the sign-ins' queue or all their threads. */
const settingUp = new PQueue({ concurrency: 2 });

/**
 * Hashes a sign-in's password when its turn comes.
 * @template T
 * @param {() => Promise<T>} hash
 * @param {AbortSignal} [left] Whoever leaves gives up their place.
 */
export const inTurn = (hash, left) => waitIn(hashing, hash, left);

/**
 * Hashes a platform's password when no sign-in is waiting.
 * @template T
 * @param {() => Promise<T>} hash
 */
export const afterSignIns = (hash) => waitIn(settingUp, () => hashing.add(hash, { priority: -1 }));

/**
 * Refuses as `busy` if the queue is full or too slow.
 * @template T
 * @param {PQueue} queue
 * @param {() => Promise<T>} hash Once begun it is seen through, since it cannot be stopped.
 * @param {AbortSignal} [left]
 * @returns {Promise<T>}
 */
async function waitIn(queue, hash, left) {
  if (queue.size >= QUEUE_LIMIT || left?.aborted) throw busy();
  const place = new AbortController();
  const giveUp = () => place.abort(busy());
  const timer = setTimeout(giveUp, QUEUE_PATIENCE);
  left?.addEventListener('abort', giveUp);
  function begin() {
    clearTimeout(timer);
    left?.removeEventListener('abort', giveUp);
    return hash();
  }
  return queue.add(begin, { signal: place.signal }).finally(() => clearTimeout(timer));
}

/** The waits differ, so that those who were turned away together do not come back together. */
function busy() {
  const retryAfter = randomInt(2, 6);
  const message = `Many people are signing in just now. Try again in ${retryAfter} seconds.`;
  return new Refusal('unavailable', message, { code: 'busy', retryAfter });
}
