import { Linking } from 'react-native';
import { trustPageOf } from '../../../rules/privateAddress.js';
import { Button } from '../../component/base/Button.js';
import { Notice } from '../../component/base/Notice.js';
import { SIGN_IN_PROBLEMS } from './accountWords.js';

/**
 * A laptop whose certificate the phone does not trust looks like one that is not there.
 * @param {{problem: keyof typeof SIGN_IN_PROBLEMS, server: string | null}} props
 */
export function SignInProblem({ problem, server }) {
  const trustPage = problem === 'unreachable' && server && trustPageOf(server);
  if (!trustPage) return <Notice tone="danger" {...SIGN_IN_PROBLEMS[problem]} />;
  return (
    <Notice
      tone="danger"
      title={SIGN_IN_PROBLEMS.unreachable.title}
      detail={`Join the hall’s Wi-Fi. This phone must also trust the laptop: open ${trustPage} once, then try again.`}
    >
      <Button
        testID="open-trust"
        label="Open that page"
        onPress={() => Linking.openURL(trustPage).catch(() => {})}
      />
    </Notice>
  );
}
