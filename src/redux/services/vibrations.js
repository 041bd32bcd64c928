/** @typedef {'admit' | 'attention' | 'reject' | 'duplicate' | 'exit' | 'ask'} FeedbackKind */

/**
 * The rhythm of each tone, for the hand: milliseconds on, off, on and so on.
 * @type {Record<FeedbackKind, number[]>}
 */
export const VIBRATIONS = {
  admit: [80],
  attention: [70, 50, 70, 50, 70, 50, 70, 50, 70],
  duplicate: [70, 70, 70, 70, 70],
  reject: [260, 100, 260],
  exit: [300],
  ask: [40, 60, 120],
};
