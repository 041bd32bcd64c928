import { fileWordPages, findSourcedTickets } from '../../db/ticketImport.js';
import { Refusal } from '../../refusal.js';
import { blocksOf, OWN_EXPORT, wasMissing } from './fileBlocks.js';
import { giveCodes, isMadeCode } from './madeCodes.js';
import { readWord } from './sourceWords.js';
import { isRepeated, newsOf, staysRefused } from './ticketNews.js';
import { isSameSlip } from './tickets.js';

/** @import {FileWord} from '../../db/ticketImport.js' */
/** @import {Changes, ImportMemory, KnownList} from './importMemory.js' */
/** @import {SourceTicket} from './ticketNews.js' */

/** @typedef {Pick<SourceTicket, 'holderName' | 'ticketType' | 'status' | 'partySize' | 'note' | 'validFrom' | 'validUntil' | 'checkedInAt'>} Shown */
/** @typedef {{code: string, is: Shown, was?: Shown}} Affected A guest whom the report names. */
/** @typedef {Awaited<ReturnType<typeof planImport>>} ImportPlan */

const MASS_VOID_SHARE = 0.1;
const MASS_VOID_TICKETS = 20;

/**
 * A list that still has a lost ticket's code speaks of the one that replaced it.
 * @param {SourceTicket[]} tickets
 * @param {Map<string, FileWord>} stored
 * @returns {Set<string>} The codes that it has put in.
 */
function followReissues(tickets, stored) {
  const replaced = tickets.filter(
    ({ code, list }) => list !== OWN_EXPORT && stored.get(code)?.replacedBy,
  );
  const listed = new Set(replaced.length > 0 ? tickets.map(({ code }) => code) : []);
  const followed = new Set();
  for (const ticket of replaced) {
    let { code } = ticket;
    for (let next; (next = stored.get(code)?.replacedBy);) code = next;
    if (listed.has(code) || followed.has(code)) continue;
    followed.add((ticket.code = code));
  }
  return followed;
}

/**
 * Works out what a file would change, and writes nothing. It fills in the tickets' empty codes.
 * @param {import('../../db/queries.js').Queries} db
 * @param {{id: string}} event
 * @param {{tickets: SourceTicket[], known: KnownList}} file
 * @param {{now: number, memory: ImportMemory, missing?: string, trustsNames?: boolean}} options
 */
export async function planImport(db, event, { tickets, known }, options) {
  const { now, memory } = options;
  /** @type {Map<string, FileWord>} */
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
  const reissued = followReissues(tickets, unlisted);
  const { made, doubts } = giveCodes(tickets, unlisted, {
    hash: memory.hash,
    mayBePart: keepsMissing && !options.trustsNames,
  });

  /** @type {Record<'added' | 'changed' | 'refused' | 'validAgain' | 'stillRefused' | 'needTicket', Affected[]>} */
  const guests = {
    added: [],
    changed: [],
    refused: [],
    validAgain: [],
    stillRefused: [],
    needTicket: [],
  };
  const counts = { added: 0, changed: 0, undated: 0 };
  /** @type {Record<'refusals' | 'others', SourceTicket[]>} */
  const writes = { refusals: [], others: [] };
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
    if (!isRepeated(word, said)) return toFetch.push(said.code) > 0;
    if (staysRefused(word.status, said))
      guests.stillRefused.push({ code: said.code, is: { ...said, status: word.status } });
    return false;
  });
  const fetched = await findSourcedTickets(db, event.id, toFetch);
  const storedByCode = new Map(fetched.map((ticket) => [ticket.code, ticket]));

  for (const said of unsettled) {
    const { code } = said;
    const stored = storedByCode.get(code);
    if (!stored && !isFirst) moves.set(code, { from: 'new', to: said.status ?? 'valid' });
    if (isFirst && said.status === 'refunded') moves.set(code, { from: 'valid', to: said.status });
    if (!stored) {
      const guest = { code, is: said };
      guests.added.push(guest);
      if (made.has(code) && (said.status ?? 'valid') === 'valid') guests.needTicket.push(guest);
    }
    if (!stored && said.checkedInAt === undefined && !said.checkIns) {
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
    if (isRefused && ['void', 'unpaid'].includes(values.status)) voided++;
    if (!stored) continue;

    const guest = { code, is: { ...values, checkedInAt: news.entries[0]?.at }, was: stored };
    const isValidAgain = stored.status !== 'valid' && values.status === 'valid';
    if (news.isChanged)
      guests[isRefused ? 'refused' : isValidAgain ? 'validAgain' : 'changed'].push(guest);
    if (news.isStillRefused) guests.stillRefused.push(guest);
    const isOutdated = !isSameSlip(stored, values) || (isValidAgain && !stored.printed);
    if (isOutdated && values.status === 'valid' && isMadeCode(code))
      guests.needTicket.push({ code, is: values });
  }

  /** @type {Shown['status']} */
  const missingStatus = options.missing === 'void' ? 'void' : 'valid';
  // A ticket that no file has listed, or that was made valid after it went missing, is left alone.
  const missing = [...unlisted.values()]
    .filter((t) => t.status === 'valid' && t.said && !wasMissing(blocksOf(readWord(t.said))))
    .map(({ code, said }) => ({ code, is: { ...readWord(said), status: missingStatus } }));
  /** @type {SourceTicket[]} */
  const absent =
    options.missing === 'void'
      ? missing.map(({ code }) => ({ code, status: 'absent', list: known.list }))
      : [];
  voided += absent.length;
  const isMany = (/** @type {number} */ tickets) =>
    tickets > MASS_VOID_TICKETS && tickets > total * MASS_VOID_SHARE;
  // In the order of the index, each transaction touches few pages of it. Made codes keep theirs.
  const others =
    made.size === 0 ? writes.others.sort((a, b) => (a.code < b.code ? -1 : 1)) : writes.others;

  return {
    ...counts,
    ...{ total, made, reissued, doubts, voided },
    guests: { ...guests, missing },
    undoes: undoneImport(
      memory,
      moves,
      keepsMissing ? [] : missing.map(({ code }) => code),
      counts.added,
    ),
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
