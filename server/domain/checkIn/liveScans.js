/** Scans whose guests are waiting at the door. Those that arrive together are decided together. */
import { findAccess } from '../../db/access.js';
import { findNamedScans } from '../../db/scanReports.js';
import { Refusal } from '../../refusal.js';
import { mayFetchList, mayScan, noAccess } from '../people/access.js';
import { identify } from '../people/tokens.js';
import { plainText } from '../text.js';
import { checkSeen } from '../timeline/cursors.js';
import { believableTime } from '../times.js';
import { recordScans } from './checkIn.js';

/** @import {Transaction} from '../../db/connection.js' */
/** @import {Access} from '../../db/access.js' */
/** @import {ScanRequest} from '../../../rules/api.js' */
/** @typedef {{tokenHash: string, seen?: string | string[], request: ScanRequest, hasWaited?: boolean}} LiveScan */
/** @typedef {import('./checkIn.js').Recorded & {mayList: boolean, staffOf?: Map<string, string | null>}} Answered */

/**
 * @param {{db: import('../../db/connection.js').Database, now: () => number}} context
 * @param {(connectionId: string) => Promise<void>} readNewTickets Gives a platform a moment to tell of new tickets.
 * @returns {(scan: LiveScan) => Promise<Answered>} It resolves once the scan is on disk.
 */
export function createValidator({ db, now }, readNewTickets) {
  /** @type {(tx: Transaction, scans: LiveScan[]) => ReturnType<typeof decide>} */
  const decideNow = (tx, scans) => decide(tx, scans, now());
  return async function validate(scan) {
    const result = await db.together(decideNow, scan);
    if (result instanceof Refusal) throw result;
    if (!('waitsFor' in result)) return result;
    await readNewTickets(result.waitsFor);
    return validate({ ...scan, hasWaited: true });
  };
}

/**
 * A refusal is a value here, since throwing it would undo the whole group.
 * @param {Transaction} tx
 * @param {LiveScan[]} scans
 * @param {number} now
 * @returns {Promise<(Answered | Refusal | {waitsFor: string})[]>}
 */
async function decide(tx, scans, now) {
  const accesses = await accessesOf(tx, scans, now);
  const presented = accesses.flatMap((access, place) =>
    access instanceof Refusal ? [] : present(scans[place], access, now),
  );
  const records = await recordScans(tx, presented, now);
  let next = 0;
  /** @type {Answered[]} */
  const forLeads = [];
  const answers = accesses.map((access) => {
    if (access instanceof Refusal) return access;
    const presentation = presented[next++];
    const recorded = records.get(presentation);
    if (!recorded && presentation.mayWait) return { waitsFor: String(access.connectionId) };
    if (!recorded) return new Refusal('conflict', 'This scan id is already in use.');
    const answered = Object.assign(recorded, { mayList: mayFetchList(access, now) });
    if (access.isLead) forLeads.push(answered);
    return answered;
  });
  await nameFirstScanners(tx, forLeads);
  return answers;
}

/**
 * @param {Transaction} tx
 * @param {LiveScan[]} scans Those with the same token, cursors and door share one look-up.
 * @param {number} now
 */
function accessesOf(tx, scans, now) {
  /** @type {Map<string, Promise<Access | Refusal>>} */
  const read = new Map();
  return Promise.all(
    scans.map((scan) => {
      const key = `${scan.tokenHash}\n${scan.seen ?? ''}\n${scan.request.sessionId}`;
      const access = read.get(key) ?? accessOf(tx, scan, now);
      read.set(key, access);
      return access;
    }),
  );
}

/**
 * @param {Transaction} tx
 * @param {LiveScan} scan
 * @param {number} now
 * @returns {Promise<Access | Refusal>}
 */
async function accessOf(tx, { tokenHash, seen, request }, now) {
  const caller = await identify(tx, tokenHash, now);
  if (caller instanceof Refusal) return caller;
  const [otherTimeline, access] = await Promise.all([
    checkSeen(tx, caller.orgId, seen),
    findAccess(tx, caller.userId, plainText(request.sessionId)),
  ]);
  return otherTimeline ?? access ?? noAccess();
}

/**
 * @param {LiveScan} scan
 * @param {Access} access
 * @param {number} now
 * @returns {import('./checkIn.js').Presentation}
 */
function present({ request, hasWaited }, access, now) {
  const { scanId, rawCode, deviceId, scannedAt, source, people } = request;
  const whyNot = access.revokedAt === null ? 'door_closed' : 'access_revoked';
  return {
    scanId: plainText(scanId),
    rawCode,
    deviceId: plainText(deviceId),
    scannedAt: believableTime(scannedAt, now),
    source: source ?? null,
    people,
    session: access,
    userId: access.userId,
    deliveredBy: null,
    access: mayScan(access, now) ? 'granted' : whyNot,
    mayList: mayFetchList(access, now),
    mayWait: Boolean(access.connectionId) && !hasWaited,
    shown: null,
  };
}

/**
 * A lead is also told who made the first scan of a duplicate.
 * @param {import('../../db/queries.js').Queries} db
 * @param {Answered[]} answers For leads.
 */
export async function nameFirstScanners(db, answers) {
  const duplicates = answers.filter(({ scan, mayList }) => mayList && scan.verdict === 'duplicate');
  const staffOf = await staffOfEntries(
    db,
    duplicates.map(({ ticket }) => ticket),
  );
  for (const answer of duplicates) answer.staffOf = staffOf;
}

/**
 * @param {import('../../db/queries.js').Queries} db
 * @param {({entries: {id: string}[]} | null | undefined)[]} tickets
 * @returns {Promise<Map<string, string | null>>} The name of whoever scanned each of their entries.
 */
export async function staffOfEntries(db, tickets) {
  const ids = tickets.flatMap((ticket) => ticket?.entries.map(({ id }) => id) ?? []);
  return new Map((await findNamedScans(db, ids)).map(({ id, staff }) => [id, staff]));
}
