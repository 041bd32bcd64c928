/** A ticket's entries are the one record of who went through a door. All else follows from them. */

/**
 * One passage through a door. Times are epoch milliseconds.
 * @typedef {object} Entry
 * @property {string} id At a door, the id of the scan that made it.
 * @property {string} checkpoint Empty for the event's main one.
 * @property {'in' | 'out'} direction
 * @property {number} people
 * @property {boolean} [reentry] It is a way in at a door that admits again and again.
 * @property {number} at
 * @property {string | null} doorLabel Null when the ticketing platform made it.
 * @property {number | null} undoneAt An entry stands until it is undone.
 * @property {{entries: number, waysIn: number, came: number, spans?: import('./policy.js').Span[]}} [folds] Makes it a summary of that many older entries
 *   at its checkpoint. It has the first way in's id, time and door, and its `people` are those whom
 *   the entries left inside. So the functions here take it as any other way in.
 */

/**
 * The entries that stand at a checkpoint, by time. At one instant a way in comes before a way out.
 * @template {Entry} T
 * @param {readonly T[]} entries
 * @param {string} checkpoint
 */
export const standingAt = (entries, checkpoint) =>
  entries
    .filter((entry) => entry.checkpoint === checkpoint && entry.undoneAt === null)
    .sort((a, b) => a.at - b.at || Number(a.direction === 'out') - Number(b.direction === 'out'));

/**
 * The spec's `checkedInAt`, and what a Duplicate card calls the first scan.
 * @template {Entry} T
 * @param {readonly T[]} entries
 * @param {string} checkpoint
 */
export const firstWayIn = (entries, checkpoint) =>
  standingAt(entries, checkpoint).find(({ direction }) => direction === 'in');

/** @param {readonly Entry[]} entries */
export const checkpointsIn = (entries) => [...new Set(entries.map(({ checkpoint }) => checkpoint))];

/**
 * Plays a checkpoint's entries back by time, so the order in which they arrived does not matter.
 * @param {readonly Entry[]} entries
 * @param {string} checkpoint
 * @param {number} partySize
 * @returns {{inside: number, came: number, excess: number}} `came` is the most who were inside at once,
 *   since a later way in may be a return. `excess` is how many were let in with no room left.
 */
export function occupancy(entries, checkpoint, partySize) {
  let [inside, came, excess] = [0, 0, 0];
  for (const entry of standingAt(entries, checkpoint)) {
    const next = insideAfter(inside, entry);
    excess += Math.max(0, next - partySize);
    inside = Math.min(Math.max(next, 0), partySize);
    came = Math.max(came, inside, entry.folds?.came ?? 0);
  }
  return { inside, came, excess };
}

/**
 * Whoever passes a re-entry door may be inside already, so it raises the number and does not add to it.
 * @param {number} inside
 * @param {Pick<Entry, 'direction' | 'people' | 'reentry'>} entry
 */
export const insideAfter = (inside, { direction, people, reentry }) =>
  direction === 'out' ? inside - people : reentry ? Math.max(inside, people) : inside + people;

/**
 * Whether a way in can be added with nobody, then or later, finding the ticket's places taken.
 * @param {readonly Entry[]} entries
 * @param {number} partySize
 * @param {Pick<Entry, 'checkpoint' | 'people' | 'at'>} wayIn
 */
export function hasRoom(entries, partySize, { checkpoint, people, at }) {
  const added = newEntry({ id: '', checkpoint, people, at, doorLabel: null });
  const { excess } = occupancy(entries, checkpoint, partySize);
  return occupancy([...entries, added], checkpoint, partySize).excess === excess;
}

/**
 * @param {Pick<Entry, 'id' | 'checkpoint' | 'at' | 'doorLabel'> & Partial<Entry>} passage By default,
 *   one person's way in.
 * @returns {Entry}
 */
export function newEntry({ id, checkpoint, direction = 'in', people = 1, reentry, at, doorLabel }) {
  return {
    id,
    checkpoint,
    direction,
    people,
    ...(reentry && { reentry }),
    at,
    doorLabel,
    undoneAt: null,
  };
}

/**
 * @param {Entry} entry
 * @returns {import('./api.js').FirstScan}
 */
export const asFirstScan = ({ id, at, doorLabel }) => ({
  scanId: doorLabel === null ? null : id,
  scannedAt: new Date(at).toISOString(),
  doorLabel,
});
