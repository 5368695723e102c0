import { test } from 'node:test';
import { expect } from 'expect';

import { drawingStyles } from '../../../../src/constants/drawingTheme.js';
import {
  findRoomAt,
  getBuilding,
} from '../../../../src/domain/building/index.js';
import {
  drawLevel,
  flattenShapes,
  getOpeningSchedule,
  getPathData,
} from '../../../../src/domain/drawing/index.js';
import {
  getArcPoint,
  getLabelOutline,
} from '../../../../src/domain/drawing/shapes.js';
import { getLevelFurniture } from '../../../../src/domain/furniture/index.js';
import {
  doBoundsOverlap,
  getBounds,
} from '../../../../src/domain/geometry/bounds.js';
import { sumBy } from '../../../../src/domain/geometry/collections.js';
import {
  createOpening,
  createRoom,
} from '../../../../src/domain/project/entities.js';
import { TEMPLATES } from '../../../../src/domain/templates/index.js';
import { createI18n } from '../../../../src/locales/createI18n.js';
import { createFormatter } from '../../../../src/utils/format.js';
import {
  buildSingleLevel,
  createRectangle,
  createWallLoop,
  parsePolygon,
  rotatePolygon,
} from '../../../support/plans.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const createOptions = (language, unitSystem, textSize) => ({
  t: createI18n(language).t,
  formatter: createFormatter({ language, unitSystem }),
  textSize,
});
const OPTIONS = createOptions('en', 'metric', 0.25);
const CENTRE_LINES = createRectangle(-0.1, -0.1, 5.1, 4.1);

const drawShapes = (fields, options) =>
  drawLevel(buildSingleLevel(fields), { ...OPTIONS, ...options }).shapes;

const listTexts = (shapes, ...styles) =>
  shapes.filter(({ style }) => styles.includes(style)).map(({ text }) => text);

const drawRoomWithOpening = (fields, options) => {
  const walls = createWallLoop(CENTRE_LINES);
  return drawShapes(
    {
      walls,
      openings: [
        createOpening({ wallId: walls[0].id, offset: 1.1, ...fields }),
      ],
    },
    options,
  );
};

test('an empty level has no shapes and no bounds', () => {
  expect(drawLevel(buildSingleLevel({}), OPTIONS)).toEqual({
    bounds: null,
    shapes: [],
  });
});

test('a room is labelled with its name, inside size and area', () => {
  expect(
    listTexts(
      drawShapes({ walls: createWallLoop(CENTRE_LINES) }),
      'roomName',
      'roomDetail',
    ),
  ).toEqual(['Room', '5.00 × 4.00', '20.00 m²']);
});

test('a name too long for its room is shortened', () => {
  const rooms = [createRoom({ polygon: CENTRE_LINES, name: 'W'.repeat(80) })];
  expect(
    listTexts(
      drawShapes({ walls: createWallLoop(CENTRE_LINES), rooms }),
      'roomName',
    ),
  ).toEqual([`${'W'.repeat(24)}…`]);
});

for (const degrees of [0, 17, 45, 110]) {
  test(`a room turned by ${degrees}° shows its own inside and overall sizes`, () => {
    const shapes = drawShapes({
      walls: createWallLoop(rotatePolygon(CENTRE_LINES, degrees)),
    });
    expect(new Set(listTexts(shapes, 'dimension'))).toEqual(
      new Set(['0.20', '4.00', '4.40', '5.00', '5.40']),
    );
  });
}

test('a slanted facade gets a dimension of its own', () => {
  const walls = createWallLoop(parsePolygon('0,0 8,0 8,3 4,6 0,6'), {
    material: 'open',
  });
  expect(listTexts(drawShapes({ walls }), 'dimension')).toContain('5.00');
});

test('the chain of openings locates a window from the outside corners', () => {
  const shapes = drawRoomWithOpening(
    { type: 'window' },
    { hasOpeningDimensions: true },
  );
  expect(listTexts(shapes, 'dimension').slice(0, 3)).toEqual([
    '3.00',
    '1.20',
    '1.20',
  ]);
});

