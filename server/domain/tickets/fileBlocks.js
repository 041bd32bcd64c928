/**
 * Which list blocks a ticket. An event may be made of several lists, such as a platform's export,
 * a seating list and this program's own export, and each takes back only its own block.
 */

/** @import {TicketStatus} from '../../../rules/verdict.js' */
/**
 * What each list last said against a ticket, oldest first. One that does not hold was overruled,
 * or only repeated another's.
 * @typedef {[list: string, said: TicketStatus | 'absent', holds: boolean][]} Blocks
 */

export const OWN_EXPORT = 'export';
/** Stands for the organizer or a platform, whose block a file's own has covered. */
const NO_FILE = '*';
/** Has the blocks that were stored before lists were told apart. */
const ANY_LIST = '';

/** @param {TicketStatus | 'absent'} said */
const statusOf = (said) => (said === 'absent' ? 'void' : said);
/** @param {Blocks} blocks Of these, the newest that holds. */
export const topOf = (blocks) => blocks.findLast(([, , holds]) => holds)?.[1];

/**
 * @param {{status: TicketStatus | 'absent' | null, blocks: Blocks | null}} word
 * @returns {Blocks}
 */
export const blocksOf = ({ status, blocks }) =>
  blocks ?? (status && status !== 'valid' ? [[ANY_LIST, status, true]] : []);

/**
 * The block that files alone have made, which a platform's newer word may lift.
 * @param {Blocks} blocks
 */
export const filesOwnBlock = (blocks) =>
  blocks.some(([list]) => list === NO_FILE) ? undefined : topOf(blocks);

/** @param {Blocks} blocks */
export const wasMissing = (blocks) => blocks.some(([, said]) => said === 'absent');

/**
 * @param {TicketStatus | undefined} current Undefined for a new ticket.
 * @param {Blocks} blocks
 * @param {import('./ticketNews.js').SourceTicket} said
 * @param {string | null} origin The list that first had the ticket.
 * @returns {{status: TicketStatus, blocks: Blocks}}
 */
export function afterFile(current, blocks, { status, isCleared, list = ANY_LIST }, origin) {
  const before = current ?? 'valid';
  const top = topOf(blocks);
  const isFilesDoing = top !== undefined && statusOf(top) === before;
  const unchanged = { status: before, blocks };

  if (status && status !== 'valid') {
    const isSame = (/** @type {Blocks[0]} */ [by, said]) =>
      said === status && (by === list || by === ANY_LIST);
    if (blocks.some(isSame)) return unchanged;
    /** @type {Blocks} */
    const others = blocks
      .filter(([by]) => by !== list && (isFilesDoing || by !== NO_FILE))
      .map(([by, said, holds]) => [by, said, holds && isFilesDoing]);
    const isEcho =
      status === 'absent' ? before !== 'valid' : list === OWN_EXPORT && status === before;
    if (isEcho) {
      return {
        status: before,
        blocks: [...blocks.filter(([by, , holds]) => by !== list || holds), [list, status, false]],
      };
    }
    if (before !== 'valid' && !isFilesDoing) others.push([NO_FILE, before, true]);
    return { status: statusOf(status), blocks: [...others, [list, status, true]] };
  }

  const isTakenBack = (/** @type {Blocks[0]} */ [by, said]) => {
    if (by === list) return said === 'absent' || status === 'valid' || Boolean(isCleared);
    if (status !== 'valid' || list === OWN_EXPORT) return false;
    return by === ANY_LIST || (said === 'absent' && list === origin);
  };
  if (!blocks.some(isTakenBack)) return unchanged;
  const left = blocks.filter((block) => !isTakenBack(block));
  const isAnyHeld = left.some(([by, , holds]) => holds && by !== NO_FILE);
  return {
    status: isFilesDoing ? statusOf(topOf(left) ?? 'valid') : before,
    blocks: isAnyHeld ? left : left.filter(([by]) => by !== NO_FILE),
  };
}
