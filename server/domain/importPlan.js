import { verdict } from '../../rules/verdict.js';
import { listImportAnswers, putImportAnswers, sourcedTicketPages } from '../db/ticketImport.js';
import { giveCodes } from './madeCodes.js';
import { lastFileWord, newsOf } from './ticketNews.js';
import { applyTickets } from './ticketSource.js';

/** @typedef {import('../db/connection.js').Database} Database */
/** @typedef {import('../db/ticketImport.js').SourcedTicket} SourcedTicket */
/** @typedef {import('./ticketNews.js').SourceTicket} SourceTicket */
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
 * @param {{now: number, voidsMissing: boolean}} options
 */
export async function planImport(db, event, tickets, { now, voidsMissing }) {
  /** @type {Map<string, SourcedTicket>} */
  const unlisted = new Map();
  for await (const page of sourcedTicketPages(db, event.id)) {
    for (const ticket of page) unlisted.set(ticket.code, ticket);
  }
  const total = unlisted.size;
  const codes = new Set(total > 0 ? tickets.map(({ code }) => code) : []);
  const made = giveCodes(
    tickets,
    [...unlisted.values()].filter(({ code }) => !codes.has(code)),
  );

  const codeList = () => /** @type {string[]} */ ([]);
  const [refused, validAgain, stillRefused] = [codeList(), codeList(), codeList()];
  const counts = { added: 0, changed: 0, undated: 0 };
  /** @type {Record<'refusals' | 'others', SourceTicket[]>} */
  const writes = { refusals: [], others: [] };
  /** @type {Example[]} The first few, and the first with each other card. */
  const examples = [];
  let voided = 0;

  for (const said of tickets) {
    const { code } = said;
    const stored = unlisted.get(code);
    unlisted.delete(code);
    const news = newsOf(stored, said, 'file', now);
    const { values } = news;
    const isRefused = stored?.status === 'valid' && values.status !== 'valid';
    if (news.isWritten) writes[isRefused ? 'refusals' : 'others'].push(said);
    if (news.isChanged) counts[stored ? 'changed' : 'added']++;
    if (news.checkedInAt === now) counts.undated++;
    if (isRefused) refused.push(code);
    if (isRefused && values.status === 'void') voided++;
    if (stored && stored.status !== 'valid' && values.status === 'valid') validAgain.push(code);
    if (news.isStillRefused) stillRefused.push(code);

    const isUsed = Boolean(stored?.isUsed) || news.checkedInAt !== undefined;
    const card = cardOf(code, values, isUsed, event, now);
    if (examples.length < FIRST_EXAMPLES || !examples.some((example) => example.card === card)) {
      examples.push({ code, card, values });
    }
  }

  // A ticket that no file has listed, or that was made valid after it went missing, is left alone.
  const missing = [...unlisted.values()]
    .filter((t) => t.status === 'valid' && t.fileSaid && lastFileWord(t).status !== 'absent')
    .map(({ code }) => code);
  /** @type {SourceTicket[]} */
  const absent = voidsMissing ? missing.map((code) => ({ code, status: 'absent' })) : [];
  voided += absent.length;
  const isMany = (/** @type {number} */ tickets) =>
    tickets > MASS_VOID_TICKETS && tickets > total * MASS_VOID_SHARE;
  // In the order of the index, each transaction touches few pages of it. Made codes keep theirs.
  if (made.size === 0) writes.others.sort((a, b) => (a.code < b.code ? -1 : 1));

  return {
    ...counts,
    ...{ total, made, missing, refused, validAgain, stillRefused, examples, voided },
    isMassVoid: isMany(voided),
    isManyMissing: isMany(voided + missing.length),
    writes: [...absent, ...writes.refusals, ...writes.others],
  };
}

/**
 * What a door would show once the event has begun.
 * @param {string} code
 * @param {Example['values']} values
 * @param {boolean} isUsed
 * @param {{id: string, startsAt: number}} event
 * @param {number} now
 */
function cardOf(code, { status, validFrom, validUntil }, isUsed, event, now) {
  const { outcome, reason } = verdict({
    parsed: { code, eventId: null },
    eventId: event.id,
    hasAccess: true,
    at: Math.max(now, event.startsAt),
    ticket: { status, validFrom, validUntil, isUsed },
  });
  return CARDS[reason ?? outcome];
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
  await db.transaction((tx) => putImportAnswers(tx, record));
  await applyTickets(db, eventId, writes, { ...options, source: 'file' });
}
