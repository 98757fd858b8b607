import { formatRunningHours } from './usage-text';

it.each([
  [0, 0, '–'],
  [0, 600, '0\u00A0h'],
  [90, 0, '1.5\u00A0h'],
])(
  'formats %i running and %i stopped minutes as "%s"',
  (runningMinutes, stoppedMinutes, expected) => {
    expect(formatRunningHours({ runningMinutes, stoppedMinutes })).toBe(expected);
  },
);
