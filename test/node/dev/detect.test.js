import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { expect } from 'expect';
import { getBounds } from '../../../src/domain/geometry/bounds.js';
import { getDistance } from '../../../src/domain/geometry/point.js';
import { drawPlanImage, encodePng } from '../../support/planImage.js';
import { createTwoRoomLevel } from '../../support/planImageLevels.js';

const SCRIPT_PATH = fileURLToPath(
  new URL('../../../dev/detect.js', import.meta.url),
);

const runScript = (...args) =>
  spawnSync(process.execPath, [SCRIPT_PATH, ...args], { encoding: 'utf8' });

describe('npm run detect', () => {
  const image = drawPlanImage(createTwoRoomLevel(), { metresPerPixel: 0.01 });
  let directory;
  let run;

  const writeCase = (name, imageBytes) => {
    const crop = [40, 25, image.width - 60, image.height - 50];
    mkdirSync(join(directory, name));
    writeFileSync(join(directory, name, 'plan.png'), imageBytes);
    writeFileSync(
      join(directory, name, 'truth.json'),
      JSON.stringify({ crop, metresPerPixel: image.metresPerPixel }),
    );
  };
  const readResult = () =>
    JSON.parse(readFileSync(join(directory, 'out', 'house.json'), 'utf8'));

  before(() => {
    directory = mkdtempSync(join(tmpdir(), 'lintel-detect-'));
    writeCase('damaged', 'not an image');
    writeCase('house', encodePng(image));
    run = runScript(directory, join(directory, 'out'));
  });
  after(() => rmSync(directory, { recursive: true }));

  test('writes the walls, openings and rooms of a case', () => {
    const { walls, openings, rooms } = readResult();

    expect([walls.length, openings.length, rooms.length]).toEqual([5, 4, 2]);
  });

  test('gives positions in pixels of the full image, whatever the crop and the downscaling', () => {
    const { minX, minY, maxX, maxY } = getBounds(
      readResult().walls.flatMap(({ x1, y1, x2, y2 }) => [
        [x1, y1],
        [x2, y2],
      ]),
    );

    expect(getDistance([minX, minY], image.toPixel([0, 0]))).toBeLessThan(2);
    expect(getDistance([maxX, maxY], image.toPixel([8, 5]))).toBeLessThan(2);
  });

  test('names a case that cannot be read, and exits with status 1', () => {
    expect(run).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('damaged: '),
    });
  });

  test('prints its usage without arguments', () => {
    expect(runScript()).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('Usage'),
    });
  });
});
