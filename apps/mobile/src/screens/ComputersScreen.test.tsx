import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  COMPUTER_POLL_INTERVAL_MS,
  getComputerEndpoint,
  linkProviderEndpoint,
  runComputerActionEndpoint,
  trustCertificateEndpoint,
} from '@wardroom/contracts/computers';
import {
  buildAction,
  buildComputer,
  buildLink,
  buildSamples,
  createComputersServer,
  TEAM_ID,
} from '../../../../test/app/computers';
import { createServerError } from '../../../../test/app/fake-server';
import { renderApp } from '../../../../test/app/render-app';

jest.useFakeTimers({ advanceTimers: 1 });

const FINGERPRINT = Array(32).fill('AB').join(':');

const findButton = name => screen.findByRole('button', { name });
const advancePollInterval = () =>
  act(() => jest.advanceTimersByTimeAsync(COMPUTER_POLL_INTERVAL_MS));

async function openList(options) {
  const { server, listHandler } = createComputersServer(options);
  const app = await renderApp({ server });
  await app.user.press(screen.getByRole('tab', { name: 'Computers' }));
  await screen.findByText(/^All \d|No provider linked/);
  return {
    ...app,
    listHandler,
    pressButton: async name => app.user.press(await findButton(name)),
    sendUpdate: computer =>
      act(async () => server.sendEvent({ type: 'computer.updated', computer })),
  };
}

async function openDetail(options) {
  const app = await openList(options);
  await app.pressButton(/render-01/);
  await screen.findByText('Activity');
  return app;
}

