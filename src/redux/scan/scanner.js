/** What the scanner keeps out of the store: its timers, and what changes with every frame. */
export function createScanner() {
  return {
    /** @type {Map<string, number>} When each recent code was last in view, oldest first. */
    lastSeen: new Map(),
    /** @type {(() => void)[]} */
    cardTimers: [],
    /** @type {(() => void) | null} Calls off the card for an unlisted code that is being held back. */
    dropUnlisted: null,
    cancelOutOfView: () => {},
  };
}
