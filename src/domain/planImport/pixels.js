/** Operations on RGBA images, as `{ width, height, data }`. */

const CHANNEL_COUNT = 4;
const ALPHA_OFFSET = 3;
const WHITE = 255;
// JPEG rounding moves a flat colour by this much.
const BLANK_TOLERANCE = 2;

export const isBlank = ({ data }) =>
  data.every(
    (value, index) =>
      Math.abs(value - data[index % CHANNEL_COUNT]) <= BLANK_TOLERANCE,
  );

export const hasTransparency = ({ data }) =>
  data.some(
    (value, index) => index % CHANNEL_COUNT === ALPHA_OFFSET && value < WHITE,
  );

const BMP_HEADER_LENGTH = 54;
const BMP_INFO_LENGTH = 40;
const BMP_BYTES_PER_PIXEL = 3;

const getBmpRowLength = width =>
  Math.ceil((width * BMP_BYTES_PER_PIXEL) / 4) * 4;

/** Returns the header of an uncompressed 24-bit BMP file. */
export const encodeBmpHeader = ({ width, height }) => {
  const header = new Uint8Array(BMP_HEADER_LENGTH);
  const view = new DataView(header.buffer);
  header.set([0x42, 0x4d]);
  view.setUint32(2, BMP_HEADER_LENGTH + getBmpRowLength(width) * height, true);
  view.setUint32(10, BMP_HEADER_LENGTH, true);
  view.setUint32(14, BMP_INFO_LENGTH, true);
  view.setInt32(18, width, true);
  view.setInt32(22, height, true);
  view.setUint16(26, 1, true);
  view.setUint16(28, BMP_BYTES_PER_PIXEL * 8, true);
  return header;
};

/** Returns the image composited on white, as BMP rows: bottom row first, in BGR order. */
export const encodeBmpRows = ({ width, height, data }) => {
  const rowLength = getBmpRowLength(width);
  const rows = new Uint8Array(rowLength * height);
  let source = 0;
  for (let y = height - 1; y >= 0; y--) {
    let target = y * rowLength;
    for (let x = 0; x < width; x++) {
      const alpha = data[source + ALPHA_OFFSET];
      const opacity = alpha / WHITE;
      rows[target++] = WHITE - alpha + data[source + 2] * opacity;
      rows[target++] = WHITE - alpha + data[source + 1] * opacity;
      rows[target++] = WHITE - alpha + data[source] * opacity;
      source += CHANNEL_COUNT;
    }
  }
  return rows;
};
