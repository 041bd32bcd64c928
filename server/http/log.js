/** The server's log, on standard error. No line has a name, a code or a secret. */
import { isoTime } from '../domain/times.js';
import { Refusal } from '../refusal.js';

const REPEAT_AFTER = 60_000;
const REMEMBERED = 100;

/**
 * Only a stack, or why the server is unavailable: an error's other fields may hold what a request
 * carried.
 * @param {unknown} error
 */
function describe(error) {
  if (!(error instanceof Error)) return 'Unknown failure';
  if (!(error instanceof Refusal)) return error.stack ?? error.message;
  return error.cause instanceof Error ? `${error.message} (${error.cause.message})` : error.message;
}

/** @param {string} text */
export const log = (text) => console.error(isoTime(Date.now()), text);

/** Says each thing once a minute, since a full disk fails every request alike. */
export function createSparseLog() {
  /** @type {Map<string, number>} */
  const loggedAt = new Map();
  /** @param {string} text */
  function note(text) {
    if (performance.now() - (loggedAt.get(text) ?? -Infinity) < REPEAT_AFTER) return;
    if (loggedAt.size >= REMEMBERED) loggedAt.clear();
    loggedAt.set(text, performance.now());
    log(text);
  }
  return { note, onError: (/** @type {unknown} */ error) => note(describe(error)) };
}
