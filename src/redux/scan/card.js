import { isGreen } from '../../../rules/verdict.js';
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
 * @property {'out'} [direction]
 * @property {boolean} [reentry] The door admits a ticket again and again.
 * @property {string} [typedText] On an Unknown, so that Caps Lock or a keyboard layout shows.
 * @property {boolean} [mayBeLayout] That text came from a reader whose keys are not known.
 */
/** @typedef {'reason' | 'failure' | 'otherEvent' | 'firstScan' | 'listTakenAt' | 'people' | 'inside' | 'previous' | 'wasOutside'} CardDetail */
/** @typedef {CardHead & import('./row.js').TicketFacts & Pick<Scan, CardDetail>} Card */

/**
 * @param {string} id
 * @param {import('./presentation.js').Presentation} presentation
 * @param {import('./decide.js').Decision} decision
 * @returns {Card}
 */
export function cardFor(id, { assignment, source, text, mayBeLayout }, { scan, result, reason }) {
  const { event, session } = assignment;
  const card = { id, scanId: scan?.id, result, reason, eventName: event.name };
  if (scan?.outcome !== result) return { ...card, timezone: event.timezone };
  const { firstScan, listTakenAt, timezone, people, inside, previous, wasOutside } = scan;
  const typedText = result === 'unknown' && source === 'typed' ? text : undefined;
  const direction = scan.direction ?? (session.exit && !isGreen(scan.outcome) ? 'out' : undefined);
  const passage = { direction, reentry: session.reentry, people, inside, previous, wasOutside };
  // Only a way in stops the volunteer.
  const attention = (scan.attention && isGreen(scan.outcome) && !direction) || undefined;
  return {
    ...card,
    ...factsOf(scan),
    attention,
    ...(scan.failure && { failure: scan.failure }),
    ...passage,
    otherEvent: scan.otherEvent,
    firstScan,
    listTakenAt,
    timezone,
    typedText,
    mayBeLayout: (!!typedText && mayBeLayout) || undefined,
  };
}

/** @param {Card | null} card */
export const isGreenCard = (card) => card?.result === 'admitted' || card?.result === 'provisional';

/**
 * @param {Card} card
 * @returns {import('../services/vibrations.js').FeedbackKind}
 */
export function toneOf(card) {
  if (isGreenCard(card))
    return card.direction === 'out' ? 'exit' : card.attention ? 'attention' : 'admit';
  return card.result === 'duplicate' ? 'duplicate' : 'reject';
}
