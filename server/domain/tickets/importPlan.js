import { judgeTicket } from '../../../rules/verdict.js';
import { listSessionsOf } from '../../db/sessions.js';
import { fileWordPages, findSourcedTickets } from '../../db/ticketImport.js';
import { Refusal } from '../../refusal.js';
import { pauseForDoors } from '../timeline/versions.js';
import { blocksOf, wasMissing } from './fileBlocks.js';
import { rememberLists } from './importMemory.js';
import { giveCodes } from './madeCodes.js';
import { readWord } from './sourceWords.js';
import { isRepeated, newsOf, staysRefused } from './ticketNews.js';
import { applyTickets, TICKETS_PER_TRANSACTION } from './ticketSource.js';

/** @import {Database} from '../../db/connection.js' */
/** @import {Changes, ImportMemory, KnownList} from './importMemory.js' */
/** @import {SourceTicket} from './ticketNews.js' */

/** @typedef {{code: string, card: string, values: import('./ticketNews.js').News['values']}} Example */
/** @typedef {Awaited<ReturnType<typeof planImport>>} ImportPlan */

const MASS_VOID_SHARE = 0.1;
const MASS_VOID_TICKETS = 20;
const FIRST_EXAMPLES = 3;

/** @type {Record<string, string>} By reason, else outcome. */
const CARDS = {
  admitted: 'Admit',
  duplicate: 'Duplicate',
  refunded: 'Refunded',
  revoked: 'Revoked',
  void: 'Void',
  not_yet_valid: 'Not valid yet',
  expired: 'Expired',
};

/**
 * Where an event's doors count their entries.
 * @param {Database} db
 * @param {string} eventId
 */
export const checkpointsOf = async (db, eventId) => [
  ...new Set((await listSessionsOf(db, eventId)).map(({ checkpoint }) => checkpoint)),
];

/**
 * Works out what a file would change, and writes nothing. It fills in the tickets' empty codes.
 * @param {Database} db
 * @param {import('../../db/events.js').Event} event
 * @param {{tickets: SourceTicket[], known: KnownList}} file
 * @param {{now: number, memory: ImportMemory, missing?: 'keep' | 'void', showsExamples?: boolean, trustsNames?: boolean}} options
 */
