import { fireEvent, screen } from '@testing-library/react-native';
import { getUsageEndpoint, setComputerPriceEndpoint } from '@wardroom/contracts/computers';
import { buildComputer } from '../../../../test/app/computers';
import { openComputerList } from '../../../../test/app/computers-app';
import { pressButton } from '../../../../test/app/interactions';

jest.useFakeTimers({ advanceTimers: 1 });

const { id, name } = buildComputer();

/** One computer that ran for an hour. */
function buildReport(hourlyPrice) {
  const totals = {
    runningMinutes: 60,
    idleMinutes: 0,
    stoppedMinutes: 0,
    unknownMinutes: 0,
    costs: hourlyPrice ? [hourlyPrice] : [],
  };
  const usage = {
    ...totals,
    id,
    name,
    isRemoved: false,
    isBilledWhileStopped: false,
    hourlyPrice,
    providerPrice: null,
    hasCustomPrice: hourlyPrice !== null,
    idleCost: null,
  };
  const month = '2025-03';
  return {
    ...totals,
    month,
    availableMonths: [month],
    role: 'owner',
    days: [],
    computers: [usage],
  };
}

it("keeps the team's first price in the form after a lost response", async () => {
  const { server, user } = await openComputerList();
  server.handleRequest(getUsageEndpoint, buildReport(null));
  server.handleRequest(setComputerPriceEndpoint, ({ body }) => {
    server.handleRequest(getUsageEndpoint, buildReport(body.hourlyPrice));
    throw new Error('timeout');
  });
  await pressButton('Usage');
  await pressButton(/Set a price/);
  fireEvent.changeText(await screen.findByLabelText('Price per hour'), '0,45');
  await pressButton(/^Currency/);
  fireEvent.changeText(await screen.findByPlaceholderText('Currency or country'), 'EUR');
  await user.press(await screen.findByRole('radio', { name: /^EUR/ }));

  await pressButton('Save');
  await screen.findByText('1 h at €0.45', { includeHiddenElements: true });

  expect(screen.getByLabelText('Price per hour')).toHaveDisplayValue('0,45');
});
