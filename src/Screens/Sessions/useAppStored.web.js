import { useEffect, useState } from 'react';

const CHECK_INTERVAL = 1000;

/** A worker becomes active only once it has every file, but a browser may drop its cache later. */
async function isStored() {
  const registration = await navigator.serviceWorker?.getRegistration();
  if (!registration?.active)
    return registration?.installing || registration?.waiting ? null : false;
  return (await caches.match('/index.html', { ignoreSearch: true })) !== undefined;
}

/** Whether the page opens with no network, or null while the browser is still storing it. */
export function useAppStored() {
  const [stored, setStored] = useState(/** @type {boolean | null} */ (null));
  useEffect(() => {
    const check = () => isStored().then(setStored, () => setStored(false));
    check();
    const timer = setInterval(check, CHECK_INTERVAL);
    return () => clearInterval(timer);
  }, []);
  return stored;
}
