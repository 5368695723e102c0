import { describe, test } from 'node:test';
import { expect } from 'expect';
import fc from 'fast-check';

import { createFormatter } from '../../../src/utils/format.js';
import {
  parseAmount,
  parseLength,
  parseNumber,
} from '../../../src/utils/parse.js';

const METRIC = { unitSystem: 'metric' };
const IMPERIAL = { unitSystem: 'imperial' };

describe('parseNumber', () => {
  const CASES = [
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['2,', 2],
    ['.5', 0.5],
    ['1 234,56', 1234.56],
    ['1\u202f234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['1.234,56', 1234.56],
    ['1,234,567', 1234567],
    ['1,00,000', 100000],
    ["1'234.5", 1234.5],
    ['0,125', 0.125],
    [' 10 % ', 10],
    ['１２', 12],
  ];
  for (const language of ['en', 'fr']) {
    for (const [text, expected] of CASES) {
      test(`reads "${text}" as ${expected} in ${language}`, () => {
        expect(parseNumber(text, { language })).toBe(expected);
      });
    }
  }

  test('reads three digits after one separator by the language', () => {
    expect(parseNumber('1,200', { language: 'en' })).toBe(1200);
    expect(parseNumber('1,200', { language: 'fr' })).toBe(1.2);
  });

  for (const text of ['abc', '1e5', '1,2,3', '1 2', '5k', 'Infinity', '0x10']) {
    test(`refuses "${text}"`, () => {
      expect(parseNumber(text, { language: 'en' }).messageKey).toBe(
        'common:refusals.notANumber',
      );
    });
  }
});

describe('parseAmount', () => {
  const CASES = [
    ['5,000', 'NGN', 5000],
    ['5.000', 'NGN', 5000],
    ['₦5,000.50', 'NGN', 5000.5],
    ['N5,000', 'NGN', 5000],
    ['4 500 FCFA', 'XOF', 4500],
    ['4500 F', 'XOF', 4500],
    ['KSh 750/=', 'KES', 750],
    ['12,50 €', 'EUR', 12.5],
    ['USD 12', 'USD', 12],
    ['0.330', 'USD', 0.33],
  ];
  for (const language of ['en', 'fr']) {
    for (const [text, currency, expected] of CASES) {
      test(`reads "${text}" as ${expected} ${currency} in ${language}`, () => {
        expect(parseAmount(text, { language, currency })).toBe(expected);
      });
    }
  }

  test('reads three decimals in a currency that has them', () => {
    expect(parseAmount('12,500', { language: 'fr', currency: 'TND' })).toBe(
      12.5,
    );
  });

  test('refuses the code of another currency', () => {
    expect(
      parseAmount('12 EUR', { language: 'en', currency: 'USD' }).messageKey,
    ).toBe('common:refusals.notANumber');
  });
});

describe('parseLength', () => {
  const CASES = [
    ['5.10', 5.1],
    ['5,10', 5.1],
    ['3.657', 3.657],
    ['510 cm', 5.1],
    ['5 100mm', 5.1],
    ['5,100 mm', 5.1],
    ['5m10', 5.1],
    ["20'", 6.096],
    ['20’', 6.096],
    ['236"', 5.9944],
    ['236”', 5.9944],
    ['12\' 6 1/2"', 3.8227],
    ['12’ 6 1/2”', 3.8227],
    ['12′6½″', 3.8227],
    ['12\'-6"', 3.81],
    ["12'6", 3.81],
    ['12 ft 6 in', 3.81],
    ['1/2"', 0.0127],
    ['11/16"', 0.017463],
  ];
  for (const [text, expected] of CASES) {
    test(`reads ${text} as ${expected} m`, () => {
      expect(parseLength(text, METRIC)).toBeCloseTo(expected, 5);
    });
  }

  test('reads a bare number as feet in imperial', () => {
    expect(parseLength('20', IMPERIAL)).toBe(6.096);
  });

  const REFUSED_CASES = [
    ['-3', 'negative'],
    ['', 'required'],
    ['abc', 'notALength.metric'],
    ["'", 'notALength.metric'],
    ['12 1/2', 'notALength.metric'],
  ];
  for (const [text, reason] of REFUSED_CASES) {
    test(`refuses "${text}" as ${reason}`, () => {
      expect(parseLength(text, METRIC).messageKey).toBe(
        `common:refusals.${reason}`,
      );
    });
  }

  test('reads back every length that is shown', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 500_000 }),
        fc.constantFrom('en', 'fr'),
        fc.constantFrom('metric', 'imperial'),
        (millimetres, language, unitSystem) => {
          const { formatLength } = createFormatter({ language, unitSystem });
          const text = formatLength(millimetres / 1000);
          expect(formatLength(parseLength(text, { unitSystem }))).toBe(text);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
