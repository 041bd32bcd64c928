import { selectQueueSize, selectStrandedCount } from '../scan/selectors.js';

/** @import {Store} from '../store.js' */

/**
 * Makes the phone's calls report how many unsent scans it holds, including those of earlier users.
 * @param {Store} store
 */
export const reportPhone = ({ getState, link }) =>
  link.reportWith(() => {
    const state = getState();
    return {
      deviceId: state.account.deviceId,
      unsent: selectQueueSize(state) + selectStrandedCount(state),
    };
  });
