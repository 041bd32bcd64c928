import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { t } from '../../component/language/language.js';
import { deleteMyData, endSession, signOut } from '../../redux/account/leave.js';
import { selectOnline } from '../../redux/connection/state.js';
import { selectAccount } from '../../redux/connection/user.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';

const FLOWS = { end: endSession, signOut, delete: deleteMyData };

const signOutCosts = () => ({
  invited: t('leave.noPasswordSo'),
  offline: t('leave.phoneOfflineSigning'),
});

/** @typedef {keyof typeof FLOWS} Way */
/** @typedef {'unreachable' | 'expired'} Failure */
/** @typedef {{way: Way, step: 'asking' | 'warned' | Failure}} Attempt */

/** An attempt to end the session, sign out or delete, as far as it has come. */
export function useLeaving() {
  const store = useAppStore();
  const { user, expired } = useAppSelector(selectAccount);
  const online = useAppSelector(selectOnline);
  const [attempt, setAttempt] = useState(/** @type {Attempt | null} */ (null));
  const cost = user?.invited ? signOutCosts().invited : !online && signOutCosts().offline;
  const signOutCost = (!expired && cost) || null;

  // Leaving the tab closes an open question. A failed deletion's message stays, so that it is read.
  useFocusEffect(
    useCallback(
      () => () =>
        setAttempt((left) => (left?.step === 'asking' || left?.step === 'warned' ? null : left)),
      [],
    ),
  );

  /**
   * @param {Way} way
   * @param {{confirmed?: boolean}} [options]
   */
  async function leave(way, options) {
    const result = await FLOWS[way](store, options);
    setAttempt(result === 'done' ? null : { way, step: result === 'blocked' ? 'asking' : result });
  }

  /** @param {Way} way */
  function begin(way) {
    if (way === 'delete' || (way === 'signOut' && signOutCost)) setAttempt({ way, step: 'asking' });
    else leave(way);
  }

  return { attempt, setAttempt, begin, leave, signOutCost };
}
