/** A two-room house, and import jobs and files that show it. */
import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import { getBaseScale } from '../../src/components/Plan/Canvas/viewportMath.js';
import { PLAN_SCALE_RANGE } from '../../src/constants/drawingTheme.js';
import { IMAGE_SCALE_RANGE } from '../../src/constants/importTheme.js';
import { scale } from '../../src/domain/geometry/point.js';
import { completeDetection } from '../../src/domain/planImport/draft.js';
import { createJob, startDetection } from '../../src/domain/planImport/job.js';
import {
  createLevel,
  createOpening,
} from '../../src/domain/project/entities.js';
import { drawPlanImage, encodeJpeg } from './planImage.js';
import { createRectangle, createWallBetween, createWallLoop } from './plans.js';

export const MEDIA_ID = 'a'.repeat(64);

/** 6.5 x 4 m between wall centre lines, so 6.7 x 4.2 m overall. */
export const createHouseLevel = () => {
  const walls = [
    ...createWallLoop(createRectangle(0, 0, 6.5, 4)),
    createWallBetween([3.8, 0], [3.8, 4]),
  ];
  const openings = [
    createOpening({ wallId: walls[0].id, type: 'window', offset: 1.2 }),
    createOpening({ wallId: walls[1].id, type: 'window', offset: 1.4 }),
    createOpening({ wallId: walls[2].id, type: 'door', offset: 4.6 }),
    createOpening({ wallId: walls[4].id, type: 'door', offset: 0.6 }),
  ];
  return createLevel({ walls, openings });
};

export const drawHouseImage = options =>
  drawPlanImage(createHouseLevel(), { metresPerPixel: 0.01, ...options });

/** Converts an image pixel for the steps of planActions.js, which assume the plan canvas's base scale. */
export const toCanvasPoint = pixel =>
  scale(
    pixel,
    getBaseScale(IMAGE_SCALE_RANGE) / getBaseScale(PLAN_SCALE_RANGE),
  );

/** A job on a 1000 x 800 px image, at 100 px to the metre. */
export const createScaledJob = (project, fields) => ({
  ...createJob(project.id, { mediaId: MEDIA_ID, width: 1000, height: 800 }),
  state: 'scaled',
  step: 'scale',
  scalePoints: [
    [100, 100],
    [340, 420],
  ],
  knownLength: 4,
  ...fields,
});

/** A job whose detection has returned the walls and openings of `plan`. */
export const createDetectedJob = (project, plan = createHouseLevel()) =>
  completeDetection(startDetection(createScaledJob(project)), project, {
    skewDeg: 0,
    mediaId: MEDIA_ID,
    ...plan,
  });

/** Returns an RGBA image turned a quarter clockwise. */
export const turnImage = ({ width, height, data }) => {
  const source = new Uint32Array(new Uint8Array(data).buffer);
  const target = new Uint32Array(source.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      target[x * height + height - 1 - y] = source[y * width + x];
    }
  }
  return { width: height, height: width, data: new Uint8Array(target.buffer) };
};

/** Returns a black-on-white image as black ink on a transparent background. */
export const removePaper = image => ({
  ...image,
  data: image.data.map((_, index) =>
    index % 4 === 3 ? 255 - image.data[index - 1] : 0,
  ),
});

/** Resolves to the bytes of a PDF. Each of `pages` is `{ image?, rotation? }`. */
export const createPdf = async (pages, encryption) => {
  const pdf = await PDFDocument.create();
  for (const { image, rotation = 0 } of pages) {
    const page = pdf.addPage(image && [image.width, image.height]);
    if (image) {
      page.drawImage(await pdf.embedJpg(new Uint8Array(encodeJpeg(image))));
    }
    page.setRotation(degrees(rotation));
  }
  if (encryption) {
    pdf.encrypt(encryption);
  }
  return pdf.save();
};
