// Defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { version } from './package.json';
import settingsJson from './settings.json';
import { App } from './src/App';
import { appModules } from './src/modules';
import { startBackgroundFetch } from './src/modules/background-fetch';
import { createPhoneCapabilities } from './src/native/phone/capabilities';
import { getServerUrl } from './src/native/phone/server-url';
import { parseSettings } from './src/native/phone/settings';
import { createServices } from './src/services/services';

const settings = parseSettings(settingsJson);
const services = createServices(getServerUrl(settings), createPhoneCapabilities(settings, version));
startBackgroundFetch(services, appModules);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
