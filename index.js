// Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import App from './App';
import appConfig from './app.json';
import { resolveApiBaseUrl } from './src/api/baseUrl';
import device from './src/device/native';
import { createAppStore } from './src/store/createAppStore';
import { watchThemeMode } from './src/store/preferencesSlice';
import { clearNotificationsIfSignedOut } from './src/sync/notifications/localNotifications';
import { syncInBackground } from './src/sync/triggers';

const apiBaseUrl = resolveApiBaseUrl({
  configuredUrl: appConfig.apiBaseUrl,
  isDebugBuild: __DEV__,
});
const store = createAppStore({ device, apiBaseUrl });
watchThemeMode(store, device.appearance.setThemeMode);

const Root = () => <App device={device} store={store} />;

AppRegistry.registerComponent(appConfig.name, () => Root);
device.notifications.registerEventHandlers();
device.backgroundFetch.registerTask(async () => {
  await store.dispatch(syncInBackground());
  // The server can end the session while no screen is mounted.
  await store.dispatch(clearNotificationsIfSignedOut());
});
