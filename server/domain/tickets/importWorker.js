/** The thread in which a server's import runs. It reaches the database through the main one. */
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../../refusal.js';
import { runImport } from './importRun.js';

const port = /** @type {import('node:worker_threads').MessagePort} */ (parentPort);
/** @type {Promise<any>} Calls go one at a time, so that doors are answered between them. */
let last = Promise.resolve();

/** @type {(call: string) => (...values: unknown[]) => Promise<any>} */
const remote =
  (call) =>
  (...values) =>
    (last = last.then(async () => {
      port.postMessage({ call, values });
      return (await once(port, 'message'))[0];
    }));

/** @type {import('./importing.js').Store} */
const store = {
  ...{ get: remote('get'), all: remote('all'), lock: remote('lock') },
  ...{ remember: remote('remember'), save: remote('save') },
  tell: (progress) => void port.postMessage({ call: 'tell', values: [progress] }),
};
try {
  port.postMessage({ result: await runImport(store, workerData) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  port.postMessage({ refusal: { kind: error.kind, message: error.message } });
}
