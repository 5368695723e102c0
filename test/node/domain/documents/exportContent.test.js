import { test } from 'node:test';
import { expect } from 'expect';

import { getSelectedContent } from '../../../../src/domain/documents/exportContent.js';
import {
  createRoomProject,
  createWallProject,
} from '../../../support/documents/documentOptions.js';

test('a level whose only wall has no length is not drawn', () => {
  const project = createWallProject([
    [1, 1],
    [1, 1],
  ]);
  expect(getSelectedContent(project).levels).toEqual([]);
});

test('a materials export ignores the remembered choice of content', () => {
  const project = createRoomProject(5, 4, {
    exportSettings: { hasMaterials: false },
  });
  expect(getSelectedContent(project, { lot: null })).toEqual({
    levels: [],
    snapshots: [],
    hasEstimate: false,
    hasMaterials: true,
  });
});
