import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { acknowledgeAlertEndpoint, COMPUTER_POLL_INTERVAL_MS } from '@wardroom/contracts/computers';
import { getTeamEndpoint } from '@wardroom/contracts/teams';
import { RefreshControl } from 'react-native';
import {
  buildAction,
  buildAlert,
  buildComputer,
  buildLink,
  createComputersServer,
  TEAM_ID,
} from '../../../../test/app/computers';
import { openComputerList } from '../../../../test/app/computers-app';
import { createServerError } from '../../../../test/app/fake-server';
import { openTab, pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/render-app';
import { getRestartOptions } from '../../../../test/app/restart';
import { buildTeam } from '../../../../test/app/teams';

jest.useFakeTimers({ advanceTimers: 1 });

const findCard = () => screen.findByRole('button', { name: /render-01/ });
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

describe('list', () => {
  const computers = [buildComputer(), buildComputer({ name: 'Büro', state: 'stopped' })];

  it('filters by state', async () => {
    const { user } = await openComputerList({ computers });

    await user.press(screen.getByRole('radio', { name: 'Stopped 1' }));

    expect(screen.queryByText('render-01')).toBeNull();
  });

  it('filters for idle computers', async () => {
    const idleSince = new Date(Date.now() - 370 * MINUTE_MS).toISOString();
    const { user } = await openComputerList({
      computers: [buildComputer({ idleSince }), ...computers],
    });

    await user.press(screen.getByRole('radio', { name: 'Idle 1' }));

    expect(await findCard()).toHaveTextContent(/Idle 6 h/);
  });

  it('searches names without case or accents', async () => {
    const { user } = await openComputerList({ computers });
    await pressButton('Search computers');

    await user.paste(screen.getByPlaceholderText('Search computers'), 'buro');

    expect(screen.getByText(/Büro|render-01/)).toHaveTextContent('Büro');
  });

  it('polls every 30 seconds', async () => {
    const { listHandler } = await openComputerList();
    listHandler.mockClear();

    await advanceTime(COMPUTER_POLL_INTERVAL_MS);

    expect(listHandler).toHaveBeenCalledTimes(1);
  });

  it('downloads the list once for a pull to refresh', async () => {
    const { listHandler } = await openComputerList();
    listHandler.mockClear();

    await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

    expect(listHandler).toHaveBeenCalledTimes(1);
  });

  it('does not poll while another tab is open', async () => {
    const { listHandler } = await openComputerList();
    await openTab('Settings');
    listHandler.mockClear();

    await advanceTime(COMPUTER_POLL_INTERVAL_MS);

    expect(listHandler).not.toHaveBeenCalled();
  });

  it('does not poll in the background', async () => {
    const { capabilities, listHandler } = await openComputerList();
    act(() => capabilities.isForeground.setValue(false));
    listHandler.mockClear();

    await advanceTime(COMPUTER_POLL_INTERVAL_MS);

    expect(listHandler).not.toHaveBeenCalled();
  });

  it('refreshes on return from another tab', async () => {
    const { listHandler } = await openComputerList();
    await openTab('Settings');
    listHandler.mockClear();

    await openTab('Computers');

    await waitFor(() => expect(listHandler).toHaveBeenCalledTimes(1));
  });

  it('refreshes on return from the background', async () => {
    const computers = [buildComputer()];
    const { capabilities } = await openComputerList({ computers });
    act(() => capabilities.isForeground.setValue(false));
    computers[0] = { ...computers[0], state: 'stopped', revision: 2 };

    act(() => capabilities.isForeground.setValue(true));

    expect(await screen.findByText('Stopped')).toBeOnTheScreen();
  });

  it('does not update the age while another tab is open', async () => {
    await openComputerList();
    const ageText = screen.getByText(/^Updated/);
    await openTab('Settings');
    const expectedText = ageText.props.children;

    await advanceTime(COMPUTER_POLL_INTERVAL_MS);

    expect(ageText).toHaveTextContent(expectedText);
  });

  it('updates the age on return from another tab', async () => {
    await openComputerList();
    await openTab('Settings');
    await advanceTime(MINUTE_MS);

    await openTab('Computers');

    expect(await screen.findByText('Updated 1 min ago')).toBeOnTheScreen();
  });

  it('shows dashes for metrics that the provider does not report', async () => {
    await openComputerList({ computers: [buildComputer({ cpuPct: null, memPct: null })] });

    expect(await findCard()).toHaveTextContent(/CPU–Memory–/);
  });

  it('confirms an action that was chosen after a long press', async () => {
    const { user } = await openComputerList();

    await user.longPress(await findCard());
    await pressButton('Stop');

    expect(await screen.findByText('Stop render-01?')).toBeOnTheScreen();
  });

  it("opens the menu through a screen reader's action", async () => {
    await openComputerList();

    fireEvent(await findCard(), 'accessibilityAction');

    expect(await screen.findByText('View details')).toBeOnTheScreen();
  });

  it('opens the start request form for a member after a long press', async () => {
    const { user } = await openComputerList({ role: 'member', computers });
    await user.longPress(await screen.findByRole('button', { name: /Büro/ }));

    await pressButton('Ask to start');

    expect(await screen.findByText('Ask to start Büro')).toBeOnTheScreen();
  });

  it('keeps the menu open when its computer leaves the selected filter', async () => {
    const { user, sendUpdate } = await openComputerList({ computers });
    await user.press(screen.getByRole('radio', { name: 'Running 1' }));
    await user.longPress(await findCard());

    await sendUpdate({ ...computers[0], state: 'restarting', revision: 2 });

    expect(screen.getByText('Available once it has restarted')).toBeOnTheScreen();
  });

  it("shows the provider's reason on the card after a failed action", async () => {
    const lastAction = buildAction({ outcome: 'failed', failureReason: 'VM is locked (backup)' });

    await openComputerList({ computers: [buildComputer({ lastAction })] });

    expect(await findCard()).toHaveTextContent(/VM is locked \(backup\)/);
  });

  it('shows an admin that only the owner can fix a rejected token', async () => {
    const link = buildLink({ status: 'failing', failureReason: 'token_rejected' });

    await openComputerList({ role: 'admin', links: [link] });

    expect(screen.getByText(/The team’s owner can fix this/)).toBeOnTheScreen();
  });
});

describe('events', () => {
  const computer = buildComputer();
  const stoppedComputer = { ...computer, state: 'stopped', revision: 2 };

  it('updates the filter counts', async () => {
    const { sendUpdate } = await openComputerList({ computers: [computer] });

    await sendUpdate(stoppedComputer);

    expect(screen.getByRole('radio', { name: 'Stopped 1' })).toBeOnTheScreen();
  });

  it('removes a computer that leaves the selected filter', async () => {
    const { user, sendUpdate } = await openComputerList({ computers: [computer] });
    await user.press(screen.getByRole('radio', { name: 'Running 1' }));

    await sendUpdate(stoppedComputer);

    expect(screen.queryByText('render-01')).toBeNull();
  });

  it('keeps the state of an event that arrives before an older response', async () => {
    const { listHandler, sendUpdate } = await openComputerList({ computers: [computer] });
    const olderResponse = listHandler.mock.results.at(-1).value;
    let resolveResponse;
    listHandler.mockReturnValue(new Promise(resolve => (resolveResponse = resolve)));
    await advanceTime(COMPUTER_POLL_INTERVAL_MS);
    await sendUpdate(stoppedComputer);

    await act(async () => resolveResponse(olderResponse));

    expect(await findCard()).toHaveTextContent(/Stopped/);
  });

  it('adopts a lower revision from a later request, as after a restored backup', async () => {
    const { sendUpdate } = await openComputerList({ computers: [computer] });
    await sendUpdate(stoppedComputer);

    await advanceTime(COMPUTER_POLL_INTERVAL_MS);

    expect(await findCard()).toHaveTextContent(/Running/);
  });

  it('does not postpone the poll', async () => {
    const { listHandler, sendUpdate } = await openComputerList({ computers: [computer] });
    listHandler.mockClear();
    await advanceTime(COMPUTER_POLL_INTERVAL_MS / 2);

    await sendUpdate(stoppedComputer);
    await advanceTime(COMPUTER_POLL_INTERVAL_MS / 2);

    expect(listHandler).toHaveBeenCalledTimes(1);
  });

  it('does not clear the banner of a failed poll', async () => {
    const { listHandler, sendUpdate } = await openComputerList({ computers: [computer] });
    listHandler.mockRejectedValue(createServerError('internal_error'));
    await advanceTime(COMPUTER_POLL_INTERVAL_MS);
    await screen.findByText('Couldn’t refresh');

    await sendUpdate(stoppedComputer);
    await screen.findByText('Stopped');

    expect(screen.getByText('Couldn’t refresh')).toBeOnTheScreen();
  });

  it('repeats a first request that was in flight when the list changed', async () => {
    const { server, listHandler } = createComputersServer();
    listHandler.mockReturnValueOnce(new Promise(() => {}));
    await renderApp({ server });
    await openTab('Computers');
    await waitFor(() => expect(listHandler).toHaveBeenCalled());

    await act(async () => server.sendEvent({ type: 'computers.changed', teamId: TEAM_ID }));

    expect(await findCard()).toBeOnTheScreen();
  });
});

describe('alerts', () => {
  const computer = buildComputer({ state: 'stopped' });

  it('counts an open alert in the tab badge', async () => {
    await openComputerList({ computers: [computer], alerts: [buildAlert([computer])] });

    expect(await screen.findByRole('tab', { name: /^Computers, 1/ })).toBeOnTheScreen();
  });

  it('counts an alerted computer as a problem on Team detail', async () => {
    const alerts = [buildAlert([computer])];
    const { server, capabilities } = await openComputerList({ computers: [computer], alerts });
    server.handleRequest(getTeamEndpoint, { ...buildTeam('owner'), id: TEAM_ID });

    act(() => capabilities.links.emitUrl(`wardroom://teams/${TEAM_ID}`));

    expect(await screen.findByText('0 running · 1 needs attention')).toBeOnTheScreen();
  });

  it('removes the card of an acknowledged alert', async () => {
    const alerts = [buildAlert([computer])];
    const { server } = await openComputerList({ computers: [computer], alerts });
    server.handleRequest(acknowledgeAlertEndpoint, () => ({
      ...alerts.pop(),
      acknowledgedAt: computer.updatedAt,
    }));

    await pressButton('Acknowledge');

    await waitFor(() => expect(screen.queryByText(/no one here stopped it/)).toBeNull());
  });

  it('shows no error when an acknowledgement arrives as an event but its response is lost', async () => {
    const alerts = [buildAlert([computer])];
    const { server } = await openComputerList({ computers: [computer], alerts });
    server.handleRequest(acknowledgeAlertEndpoint, () => {
      server.sendEvent({
        type: 'alert.updated',
        alert: { ...alerts.pop(), acknowledgedAt: computer.updatedAt },
      });
      throw new Error('timeout');
    });

    await pressButton('Acknowledge');
    await advanceTime(100);

    expect(screen.queryByText(/Can’t reach Wardroom/)).toBeNull();
  });

  it('shows a member the card without buttons', async () => {
    await openComputerList({
      role: 'member',
      computers: [computer],
      alerts: [buildAlert([computer])],
    });
    await screen.findByText(/no one here stopped it/);

    expect(screen.queryByRole('button', { name: /^(Acknowledge|Start)$/ })).toBeNull();
  });
});

describe('offline start', () => {
  async function restartOffline(app) {
    await act(async () => app.capabilities.isForeground.setValue(false));
    screen.unmount();
    const options = getRestartOptions(app);
    options.capabilities.network.isOnline.setValue(false);
    await renderApp(options);
    await openTab('Computers');
  }

  it('shows the state of an event that followed the last response', async () => {
    const computer = buildComputer();
    const app = await openComputerList({ computers: [computer] });
    await app.sendUpdate({ ...computer, state: 'stopped', revision: 2 });

    await restartOffline(app);

    expect(await findCard()).toHaveTextContent(/Stopped/);
  });

  it('shows an open alert', async () => {
    const computers = [buildComputer({ state: 'stopped' })];
    const app = await openComputerList({ computers, alerts: [buildAlert(computers)] });

    await restartOffline(app);

    expect(await screen.findByText(/no one here stopped it/)).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  async function finishAction(action, result) {
    const computer = buildComputer({ state: 'stopping', lastAction: action });
    const { capabilities, sendUpdate } = await openComputerList({ computers: [computer] });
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

  it('notifies about an action that ended while the phone was offline', async () => {
    const action = buildAction();
    const computers = [buildComputer({ state: 'stopping', lastAction: action })];
    const { capabilities } = await openComputerList({ computers });
    await openTab('Settings');
    act(() => capabilities.network.isOnline.setValue(false));
    const lastAction = { ...action, outcome: 'succeeded' };
    computers[0] = { ...computers[0], state: 'stopped', revision: 2, lastAction };

    act(() => capabilities.network.isOnline.setValue(true));

    await waitFor(() =>
      expect(capabilities.notifications.showNotification).toHaveBeenCalledTimes(1),
    );
  });

  it("does not notify about a teammate's action", async () => {
    const actor = { id: randomUUID(), displayName: 'Priya Nair', avatarId: null };

    expect(await finishAction(buildAction({ actor }), { outcome: 'succeeded' })).toEqual([]);
  });
});
