import { buildComputer, buildSamples } from '../../../../../test/app/computers';
import {
  countTrailingSamplesAbove,
  findGaps,
  getLastStoppedTimeMs,
  summarizeSamples,
} from './cpu-statistics';

it('excludes missing samples from the average', () => {
  expect(summarizeSamples(buildSamples([0, null, 60]))).toEqual({ average: 30, peak: 60 });
});

it('has no average or peak without samples', () => {
  expect(summarizeSamples(buildSamples([null]))).toEqual({ average: null, peak: null });
});

it('finds each run of missing samples', () => {
  expect(findGaps(buildSamples([null, 0, null, null]))).toEqual([
    { firstIndex: 0, lastIndex: 0 },
    { firstIndex: 2, lastIndex: 3 },
  ]);
});

it('stops counting busy samples at a gap', () => {
  expect(countTrailingSamplesAbove(buildSamples([90, null, 80, 70]), 50)).toBe(2);
});

it.each([
  ['stopped', null, 600_000],
  ['running', 120, 180_000],
  ['error', null, null],
])('dates the last stop in state %s with uptime %p at %p ms', (state, uptimeSeconds, expected) => {
  const updatedAt = new Date(300_000).toISOString();
  const computer = buildComputer({ state, uptimeSeconds, updatedAt });

  expect(getLastStoppedTimeMs(computer, 600_000)).toBe(expected);
});
