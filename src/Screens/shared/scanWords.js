import { groupOf } from '../../../rules/conflict.js';
import { t } from '../../component/language/language.js';
import { lookFor, lookOf, NOT_ADMITTED, UNDONE } from '../../component/scan/results.js';

/** @import {Scan} from '../../redux/scan/row.js' */

/** @type {() => Record<'pending' | 'synced' | 'conflict' | 'local', import('../../component/base/Tag.js').TagProps>} */
export const syncTags = () => ({
  pending: { label: t('history.pending'), icon: 'cloud-upload-outline', tone: 'warning' },
  synced: { label: t('history.synced'), icon: 'cloud-check-outline', tone: 'muted' },
  conflict: { label: t('history.conflict'), icon: 'flag', tone: 'conflict' },
  local: { label: t('history.onThisPhone'), icon: 'cellphone', tone: 'muted' },
});

/** @param {{holderName?: string, erased?: boolean}} guest */
export const guestName = ({ holderName, erased }) =>
  erased ? t('find.erasedGuest') : holderName || t('history.guestWithNo');

/**
 * A code that came from the search is never shown, since it is a working ticket that the guest did
 * not present.
 * @param {Scan} scan
 */
export const nameOf = (scan) =>
  scan.holderName || scan.erased || scan.source === 'search'
    ? guestName(scan)
    : scan.code || t('history.notTicketCode');

/**
 * What the door showed, with its direction and people.
 * @param {Scan} scan
 */
export const lookAtDoor = (scan) => lookFor({ ...scan, result: scan.outcome });

/**
 * How a scan stands in a list.
 * @param {Scan} scan
 */
export const lookOfScan = (scan) => (scan.undoneAt ? UNDONE : lookAtDoor(scan));

/**
 * What another phone showed. The server keeps a rejection's outcome and not its card, which may have
 * read Wrong door, Expired or Not checked, so no cause is named.
 * @param {import('../../../rules/api.js').SessionConflict} conflict
 */
export const lookOfOthers = ({ outcome }) =>
  groupOf({ outcome }) === 'rejected' ? NOT_ADMITTED : lookOf(outcome);

/**
 * The server's own view of a ticket, which says nothing of what the door did.
 * @param {import('../../../rules/verdict.js').Verdict} verdict
 * @param {import('../../../rules/verdict.js').Reason} [reason]
 */
export const describeVerdict = (verdict, reason) =>
  verdict === 'admitted' ? t('history.validTicket') : lookOf(verdict, reason).word();
