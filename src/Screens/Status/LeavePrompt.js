import { useState } from 'react';
import { Button } from '../../component/base/Button.js';
import { countOf } from '../../component/base/format.js';
import { Prompt } from '../../component/base/Prompt.js';
import { deleteMyData, endSession, signInAgain, signOut } from '../../redux/flows/leave.js';
import { syncNow } from '../../redux/flows/sync.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { selectQueueSize } from '../../redux/scan/selectors.js';
import { selectIsLead } from '../../redux/selectors.js';

const WAYS = {
  end: { label: 'End session', doing: 'end the session', flow: endSession },
  signOut: { label: 'Sign out', doing: 'sign out', flow: signOut },
  delete: { label: 'Delete my data', doing: 'delete your data', flow: deleteMyData },
};

const FAILURES = {
  unreachable: {
    title: 'The server did not answer',
    detail: 'Your account may not have been deleted. Try again when this phone is online.',
  },
  expired: {
    title: 'Nothing was deleted',
    detail: 'Your sign-in has ended. Sign in again, then ask once more.',
  },
};

/** @typedef {keyof typeof WAYS} Way */
/** @typedef {{way: Way, step: 'asking' | 'warned' | 'working' | keyof typeof FAILURES}} Attempt */

/** An attempt to end the session, sign out or delete, as far as it has come. */
export function useLeaving() {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState(/** @type {Attempt | null} */ (null));

  /**
   * @param {Way} way
   * @param {{confirmed?: boolean}} [options]
   */
  async function leave(way, options) {
    if (way === 'delete') setAttempt({ way, step: 'working' });
    /** @type {import('../../redux/store.js').Thunk<unknown>} */
    const flow = WAYS[way].flow(options);
    const result = /** @type {'done' | 'blocked' | keyof typeof FAILURES} */ (await dispatch(flow));
    setAttempt(result === 'done' ? null : { way, step: result === 'blocked' ? 'asking' : result });
  }

  return {
    attempt,
    setAttempt,
    leave,
    /** @param {Way} way */
    begin: (way) => (way === 'delete' ? setAttempt({ way, step: 'asking' }) : leave(way)),
  };
}

/**
 * The question that an attempt has run into. It follows the queue, so a block lifts as it drains.
 * @param {{leaving: ReturnType<typeof useLeaving>}} props
 */
export function LeavePrompt({ leaving: { attempt, setAttempt, leave } }) {
  const dispatch = useAppDispatch();
  const queued = useAppSelector(selectQueueSize);
  const isLead = useAppSelector(selectIsLead);
  const { online, syncing } = useAppSelector((state) => state.connection);
  const expired = useAppSelector((state) => state.account.expired);
  if (!attempt) return null;

  const { way, step } = attempt;
  const { label, doing } = WAYS[way];
  const scans = countOf(queued, 'scan');
  const cancel = <Button label="Cancel" onPress={() => setAttempt(null)} />;

  if (step === 'unreachable' || step === 'expired') {
    return (
      <Prompt {...FAILURES[step]}>
        <Button label="Close" onPress={() => setAttempt(null)} />
      </Prompt>
    );
  }
  if (queued > 0 && step === 'warned') {
    return (
      <Prompt
        title={`${label} with ${scans} unsent?`}
        detail="They stay on this phone, and are lost unless it gets online with you signed in. Until then, other doors can let the same tickets in."
      >
        <Button
          testID="confirm-leave"
          kind="danger"
          label={`Yes, ${doing}`}
          onPress={() => leave(way, { confirmed: true })}
        />
        {cancel}
      </Prompt>
    );
  }
  if (queued > 0) {
    return (
      <Prompt
        title="Sync first"
        detail={`You cannot ${doing} with ${scans} still queued.${online ? '' : ' This phone is offline: find a connection.'}`}
      >
        <Button
          testID="sync-first"
          kind="main"
          label={expired ? 'Sign in again to sync' : 'Sync now'}
          busy={syncing}
          onPress={() => dispatch(expired ? signInAgain() : syncNow())}
        />
        {cancel}
        {/* Last, so that a double tap lands on the warning's Cancel. */}
        {isLead && way !== 'delete' && (
          <Button
            testID="leave-anyway"
            kind="danger"
            label={`${label} anyway`}
            onPress={() => setAttempt({ way, step: 'warned' })}
          />
        )}
      </Prompt>
    );
  }
  if (way === 'delete') {
    return (
      <Prompt
        title="Delete your data?"
        detail="This deletes your account and removes your scans from this phone. Guests stay checked in. It cannot be undone, so first sync any other phone that you have scanned with."
      >
        <Button
          testID="confirm-delete"
          kind="danger"
          label="Yes, delete my data"
          busy={step === 'working'}
          onPress={() => step === 'working' || leave(way)}
        />
        {cancel}
      </Prompt>
    );
  }
  return (
    <Prompt title="Every scan has been sent" detail={`You can ${doing} now.`}>
      <Button testID="confirm-leave" kind="main" label={label} onPress={() => leave(way)} />
      {cancel}
    </Prompt>
  );
}
