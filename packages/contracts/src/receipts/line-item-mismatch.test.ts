import { expect, it } from 'vitest';
import { findLineItemMismatch } from './line-item-mismatch';

function compareItems(...amounts) {
  const items = amounts.map(amount => ({ description: 'Item', quantity: '2', amount }));
  return findLineItemMismatch({ total: '11.00', tax: '1.00', items });
}

it.each(['9.99', '10.00', '10.01'])('accepts items of %s for 10.00 before tax', amount => {
  expect(compareItems(amount)).toBeNull();
});

it.each(['9.98', '10.011'])('reports items of %s for 10.00 before tax', itemSum => {
  expect(compareItems(itemSum)).toEqual({ itemSum, totalBeforeTax: '10', isTaxIncluded: false });
});

it('accepts a receipt without items', () => {
  expect(compareItems()).toBeNull();
});

it('subtracts a discount', () => {
  expect(compareItems('12.00', '-2.00')).toBeNull();
});

it('recognises prices that include tax', () => {
  expect(compareItems('11.00')).toMatchObject({ isTaxIncluded: true });
});
