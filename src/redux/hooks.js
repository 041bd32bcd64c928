import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectNow } from './connection/state.js';
import { findGuests, selectSearchRevision } from './list/guests.js';

/** @type {() => import('./store.js').Dispatch} */
export const useAppDispatch = useDispatch;

/** @type {import('react-redux').TypedUseSelectorHook<import('./store.js').State>} */
export const useAppSelector = useSelector;

/**
 * The guests who match, kept up to date as the list and this phone's scans change.
 * @param {import('./list/guests.js').GuestQuery} request
 */
export function useGuests({ query, notArrivedOnly, limit }) {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(selectSearchRevision);
  const now = useAppSelector(selectNow);
  return useMemo(
    () => dispatch(findGuests({ query, notArrivedOnly, limit })),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The tickets are outside Redux; these say when they may read differently.
    [dispatch, query, notArrivedOnly, limit, revision, now],
  );
}
