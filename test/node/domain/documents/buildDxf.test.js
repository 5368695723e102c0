import { test } from 'node:test';
import DxfParser from 'dxf-parser';
import { expect } from 'expect';

import { buildDxf } from '../../../../src/domain/documents/dxf/buildDxf.js';
import { getBounds } from '../../../../src/domain/geometry/bounds.js';
import { createOpening } from '../../../../src/domain/project/entities.js';
import {
  createDocumentOptions,
  createRoomProject,
  renameRooms,
} from '../../../support/documents/documentOptions.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const INSUNITS = { inches: 1, metres: 6 };

const room = createRoomProject(5.2, 4.2);

const exportDxf = project => {
  const bytes = buildDxf({
    ...createDocumentOptions(project),
    levelId: project.levels[0].id,
  });
  return new DxfParser().parseSync(new TextDecoder().decode(bytes));
};

const listEntities = (dxf, layer) =>
  dxf.entities.filter(entity => entity.layer === layer);

const getWallBounds = dxf =>
  getBounds(
    listEntities(dxf, 'A-WALL').flatMap(({ vertices }) =>
      vertices.map(({ x, y }) => [x, y]),
    ),
  );

test('a metric plan is in metres, with y running up', () => {
  const dxf = exportDxf(room);
  expect(dxf.header.$INSUNITS).toBe(INSUNITS.metres);
  expect(getWallBounds(dxf)).toEqual({
    minX: -0.1,
    maxX: 5.3,
    minY: -4.3,
    maxY: 0.1,
  });
});

test('an imperial plan is in inches', () => {
  const dxf = exportDxf({ ...room, unitSystem: 'imperial' });
  const { minX, maxX } = getWallBounds(dxf);
  expect(dxf.header.$INSUNITS).toBe(INSUNITS.inches);
  expect(maxX - minX).toBeCloseTo(212.598, 2);
});

test('dimensions are entities whose points give the true lengths', () => {
  const lengths = listEntities(exportDxf(room), 'A-ANNO-DIMS').map(
    ({ linearOrAngularPoint1: start, linearOrAngularPoint2: end }) =>
      Math.hypot(end.x - start.x, end.y - start.y).toFixed(3),
  );
  expect(new Set(lengths)).toEqual(
    new Set(['0.200', '4.000', '4.400', '5.000', '5.400']),
  );
});

test('a dimension has a block from which viewers paint it', () => {
  const dxf = exportDxf(room);
  const { block } = listEntities(dxf, 'A-ANNO-DIMS').find(
    dimension => dimension.actualMeasurement === 5.4,
  );
  expect(dxf.blocks[block].entities.map(entity => entity.text)).toContain(
    '5.40',
  );
});

test('a door swings into the same room as on the plan', () => {
  const [level] = room.levels;
  const door = createOpening({
    wallId: level.walls[0].id,
    type: 'door',
    offset: 1,
  });
  const dxf = exportDxf({ ...room, levels: [{ ...level, openings: [door] }] });
  expect(dxf.entities.find(entity => entity.type === 'ARC')).toMatchObject({
    center: { x: 1, y: -0.1 },
    radius: 0.9,
    startAngle: 1.5 * Math.PI,
    endAngle: 0,
  });
});

test('each kind of element is on its own declared layer', () => {
  const dxf = exportDxf(createFinalizedTemplate('villa'));
  const usedLayers = [...new Set(dxf.entities.map(entity => entity.layer))];
  expect(usedLayers).toEqual(
    expect.arrayContaining([
      'A-WALL',
      'A-DOOR',
      'A-GLAZ',
      'A-FLOR-STRS',
      'A-AREA',
    ]),
  );
  expect(Object.keys(dxf.tables.layer.layers)).toEqual(
    expect.arrayContaining(usedLayers),
  );
});

for (const [name, expectedText] of [
  ['Кухня é', 'Кухня é'],
  ['Den\n0\nEOF', 'Den 0 EOF'],
  ['%%d ^J \\U+0041', '%%%%%%d ^ J \\U+005CU+0041'],
]) {
  test(`the room name ${JSON.stringify(name)} stays text`, () => {
    const [label] = listEntities(
      exportDxf(renameRooms(room, name)),
      'A-AREA-IDEN',
    );
    expect(label.text).toBe(expectedText);
  });
}
