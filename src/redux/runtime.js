/**
 * What one store's flows share that is not state: the token, timers and work in progress.
 * @param {(listener: () => void) => () => void} subscribe The store's.
 */
export function createRuntime(subscribe) {
  return {
    subscribe,
    started: false,
    keychainFailed: false,
    /**
     * The signed-in user's connection. A flow that outlives it must not use the next user's.
     * @type {import('./services/api.js').Api | null}
     */
    api: null,
    /** @type {ReturnType<import('./services/index.js').Device['listenToRoom']> | null} */
    room: null,
    /** @type {AbortController | null} */
    download: null,
    sync: {
      failures: 0,
      patient: false,
      /** @type {Promise<void> | null} */
      running: null,
      /** @type {AbortController | null} */
      attempt: null,
      runAgain: false,
      cancelWait: () => {},
    },
    scanner: {
      /** A code is being decided, or its card has not had its time yet. */
      busy: false,
      deciding: false,
      /** @type {Map<string, number>} When each recent code was last in view, oldest first. */
      lastSeen: new Map(),
      /** @type {import('./scan/decide.js').Presentation[]} */
      typed: [],
      /** @type {(() => void)[]} */
      cardTimers: [],
    },
  };
}

/** @typedef {ReturnType<typeof createRuntime>} Runtime */
