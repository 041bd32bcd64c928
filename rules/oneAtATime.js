/**
 * Never runs a job beside itself. Calls that come during a run share the one run that follows it.
 * @template T
 * @param {() => Promise<T>} job
 */
export function oneAtATime(job) {
  /** @type {Promise<unknown> | null} */
  let running = null;
  /** @type {Promise<T> | null} */
  let next = null;

  function begin() {
    next = null;
    const result = job();
    const end = () => void (running = null);
    running = result.then(end, end);
    return result;
  }

  return {
    /** Resolves with the result of a run that began after this call. */
    run: () => (next ??= (running ?? Promise.resolve()).then(begin)),
    /** Whether a run is under way or about to begin. */
    isBusy: () => running !== null || next !== null,
    /** Whether another run will follow the one under way. */
    hasNext: () => next !== null,
  };
}
