const FALLBACK_NAME = 'Lintel';
// Two parts of 4-byte characters and an extension fit the 255 bytes that file systems allow.
const MAX_PART_BYTES = 120;
// Reserved by Windows, invisible, or decoded as URL syntax by some share targets.
const UNSAFE_CHARACTERS = /[<>:"/\\|?*#%\p{Cc}\p{Cf}\p{Cs}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|(com|lpt)[\d¹²³]) *\./i;

const truncateToBytes = text => {
  const characters = [...text].slice(0, MAX_PART_BYTES);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > MAX_PART_BYTES) {
    characters.pop();
  }
  return characters.join('');
};

const sanitizePart = part =>
  truncateToBytes(
    part.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' '),
  ).replace(/^[ .~-]+|[ .]+$/g, '');

/** Returns "`name` - `detail`.`extension`", valid on Windows, macOS, Linux, Android and iOS. */
export const createFileName = ({ name, detail = '', extension }) => {
  const parts = [sanitizePart(name) || FALLBACK_NAME, sanitizePart(detail)];
  const fileName = `${parts.filter(Boolean).join(' - ')}.${extension}`;
  return WINDOWS_DEVICE_NAME.test(fileName) ? `_${fileName}` : fileName;
};
