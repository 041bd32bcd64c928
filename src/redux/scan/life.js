/**
 * A scan's life: for each state, the moves that it allows and the state that each leads to.
 * A pending scan can be deleted only with its event, so no scan that the server still needs is lost.
 */
export const TRANSITIONS = /** @type {const} */ ({
  // A code has just been read.
  new: { asked: 'asking', greenSaved: 'showing', decided: 'queued', turnedDown: 'noted' },
  // It is going to disk, and then to the server, while the guest waits.
  asking: {
    answered: 'answered',
    admitted: 'showingAnswered',
    greenSaved: 'showing',
    decided: 'queued',
    turnedDown: 'noted',
    interrupted: 'queued',
    withdrawn: 'gone',
  },
  // The phone's own green is going to disk, and then to the screen.
  showing: { shown: 'queued', interrupted: 'queued', notSaved: 'queued', withdrawn: 'gone' },
  // The same for the server's green.
  showingAnswered: {
    shown: 'answered',
    interrupted: 'queued',
    notSaved: 'queued',
    serverRestored: 'showing',
  },
  // Pending: the server does not know what the door showed.
  queued: { answered: 'answered', undone: 'queued', eventDeleted: 'gone' },
  // Pending again, since it has been undone.
  resending: {
    answered: 'answered',
    undone: 'resending',
    eventDeleted: 'gone',
  },
  // Pending again, since a restore may have lost it. Its receipt is all that the server needs.
  lost: { answered: 'answered', undone: 'resending', eventDeleted: 'gone' },
  // It goes up with a later sync. No ticket depends on it, so it does not block leaving.
  noted: { answered: 'answered', removed: 'gone', eventDeleted: 'gone' },
  // The server has it.
  answered: { undone: 'resending', serverRestored: 'lost', removed: 'gone', eventDeleted: 'gone' },
  gone: {},
});

/** @typedef {keyof typeof TRANSITIONS} ScanState */
/** @typedef {{[S in ScanState]: keyof (typeof TRANSITIONS)[S]}[ScanState]} Move */
/** @typedef {{state: ScanState}} WithState */

/**
 * @param {ScanState} state
 * @param {Move} move
 * @returns {ScanState | undefined} Nothing when the state does not allow the move.
 */
export const stateAfter = (state, move) =>
  /** @type {Partial<Record<Move, ScanState>>} */ (TRANSITIONS[state])[move];

/**
 * Its card is not up yet, so it is in no list or count.
 * @param {WithState} scan
 */
export const isUnderWay = ({ state }) => 'interrupted' in TRANSITIONS[state];

/**
 * It counts as queued, and blocks leaving.
 * @param {WithState} scan
 */
export const isPending = ({ state }) =>
  state === 'queued' || state === 'resending' || state === 'lost';

/**
 * The next upload takes it.
 * @param {WithState} scan
 */
export const isUnsent = (scan) => isPending(scan) || scan.state === 'noted';
