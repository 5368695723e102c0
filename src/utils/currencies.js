import countryToCurrency from 'country-to-currency';

const FALLBACK_CURRENCY = 'USD';

export const CURRENCIES = [...new Set(Object.values(countryToCurrency))].sort();

export const getRegionCurrency = regionCode =>
  countryToCurrency[regionCode] ?? FALLBACK_CURRENCY;