export async function planImport(db, event, { tickets, known }, options) {
  const { now, memory, showsExamples } = options;
  /** @type {Map<string, import('../../db/ticketImport.js').FileWord>} */
  const unlisted = new Map();
  for await (const page of fileWordPages(db, event.id)) {
    for (const ticket of page) unlisted.set(ticket.code, ticket);
  }
  const total = unlisted.size;
  const isFirst = ![...unlisted.values()].some(({ said }) => said);
  const keepsMissing = options.missing === 'keep';
  const stranger = tickets.find(({ code, guest }) => code && guest && !unlisted.has(code));
  if (stranger) {
    throw new Refusal(
      'invalid',
      `Row ${stranger.row} is given a code that the event does not have.`,
    );
  }
  const { made, doubts } = giveCodes(tickets, unlisted, {
    hash: memory.hash,
    mayBePart: keepsMissing && !options.trustsNames,
  });

  const codeList = () => /** @type {string[]} */ ([]);
  const [refused, validAgain, stillRefused] = [codeList(), codeList(), codeList()];
  const counts = { added: 0, changed: 0, undated: 0 };
  /** @type {Record<'refusals' | 'others', SourceTicket[]>} */
  const writes = { refusals: [], others: [] };
  /** @type {Example[]} The first few, and the first with each other card. */
  const examples = [];
  let voided = 0;
  /** @type {Map<string, {from: string, to: string}>} The statuses that change, by code. */
  const moves = new Map();

  // Most of a file that is imported again says what it said before, and needs no closer look.
  /** @type {string[]} */
  const toFetch = [];
  const unsettled = tickets.filter((said) => {
    const word = unlisted.get(said.code);
    if (!word) return true;
    unlisted.delete(said.code);
    if (showsExamples || !isRepeated(word, said)) return toFetch.push(said.code) > 0;
    if (staysRefused(word.status, said)) stillRefused.push(said.code);
    return false;
  });
  const fetched = await findSourcedTickets(db, event.id, toFetch);
  const storedByCode = new Map(fetched.map((ticket) => [ticket.code, ticket]));

  for (const said of unsettled) {
    const { code } = said;
    const stored = storedByCode.get(code);
    if (!stored && !isFirst) moves.set(code, { from: 'new', to: said.status ?? 'valid' });
    if (isFirst && said.status === 'refunded') moves.set(code, { from: 'valid', to: said.status });
    if (!stored && said.checkedInAt === undefined && !said.checkIns && !showsExamples) {
      counts.added++;
      writes.others.push(said);
      continue;
    }
    const news = newsOf(stored, said, 'file', now);
    const { values } = news;
    const isRefused = stored?.status === 'valid' && values.status !== 'valid';
    if (news.isWritten) writes[isRefused ? 'refusals' : 'others'].push(said);
    if (news.isChanged) counts[stored ? 'changed' : 'added']++;
    if (news.entries.some(({ at }) => at === now)) counts.undated++;
    if (stored && stored.status !== values.status) {
      moves.set(code, { from: stored.status, to: values.status });
    }
    if (isRefused) refused.push(code);
    if (isRefused && values.status === 'void') voided++;
    if (stored && stored.status !== 'valid' && values.status === 'valid') validAgain.push(code);
    if (news.isStillRefused) stillRefused.push(code);

    if (!showsExamples) continue;
    const ticket = { ...values, entries: [...(stored?.entries ?? []), ...news.entries] };
    // What the main door would show once the event has begun.
    const { outcome, reason } = judgeTicket(
      ticket,
      { daily: event.daily, timezone: event.timezone },
      Math.max(now, event.startsAt),
    );
    const card = CARDS[reason ?? outcome];
    if (examples.length < FIRST_EXAMPLES || !examples.some((example) => example.card === card)) {
      examples.push({ code, card, values });
    }
  }

  // A ticket that no file has listed, or that was made valid after it went missing, is left alone.
  const missing = [...unlisted.values()]
    .filter((t) => t.status === 'valid' && t.said && !wasMissing(blocksOf(readWord(t.said))))
    .map(({ code }) => code);
  /** @type {SourceTicket[]} */
  const absent =
    options.missing === 'void'
      ? missing.map((code) => ({ code, status: 'absent', list: known.list }))
      : [];
  voided += absent.length;
  const isMany = (/** @type {number} */ tickets) =>
    tickets > MASS_VOID_TICKETS && tickets > total * MASS_VOID_SHARE;
  // In the order of the index, each transaction touches few pages of it. Made codes keep theirs.
  const others =
    made.size === 0 ? writes.others.sort((a, b) => (a.code < b.code ? -1 : 1)) : writes.others;

  return {
    ...counts,
    ...{ total, made, doubts, missing, refused, validAgain, stillRefused, examples, voided },
    undoes: undoneImport(memory, moves, keepsMissing ? [] : missing, counts.added),
    /** @type {Changes | null} */
    changes:
      moves.size > 0
        ? {
            before: Object.fromEntries([...moves].map(([code, { from }]) => [code, from])),
            isFirst,
          }
        : known.changes,
    isMassVoid: isMany(voided),
    isManyMissing: isMany(voided + missing.length),
    writes: [...absent, ...writes.refusals, ...others],
  };
}

/**
 * Whether a file looks older than the last import of one of the event's lists: it takes back much
 * of what that one did, and brings little that is new. One ticket is an ordinary correction.
 * @param {ImportMemory} memory
 * @param {Map<string, {from: string, to: string}>} moves
 * @param {string[]} voided For being missing.
 * @param {number} added
 * @returns {{sales: string[], statuses: string[]} | undefined} The codes of what it takes back.
 */
function undoneImport({ lists }, moves, voided, added) {
  for (const { changes } of lists.values()) {
    if (!changes) continue;
    const { before, isFirst } = changes;
    const sales = voided.filter((code) => isFirst || before[code] === 'new');
    const statuses = [...moves]
      .filter(([code, { to }]) => before[code] === to)
      .map(([code]) => code);
    if (isFirst && statuses.length === 0) continue;
    const undone = sales.length + statuses.length;
    const isMuch = undone > MASS_VOID_TICKETS || undone * 2 > Object.keys(before).length;
    if (isMuch && undone > Math.max(added, 1)) return { sales, statuses };
  }
}

/**
 * Each ticket is judged afresh as it is written, so a scan or a `ticket set` since the plan stays.
 * @param {Database} db
 * @param {string} eventId
 * @param {ImportPlan} plan
 * @param {KnownList[]} lists The file's own, and that of any file which is written from it.
 * @param {{now: () => number, renewImportLock: () => Promise<void>, onProgress?: (done: number, total: number) => void}} options
 */
export async function runImport(db, eventId, { writes, changes }, [own, ...others], options) {
  const { now, renewImportLock, onProgress } = options;
  await renewImportLock();
  await db.transaction((tx) => rememberLists(tx, eventId, [{ ...own, changes }, ...others]));
  for (let start = 0; start < writes.length; start += TICKETS_PER_TRANSACTION) {
    const slice = writes.slice(start, start + TICKETS_PER_TRANSACTION);
    await renewImportLock();
    await applyTickets(db, eventId, slice, { now, source: 'file' });
    onProgress?.(start + slice.length, writes.length);
    await pauseForDoors();
  }
}
