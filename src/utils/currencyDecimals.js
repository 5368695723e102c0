// ISO 4217 minor units. Intl's figures differ between engines, and totals must be equal on every device.
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set(
  'BHD IQD JOD KWD LYD OMR TND'.split(' '),
);

export const getCurrencyDecimals = currency => {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
};
