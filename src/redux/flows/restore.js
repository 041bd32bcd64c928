import { addListener, onChange } from '../listeners.js';
import { reconcileScans } from '../scan/feed.js';
import { selectHasUnsent } from '../scan/selectors.js';
import { loadScans } from '../scan/writer.js';
import { selectAssignments } from '../selectors.js';
import { migrate } from '../services/migrations.js';
import { accountRestored, storageFailed, tokenExpired } from '../slices/account.js';
import { accessChanged } from '../slices/scans.js';
import { tokenRefused } from './leave.js';
import { keepSaved, loadSaved } from './saved.js';
import { syncSoon } from './sync.js';

/**
 * @template [T=void]
 * @typedef {import('../store.js').Thunk<T>} Thunk
 */

const ACCOUNT_KEY = 'state:account';

/**
 * One failure must not cost the door its sign-in. A second means that the token is gone.
 * @returns {Thunk<Promise<import('../services/tokens.js').Credentials | null>>}
 */
const loadCredentials =
  () =>
  (_, getState, { tokens }) =>
    tokens.load().catch((error) => {
      if (getState().account.storage === 'unreadable') return null;
      throw error;
    });

/**
 * Loads everything that is stored, with no network.
 * @returns {Thunk<Promise<boolean>>} Whether it could.
 */
export const restore =
  () =>
  async (dispatch, getState, { link, newId, storage }) => {
    try {
      if (!(await migrate(storage))) {
        dispatch(storageFailed('too_new'));
        return false;
      }
      const [saved, credentials] = await Promise.all([
        storage.read([ACCOUNT_KEY]),
        dispatch(loadCredentials()),
      ]);
      const stored = saved.get(ACCOUNT_KEY) ?? {};
      const { deviceId = newId(), server = '', user = null, farewell = null } = stored;
      await dispatch(loadScans());
      // A token that was left behind is only ever used for the user who is stored.
      if (credentials && credentials.userId === user?.id) link.open(credentials);
      await dispatch(loadSaved());
      // The app can die with an undo saved in the list, but not yet in its row.
      for (const eventId of Object.keys(getState().lists.held)) dispatch(reconcileScans(eventId));
      const expired = user !== null && !link.api;
      dispatch(accountRestored({ deviceId, server, user, farewell, expired }));
      return true;
    } catch {
      dispatch(storageFailed('unreadable'));
      return false;
    }
  };

/**
 * Starts the background work for the account and the rows.
 * @returns {Thunk}
 */
export const startScans = () => (dispatch) => {
  dispatch(
    keepSaved(ACCOUNT_KEY, ({ account: { deviceId, server, user, farewell } }) => ({
      deviceId,
      server,
      user,
      farewell,
    })),
  );
  dispatch(
    addListener({
      actionCreator: tokenExpired,
      effect: ({ payload }) => dispatch(tokenRefused(payload)),
    }),
  );
  dispatch(
    onChange(
      (state) => selectAssignments(state)?.map(({ id }) => id),
      () => dispatch(accessChanged()),
    ),
  );
  dispatch(onChange(selectHasUnsent, (hasUnsent) => hasUnsent && dispatch(syncSoon())));
};
