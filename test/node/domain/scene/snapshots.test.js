import { test } from 'node:test';
import { expect } from 'expect';

import { setRoof } from '../../../../src/domain/building/roof/setRoof.js';
import { calibratePrices } from '../../../../src/domain/estimate/index.js';
import { copyProject } from '../../../../src/domain/project/copyProject.js';
import {
  addSnapshot,
  getSnapshotFrame,
  isSnapshotOutdated,
  MAX_SNAPSHOT_COUNT,
} from '../../../../src/domain/scene/snapshots.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const house = addSnapshot(createFinalizedTemplate('studio'), {});

const hasOutdatedSnapshot = project =>
  isSnapshotOutdated(project, project.snapshots[0]);

test('another roof outdates a snapshot', () => {
  expect(hasOutdatedSnapshot(setRoof(house, { type: 'flat' }))).toBe(true);
});

test('other prices do not outdate a snapshot', () => {
  expect(
    hasOutdatedSnapshot(calibratePrices(house, 'cement', { price: 12 })),
  ).toBe(false);
});

test('a snapshot is current in a copy of its project', () => {
  expect(
    hasOutdatedSnapshot(copyProject(house, { id: 'copy', suffix: ' (copy)' })),
  ).toBe(false);
});

test('a snapshot is the landscape middle of a portrait screen', () => {
  expect(getSnapshotFrame({ width: 390, height: 844 })).toEqual({
    x: 0,
    y: 292,
    width: 390,
    height: 260,
  });
});

test('a snapshot past the limit is refused', () => {
  const project = { snapshots: Array(MAX_SNAPSHOT_COUNT).fill({}) };
  expect(addSnapshot(project, {}).messageKey).toBe('viewer:snapshots.tooMany');
});
