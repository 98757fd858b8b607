import { completeMention, findMentions, suggestMembers } from './mentions';

const members = ['Alex', 'Alex Kim', 'Béa Brandt', '李雷'].map(displayName => ({
  id: displayName,
  displayName,
}));

it.each([
  ['@Alex Kim, and @Alex', ['Alex Kim', 'Alex']],
  ['🎉 (@Béa Brandt)', ['Béa Brandt']],
  ['请@李雷看一下', ['李雷']],
  ['@Alexandra', undefined],
  ['mail@Alex', undefined],
])('finds the mentions in %j', (body, expectedIds) => {
  const mentions = findMentions(body, { kind: 'group', members });

  expect(mentions?.map(({ offset, length }) => body.slice(offset + 1, offset + length))).toEqual(
    expectedIds,
  );
});

it.each([
  ['Ask @', ['Alex', 'Alex Kim', 'Béa Brandt', '李雷']],
  ['Ask @bea', ['Béa Brandt']],
  ['Ask @ki', ['Alex Kim']],
  ['Ask @Béa Brandt ', []],
  ['Meet @ noon', []],
])('suggests members for %j', (text, expectedIds) => {
  expect(suggestMembers(text, text.length, members).map(({ id }) => id)).toEqual(expectedIds);
});

it('completes a mention in the middle of the text', () => {
  expect(completeMention('Ask @be about it', 7, members[2])).toBe('Ask @Béa Brandt about it');
});
