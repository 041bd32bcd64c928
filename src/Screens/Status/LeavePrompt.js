import { Button } from '../../component/base/Button.js';
import { Prompt } from '../../component/base/Prompt.js';
import { sentences, t } from '../../component/language/language.js';
import { signInAgain } from '../../redux/account/leave.js';
import { selectAccount } from '../../redux/connection/user.js';
import { selectIsLead } from '../../redux/door/selectors.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';
import { selectConnection } from '../../redux/list/selectors.js';
import { selectSyncableCount } from '../../redux/scan/selectors.js';
import { syncNow } from '../../redux/sync/loop.js';

/** @param {number} count How many scans are queued. */
const wordsFor = (count) => ({
  end: {
    blocked: t('leave.cannotEndSession', { count }),
    anyway: t('leave.endSessionAnyway'),
    warning: t('leave.endSessionWith', { count }),
    free: t('leave.canEndSession'),
    yes: t('leave.yesEndSession'),
  },
  signOut: {
    blocked: t('leave.cannotSignOut', { count }),
    anyway: t('leave.signOutAnyway'),
    warning: t('leave.signOutWith', { count }),
    free: t('leave.canSignOut'),
    yes: t('leave.yesSignOut'),
  },
});

const failures = () => ({
  unreachable: {
    title: t('common.noAnswer'),
    detail: t('leave.accountMayNot'),
  },
  expired: {
    title: t('leave.nothingWasDeleted'),
    detail: t('leave.signinEndedSign'),
  },
});

/**
 * The question that an attempt has run into. It follows the queue, so a block lifts as it drains.
 * @param {{leaving: ReturnType<typeof import('./useLeaving.js').useLeaving>}} props
 */
export function LeavePrompt({ leaving: { attempt, setAttempt, leave, signOutCost } }) {
  const store = useAppStore();
  const queued = useAppSelector(selectSyncableCount);
  const isLead = useAppSelector(selectIsLead);
  const { online, syncing } = useAppSelector(selectConnection);
  const { expired, deleting } = useAppSelector(selectAccount);
  if (deleting)
    return <Prompt title={t('leave.deletingYourData')} detail={t('leave.waitingForServer')} />;
  if (!attempt) return null;

  const { way, step } = attempt;
  const words = way === 'delete' ? null : wordsFor(queued)[way];
  const cost = way === 'signOut' ? signOutCost : null;
  const cancel = <Button label={t('common.cancel')} onPress={() => setAttempt(null)} />;
  /** @type {(label: string, confirmed: boolean) => import('../../component/base/Prompt.js').Final} */
  const yes = (label, confirmed) => ({
    testID: 'confirm-leave',
    label,
    onPress: () => leave(way, { confirmed }),
  });

  if (step === 'unreachable' || step === 'expired') {
    return (
      <Prompt {...failures()[step]}>
        <Button label={t('common.close')} onPress={() => setAttempt(null)} />
      </Prompt>
    );
  }
  if (words && queued > 0 && step === 'warned') {
    const risk = t('leave.theyLostUnless');
    return (
      <Prompt title={words.warning} detail={sentences(risk, cost)} final={yes(words.yes, true)}>
        {cancel}
      </Prompt>
    );
  }
  if (queued > 0) {
    return (
      <Prompt
        title={t('leave.syncFirst')}
        detail={sentences(
          words?.blocked ?? t('leave.cannotDeleteData', { count: queued }),
          !online && t('leave.phoneOfflineFind'),
        )}
      >
        {cancel}
        <Button
          testID="sync-first"
          kind="main"
          label={expired ? t('leave.signInAgain') : t('common.syncNow')}
          busy={syncing}
          onPress={() => (expired ? signInAgain : syncNow)(store)}
        />
        {isLead && words && (
          <Button
            testID="leave-anyway"
            kind="danger"
            label={words.anyway}
            onPress={() => setAttempt({ way, step: 'warned' })}
          />
        )}
      </Prompt>
    );
  }
  if (!words) {
    return (
      <Prompt
        title={t('leave.deleteYourData')}
        detail={t('leave.deletesAccountRemoves')}
        final={{
          testID: 'confirm-delete',
          label: t('leave.yesDeleteMy'),
          onPress: () => leave(way),
        }}
      >
        {cancel}
      </Prompt>
    );
  }
  return (
    <Prompt
      title={cost ? t('leave.signOut') : t('leave.everyScanSent')}
      detail={cost ?? words.free}
      final={yes(words.yes, false)}
    >
      {cancel}
    </Prompt>
  );
}
