import { fireEvent, screen } from '@testing-library/react-native';
import { getUsageEndpoint, setComputerPriceEndpoint } from '@wardroom/contracts/computers';
import { buildComputer } from '../../../../test/app/computers';
import { openComputerList } from '../../../../test/app/computers-app';
import { pressButton } from '../../../../test/app/interactions';

jest.useFakeTimers({ advanceTimers: 1 });

const { id, name } = buildComputer();
const PRICE = { amount: '0.45', currency: 'EUR' };

/** One computer that ran for an hour. */
function buildReport({ hourlyPrice = null, role = 'owner', month = '2025-03' } = {}) {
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
  const availableMonths = ['2025-03', '2025-02'];
  return { ...totals, month, availableMonths, role, days: [], computers: [usage] };
}

async function openUsage(options) {
  const app = await openComputerList();
  app.server.handleRequest(getUsageEndpoint, ({ query }) => buildReport({ ...options, ...query }));
  await pressButton('Usage');
  await screen.findByText('By computer');
  return app;
}

async function enterPriceInEuros(user, amount) {
  await pressButton(/Set a price/);
  fireEvent.changeText(await screen.findByLabelText('Price per hour'), amount);
  await pressButton(/^Currency/);
  fireEvent.changeText(await screen.findByPlaceholderText('Currency or country'), 'EUR');
  await user.press(await screen.findByRole('radio', { name: /^EUR/ }));
}

it("labels an earlier month's cost as complete", async () => {
  const { user } = await openUsage({ hourlyPrice: PRICE });
  await pressButton(/^Month/);

  await user.press(await screen.findByRole('radio', { name: 'February 2025' }));

  expect(await screen.findByText('Estimated cost')).toBeOnTheScreen();
});

it('shows a member who can set a missing price', async () => {
  await openUsage({ role: 'member' });

  await pressButton(/^render-01/);

  expect(await screen.findByText('Owners and admins can set one')).toBeOnTheScreen();
});

describe('price', () => {
  it('is sent as a decimal string', async () => {
    const { server, user } = await openUsage();
    const priceHandler = server.handleRequest(setComputerPriceEndpoint);
    await enterPriceInEuros(user, '0,45');

    await pressButton('Save');

    await screen.findByText('Price saved');
    expect(priceHandler.mock.lastCall[0].body).toEqual({ hourlyPrice: PRICE });
  });

  it('is cleared by an empty amount', async () => {
    const { server } = await openUsage({ hourlyPrice: PRICE });
    const priceHandler = server.handleRequest(setComputerPriceEndpoint);
    await pressButton(/^render-01/);
    await pressButton(/an hour/);
    fireEvent.changeText(await screen.findByLabelText('Price per hour'), '');

    await pressButton('Save');

    await screen.findByText('Price saved');
    expect(priceHandler.mock.lastCall[0].body).toEqual({ hourlyPrice: null });
  });

  it("stays in the form when the response to the team's first price is lost", async () => {
    const { server, user } = await openUsage();
    server.handleRequest(setComputerPriceEndpoint, ({ body }) => {
      server.handleRequest(getUsageEndpoint, buildReport(body));
      throw new Error('timeout');
    });
    await enterPriceInEuros(user, '0,45');

    await pressButton('Save');

    await screen.findByText('1 h at €0.45', { includeHiddenElements: true });
    expect(screen.getByLabelText('Price per hour')).toHaveDisplayValue('0,45');
  });
});
