/** An event's scans as the organizer reads them, in exports and through the API. */
import { makesEntry } from '../../../rules/verdict.js';
import { findNamedScans, listChangedScans, listScanIds } from '../../db/scanReports.js';
import { isoTime, isoTimeOrNull } from '../times.js';
import { inPages } from './sorting.js';

/** @import {Queries} from '../../db/queries.js' */

const PAGE_SIZE = 2000;
const DELETED = '(deleted account)';

/** @param {{undoneBy: string | null, undoneByName: string | null}} undone */
export const undoerOf = ({ undoneBy, undoneByName }) =>
  undoneBy === null ? '(organizer)' : (undoneByName ?? DELETED);

/** @param {import('../../db/scanReports.js').NamedScan} scan */
function reportScan(scan) {
  const hasPassed = makesEntry(scan.outcome, scan.reason) && scan.undoneAt === null;
  return {
    version: scan.version,
    scanId: scan.id,
    sessionId: scan.sessionId,
    scannedAt: isoTime(scan.scannedAt),
    doorLabel: scan.doorLabel,
    checkpoint: scan.checkpoint || null,
    staff: scan.staff,
    staffEmail: scan.staffEmail,
    deliveredBy: scan.deliveredBy === null ? null : (scan.deliveredByName ?? DELETED),
    code: scan.code,
    holderName: scan.holderName,
    outcome: scan.outcome,
    serverOutcome: scan.serverOutcome,
    verdict: scan.verdict,
    reason: scan.reason,
    conflict: scan.conflict,
    mode: scan.mode,
    source: scan.source,
    undoneAt: isoTimeOrNull(scan.undoneAt),
    undoneBy: scan.undoneAt === null ? null : undoerOf(scan),
    settledAt: isoTimeOrNull(scan.settledAt),
    direction: scan.direction,
    people: hasPassed ? scan.people : 0,
    letIn: hasPassed && scan.direction === 'in',
  };
}

/**
 * Scans in the order of their last changes. One that is undone or settled, or whose door reports
 * what it showed, comes again.
 * @param {Queries} db
 * @param {string} eventId
 * @param {{after: number, upTo: number, limit: number}} page
 */
export async function scanChanges(db, eventId, page) {
  return (await listChangedScans(db, eventId, page)).map(reportScan);
}

/**
 * Oldest first. Only their order is held throughout, so a slow reader keeps no transaction open.
 * @param {Queries} db
 * @param {string} eventId
 */
export async function* scanPages(db, eventId) {
  for await (const ids of inPages(await listScanIds(db, eventId), PAGE_SIZE)) {
    yield (await findNamedScans(db, ids)).map(reportScan);
  }
}
