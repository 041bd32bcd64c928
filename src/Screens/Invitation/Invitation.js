import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { Button } from '../../component/base/Button.js';
import { Field } from '../../component/base/Field.js';
import { Notice } from '../../component/base/Notice.js';
import { t, useLanguage } from '../../component/language/language.js';
import { invitationSchema } from '../../redux/account/forms.js';
import { acceptInvitation, lookAtInvitation } from '../../redux/account/invitations.js';
import { invitationHeld, selectAccount } from '../../redux/connection/user.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';
import { fieldError } from '../shared/accountWords.js';
import { SignInProblem } from '../shared/SignInProblem.js';
import { WelcomePage } from '../shared/WelcomePage.js';
import { OfferedDoors } from './OfferedDoors.js';
import { OWN_SERVER } from '../shared/ownServer';
import { selectAssignment, selectAssignments } from '../../redux/door/selectors.js';
import { chooseSession } from '../../redux/list/opening.js';

/** @import {Invitation as Link} from '../../redux/connection/invitation.js' */
/** @import {Offer} from '../../../rules/api.js' */
/** @typedef {import('../../redux/account/signIn.js').SignInProblem} Problem */

/** How soon a server that did not answer is asked again what the invitation offers. */
const LOOK_AGAIN_AFTER = 3000;

/** @param {{invitation: Link}} props */
export function Invitation({ invitation }) {
  useLanguage();
  const { server, invite, added } = invitation;
  if (added) return <Added {...added} />;
  if (!OWN_SERVER || !invite || server === OWN_SERVER)
    return <Acceptance invitation={invitation} />;
  return (
    <WelcomePage title={t('common.checkinScanner')} detail={t('invitation.unusableHere')} showEnd>
      <Notice title={t('invitation.invitationForAnother')} detail={t('invitation.openWithPhone')} />
      <Leave kind="main" />
    </WelcomePage>
  );
}

/**
 * What the server says of the invitation. It is asked again when the sign-in ends or `round` changes.
 * @param {Link} invitation
 * @param {unknown} round
 */
function useOffer({ server, invite }, round) {
  const store = useAppStore();
  const { expired } = useAppSelector(selectAccount);
  const [found, setFound] = useState(
    /** @type {Extract<Offer, {state: 'open'}> | Problem | null} */ (null),
  );
  useEffect(() => {
    let isShown = true;
    /** @type {ReturnType<typeof setTimeout> | undefined} */
    let timer;
    async function look() {
      const answer = await lookAtInvitation(store, { server, invite });
      if (!isShown) return;
      setFound(answer);
      if (answer === 'unreachable') timer = setTimeout(look, LOOK_AGAIN_AFTER);
    }
    look();
    return () => {
      isShown = false;
      clearTimeout(timer);
    };
  }, [store, server, invite, expired, round]);
  return typeof found === 'string'
    ? { offer: null, refusal: found }
    : { offer: found, refusal: null };
}

