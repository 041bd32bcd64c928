import { test } from 'node:test';

/**
 * Runs the tests of several files in this process, for scripts/test.js.
 * @param {string[]} urls
 */
export async function runTogether(urls) {
  let load;
  const loaded = new Promise((resolve) => (load = resolve));
  // The others wait behind this test. Once none is left to run, Node may call the `after` hooks.
  test('the files of a group load', () => loaded);
  const loading = (async () => {
    for (const url of urls) await import(url);
  })();
  load(loading);
  await loading.catch(() => {});
}
