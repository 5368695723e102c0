// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

// Expo's TextDecoder knows only UTF-8. fontkit also asks for utf-16be, and for ascii, a label of windows-1252.
globalThis.TextDecoder = TextDecoder;