describe('list', () => {
  const computers = [buildComputer(), buildComputer({ name: 'Büro', state: 'stopped' })];

  it('filters by state', async () => {
    const { user } = await openList({ computers });

    await user.press(screen.getByRole('radio', { name: 'Stopped 1' }));

    expect(screen.queryByText('render-01')).toBeNull();
  });

  it('searches names without case or accents', async () => {
    const { user, pressButton } = await openList({ computers });
    await pressButton('Search computers');

    await user.paste(screen.getByPlaceholderText('Search computers'), 'buro');

    expect(screen.getByText(/Büro|render-01/)).toHaveTextContent('Büro');
  });

  it('polls every 30 seconds', async () => {
    const { listHandler } = await openList();
    listHandler.mockClear();

    await advancePollInterval();

    expect(listHandler).toHaveBeenCalledTimes(1);
  });

  it('does not poll while another tab is open', async () => {
    const { user, listHandler } = await openList();
    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    listHandler.mockClear();

    await advancePollInterval();

    expect(listHandler).not.toHaveBeenCalled();
  });

  it('does not poll in the background', async () => {
    const { capabilities, listHandler } = await openList();
    act(() => capabilities.isForeground.setValue(false));
    listHandler.mockClear();

    await advancePollInterval();

    expect(listHandler).not.toHaveBeenCalled();
  });

  it('refreshes on return from another tab', async () => {
    const { user, listHandler } = await openList();
    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    listHandler.mockClear();

    await user.press(screen.getByRole('tab', { name: 'Computers' }));

    await waitFor(() => expect(listHandler).toHaveBeenCalledTimes(1));
  });

  it('confirms an action that was chosen after a long press', async () => {
    const { user, pressButton } = await openList();

    await user.longPress(await findButton(/render-01/));
    await pressButton('Stop');

    expect(await screen.findByText('Stop render-01?')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it.each([
    ['for a member', { role: 'member' }],
    [
      'while the link is failing',
      { link: buildLink({ status: 'failing', failureReason: 'unreachable' }) },
    ],
    [
      'during a transition',
      { computers: [buildComputer({ state: 'stopping', lastAction: buildAction() })] },
    ],
  ])('disables every action %s', async (_title, options) => {
    await openDetail(options);

    expect(
      screen.getAllByRole('button', { name: /^(Start|Restart|Stop)$/, disabled: true }),
    ).toHaveLength(3);
  });

  it('opens offline from the cached list, with the reason for the disabled actions', async () => {
    const { capabilities, pressButton } = await openList();
    act(() => capabilities.network.isOnline.setValue(false));

    await pressButton(/render-01/);

    expect(await screen.findByText('Controlling a computer needs a connection')).toBeOnTheScreen();
  });

  it('sends no action when the confirmation is cancelled', async () => {
    const { server, pressButton } = await openDetail();
    const actionHandler = server.handleRequest(runComputerActionEndpoint, buildComputer());

    await pressButton('Stop');
    await pressButton('Cancel');

    expect(actionHandler).not.toHaveBeenCalled();
  });

  it('warns before stopping a busy computer', async () => {
    const { pressButton } = await openDetail({
      computers: [buildComputer({ cpuPct: 64 })],
      samples: buildSamples([10, 70, 80]),
    });

    await pressButton('Stop');

    expect(await screen.findByText('CPU has been above 50% for 2 minutes.')).toBeOnTheScreen();
  });

  it('shows a conflict in the confirmation', async () => {
    const { server, pressButton } = await openDetail();
    server.rejectRequest(runComputerActionEndpoint, 'invalid_computer_state');

    await pressButton('Stop');
    await pressButton('Stop computer');

    expect(await screen.findByText('This computer’s state has just changed.')).toBeOnTheScreen();
  });

  it('hides the computer after the user is removed from the team', async () => {
    const { server } = await openDetail();
    server.rejectRequest(getComputerEndpoint, 'not_found');

    act(() => server.sendEvent({ type: 'team.updated', teamId: TEAM_ID }));

    expect(await screen.findByText('This computer is no longer here')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  async function finishAction(action, result) {
    const computer = buildComputer({ state: 'stopping', lastAction: action });
    const { capabilities, sendUpdate } = await openList({ computers: [computer] });
    await sendUpdate({
      ...computer,
      state: 'stopped',
      revision: 2,
      lastAction: { ...action, ...result },
    });
    await screen.findByText('Stopped');
    return capabilities.notifications.showNotification.mock.calls.flat();
  }

  it('notifies the actor when the action succeeds', async () => {
    const notifications = await finishAction(buildAction(), { outcome: 'succeeded' });

    expect(notifications).toMatchObject([{ title: 'render-01 has stopped' }]);
  });

  it("includes the provider's reason when the action fails", async () => {
    const notifications = await finishAction(buildAction(), {
      outcome: 'failed',
      failureReason: 'VM is locked (backup)',
    });

    expect(notifications).toMatchObject([
      { title: 'render-01 didn’t stop', body: 'VM is locked (backup)' },
    ]);
  });

  it("does not notify about a teammate's action", async () => {
    const actor = { id: randomUUID(), displayName: 'Priya Nair', avatarId: null };

    expect(await finishAction(buildAction({ actor }), { outcome: 'succeeded' })).toEqual([]);
  });
});

describe('provider link', () => {
  async function submitLinkForm(firstError) {
    const app = await openList({ link: null, computers: [] });
    const linkHandler = app.server
      .handleRequest(linkProviderEndpoint, buildLink())
      .mockRejectedValueOnce(firstError);
    await app.pressButton('Link provider account');
    await app.user.paste(screen.getByLabelText('Endpoint'), 'pve.example.com');
    await app.user.paste(screen.getByLabelText('Access token'), ' secret ');
    await app.pressButton('Test and link');
    return { ...app, linkHandler };
  }

  it('names the missing privileges', async () => {
    await submitLinkForm(
      createServerError('provider_privileges_missing', {
        missingPrivileges: ['VM.Audit', 'VM.PowerMgmt'],
      }),
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(/VM\.Audit, VM\.PowerMgmt/);
  });

  it('resubmits with the fingerprint that the owner confirmed', async () => {
    const { linkHandler, pressButton } = await submitLinkForm(
      createServerError('provider_certificate_untrusted', { fingerprint: FINGERPRINT }),
    );

    await pressButton('Trust certificate');
    await screen.findByText('Provider linked');

    expect(linkHandler.mock.lastCall[0].body).toEqual({
      endpoint: 'pve.example.com',
      token: 'secret',
      fingerprint: FINGERPRINT,
    });
  });

  it('pins a changed certificate from the banner', async () => {
    const link = buildLink({
      status: 'failing',
      failureReason: 'certificate_untrusted',
      untrustedFingerprint: FINGERPRINT,
    });
    const { server, pressButton } = await openList({ link });
    const trustHandler = server.handleRequest(trustCertificateEndpoint, buildLink());

    await pressButton('Review');
    await pressButton('Trust certificate');

    await waitFor(() =>
      expect(trustHandler.mock.lastCall[0].body).toEqual({ fingerprint: FINGERPRINT }),
    );
  });
});
