import { findErased, listCodesOfRef, listScansOfTicket, reversionScans } from '../../db/erasure.js';
import { findSourcedTickets } from '../../db/ticketImport.js';
import { findTickets } from '../../db/tickets.js';
import { timelineOf } from '../timeline/versions.js';
import { plainText } from '../text.js';
import { eraseSourceWords } from '../tickets/importMemory.js';
import { requireTicket, writeTickets } from '../tickets/tickets.js';

/** @import {Database} from '../../db/connection.js' */

/**
 * Erases one guest's name, notes, buyer and order for good, also from codes that their ticket had
 * before. The ticket itself stays, with its status and its entries, and so do all counts.
 * @param {Database} db
 * @param {{eventId: string, code: string}} which
 * @param {number} now
 */
export async function eraseTicket(db, { eventId, code }, now) {
  const { ref, formerRef } = await requireTicket(db, eventId, code);
  const platformId = ref ?? formerRef;
  const codes = platformId === null ? [code] : await listCodesOfRef(db, eventId, platformId);
  for (const { id, code: each } of await findTickets(db, eventId, codes)) {
    const scans = await listScansOfTicket(db, eventId, id);
    await db.transaction(async (tx) => {
      const [before] = await findSourcedTickets(tx, eventId, [each]);
      await writeTickets(tx, eventId, [{ before, after: { ...before, erased: 1 } }], now);
      await eraseSourceWords(tx, eventId, id);
      const { nextVersion } = await timelineOf(tx, eventId);
      await reversionScans(
        tx,
        scans.map((scan) => ({ ...scan, version: nextVersion() })),
      );
    });
  }
  await db.scrub();
}

/**
 * What a phone has to erase.
 * @param {import('../../db/queries.js').Queries} db
 * @param {string[]} ids Of the events and the accounts of which it holds scans.
 */
export const findErasures = (db, ids) => findErased(db, ids.map(plainText));
