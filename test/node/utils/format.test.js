import { test } from 'node:test';
import { expect } from 'expect';

import { createFormatter } from '../../../src/utils/format.js';

const imperial = createFormatter({ language: 'en', unitSystem: 'imperial' });

const formatMoney = (amount, currency, language = 'en') =>
  createFormatter({ language, currency }).formatMoney(amount);

test('carries rounded inches into the next foot', () => {
  expect(imperial.formatLength(3.657)).toBe('12\' 0"');
});

test('shows fractions of an inch', () => {
  expect(imperial.formatLength(3.8227)).toBe('12\' 6 1/2"');
});

test('shows an area with two decimals', () => {
  expect(createFormatter({ language: 'en' }).formatArea(20)).toBe('20.00 m²');
});

test('converts an area to square feet', () => {
  expect(imperial.formatArea(20)).toBe('215.28 ft²');
});

test('formats euros in French', () => {
  expect(formatMoney(1000, 'EUR', 'fr')).toBe('1\u202f000,00\u00a0€');
});

test('shows the minor unit of each currency', () => {
  expect(formatMoney(1234, 'UGX')).toBe('UGX\u00a01,234');
  expect(formatMoney(1234, 'USD')).toBe('$1,234.00');
  expect(formatMoney(1234, 'TND')).toBe('TND\u00a01,234.000');
});

test('keeps the decimals of a small unit price', () => {
  expect(
    createFormatter({ language: 'en', currency: 'USD' }).formatUnitPrice(0.396),
  ).toBe('$0.396');
});

test('rounds a tie up where Intl rounds it to even, as on iOS', context => {
  const { NumberFormat } = Intl;
  context.mock.method(Intl, 'NumberFormat', function (language, options) {
    return new NumberFormat(language, { ...options, roundingMode: 'halfEven' });
  });
  // No other test has cached a format for this locale.
  const { formatLength, formatPercent } = createFormatter({
    language: 'en-GB',
  });

  expect([formatLength(3.125), formatPercent(12.5)]).toEqual(['3.13 m', '13%']);
});
