/** Paints a laid-out page with pdf-lib. A painter's origin is in PDF space, where y runs up. */
import {
  beginText,
  clip,
  colorString,
  endPath,
  endText,
  PDFHexString,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingColor,
  setFontAndSize,
  setTextMatrix,
  showText,
} from '@cantoo/pdf-lib';

import { CAP_HEIGHT } from '../../drawing/index.js';
import { rotatePoint } from '../../geometry/point.js';
import { ALIGN_FRACTIONS } from '../layout/text.js';
import { cacheByKey } from '../cacheByKey.js';

const roundNumber = value => Math.round(value * 1000) / 1000;

const parseColor = cacheByKey(color => color && colorString(color).rgb);

const paintPath = ({ pdfPage }, { data, paint, scale }, [x, y]) =>
  pdfPage.drawSvgPath(data, {
    x: roundNumber(x),
    y: roundNumber(y),
    scale,
    color: parseColor(paint.fill),
    borderColor: parseColor(paint.stroke),
    borderWidth: paint.strokeWidth,
    borderDashArray: paint.dash,
  });

const paintText = ({ pdfPage, fonts, getFontKey }, item, [x, y]) => {
  const { style, angle } = item;
  const text = fonts.toPrintable(item.text);
  const face = fonts.getFace(style);
  const startX = -face.measureText(text) * ALIGN_FRACTIONS[item.align];
  const [cosine, sine] = rotatePoint([1, 0], angle);
  const showRun = run => {
    const [dx, dy] = rotatePoint(
      [(startX + run.x) * style.size, (CAP_HEIGHT / 2 - run.rise) * style.size],
      angle,
    );
    const matrix = [
      cosine,
      -sine,
      sine,
      cosine,
      x + item.x + dx,
      y - item.y - dy,
    ];
    return [
      setTextMatrix(...matrix.map(roundNumber)),
      showText(PDFHexString.of(run.codes)),
    ];
  };
  pdfPage.pushOperators(
    beginText(),
    setFillingColor(parseColor(style.color)),
    setFontAndSize(getFontKey(face.font), roundNumber(style.size)),
    ...face.encodeRuns(text).flatMap(showRun),
    endText(),
  );
};

const paintImage = (
  { pdfPage, pdfImages },
  { mediaId, width, height },
  [x, y],
) => {
  const image = pdfImages.get(mediaId);
  const size = image.scale(
    Math.max(width / image.width, height / image.height),
  );
  pdfPage.pushOperators(
    pushGraphicsState(),
    rectangle(x, y - height, width, height),
    clip(),
    endPath(),
  );
  pdfPage.drawImage(image, {
    x: x + (width - size.width) / 2,
    y: y - (height + size.height) / 2,
    ...size,
  });
  pdfPage.pushOperators(popGraphicsState());
};

const paintItems = (target, items, origin) =>
  items.forEach(item => PAINTERS[item.type](target, item, origin));

const paintGroup = (target, group, [x, y]) =>
  paintItems(target, group.items, [x + group.x, y - group.y]);

const PAINTERS = {
  group: paintGroup,
  image: paintImage,
  path: paintPath,
  text: paintText,
};

export const paintPage = ({ pdfDocument, fonts, pdfImages }, page) => {
  const pdfPage = pdfDocument.addPage([page.width, page.height]);
  const getFontKey = cacheByKey(font =>
    pdfPage.node.newFontDictionary('F', font.ref),
  );
  paintItems({ pdfPage, fonts, pdfImages, getFontKey }, page.items, [
    0,
    page.height,
  ]);
};
