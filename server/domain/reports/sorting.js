import { pauseForDoors } from '../timeline/versions.js';

const STEP = 5000;

export const { compare: compareNames } = new Intl.Collator('en', { numeric: true });

/**
 * Sorts a long list in steps, between which doors are answered.
 * @template T
 * @param {T[]} items
 * @param {(a: T, b: T) => number} compare
 * @returns {Promise<T[]>}
 */
export async function sortGently(items, compare) {
  if (items.length <= STEP) return items.sort(compare);
  const half = items.length >> 1;
  const first = await sortGently(items.slice(0, half), compare);
  const second = await sortGently(items.slice(half), compare);
  const merged = [];
  for (let a = 0, b = 0; a + b < items.length;) {
    if ((a + b) % STEP === 0) await pauseForDoors();
    const isFirst = b === second.length || (a < first.length && compare(first[a], second[b]) <= 0);
    merged.push(isFirst ? first[a++] : second[b++]);
  }
  return merged;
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
