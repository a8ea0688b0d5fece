import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import OrganisationThemeProvider from './src/components/OrganisationThemeProvider';
import { DeviceContext } from './src/device/DeviceContext';
import './src/i18n';
import SessionGate from './src/navigation/SessionGate';

/** The entry point creates `store`, because a background fetch uses it without any screen. */
const App = ({ device, store }) => (
  <DeviceContext value={device}>
    <StoreProvider store={store}>
      <GestureHandlerRootView>
        <device.SafeAreaProvider>
          <device.keyboard.Provider>
            <OrganisationThemeProvider>
              <SessionGate />
            </OrganisationThemeProvider>
          </device.keyboard.Provider>
        </device.SafeAreaProvider>
      </GestureHandlerRootView>
    </StoreProvider>
  </DeviceContext>
);

export default App;
