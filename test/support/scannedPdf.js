/** PDFs as office scanners make them. The fixtures are `drawHouseImage()`, converted by ImageMagick. */
import { readFileSync } from 'node:fs';
import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
} from '@cantoo/pdf-lib';

export const SCAN_SIZE = { width: 930, height: 680 };

const { width, height } = SCAN_SIZE;

const readFixture = name =>
  readFileSync(new URL(`../fixtures/scans/${name}`, import.meta.url));

const encodeUint32s = (...values) =>
  Buffer.from(new Uint32Array(values).buffer).swap32();

const JBIG2_PAGE_INFORMATION = 48;
const JBIG2_GENERIC_REGION = 38;

/** Both segment types start with a size and a zero position or resolution. */
const createJbig2Segment = (number, type, ...parts) => {
  const body = Buffer.concat([encodeUint32s(width, height, 0, 0), ...parts]);
  return Buffer.concat([
    encodeUint32s(number),
    Buffer.of(type, 0, 1),
    encodeUint32s(body.length),
    body,
  ]);
};

/** A JBIG2 region with the MMR flag holds CCITT Group 4 data. */
const wrapInJbig2 = group4Bytes =>
  Buffer.concat([
    createJbig2Segment(0, JBIG2_PAGE_INFORMATION, Buffer.alloc(3)),
    createJbig2Segment(1, JBIG2_GENERIC_REGION, Buffer.of(0, 1), group4Bytes),
  ]);

const SCANS_BY_FILTER = {
  CCITTFaxDecode: {
    bytes: readFixture('house.g4'),
    BitsPerComponent: 1,
    DecodeParms: { K: -1, Columns: width, Rows: height },
  },
  JBIG2Decode: {
    bytes: wrapInJbig2(readFixture('house.g4')),
    BitsPerComponent: 1,
  },
  JPXDecode: { bytes: readFixture('house.jp2'), BitsPerComponent: 8 },
};

export const SCAN_FILTERS = Object.keys(SCANS_BY_FILTER);

export const createScannedPdf = async filter => {
  const { bytes, ...entries } = SCANS_BY_FILTER[filter];
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([width, height]);
  const stream = pdf.context.stream(bytes, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: 'DeviceGray',
    Filter: filter,
    ...entries,
  });
  page.pushOperators(
    concatTransformationMatrix(width, 0, 0, height, 0, 0),
    drawObject(page.node.newXObject('Scan', pdf.context.register(stream))),
  );
  return pdf.save();
};
