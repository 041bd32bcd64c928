/**
 * Which list blocks a ticket. An event may be made of several lists, such as a platform's export,
 * a seating list and this program's own export, and each takes back only its own block.
 */

import { publicStatus } from '../../../rules/verdict.js';

/** @import {TicketStatus} from '../../../rules/verdict.js' */
/**
 * What each list last said against a ticket, oldest first. One that does not hold was overruled,
 * or only repeated another's.
 * @typedef {[list: string, reason: TicketStatus | 'absent', holds: boolean][]} Blocks
 */

export const OWN_EXPORT = 'export';
/** Stands for the organizer or a platform, whose block a file's own has covered. */
const NO_FILE = '*';
/** Has the blocks that were stored before lists were told apart. */
const ANY_LIST = '';

/** @param {TicketStatus | 'absent'} reason */
const statusOf = (reason) => (reason === 'absent' ? 'void' : reason);
/**
 * Earlier versions read an unpaid ticket as void, so that this change is no news.
 * @type {(before: unknown, now: unknown) => boolean}
 */
export const isFiner = (before, now) => before === 'void' && now === 'unpaid';
/** @param {Blocks} blocks Of these, the newest that holds. */
export const topOf = (blocks) => blocks.findLast(([, , holds]) => holds)?.[1];

/**
 * @param {{status?: TicketStatus | 'absent', blocks?: Blocks}} values
 * @returns {Blocks}
 */
export const blocksOf = ({ status, blocks }) =>
  blocks ?? (status && status !== 'valid' ? [[ANY_LIST, status, true]] : []);

/**
 * The block that files alone have made, which a platform may lift.
 * @param {Blocks} blocks
 */
export const filesOwnBlock = (blocks) =>
  blocks.some(([list]) => list === NO_FILE) ? undefined : topOf(blocks);

/** @param {Blocks} blocks */
export const wasMissing = (blocks) => blocks.some(([, reason]) => reason === 'absent');

/**
 * @param {TicketStatus | undefined} current Undefined for a new ticket.
 * @param {Blocks} blocks
 * @param {import('./ticketNews.js').SourceTicket} given
 * @param {string | undefined} origin The list that first had the ticket.
 * @returns {{status: TicketStatus, blocks: Blocks}}
 */
export function afterFile(current, blocks, { status, isCleared, list = ANY_LIST }, origin) {
  const before = current ?? 'valid';
  const top = topOf(blocks);
  const isFilesDoing = top !== undefined && statusOf(top) === before;
  const unchanged = { status: before, blocks };

  if (status && status !== 'valid') {
    const same = blocks.find(
      ([by, reason]) =>
        (reason === status || isFiner(reason, status)) && (by === list || by === ANY_LIST),
    );
    if (same?.[1] === status) return unchanged;
    if (same) {
      /** @type {Blocks} */
      const finer = blocks.map((block) => (block === same ? [same[0], status, same[2]] : block));
      return { status: isFilesDoing ? statusOf(topOf(finer) ?? before) : before, blocks: finer };
    }
    /** @type {Blocks} */
    const others = blocks
      .filter(([by]) => by !== list && (isFilesDoing || by !== NO_FILE))
      .map(([by, reason, holds]) => [by, reason, holds && isFilesDoing]);
    const isEcho =
      status === 'absent'
        ? before !== 'valid'
        : list === OWN_EXPORT && [before, publicStatus(before).status].includes(status);
    if (isEcho) {
      return {
        status: before,
        blocks: [...blocks.filter(([by, , holds]) => by !== list || holds), [list, status, false]],
      };
    }
    if (before !== 'valid' && !isFilesDoing) others.push([NO_FILE, before, true]);
    return { status: statusOf(status), blocks: [...others, [list, status, true]] };
  }

  const isTakenBack = (/** @type {Blocks[0]} */ [by, reason]) => {
    if (by === list) return reason === 'absent' || status === 'valid' || Boolean(isCleared);
    if (status !== 'valid' || list === OWN_EXPORT) return false;
    return by === ANY_LIST || (reason === 'absent' && list === origin);
  };
  if (!blocks.some(isTakenBack)) return unchanged;
  const left = blocks.filter((block) => !isTakenBack(block));
  const isAnyHeld = left.some(([by, , holds]) => holds && by !== NO_FILE);
  return {
    status: isFilesDoing ? statusOf(topOf(left) ?? 'valid') : before,
    blocks: isAnyHeld ? left : left.filter(([by]) => by !== NO_FILE),
  };
}
