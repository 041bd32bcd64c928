import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectNow } from './connection/state.js';
import { countGuests, findGuests, selectSearchRevision } from './list/guests.js';

export const useAppStore = () => /** @type {import('./store.js').Store} */ (useStore());

/** @type {import('react-redux').TypedUseSelectorHook<import('./store.js').State>} */
export const useAppSelector = useSelector;

/**
 * The guests who match, kept up to date as the list and this phone's scans change.
 * @param {import('./list/guests.js').GuestQuery} request
 */
export function useGuests({ query, filter, limit, exempt }) {
  const store = useAppStore();
  const revision = useAppSelector(selectSearchRevision);
  const now = useAppSelector(selectNow);
  return useMemo(
    () => findGuests(store, { query, filter, limit, exempt }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The tickets are outside Redux; these say when they may read differently.
    [store, query, filter, limit, exempt, revision, now],
  );
}

/** How many people the active door expects and how many are in, or null while that is unknown. */
export function useGuestCount() {
  const store = useAppStore();
  const revision = useAppSelector(selectSearchRevision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The counts are outside Redux, and change with the revision.
  return useMemo(() => countGuests(store), [store, revision]);
}
