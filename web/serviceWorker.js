/**
 * Keeps the browser build, so that it opens with no network.
 *
 * A Wi-Fi portal answers any address with its own page. So a file is kept only if it has the hash
 * that the build gave it, and is kept under that hash.
 */

/* global caches, location, self */

/** @typedef {{path: string, integrity: string}} Built */

// The build puts `FILES` first.
const worker = /** @type {ServiceWorkerGlobalScope & {FILES: Built[]}} */ (
  /** @type {unknown} */ (self)
);
const { FILES } = worker;
const CACHE = 'checkin-app';

/** @param {Built} file */
const keyOf = ({ path, integrity }) => `${location.origin}${path}?${encodeURIComponent(integrity)}`;

/** By path. Any other, such as the API's or a page of the server's, is left to the server. */
const kept = new Map(FILES.map((file) => [file.path, file]));

/**
 * The browser's own cache saves a second download, unless that holds the portal's page too.
 * @param {Built} file
 */
const download = ({ path, integrity }) =>
  fetch(path, { integrity }).catch(() => fetch(path, { integrity, cache: 'reload' }));

/** @param {Built} file */
async function keep(file) {
  const cache = await caches.open(CACHE);
  if (!(await cache.match(keyOf(file)))) await cache.put(keyOf(file), await download(file));
}

/** Fails unless every file is in hand, which leaves the version before in use. */
async function install() {
  await Promise.all(FILES.map(keep));
  // The new version shows at the next load. An open page is never reloaded.
  await worker.skipWaiting();
}

async function activate() {
  await worker.clients.claim();
  for (const name of await caches.keys()) if (name !== CACHE) await caches.delete(name);
  const cache = await caches.open(CACHE);
  const current = new Set(FILES.map(keyOf));
  for (const key of await cache.keys()) if (!current.has(key.url)) await cache.delete(key);
}

/**
 * A browser may drop the cache, or lose its way to it, while it keeps the worker.
 * @param {FetchEvent} event
 * @param {Built} file
 */
async function answer(event, file) {
  const copy = await caches.match(keyOf(file), { cacheName: CACHE }).catch(() => undefined);
  if (!copy) event.waitUntil(keep(file).catch(() => {}));
  return copy ?? fetch(event.request);
}

worker.addEventListener('install', (event) => event.waitUntil(install()));
worker.addEventListener('activate', (event) => event.waitUntil(activate()));
worker.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  const file = kept.get(pathname === '/' ? '/index.html' : pathname);
  if (file && origin === location.origin && event.request.method === 'GET') {
    event.respondWith(answer(event, file));
  }
});
