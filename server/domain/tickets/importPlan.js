import { judgeTicket } from '../../../rules/verdict.js';
import {
  fileWordPages,
  findSourcedTickets,
  listImportAnswers,
  putImportAnswers,
} from '../../db/ticketImport.js';
import { giveCodes } from './madeCodes.js';
import { isRepeated, newsOf, readWord, staysRefused } from './ticketNews.js';
import { applyTickets } from './ticketSource.js';

/** @import {Database} from '../../db/connection.js' */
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
 * @param {Database} db
 * @param {string} eventId
 * @returns {Promise<Map<string, any>>} What settled each earlier file, by the hash of its headers.
 */
export async function rememberedAnswers(db, eventId) {
  const rows = await listImportAnswers(db, eventId);
  return new Map(rows.map(({ headersHash, answers }) => [headersHash, JSON.parse(answers)]));
}

/**
 * Works out what a file would change, and writes nothing. It fills in the tickets' empty codes.
 * @param {Database} db
 * @param {{id: string, startsAt: number}} event
 * @param {SourceTicket[]} tickets
 * @param {{now: number, voidsMissing: boolean, showsExamples?: boolean}} options
 */
export async function planImport(db, event, tickets, { now, voidsMissing, showsExamples }) {
  /** @type {Map<string, import('../../db/ticketImport.js').FileWord>} */
  const unlisted = new Map();
  for await (const page of fileWordPages(db, event.id)) {
    for (const ticket of page) unlisted.set(ticket.code, ticket);
  }
  const total = unlisted.size;
  const made = giveCodes(tickets, unlisted);

  const codeList = () => /** @type {string[]} */ ([]);
  const [refused, validAgain, stillRefused] = [codeList(), codeList(), codeList()];
  const counts = { added: 0, changed: 0, undated: 0 };
  /** @type {Record<'refusals' | 'others', SourceTicket[]>} */
  const writes = { refusals: [], others: [] };
  /** @type {Example[]} The first few, and the first with each other card. */
  const examples = [];
  let voided = 0;

  // Most of a file that is imported again says what it said before, and needs no closer look.
  /** @type {string[]} */
  const toFetch = [];
  const unsettled = tickets.filter((said) => {
    const word = unlisted.get(said.code);
    if (!word) return true;
    unlisted.delete(said.code);
    if (showsExamples || !isRepeated(word.said, said)) return toFetch.push(said.code) > 0;
    if (staysRefused(word.status, said)) stillRefused.push(said.code);
    return false;
  });
  const fetched = await findSourcedTickets(db, event.id, toFetch);
  const storedByCode = new Map(fetched.map((ticket) => [ticket.code, ticket]));

  for (const said of unsettled) {
    const { code } = said;
    const stored = storedByCode.get(code);
    if (!stored && said.checkedInAt === undefined && !showsExamples) {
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
    if (isRefused) refused.push(code);
    if (isRefused && values.status === 'void') voided++;
    if (stored && stored.status !== 'valid' && values.status === 'valid') validAgain.push(code);
    if (news.isStillRefused) stillRefused.push(code);

    if (!showsExamples) continue;
    const ticket = { ...values, entries: [...(stored?.entries ?? []), ...news.entries] };
    // What the main door would show once the event has begun.
    const { outcome, reason } = judgeTicket(ticket, {}, Math.max(now, event.startsAt));
    const card = CARDS[reason ?? outcome];
    if (examples.length < FIRST_EXAMPLES || !examples.some((example) => example.card === card)) {
      examples.push({ code, card, values });
    }
  }

  // A ticket that no file has listed, or that was made valid after it went missing, is left alone.
  const missing = [...unlisted.values()]
    .filter((t) => t.status === 'valid' && t.said && readWord(t.said).status !== 'absent')
    .map(({ code }) => code);
  /** @type {SourceTicket[]} */
  const absent = voidsMissing ? missing.map((code) => ({ code, status: 'absent' })) : [];
  voided += absent.length;
  const isMany = (/** @type {number} */ tickets) =>
    tickets > MASS_VOID_TICKETS && tickets > total * MASS_VOID_SHARE;
  // In the order of the index, each transaction touches few pages of it. Made codes keep theirs.
  const others =
    made.size === 0 ? writes.others.sort((a, b) => (a.code < b.code ? -1 : 1)) : writes.others;

  return {
    ...counts,
    ...{ total, made, missing, refused, validAgain, stillRefused, examples, voided },
    isMassVoid: isMany(voided),
    isManyMissing: isMany(voided + missing.length),
    writes: [...absent, ...writes.refusals, ...others],
  };
}

/**
 * Each ticket is judged afresh as it is written, so a scan or a `ticket set` since the plan stays.
 * @param {Database} db
 * @param {string} eventId
 * @param {ImportPlan} plan
 * @param {{headersHash: string, answers: object}} file
 * @param {Omit<Parameters<typeof applyTickets>[3], 'source'>} options
 */
export async function runImport(db, eventId, { writes }, { headersHash, answers }, options) {
  const record = { eventId, headersHash, answers: JSON.stringify(answers) };
  await db.transaction((tx) => putImportAnswers(tx, [record]));
  await applyTickets(db, eventId, writes, { ...options, source: 'file' });
}
