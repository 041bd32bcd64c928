import { combineSlices, configureStore, createListenerMiddleware, Tuple } from '@reduxjs/toolkit';
import { connection } from './connection/state.js';
import { account } from './connection/user.js';
import { sessions } from './door/state.js';
import { lists } from './list/state.js';
import { createRuntime } from './runtime.js';
import { history } from './scan/historyState.js';
import { scans } from './scan/rowsState.js';
import { scanner } from './scan/scannerState.js';

const reducer = combineSlices(account, connection, history, lists, scanner, scans, sessions);

/** @typedef {ReturnType<typeof reducer>} State */
/**
 * One phone: the state that its screens show, and beside it the device and the work in progress. The
 * scanner and the sync are plain functions, which take this first.
 * @typedef {import('@reduxjs/toolkit').Store<State, import('@reduxjs/toolkit').UnknownAction, unknown>
 *   & import('./services/index.js').Services
 *   & {runtime: import('./runtime.js').Runtime}} Store
 */

/**
 * Give it to `start` from start.js to load what is stored and begin syncing.
 * @param {import('./services/index.js').Services} services
 * @returns {Store}
 */
export function createStore(services) {
  const store = configureStore({
    reducer,
    devTools: false,
    // The default checks would walk every scan row on every action.
    middleware: () => new Tuple(createListenerMiddleware().middleware),
    enhancers: (defaults) => defaults({ autoBatch: false }),
  });
  return { ...store, ...services, runtime: createRuntime(services.clock) };
}
