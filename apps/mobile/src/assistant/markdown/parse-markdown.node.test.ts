import { parseMarkdown } from './parse-markdown';
import { getPlainText, removeMarkdown } from './plain-text';

const TABLE = '| Name | vCPUs |\n| --- | --- |\n| **render** | 8 |';

const getSpans = markdown => parseMarkdown(markdown).flatMap(block => block.spans);

describe('parseMarkdown', () => {
  it.each([
    ['**bold**', { text: 'bold', isBold: true }],
    ['***both***', { text: 'both', isBold: true, isItalic: true }],
    ['~~old~~', { text: 'old', isStrikethrough: true }],
    ['`a < b`', { text: 'a < b', isCode: true }],
    ['[docs](https://example.com/a)', { text: 'docs', url: 'https://example.com/a' }],
  ])('styles %s', (markdown, expectedSpan) => {
    expect(getSpans(markdown)).toMatchObject([expectedSpan]);
  });

  it('replaces an image with its description', () => {
    expect(getSpans('![A chart](https://example.com/chart.png)')).toEqual([{ text: 'A chart' }]);
  });

  it.each(['file:///notes.txt', 'wardroom://teams/1', 'tel:123'])('does not link to %s', url => {
    expect(getSpans(`[open](${url})`)).toEqual([{ text: 'open', hiddenAddress: url }]);
  });

  it('keeps HTML as text', () => {
    expect(getSpans('<img src="a.png">')).toEqual([{ text: '<img src="a.png">' }]);
  });

  it('numbers a list from its start, and nests another inside it', () => {
    expect(parseMarkdown('3. a\n   - b\n4. c')).toMatchObject([
      { marker: '3.', listDepth: 1 },
      { marker: '•', listDepth: 2 },
      { marker: '4.', listDepth: 1 },
    ]);
  });

  it('shows a code block whose fence has not closed yet', () => {
    expect(parseMarkdown('```sh\nls -l')).toMatchObject([{ kind: 'code', code: 'ls -l' }]);
  });

  it('splits a table into rows of styled cells', () => {
    const [{ rows }] = parseMarkdown(TABLE);

    expect(rows).toEqual([
      [[{ text: 'Name' }], [{ text: 'vCPUs' }]],
      [[{ text: 'render', isBold: true }], [{ text: '8' }]],
    ]);
  });
});

it.each([
  ['443.', '443.'],
  ['- [x] Pack\n- [ ] Leave', '✓ Pack\n○ Leave'],
  ['- [x] Pack\n\n- [ ] Leave', '✓ Pack\n○ Leave'],
  ['R&amp;D &#8212; `&amp;` &amp;lt;', 'R&D — &amp; &lt;'],
  ['2*3*4 and (a+b)**2**n', '2*3*4 and (a+b)**2**n'],
  ['See [the **docs**](https://example.com/docs).', 'See the docs (https://example.com/docs).'],
  [
    'https://example.com/a?b=1&c=2 or kai@example.com',
    'https://example.com/a?b=1&c=2 or kai@example.com',
  ],
])('converts %j to the plain text %j', (markdown, expectedText) => {
  expect(removeMarkdown(markdown)).toBe(expectedText);
});

describe('getPlainText', () => {
  it('removes the Markdown of a reply and keeps its structure', () => {
    const body = '# Plan\nDo **this**:\n- one\n- two';

    expect(getPlainText({ senderId: null, body })).toBe('Plan\n\nDo this:\n• one\n• two');
  });

  it("separates a table's cells with tabs", () => {
    expect(getPlainText({ senderId: null, body: TABLE })).toBe('Name\tvCPUs\nrender\t8');
  });

  it("keeps the user's text as written", () => {
    expect(getPlainText({ senderId: 'user', body: '2 *3* 4' })).toBe('2 *3* 4');
  });
});
