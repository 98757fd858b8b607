import { expect, it } from 'vitest';
import { setUpAdapter } from '../../../../../../../test/factories/providers';
import { EMPTY_DETAILS } from '../listing';

async function listComputer(fields) {
  const { adapter, provider } = await setUpAdapter('wardroom');
  provider.setListing([{ id: 'i-0421', state: 'running', ...fields }]);
  return (await adapter.listComputers()).computers[0];
}

it('reads the optional fields', async () => {
  const hourlyPrice = { amount: '1.624', currency: 'USD' };

  expect(
    await listComputer({
      lock: 'backup',
      region: 'Oslo',
      type: 'large',
      gpu: 'L4',
      addresses: ['10.0.0.5'],
      hourlyPrice,
    }),
  ).toMatchObject({
    status: { lock: 'backup' },
    details: {
      region: 'Oslo',
      machineType: 'large',
      gpu: 'L4',
      addresses: [{ address: '10.0.0.5', isPublic: false }],
      hourlyPrice,
    },
  });
});

it.each([
  {},
  { region: 7, addresses: 'none', hourlyPrice: { amount: '-1', currency: 'USD' } },
  { addresses: ['example.test', null], hourlyPrice: { amount: '1', currency: 'dollars' } },
])('lists a computer without details for the optional fields %j', async fields => {
  expect((await listComputer(fields)).details).toEqual(EMPTY_DETAILS);
});
