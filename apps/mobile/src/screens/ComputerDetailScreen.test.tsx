import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@wardroom/contracts/common';
import {
  getComputerEndpoint,
  listActivityEndpoint,
  recheckComputerEndpoint,
  runComputerActionEndpoint,
  silenceComputerEndpoint,
} from '@wardroom/contracts/computers';
import {
  buildAction,
  buildComputer,
  buildHistory,
  buildLink,
  buildReservation,
  TEAM_ID,
  TEAMMATE,
} from '../../../../test/app/computers';
import { openComputerDetail, openComputerList } from '../../../../test/app/computers-app';
import { deferResponse } from '../../../../test/app/deferred-response';
import { createServerError } from '../../../../test/app/fake-server';
import { pressButton } from '../../../../test/app/interactions';
import { dismissSheet } from '../../../../test/app/sheets';

jest.useFakeTimers({ advanceTimers: 1 });

const TEAM_UPDATED_EVENT = { type: 'team.updated', teamId: TEAM_ID };
const IN_AN_HOUR = new Date(Date.now() + HOUR_MS).toISOString();

describe('content', () => {
  it('opens offline from the cached list, with the reason for the disabled actions', async () => {
    const { capabilities } = await openComputerList();
    act(() => capabilities.network.isOnline.setValue(false));

    await pressButton(/render-01/);

    expect(await screen.findByText('Controlling a computer needs a connection')).toBeOnTheScreen();
  });

  it('keeps the values from the list when its own request fails', async () => {
    const { server } = await openComputerList();
    server.rejectRequest(getComputerEndpoint, 'internal_error');

    await pressButton(/render-01/);
    await screen.findByText('Couldn’t refresh');

    expect(screen.getByText('3 h 12 min')).toBeOnTheScreen();
  });

  it('reopens offline with the state that the list fetched in the meantime', async () => {
    const computers = [buildComputer()];
    const { capabilities } = await openComputerDetail({ computers });
    computers[0] = { ...computers[0], state: 'stopped', revision: 2 };
    await pressButton('Back');
    await screen.findByText('Stopped 1');
    act(() => capabilities.network.isOnline.setValue(false));

    await pressButton(/render-01/);
    await screen.findByText('Activity');

    expect(screen.getByText('Stopped')).toBeOnTheScreen();
  });

  it('shows the reason for a metric that the provider lacks', async () => {
    await openComputerDetail({
      computers: [buildComputer({ memPct: null })],
      details: { missingMemoryReason: 'agent_missing' },
    });

    expect(await screen.findByText(/monitoring agent/)).toBeOnTheScreen();
  });

  it('includes the current CPU value in the peak', async () => {
    await openComputerDetail({
      computers: [buildComputer({ cpuPct: 93 })],
      history: buildHistory([40, 60]),
    });

    expect(await screen.findByText('Average 50% · Peak 93%')).toBeOnTheScreen();
  });

  it('shows no peak for the 30-minute averages of a week', async () => {
    const { user } = await openComputerDetail({ history: buildHistory([40, 60]) });

    await user.press(await screen.findByRole('tab', { name: '7 d' }));

    expect(await screen.findByText('Average 50%')).toBeOnTheScreen();
  });

  it('copies an address', async () => {
    const addresses = [{ address: '203.0.113.24', isPublic: true }];
    const { capabilities } = await openComputerDetail({ details: { addresses } });

    await pressButton(/^Copy 203/);

    expect(capabilities.copyText).toHaveBeenCalledWith('203.0.113.24');
  });

  it("shows the actor of a stopped computer's last Stop", async () => {
    const finishedAt = new Date(Date.now() - 2 * DAY_MS).toISOString();
    const lastAction = buildAction({ actor: TEAMMATE, outcome: 'succeeded', finishedAt });

    await openComputerDetail({
      computers: [buildComputer({ state: 'stopped', stateChangedAt: finishedAt, lastAction })],
    });

    expect(screen.getByText(/^Dr. Sam Lee stopped it at \d/)).toBeOnTheScreen();
  });

  it('shows a late completion with the action that it completed', async () => {
    const lateAction = buildAction({ actor: TEAMMATE, outcome: 'timed_out' });
    const entry = {
      id: randomUUID(),
      kind: 'stopped',
      observedAt: lateAction.startedAt,
      lateAction,
    };

    await openComputerDetail({ activity: [{ type: 'external', ...entry }] });

    expect(screen.getByText('Stopped late')).toBeOnTheScreen();
    expect(screen.getByText(/^Dr. Sam Lee asked to stop it \w+ at/)).toBeOnTheScreen();
  });

  it('shows the age of a stale chart', async () => {
    await openComputerDetail({ history: buildHistory([10, 20], Date.now() - 2.5 * DAY_MS) });

    expect(await screen.findByText('This chart was last updated 2 days ago.')).toBeOnTheScreen();
  });

  it('hides the computer after the user is removed from the team', async () => {
    const { server } = await openComputerDetail();
    server.rejectRequest(getComputerEndpoint, 'not_found');

    await act(async () => server.sendEvent(TEAM_UPDATED_EVENT));

    expect(await screen.findByText('Computer not found')).toBeOnTheScreen();
  });
});

