import { addListener as addAnyListener } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

/** @import {State} from './store.js' */
/** @typedef {{dispatch: import('./store.js').Dispatch, getState: () => State, extra: import('./store.js').Extra}} Context */

export const addListener =
  /** @type {import('@reduxjs/toolkit').TypedAddListener<State, Context['dispatch'], Context['extra']>} */ (
    addAnyListener
  );

/**
 * Runs `effect` now, and whenever the selected value changes by a shallow comparison.
 * @template T
 * @param {(state: State) => T} select
 * @param {(value: T, context: Context) => unknown} effect
 * @returns {import('./store.js').Thunk}
 */
export const onChange = (select, effect) => (dispatch, getState, extra) => {
  let last = select(getState());
  function run() {
    last = select(getState());
    effect(last, { dispatch, getState, extra });
  }
  // Against the last value seen: an effect that dispatches makes the previous state out of date.
  dispatch(addListener({ predicate: () => !shallowEqual(select(getState()), last), effect: run }));
  run();
};

/**
 * Resolves as soon as the state is as wanted.
 * @param {(state: State) => boolean} isWanted
 * @returns {import('./store.js').Thunk<Promise<void>>}
 */
export const until = (isWanted) => (dispatch, getState) =>
  new Promise((resolve) => {
    if (isWanted(getState())) return resolve();
    dispatch(
      addListener({
        predicate: (_, state) => isWanted(state),
        effect(_, listener) {
          listener.unsubscribe();
          resolve();
        },
      }),
    );
  });
