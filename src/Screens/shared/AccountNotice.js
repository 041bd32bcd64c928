import { Button } from '../../component/base/Button.js';
import { countOf } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { signInAgain } from '../../redux/account/leave.js';
import { selectAccount } from '../../redux/connection/user.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { selectQueueSize } from '../../redux/scan/selectors.js';

/**
 * Offers the way back in once the server no longer accepts this sign-in. Children are further buttons.
 * @param {import('react').PropsWithChildren} props
 */
export function AccountNotice({ children }) {
  const dispatch = useAppDispatch();
  const { expired, user } = useAppSelector(selectAccount);
  const queued = useAppSelector(selectQueueSize);
  if (!expired) return null;

  const wayBack = user?.invited ? 'Ask for a new invitation' : 'Enter your password';
  const kept = queued
    ? ` The server lacks ${countOf(queued, 'scan')} that only this phone has. They are delivered when you, or anyone of this event, signs in here.`
    : '';
  return (
    <Notice title="Your sign-in has ended" detail={`${wayBack} to go on scanning.${kept}`}>
      <Button
        testID="sign-in-again"
        kind="main"
        label="Sign in again"
        onPress={() => dispatch(signInAgain())}
      />
      {children}
    </Notice>
  );
}
