import { test } from 'node:test';
import { expect } from 'expect';

import { getBounds } from '../../../../src/domain/geometry/bounds.js';
import { createOpening } from '../../../../src/domain/project/entities.js';
import {
  createRoomProject,
  createWallProject,
} from '../../../support/documents/documentOptions.js';
import { exportPdf, PLANS_ONLY } from '../../../support/documents/exportPdf.js';
import { findPixels } from '../../../support/documents/readPdf.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const PIXELS_PER_MM = 5;

const exportSheets = (project, settings) =>
  exportPdf(project, { settings: { ...PLANS_ONLY, ...settings } });

/** Returns the size in millimetres of the walls: the only dark areas that hold a 1.6 mm square. */
const measureWalls = async ({ bytes }) => {
  const points = await findPixels(bytes, {
    pixelsPerMm: PIXELS_PER_MM,
    isMatch: color => Math.max(...color) < 70,
  });
  const getKey = (x, y) => `${x.toFixed(1)},${y.toFixed(1)}`;
  const keys = new Set(points.map(point => getKey(...point)));
  const offsets = [0, 0.2, 0.4, 0.6, 0.8, 1, 1.2, 1.4];
  const { minX, minY, maxX, maxY } = getBounds(
    points.filter(([x, y]) =>
      offsets.every(dx =>
        offsets.every(dy => keys.has(getKey(x + dx, y + dy))),
      ),
    ),
  );
  const squareSize = offsets.length / PIXELS_PER_MM;
  return [maxX - minX, maxY - minY].map(size => Math.round(size + squareSize));
};

test('a 10 m wall at 1:50 is 200 mm on the page', async () => {
  const pdf = await exportSheets(
    createWallProject([
      [0, 0],
      [10, 0],
    ]),
  );
  expect(pdf.text).toContain('Scale 1:50 on A4');
  expect(await measureWalls(pdf)).toEqual([200, 4]);
});

test('a 30 x 20 m plan on A3 uses 1:100 and says so', async () => {
  const pdf = await exportSheets(createRoomProject(29.8, 19.8), {
    paperSize: 'A3',
  });
  expect(pdf.pages[0]).toMatchObject({ widthMm: 420, heightMm: 297 });
  expect(pdf.text).toContain('Scale 1:100 on A3');
  expect(await measureWalls(pdf)).toEqual([300, 200]);
});

test('a schedule moves to the next page rather than push a plan below 1:100', async () => {
  const project = createRoomProject(30.2, 20.2);
  const [level] = project.levels;
  const openings = level.walls.map((wall, index) =>
    createOpening({
      wallId: wall.id,
      type: 'window',
      offset: 2,
      width: 1 + index,
    }),
  );
  const { pages } = await exportSheets(
    { ...project, levels: [{ ...level, openings }] },
    { paperSize: 'A3' },
  );
  expect(pages[0].text).toContain('Scale 1:100 on A3');
  expect(pages[1].text).toContain('W1 Window 4.00 × 1.20 0.90 1');
});

test('the scale bar agrees with the scale', async () => {
  const [{ textRuns }] = (
    await exportSheets(
      createWallProject([
        [0, 0],
        [10, 0],
      ]),
    )
  ).pages;
  const getCenter = text => {
    const { left, right } = textRuns.find(run => run.text === text);
    return (left + right) / 2;
  };
  expect(getCenter('2 m') - getCenter('1')).toBeCloseTo(20, 1);
});

test('an imperial plan uses an architect’s scale', async () => {
  const pdf = await exportSheets(
    createWallProject(
      [
        [0, 0],
        [9.6, 0],
      ],
      { unitSystem: 'imperial' },
    ),
  );
  expect(pdf.text).toContain(`Scale 1/4" = 1' (1:48)`);
  expect(await measureWalls(pdf)).toEqual([200, 4]);
});

test('the widest plan that a document can hold is scaled to fit', async () => {
  const pdf = await exportSheets(
    createWallProject([
      [-9000, -9000],
      [9000, 9000],
    ]),
  );
  expect(pdf.text).toContain('Scale 1:100000 on A4');
});

test('a sheet gives a room’s inside size and area, and the outside dimensions', async () => {
  const [{ textRuns }] = (await exportSheets(createRoomProject(5.2, 4.2)))
    .pages;
  expect(textRuns.map(run => run.text)).toEqual(
    expect.arrayContaining(['5.00 × 4.00', '20.00 m²', '5.40', '4.40']),
  );
});

test('the schedule counts each mark as often as the plan shows it', async () => {
  const [{ text, textRuns }] = (
    await exportSheets(createFinalizedTemplate('villa'), { paperSize: 'A3' })
  ).pages;
  const rows = [
    ...text.matchAll(/([DW]\d) (?:\w+ door|Window) \S+ × \S+ \S+ (\d+)/g),
  ];
  const countOnPlan = mark =>
    textRuns.filter(run => run.text === mark).length - 1;
  expect(rows.length).toBeGreaterThan(4);
  expect(rows.map(([, mark]) => countOnPlan(mark))).toEqual(
    rows.map(([, , count]) => Number(count)),
  );
});

test('each chosen level has its own sheet', async () => {
  const project = createFinalizedTemplate('apartmentBlock');
  const { text } = await exportSheets(project, {
    excludedLevelIds: [project.levels[1].id],
  });
  expect(text.match(/(?<=Floor plan ).*?(?= Sheet)/g)).toEqual([
    'Ground floor',
    'Floor 2',
  ]);
});
