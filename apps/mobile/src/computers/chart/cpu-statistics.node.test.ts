import { MINUTE_MS } from '@wardroom/contracts/common';
import { buildHistory } from '../../../../../test/app/computers';
import {
  appendCurrentValue,
  countTrailingSamplesAbove,
  findGaps,
  mergeRepeatedSamples,
  summarizeSamples,
} from './cpu-statistics';

it('excludes missing samples from the average', () => {
  expect(summarizeSamples(buildHistory([0, null, 60]).samples)).toEqual({ average: 30, peak: 60 });
});

it('has no average or peak without samples', () => {
  expect(summarizeSamples(buildHistory([null]).samples)).toEqual({ average: null, peak: null });
});

it('finds each run of missing samples', () => {
  expect(findGaps(buildHistory([null, 0, null, null]))).toEqual([
    { firstIndex: 0, lastIndex: 0, wasStopped: false },
    { firstIndex: 2, lastIndex: 3, wasStopped: false },
  ]);
});

it('marks only the minute of a short stop as stopped in an hour without samples', () => {
  const history = buildHistory(Array(60).fill(null), 60 * MINUTE_MS);
  const stoppedPeriods = [{ start: '1970-01-01T00:58:10.000Z', end: '1970-01-01T00:58:40.000Z' }];

  const stoppedGaps = findGaps({ ...history, stoppedPeriods }).filter(gap => gap.wasStopped);

  expect(stoppedGaps).toEqual([{ firstIndex: 58, lastIndex: 58, wasStopped: true }]);
});

it('merges the repeated minutes of five-minute values', () => {
  const history = buildHistory([20, 20, 20, 20, 20, 70, 70, 70, 70, 70], 10 * MINUTE_MS);

  expect(mergeRepeatedSamples(history).samples.map(sample => sample.cpuPct)).toEqual([20, 70]);
});

it('keeps the values of a provider that reports each minute', () => {
  const history = buildHistory([20, 21, 20, 20, 20], 5 * MINUTE_MS);

  expect(mergeRepeatedSamples(history)).toBe(history);
});

it('keeps the minutes of an hour in which the computer has just started', () => {
  const history = buildHistory([null, null, null, null, 35], 5 * MINUTE_MS);

  expect(mergeRepeatedSamples(history)).toBe(history);
});

it('stops counting busy samples at a gap', () => {
  expect(countTrailingSamplesAbove(buildHistory([90, null, 80, 70]).samples, 50)).toBe(2);
});

it('connects a sparkline across averages that are only delayed', () => {
  expect(appendCurrentValue([40, 50, null, null], 60)).toEqual([40, 50, 60]);
});

it('keeps the gap in the sparkline of a computer that was off for 20 minutes', () => {
  expect(appendCurrentValue([90, null, null, null, null], 5)).toEqual([
    90,
    null,
    null,
    null,
    null,
    5,
  ]);
});
