import { Button } from '../../component/base/Button.js';
import { Notice } from '../../component/base/Notice.js';
import { sentences, t } from '../../component/language/language.js';
import { signInAgain } from '../../redux/account/leave.js';
import { selectAccount } from '../../redux/connection/user.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';
import { selectQueueSize } from '../../redux/scan/selectors.js';

/**
 * Offers the way back in once the server no longer accepts this sign-in. Children are further buttons.
 * @param {import('react').PropsWithChildren} props
 */
export function AccountNotice({ children }) {
  const store = useAppStore();
  const { expired, user } = useAppSelector(selectAccount);
  const queued = useAppSelector(selectQueueSize);
  if (!expired) return null;

  const detail = sentences(
    user?.invited ? t('signIn.askForNew') : t('signIn.enterPasswordGo'),
    queued > 0 && t('signIn.serverLacksCount', { count: queued }),
  );
  return (
    <Notice title={t('signIn.signinEnded')} detail={detail}>
      <Button
        testID="sign-in-again"
        kind="main"
        label={t('signIn.signInAgain')}
        onPress={() => signInAgain(store)}
      />
      {children}
    </Notice>
  );
}
