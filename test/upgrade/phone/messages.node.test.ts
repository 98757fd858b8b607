import { launchUpgradedPhone } from './upgraded-phone';

it('indexes the messages of 1.0.0 by server id, so that a quote finds them', async () => {
  const { services } = await launchUpgradedPhone('1.0.0');

  const rows = await services.database.get('messages').query().unsafeFetchRaw();

  expect(rows.map(row => row.server_id)).toEqual(rows.map(row => JSON.parse(row.json).serverId));
});

it('keeps the unsent edit and reaction of 1.1.0', async () => {
  const { services } = await launchUpgradedPhone('1.1.0');

  const records = await services.database.get('messages').query().fetch();

  const changes = records.flatMap(record => record.value.pendingChanges ?? []);
  expect(Object.assign({}, ...changes)).toMatchObject({
    edit: { body: 'Edited offline' },
    reaction: { emoji: '👍' },
  });
});
