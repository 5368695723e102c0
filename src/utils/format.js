/** The one formatter of numbers, lengths, areas, amounts and dates. parse.js reads its output back. */
import Big from 'big.js';

import { getCurrencyDecimals } from './currencyDecimals.js';
import { getDisplayUnit, INCHES_PER_FOOT, METRES_PER_INCH } from './units.js';

const INCH_FRACTIONS = ['', '1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];
const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' };
const DATE_TIME_OPTIONS = {
  ...DATE_OPTIONS,
  hour: 'numeric',
  minute: '2-digit',
};

// Constructing an Intl formatter is a native call on Hermes, so instances are reused.
const intlFormatCache = new Map();

const getIntlFormat = (IntlFormat, language, options) => {
  const cacheKey = language + JSON.stringify(options);
  if (!intlFormatCache.has(cacheKey)) {
    intlFormatCache.set(cacheKey, new IntlFormat(language, options));
  }
  return intlFormatCache.get(cacheKey);
};

// Hermes on iOS formats with NSNumberFormatter, which rounds ties to even.
const roundHalfUp = (value, decimals) =>
  Number.isFinite(value) && !Number.isInteger(value)
    ? Big(value).round(decimals, Big.roundHalfUp).toNumber()
    : value;

const formatFeetAndInches = metres => {
  const stepsPerInch = INCH_FRACTIONS.length;
  // Rounding before the split carries 11.99 inches into the next foot.
  const stepCount = Math.round(
    (Math.abs(metres) / METRES_PER_INCH) * stepsPerInch,
  );
  const totalInches = Math.floor(stepCount / stepsPerInch);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inches = `${totalInches % INCHES_PER_FOOT} ${INCH_FRACTIONS[stepCount % stepsPerInch]}`;
  const sign = metres < 0 && stepCount > 0 ? '-' : '';
  return `${sign}${feet}' ${inches.trim()}"`;
};

export const createFormatter = ({
  language,
  unitSystem = 'metric',
  currency,
}) => {
  const formatWithOptions = (value, options) => {
    const decimals =
      options.maximumFractionDigits + (options.style === 'percent' ? 2 : 0);
    return getIntlFormat(Intl.NumberFormat, language, options).format(
      roundHalfUp(value, decimals),
    );
  };

  const formatNumber = (value, maxDecimals = 2, minDecimals = 0) =>
    formatWithOptions(value, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
    });

  const formatCurrency = (amount, maxDecimals) =>
    formatWithOptions(amount, {
      style: 'currency',
      currency,
      minimumFractionDigits: getCurrencyDecimals(currency),
      maximumFractionDigits: Math.max(
        maxDecimals,
        getCurrencyDecimals(currency),
      ),
    });

  /** A length with no metric unit, as on a dimension line or in a field. */
  const formatDimension = metres =>
    unitSystem === 'imperial'
      ? formatFeetAndInches(metres)
      : formatNumber(metres, 2, 2);

  return {
    language,
    unitSystem,
    currency,
    formatNumber,
    formatCurrency,
    formatDimension,

    formatLength: metres =>
      unitSystem === 'imperial'
        ? formatDimension(metres)
        : `${formatDimension(metres)} m`,

    formatArea: (squareMetres, decimals = 2) => {
      const { unit, metricPerUnit } = getDisplayUnit('m²', unitSystem);
      return `${formatNumber(squareMetres / metricPerUnit, decimals, decimals)} ${unit}`;
    },

    formatMoney: amount => formatCurrency(amount, 0),

    /** An approximate amount, with no minor unit. */
    formatRoundMoney: amount =>
      formatWithOptions(amount, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),

    /** Prices are stored unrounded, so a small one keeps more decimals than a total. */
    formatUnitPrice: price => {
      if (price < 1) {
        return formatCurrency(price, 4);
      }
      return formatCurrency(price, price < 100 ? 2 : 0);
    },

    formatPercent: (percent, maxDecimals = 0) =>
      formatWithOptions(percent / 100, {
        style: 'percent',
        maximumFractionDigits: maxDecimals,
      }),

    /** A number with no grouping, as the initial text of a field. */
    formatInput: (value, maxDecimals = 4, minDecimals = 0) =>
      formatWithOptions(value, {
        useGrouping: false,
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
      }),

    formatDate: date =>
      getIntlFormat(Intl.DateTimeFormat, language, DATE_OPTIONS).format(
        new Date(date),
      ),

    formatDateTime: date =>
      getIntlFormat(Intl.DateTimeFormat, language, DATE_TIME_OPTIONS).format(
        new Date(date),
      ),
  };
};
