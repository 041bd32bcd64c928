import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createRuntime } from './runtime.js';
import { account } from './slices/account.js';
import { connection } from './slices/connection.js';
import { history } from './slices/history.js';
import { lists } from './slices/lists.js';
import { scanner } from './slices/scanner.js';
import { scans } from './slices/scans.js';
import { sessions } from './slices/sessions.js';

const reducer = combineSlices(account, connection, history, lists, scanner, scans, sessions);

/** @typedef {ReturnType<typeof reducer>} State */
/** @typedef {import('./services/index.js').Services & {runtime: import('./runtime.js').Runtime}} Extra */
/** @typedef {import('@reduxjs/toolkit').ThunkDispatch<State, Extra, import('@reduxjs/toolkit').UnknownAction>} Dispatch */
/**
 * @template [T=void]
 * @typedef {(dispatch: Dispatch, getState: () => State, extra: Extra) => T} Thunk
 */

/**
 * One phone. Dispatch `start` from flows/start.js to load what is stored and begin syncing.
 * @param {import('./services/index.js').Services} services
 */
export function createStore(services) {
  /** @type {Extra} */
  const extra = { ...services, runtime: createRuntime() };
  return configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: extra },
        // Both checks walk every scan row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createListenerMiddleware({ extra }).middleware),
    enhancers: (defaults) => defaults({ autoBatch: false }),
  });
}

/** @typedef {ReturnType<typeof createStore>} Store */
