import { test } from 'node:test';
import { expect } from 'expect';

import {
  WALL_LENGTH_RANGE,
  WALL_THICKNESS_RANGE,
} from '../../../src/constants/limits.js';
import { FIELD_TYPES } from '../../../src/utils/fieldTypes.js';
import { createFormatter } from '../../../src/utils/format.js';

const { amount, area, coordinate, length, text } = FIELD_TYPES;
const metric = createFormatter({ language: 'en', currency: 'USD' });
const imperial = createFormatter({ language: 'en', unitSystem: 'imperial' });

test('a length below its range is refused with the limit', () => {
  expect(
    length.parse('0.05', { range: WALL_LENGTH_RANGE }, metric),
  ).toMatchObject({
    messageKey: 'common:refusals.belowMinimum',
    params: { limit: '0.10 m' },
  });
});

test('a limit shown in imperial can be typed back', () => {
  const shownLimit = imperial.formatLength(WALL_THICKNESS_RANGE.max);
  expect(
    length.parse(shownLimit, { range: WALL_THICKNESS_RANGE }, imperial),
  ).toBe(WALL_THICKNESS_RANGE.max);
});

test('a price with three decimals is read back unchanged', () => {
  expect(amount.parse(amount.format(1.375, metric), {}, metric)).toBe(1.375);
});

test('an area typed in square feet is stored in square metres', () => {
  expect(area.parse('100', {}, imperial)).toBeCloseTo(9.290304, 6);
});

test('a required text of only spaces is refused', () => {
  expect(text.parse('   ', { isRequired: true }).messageKey).toBe(
    'common:refusals.required',
  );
});

test('pasted line breaks become spaces', () => {
  expect(text.parse(' Our\r\nhouse ', {})).toBe('Our house');
});

test('a coordinate may be negative', () => {
  expect(coordinate.parse('-2,5', {}, metric)).toBe(-2.5);
});
