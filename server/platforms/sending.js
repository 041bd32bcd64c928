/**
 * Sends the doors' entries and undos to the platform, in the order of their versions. The entries are the
 * outbox, so a restore sets their cursor back with them. An entry's id is the platform's nonce, so sending it
 * twice is harmless.
 */
import {
  deleteProblem,
  findLinkedTickets,
  findProblems,
  listDueEntries,
  listUnsentEntries,
  saveProblems,
} from '../db/platformRecords.js';
import { updateLinkedEvent } from '../db/platforms.js';
import { findHead } from '../db/versions.js';
import { PlatformFailure } from './client.js';

/** @import {LinkedEntry, Problem} from '../db/platformRecords.js' */
/** @import {Link, PlatformTicket, Writing} from './adapters.js' */

const ENTRIES_A_PAGE = 50;
const TRIES = 3;
const FIRST_RETRY = 60_000;
const LONGEST_RETRY = 60 * FIRST_RETRY;
/** These answers are about the token or its allowance, so every entry would get them. */
const NOT_THE_ENTRY = [401, 403, 429];

/**
 * @param {import('../db/connection.js').Database} db
 * @param {object} exchange
 * @param {import('../db/platforms.js').LinkedEvent} exchange.event
 * @param {import('./adapters.js').Adapter} exchange.adapter
 * @param {Link} exchange.link
 * @param {import('./exchange.js').Save} exchange.save
 * @param {(tickets: PlatformTicket[], written: number) => Promise<void>} exchange.take
 * @param {{sent: number, refused: number}} exchange.done Counted up here.
 * @param {() => number} exchange.now
 * @param {() => boolean} exchange.isOutOfTime
 */
export async function sendEntries(db, exchange) {
  const { event, adapter, link, save, take, done, now, isOutOfTime } = exchange;
  const { eventId } = event;
  const { writing } = adapter;

  for (;;) {
    const head = await findHead(db, eventId);
    const page = { after: event.written, limit: ENTRIES_A_PAGE };
    const entries = writing ? await listUnsentEntries(db, eventId, page) : [];
    if (entries.length === 0) {
      if (head && head.version > event.written) await saveWritten(head.version);
      break;
    }
    for (const entry of entries) {
      await sendEntry(entry, entry.version);
      if (isOutOfTime()) return;
    }
  }
  for (const entry of await listDueEntries(db, eventId, now())) {
    await sendEntry(entry, event.written);
    if (isOutOfTime()) return;
  }

  /**
   * @param {number} written
   * @param {(tx: import('../db/connection.js').Transaction) => Promise<void>} [alongside]
   */
  async function saveWritten(written, alongside) {
    await save({}, async (tx) => {
      await updateLinkedEvent(tx, eventId, { written });
      await alongside?.(tx);
    });
    event.written = written;
  }

  /**
   * @param {LinkedEntry} entry
   * @param {number} written How far the entries have gone, once this one has.
   */
  async function sendEntry(entry, written) {
    const { id, ref } = entry;
    const kind = entry.undoneAt === null ? 'entry' : 'undo';
    const { places } = event.setUp;
    const list = Object.keys(places).find((one) => places[one].checkpoint === entry.checkpoint);
    const earlier = (await findProblems(db, eventId, [id])).get(id);
    // An entry that was set aside may have arrived all the same.
    const neverArrived = !ref || !list || earlier?.retryAt === null;

    /** @type {Pick<Problem, 'reason' | 'failures' | 'retryAt'> | null} */
    let problem = null;
    if (kind === 'entry' || !neverArrived) {
      if (entry.formerRef) problem = { reason: 'its code had been replaced' };
      else if (!ref) problem = { reason: `the ticket is not from ${adapter.title}` };
      else if (!list) problem = { reason: 'the checkpoint has no check-in list' };
      else problem = await deliver({ ...entry, ref }, list, written, earlier?.failures);
      done[problem ? 'refused' : 'sent']++;
    }
    await saveWritten(written, async (tx) => {
      if (problem)
        await saveProblems(tx, [{ eventId, id, ref: ref ?? entry.formerRef, kind, ...problem }]);
      else if (earlier) await deleteProblem(tx, eventId, id);
    });
  }

  /**
   * An entry that keeps failing, while the platform answers otherwise, is set aside for later.
   * @param {LinkedEntry & {ref: string}} entry
   * @param {string} list
   * @param {number} written
   * @param {number} [failures] How many times it has been set aside before.
   */
  async function deliver(entry, list, written, failures = 0) {
    const { send, readPassages } = /** @type {Writing} */ (writing);
    const { ref } = entry;
    let answer;
    for (let tries = 1; !answer; tries++) {
      try {
        answer = await send(link, entry, list);
      } catch (error) {
        if (!(error instanceof PlatformFailure) || NOT_THE_ENTRY.includes(error.status ?? 0))
          throw error;
        if (tries < TRIES && failures === 0) continue;
        // If the whole platform is failing, so does this call, and the entry keeps its place.
        await readPassages(link, ref);
        const how = error.status ? `with status ${error.status}` : 'with no clear answer';
        return {
          reason: `${adapter.title} keeps failing on it ${how}, so it is set aside and tried again later`,
          failures: failures + 1,
          retryAt: now() + Math.min(FIRST_RETRY * 2 ** failures, LONGEST_RETRY),
        };
      }
    }
    // Nothing changes at the platform when a restore makes us repeat ourselves, so no read of
    // changes would put the ticket right.
    if (answer.isWithdrawn || (await hasUnpairedEcho(entry))) {
      const passages = await readPassages(link, ref);
      await take([{ ref, passages }], answer.reason ? event.written : written);
    }
    return answer.reason ? { reason: answer.reason } : null;
  }

  /**
   * Whether an entry's echo was read while the entry itself was lost, and taken for the platform's own.
   * @param {LinkedEntry & {ref: string}} entry
   */
  async function hasUnpairedEcho(entry) {
    const { entries = [] } =
      (await findLinkedTickets(db, eventId, [entry.ref])).get(entry.ref) ?? {};
    return entries.some(
      (other) =>
        other.sessionId === null && other.undoneAt === null && adapter.isSame(other, entry),
    );
  }
}
