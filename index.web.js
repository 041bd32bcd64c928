import { useEffect, useState } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App.js';
import { Themed } from './src/component/theme/Themed.js';
import { createDevice } from './src/redux/services/device.js';
import { createServices } from './src/redux/services/index.js';
import { start } from './src/redux/start.js';
import { createStore } from './src/redux/store.js';
import { Starting } from './src/Screens/Starting/Starting.js';

/** After a reload the old page takes a moment to let go, which is no second tab. */
const LOCK_PATIENCE = 500;
const INSTALL_AGAIN_AFTER = 30_000;

/**
 * Resolves once no other tab is scanning: two on one storage would each admit the same ticket
 * offline. The lock is held until the page closes.
 */
const onlyTab = new Promise((resolve) => {
  if (!navigator.locks) resolve(null);
  else navigator.locks.request('checkin-scanner', () => new Promise(() => resolve(null)));
});

const started = onlyTab.then(() => {
  const store = createStore(createServices(createDevice()));
  start(store);
  return store;
});

function Page() {
  const [store, setStore] = useState(/** @type {Awaited<typeof started> | null} */ (null));
  const [waiting, setWaiting] = useState(false);
  useEffect(() => {
    started.then(setStore);
    const timer = setTimeout(() => setWaiting(true), LOCK_PATIENCE);
    return () => clearTimeout(timer);
  }, []);
  if (store) return <App store={store} />;
  return (
    <Themed>
      <Starting stage={waiting ? 'other_tab' : 'loading'} />
    </Themed>
  );
}

AppRegistry.registerComponent(name, () => Page);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// The app works without either: it then needs the network to open, or may be evicted when idle.
const install = () => navigator.serviceWorker?.register('/sw.js').catch(() => {});
install();
navigator.storage?.persist?.().catch(() => {});

// A weak network or a Wi-Fi portal can spoil the first try. Once installed, these do nothing.
window.addEventListener('online', install);
setInterval(install, INSTALL_AGAIN_AFTER);
