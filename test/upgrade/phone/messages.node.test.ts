import { launchUpgradedPhone } from './upgraded-phone';

it('indexes the messages of 1.0.0 by server id, so that a quote finds them', async () => {
  const { services } = await launchUpgradedPhone('1.0.0');

  const rows = await services.database.get('messages').query().unsafeFetchRaw();

  expect(rows.map(row => row.server_id)).toEqual(rows.map(row => JSON.parse(row.json).serverId));
});
