/** What an event keeps from one import to the next, and the lock that lets one run at a time. */
import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import * as table from '../../db/ticketImport.js';
import { Refusal } from '../../refusal.js';
import {
  ANY,
  ANY_NUMBER,
  asOnly,
  asValue,
  MAKE_CODES,
  OTHER_EVENT,
} from '../../ticketFiles/answers.js';
import { erasedGuest } from './madeCodes.js';
import { mergeValues, lastImportedValues } from './importedValues.js';
import { erasedFields } from './tickets.js';

/** @import {Queries} from '../../db/queries.js' */
/** @import {Database, Transaction} from '../../db/connection.js' */

/**
 * What is known of the files that have one set of headers.
 * @typedef {object} KnownList
 * @property {string} headersHash
 * @property {string} list The source that they are. Only it takes its own refusals back.
 * @property {import('../../ticketFiles/answers.js').Answer[]} answers
 * @property {{all: string[], status: string[]} | null} headers
 * @property {{before: Record<string, string>, isFirst?: boolean} | null} changes By code, the status
 *   before the last import that changed any, or `new`. A first import notes only its refunds.
 */
/** @typedef {(text: string) => string} KeyedHash */
/** @typedef {{lists: Map<string, KnownList>, hash: KeyedHash}} ImportMemory By the hash of the headers. */

/** An import that was killed holds the next one up for this long. */
const LEASE = 8000;
const RETRY = 200;

const newKey = () => randomBytes(32).toString('base64url');

/** @type {(db: Queries, eventId: string) => Promise<KeyedHash>} */
async function keyedHash(db, eventId) {
  const key = (await table.findHashKey(db, eventId)) ?? newKey();
  return (text) => createHmac('sha256', key).update(text).digest('base64url').slice(0, 11);
}

/** @type {(stored: any) => KnownList['answers']} Formats 2 and 3 stored a field for each option. */
function storedAnswers(stored) {
  if (Array.isArray(stored)) return stored;
  const { named, ignored, values, only = [], checkpoints = {}, rows = {}, dateOrder } = stored;
  return [
    ...(stored.makeCodes ? [MAKE_CODES] : []),
    ...Object.entries({ ...named, nothing: ignored }).flatMap(([is, headers]) =>
      headers.map((/** @type {string} */ of) => ({ about: 'column', of, is })),
    ),
    // They kept an answer about "Paid 5/1" as a star, which would also let "not yet" in.
    ...values.map((/** @type {any} */ { header, word, meaning }) =>
      asValue(header, word === ANY && meaning === 'valid' ? ANY_NUMBER : word, meaning),
    ),
    ...only.flatMap((/** @type {any} */ { header, word }) => [
      asOnly(header, word),
      asValue(header, ANY, OTHER_EVENT),
    ]),
    ...Object.entries(checkpoints).map(([of, is]) => ({ about: 'checkpoint', of, is })),
    ...Object.entries(rows).map(([of, is]) => ({ about: 'knownRow', of, is })),
    ...(dateOrder ? [{ about: 'dateOrder', is: dateOrder }] : []),
  ];
}

/** @type {(db: Queries, eventId: string) => Promise<ImportMemory>} */
export async function recallImports(db, eventId) {
  const lists = (await table.listImportAnswers(db, eventId)).map((row) => ({
    ...row,
    answers: storedAnswers(JSON.parse(row.answers)),
    headers: JSON.parse(row.headers ?? 'null'),
    changes: JSON.parse(row.changes ?? 'null'),
  }));
  const hash = await keyedHash(db, eventId);
  return { lists: new Map(lists.map((list) => [list.headersHash, list])), hash };
}

/** @type {(tx: Transaction, eventId: string, lists: KnownList[]) => Promise<unknown>} */
export function rememberLists(tx, eventId, lists) {
  const rows = lists.map(({ headersHash, list, answers, headers, changes }) => ({
    ...{ eventId, headersHash, list, answers: JSON.stringify(answers) },
    ...{ headers: JSON.stringify(headers), changes: JSON.stringify(changes) },
  }));
  return table.putImportAnswers(tx, rows);
}

/**
 * Gives a copy of an event the answers about its kinds of file, but none about particular rows.
 * @type {(tx: Transaction, fromEventId: string, toEventId: string) => Promise<unknown>}
 */
export async function copyImportAnswers(tx, fromEventId, toEventId) {
  const copies = [...(await recallImports(tx, fromEventId)).lists.values()].map((known) => {
    const general = known.answers.filter(({ about }) => !['only', 'knownRow'].includes(about));
    return { ...known, answers: general.filter(({ is }) => is !== OTHER_EVENT), changes: null };
  });
  return rememberLists(tx, toEventId, copies);
}

/**
 * Removes guests or buyers from what the sources said of their tickets. For a made code a keyed hash
 * of the name stays, without which the next import would give that guest a new ticket.
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {import('./tickets.js').TicketValues[]} tickets
 */
export async function eraseImportedValues(tx, eventId, tickets) {
  await table.addHashKey(tx, eventId, newKey());
  const hash = await keyedHash(tx, eventId);
  const byId = new Map(tickets.map((ticket) => [ticket.id, ticket]));
  const rows = await table.listImportedValues(tx, [...byId.keys()]);
  for (const row of rows) {
    const [ticket, last] = [byId.get(row.ticketId), lastImportedValues(row.imported)];
    const guest = ticket?.erased ? erasedGuest(last, hash) : undefined;
    row.imported = JSON.stringify(mergeValues({ ...erasedFields(ticket), guest }, last));
  }
  await table.saveImportedValues(tx, rows);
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
      await table.addHashKey(tx, eventId, newKey());
      return table.takeImport(tx, lease());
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
      if (await db.transaction((tx) => table.renewImport(tx, lease()))) return;
      throw new Refusal('conflict', 'Another import of this event has begun.');
    },
    /** If the database has failed, the lease runs out by itself. */
    async release() {
      if (isTaken)
        await db.transaction((tx) => table.releaseImport(tx, eventId, holder)).catch(() => {});
    },
  };
}
