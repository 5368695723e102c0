import { createStore } from 'zustand/vanilla';

import { LANGUAGES } from '../locales/createI18n.js';
import { getRegionCurrency } from '../utils/currencies.js';

const SETTINGS_KEY = 'settings';

const getLocaleDefaults = locales => {
  const regionCode = locales.find(locale => locale.regionCode)?.regionCode;
  return {
    language:
      locales
        .map(locale => locale.languageCode)
        .find(code => LANGUAGES.includes(code)) ?? LANGUAGES[0],
    defaultCurrency: getRegionCurrency(regionCode),
    // Many devices outside the United States report en-US, so the locale does not pick imperial.
    defaultUnitSystem: 'metric',
  };
};

export const createSettingsStore = ({ getLocales, valueRepository }) =>
  createStore(set => ({
    ...getLocaleDefaults(getLocales()),

    loadSettings: async () =>
      set((await valueRepository.getValue(SETTINGS_KEY)) ?? {}),

    /** Only the user's own choices are stored, so the others keep following the device. */
    updateSettings: async changes => {
      set(changes);
      const storedSettings = await valueRepository.getValue(SETTINGS_KEY);
      await valueRepository.setValue(SETTINGS_KEY, {
        ...storedSettings,
        ...changes,
      });
    },
  }));
