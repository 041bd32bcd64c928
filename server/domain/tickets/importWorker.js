/** The thread in which a server's import runs. It reaches the database through the main one. */
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../../refusal.js';
import { runImport } from './importRun.js';

const port = /** @type {import('node:worker_threads').MessagePort} */ (parentPort);
/** @type {Promise<unknown>} Calls go one at a time, so that doors are answered between them. */
let last = Promise.resolve();
/** @type {any} */
const store = { tell: (/** @type {object} */ progress) => port.postMessage({ progress }) };
for (const call of ['get', 'all', 'lock', 'remember', 'save']) {
  store[call] = (/** @type {unknown[]} */ ...values) =>
    (last = last.then(async () => {
      port.postMessage({ call, values });
      return (await once(port, 'message'))[0];
    }));
}
try {
  port.postMessage({ result: await runImport(store, workerData) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  port.postMessage({ refusal: { kind: error.kind, message: error.message } });
}
