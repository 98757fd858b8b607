import { expect, it } from 'vitest';
import {
  createGuest,
  createStoppedGuest,
  GIB_BYTES,
} from '../../../../../../../test/fakes/proxmox-server';
import { liveStatusSchema, parseResources } from './resources';

function parseGuest(fields) {
  return parseResources([createGuest(fields)]).computers[0];
}

it('caps memory of 100.6% at 100%', () => {
  expect(parseGuest({ mem: 1006, maxmem: 1000 }).status.memPct).toBe(100);
});

it('caps CPU of 103% at 100%', () => {
  expect(parseGuest({ cpu: 1.03 }).status.cpuPct).toBe(100);
});

it('reads half a vCPU and 512 MiB as 0.5 and 0.5', () => {
  expect(parseGuest({ type: 'lxc', maxcpu: 0.5, maxmem: GIB_BYTES / 2 })).toMatchObject({
    vcpus: 0.5,
    memoryGb: 0.5,
  });
});

it('reports no memory for a maxmem of 0', () => {
  expect(parseGuest({ maxmem: 0 })).toMatchObject({ memoryGb: null, status: { memPct: null } });
});

it('reads a number that is written as a string', () => {
  expect(parseGuest({ maxcpu: '4' }).vcpus).toBe(4);
});

it.each([
  { status: 'paused', expected: 'paused' },
  { status: 'prelaunch', expected: 'unknown' },
  { status: 'io-error', expected: 'unknown' },
  { status: undefined, expected: 'unknown' },
])('reads status $status as $expected', ({ status, expected }) => {
  expect(parseGuest({ status }).status.reportedState).toBe(expected);
});

it('skips a template', () => {
  expect(parseResources([createGuest({ template: 1 })])).toEqual({
    computers: [],
    isComplete: true,
  });
});

it.each([null, createGuest({ vmid: undefined })])(
  'keeps the other guests and marks the listing incomplete for malformed row %#',
  row => {
    expect(parseResources([row, createStoppedGuest()])).toMatchObject({
      computers: [{ name: 'render-02' }],
      isComplete: false,
    });
  },
);

it('reads a live status of running with qmpstatus paused as paused', () => {
  expect(liveStatusSchema.parse({ status: 'running', qmpstatus: 'paused' }).reportedState).toBe(
    'paused',
  );
});

it("ignores the live status's cpu", () => {
  expect(liveStatusSchema.parse({ status: 'running', cpu: 0 }).cpuPct).toBeNull();
});
