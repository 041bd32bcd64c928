/**
 * An event's timeline. Whatever changes its tickets, scans or doors first locks the event, and then
 * takes the next version, so versions are in commit order in every process.
 */
import { randomBytes } from 'node:crypto';
import { formatCursor } from '../../../rules/cursor.js';
import { addCommit, lockEventRow } from '../../db/versions.js';

/** @typedef {import('../../db/connection.js').Transaction} Transaction */

/**
 * @typedef {object} LockedEvent
 * @property {() => number} nextVersion For one change to a ticket or a scan.
 * @property {() => void} setupChanged For a change to the event, its sessions or their staff.
 * @property {() => string} cursor A place in the timeline that has all that was written so far.
 */

/**
 * Makes other writers to this event wait until the commit. Call it before reading what a write
 * depends on. Calling it again within a commit costs nothing.
 * @param {Transaction} tx
 * @param {string} eventId
 * @returns {Promise<LockedEvent>}
 */
export const lockEvent = (tx, eventId) =>
  tx.once(`event ${eventId}`, async () => {
    const head = await lockEventRow(tx, eventId);
    const next = { ...head, stamp: randomBytes(8).toString('base64url') };
    const isChanged = () => next.version > head.version;
    tx.beforeCommit(async () => isChanged() && addCommit(tx, next));
    return {
      nextVersion: () => ++next.version,
      setupChanged: () => void (next.setupVersion = ++next.version),
      cursor: () => formatCursor(isChanged() ? next : head),
    };
  });
