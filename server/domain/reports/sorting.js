import { pauseForDoors } from '../timeline/versions.js';

const RUN = 10_000;

export const { compare: compareNames } = new Intl.Collator('en', { numeric: true });

/**
 * Sorts a long list in steps, between which doors are answered. Each step merges two sorted runs,
 * which takes the built-in sort one pass.
 * @template T
 * @param {T[]} items
 * @param {(a: T, b: T) => number} compare
 * @returns {Promise<T[]>}
 */
export async function sortGently(items, compare) {
  if (items.length <= RUN) return items.sort(compare);
  const half = items.length >> 1;
  const first = await sortGently(items.slice(0, half), compare);
  await pauseForDoors();
  const second = await sortGently(items.slice(half), compare);
  await pauseForDoors();
  return first.concat(second).sort(compare);
}

/**
 * A list in pages, after each of which doors are answered.
 * @template T
 * @param {T[]} items
 * @param {number} size
 */
export async function* inPages(items, size) {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
    await pauseForDoors();
  }
}
