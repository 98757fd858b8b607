import { formatCostBasis, formatRunningHours } from './usage-text';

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

it('shows the price of a computer without observed time', () => {
  const hourlyPrice = { amount: '0.45', currency: 'EUR' };

  expect(formatCostBasis({ runningMinutes: 0, stoppedMinutes: 0, hourlyPrice })).toBe(
    'Unknown hours at €0.45',
  );
});
