import { createServerClock } from './clock.js';
import { createLink } from './link.js';
import { createScanLog } from './scanLog.js';
import { createSeenCursors } from './seenCursors.js';
import { createStorage } from './storage.js';
import { createTicketList } from './tickets/ticketList.js';
import { createTokens } from './tokens.js';
import { createRolls } from './tickets/rolls.js';

/**
 * Everything outside the JavaScript engine.
 * @typedef {object} Device
 * @property {import('./clock.js').Clock} clock
 * @property {import('./storage.js').Disk} disk
 * @property {{play: (kind: import('./vibrations.js').FeedbackKind) => void}} feedback
 * @property {import('./tokens.js').Keychain} keychain
 * @property {typeof import('./socket.js').listenToRoom} listenToRoom
 * @property {() => string} newId
 * @property {(onChange: (connected: boolean) => void) => void} watchRadio
 * @property {(onChange: (active: boolean) => void) => void} watchForeground
 * @property {import('axios').AxiosAdapter} [adapter] The platform's own HTTP when left out.
 */

/** @param {Device} device */
export function createServices({ disk, adapter, keychain, ...device }) {
  const { clock, newId } = device;
  const storage = createStorage(disk);
  const serverClock = createServerClock(clock);
  const seenCursors = createSeenCursors(storage);
  return {
    ...device,
    storage,
    serverClock,
    seenCursors,
    link: createLink({ clock, serverClock, newId, adapter, seenCursors: seenCursors.all }),
    tokens: createTokens(keychain),
    scanLog: createScanLog(storage),
    rolls: createRolls(storage),
    ticketList: createTicketList({ storage, clock }),
  };
}

/** @typedef {ReturnType<typeof createServices>} Services */
