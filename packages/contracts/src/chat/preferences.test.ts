import { expect, it } from 'vitest';
import { applyPreferenceUpdate, isArchived, isMuted, MUTED_FOREVER } from './preferences';

const NOON = '2027-01-08T12:00:00.000Z';
const NOON_MS = Date.parse(NOON);
const DEFAULTS = { mutedUntil: null, isPinned: false, archivedThrough: null };
const PINNED = { ...DEFAULTS, isPinned: true };
const ARCHIVED = { ...DEFAULTS, archivedThrough: NOON };

it.each([
  [-1, true],
  [0, false],
])('at %i ms from mutedUntil, isMuted is %s', (offsetMs, expected) => {
  expect(isMuted({ ...DEFAULTS, mutedUntil: NOON }, NOON_MS + offsetMs)).toBe(expected);
});

it('unarchives on a later message', () => {
  expect(isArchived(ARCHIVED, NOON_MS + 1, NOON_MS)).toBe(false);
});

it('keeps a muted conversation archived after a later message', () => {
  expect(isArchived({ ...ARCHIVED, mutedUntil: MUTED_FOREVER }, NOON_MS + 1, NOON_MS)).toBe(true);
});

it('unpins on archiving', () => {
  expect(applyPreferenceUpdate(PINNED, { isArchived: true }, NOON_MS, NOON_MS)).toEqual(ARCHIVED);
});

it('unarchives on pinning', () => {
  expect(applyPreferenceUpdate(ARCHIVED, { isPinned: true }, NOON_MS, NOON_MS)).toEqual(PINNED);
});

it('does not archive again on muting, once a message has unarchived', () => {
  const update = { mutedUntil: MUTED_FOREVER };

  expect(applyPreferenceUpdate(ARCHIVED, update, NOON_MS + 1, NOON_MS).archivedThrough).toBeNull();
});