/** @param {{invitation: Link}} props */
function Acceptance({ invitation }) {
  const store = useAppStore();
  const account = useAppSelector(selectAccount);
  // The user at the time the screen opened, so that signing in to the new account does not change the page.
  const [{ user }] = useState(account);
  const [failure, setFailure] = useState(/** @type {Problem | null} */ (null));
  const { offer, refusal } = useOffer(invitation, failure === 'invite_ended');
  const signedIn = account.expired || !account.user ? null : user;
  const needsName = !signedIn || offer?.joins === false;
  const form = useFormik({
    initialValues: { displayName: user?.displayName ?? '' },
    validationSchema: invitationSchema,
    async onSubmit({ displayName }) {
      setFailure(null);
      setFailure(await acceptInvitation(store, { ...invitation, displayName }));
    },
  });
  const submit = () => form.isSubmitting || form.submitForm();
  const problem = refusal === 'unreachable' ? (failure ?? refusal) : (refusal ?? failure);

  if (problem?.startsWith('invite_')) {
    return (
      <WelcomePage title={t('common.checkinScanner')} detail={t('invitation.unusable')} showEnd>
        <SignInProblem problem={problem} server={invitation.server} />
        <Leave kind="main" />
      </WelcomePage>
    );
  }
  return (
    <WelcomePage
      title={t('invitation.youAreInvited')}
      detail={
        offer
          ? t('invitation.organizerAsksScan', { organizer: offer.organizer })
          : t('invitation.organizerAsksScanTickets')
      }
      showEnd={problem !== null}
    >
      <OfferedDoors offer={offer} server={OWN_SERVER ? null : invitation.server} />
      {signedIn && offer && <SignedInNotice user={signedIn} joins={offer.joins} />}
      {needsName && (
        <Field
          testID="display-name"
          label={t('invitation.yourName')}
          value={form.values.displayName}
          error={fieldError(form, 'displayName')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="go"
          onChangeText={form.handleChange('displayName')}
          onSubmitEditing={submit}
        />
      )}
      {problem && !form.isSubmitting && (
        <SignInProblem problem={problem} server={invitation.server} />
      )}
      {(offer || !signedIn) && (
        <Button
          testID="accept-invitation"
          kind="main"
          label={needsName ? t('invitation.startScanning') : t('invitation.addMyDoors')}
          busy={form.isSubmitting}
          onPress={submit}
        />
      )}
      <Leave kind="plain" disabled={form.isSubmitting} keeps={invitation} />
    </WelcomePage>
  );
}

/** @param {NonNullable<Link['added']>} props */
function Added({ openSessionId }) {
  const store = useAppStore();
  const active = useAppSelector(selectAssignment);
  const door = useAppSelector(selectAssignments)?.find(
    ({ session }) => session.id === openSessionId,
  );
  const [isMoving, setMoving] = useState(false);
  /** @param {NonNullable<typeof door>} assignment */
  async function moveTo(assignment) {
    setMoving(true);
    // Wait for the move, or the next guest would be scanned at the door that the user is leaving.
    await chooseSession(store, assignment);
    store.dispatch(invitationHeld(null));
  }
  return (
    <WelcomePage
      title={t('invitation.added')}
      detail={
        active
          ? t('invitation.stillScanningAt', { door: active.session.doorLabel })
          : t('invitation.chooseUnderSessions')
      }
      showEnd
    >
      <Leave kind="main" disabled={isMoving} />
      {door && door.id !== active?.id && (
        <Button
          testID="move-to-door"
          label={t('invitation.moveToDoor', { door: door.session.doorLabel })}
          busy={isMoving}
          onPress={() => moveTo(door)}
        />
      )}
    </WelcomePage>
  );
}

/**
 * @param {{kind: 'main' | 'plain', disabled?: boolean, keeps?: Link}} props `keeps` is the invitation to
 *   come back to after a sign-in.
 */
function Leave({ kind, disabled, keeps }) {
  const store = useAppStore();
  const { user } = useAppSelector(selectAccount);
  const back = kind === 'main' ? t('invitation.backMyDoors') : t('invitation.notNow');
  return (
    <Button
      testID="leave-invitation"
      kind={kind}
      label={user ? back : t('invitation.signInWith')}
      disabled={disabled}
      onPress={() =>
        store.dispatch(invitationHeld(keeps && !user ? { ...keeps, awaitsSignIn: true } : null))
      }
    />
  );
}

/** @param {{user: import('../../../rules/api.js').StaffUser, joins: boolean}} props */
function SignedInNotice({ user, joins }) {
  const title = t('invitation.nameSignedIn', { name: user.displayName });
  if (joins) {
    return <Notice tone="good" title={title} detail={t('invitation.invitationAddsDoors')} />;
  }
  const detail = user.invited
    ? t('invitation.invitationFromAnother')
    : t('invitation.invitationFromAnotherOrganizer');
  return <Notice title={title} detail={detail} />;
}
