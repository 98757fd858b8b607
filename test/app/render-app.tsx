import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../apps/mobile/src/App';
import { createTestServices } from './test-services';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 52, right: 0, bottom: 34, left: 0 },
};
/** On a cold cache, Babel compiles libraries during the first render. */
const FIRST_SCREEN_TIMEOUT_MS = 45_000;

/** Mounts the whole app and waits for its first screen. */
export async function mountApp(services) {
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0), {
    timeout: FIRST_SCREEN_TIMEOUT_MS,
  });
}

/** Mounts the app on new services. Takes the options of `createTestServices`. */
export async function renderApp(options) {
  const app = await createTestServices(options);
  await mountApp(app.services);
  return { ...app, user: userEvent.setup() };
}
