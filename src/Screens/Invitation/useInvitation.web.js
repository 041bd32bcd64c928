import { useEffect, useState } from 'react';

/** @import {Invitation} from './useInvitation.js' */

const MARK = '#invite=';

/**
 * Keeps an invitation with this tab's history entry, where it outlasts a reload.
 * @param {Invitation | null} invitation
 */
const keep = (invitation) =>
  history.replaceState({ invitation }, '', location.pathname + location.search);

/**
 * Takes the secret out of the address bar, and so out of bookmarks and shared links.
 * @returns {Invitation | null}
 */
function invitationInHand() {
  const { origin, hash } = location;
  if (hash.startsWith(MARK)) keep({ server: origin, invite: hash.slice(MARK.length) });
  return history.state?.invitation ?? null;
}

// At once, since the app itself may have to wait for another tab to close.
invitationInHand();

/** The invitation in hand: the link that opened this page, or one opened in it since. */
export function useInvitation() {
  const [invitation, show] = useState(invitationInHand);
  useEffect(() => {
    const take = () => show(invitationInHand());
    take();
    addEventListener('hashchange', take);
    return () => removeEventListener('hashchange', take);
  }, []);
  /** @param {Invitation | null} next */
  const hold = (next) => (keep(next), show(next));
  return /** @type {const} */ ([invitation, hold]);
}
