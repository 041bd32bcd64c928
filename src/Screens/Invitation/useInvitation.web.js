import { useLayoutEffect } from 'react';
import { mentionsInvitation, offerInvitation } from '../../redux/connection/invitation.js';
import { selectAccount, selectInvitation } from '../../redux/connection/user.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';

/**
 * Keeps a link with this tab's history entry, where it outlasts a reload.
 * @param {string | null} link
 */
const keep = (link) => history.replaceState({ link }, '', location.pathname + location.search);

/**
 * Takes the secret out of the address bar, and so out of bookmarks and shared links.
 * @returns {string}
 */
function takeLinkFromAddress() {
  if (mentionsInvitation(location.hash)) keep(`${location.origin}/${location.hash}`);
  return history.state?.link ?? '';
}

// This runs on import, since the app itself may have to wait for another tab to close.
takeLinkFromAddress();

/** The invitation on offer: the link that opened this page, or one opened or read in it since. */
export function useInvitation() {
  const store = useAppStore();
  const { invitation } = useAppSelector(selectAccount);
  useLayoutEffect(() => {
    function take() {
      const link = takeLinkFromAddress();
      keep(null);
      offerInvitation(store, link);
    }
    take();
    addEventListener('hashchange', take);
    return () => removeEventListener('hashchange', take);
  }, [store]);
  useLayoutEffect(() => {
    keep(
      invitation && !invitation.added ? `${invitation.server}/#invite=${invitation.invite}` : null,
    );
  }, [invitation]);
  return useAppSelector(selectInvitation);
}
