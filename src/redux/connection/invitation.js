import { serverOrigin } from './address.js';
import { invitationHeld } from './user.js';

/** @import {Store} from '../store.js' */
/** @typedef {{server: string, invite: string}} Invitation Both are empty if its link is damaged. */

const MARK = '#invite=';
// Messengers add a query to the links that they pass on, and people put them in sentences.
const LINK = /(https?:\/\/[^/?#\s]+|^[^/?#\s]+)\/*(?:\?[^#\s]*)?#invite=([\w-]+)/i;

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
 * @returns {boolean} Whether the text mentions an invitation.
 */
export function offerInvitation({ dispatch, tokens }, text) {
  if (!mentionsInvitation(text)) return false;
  const invitation = parseInvitation(text) ?? { server: '', invite: '' };
  if (!tokens.hasTaken(invitation.invite)) dispatch(invitationHeld(invitation));
  return true;
}
