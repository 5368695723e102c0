/** Measures and encodes text in the embedded fonts. */
import { create as parseFont } from '@cantoo/fontkit';

import { cacheByKey } from '../cacheByKey.js';
import { createTextSanitizer } from './printableText.js';

const PLAIN_RUN_OR_MARKED_LETTER = /(?:\P{M}(?!\p{M}))+|\P{M}\p{M}+/gu;
const COMBINING_MARK = /\p{M}/u;

// With ligatures and kerning off, a character has one glyph and one width.
// Each is shaped once, because shaping whole strings takes seconds on Hermes.
const embedFace = async (pdfDocument, bytes, isTabular) => {
  const parsedFont = parseFont(bytes);
  const features = {
    ...Object.fromEntries(
      parsedFont.availableFeatures.map(tag => [tag, false]),
    ),
    tnum: isTabular,
  };
  const font = await pdfDocument.embedFont(bytes, { subset: true, features });
  const getGlyph = cacheByKey(character => ({
    code: font.encodeText(character).asString(),
    width: font.widthOfTextAtSize(character, 1),
  }));
  // A subset with no glyph is invalid.
  getGlyph(' ');

  const measureText = text => {
    let width = 0;
    for (const character of text) {
      width += getGlyph(character).width;
    }
    return width;
  };

  const encodeText = text =>
    Array.from(text, character => getGlyph(character).code).join('');

  // Letters such as Yoruba's ọ̀ have no single code point, so the font positions the accent.
  const encodeMarkedLetter = (letter, startX) => {
    const markFeatures = { ...features, mark: true, mkmk: true };
    const { positions } = parsedFont.layout(letter, markFeatures);
    const endX = startX + measureText(letter);
    return Array.from(letter, (character, index) => ({
      codes: encodeText(character),
      x:
        index === 0
          ? startX
          : endX + positions[index].xOffset / parsedFont.unitsPerEm,
      rise: positions[index].yOffset / parsedFont.unitsPerEm,
    }));
  };

  /** Returns `{ codes, x, rise }` for each stretch of glyphs, with offsets in ems. */
  const encodeRuns = text => {
    let endX = 0;
    return (text.match(PLAIN_RUN_OR_MARKED_LETTER) ?? []).flatMap(piece => {
      const x = endX;
      endX += measureText(piece);
      return COMBINING_MARK.test(piece)
        ? encodeMarkedLetter(piece, x)
        : { codes: encodeText(piece), x, rise: 0 };
    });
  };

  return {
    font,
    measureText,
    encodeRuns,
    hasGlyph: cacheByKey(character =>
      parsedFont.hasGlyphForCodePoint(character.codePointAt(0)),
    ),
  };
};

/** `fontBytes` maps each `weight` of the document theme to a TrueType file. */
export const embedFonts = async (pdfDocument, fontBytes) => {
  pdfDocument.registerFontkit({ create: parseFont });
  const faces = {};
  for (const [weight, bytes] of Object.entries(fontBytes)) {
    faces[weight] = {
      proportional: await embedFace(pdfDocument, bytes, false),
      tabular: await embedFace(pdfDocument, bytes, true),
    };
  }
  const getFace = ({ weight, isTabular }) =>
    faces[weight][isTabular ? 'tabular' : 'proportional'];
  const omittedCharacters = new Set();

  return {
    getFace,
    omittedCharacters,
    toPrintable: createTextSanitizer(
      faces.regular.proportional.hasGlyph,
      character => omittedCharacters.add(character),
    ),
    /** `text` must be printable. */
    measureText: (text, style) => getFace(style).measureText(text) * style.size,
  };
};
