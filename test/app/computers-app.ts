import { act, screen } from '@testing-library/react-native';
import { createComputersServer } from './computers';
import { openTab, pressButton } from './interactions';
import { renderApp } from './render-app';

/** Takes the options of `createComputersServer`. */
export async function openComputerList(options) {
  const { server, ...serverControls } = createComputersServer(options);
  const app = await renderApp({ server });
  await openTab('Computers');
  await screen.findByText(/^All \d|No provider linked/);
  return {
    ...app,
    ...serverControls,
    sendUpdate: computer =>
      act(async () => server.sendEvent({ type: 'computer.updated', computer })),
  };
}

export async function openComputerDetail(options) {
  const app = await openComputerList(options);
  await pressButton(/render-01/);
  await screen.findByText('Activity');
  return app;
}
