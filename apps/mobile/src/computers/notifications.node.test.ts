import { randomUUID } from 'node:crypto';
import { listComputerNoticesEndpoint } from '@wardroom/contracts/computers';
import {
  buildAlert,
  buildComputer,
  createComputersServer,
  TEAMMATE,
} from '../../../../test/app/computers';
import { createTestServices } from '../../../../test/app/test-services';
import { syncComputerNotifications } from './notifications';

it('notifies of an alert and a notice once across background checks', async () => {
  const computer = buildComputer();
  const { server } = createComputersServer({ alerts: [buildAlert([computer])] });
  const notice = {
    id: randomUUID(),
    kind: 'stop_requested',
    computerId: computer.id,
    computerName: computer.name,
    actor: TEAMMATE,
    expiresAt: computer.updatedAt,
  };
  server.handleRequest(listComputerNoticesEndpoint, { notices: [notice] });
  const { services, capabilities } = await createTestServices({ server });

  await syncComputerNotifications(services);
  await syncComputerNotifications(services);

  expect(capabilities.notifications.showNotification.mock.calls.flat()).toMatchObject([
    { title: 'render-01 stopped unexpectedly', linkPath: `computers/${computer.id}` },
    { title: 'Dr. Sam Lee asked to stop render-01' },
  ]);
});
