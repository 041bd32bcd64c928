import { addListener } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

/** @import {State, Store} from './store.js' */

/**
 * Runs `effect` now, and whenever the selected value changes by a shallow comparison. If either
 * throws, the action that caused it goes on all the same.
 * @template T
 * @param {Store} store
 * @param {(state: State) => T} select
 * @param {(value: T) => unknown} effect
 */
export function onChange({ dispatch, getState }, select, effect) {
  let last = select(getState());
  const run = () => void effect((last = select(getState())));
  // It compares with the last value seen, since an effect that dispatches makes Redux's previous state out of date.
  dispatch(addListener({ predicate: () => !shallowEqual(select(getState()), last), effect: run }));
  run();
}

/**
 * Resolves as soon as the state is as wanted.
 * @param {Store} store
 * @param {(state: State) => boolean} isWanted
 * @returns {Promise<void>}
 */
export const until = ({ getState, subscribe }, isWanted) =>
  new Promise((resolve) => {
    if (isWanted(getState())) return resolve();
    const stop = subscribe(() => isWanted(getState()) && resolve(stop()));
  });
