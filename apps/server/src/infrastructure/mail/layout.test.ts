import { expect, it } from 'vitest';
import { renderMail } from './layout';

const CONTENT = { to: 'maya@example.com', subject: 'Hello', heading: 'Hello', paragraphs: [] };
const MARKUP = '"><b>x</b>';

it.each([
  ['subject', MARKUP],
  ['heading', MARKUP],
  ['paragraphs', [MARKUP]],
  ['code', MARKUP],
  ['button', { label: MARKUP, url: MARKUP }],
  ['footnote', MARKUP],
])('escapes markup in %s', async (field, value) => {
  const { html } = await renderMail({ ...CONTENT, [field]: value });

  expect(html).toContain('&quot;&gt;&lt;b&gt;x&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

it('removes line breaks from the subject', async () => {
  const { subject } = await renderMail({ ...CONTENT, subject: 'Hi\r\nBcc: sam@example.com' });

  expect(subject).toBe('Hi Bcc: sam@example.com');
});

it("puts a button's URL in the text part", async () => {
  const button = { label: 'Open', url: 'https://wardroom.example/a?b=1&c=2' };

  const { text } = await renderMail({ ...CONTENT, button });

  expect(text).toBe('Hello\n\nOpen: https://wardroom.example/a?b=1&c=2');
});
