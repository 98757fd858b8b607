import { backfillSearchColumns } from '../../../apps/mobile/src/chat/search/history-download';
import { searchBodies } from '../../app/message-search';
import { launchUpgradedPhone } from './upgraded-phone';

it('finds a message that 1.0.0 stored', async () => {
  const { services } = await launchUpgradedPhone('1.0.0');

  await backfillSearchColumns({ services });

  expect(await searchBodies(services, 'PRINCESS')).toEqual([
    'Already ordered. Princess cake, of course.',
  ]);
});
