import { Button } from '../../component/base/Button.js';
import { countOf } from '../../component/base/format.js';
import { Prompt } from '../../component/base/Prompt.js';
import { signInAgain } from '../../redux/account/leave.js';
import { selectAccount } from '../../redux/connection/user.js';
import { selectIsLead } from '../../redux/door/selectors.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { selectConnection } from '../../redux/list/selectors.js';
import { selectSyncableCount } from '../../redux/scan/selectors.js';
import { syncNow } from '../../redux/sync/loop.js';

const WAYS = {
  end: { label: 'End session', doing: 'end the session' },
  signOut: { label: 'Sign out', doing: 'sign out' },
  delete: { label: 'Delete my data', doing: 'delete your data' },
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

/**
 * The question that an attempt has run into. It follows the queue, so a block lifts as it drains.
 * @param {{leaving: ReturnType<typeof import('./useLeaving.js').useLeaving>}} props
 */
export function LeavePrompt({ leaving: { attempt, setAttempt, leave, signOutCost } }) {
  const dispatch = useAppDispatch();
  const queued = useAppSelector(selectSyncableCount);
  const isLead = useAppSelector(selectIsLead);
  const { online, syncing } = useAppSelector(selectConnection);
  const { expired, deleting } = useAppSelector(selectAccount);
  if (deleting) return <Prompt title="Deleting your data…" detail="Waiting for the server." />;
  if (!attempt) return null;

  const { way, step } = attempt;
  const { label, doing } = WAYS[way];
  const scans = countOf(queued, 'scan');
  const cost = way === 'signOut' ? signOutCost : null;
  const cancel = <Button label="Cancel" onPress={() => setAttempt(null)} />;
  /** @param {{confirmed: boolean}} options */
  const yes = (options) => ({
    testID: 'confirm-leave',
    label: `Yes, ${doing}`,
    onPress: () => leave(way, options),
  });

  if (step === 'unreachable' || step === 'expired') {
    return (
      <Prompt {...FAILURES[step]}>
        <Button label="Close" onPress={() => setAttempt(null)} />
      </Prompt>
    );
  }
  if (queued > 0 && step === 'warned') {
    const risk =
      'They are lost unless this phone gets online with someone of this event signed in. Until then, other doors can let the same tickets in.';
    return (
      <Prompt
        title={`${label} with ${scans} unsent?`}
        detail={cost ? `${risk} ${cost}` : risk}
        final={yes({ confirmed: true })}
      >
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
        {cancel}
        <Button
          testID="sync-first"
          kind="main"
          label={expired ? 'Sign in again to sync' : 'Sync now'}
          busy={syncing}
          onPress={() => dispatch(expired ? signInAgain() : syncNow())}
        />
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
        detail="This deletes your account and removes your scans from this phone. Guests stay checked in. It cannot be undone."
        final={{
          testID: 'confirm-delete',
          label: 'Yes, delete my data',
          onPress: () => leave(way),
        }}
      >
        {cancel}
      </Prompt>
    );
  }
  return (
    <Prompt
      title={cost ? 'Sign out?' : 'Every scan has been sent'}
      detail={cost ?? `You can ${doing} now.`}
      final={yes({ confirmed: false })}
    >
      {cancel}
    </Prompt>
  );
}
