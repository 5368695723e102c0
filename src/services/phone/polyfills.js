// Expo installs its own globals as it loads, so it has to load before one is replaced.
import 'expo';
// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder knows only UTF-8, and fontkit also decodes ASCII and UTF-16.
globalThis.TextDecoder = TextDecoder;
