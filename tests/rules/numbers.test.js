import * as fc from 'fast-check';

import { MAX_PAISA } from '#constants/limits';
import { groupThousands, parseAmount, parseQuantity, plainAmount } from '#rules/numbers';

import seeded from '../support/seeded';
import { rupees, units } from '../support/shop';

test.each(['1250', '1,250', '۱۲۵۰', '١٢٥٠', ' 1250.00 '])('typed %s is 1250', (typed) => {
  expect(parseAmount(typed)).toBe(rupees(1250));
});

test('lakhs may be grouped the local way', () => {
  expect(parseAmount('12,50,000')).toBe(rupees(1_250_000));
});

test('the Urdu decimal mark is a point', () => {
  expect(parseQuantity('۱٫۵', 'kg')).toBe(units(1.5));
});

test.each([
  ['12,5', 'unclearComma'],
  ['0,250', 'unclearComma'],
  ['1.234', 'tooManyDecimals'],
  ['1e3', 'notANumber'],
  ['.', 'notANumber'],
  ['100000000', 'amountTooLarge'],
  ['8964000000017', 'amountTooLarge'],
])('the amount %s is refused: %s', (typed, reason) => {
  expect(() => parseAmount(typed)).toThrow(reason);
});

test('a quantity over 99,999 is refused', () => {
  expect(() => parseQuantity('100000', 'pcs')).toThrow('quantityTooLarge');
});

test.each(['pcs', 'g', 'ml', 'pack', 'dozen'])('%s takes no decimals', (unit) => {
  expect(() => parseQuantity('1.5', unit)).toThrow('wholeOnly');
});

test('paisa show only when there are some', () => {
  expect([rupees(75), rupees(77.8), rupees(-0.05)].map(plainAmount)).toEqual([
    '75',
    '77.80',
    '-0.05',
  ]);
});

test('any amount reads back as it was shown', () => {
  const amounts = fc.integer({ min: -MAX_PAISA, max: MAX_PAISA });
  const readsBack = (amount) => {
    expect(parseAmount(groupThousands(plainAmount(amount)))).toBe(amount);
  };
  fc.assert(fc.property(amounts, readsBack), seeded());
});