test('a door behind a veranda is in the chain of openings', () => {
  const [level] = getBuilding(createFinalizedTemplate('bedroom3')).levels;
  const door = level.rooms
    .find(room => room.isOutdoor)
    .openings.find(({ type }) => type === 'door');
  const { shapes } = drawLevel(level, {
    ...OPTIONS,
    hasOpeningDimensions: true,
  });
  expect(shapes).toContainEqual(
    expect.objectContaining({
      start: [expect.closeTo(door.start[0]), expect.any(Number)],
      length: expect.closeTo(door.width),
    }),
  );
});

test('a door swings from its hinge through a quarter circle', () => {
  const arc = drawRoomWithOpening({ type: 'door' }).find(
    ({ type }) => type === 'arc',
  );
  const points = [
    arc.center,
    getArcPoint(arc, arc.startDeg),
    getArcPoint(arc, arc.endDeg),
  ];
  expect(points.flat()).toEqual(
    [1, 0, 1.9, 0, 1, 0.9].map(value => expect.closeTo(value)),
  );
});

test('a wide door has two leaves', () => {
  const arcs = drawRoomWithOpening({ type: 'door', width: 1.6 }).filter(
    ({ type }) => type === 'arc',
  );
  expect(arcs.map(arc => arc.radius)).toEqual([0.8, 0.8]);
});

test('an opening that does not fit is drawn as invalid', () => {
  const styles = drawRoomWithOpening({ type: 'window', width: 6 }).map(
    shape => shape.style,
  );
  expect(styles).toContain('invalidArea');
  expect(styles).not.toContain('windowFrame');
});

test('path data is scaled', () => {
  expect(
    getPathData({ type: 'line', points: parsePolygon('0,0.5 2,1') }, 10),
  ).toBe('M0 5L20 10');
});

test('the schedule counts every door and window once, entrance first', () => {
  const building = getBuilding(createFinalizedTemplate('villa'));
  const { rows } = getOpeningSchedule(building, OPTIONS.t);
  const openings = building.levels.flatMap(level => level.openings);
  expect(sumBy(rows, row => row.count)).toBe(
    openings.filter(({ type }) => type !== 'passage').length,
  );
  expect(rows[0]).toMatchObject({ mark: 'D1', isExternal: true });
});

for (const { id } of TEMPLATES) {
  const project = createFinalizedTemplate(id);
  const building = getBuilding(project);
  const sheets = building.levels.flatMap(level =>
    [
      {
        ...OPTIONS,
        ...getOpeningSchedule(building, OPTIONS.t),
        hasOpeningDimensions: true,
        furniture: getLevelFurniture(project, level),
      },
      createOptions('fr', 'imperial', 0.5),
    ].map(options => ({
      level,
      shapes: flattenShapes(drawLevel(level, options).shapes),
    })),
  );

  test(`${id}: no two labels overlap`, () => {
    sheets.forEach(({ shapes }) => {
      const labels = shapes
        .filter(({ type }) => type === 'label')
        .map(label => ({
          text: label.text,
          bounds: getBounds(getLabelOutline(label)),
        }));
      const collisions = labels.filter(label =>
        labels.some(
          other =>
            other !== label && doBoundsOverlap(label.bounds, other.bounds),
        ),
      );
      expect(collisions).toEqual([]);
    });
  });

  test(`${id}: every room label is inside its room`, () => {
    sheets.forEach(({ level, shapes }) => {
      const isOverflowing = label =>
        getLabelOutline(label).some(
          corner =>
            findRoomAt(level, corner) !== findRoomAt(level, label.point),
        );
      expect(
        shapes
          .filter(({ style }) => style.startsWith('room'))
          .filter(isOverflowing),
      ).toEqual([]);
    });
  });

  test(`${id}: every shape has a style in the theme`, () => {
    expect(
      sheets
        .flatMap(({ shapes }) => shapes)
        .filter(({ style }) => !drawingStyles[style]),
    ).toEqual([]);
  });
}
