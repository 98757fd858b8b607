import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { ELEMENT_MAX_COUNT, ELEMENT_MAX_DEPTH, parseXml } from './xml';

const LONG_XML = `<set>${'<item>R&amp;D 🎉</item>'.repeat(40_000)}</set>`;

it('converts an indented document with a declaration and a namespace', async () => {
  const xml = `<?xml version="1.0" encoding="UTF-8"?>
    <Response xmlns="http://ec2.amazonaws.com/doc/2016-11-15/">
      <groupSet/>
      <tagSet>
        <item><key>Name</key></item>
      </tagSet>
    </Response>`;

  expect(await parseXml(xml)).toEqual({
    Response: { groupSet: '', tagSet: { item: [{ key: 'Name' }] } },
  });
});

it('decodes text that spans two chunks', async () => {
  const { set } = await parseXml(LONG_XML);

  expect(new Set(set.item)).toEqual(new Set(['R&D 🎉']));
});

it('yields to the event loop before a long document is parsed', async () => {
  expect(await Promise.race([parseXml(LONG_XML), setImmediate('other task')])).toBe('other task');
});

it('returns no root element for a truncated document', async () => {
  expect(await parseXml('<set><item>1</item>')).toBe('');
});

it.each([
  { limit: 'count', xml: '<item/>'.repeat(ELEMENT_MAX_COUNT + 1) },
  { limit: 'depth', xml: '<item>'.repeat(ELEMENT_MAX_DEPTH + 1) },
])('rejects a document that exceeds the maximum element $limit', async ({ xml }) => {
  await expect(parseXml(xml)).rejects.toThrow(RangeError);
});
