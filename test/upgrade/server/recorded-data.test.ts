import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { downloadFile } from '../../factories/attachments';
import { setUpUpgradedServer } from './upgraded-server';

/** These depend on the time or on a table's columns, or the changelog names their replacements. */
const UNCOMPARED_FIELDS = ['serverTime', 'detailsHash', 'link'];

function removeUncomparedFields(body) {
  return JSON.parse(JSON.stringify(body), (key, value) =>
    UNCOMPARED_FIELDS.includes(key) ? undefined : value,
  );
}

/** Matches a value that holds all of `expected`. Later releases may add fields and list items. */
function createSupersetMatcher(expected) {
  if (Array.isArray(expected)) return expect.arrayContaining(expected.map(createSupersetMatcher));
  if (expected === null || typeof expected !== 'object') return expected;
  const fields = Object.entries(expected).map(([key, value]) => [
    key,
    createSupersetMatcher(value),
  ]);
  return expect.objectContaining(Object.fromEntries(fields));
}

describe.each(['1.0.0', '1.1.0'])('data stored by %s', async release => {
  const { server, recording, maya } = await setUpUpgradedServer(release);

  it.each(Object.entries(recording.responses))('returns the recorded %s', async (path, body) => {
    const response = await fetch(server.url + path, {
      headers: { Authorization: `Bearer ${maya.accessToken}` },
    });

    expect(await response.json()).toEqual(createSupersetMatcher(removeUncomparedFields(body)));
  });

  it.each(Object.entries(recording.fileHashes))(
    'decrypts the file %s',
    async (id, expectedHash) => {
      const { content } = await downloadFile(server, maya, id);

      expect(hash('sha256', content)).toBe(expectedHash);
    },
  );
});
