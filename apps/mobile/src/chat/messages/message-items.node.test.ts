import { appendOptimisticMessages, buildMessageItems, getSizeClass } from './message-items';

const createMessage = (senderId, localTime) => ({ senderId, createdAtMs: Date.parse(localTime) });

it.each([
  ['one sender within five minutes', 'maya', '2027-01-08T23:55', false],
  ['one sender after six minutes', 'maya', '2027-01-08T23:56', true],
  ['another sender', 'tomas', '2027-01-08T23:51', true],
])('decides whether a group starts for %s', (_title, senderId, localTime, isNewGroup) => {
  const messages = [createMessage('maya', '2027-01-08T23:50'), createMessage(senderId, localTime)];

  expect(buildMessageItems(messages, false)).toMatchObject([
    { isLastInGroup: isNewGroup },
    { isFirstInGroup: isNewGroup },
  ]);
});

it('starts a group after a system card of the same sender', () => {
  const message = createMessage('maya', '2027-01-08T09:00');
  const card = { ...message, systemEvent: { kind: 'start_requested' } };

  expect(buildMessageItems([card, message], false)[1].isFirstInGroup).toBe(true);
});

it('starts a day and a group at local midnight', () => {
  const messages = [
    createMessage('maya', '2027-01-08T23:59'),
    createMessage('maya', '2027-01-09T00:00'),
  ];

  expect(buildMessageItems(messages, false)[1]).toMatchObject({
    isFirstOfDay: true,
    isFirstInGroup: true,
  });
});

it('gives the oldest loaded message no day separator while older messages remain', () => {
  const [item] = buildMessageItems([createMessage('maya', '2027-01-08T09:00')], true);

  expect(item.isFirstOfDay).toBe(false);
});

it.each([
  ['nothing else', {}, 1],
  ['a caption', { body: 'First' }, 2],
  ['a reaction', { reactions: { tomas: '👍' } }, 2],
  ['a failed upload', { state: 'failed' }, 2],
  ['a pending deletion', { pendingChanges: { deletion: true } }, 2],
])('builds the rows of an album whose first photo has %s', (_title, fields, rowCount) => {
  const photo = {
    ...createMessage('maya', '2027-01-08T09:00'),
    albumId: 'album',
    body: '',
    attachment: { kind: 'image' },
  };

  expect(buildMessageItems([{ ...photo, ...fields }, photo], false)).toHaveLength(rowCount);
});

it.each([
  ['one line', { body: 'hello' }, 0],
  ['a paragraph', { body: 'word '.repeat(30) }, 2],
  ['many short lines', { body: 'a\n'.repeat(40) }, 5],
  ['a photo', { body: '', attachment: { kind: 'image' } }, 'image'],
])('classifies the size of %s', (_title, message, expectedClass) => {
  expect(getSizeClass(message)).toBe(expectedClass);
});

it.each([
  ['sent', ['stored']],
  ['pending', ['stored', 'question', 'reply']],
])('selects the rows for a %s question that precedes the loaded page', (state, expectedIds) => {
  const storedMessages = [{ localId: 'stored', state: 'sent', createdAtMs: 2000 }];
  const optimisticMessages = [
    { localId: 'question', state, createdAtMs: 1000 },
    { localId: 'reply', state: 'pending', createdAtMs: 1000 },
  ];

  const messages = appendOptimisticMessages(storedMessages, optimisticMessages);

  expect(messages.map(({ localId }) => localId)).toEqual(expectedIds);
});
