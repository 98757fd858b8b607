import { act, screen } from '@testing-library/react-native';
import { removeScheduleEndpoint, saveScheduleEndpoint } from '@wardroom/contracts/computers';
import { buildComputer, buildLink } from '../../../../test/app/computers';
import { openComputerDetail } from '../../../../test/app/computers-app';
import { pressButton } from '../../../../test/app/interactions';

jest.useFakeTimers({ advanceTimers: 1 });

const computer = buildComputer({
  schedule: {
    startTime: null,
    stopTime: '19:00',
    weekdays: [1, 2, 3, 4, 5],
    timeZone: 'Europe/Stockholm',
    nextStartAt: null,
    nextStopAt: new Date().toISOString(),
    stopStatus: 'planned',
  },
});

async function openSchedule(options) {
  const app = await openComputerDetail({ computers: [computer], ...options });
  await pressButton(/Weekdays/);
  await screen.findByText('Time zone');
  return app;
}

it('shows the next start, not a postponed stop, for a stopped computer', async () => {
  const nextStartAt = computer.schedule.nextStopAt;
  const schedule = {
    ...computer.schedule,
    startTime: '08:00',
    nextStartAt,
    stopStatus: 'postponed',
  };

  await openComputerDetail({ computers: [{ ...computer, state: 'stopped', schedule }] });

  expect(screen.getByText(/^Starts \w+ at/)).toBeOnTheScreen();
});

it('sends only the field that was changed', async () => {
  const { server, user } = await openSchedule();
  const saveHandler = server.handleRequest(saveScheduleEndpoint, computer);

  await user.press(screen.getByRole('checkbox', { name: 'Friday' }));
  await pressButton('Save schedule');
  await screen.findByText('Schedule saved');

  expect(saveHandler.mock.lastCall[0].body).toEqual({ weekdays: [1, 2, 3, 4] });
});

it('removes a schedule whose times are both off', async () => {
  const { server, user } = await openSchedule();
  server.handleRequest(removeScheduleEndpoint, { ...computer, schedule: null, revision: 2 });

  await user.press(screen.getByRole('switch', { name: 'Stop automatically' }));
  await pressButton('Remove schedule');

  expect(await screen.findByText('Start and stop it automatically')).toBeOnTheScreen();
});

it('selects a time zone by searching for a city', async () => {
  const { server, user } = await openSchedule();
  const saveHandler = server.handleRequest(saveScheduleEndpoint, computer);
  await pressButton(/^Time zone/);

  await user.paste(screen.getByPlaceholderText('Search for a city or country'), 'mumbai');
  await user.press(await screen.findByRole('radio', { name: /Kolkata/ }));
  await pressButton('Save schedule');
  await screen.findByText('Schedule saved');

  expect(saveHandler.mock.lastCall[0].body).toEqual({ timeZone: 'Asia/Kolkata' });
});

it('closes without a question after a change is reverted', async () => {
  const { user } = await openSchedule();
  await user.press(screen.getByRole('checkbox', { name: 'Friday' }));
  await user.press(screen.getByRole('checkbox', { name: 'Friday' }));

  await pressButton('Back');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

it('warns that a scheduled stop erases local disks', async () => {
  await openSchedule({ computers: [{ ...computer, stopWarnings: ['local_disks_erased'] }] });

  expect(screen.getByText('Its local disks are erased')).toBeOnTheScreen();
});

it('shows no controls to a member', async () => {
  await openSchedule({ role: 'member' });

  expect(screen.queryAllByRole(/switch|checkbox/)).toEqual([]);
});

it('disables Save for a view-only link', async () => {
  await openSchedule({ links: [buildLink({ isViewOnly: true })] });

  expect(screen.getByRole('button', { name: 'Save schedule' })).toBeDisabled();
});

it('shows a member no default times after the schedule is removed', async () => {
  const { server } = await openSchedule({ role: 'member' });
  const update = { ...computer, schedule: null, revision: computer.revision + 1 };

  act(() => server.sendEvent({ type: 'computer.updated', computer: update }));

  expect(await screen.findByText('No schedule')).toBeOnTheScreen();
});
