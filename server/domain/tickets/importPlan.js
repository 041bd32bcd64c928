/** Works out what a file would change in an event, and writes nothing. */
import { lastImportPages, findSourcedTickets } from '../../db/ticketImport.js';
import { Refusal } from '../../refusal.js';
import { settingOf } from '../../ticketFiles/answers.js';
import { blocksOf, OWN_EXPORT, wasMissing } from './fileBlocks.js';
import { giveCodes, isMadeCode } from './madeCodes.js';
import { lastImportedValues } from './importedValues.js';
import { isRepeated, newsOf, staysRefused } from './ticketNews.js';
import { isSameSlip } from './tickets.js';

/** @import {LastImport} from '../../db/ticketImport.js' */
/** @import {SourceTicket} from './ticketNews.js' */
/** @typedef {Pick<SourceTicket, 'holderName' | 'ticketType' | 'status' | 'partySize' | 'note' | 'validFrom' | 'validUntil' | 'checkedInAt'>} Shown */
/** @typedef {{code: string, is: Shown, was?: Shown}} Affected A guest whom the report names. */
/** @typedef {Map<string, {from: string, to: string}>} Moves The statuses that change, by code. */
/** @typedef {Awaited<ReturnType<typeof planImport>>} ImportPlan */

const MASS_VOID_SHARE = 0.1;
const MASS_VOID_TICKETS = 20;

/**
 * A list that still has a lost ticket's code speaks of the one that replaced it.
 * @type {(tickets: SourceTicket[], stored: Map<string, LastImport>) => Set<string>} The codes put in.
 */
function followReissues(tickets, stored) {
  const replaced = tickets.filter((t) => t.list !== OWN_EXPORT && stored.get(t.code)?.replacedBy);
  const listed = new Set(replaced.length > 0 ? tickets.map(({ code }) => code) : []);
  const followed = new Set();
  for (const ticket of replaced) {
    let { code } = ticket;
    for (let next; (next = stored.get(code)?.replacedBy);) code = next;
    if (!listed.has(code) && !followed.has(code)) followed.add((ticket.code = code));
  }
  return followed;
}

/**
 * @param {import('../../db/queries.js').Queries} db
 * @param {import('../../ticketFiles/readTicketFile.js').TicketList} list Its empty codes are filled in.
 */
