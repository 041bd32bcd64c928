import { conflictOf } from '../../../rules/conflict.js';
import { formatTime } from '../../component/base/format.js';
import { t } from '../../component/language/language.js';
import { noteLine } from '../../component/scan/results.js';
import { syncStateOf } from '../../redux/scan/row.js';
import { disagreementOf, summarizeConflict } from '../shared/conflictWords.js';
import { guestName, lookOfOthers, lookOfScan, nameOf } from '../shared/scanWords.js';

/**
 * A row of History. Its words are made only when it is drawn.
 * @typedef {object} Row
 * @property {string} id
 * @property {import('../../../rules/conflict.js').Conflict | null} conflict
 * @property {number} extraLines
 * @property {(now: number) => import('./ScanRow.js').RowWords} words
 */

/**
 * @param {import('../../redux/scan/row.js').Scan} scan
 * @param {boolean} withDoor
 * @returns {Row}
 */
export function ownRow(scan, withDoor) {
  const conflict = conflictOf(scan);
  return {
    id: scan.id,
    conflict,
    extraLines: (conflict ? 1 : 0) + (withDoor || scan.note ? 1 : 0),
    words(now) {
      const disagreement = disagreementOf(scan);
      return {
        name: nameOf(scan),
        look: lookOfScan(scan),
        time: formatTime(scan.scannedAt, scan.timezone, now),
        syncState: syncStateOf(scan),
        conflict: disagreement ? summarizeConflict(disagreement) : undefined,
        aside: [withDoor && scan.doorLabel, noteLine(scan.note)].filter(Boolean).join(' · '),
      };
    },
  };
}

/**
 * A conflict that a lead has from another phone.
 * @param {import('../../redux/scan/othersConflicts.js').OthersConflict} conflict
 * @param {boolean} withDoor
 * @returns {Row}
 */
export const othersRow = (conflict, withDoor) => ({
  id: conflict.scanId,
  conflict: conflict.conflict,
  extraLines: 2,
  words: (now) => ({
    name: guestName(conflict),
    look: lookOfOthers(conflict),
    time: formatTime(conflict.scannedAt, conflict.timezone, now),
    syncState: 'conflict',
    conflict: summarizeConflict(conflict),
    aside: [
      conflict.codeEnd && `…${conflict.codeEnd}`,
      withDoor && conflict.doorLabel,
      conflict.staff
        ? t('history.scannedByName', { name: conflict.staff })
        : t('history.onAnotherPhone'),
    ]
      .filter(Boolean)
      .join(' · '),
  }),
});
