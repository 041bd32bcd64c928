import { newEntry } from '../../../../rules/entries.js';

/** @import {ListedTicket} from '../../../../rules/api.js' */
/** @import {Entry} from '../../../../rules/entries.js' */

/** @param {string} [time] */
export const parseTime = (time) => (time ? Date.parse(time) : null);

/**
 * A list that storage format 1 or 2 kept has no `log`, only each checkpoint's way in.
 * @param {ListedTicket} listed
 * @returns {Entry[]}
 */
function entriesOf({ log, checkedInAt, doorLabel, scanId, entries = [] }) {
  if (log)
    return log.map((one) => ({
      ...one,
      at: Date.parse(one.at),
      undoneAt: parseTime(one.undoneAt),
    }));
  const main = checkedInAt ? [{ checkpoint: '', checkedInAt, doorLabel, scanId }] : [];
  return [...main, ...entries].map(({ scanId: id = '', checkedInAt: at, ...place }) =>
    newEntry({ id, at: Date.parse(at), ...place }),
  );
}

/**
 * A listed ticket as the verdict reads it.
 * @param {ListedTicket} listed
 * @returns {import('../../../../rules/verdict.js').JudgedTicket}
 */
export const asJudged = (listed) => ({
  status: listed.status,
  ticketType: listed.ticketType,
  partySize: listed.partySize,
  validFrom: parseTime(listed.validFrom),
  validUntil: parseTime(listed.validUntil),
  entries: entriesOf(listed),
  foldedUntil: parseTime(listed.foldedUntil),
});
