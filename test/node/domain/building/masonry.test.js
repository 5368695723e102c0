import { test } from 'node:test';
import { expect } from 'expect';

import {
  getBuilding,
  getMasonry,
} from '../../../../src/domain/building/index.js';
import { createLevel } from '../../../../src/domain/project/entities.js';
import { createWallBetween } from '../../../support/plans.js';

const measureCrossingWalls = (firstId, secondId) => {
  const walls = [
    { ...createWallBetween([0, 2], [4, 2]), id: firstId },
    { ...createWallBetween([2, 0], [2, 4]), id: secondId },
  ];
  const [level] = getBuilding({ levels: [createLevel({ walls })] }).levels;
  return getMasonry(level).map(({ netLength }) => netLength);
};

test('which of two crossing walls owns their junction does not depend on their ids', () => {
  expect(measureCrossingWalls('a', 'b')).toEqual(
    measureCrossingWalls('b', 'a'),
  );
});
