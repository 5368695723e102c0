/** Decimal arithmetic, so that totals match a calculator's on every device. */
import Big from 'big.js';

import { getCurrencyDecimals } from '../../utils/currencyDecimals.js';
import { sumBy } from '../geometry/collections.js';

const SIGNIFICANT_DIGITS = 15;

export const GEOMETRIC_UNITS = ['m', 'm²', 'm³'];

/** Removes binary floating-point error: 0.89 * 1.2 becomes 1.068. */
export const removeFloatError = value =>
  Number(value.toPrecision(SIGNIFICANT_DIGITS));

export const roundHalfUp = (value, decimals) =>
  new Big(removeFloatError(value)).round(decimals, Big.roundHalfUp).toNumber();

export const roundToSignificant = (value, digitCount) =>
  Number(value.toPrecision(digitCount));

export const roundUpToStep = (value, step) =>
  removeFloatError(Math.ceil(roundHalfUp(value / step, 6)) * step);

/** Lengths, areas and volumes keep two decimals; other quantities keep fewer as they grow. */
export const roundQuantity = (quantity, unit) => {
  if (GEOMETRIC_UNITS.includes(unit) || quantity < 10) {
    return roundHalfUp(quantity, 2);
  }
  return roundHalfUp(quantity, quantity < 100 ? 1 : 0);
};

/** Returns the product of `factors`, rounded half-up to the minor unit of `currency`. */
export const multiplyMoney = (factors, currency) =>
  factors
    .reduce(
      (product, factor) => product.times(removeFloatError(factor)),
      new Big(1),
    )
    .round(getCurrencyDecimals(currency), Big.roundHalfUp)
    .toNumber();

export const sumDecimals = values =>
  values.reduce((sum, value) => sum.plus(value), new Big(0)).toNumber();

/** Splits the integer `total` in proportion to `weights`, by the largest remainder method. */
export const apportion = (total, weights) => {
  const weightSum = sumBy(weights, weight => weight);
  if (weightSum === 0) {
    return weights.map(() => 0);
  }
  const quotas = weights.map(weight => (weight / weightSum) * total);
  const parts = quotas.map(Math.floor);
  quotas
    .map((quota, index) => ({ index, remainder: quota - parts[index] }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, Math.max(0, total - sumBy(parts, part => part)))
    .forEach(({ index }) => {
      parts[index] += 1;
    });
  return parts;
};

/** `apportion` for an amount of money: the parts add up to `amount` exactly. */
export const apportionMoney = (amount, weights, currency) => {
  const minorUnitCount = 10 ** getCurrencyDecimals(currency);
  return apportion(Math.round(amount * minorUnitCount), weights).map(
    part => part / minorUnitCount,
  );
};
