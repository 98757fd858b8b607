import { getAttachmentPath } from '../../../apps/mobile/src/attachments/attachment-paths';
import { readDrafts } from '../../../apps/mobile/src/chat/draft';
import { sortMessages } from '../../../apps/mobile/src/chat/local-message';
import { queryUnsentMessages } from '../../../apps/mobile/src/database/chat/queries';
import { launchUpgradedPhone } from './upgraded-phone';

async function fetchValues(query) {
  return (await query.fetch()).map(record => record.value);
}

describe.each(['1.0.0', '1.1.0'])('a phone that ran %s', release => {
  it('stays signed in', async () => {
    const { services } = await launchUpgradedPhone(release);

    expect(services.session.state.getValue()).toMatchObject({
      status: 'signedIn',
      account: { email: 'maya@example.com' },
    });
  });

  it.each(['conversations', 'messages', 'receipts'])('reads every row of %s', async table => {
    const { services, recording } = await launchUpgradedPhone(release);

    const values = await fetchValues(services.database.get(table).query());

    expect(values).toHaveLength(recording.rowCounts[table]);
  });

  it('keeps its pending messages in order', async () => {
    const { services } = await launchUpgradedPhone(release);

    const messages = await fetchValues(queryUnsentMessages(services.database));

    expect(sortMessages(messages)).toMatchObject([
      { state: 'pending', body: 'Written offline' },
      { state: 'pending', body: 'Picked offline' },
    ]);
  });

  it('finds the file of a pending attachment', async () => {
    const { services, recording } = await launchUpgradedPhone(release);

    const messages = await fetchValues(queryUnsentMessages(services.database));

    const { localAttachment } = messages.find(message => message.localAttachment);
    expect(recording.filePaths).toContain(getAttachmentPath(localAttachment, 'original'));
  });

  it('keeps a draft with its attachment', async () => {
    const { services, recording } = await launchUpgradedPhone(release);

    const drafts = await readDrafts(services.database);

    expect(drafts[recording.draftConversationId]).toMatchObject({
      text: 'Half a thought',
      attachments: [{ name: 'Agenda.txt' }],
    });
  });
});
