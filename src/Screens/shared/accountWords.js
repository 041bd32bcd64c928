export const INACTIVE_ORGANIZER = {
  title: 'Organizer account inactive',
  detail: 'Nobody can scan until it is active again. Tell your organizer.',
};

/** @type {Record<import('../../redux/account/signIn.js').SignInProblem, {title: string, detail: string}>} */
export const SIGN_IN_PROBLEMS = {
  wrong_password: {
    title: 'Wrong e-mail or password',
    detail: 'Check both and try again. Your organizer can set a new password.',
  },
  inactive: INACTIVE_ORGANIZER,
  locked_out: { title: 'Too many tries', detail: 'Wait a few minutes, then try again.' },
  busy: { title: 'The server is busy', detail: 'Wait a moment, then try again.' },
  unreachable: {
    title: 'The server did not answer',
    detail: 'This needs the network. Check the connection and the address, then try again.',
  },
  insecure: {
    title: 'This address is not secure',
    detail: 'Ask your organizer for one that begins with https://.',
  },
  not_saved: {
    title: 'This phone could not save the sign-in',
    detail: 'Free some storage, then try again.',
  },
  invite_invalid: {
    title: 'This invitation is not valid',
    detail: 'The link may have been cut short, or withdrawn. Ask your organizer for a new one.',
  },
  invite_used: {
    title: 'This invitation has been used',
    detail: 'Each one works once. Ask your organizer for one of your own.',
  },
  invite_cancelled: {
    title: 'This invitation was cancelled',
    detail: 'Your organizer has withdrawn it. Ask them for a new one.',
  },
  unsent_scans: {
    title: 'This phone has unsent scans',
    detail:
      'They are for another organizer, and must be synced first. Your invitation still works.',
  },
  invite_ended: {
    title: 'This invitation has ended',
    detail: 'Its door has closed. Ask your organizer for a new one.',
  },
};

/**
 * What the user is told on losing a door, by its cause.
 * @param {NonNullable<ReturnType<typeof import('../../redux/door/selectors.js').selectLostSession>>} lost
 */
export function explainLostSession({ doorLabel, why }) {
  if (why === 'organizer_inactive') return INACTIVE_ORGANIZER;
  const cause = {
    door_closed: 'The door has closed.',
    access_revoked: 'The organizer took you off it.',
    signed_out: 'Your sign-in had ended.',
    unknown: 'It has closed, or you were taken off it.',
  }[why ?? 'unknown'];
  return {
    title: `You can no longer scan at ${doorLabel}`,
    detail: `${cause} Your scans are kept.`,
  };
}
