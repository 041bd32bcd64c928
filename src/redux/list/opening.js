import { selectOnline } from '../connection/state.js';
import { selectAssignment } from '../door/selectors.js';
import { choiceTakenBack, downloadStarted, sessionEntered } from '../door/state.js';
import { until } from '../listeners.js';
import { catchUp } from './follow.js';
import { selectListOf } from './selectors.js';

/** @import {Assignment} from '../../../rules/api.js' */
/** @import {Thunk} from '../store.js' */

/**
 * Opens the door: at once with its event's list in hand or with no network, else when the download
 * has ended, however it went. Choosing the active door takes back a choice that is still waiting.
 * @param {Assignment} assignment
 * @returns {Thunk<Promise<void>>}
 */
export const chooseSession =
  (assignment) =>
  async (dispatch, getState, { link }) => {
    const eventId = assignment.event.id;
    if (!link.api) return;
    if (selectAssignment(getState())?.id === assignment.id) return void dispatch(choiceTakenBack());
    if (selectListOf(getState(), eventId) || !selectOnline(getState())) {
      dispatch(sessionEntered(assignment));
      return dispatch(catchUp(eventId));
    }
    const isDownloading = () => getState().lists.downloads[eventId] !== undefined;
    dispatch(downloadStarted(assignment));
    if (!isDownloading())
      await Promise.race([dispatch(catchUp(eventId)), dispatch(until(isDownloading))]);
    await dispatch(until(() => !isDownloading()));
    const { opening } = getState().sessions;
    if (opening?.id === assignment.id) dispatch(sessionEntered(opening));
  };

/** @returns {Thunk<Promise<void>>} */
export const refreshSnapshot =
  () =>
  async (dispatch, getState, { runtime }) => {
    const eventId = selectAssignment(getState())?.event.id;
    if (!eventId || getState().lists.downloads[eventId]) return;
    runtime.downloadsWanted.add(eventId);
    await dispatch(catchUp(eventId));
  };
