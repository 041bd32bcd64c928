/** Writes the server's answers into scan rows, whether they came with an upload, a receipt or a poll. */
import { versionAt } from '../../../rules/cursor.js';
import { isPending } from './life.js';
import { awaitsHandBack, factsOf } from './row.js';
import { selectAllScans } from './selectors.js';
import { fromAnswer } from './wire.js';
import { writeScans } from './writer.js';

/** @import {ScanResult} from '../../../rules/api.js' */
/** @import {Store} from '../store.js' */
/** @import {Scan} from './row.js' */

/**
 * @param {Store} store
 * @param {{row: Scan, result: ScanResult, isDelivered: boolean}[]} answers `isDelivered`: the server has
 *   now heard all that the row has to tell.
 * @returns {Promise<boolean>} Whether they are on disk.
 */
export function takeAnswers(store, answers) {
  const changes = answers.map(({ row, result, isDelivered }) => {
    store.ticketList.learn(row.eventId, result.listed);
    const facts = fromAnswer(result);
    if (isPending(row) && !isDelivered) facts.undoneAt ??= row.undoneAt;
    if (result.madeBy) facts.userId = result.madeBy;
    const isStale = versionAt(result.cursor) < versionAt(row.cursor);
    const move = isDelivered ? /** @type {const} */ ('answered') : undefined;
    return { scan: row, move, facts: isStale ? factsOf({ ...row, ...facts }) : facts };
  });
  const saved = writeScans(store, changes);
  const disowned = answers.filter(({ row }) => row.disowned);
  writeScans(
    store,
    disowned.map(({ row }) => ({ scan: row, move: 'removed' })),
  );
  return saved;
}

/**
 * Takes the news that some of this phone's scans have been disputed, settled or undone.
 * @param {Store} store
 * @param {ScanResult[]} results
 * @returns {boolean} False if some must be fetched again, because their rows have receipts to hand back first.
 */
export function takeRevisions(store, results) {
  if (results.length === 0) return true;
  const rows = new Map(selectAllScans(store.getState()).map((row) => [row.id, row]));
  const answers = results.flatMap((result) => {
    const row = rows.get(result.scanId);
    return row ? { row, result, isDelivered: false } : [];
  });
  const ready = answers.filter(({ row }) => !awaitsHandBack(row));
  takeAnswers(store, ready);
  return ready.length === answers.length;
}
