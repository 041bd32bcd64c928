import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App.js';
import { createDevice } from './src/redux/services/device.js';
import { createServices } from './src/redux/services/index.js';
import { start } from './src/redux/start.js';
import { createStore } from './src/redux/store.js';

const store = createStore(createServices(createDevice()));
start(store);

AppRegistry.registerComponent(name, () => () => <App store={store} />);
