import { useEffect, useState } from 'react';

const MARK = '#invite=';

/**
 * Takes the secret out of the address bar, and so out of bookmarks and shared links.
 * @returns {import('./useInvitation.js').Invitation | null}
 */
function takeFromAddress() {
  const { origin, pathname, search, hash } = location;
  if (!hash.startsWith(MARK)) return null;
  history.replaceState(null, '', pathname + search);
  return { server: origin, invite: hash.slice(MARK.length) };
}

// At once, since the app itself may have to wait for another tab to close.
const openedWith = takeFromAddress();

/** The invitation in hand: the link that opened this page, or one opened in it since. */
export function useInvitation() {
  const held = useState(openedWith);
  const [, hold] = held;
  useEffect(() => {
    const take = () => {
      const invitation = takeFromAddress();
      if (invitation) hold(invitation);
    };
    take();
    addEventListener('hashchange', take);
    return () => removeEventListener('hashchange', take);
  }, [hold]);
  return held;
}
