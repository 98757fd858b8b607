import { highlightTerms, splitSearchTerms, trimToFirstMatch } from './highlight';

function markMatches(text, searchText) {
  return trimToFirstMatch(highlightTerms(text, splitSearchTerms(searchText)))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['Meet at the Café', 'CAFE', 'Meet at the [Café]'],
  ['Cafe\u0301 time', 'café', '[Cafe\u0301] time'],
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['🎂 signed\n\noff', 'off signed', '🎂 [signed] [off]'],
  ['明日の会議は十時から', '会議', '明日の[会議]は十時から'],
  ['ﾃﾞｰﾀを送る', 'データ', '[ﾃﾞｰﾀ]を送る'],
  ['We can publish once legal has signed off', 'signed', '…once legal has [signed] off'],
  ['a.b axb', 'a.b', '[a.b] axb'],
])('marks in %j the matches of %j', (text, searchText, expectedText) => {
  expect(markMatches(text, searchText)).toBe(expectedText);
});
