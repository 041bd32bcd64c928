/** @type {{resolve: (texts: string[]) => void, reject: (error: Error) => void}[]} */
const waiting = [];

/**
 * Started with the page: it is warm for the first guest, and its files are in hand before a newer
 * version of the app can replace them in the cache.
 * @type {Worker | null}
 */
let worker = startWorker();

function startWorker() {
  const started = new Worker(new URL('./decoderWorker.web.js', import.meta.url), {
    type: 'module',
  });
  function fail() {
    started.terminate();
    worker = null;
    for (const { reject } of waiting.splice(0)) reject(new Error('The decoder failed.'));
  }
  started.onerror = fail;
  started.onmessage = ({ data }) => (data ? waiting.shift()?.resolve(data) : fail());
  return started;
}

/**
 * Reads every code in a frame, off the main thread. After a failure the next call starts afresh.
 * @param {ImageBitmap} frame Handed over, and closed by the worker.
 * @returns {Promise<string[]>}
 */
export function decode(frame) {
  return new Promise((resolve, reject) => {
    worker ??= startWorker();
    waiting.push({ resolve, reject });
    worker.postMessage(frame, [frame]);
  });
}
