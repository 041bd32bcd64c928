import { useState } from 'react';
import { Button } from '../../component/base/Button.js';
import { countOf } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { Prompt } from '../../component/base/Prompt.js';
import { removeMyData, signInAgain } from '../../redux/flows/leave.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { selectQueueSize } from '../../redux/scan/selectors.js';
import { selectAccount } from '../../redux/slices/account.js';

/** Offers the way back in, or out, once the server no longer accepts this sign-in. */
export function AccountNotice() {
  const dispatch = useAppDispatch();
  const { expired, user } = useAppSelector(selectAccount);
  const queued = useAppSelector(selectQueueSize);
  const [removing, setRemoving] = useState(false);
  if (!expired) return null;

  if (removing) {
    return (
      <Prompt
        title="Remove your data from this phone?"
        detail={`This removes your name and your scans from this phone only. It does not delete your account.${queued ? ' Unsent scans stay until someone of the event syncs them.' : ''}`}
        final={{
          testID: 'confirm-remove',
          label: 'Yes, remove my data',
          onPress: () => dispatch(removeMyData()),
        }}
      >
        <Button label="Cancel" onPress={() => setRemoving(false)} />
      </Prompt>
    );
  }
  const wayBack = user?.invited ? 'Ask for a new invitation' : 'Enter your password';
  const kept = queued ? ` This phone is keeping ${countOf(queued, 'scan')} to sync.` : '';
  return (
    <Notice title="Your sign-in has ended" detail={`${wayBack} to go on scanning.${kept}`}>
      <Button
        testID="sign-in-again"
        kind="main"
        label="Sign in again"
        onPress={() => dispatch(signInAgain())}
      />
      <Button
        testID="remove-data"
        label="Remove my data from this phone"
        onPress={() => setRemoving(true)}
      />
    </Notice>
  );
}
