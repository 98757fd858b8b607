import { screen } from '@testing-library/react-native';
import { createFakeCapabilities } from '../../../test/app/fake-capabilities';
import { createFakeServer } from '../../../test/app/fake-server';
import { pressButton } from '../../../test/app/interactions';
import { mountApp, renderApp } from '../../../test/app/render-app';

jest.mock('./screens/DiscoverScreen', () => ({
  DiscoverScreen() {
    throw new Error('render failed');
  },
}));

describe('a launch URL whose screen throws', () => {
  // React logs each error that a boundary catches.
  beforeAll(() => jest.spyOn(console, 'error').mockImplementation());

  function launchApp() {
    const server = createFakeServer();
    const capabilities = createFakeCapabilities(server);
    capabilities.links.subscribeToUrls = listener => listener('wardroom://discover');
    return renderApp({ server, capabilities });
  }

  it('reports the error', async () => {
    const { capabilities } = await launchApp();

    await screen.findByText('Restart Wardroom');

    expect(capabilities.reportError).toHaveBeenCalledWith(new Error('render failed'));
  });

  it('is not opened again on Restart', async () => {
    await launchApp();

    await pressButton('Restart Wardroom');

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });
});

it('does not read the initial notification again for a new Android activity', async () => {
  const { services, capabilities } = await renderApp();
  const registerPressHandler = jest.spyOn(capabilities.notifications, 'registerPressHandler');
  screen.unmount();

  await mountApp(services);

  expect(registerPressHandler).not.toHaveBeenCalled();
});
