import { buildSamples } from '../../../../../test/app/computers';
import { countTrailingSamplesAbove, findGaps, summarizeSamples } from './cpu-statistics';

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
