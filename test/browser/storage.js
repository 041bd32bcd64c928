/** Sets a phone's disk up as a long night would have left it. Reload the page afterwards. */

/** Runs in the page. Writes `entries` or, given none, reads everything. */
async function exchange(entries) {
  const done = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const db = await done(indexedDB.open('checkin'));
  const [table] = db.objectStoreNames;
  const transaction = db.transaction(table, 'readwrite');
  const committed = new Promise((resolve) => (transaction.oncomplete = resolve));
  const store = transaction.objectStore(table);
  for (const [key, value] of entries) store.put(JSON.stringify(value), key);
  const keys = await done(store.getAllKeys());
  const values = entries.length > 0 ? [] : await done(store.getAll());
  await committed;
  db.close();
  return values.map((json, index) => [keys[index], JSON.parse(json)]);
}

const readStorage = async ({ page }) => new Map(await page.evaluate(exchange, []));

export const writeStorage = ({ page }, entries) => page.evaluate(exchange, entries);

/** Moves the phone's clock on, from its next reload. */
export const passTime = ({ context }, minutes) =>
  context.addInitScript((later) => {
    const { now } = Date;
    Date.now = () => now() + later;
  }, minutes * 60_000);

/** For `addScans`: an offline admission that has yet to be sent. */
export const QUEUED = {
  state: 'queued',
  mode: 'offline',
  outcome: 'provisional',
  serverOutcome: undefined,
  verdict: undefined,
  cursor: undefined,
};

/** Adds earlier scans, each like one that the phone has made but with a guest of its own. */
export async function addScans(phone, count, fields) {
  const [, model] = [...(await readStorage(phone))].find(([key]) => key.startsWith('scan:'));
  const scans = Array.from({ length: count }, (_, index) => ({
    ...model,
    id: crypto.randomUUID(),
    code: `EARLIER-${index}`,
    rawCode: `EARLIER-${index}`,
    holderName: `Earlier guest ${index + 1}`,
    scannedAt: new Date(Date.parse(model.scannedAt) - (index + 1) * 1000).toISOString(),
    state: 'answered',
    reason: undefined,
    note: undefined,
    ...fields,
  }));
  await writeStorage(
    phone,
    scans.map((scan) => [`scan:${scan.id}`, scan]),
  );
}