export async function planImport(db, { tickets, known, event, now, memory, answers, rowMemory }) {
  /** @type {Map<string, LastImport>} */
  const unlisted = new Map();
  for await (const page of lastImportPages(db, event.id)) {
    for (const ticket of page) unlisted.set(ticket.code, ticket);
  }
  const total = unlisted.size;
  const isFirst = ![...unlisted.values()].some(({ imported }) => imported);
  const ifMissing = settingOf(answers, 'missing');
  const { row } = tickets.find(({ code, guest }) => code && guest && !unlisted.has(code)) ?? {};
  if (row) throw new Refusal('invalid', `Row ${row} is given a code that the event does not have.`);
  const reissued = followReissues(tickets, unlisted);
  const mayBePart = ifMissing === 'keep' && !rowMemory.ofEveryRow.has('same');
  const { made, doubts } = giveCodes(tickets, unlisted, { hash: memory.hash, mayBePart });

  /** @type {Affected[][]} */
  const [added, changed, refused, validAgain, stillRefused, needTicket] = [[], [], [], [], [], []];
  /** @type {SourceTicket[][]} */
  const [refusals, others] = [[], []];
  /** @type {Moves} */
  const moves = new Map();
  let undated = 0;

  // Most of a file that is imported again says what it said before, and needs no closer look.
  /** @type {string[]} */
  const toFetch = [];
  const unsettled = tickets.filter((listed) => {
    const { code } = listed;
    const last = unlisted.get(code);
    if (!last) return true;
    unlisted.delete(code);
    if (!isRepeated(last, listed)) return toFetch.push(code) > 0;
    const { status } = last;
    if (staysRefused(status, listed)) stillRefused.push({ code, is: { ...listed, status } });
    return false;
  });
  const fetched = await findSourcedTickets(db, event.id, toFetch);
  const storedByCode = new Map(fetched.map((ticket) => [ticket.code, ticket]));

  for (const listed of unsettled) {
    const { code, status = 'valid' } = listed;
    const was = storedByCode.get(code);
    if (isFirst ? status === 'refunded' : !was)
      moves.set(code, { from: isFirst ? 'valid' : 'new', to: status });
    const news = (was || listed.checkedInAt || listed.checkIns) && newsOf(was, listed, 'file', now);
    if (news && news.entries.some(({ at }) => at === now)) undated++;
    if (!was || !news) {
      others.push(listed);
      added.push({ code, is: listed });
      if (made.has(code) && status === 'valid') needTicket.push({ code, is: listed });
      continue;
    }
    const { values } = news;
    const [wasValid, isValid] = [was.status === 'valid', values.status === 'valid'];
    const group = wasValid === isValid ? changed : isValid ? validAgain : refused;
    const guest = { code, is: { ...values, checkedInAt: news.entries[0]?.at }, was };
    if (news.isWritten) (group === refused ? refusals : others).push(listed);
    if (news.isChanged) group.push(guest);
    if (news.isStillRefused) stillRefused.push(guest);
    if (was.status !== values.status) moves.set(code, { from: was.status, to: values.status });
    const isOutdated = !isSameSlip(was, values) || (group === validAgain && !was.printed);
    if (isOutdated && isValid && isMadeCode(code)) needTicket.push({ code, is: values });
  }

  const status = /** @type {Shown['status']} */ (ifMissing === 'void' ? 'void' : 'valid');
  // A ticket that no file has listed, or that was made valid after it went missing, is left alone.
  const missing = [...unlisted.values()]
    .filter(
      (t) =>
        t.status === 'valid' && t.imported && !wasMissing(blocksOf(lastImportedValues(t.imported))),
    )
    .map(({ code, imported }) => ({ code, is: { ...lastImportedValues(imported), status } }));
  const [gone, kept] = status === 'void' ? [missing, []] : [[], missing];
  /** @type {SourceTicket[]} */
  const absent = gone.map(({ code }) => ({ code, status: 'absent', list: known.list }));
  const cancelled = refused.filter(({ is }) => is.status === 'void' || is.status === 'unpaid');
  const isMany = (/** @type {number} */ n) => n > MASS_VOID_TICKETS && n > total * MASS_VOID_SHARE;
  // In the order of the index, each transaction touches few pages of it. Made codes keep theirs.
  if (made.size === 0) others.sort((a, b) => (a.code < b.code ? -1 : 1));
  const before = Object.fromEntries([...moves].map(([code, { from }]) => [code, from]));

  return {
    ...{ total, made, reissued, doubts, undated, added: added.length },
    changed: changed.length + refused.length + validAgain.length,
    voided: cancelled.length + gone.length,
    guests: { added, changed, voided: gone, kept, refused, validAgain, stillRefused, needTicket },
    undoes: undoneImport(memory, moves, ifMissing === 'keep' ? [] : missing, added.length),
    changes: moves.size > 0 ? { before, isFirst } : known.changes,
    isMassVoid: isMany(cancelled.length + gone.length),
    isManyMissing: isMany(cancelled.length + missing.length),
    writes: [...absent, ...refusals, ...others],
  };
}

/**
 * Whether a file looks older than the last import of one of the event's lists: it takes back much
 * of what that one did, and brings little that is new. One ticket is an ordinary correction.
 * @param {import('./importMemory.js').ImportMemory} memory
 * @param {Moves} moves
 * @param {Affected[]} missing
 * @param {number} added
 * @returns {{sales: string[], statuses: string[]} | undefined} The codes of what it takes back.
 */
function undoneImport({ lists }, moves, missing, added) {
  for (const { changes } of lists.values()) {
    if (!changes) continue;
    const { before, isFirst } = changes;
    const sales = missing.flatMap(({ code }) => (isFirst || before[code] === 'new' ? code : []));
    const statuses = [...moves].flatMap(([code, { to }]) => (before[code] === to ? code : []));
    if (isFirst && statuses.length === 0) continue;
    const undone = sales.length + statuses.length;
    const isMuch = undone > MASS_VOID_TICKETS || undone * 2 > Object.keys(before).length;
    if (isMuch && undone > Math.max(added, 1)) return { sales, statuses };
  }
}
