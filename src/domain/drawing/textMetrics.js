/** Metrics of Inter SemiBold as fractions of the font size, so that layout needs no font file. */

export const CAP_HEIGHT = 0.727;
export const LINE_HEIGHT = 1.25;

const ADVANCE_GROUPS = [
  [0.28, ' iíîïjlI'],
  [0.33, ".,:;!'’|"],
  [0.42, 'frt1/()'],
  [0.52, '²-"'],
  [0.95, 'mwMWœŒæÆжмфшщыюЖМФШЩЫЮ…%@'],
];
const ADVANCES = new Map(
  ADVANCE_GROUPS.flatMap(([advance, characters]) =>
    Array.from(characters, character => [character, advance]),
  ),
);
const LOWER_CASE_ADVANCE = 0.62;
const UPPER_CASE_ADVANCE = 0.74;
const FULL_WIDTH_ADVANCE = 1.2;
const FIRST_FULL_WIDTH_CHARACTER = '\u2600';

const getAdvance = character => {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) {
    return FULL_WIDTH_ADVANCE;
  }
  return (
    ADVANCES.get(character) ??
    (character === character.toLowerCase()
      ? LOWER_CASE_ADVANCE
      : UPPER_CASE_ADVANCE)
  );
};

export const estimateTextWidth = (text, size) => {
  let width = 0;
  for (const character of text) {
    width += getAdvance(character);
  }
  return width * size;
};
