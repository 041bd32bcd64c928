import { parseCursor } from '../../../rules/cursor.js';
import { SEEN_LIMIT } from '../../../rules/headers.js';

const KEY = 'seen';

/**
 * The newest cursor that this phone has heard of each event. Every request carries them, so that
 * a server that has been restored to before one of them says so. They outlive lists and sign-ins,
 * as the scans that they stand for do.
 * @param {import('./storage.js').Storage} storage
 */
export function createSeenCursors(storage) {
  /** @type {Map<string, {cursor: string, version: number}>} By event, with the most recently changed at the end. */
  const newest = new Map();
  let unsaved = false;

  const all = () => Array.from(newest.values(), ({ cursor }) => cursor);

  /** @param {unknown} cursor */
  function note(cursor) {
    const place = typeof cursor === 'string' && parseCursor(cursor);
    if (!place || place.version <= (newest.get(place.eventId)?.version ?? 0)) return;
    newest.delete(place.eventId);
    newest.set(place.eventId, { cursor, version: place.version });
    if (newest.size > SEEN_LIMIT) newest.delete([...newest.keys()][0]);
    unsaved = true;
  }

  /** Writes go to disk in order, so whatever is stored after this call is stored after them. */
  async function save() {
    if (!unsaved) return;
    unsaved = false;
    if (!(await storage.write([[KEY, all()]]))) unsaved = true;
  }

  return {
    all,
    note,
    save,
    async load() {
      const stored = (await storage.read([KEY])).get(KEY);
      if (Array.isArray(stored)) stored.forEach(note);
    },
    /** @param {string[]} eventIds */
    forget(eventIds) {
      for (const eventId of eventIds) newest.delete(eventId);
      unsaved = true;
      return save();
    },
  };
}
