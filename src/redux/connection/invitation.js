import { serverOrigin } from './address.js';
import { invitationHeld, languageChosen } from './user.js';

/** @import {Store} from '../store.js' */
/**
 * @typedef {object} Invitation
 * @property {string} server
 * @property {string} invite Both are empty if its link is damaged.
 * @property {boolean} [awaitsSignIn] It is offered again once the user has signed in with a password.
 * @property {{openSessionId?: string}} [added] It has been taken, which the user is yet to confirm. The id is
 *   that of its only open door.
 */

const MARK = '#invite=';
// Messengers add a query to the links that they pass on, and people put them in sentences.
const LINK = /(https?:\/\/[^/?#\s]+|^[^/?#\s]+)\/*(?:\?[^#\s]*)?#invite=([\w-]+)/i;

/** The link of an invitation that was printed in another language than English names that language. */
const LANGUAGE = /#invite=[\w-]+&lang=([a-z]{2})\b/;

/**
 * Whether a text may hold an invitation's secret, which must never be stored as a scan.
 * @param {string} text
 */
export const mentionsInvitation = (text) => text.toLowerCase().includes(MARK);

/**
 * Finds an invitation's link, `<address>/#invite=<secret>`, in a text.
 * @param {string} text
 * @returns {Invitation | null}
 */
export function parseInvitation(text) {
  const [, address = '', invite] = LINK.exec(text.trim()) ?? [];
  const server = serverOrigin(address);
  return server ? { server, invite } : null;
}

/**
 * Shows the Invitation screen for a link that was opened, read or pasted. One that this sign-in has
 * already taken changes nothing.
 * @param {Store} store
 * @param {string} text
 */
export function offerInvitation({ dispatch, getState, tokens }, text) {
  if (!mentionsInvitation(text)) return;
  const [, language] = LANGUAGE.exec(text) ?? [];
  if (language && !getState().account.language) dispatch(languageChosen(language));
  const invitation = parseInvitation(text) ?? { server: '', invite: '' };
  if (!tokens.hasTaken(invitation.invite)) dispatch(invitationHeld(invitation));
}
