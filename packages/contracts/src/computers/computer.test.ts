import { expect, it } from 'vitest';
import { computerSchema } from './computer';
import { listActivityEndpoint } from './endpoints';
import { providerLinkSchema } from './provider-link';

it.each([
  { field: 'errorReason', value: 'overheated', expected: 'unknown' },
  { field: 'errorReason', value: null, expected: null },
  { field: 'state', value: 'hibernating', expected: 'error' },
  { field: 'lastAction', value: { kind: 'hibernate' }, expected: null },
  {
    field: 'stopWarnings',
    value: ['new_warning', 'local_disks_erased'],
    expected: ['local_disks_erased'],
  },
])("parses a computer's $field $value as $expected", ({ field, value, expected }) => {
  expect(computerSchema.shape[field].parse(value)).toEqual(expected);
});

it.each([
  { field: 'kind', expected: 'wardroom' },
  { field: 'failureReason', expected: 'unreachable' },
])("parses a link's unknown $field as $expected", ({ field, expected }) => {
  expect(providerLinkSchema.shape[field].parse('new_value')).toBe(expected);
});

it('omits an activity entry of an unknown type', () => {
  const page = { activity: [{ type: 'snapshot' }], nextCursor: null };

  expect(listActivityEndpoint.response.parse(page).activity).toEqual([]);
});
