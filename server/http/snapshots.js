import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { createGzip } from 'node:zlib';
import { listTickets } from '../db/tickets.js';
import { isoTime, isoTimeOrNull } from './wire.js';

const PAGE_SIZE = 1000;

/** @typedef {import('./app.js').Context} Context */

/**
 * Makes a function that gives an event's snapshot as gzipped JSON.
 *
 * A request shares only a build that has yet to start: one under way may already have passed a
 * ticket that changed since. So any number of doors cost at most two builds, and none is stale.
 * @param {Context} context
 */
export function createSnapshots(context) {
  /** @type {Map<string, {snapshot: Promise<Buffer>, started: boolean}>} */
  const latestBuild = new Map();

  return (/** @type {string} */ eventId) => {
    const previous = latestBuild.get(eventId);
    if (previous && !previous.started) return previous.snapshot;

    const start = async () => {
      build.started = true;
      try {
        return await compress(snapshotJson(context, eventId));
      } finally {
        if (latestBuild.get(eventId) === build) latestBuild.delete(eventId);
      }
    };
    /** @type {{snapshot: Promise<Buffer>, started: boolean}} */
    const build = {
      snapshot: (previous?.snapshot ?? setImmediate()).then(start, start),
      started: false,
    };
    latestBuild.set(eventId, build);
    return build.snapshot;
  };
}

/**
 * @param {Context} context
 * @param {string} eventId
 */
async function* snapshotJson({ db, now }, eventId) {
  yield `{"takenAt":"${isoTime(now())}","tickets":[`;
  let afterCode = '';
  for (;;) {
    const page = await listTickets(db, eventId, { afterCode, limit: PAGE_SIZE });
    if (page.length === 0) break;
    const tickets = page.map((row) => ({ ...row, checkedInAt: isoTimeOrNull(row.checkedInAt) }));
    yield (afterCode ? ',' : '') + JSON.stringify(tickets).slice(1, -1);
    afterCode = page[page.length - 1].code;
    // Scans are answered between pages.
    await setImmediate();
  }
  yield ']}';
}

/** @param {AsyncIterable<string>} text */
async function compress(text) {
  /** @type {Buffer[]} */
  const chunks = [];
  await pipeline(text, createGzip({ chunkSize: 128 * 1024 }), async (gzipped) => {
    for await (const chunk of gzipped) chunks.push(chunk);
  });
  return Buffer.concat(chunks);
}
