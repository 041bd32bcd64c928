import { selectQueueSize, selectStrandedCount } from '../scan/selectors.js';

/**
 * Has the phone's calls say how many scans it holds, an earlier user's too.
 * @returns {import('../store.js').Thunk}
 */
export const reportPhone =
  () =>
  (_, getState, { link }) =>
    link.reportWith(() => {
      const state = getState();
      return {
        deviceId: state.account.deviceId,
        unsent: selectQueueSize(state) + selectStrandedCount(state),
      };
    });
