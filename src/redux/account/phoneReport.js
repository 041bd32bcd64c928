import { selectQueueSize, selectStrandedCount } from '../scan/selectors.js';

/** @import {Store} from '../store.js' */

/**
 * Has the phone's calls say how many scans it holds, an earlier user's too.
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
