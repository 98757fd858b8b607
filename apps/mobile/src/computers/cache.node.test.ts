import { buildComputer } from '../../../../test/app/computers';
import { createComputerCache } from './cache';

it('keeps the highest revision of a computer', () => {
  const cache = createComputerCache(jest.fn());
  const stoppingComputer = buildComputer({ state: 'stopping', revision: 2 });
  cache.mergeComputers([{ ...stoppingComputer, state: 'stopped', revision: 3 }]);

  cache.mergeComputers([stoppingComputer]);

  expect(cache.computersById.getValue().get(stoppingComputer.id).state).toBe('stopped');
});

it('reports a revision once when an event and a response both carry it', () => {
  const onNewRevision = jest.fn();
  const cache = createComputerCache(onNewRevision);
  const computer = buildComputer();

  cache.mergeComputers([computer]);
  cache.mergeComputers([{ ...computer }]);

  expect(onNewRevision).toHaveBeenCalledTimes(1);
});
