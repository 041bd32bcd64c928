/**
 * Which list refuses a ticket. An event may be made of several lists, such as a platform's export,
 * a seating list and this program's own export, and each takes back only its own refusal.
 */

/** @import {TicketStatus} from '../../../rules/verdict.js' */
/**
 * What each list last said against a ticket, oldest first. One that does not hold was overruled,
 * or only repeated another's.
 * @typedef {[list: string, said: TicketStatus | 'absent', holds: boolean][]} Refusals
 */

export const OWN_EXPORT = 'export';
/** Stands for the organizer or a platform, whose refusal a file's own has covered. */
const NO_FILE = '*';
/** Has the refusals that were stored before lists were told apart. */
const ANY_LIST = '';

/** @param {TicketStatus | 'absent'} said */
const statusOf = (said) => (said === 'absent' ? 'void' : said);
/** @param {Refusals} refusals Of these, the newest that holds. */
export const topOf = (refusals) => refusals.findLast(([, , holds]) => holds)?.[1];

/**
 * @param {{status: TicketStatus | 'absent' | null, refusals: Refusals | null}} word
 * @returns {Refusals}
 */
export const refusalsOf = ({ status, refusals }) =>
  refusals ?? (status && status !== 'valid' ? [[ANY_LIST, status, true]] : []);

/**
 * The refusal that files alone have made, which a platform's newer word may lift.
 * @param {Refusals} refusals
 */
export const filesOwnRefusal = (refusals) =>
  refusals.some(([list]) => list === NO_FILE) ? undefined : topOf(refusals);

/** @param {Refusals} refusals */
export const wasMissing = (refusals) => refusals.some(([, said]) => said === 'absent');

/**
 * @param {TicketStatus | undefined} current Undefined for a new ticket.
 * @param {Refusals} refusals
 * @param {import('./ticketNews.js').SourceTicket} said
 * @param {string | null} origin The list that first had the ticket.
 * @returns {{status: TicketStatus, refusals: Refusals}}
 */
export function afterFile(current, refusals, { status, isCleared, list = ANY_LIST }, origin) {
  const before = current ?? 'valid';
  const top = topOf(refusals);
  const isFilesDoing = top !== undefined && statusOf(top) === before;
  const unchanged = { status: before, refusals };

  if (status && status !== 'valid') {
    const isSame = (/** @type {Refusals[0]} */ [by, said]) =>
      said === status && (by === list || by === ANY_LIST);
    if (refusals.some(isSame)) return unchanged;
    /** @type {Refusals} */
    const others = refusals
      .filter(([by]) => by !== list && (isFilesDoing || by !== NO_FILE))
      .map(([by, said, holds]) => [by, said, holds && isFilesDoing]);
    const isEcho =
      status === 'absent' ? before !== 'valid' : list === OWN_EXPORT && status === before;
    if (isEcho) {
      return {
        status: before,
        refusals: [
          ...refusals.filter(([by, , holds]) => by !== list || holds),
          [list, status, false],
        ],
      };
    }
    if (before !== 'valid' && !isFilesDoing) others.push([NO_FILE, before, true]);
    return { status: statusOf(status), refusals: [...others, [list, status, true]] };
  }

  const isTakenBack = (/** @type {Refusals[0]} */ [by, said]) => {
    if (by === list) return said === 'absent' || status === 'valid' || Boolean(isCleared);
    if (status !== 'valid' || list === OWN_EXPORT) return false;
    return by === ANY_LIST || (said === 'absent' && list === origin);
  };
  if (!refusals.some(isTakenBack)) return unchanged;
  const left = refusals.filter((refusal) => !isTakenBack(refusal));
  const isAnyHeld = left.some(([by, , holds]) => holds && by !== NO_FILE);
  return {
    status: isFilesDoing ? statusOf(topOf(left) ?? 'valid') : before,
    refusals: isAnyHeld ? left : left.filter(([by]) => by !== NO_FILE),
  };
}
