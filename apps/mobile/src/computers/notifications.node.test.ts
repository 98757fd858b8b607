import { randomUUID } from 'node:crypto';
import { listComputerNoticesEndpoint } from '@wardroom/contracts/computers';
import {
  buildAlert,
  buildComputer,
  createComputersServer,
  TEAMMATE,
} from '../../../../test/app/computers';
import { createTestServices } from '../../../../test/app/test-services';
import { cancelAlertNotification, syncComputerNotifications } from './notifications';

function buildNotice({ id: computerId, teamId, name: computerName }, kind) {
  const expiresAt = '2030-01-01T19:00:00.000Z';
  return { id: randomUUID(), kind, teamId, computerId, computerName, actor: TEAMMATE, expiresAt };
}

it('notifies of an alert and a notice once across background checks', async () => {
  const computer = buildComputer();
  const { server } = createComputersServer({ alerts: [buildAlert([computer])] });
  const notice = buildNotice(computer, 'stop_requested');
  server.handleRequest(listComputerNoticesEndpoint, { notices: [notice] });
  const { services, capabilities } = await createTestServices({ server });

  await syncComputerNotifications(services);
  await syncComputerNotifications(services);

  expect(capabilities.notifications.showNotification.mock.calls.flat()).toMatchObject([
    { title: 'render-01 stopped unexpectedly', linkPath: `computers/${computer.id}` },
    { title: 'Dr. Sam Lee asked to stop render-01' },
  ]);
});

it('merges thirty stop warnings into one silently updated notification', async () => {
  const { server } = createComputersServer();
  const notices = Array.from({ length: 30 }, () => buildNotice(buildComputer(), 'stop_warning'));
  server.handleRequest(listComputerNoticesEndpoint, { notices });
  const { services, capabilities } = await createTestServices({ server });

  await syncComputerNotifications(services);

  const shown = capabilities.notifications.showNotification.mock.calls.flat();
  const cancelledIds = capabilities.notifications.cancelNotification.mock.calls.flat();
  const titlesById = new Map(shown.map(({ id, title }) => [id, title]));
  for (const id of cancelledIds) titlesById.delete(id);
  expect([...titlesById.values()]).toEqual(['30 computers are about to stop']);
  expect(shown.filter(({ isSilent }) => !isSilent)).toHaveLength(1);
});

it("keeps a team's notification while another of its alerts is open", async () => {
  const { services, capabilities } = await createTestServices();
  const [closedAlert, openAlert] = [1, 2].map(() => buildAlert([], { kind: 'link_failing' }));

  await cancelAlertNotification(services, closedAlert, [openAlert, closedAlert]);

  expect(capabilities.notifications.cancelNotification).not.toHaveBeenCalled();
});
