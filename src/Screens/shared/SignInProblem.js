import { Linking } from 'react-native';
import { trustPageOf } from '../../../rules/privateAddress.js';
import { Button } from '../../component/base/Button.js';
import { Notice } from '../../component/base/Notice.js';
import { t } from '../../component/language/language.js';
import { signInProblems } from './accountWords.js';

/**
 * A server whose certificate the phone does not trust seems unreachable, so for a private address this also
 * offers the page that says how to trust it.
 * @param {{problem: keyof ReturnType<typeof signInProblems>, server: string | null}} props
 */
export function SignInProblem({ problem, server }) {
  const trustPage = problem === 'unreachable' && server && trustPageOf(server);
  if (!trustPage) return <Notice tone="danger" {...signInProblems()[problem]} />;
  return (
    <Notice
      tone="danger"
      title={signInProblems().unreachable.title}
      detail={t('signIn.joinHallWifi', { address: trustPage })}
    >
      <Button
        testID="open-trust"
        label={t('signIn.openThatPage')}
        onPress={() => Linking.openURL(trustPage).catch(() => {})}
      />
    </Notice>
  );
}
