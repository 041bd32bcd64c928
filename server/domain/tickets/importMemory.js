/** What an event keeps from one import to the next, and the lock that lets one run at a time. */
import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  addHashKey,
  findHashKey,
  listImportAnswers,
  listSourceWords,
  putImportAnswers,
  releaseImport,
  renewImport,
  saveSourceWords,
  takeImport,
} from '../../db/ticketImport.js';
import { Refusal } from '../../refusal.js';
import { OTHER_EVENT, storedAnswers } from '../../ticketFiles/answers.js';
import { erasedGuest } from './madeCodes.js';
import { nextWord, readWord } from './sourceWords.js';
import { erasedFields } from './tickets.js';

/** @import {Queries} from '../../db/queries.js' */
/** @import {Database, Transaction} from '../../db/connection.js' */

/**
 * What an import did to tickets' statuses.
 * @typedef {object} Changes
 * @property {Record<string, string>} before By code, the earlier status, or `new`.
 * @property {boolean} [isFirst] The event had no ticket of a file yet, so only refunds are noted.
 */
/**
 * What is known of the files that have one set of headers.
 * @typedef {object} KnownList
 * @property {string} headersHash
 * @property {string} list The source that they are. Only it takes its own refusals back.
 * @property {import('../../ticketFiles/answers.js').Answer[]} answers
 * @property {{all: string[], status: string[]} | null} headers
 * @property {Changes | null} changes Those of the last import that made any.
 */
/** @typedef {(text: string) => string} KeyedHash */
/** @typedef {{lists: Map<string, KnownList>, hash: KeyedHash}} ImportMemory By the hash of the headers. */

/** An import that was killed holds the next one up for this long. */
const LEASE = 8000;
const RETRY = 200;

const newKey = () => randomBytes(32).toString('base64url');

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<KeyedHash>}
 */
async function keyedHash(db, eventId) {
  const key = (await findHashKey(db, eventId)) ?? newKey();
  return (text) => createHmac('sha256', key).update(text).digest('base64url').slice(0, 11);
}

/**
 * @param {Queries} db
 * @param {string} eventId
 * @returns {Promise<ImportMemory>}
 */
export async function recallImports(db, eventId) {
  const lists = (await listImportAnswers(db, eventId)).map((row) => ({
    ...row,
    answers: storedAnswers(JSON.parse(row.answers)),
    headers: JSON.parse(row.headers ?? 'null'),
    changes: JSON.parse(row.changes ?? 'null'),
  }));
  return {
    lists: new Map(lists.map((list) => [list.headersHash, list])),
    hash: await keyedHash(db, eventId),
  };
}

/**
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {KnownList[]} lists
 */
export function rememberLists(tx, eventId, lists) {
  const rows = lists.map(({ headersHash, list, answers, headers, changes }) => ({
    ...{ eventId, headersHash, list, answers: JSON.stringify(answers) },
    ...{ headers: JSON.stringify(headers), changes: JSON.stringify(changes) },
  }));
  return putImportAnswers(tx, rows);
}

/**
 * Gives a copy of an event the answers about its kinds of file, but none about particular rows.
 * @param {Transaction} tx
 * @param {string} fromEventId
 * @param {string} toEventId
 */
export async function copyImportAnswers(tx, fromEventId, toEventId) {
  const copies = [...(await recallImports(tx, fromEventId)).lists.values()].map((known) => ({
    ...known,
    answers: known.answers.filter(
      ({ about, is }) => !['only', 'knownRow'].includes(about) && is !== OTHER_EVENT,
    ),
    changes: null,
  }));
  await rememberLists(tx, toEventId, copies);
}

/**
 * Removes guests or buyers from what the sources said of their tickets. For a made code a keyed hash
 * of the name stays, without which the next import would give that guest a new ticket.
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {import('./tickets.js').TicketValues[]} tickets
 */
export async function eraseSourceWords(tx, eventId, tickets) {
  await addHashKey(tx, eventId, newKey());
  const hash = await keyedHash(tx, eventId);
  const byId = new Map(tickets.map((ticket) => [ticket.id, ticket]));
  const words = (await listSourceWords(tx, [...byId.keys()])).map(({ ticketId, source, said }) => {
    const ticket = byId.get(ticketId);
    const guest = ticket?.erased ? erasedGuest(readWord(said), hash) : undefined;
    return {
      ticketId,
      source,
      said: JSON.stringify(nextWord({ ...erasedFields(ticket), guest }, readWord(said))),
    };
  });
  await saveSourceWords(tx, words);
}

/**
 * Lets one import of an event run at a time, in all processes.
 * @param {Database} db
 * @param {string} eventId
 */
export function importLock(db, eventId) {
  const holder = randomUUID();
  const lease = () => ({ eventId, holder, now: Date.now(), until: Date.now() + LEASE });
  const tryToTake = () =>
    db.transaction(async (tx) => {
      await addHashKey(tx, eventId, newKey());
      return takeImport(tx, lease());
    });
  let isTaken = false;
  return {
    /** @param {() => void} [onWait] */
    async take(onWait) {
      for (let tries = 0; !(await tryToTake()); tries++) {
        if (tries === 0) onWait?.();
        await setTimeout(RETRY);
      }
      isTaken = true;
    },
    /** Comes before each write. */
    async renew() {
      if (await db.transaction((tx) => renewImport(tx, lease()))) return;
      throw new Refusal('conflict', 'Another import of this event has begun.');
    },
    /** If the database has failed, the lease runs out by itself. */
    async release() {
      if (isTaken) await db.transaction((tx) => releaseImport(tx, eventId, holder)).catch(() => {});
    },
  };
}
