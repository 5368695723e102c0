import { createI18n, LANGUAGES } from '../../src/locales/createI18n.js';
import { CODE_LIFETIME_MINUTES } from '../../src/services/api/protocol.js';

const i18n = createI18n(LANGUAGES[0]);

/** Returns the plain-text sign-in mail. An unknown `language` gives English. */
export const composeCodeMail = (code, language) => {
  const params = {
    lng: LANGUAGES.includes(language) ? language : LANGUAGES[0],
    code,
    minutes: CODE_LIFETIME_MINUTES,
  };
  return {
    subject: i18n.t('account:mail.subject', params),
    text: i18n.t('account:mail.text', params),
  };
};
