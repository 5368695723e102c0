import { createInstance } from 'i18next';

import { createFormatter } from '../utils/format.js';
import en from './en/index.js';
import fr from './fr/index.js';

export const LANGUAGES = ['en', 'fr'];

/**
 * Returns a ready i18next instance. A message formats metres with
 * `{{value, length}}`, in the `unitSystem` passed beside its parameters.
 */
export const createI18n = language => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    // Naming the separators stops i18next from testing whether each key is a sentence.
    nsSeparator: ':',
    keySeparator: '.',
    resources: { en, fr },
    initAsync: false,
    // React, the PDF and the spreadsheet all treat strings as text.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('length', (metres, lng, { unitSystem }) =>
    createFormatter({ language: lng, unitSystem }).formatLength(metres),
  );
  return i18n;
};
