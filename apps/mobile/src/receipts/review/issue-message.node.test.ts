import { getIssueMessage } from './issue-message';

const AMBIGUITY_ERROR = { message: 'amount_ambiguous' };

it.each([
  ['1.200', 'EUR', 'Type 1200 or 1.20.'],
  ['15.000', 'CLP', 'Type 15000 or 15.'],
  ['1,234', 'JOD', 'Type 1234 or 1.234.'],
  ['1,500', '', 'Type 1500 or 1.5.'],
  ['1,234', 'EUR', 'For thousands, type 1234.'],
])('suggests only valid amounts for %s in %j', (text, currency, expected) => {
  expect(getIssueMessage(AMBIGUITY_ERROR, text, currency)).toContain(expected);
});

it('has no message for an ambiguous amount that has since been cleared', () => {
  expect(getIssueMessage(AMBIGUITY_ERROR, '', 'EUR')).toBeUndefined();
});
