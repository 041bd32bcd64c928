import { isSameLabel } from '../../../rules/verdict.js';
import {
  findErased,
  listCodesOfOrder,
  listCodesOfRef,
  listScansOfTickets,
  oweVacuum,
  reversionScans,
} from '../../db/erasure.js';
import { findHolders } from '../../db/platformRecords.js';
import { findLinkedEvent } from '../../db/platforms.js';
import { findSourcedTickets } from '../../db/ticketImport.js';
import { findTickets } from '../../db/tickets.js';
import { plainText } from '../text.js';
import { eraseImportedValues } from '../tickets/importMemory.js';
import { requireTicket, writeTickets } from '../tickets/tickets.js';
import { notifyDoors } from '../timeline/setUpChanges.js';
import { timelineOf } from '../timeline/versions.js';
import { clearFiles } from './files.js';

/** @import {Database} from '../../db/connection.js' */

/**
 * Erases one guest's name, notes, buyer and order for good, also from codes that their ticket had
 * before. If they bought the order, their name leaves its other tickets too. The tickets themselves
 * stay, with their status and their entries, and so do all counts.
 * @param {Database} db
 * @param {{eventId: string, code: string}} which
 * @param {number} now
 */
async function eraseInEvent(db, { eventId, code }, now) {
  const { ref, formerRef, order, holderName } = await requireTicket(db, eventId, code);
  const platformId = ref ?? formerRef;
  const own = platformId === null ? [code] : await listCodesOfRef(db, eventId, platformId);
  const ofOrder = order && holderName ? await listCodesOfOrder(db, eventId, order) : [];
  const tickets = await findTickets(db, eventId, [...own, ...ofOrder]);
  const bought = tickets.filter(
    ({ buyerName }) => holderName && isSameLabel(buyerName, holderName),
  );
  // A ticket with no guest of its own bears its buyer's name.
  const erased = tickets.filter(
    (ticket) =>
      own.includes(ticket.code) ||
      (bought.includes(ticket) && isSameLabel(ticket.holderName, holderName)),
  );
  const scans = await listScansOfTickets(
    db,
    eventId,
    erased.map(({ id }) => id),
  );

  await db.transaction(async (tx) => {
    const codes = [...erased, ...bought].map((ticket) => ticket.code);
    const changes = (await findSourcedTickets(tx, eventId, codes)).map((before) => ({
      before,
      after: {
        ...before,
        ...(erased.some(({ id }) => id === before.id) ? { erased: 1 } : { buyerErased: 1 }),
      },
    }));
    await writeTickets(tx, eventId, changes, now);
    await eraseImportedValues(
      tx,
      eventId,
      changes.map(({ after }) => after),
    );
    const { nextVersion } = await timelineOf(tx, eventId);
    await reversionScans(
      tx,
      scans.map((scan) => ({ ...scan, version: nextVersion() })),
    );
    // A lead's phone has the name on any conflict.
    await notifyDoors(tx, [eventId]);
    await oweVacuum(tx);
  });
  await clearFiles(db, now);
}

/**
 * Erases a guest. A ticket of a connected series may be in several of its events, and goes from all.
 * @type {typeof eraseInEvent}
 */
export async function eraseTicket(db, which, now) {
  const { ref, formerRef } = await requireTicket(db, which.eventId, which.code);
  const [linked, platformId] = [await findLinkedEvent(db, which.eventId), ref ?? formerRef];
  const holders =
    linked && platformId ? await findHolders(db, linked.connectionId, [platformId]) : [];
  for (const one of [...holders.filter(({ eventId }) => eventId !== which.eventId), which])
    await eraseInEvent(db, one, now);
}

/**
 * What a phone has to erase.
 * @param {import('../../db/queries.js').Queries} db
 * @param {string[]} ids Of the events and the accounts of which it holds scans.
 */
export const findErasures = (db, ids) => findErased(db, ids.map(plainText));
