/** Rewrites text so that it needs only the glyphs that the font has. */

const OMISSION_MARK = '[…]';

// Currency signs that Inter lacks.
const CURRENCY_CODES = {
  '\u058F': 'AMD',
  '\u060B': 'AFN',
  '\u09F3': 'BDT',
  '\u17DB': 'KHR',
  '\u20C0': 'KGS',
  '\u20C1': 'SAR',
};

const NON_ASCII_CHARACTER = /[^ -~]/gu;
const SPACE_OR_CONTROL = /[\s\p{Cc}]/u;
const NO_BREAK_SPACE = /[\u00A0\u202F]/;
const INVISIBLE_CHARACTER = /\p{Cf}/u;
const MEANINGFUL_CHARACTER = /[\p{L}\p{N}\p{Sc}]/u;
const OMISSION_RUN = /\[…\]( ?\[…\])+/g;

/**
 * Returns `toPrintable(text)`. A missing emoji or accent is dropped. A run of
 * missing letters becomes OMISSION_MARK, and each is passed to `onOmit`.
 */
export const createTextSanitizer = (hasGlyph, onOmit) => {
  const replaceCharacter = character => {
    if (INVISIBLE_CHARACTER.test(character)) {
      return '';
    }
    if (SPACE_OR_CONTROL.test(character) && !NO_BREAK_SPACE.test(character)) {
      return ' ';
    }
    if (hasGlyph(character)) {
      return character;
    }
    if (CURRENCY_CODES[character]) {
      return ` ${CURRENCY_CODES[character]} `;
    }
    const decomposed = character.normalize('NFKD');
    if ([...decomposed].every(hasGlyph)) {
      return decomposed;
    }
    if (MEANINGFUL_CHARACTER.test(character)) {
      onOmit(character);
      return OMISSION_MARK;
    }
    return '';
  };

  return text =>
    text
      .normalize('NFC')
      .replace(NON_ASCII_CHARACTER, replaceCharacter)
      .replace(/ {2,}/g, ' ')
      .replace(OMISSION_RUN, OMISSION_MARK)
      .trim();
};
