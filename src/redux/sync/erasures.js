/**
 * What the server has erased must leave the phone too, whoever is signed in, or nobody. The same call
 * tells a phone with nobody signed in of a restore.
 */
import { ERASURE_LIMIT } from '../../../rules/limits.js';
import { ask } from '../connection/ask.js';
import { isPending } from '../scan/life.js';
import { isBlanked, NO_NAMES } from '../scan/row.js';
import { selectAllScans } from '../scan/selectors.js';
import { writeScans } from '../scan/writer.js';
import { inChunks } from '../services/storage.js';
import { lostEventDeleted } from '../door/state.js';

/** @import {Scan} from '../scan/row.js' */
/** @import {Store} from '../store.js' */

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
    ...(erased.has(scan.ticketId ?? '') && !isBlanked(scan) && NO_NAMES),
  };
  return Object.keys(facts).length > 0 ? [{ scan, facts }] : [];
}

/** @param {Store} store */
export async function askForErasures(store) {
  const { dispatch, getState, rolls, runtime } = store;
  const ids = new Set(
    selectAllScans(getState())
      .flatMap(({ eventId, userId }) => [eventId, userId])
      .concat(rolls.eventIds(), getState().sessions.lost?.eventId ?? []),
  );
  for (const some of inChunks([...ids], ERASURE_LIMIT)) {
    const reply = await ask(store, (api) => api.erasures(some), {
      isProbe: false,
      needsSignIn: false,
    });
    if (!reply.ok) continue;
    if (reply.data.restored) runtime.restore.recover(reply.data.restored);
    const erased = new Set(reply.data.erased);
    rolls.forgetNames(erased);
    if (erased.has(getState().sessions.lost?.eventId ?? '')) dispatch(lostEventDeleted());
    await writeScans(
      store,
      selectAllScans(getState()).flatMap((scan) => erasureOf(scan, erased)),
    );
  }
}
