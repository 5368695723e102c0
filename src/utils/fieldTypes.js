/** How each type of form field shows, parses and validates its value. */
import { parseAmount, parseLength, parseNumber } from './parse.js';
import { isRefusal, Refusal } from './refusal.js';
import { getDisplayUnit } from './units.js';

const DEFAULT_RANGE = { min: 0, max: 1e12 };
const AMBIGUOUS_SEPARATOR = /^\s*[1-9]\d{0,2}[.,]\d{3}\s*$/;
const LEADING_MINUS = /^\s*[-−–]/;
// Half of the 1/8 inch to which imperial lengths are shown.
const IMPERIAL_DISPLAY_TOLERANCE = 0.0016;

const checkRange = (
  value,
  { range = DEFAULT_RANGE },
  formatLimit,
  tolerance = 0,
) => {
  if (isRefusal(value)) {
    return value;
  }
  if (value < range.min - tolerance) {
    return new Refusal('common:refusals.belowMinimum', {
      limit: formatLimit(range.min),
    });
  }
  if (value > range.max + tolerance) {
    return new Refusal('common:refusals.aboveMaximum', {
      limit: formatLimit(range.max),
    });
  }
  return Math.min(Math.max(value, range.min), range.max);
};

const getAreaFactor = formatter =>
  getDisplayUnit('m²', formatter.unitSystem).metricPerUnit;

const choice = {
  format: value => value,
  parse: value => value,
};

const text = {
  format: value => value,
  parse: (input, { isRequired, maxLength = Infinity }) => {
    const value = input
      .normalize('NFC')
      .replace(/\p{Cc}+/gu, ' ')
      .trim();
    if (isRequired && value === '') {
      return new Refusal('common:refusals.required');
    }
    return value.length > maxLength
      ? new Refusal('common:refusals.tooLong', { maxLength })
      : value;
  },
};

const number = {
  getInputMode: () => 'decimal',
  format: (value, formatter) => formatter.formatInput(value),
  parse: (input, field, formatter) => {
    const value = checkRange(parseNumber(input, formatter), field, limit =>
      formatter.formatNumber(limit, 4),
    );
    return field.isInteger && !isRefusal(value) && !Number.isInteger(value)
      ? new Refusal('common:refusals.notAnInteger')
      : value;
  },
  formatReading: (value, input, formatter) =>
    AMBIGUOUS_SEPARATOR.test(input) && formatter.formatInput(value),
};

const area = {
  getInputMode: () => 'decimal',
  getSuffix: formatter => getDisplayUnit('m²', formatter.unitSystem).unit,
  format: (value, formatter) =>
    formatter.formatInput(value / getAreaFactor(formatter), 2),
  parse: (input, field, formatter) => {
    const value = parseNumber(
      input.replace(area.getSuffix(formatter), ''),
      formatter,
    );
    return isRefusal(value)
      ? value
      : checkRange(
          value * getAreaFactor(formatter),
          field,
          formatter.formatArea,
        );
  },
  formatReading: (value, input, formatter) =>
    AMBIGUOUS_SEPARATOR.test(input) && formatter.formatArea(value),
};

const length = {
  // Feet and inches need quotes and a slash, which a decimal keypad lacks.
  getInputMode: ({ unitSystem }) =>
    unitSystem === 'imperial' ? 'text' : 'decimal',
  getSuffix: ({ unitSystem }) => (unitSystem === 'imperial' ? undefined : 'm'),
  format: (value, formatter) =>
    formatter.unitSystem === 'imperial'
      ? formatter.formatDimension(value)
      : formatter.formatInput(value, 3, 2),
  parse: (input, field, formatter) =>
    checkRange(
      parseLength(input, formatter),
      field,
      formatter.formatLength,
      formatter.unitSystem === 'imperial' ? IMPERIAL_DISPLAY_TOLERANCE : 0,
    ),
};

/** A length that may be negative. Its `range` limits the magnitude. */
const coordinate = {
  ...length,
  // The decimal keypad of iOS has no minus sign.
  getInputMode: () => 'text',
  parse: (input, field, formatter) => {
    const magnitude = length.parse(
      input.replace(LEADING_MINUS, ''),
      field,
      formatter,
    );
    return !isRefusal(magnitude) && LEADING_MINUS.test(input)
      ? 0 - magnitude
      : magnitude;
  },
};

const amount = {
  getInputMode: () => 'decimal',
  getSuffix: formatter => formatter.currency,
  format: (value, formatter) => {
    const input = formatter.formatInput(value);
    // A fourth decimal stops 1.375 from being read back as 1375.
    return AMBIGUOUS_SEPARATOR.test(input) ? `${input}0` : input;
  },
  parse: (input, field, formatter) =>
    checkRange(parseAmount(input, formatter), field, formatter.formatUnitPrice),
  formatReading: (value, input, formatter) => formatter.formatUnitPrice(value),
};

export const FIELD_TYPES = {
  amount,
  area,
  choice,
  coordinate,
  length,
  number,
  text,
};
