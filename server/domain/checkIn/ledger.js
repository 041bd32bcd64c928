/**
 * What a group of scans reads and writes in one event. It is read at once and written at once, so
 * fifty scans cost as few statements as one.
 */
import { addAdmissions, markReadmitted } from '../../db/entries.js';
import { findScans, saveScans } from '../../db/scans.js';
import { findCodesElsewhere, findTickets } from '../../db/tickets.js';
import { lockEvent } from '../changes/versions.js';

/** @typedef {import('../../db/connection.js').Database} Database */
/** @typedef {import('../../db/connection.js').Transaction} Transaction */
/** @typedef {import('../../db/scans.js').Scan} Scan */
/** @typedef {import('../../db/tickets.js').Ticket} Ticket */
/** @typedef {Awaited<ReturnType<typeof openLedger>>} Ledger */

/** Another writer admitted a ticket after it was read here. */
class LostRace extends Error {}

/**
 * A transaction that uses ledgers. One that loses a race is undone and run again, and then finds
 * the ticket used.
 * @template T
 * @param {Database} db
 * @param {(tx: Transaction) => Promise<T>} work
 * @returns {Promise<T>}
 */
export function ledgerTransaction(db, work) {
  return db.transaction(work).catch((error) => {
    if (error instanceof LostRace) return ledgerTransaction(db, work);
    throw error;
  });
}

/**
 * @param {Transaction} tx
 * @param {{orgId: string, eventId: string}} event
 * @param {{scanIds: string[], codes: string[]}} wanted The tickets of those scans are read too.
 */
export async function openLedger(tx, event, { scanIds, codes }) {
  const { eventId } = event;
  const history = await lockEvent(tx, eventId);
  const known = await findScans(tx, scanIds);
  const found = await findTickets(tx, eventId, [...codes, ...known.flatMap((s) => s.code ?? [])]);
  const tickets = new Map(found.map((ticket) => [ticket.code, ticket]));
  const missing = codes.filter((code) => !tickets.has(code));
  const codesElsewhere = new Set(await findCodesElsewhere(tx, event, missing));

  const stored = new Map(known.map((scan) => [scan.id, scan]));
  /** @type {Map<string, Scan>} */
  const written = new Map();
  /** @type {import('../../db/entries.js').NewAdmission[]} */
  const admissions = [];
  /** @type {{ticketId: string, checkpoint: string, scanId: string}[]} */
  const readmissions = [];

  return {
    cursor: history.cursor,
    /** @param {string} id */
    scan: (id) => written.get(id) ?? stored.get(id),
    /** @param {string} code */
    ticket: (code) => tickets.get(code),
    /** @param {Scan} scan */
    ticketOf: (scan) =>
      scan.ticketId && scan.eventId === eventId ? tickets.get(scan.code ?? '') : undefined,
    /** @param {string} code */
    isElsewhere: (code) => codesElsewhere.has(code),

    /** @param {Scan} scan A new object, which is given its version here. */
    write(scan) {
      scan.version = history.nextVersion();
      written.set(scan.id, scan);
      return scan;
    },

    /**
     * @param {Ticket} ticket
     * @param {Scan} scan
     * @param {string} doorLabel
     */
    admit(ticket, { id: scanId, sessionId, checkpoint, scannedAt: checkedInAt }, doorLabel) {
      const { id: ticketId } = ticket;
      const version = (ticket.version = history.nextVersion());
      const readmittedBy = null;
      ticket.admissions.push({
        checkpoint,
        checkedInAt,
        scanId,
        sessionId,
        doorLabel,
        readmittedBy,
      });
      admissions.push({ eventId, version, ticketId, checkpoint, sessionId, scanId, checkedInAt });
    },

    /**
     * @param {Ticket} ticket
     * @param {import('../../db/tickets.js').StandingAdmission} admission
     * @param {string} scanId
     */
    readmit(ticket, admission, scanId) {
      admission.readmittedBy = scanId;
      readmissions.push({ ticketId: ticket.id, checkpoint: admission.checkpoint, scanId });
    },

    async save() {
      const scans = [...written.values()].map((scan) => ({ scan, stored: stored.get(scan.id) }));
      const [added] = await Promise.all([
        addAdmissions(tx, admissions),
        saveScans(tx, scans),
        ...readmissions.map((place) => markReadmitted(tx, place, place.scanId)),
      ]);
      if (added < admissions.length) throw new LostRace();
    },
  };
}
