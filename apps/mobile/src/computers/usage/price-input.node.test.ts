import { priceInputSchema } from './price-input';

it.each([
  ['0,45', 'EUR', '0.45'],
  ['€ 0,0777', 'EUR', '0.0777'],
  ['$1.624', 'USD', '1.624'],
  ['.5', 'USD', '0.5'],
  ['¥1,200', 'JPY', '1200'],
])('parses %s in %s as %s', (amount, currency, expected) => {
  expect(priceInputSchema.parse({ amount, currency })).toEqual({ amount: expected, currency });
});

it('parses an empty amount as null', () => {
  expect(priceInputSchema.parse({ amount: ' ', currency: '' })).toBeNull();
});

it.each([
  ['1,624', 'USD', 'Write it as 1624 or 1.624'],
  ['2 USD', 'EUR', 'isn’t in EUR'],
  ['-1', 'USD', 'Enter a price'],
  ['0.1234567', 'USD', 'up to 6 decimals'],
  ['2', '', 'Choose a currency'],
])('rejects %s in %j', (amount, currency, expected) => {
  expect(priceInputSchema.safeParse({ amount, currency }).error.issues[0].message).toContain(
    expected,
  );
});
