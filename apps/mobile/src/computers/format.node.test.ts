import { formatElapsedTime, formatSpecs, formatUptime } from './format';

it.each([
  [0.5, 0.5, '0.5\u00A0vCPU · 0.5\u00A0GB'],
  [1, 0.25, '1\u00A0vCPU · 0.25\u00A0GB'],
  [8, 31.9, '8\u00A0vCPUs · 32\u00A0GB'],
  [null, null, '–\u00A0vCPUs · –\u00A0GB'],
])('formats %p vCPUs and %p GB as "%s"', (vcpus, memoryGb, expected) => {
  expect(formatSpecs({ vcpus, memoryGb })).toBe(expected);
});

it.each([
  [null, '–'],
  [3599, '59 min'],
  [11_520, '3 h 12 min'],
  [90_000, '1 d 1 h'],
])('formats an uptime of %p seconds as "%s"', (uptimeSeconds, expected) => {
  expect(formatUptime(uptimeSeconds)).toBe(expected);
});

it.each([
  [-500, '0:00'],
  [72_900, '1:12'],
])('formats %i elapsed ms as "%s"', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
