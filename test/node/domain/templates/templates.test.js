import { describe, test } from 'node:test';

import { expect } from 'expect';

import {
  findRoomAt,
  getBuilding,
  reconcileRooms,
} from '../../../../src/domain/building/index.js';
import { unionRegions } from '../../../../src/domain/geometry/clipping.js';
import { addScaled } from '../../../../src/domain/geometry/point.js';
import {
  createRegion,
  getTotalArea,
} from '../../../../src/domain/geometry/region.js';
import { checkPlan } from '../../../../src/domain/plan/checks/index.js';
import { TEMPLATES } from '../../../../src/domain/templates/index.js';
import en from '../../../../src/locales/en/templates.js';
import fr from '../../../../src/locales/fr/templates.js';
import { createTemplateProject } from '../../../support/plans.js';

const BEDROOM_COUNTS = {
  studio: 1,
  bedroom2: 2,
  bedroom3: 3,
  bedroom4: 4,
  bedroom5: 5,
  bedroom6: 6,
  villa: 5,
  duplex: 4,
  apartmentBlock: 12,
};

const getSwingRegion = ({
  start,
  end,
  normal,
  width,
  thickness,
  swingSide,
}) => {
  const reach = swingSide * (width + thickness / 2);
  return createRegion([
    start,
    end,
    addScaled(end, normal, reach),
    addScaled(start, normal, reach),
  ]);
};

test('the nine templates are in picker order', () => {
  expect(TEMPLATES.map(({ id }) => id)).toEqual(Object.keys(BEDROOM_COUNTS));
});

for (const { id } of TEMPLATES) {
  describe(id, () => {
    const project = createTemplateProject(id);
    const { levels } = getBuilding(project);
    const rooms = levels.flatMap(level => level.rooms);

    test('passes every plan check', () => {
      expect(checkPlan(project)).toEqual([]);
    });

    test('has its number of bedrooms', () => {
      expect(rooms.filter(room => room.type === 'bedroom')).toHaveLength(
        BEDROOM_COUNTS[id],
      );
    });

    test('has reconciled rooms', () => {
      expect(reconcileRooms(null, project)).toBe(project);
    });

    test('has a window in every habitable room and bathroom', () => {
      const windowlessRooms = rooms.filter(
        room =>
          !room.openings.some(
            ({ type, isExternal }) => type === 'window' && isExternal,
          ),
      );
      expect(['corridor', 'other']).toEqual(
        expect.arrayContaining(windowlessRooms.map(room => room.type)),
      );
    });

    test('has door swings clear of each other and of the stairs', () => {
      for (const { openings, stairs, stairVoids } of levels) {
        const regions = [
          ...openings.filter(({ type }) => type === 'door').map(getSwingRegion),
          ...unionRegions(
            [...stairs.map(stair => stair.outline), ...stairVoids].map(
              outline => createRegion(outline),
            ),
          ),
        ];
        expect(getTotalArea(unionRegions(regions))).toBeCloseTo(
          getTotalArea(regions),
        );
      }
    });

    test('has its texts in each language', () => {
      const nameKeys = rooms.map(room => room.nameKey).filter(Boolean);
      for (const texts of [en, fr]) {
        expect(Object.keys(texts[id])).toEqual(['name', 'description']);
        expect(Object.keys(texts.roomNames)).toEqual(
          expect.arrayContaining(nameKeys),
        );
      }
    });
  });
}

for (const id of ['villa', 'duplex', 'apartmentBlock']) {
  test(`every stair of ${id} starts and lands in a hall`, () => {
    const { levels } = getBuilding(createTemplateProject(id));
    const endRooms = levels.flatMap(level =>
      level.stairs.flatMap(stair => [
        findRoomAt(level, stair.footPoint),
        findRoomAt(levels[level.index + 1], stair.landingPoint),
      ]),
    );
    expect(new Set(endRooms.map(room => room.type))).toEqual(
      new Set(['corridor']),
    );
  });
}
