/** What the scanner keeps out of the store: its timers, and what changes with every frame. */
export function createScanner() {
  return {
    /** @type {Map<string, number>} When each recent code was last in view, oldest first. */
    lastSeen: new Map(),
    /** @type {(() => void)[]} */
    cardTimers: [],
    /**
     * An unlisted code whose card is being held back.
     * @type {{presentation: import('./presentation.js').Presentation, cancel: () => void} | null}
     */
    unlisted: null,
    cancelOutOfView: () => {},
  };
}
