/** A PDF's signature may follow other bytes, within this length. */
export const HEADER_LENGTH = 1024;

const SIGNATURES = {
  jpeg: /^\xFF\xD8\xFF/,
  png: /^\x89PNG/,
  webp: /^RIFF[^]{4}WEBP/,
  gif: /^GIF8/,
  bmp: /^BM/,
  avif: /^[^]{4}ftypavif/,
  heic: /^[^]{4}ftyp(hei|hev|mif1|msf1)/,
  tiff: /^(II\*\0|MM\0\*)/,
  cad: /^(AC10\d\d|\s*(0\s+SECTION|999)\s)/,
  pdf: /%PDF-/,
};

/**
 * Returns a key of SIGNATURES for a file's first bytes, or null. The name is
 * no guide: chat apps drop extensions, and iOS names a HEIC photo ".jpg".
 */
export const findFileFormat = headerBytes => {
  const header = String.fromCharCode(...headerBytes);
  return (
    Object.keys(SIGNATURES).find(format => SIGNATURES[format].test(header)) ??
    null
  );
};
