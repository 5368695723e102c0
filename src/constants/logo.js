/** Lintel's mark: a house with a lintel over its doorway, as SVG paths in a square of LOGO_SIZE. */
export const LOGO_SIZE = 64;

export const LOGO_PATHS = {
  house: 'M32 6 60 28H53V57H40V37H24V57H11V28H4Z',
  lintel: 'M18 30H46V37H18Z',
};
