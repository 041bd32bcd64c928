import { BACKOFF_FIRST, BACKOFF_LONGEST } from '../../../rules/limits.js';

/** @param {number} earlierWaits */
export const backoffDelay = (earlierWaits) =>
  Math.min(BACKOFF_FIRST * 2 ** earlierWaits, BACKOFF_LONGEST);
