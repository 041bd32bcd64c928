/**
 * An event's timeline. Whatever changes its tickets, scans or doors takes the next version. There is one
 * writer at a time, so versions are in commit order in every process. Each event has a counter of its own,
 * since a database's sequence is not in commit order, and so cannot be a cursor.
 */
import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { formatCursor } from '../../../rules/cursor.js';
import { addCommit } from '../../db/versions.js';
import { headOf } from './cursors.js';

/** @import {Transaction} from '../../db/connection.js' */

/**
 * @typedef {object} Timeline
 * @property {{daily: boolean, timezone: string}} days How the event counts its entries.
 * @property {() => number} nextVersion For one change to a ticket or a scan.
 * @property {() => void} announce For news that no push carries, so that phones ask for it: a
 *   change to the event, its doors or their staff, or a scan that is disputed, settled or undone.
 * @property {() => string} cursor A place in the timeline that has all that was written so far.
 */

/**
 * The event's timeline, for a transaction to add to. Calling it again within a commit costs nothing.
 * @param {Transaction} tx
 * @param {string} eventId
 * @returns {Promise<Timeline>}
 */
export const timelineOf = (tx, eventId) =>
  tx.once(`event ${eventId}`, async () => {
    const head = await headOf(tx, eventId);
    const next = { ...head, stamp: randomBytes(8).toString('base64url') };
    const isChanged = () => next.version > head.version;
    tx.beforeCommit(async () => isChanged() && addCommit(tx, next));
    return {
      days: { daily: head.daily === 1, timezone: head.timezone },
      nextVersion: () => ++next.version,
      announce: () => void (next.setupVersion = ++next.version),
      cursor: () => formatCursor(isChanged() ? next : head),
    };
  });

/** SQLite keeps no queue for its write lock, so the server gets it only if long work leaves it free. */
export const pauseForDoors = () => setTimeout(3);
