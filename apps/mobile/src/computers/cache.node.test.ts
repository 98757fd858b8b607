import { QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '@wardroom/contracts/common';
import { buildComputer } from '../../../../test/app/computers';
import { createComputerCache } from './cache';

jest.useFakeTimers();

const createCache = () => createComputerCache(new QueryClient(), jest.fn());

it('ignores a response that is older than an event', () => {
  const cache = createCache();
  const stopping = buildComputer({ state: 'stopping', revision: 2 });
  cache.applyComputer({ ...stopping, state: 'stopped', revision: 3 });

  expect(cache.mergeComputer(stopping).state).toBe('stopped');
});

it("measures ages correctly when the phone's clock is two days behind", () => {
  const cache = createCache();
  const serverTimeMs = Date.now() + 2 * DAY_MS;
  cache.recordServerTime(new Date(serverTimeMs).toISOString());

  expect(Date.now() - cache.toPhoneTimeMs(new Date(serverTimeMs - 8000).toISOString())).toBe(8000);
});
