import { MINUTE_MS } from '@wardroom/contracts/common';
import { expect, it } from 'vitest';
import { adoptStatus } from '../computer-state';
import { createComputerRow } from '../polling/reconcile';
import { trackListedCpu, trackSampledCpu } from './cpu-tracking';

const NO_LISTING = undefined;

const repeatValue = (value, count) => Array(count).fill(value);
const getMinute = date => date && date.getTime() / MINUTE_MS;

function createStatus(cpuPct) {
  const reportedState = cpuPct === 'stopped' ? 'stopped' : 'running';
  return { reportedState, lock: null, cpuPct, memPct: null, uptimeSeconds: null };
}

/** Applies one listing a minute, from minute 0 on. */
function trackListings(cpuPcts) {
  let computer = createComputerRow({}, { status: createStatus(50) }, new Date(0));
  for (const [minute, cpuPct] of cpuPcts.entries()) {
    if (cpuPct === NO_LISTING) continue;
    const now = new Date(minute * MINUTE_MS);
    computer = adoptStatus(computer, createStatus(cpuPct), now);
    trackListedCpu(computer, now);
  }
  return computer;
}

it.each([
  { series: 'two hours at 4.9%', cpuPcts: repeatValue(4.9, 121), idleSinceMinute: 0 },
  { series: 'a minute less', cpuPcts: repeatValue(4.9, 120), idleSinceMinute: null },
  { series: 'two hours at 5%', cpuPcts: repeatValue(5, 121), idleSinceMinute: null },
  {
    series: 'a load, then two low hours',
    cpuPcts: [...repeatValue(80, 10), ...repeatValue(1, 121)],
    idleSinceMinute: 10,
  },
  {
    series: 'two low hours, then a load',
    cpuPcts: [...repeatValue(1, 121), 80],
    idleSinceMinute: null,
  },
  { series: 'no CPU values', cpuPcts: repeatValue(null, 200), idleSinceMinute: null },
  {
    series: 'a first listing at minute 4',
    cpuPcts: [...repeatValue(NO_LISTING, 4), ...repeatValue(1, 117)],
    idleSinceMinute: null,
  },
])('is idle since minute $idleSinceMinute after $series', ({ cpuPcts, idleSinceMinute }) => {
  expect(getMinute(trackListings(cpuPcts).idleSince)).toBe(idleSinceMinute);
});

it.each([
  { interruption: 'an outage', value: NO_LISTING },
  { interruption: 'missing values', value: null },
  { interruption: 'a stop', value: 'stopped' },
])('counts the two hours again after $interruption', ({ value }) => {
  const cpuPcts = [...repeatValue(1, 100), ...repeatValue(value, 10), ...repeatValue(1, 121)];

  expect(getMinute(trackListings(cpuPcts).idleSince)).toBe(110);
});

it.each([
  { missingMinute: null, idleSinceMinute: 0 },
  { missingMinute: 60, idleSinceMinute: null },
])(
  "is idle since minute $idleSinceMinute when a cloud's samples lack minute $missingMinute",
  ({ missingMinute, idleSinceMinute }) => {
    const computer = createComputerRow({}, { status: createStatus(1) }, new Date(0));
    const samples = Array.from({ length: 24 }, (_, index) => (index + 1) * 5)
      .filter(minute => minute !== missingMinute)
      .map(minute => ({ timeMs: minute * MINUTE_MS, cpuPct: 1 }));

    for (const endMinute of [90, 120])
      trackSampledCpu(computer, samples, { startMs: 0, endMs: endMinute * MINUTE_MS });

    expect(getMinute(computer.idleSince)).toBe(idleSinceMinute);
  },
);
