import { Button } from '../../component/base/Button.js';
import { countOf } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { signInAgain } from '../../redux/flows/leave.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { selectQueueSize } from '../../redux/scan/selectors.js';

export const INACTIVE_ORGANIZER = {
  title: 'Organizer account inactive',
  detail: 'Nobody can scan until it is active again. Tell your organizer.',
};

/** Offers the way back in once the server no longer accepts this sign-in. */
export function AccountNotice() {
  const dispatch = useAppDispatch();
  const expired = useAppSelector((state) => state.account.expired);
  const queued = useAppSelector(selectQueueSize);
  if (!expired) return null;
  return (
    <Notice
      title="Your sign-in has ended"
      detail={
        queued
          ? `This phone is keeping ${countOf(queued, 'scan')} to sync once you are back in.`
          : 'Enter your password to go on scanning.'
      }
    >
      <Button
        testID="sign-in-again"
        kind="main"
        label="Sign in again"
        onPress={() => dispatch(signInAgain())}
      />
    </Notice>
  );
}
