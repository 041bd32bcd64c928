import { inChunks } from '../storage.js';

/** @typedef {{ticketId: string, holderName: string, ticketType: string, inside: Record<string, number>}} GuestInside
 *   `inside` counts a ticket's people by checkpoint. */
/** @typedef {{takenAt: string, guests: GuestInside[]}} Roll */

const PREFIX = 'roll:';
/** Android cannot read back a value of over 2 MB. */
const GUESTS_PER_KEY = 1000;

/**
 * Who was inside when an event's last door closed. A roll has no codes, so it can stay on the phone once
 * the ticket list has had to go.
 * @param {import('../storage.js').Storage} storage
 */
export function createRolls(storage) {
  /** @type {Map<string, Roll>} */
  const rolls = new Map();

  /** @param {string} eventId */
  function remove(eventId) {
    rolls.delete(eventId);
    storage.removeAll(`${PREFIX}${eventId}:`);
  }

  /** @type {(eventId: string, roll: Roll) => void} */
  function keep(eventId, roll) {
    remove(eventId);
    rolls.set(eventId, roll);
    const parts = roll.guests.length > 0 ? inChunks(roll.guests, GUESTS_PER_KEY) : [[]];
    storage.write(
      parts.map((guests, n) => [`${PREFIX}${eventId}:${n}`, { ...roll, eventId, guests }]),
    );
  }

  return {
    keep,
    async load() {
      rolls.clear();
      for (const { eventId, takenAt, guests } of (await storage.readAll(PREFIX)).values())
        rolls.set(eventId, { takenAt, guests: (rolls.get(eventId)?.guests ?? []).concat(guests) });
    },
    /** @param {string} eventId */
    of: (eventId) => rolls.get(eventId),
    eventIds: () => [...rolls.keys()],
    /** @param {string[]} eventIds */
    keepOnly: (eventIds) =>
      [...rolls.keys()].filter((id) => !eventIds.includes(id)).forEach(remove),

    /** @param {Set<string>} erased Ticket ids. Those guests still count, with no name. */
    forgetNames(erased) {
      const isNamed = (/** @type {GuestInside} */ one) =>
        one.holderName && erased.has(one.ticketId);
      for (const [eventId, { takenAt, guests }] of [...rolls]) {
        if (!guests.some(isNamed)) continue;
        const left = guests.map((one) => (isNamed(one) ? { ...one, holderName: '' } : one));
        keep(eventId, { takenAt, guests: left });
      }
    },
  };
}
