import { factsOf } from './row.js';

/** @import {Scan} from './row.js' */

/**
 * Why a code got no verdict.
 * @typedef {'not_saved' | 'no_list' | 'queue_full'} Problem
 */

/**
 * @typedef {object} CardHead
 * @property {string} id
 * @property {string} [scanId]
 * @property {import('../../../rules/verdict.js').Outcome | Problem} result
 * @property {string} eventName
 * @property {string} timezone
 * @property {string} [typedText] On an Unknown, so that Caps Lock or a keyboard layout shows.
 */
/** @typedef {CardHead & import('./row.js').TicketFacts & Pick<Scan, 'reason' | 'firstScan' | 'listTakenAt'>} Card */

/**
 * @param {string} id
 * @param {import('./presentation.js').Presentation} presentation
 * @param {import('./decide.js').Decision} decision
 * @returns {Card}
 */
export function cardFor(id, { assignment: { event }, source, text }, { scan, result, reason }) {
  const card = { id, scanId: scan?.id, result, reason, eventName: event.name };
  if (scan?.outcome !== result) return { ...card, timezone: event.timezone };
  const { firstScan, listTakenAt, timezone } = scan;
  const typedText = result === 'unknown' && source === 'typed' ? text : undefined;
  return { ...card, ...factsOf(scan), firstScan, listTakenAt, timezone, typedText };
}

/** @param {Card | null} card */
export const isGreenCard = (card) => card?.result === 'admitted' || card?.result === 'provisional';
