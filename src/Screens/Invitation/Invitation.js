import { useFormik } from 'formik';
import { useState } from 'react';
import { Button } from '../../component/base/Button.js';
import { Field } from '../../component/base/Field.js';
import { countOf } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { invitationSchema } from '../../redux/account/forms.js';
import { acceptInvitation } from '../../redux/account/signIn.js';
import { invitationHeld, selectAccount } from '../../redux/connection/user.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { selectQueueSize } from '../../redux/scan/selectors.js';
import { SIGN_IN_PROBLEMS } from '../shared/accountWords.js';
import { WelcomePage } from '../shared/WelcomePage.js';
import { OWN_SERVER } from '../shared/ownServer';

/** @type {typeof SIGN_IN_PROBLEMS} */
const PROBLEMS = {
  ...SIGN_IN_PROBLEMS,
  unreachable: {
    title: 'The server did not answer',
    detail: 'Joining needs the network. Your invitation still works: try again.',
  },
};

const STILL_SIGNED_IN = { detail: 'If it was yours, you need no other: you are still signed in.' };

/** @param {{invitation: import('../../redux/connection/invitation.js').Invitation}} props */
export function Invitation({ invitation }) {
  const dispatch = useAppDispatch();
  const onDone = () => dispatch(invitationHeld(null));
  const { user, expired } = useAppSelector(selectAccount);
  const [problem, setProblem] = useState(/** @type {keyof typeof PROBLEMS | null} */ (null));
  const form = useFormik({
    initialValues: { displayName: '' },
    validationSchema: invitationSchema,
    async onSubmit({ displayName }) {
      setProblem(null);
      const failed = await dispatch(acceptInvitation({ ...invitation, displayName }));
      if (failed) setProblem(failed);
      else onDone();
    },
  });
  const submit = () => form.isSubmitting || form.submitForm();
  const usable = !problem?.startsWith('invite_');
  // Volunteers open their own link again to get back to the app.
  const mayBeOwn = problem === 'invite_used' && user?.invited && !expired;
  const from = OWN_SERVER ? '' : ` at ${invitation.server.replace(/^\w+:\/\//, '')}`;

  return (
    <WelcomePage
      title={usable ? 'You are invited' : 'Check-In Scanner'}
      detail={
        usable
          ? `Give your name to scan tickets${from}. You need no password.`
          : 'This invitation cannot sign you in.'
      }
      showEnd={problem !== null}
    >
      {usable && !form.isSubmitting && user && <SignedInNotice user={user} />}
      {usable && (
        <Field
          testID="display-name"
          label="Your name"
          value={form.values.displayName}
          error={form.touched.displayName ? form.errors.displayName : undefined}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="go"
          onChangeText={form.handleChange('displayName')}
          onSubmitEditing={submit}
        />
      )}
      {problem && (
        <Notice tone="danger" {...PROBLEMS[problem]} {...(mayBeOwn && STILL_SIGNED_IN)} />
      )}
      {usable && (
        <Button
          testID="accept-invitation"
          kind="main"
          label="Start scanning"
          busy={form.isSubmitting}
          onPress={submit}
        />
      )}
      <Button
        testID="leave-invitation"
        kind={usable ? 'plain' : 'main'}
        label={user ? `Go on as ${user.displayName}` : 'Sign in with a password'}
        disabled={form.isSubmitting}
        onPress={onDone}
      />
    </WelcomePage>
  );
}

/** @param {{user: import('../../../rules/api.js').StaffUser}} props */
function SignedInNotice({ user }) {
  const queued = useAppSelector(selectQueueSize);
  const effects = [
    'Taking this invitation signs them out.',
    user.invited && 'They would need a new one to come back.',
    queued > 0 &&
      `This phone keeps their ${countOf(queued, 'unsent scan')} for anyone of that event to sync.`,
  ];
  return (
    <Notice
      title={`${user.displayName} is signed in here`}
      detail={effects.filter(Boolean).join(' ')}
    />
  );
}
