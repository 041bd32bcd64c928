import { sentences, t } from '../../component/language/language.js';

export const inactiveOrganizer = () => ({
  title: t('signIn.organizerAccountInactive'),
  detail: t('signIn.nobodyCanScan'),
});

/** @type {() => Record<import('../../redux/account/signIn.js').SignInProblem, {title: string, detail: string}>} */
export const signInProblems = () => ({
  wrong_password: {
    title: t('signIn.wrongEmailPassword'),
    detail: t('signIn.checkBothTry'),
  },
  inactive: inactiveOrganizer(),
  locked_out: { title: t('signIn.tooManyTries'), detail: t('signIn.waitFewMinutes') },
  busy: { title: t('common.serverBusy'), detail: t('signIn.waitMomentThen') },
  unreachable: {
    title: t('common.noAnswer'),
    detail: t('signIn.needsNetworkCheck'),
  },
  refused: { title: t('common.serverRefused'), detail: t('common.notTheNetwork') },
  server_error: { title: t('status.serverFault'), detail: t('status.tellOrganizerIf') },
  insecure: {
    title: t('signIn.addressNotSecure'),
    detail: t('signIn.askOrganizerFor'),
  },
  not_saved: {
    title: t('signIn.phoneCouldNot'),
    detail: t('signIn.freeSomeStorage'),
  },
  invite_invalid: {
    title: t('signIn.invitationNotValid'),
    detail: t('signIn.linkMayCut'),
  },
  invite_used: {
    title: t('signIn.invitationUsed'),
    detail: t('signIn.eachOneWorks'),
  },
  invite_cancelled: {
    title: t('signIn.invitationCancelled'),
    detail: t('signIn.organizerWithdrawnAsk'),
  },
  unsent_scans: {
    title: t('signIn.phoneUnsentScans'),
    detail: t('signIn.theyForAnother'),
  },
  invite_ended: {
    title: t('signIn.invitationEnded'),
    detail: t('signIn.doorClosedAsk'),
  },
});

/**
 * What the user is told on losing a door, by its cause.
 * @param {NonNullable<ReturnType<typeof import('../../redux/door/selectors.js').selectLostSession>>} lost
 */
export function explainLostSession({ doorLabel, why, isDeleted }) {
  if (why === 'organizer_inactive') return inactiveOrganizer();
  const cause = {
    door_closed: t('signIn.doorClosed'),
    access_revoked: t('card.organizerTookOff'),
    signed_out: t('signIn.signinHadEnded'),
    unknown: t('signIn.closedWereTaken'),
  }[why ?? 'unknown'];
  return {
    title: t('signIn.canNoLonger', { door: doorLabel }),
    detail: isDeleted ? t('signIn.eventDeleted') : sentences(cause, t('signIn.scansKept')),
  };
}

/**
 * The rules of a form give keys for messages.
 * @template {string} Name
 * @param {{touched: Partial<Record<Name, boolean>>, errors: Partial<Record<Name, string>>}} form
 * @param {Name} name
 */
export function fieldError({ touched, errors }, name) {
  const key = /** @type {import('../../../languages/translator.js').Key | undefined} */ (
    errors[name]
  );
  return touched[name] && key ? t(key) : undefined;
}
