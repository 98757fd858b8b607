import { splitLinkSegments } from './link-segments';

it.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(example.com)', ['https://example.com']],
  ['Ask maya@example.com', ['mailto:maya@example.com']],
  ['file:///notes.txt', []],
  ['javascript:alert(1)', []],
  ['Storyboard-v4.pdf', []],
  ['Run deploy.sh, then main.py:12 and README.md', []],
  ['final.mov is in assets.zip', []],
  ['https://bun.sh and docs.rs/serde', ['https://bun.sh', 'https://docs.rs/serde']],
  ['www.onet.pl or ola@onet.pl', ['https://www.onet.pl', 'mailto:ola@onet.pl']],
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