it('shows no error when silencing arrives as an event but its response is lost', async () => {
  const computers = [buildComputer()];
  const { server, user, sendUpdate } = await openComputerDetail({ computers });
  const response = deferResponse(server, silenceComputerEndpoint);
  await user.press(screen.getByRole('switch', { name: /^Alerts/ }));
  computers[0] = { ...computers[0], isSilenced: true, revision: 2 };
  await sendUpdate(computers[0]);

  response.reject(new Error('timeout'));

  await screen.findByRole('switch', { name: /^Alerts/, disabled: false });
  expect(screen.queryByText(/Can’t reach Wardroom/)).toBeNull();
});

it('appends the next page of activity', async () => {
  const buildEntry = kind => ({ type: 'action', ...buildAction({ kind, outcome: 'succeeded' }) });
  const { server } = await openComputerList();
  server.handleRequest(listActivityEndpoint, ({ query }) =>
    query.cursor
      ? { activity: [buildEntry('start')], nextCursor: null }
      : { activity: [buildEntry('stop')], nextCursor: `${IN_AN_HOUR}_${randomUUID()}` },
  );
  await pressButton(/render-01/);

  await pressButton('See all');

  expect(await screen.findByText('You started it')).toBeOnTheScreen();
});

describe("when the phone's clock is years ahead", () => {
  const getServerTime = () => '2020-06-10T12:00:00.000Z';

  it("measures the age of the data on the server's clock", async () => {
    const link = buildLink({ lastSuccessAt: '2020-06-10T09:30:00.000Z' });

    await openComputerDetail({ links: [link], getServerTime });

    expect(screen.getByText('Updated 2 hours ago')).toBeOnTheScreen();
  });

  it("shows an activity entry's time, and its day on the server's clock", async () => {
    const action = buildAction({ outcome: 'succeeded', startedAt: '2020-06-09T12:00:00.000Z' });

    await openComputerDetail({ activity: [{ type: 'action', ...action }], getServerTime });

    expect(screen.getByText(/^Yesterday\s\d+:00/)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it.each([
    ['for a member', { role: 'member' }],
    [
      'while the link is failing',
      { links: [buildLink({ status: 'failing', failureReason: 'unreachable' })] },
    ],
    ['for a view-only link', { links: [buildLink({ isViewOnly: true })] }],
    [
      'during a transition',
      { computers: [buildComputer({ state: 'stopping', lastAction: buildAction() })] },
    ],
  ])('disables every action %s', async (_title, options) => {
    await openComputerDetail(options);

    expect(
      screen.getAllByRole('button', { name: /^(Start|Restart|Stop)$/, disabled: true }),
    ).toHaveLength(3);
  });

  it('enables Stop while another link is failing', async () => {
    const failingLink = buildLink({
      id: randomUUID(),
      status: 'failing',
      failureReason: 'unreachable',
    });

    await openComputerDetail({ links: [failingLink, buildLink()] });

    expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
  });

  it("adopts the provider's state after Check again", async () => {
    const computer = buildComputer({ state: 'error', errorReason: 'start_timed_out' });
    const { server } = await openComputerDetail({ computers: [computer] });
    server.handleRequest(recheckComputerEndpoint, {
      ...computer,
      state: 'stopped',
      errorReason: null,
      revision: 2,
    });

    await pressButton('Check again');

    expect(await screen.findByText('Stopped')).toBeOnTheScreen();
  });

  it('sends no action when the confirmation is cancelled', async () => {
    const { server } = await openComputerDetail();
    const actionHandler = server.handleRequest(runComputerActionEndpoint, buildComputer());

    await pressButton('Stop');
    await pressButton('Cancel');

    expect(actionHandler).not.toHaveBeenCalled();
  });

  it("requires Stop anyway for another user's reservation", async () => {
    await openComputerDetail({ computers: [buildComputer({ reservation: buildReservation() })] });

    await pressButton('Stop');

    expect(await screen.findByRole('button', { name: 'Stop anyway' })).toBeOnTheScreen();
  });

  it.each([
    [
      /local disks are erased/,
      { computers: [buildComputer({ stopWarnings: ['local_disks_erased'] })] },
    ],
    [/saves no money/, { links: [buildLink({ kind: 'hetzner' })] }],
  ])('shows the warning %s before a Stop', async (expectedText, options) => {
    await openComputerDetail(options);

    await pressButton('Stop');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['offers', null, 1],
    ['omits', 'backup', 0],
  ])(
    '%s Force stop after an unfinished Stop with the lock %p',
    async (_verb, lock, expectedCount) => {
      const fields = {
        state: 'error',
        errorReason: 'stop_timed_out',
        forceStopUntil: IN_AN_HOUR,
        lock,
      };

      await openComputerDetail({ computers: [buildComputer(fields)] });

      expect(screen.queryAllByRole('button', { name: 'Force stop' })).toHaveLength(expectedCount);
    },
  );

  it('warns before stopping a busy computer', async () => {
    await openComputerDetail({
      computers: [buildComputer({ cpuPct: 64 })],
      history: buildHistory([10, 70, 80]),
    });

    await pressButton('Stop');

    expect(await screen.findByText('CPU has been above 50% for 2 minutes.')).toBeOnTheScreen();
  });

  it('ignores a stale chart in the busy warning', async () => {
    await openComputerDetail({
      computers: [buildComputer({ cpuPct: 64 })],
      history: buildHistory([70, 80], Date.now() - DAY_MS),
    });
    await screen.findByText(/Peak 80%/);

    await pressButton('Stop');

    expect(await screen.findByText('CPU is at 64% right now.')).toBeOnTheScreen();
  });

  it('disables an open confirmation when the state changes', async () => {
    const computer = buildComputer();
    const { sendUpdate } = await openComputerDetail({ computers: [computer] });
    await pressButton('Stop');

    await sendUpdate({ ...computer, state: 'stopped', revision: 2 });

    expect(screen.getByRole('button', { name: 'Stop computer' })).toBeDisabled();
  });

  it('disables an open confirmation when the user becomes a member', async () => {
    const { server, setRole } = await openComputerDetail({ role: 'admin' });
    await pressButton('Stop');

    setRole('member');
    await act(async () => server.sendEvent(TEAM_UPDATED_EVENT));

    expect(
      await screen.findByRole('button', { name: 'Stop computer', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('reports a conflict that arrives after the confirmation was dismissed', async () => {
    const { server } = await openComputerDetail();
    const response = deferResponse(server, runComputerActionEndpoint);
    await pressButton('Stop');
    await pressButton('Stop computer');
    dismissSheet('Stop render-01?');

    response.reject(createServerError('invalid_computer_state'));

    expect(await screen.findByText('This computer’s state has just changed.')).toBeOnTheScreen();
  });

  it('reports an action that the provider rejected', async () => {
    const computer = buildComputer();
    const { server } = await openComputerDetail({ computers: [computer] });
    const lastAction = buildAction({ outcome: 'failed' });
    server.handleRequest(runComputerActionEndpoint, { ...computer, lastAction, revision: 3 });

    await pressButton('Stop');
    await pressButton('Stop computer');

    expect(await screen.findByText('render-01 didn’t stop')).toBeOnTheScreen();
  });

  it('reports an unknown outcome when the response is lost', async () => {
    const { server } = await openComputerDetail();
    server.handleRequest(runComputerActionEndpoint, () => Promise.reject(new Error('timeout')));

    await pressButton('Stop');
    await pressButton('Stop computer');

    expect(await screen.findByText(/Check the computer’s state/)).toBeOnTheScreen();
  });
});
