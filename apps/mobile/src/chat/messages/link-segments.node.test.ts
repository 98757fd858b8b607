import { splitLinkSegments } from './link-segments';

it.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(example.com)', ['https://example.com']],
  ['Ask maya@example.com', ['mailto:maya@example.com']],
  ['file:///notes.txt', []],
  ['javascript:alert(1)', []],
  ['Storyboard-v4.pdf', []],
])('finds the links in %j', (text, expectedUrls) => {
  expect(splitLinkSegments(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it('keeps every character of the text', () => {
  const text = 'Línea 1 🎂\n\n  example.com, İstanbul 東京';

  expect(
    splitLinkSegments(text)
      .map(segment => segment.text)
      .join(''),
  ).toBe(text);
});
