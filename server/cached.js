/**
 * Remembers each result of a slow function for as long as the returned one is kept. Many tickets
 * share a few times, for instance, and working in a time zone is slow.
 * @template Key, Result
 * @param {(key: Key) => Result} compute
 * @returns {(key: Key) => Result}
 */
export function cached(compute) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
}
