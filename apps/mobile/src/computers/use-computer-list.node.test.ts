import { LONG_LIST_MIN_COUNT } from '@wardroom/contracts/computers';
import { buildComputer, createComputersServer, TEAM_ID } from '../../../../test/app/computers';
import { createTestServices } from '../../../../test/app/test-services';
import { createListQuery } from './use-computer-list';

/** Loads a long list at revision 1, then polls it. The metrics are at revision 3. */
async function pollLongList(baseRevision) {
  const computers = Array.from({ length: LONG_LIST_MIN_COUNT }, () => buildComputer());
  const { server, listHandler } = createComputersServer({ computers });
  const { services } = await createTestServices({ server });
  const fetchList = () => services.queryClient.fetchQuery(createListQuery(services, TEAM_ID));
  const metrics = computers.map(computer => ({
    ...computer,
    cpuPct: 77,
    revision: 3,
    baseRevision,
  }));
  listHandler.mockReturnValueOnce({ ...(await fetchList()), computers: [], metrics });

  const list = await fetchList();
  return { list, queries: listHandler.mock.calls.slice(1).map(([{ query }]) => query) };
}

it('polls only the metrics of a long list, and merges them', async () => {
  const { list, queries } = await pollLongList(1);

  expect(queries).toEqual([{ metricsOnly: 'true' }]);
  expect(list.computers.at(-1)).toMatchObject({ name: 'render-01', cpuPct: 77, revision: 3 });
});

it('fetches the whole list when its copies lack another change', async () => {
  const { queries } = await pollLongList(2);

  expect(queries).toEqual([{ metricsOnly: 'true' }, {}]);
});
