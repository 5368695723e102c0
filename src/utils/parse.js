/** The one parser of typed numbers, lengths and amounts. Each function returns a number or a Refusal. */
import { getCurrencyDecimals } from './currencyDecimals.js';
import { isRefusal, Refusal } from './refusal.js';
import { METRES_PER_FOOT, METRES_PER_INCH } from './units.js';

const DECIMAL_SEPARATORS = { en: '.', fr: ',' };
const UNITS_PER_METRE = { m: 1, cm: 100, mm: 1000 };
const MICROMETRES_PER_METRE = 1e6;

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Groups of two cover Indian grouping: 1,00,000.
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([ .,'])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const METRIC_LENGTH = /^(.*?) ?(mm|cm|m)$/;
const METRES_AND_CENTIMETRES = /^(\d+) ?m ?(\d\d)$/;
const IMPERIAL_LENGTH =
  /^(?:([\d.,]+) ?')?[ -]*(?:([\d.,]+)(?![\d/]))?[ -]*(?:(\d+)\/([1-9]\d*))? ?"?$/;
const CURRENCY_MARKS =
  /gh[₵¢]|[$£¥¢₠-⃀]|f? ?cfa|^(ksh|ush|tsh|rs|n|r)\.?|\/[=-]$| ?f$/g;

const normalizeText = text =>
  text
    .replace(/[¼-¾⅛-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/**
 * `isGroupSeparator(separator)` decides text such as "5,000", which is valid
 * both as a decimal and as a grouped integer.
 */
const parseDigits = (text, isGroupSeparator = () => false) => {
  if (text === '') {
    return new Refusal('common:refusals.required');
  }
  if (/^- ?[\d.,]/.test(text)) {
    return new Refusal('common:refusals.negative');
  }
  const isPlain = PLAIN_NUMBER.test(text);
  const [, integerPart, separator, fractionPart = ''] =
    GROUPED_NUMBER.exec(text) ?? [];
  if (integerPart && (!isPlain || isGroupSeparator(separator))) {
    return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  }
  return isPlain
    ? Number(text.replace(',', '.'))
    : new Refusal('common:refusals.notANumber');
};

/** "1,200" is 1200 in English and 1.2 in French. "2,5" and "2.5" are 2.5 in both. */
export const parseNumber = (text, { language }) =>
  parseDigits(
    normalizeText(text).replace(/ ?(%|°)$/, ''),
    separator => separator !== DECIMAL_SEPARATORS[language],
  );

/** "5,000" and "5.000" are 5000, unless `currency` has three decimals and `language` writes them so. */
export const parseAmount = (text, { language, currency }) =>
  parseDigits(
    normalizeText(text)
      .replace(currency.toLowerCase(), '')
      .replace(CURRENCY_MARKS, '')
      .trim(),
    separator =>
      getCurrencyDecimals(currency) < 3 ||
      separator !== DECIMAL_SEPARATORS[language],
  );

const parseImperialLength = text => {
  const match = IMPERIAL_LENGTH.exec(text);
  if (!match || !/\d/.test(text)) {
    return NaN;
  }
  const [, feet = '0', inches = '0', numerator = 0, denominator = 1] = match;
  return (
    parseDigitsOrNaN(feet) * METRES_PER_FOOT +
    (parseDigitsOrNaN(inches) + numerator / denominator) * METRES_PER_INCH
  );
};

const parseDigitsOrNaN = (text, isGroupSeparator) => {
  const value = parseDigits(text, isGroupSeparator);
  return isRefusal(value) ? NaN : value;
};

const parseMetres = (text, unitSystem) => {
  if (/['"/]/.test(text)) {
    // A fraction with no unit could be of a foot or of an inch.
    return /['"]/.test(text) ? parseImperialLength(text) : NaN;
  }
  const [, digits, unit] = METRIC_LENGTH.exec(text) ?? [];
  if (unit) {
    return parseDigitsOrNaN(digits, () => unit !== 'm') / UNITS_PER_METRE[unit];
  }
  return (
    parseDigitsOrNaN(text) * (unitSystem === 'imperial' ? METRES_PER_FOOT : 1)
  );
};

/** Returns metres. A written unit wins; a bare number is metres, or feet when `unitSystem` is imperial. */
export const parseLength = (text, { unitSystem }) => {
  const normalizedText = normalizeText(text)
    .replace(/(feet|foot|ft|pieds?|pi)\.?/, "'")
    .replace(/(inch(es)?|in|pouces?|po)\.?/, '"')
    .replace(METRES_AND_CENTIMETRES, '$1.$2 m');
  if (normalizedText === '' || normalizedText.startsWith('-')) {
    return parseDigits(normalizedText);
  }
  const metres = parseMetres(normalizedText, unitSystem);
  return Number.isNaN(metres)
    ? new Refusal(`common:refusals.notALength.${unitSystem}`)
    : Math.round(metres * MICROMETRES_PER_METRE) / MICROMETRES_PER_METRE;
};
