/** Line breaking and fitting. `fonts` measures text and removes what it cannot print. */
import { createText } from './items.js';

export const ALIGN_FRACTIONS = { left: 0, center: 0.5, right: 1 };

const ELLIPSIS = '…';
// A number stays with its unit.
const BREAKABLE_SPACE = / (?!(?:mm|cm|m|kg|L|ft)[²³]?(?:[ ,.)]|$))/;
const LETTER_WITH_MARKS = /\P{M}\p{M}*/gu;
// Absorbs rounding when a column is exactly as wide as its text.
const WIDTH_TOLERANCE = 0.01;

/** Greedily joins `pieces` into lines for which `fitsLine` holds. */
const packPieces = (pieces, separator, fitsLine) => {
  const lines = [];
  for (const piece of pieces) {
    const longerLine = `${lines.at(-1)}${separator}${piece}`;
    if (lines.length > 0 && fitsLine(longerLine)) {
      lines[lines.length - 1] = longerLine;
    } else {
      lines.push(piece);
    }
  }
  return lines;
};

const splitLetters = text => text.match(LETTER_WITH_MARKS) ?? [];

/** Breaks `text` at spaces, and inside a word that is wider than `width`. */
export const wrapText = (fonts, text, style, width, maxLines = Infinity) => {
  const fitsLine = line =>
    fonts.measureText(line, style) <= width + WIDTH_TOLERANCE;
  const words = fonts
    .toPrintable(text)
    .split(BREAKABLE_SPACE)
    .flatMap(word =>
      fitsLine(word) ? [word] : packPieces(splitLetters(word), '', fitsLine),
    );
  const lines = packPieces(words, ' ', fitsLine);
  if (lines.length <= maxLines) {
    return lines;
  }
  const [lastLine] = packPieces(splitLetters(lines[maxLines - 1]), '', line =>
    fitsLine(line + ELLIPSIS),
  );
  return [...lines.slice(0, maxLines - 1), lastLine + ELLIPSIS];
};

const createLineBlock = (lines, style, { width, align = 'left' }) => ({
  height: lines.length * style.lineHeight,
  items: lines.map((line, index) =>
    createText(line, style, {
      x: width * ALIGN_FRACTIONS[align],
      y: (index + 0.5) * style.lineHeight,
      align,
    }),
  ),
});

/** Returns a block of wrapped text. `box` is `{ width, align?, maxLines? }`. */
export const createParagraph = (fonts, text, style, box) =>
  createLineBlock(
    wrapText(fonts, text, style, box.width, box.maxLines),
    style,
    box,
  );

/** Returns a block of one line, set smaller if needed: an amount must never wrap. */
export const createFittedLine = (fonts, text, style, box) => {
  const line = fonts.toPrintable(text);
  const factor = Math.min(1, box.width / fonts.measureText(line, style));
  return createLineBlock([line], { ...style, size: style.size * factor }, box);
};
