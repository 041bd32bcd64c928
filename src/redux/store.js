import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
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
/** @typedef {import('./services/index.js').Services & {runtime: import('./runtime.js').Runtime}} Extra */
/** @typedef {import('@reduxjs/toolkit').ThunkDispatch<State, Extra, import('@reduxjs/toolkit').UnknownAction>} Dispatch */
/**
 * @template [T=void]
 * @typedef {(dispatch: Dispatch, getState: () => State, extra: Extra) => T} Thunk
 */

/**
 * One phone. Dispatch `start` from start.js to load what is stored and begin syncing.
 * @param {import('./services/index.js').Services} services
 */
export function createStore(services) {
  /** @type {Extra} */
  const extra = { ...services, runtime: createRuntime(services.clock) };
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
