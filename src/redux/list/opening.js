import { selectOnline } from '../connection/state.js';
import { selectAssignment } from '../door/selectors.js';
import { choiceTakenBack, downloadStarted, sessionEntered } from '../door/state.js';
import { until } from '../listeners.js';
import { catchUp } from './follow.js';
import { selectListOf } from './selectors.js';

/** @import {Assignment} from '../../../rules/api.js' */
/** @import {Store} from '../store.js' */

/**
 * Opens the door: at once with its event's list in hand or with no network, else when the download
 * has ended, however it went. Choosing the active door takes back a choice that is still waiting.
 * @param {Store} store
 * @param {Assignment} assignment
 */
export async function chooseSession(store, assignment) {
  const { dispatch, getState, link } = store;
  const eventId = assignment.event.id;
  if (!link.api) return;
  if (selectAssignment(getState())?.id === assignment.id) return void dispatch(choiceTakenBack());
  if (selectListOf(getState(), eventId) || !selectOnline(getState())) {
    dispatch(sessionEntered(assignment));
    return catchUp(store, eventId);
  }
  const isDownloading = () => getState().lists.downloads[eventId] !== undefined;
  dispatch(downloadStarted(assignment));
  if (!isDownloading()) await Promise.race([catchUp(store, eventId), until(store, isDownloading)]);
  await until(store, () => !isDownloading());
  const { opening } = getState().sessions;
  if (opening?.id === assignment.id) dispatch(sessionEntered(opening));
}

/** @param {Store} store */
export async function refreshSnapshot(store) {
  const { getState, runtime } = store;
  const eventId = selectAssignment(getState())?.event.id;
  if (!eventId || getState().lists.downloads[eventId]) return;
  runtime.downloadsWanted.add(eventId);
  await catchUp(store, eventId);
}
