import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '@wardroom/contracts/common';
import {
  cancelStartRequestEndpoint,
  endReservationEndpoint,
  reserveComputerEndpoint,
} from '@wardroom/contracts/computers';
import { buildComputer, buildReservation, TEAMMATE } from '../../../../../test/app/computers';
import { openComputerDetail } from '../../../../../test/app/computers-app';
import { TEST_ACCOUNT } from '../../../../../test/app/fake-server';
import { pressButton } from '../../../../../test/app/interactions';

jest.useFakeTimers({ advanceTimers: 1 });

const computer = buildComputer({ state: 'stopped' });

describe('reservation', () => {
  it('keeps the note and duration from another device when it is saved again', async () => {
    const { server, sendUpdate } = await openComputerDetail({ computers: [computer] });
    const endsAt = new Date(Date.now() + 8 * HOUR_MS).toISOString();
    const reservation = buildReservation({ holder: TEST_ACCOUNT, note: 'Shot 42', endsAt });
    await sendUpdate({ ...computer, reservation, revision: 2 });
    const reserveHandler = server.handleRequest(reserveComputerEndpoint, computer);
    await pressButton('Change your reservation');

    await pressButton('Reserve it');

    await screen.findByText('Reserved');
    expect(reserveHandler.mock.lastCall[0].body).toEqual({ durationMinutes: 480, note: 'Shot 42' });
  });

  it('keeps the open form when a teammate reserves the computer first', async () => {
    const { sendUpdate } = await openComputerDetail({ computers: [computer] });
    await pressButton(/^Reserve/);
    fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Shot 42');

    await sendUpdate({ ...computer, reservation: buildReservation(), revision: 2 });

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Shot 42');
  });

  it("ends after an admin's confirmation", async () => {
    const computers = [{ ...computer, reservation: buildReservation() }];
    const { server } = await openComputerDetail({ computers });
    server.handleRequest(endReservationEndpoint, { ...computer, revision: 2 });
    await pressButton('End');

    await pressButton('End reservation');

    await waitFor(() => expect(screen.queryByText(/is using it/)).toBeNull());
  });
});

describe('start request', () => {
  const startRequest = {
    id: randomUUID(),
    requester: TEAMMATE,
    durationMinutes: 120,
    note: '',
    state: 'pending',
    expiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
    closedBy: null,
  };
  const requestedComputer = { ...computer, startRequest };

  it("is not offered for a teammate's reserved computer", async () => {
    const computers = [{ ...computer, reservation: buildReservation() }];

    await openComputerDetail({ role: 'member', computers });

    expect(screen.queryByText('Ask to start')).toBeNull();
  });

  it("is declined after an admin's confirmation", async () => {
    const { server } = await openComputerDetail({ computers: [requestedComputer] });
    server.handleRequest(cancelStartRequestEndpoint, { ...computer, revision: 2 });
    await pressButton('Decline');

    await pressButton('Decline request');

    await waitFor(() => expect(screen.queryByText(/asked an admin/)).toBeNull());
  });

  it.each([
    ['is', 'free', null, 1],
    ['is not', 'reserved by another user', buildReservation({ holder: TEST_ACCOUNT }), 0],
  ])(
    '%s promised in the Start confirmation of a computer that is %s',
    async (_verb, _state, reservation, expectedCount) => {
      await openComputerDetail({ computers: [{ ...requestedComputer, reservation }] });

      await pressButton('Start');

      await screen.findByText('Start render-01?');
      expect(screen.queryAllByText('Dr. Sam Lee gets it for 2 hours')).toHaveLength(expectedCount);
    },
  );

  it('cannot be declined once another admin starts the computer', async () => {
    const { sendUpdate } = await openComputerDetail({ computers: [requestedComputer] });
    await pressButton('Decline');

    await sendUpdate({ ...requestedComputer, state: 'starting', revision: 2 });

    expect(screen.queryByRole('button', { name: /^Decline/ })).toBeNull();
  });
});
