/** What the server has erased must leave the phone too, whoever is signed in, or nobody. */
import { ERASURE_LIMIT } from '../../../rules/api.js';
import { isPending } from '../scan/life.js';
import { namesGuest, NO_NAMES } from '../scan/row.js';
import { selectAllScans } from '../scan/selectors.js';
import { writeScans } from '../scan/writer.js';
import { inChunks } from '../services/storage.js';

/** @import {Scan} from '../scan/row.js' */
/** @import {Thunk} from '../store.js' */

/**
 * A deleted event's scans all go, since no server can take them any more. A deleted account's unsent
 * scans stay until a colleague has delivered them, because those guests are inside.
 * @param {Scan} scan
 * @param {Set<string>} erased The ids of events, accounts and tickets.
 * @returns {import('../scan/writer.js').Change[]}
 */
function erasureOf(scan, erased) {
  if (erased.has(scan.eventId)) return [{ scan, move: 'eventDeleted' }];
  const disowns = erased.has(scan.userId) && !scan.disowned;
  if (disowns && !isPending(scan)) return [{ scan, move: 'removed' }];
  const facts = {
    ...(disowns && { disowned: true }),
    ...(erased.has(scan.ticketId ?? '') && namesGuest(scan) && NO_NAMES),
  };
  return Object.keys(facts).length > 0 ? [{ scan, facts }] : [];
}

/** @returns {Thunk<Promise<void>>} */
export const askForErasures =
  () =>
  async (dispatch, getState, { link }) => {
    const { server } = getState().account;
    const ids = new Set(
      selectAllScans(getState()).flatMap(({ eventId, userId }) => [eventId, userId]),
    );
    for (const some of server ? inChunks([...ids], ERASURE_LIMIT) : []) {
      const reply = await link.to({ server }).erasures(some);
      if (!reply.ok || reply.data.erased.length === 0) continue;
      const erased = new Set(reply.data.erased);
      await dispatch(
        writeScans(selectAllScans(getState()).flatMap((scan) => erasureOf(scan, erased))),
      );
    }
  };
