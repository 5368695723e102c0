import { test } from 'node:test';
import { expect } from 'expect';
import fc from 'fast-check';

import {
  getBuilding,
  getWallRegions,
} from '../../../../src/domain/building/index.js';
import { drawLevel } from '../../../../src/domain/drawing/index.js';
import {
  intersectRegions,
  removeNarrowParts,
  subtractRegions,
} from '../../../../src/domain/geometry/clipping.js';
import { add } from '../../../../src/domain/geometry/point.js';
import { getTotalArea } from '../../../../src/domain/geometry/region.js';
import { getAxisPoint } from '../../../../src/domain/geometry/segment.js';
import {
  addLevel,
  updateLevel,
} from '../../../../src/domain/plan/edits/levels.js';
import { updateRoom } from '../../../../src/domain/plan/edits/rooms.js';
import {
  splitWall,
  updateWall,
} from '../../../../src/domain/plan/edits/walls.js';
import { measureDimension } from '../../../../src/domain/plan/measures.js';
import { drawOverlay } from '../../../../src/domain/plan/overlay/drawOverlay.js';
import { TOOL_NAMES } from '../../../../src/domain/plan/tools/index.js';
import { validateProject } from '../../../../src/domain/project/validateProject.js';
import { createI18n } from '../../../../src/locales/createI18n.js';
import { createFormatter } from '../../../../src/utils/format.js';
import {
  FINGER,
  MOUSE,
  openEditor,
  openEditorWithRooms,
  TWO_ROOMS,
} from '../../../support/planEditor.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const RUN_OPTIONS = {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUN_COUNT ?? 40),
};
const DRAWING_OPTIONS = {
  t: createI18n('en').t,
  formatter: createFormatter({ language: 'en' }),
  textSize: 0.3,
  metresPerPixel: 0.03,
};

// A gap narrower than a room belongs to the footprint but to no room.
const MAX_GAP_WIDTH = 0.31;

const START_PROJECTS = {
  twoRooms: openEditorWithRooms(TWO_ROOMS).getProject(),
  bedroom2: createFinalizedTemplate('bedroom2'),
  villa: createFinalizedTemplate('villa'),
};

const pickItem = (items, { index }) => items[index % items.length];

const editItem = (listName, editLevel, getArgument) => (editor, step) => {
  const item = pickItem(editor.getLevel()[listName], step);
  return item && editor.edit(editLevel, item.id, getArgument(step));
};

const getPointOnWall = (editor, step) => {
  const wall = pickItem(editor.getLevel().walls, step);
  return wall ? getAxisPoint(wall, step.fraction * wall.length) : [0, 0];
};

const OPERATIONS = {
  dragFromWall: (editor, step) => {
    const point = getPointOnWall(editor, step);
    editor.dragWith(step.toolName, point, add(point, step.vector));
  },
  moveWall: (editor, step) =>
    OPERATIONS.dragFromWall(editor, { ...step, toolName: 'select' }),
  tapThrice: (editor, step) => {
    const point = getPointOnWall(editor, step);
    editor.tapWith(step.toolName, point, add(point, step.vector), [
      step.size,
      step.size,
    ]);
  },
  delete: (editor, step) => {
    editor.tapWith(
      'select',
      step.index % 2 ? getPointOnWall(editor, step) : [step.size, 2],
    );
    editor.actions.deleteSelection();
  },
  split: editItem('walls', splitWall, ({ size }) => size),
  setLength: editItem('walls', updateWall, ({ size }) => ({ length: size })),
  setThickness: editItem('walls', updateWall, ({ size }) => ({
    thickness: size / 8,
  })),
  makeOpen: editItem('walls', updateWall, () => ({ material: 'open' })),
  resizeRoom: editItem('rooms', updateRoom, ({ size, index }) => ({
    [index % 2 ? 'width' : 'depth']: size,
  })),
  retypeDimension: (editor, step) => {
    const level = editor.getLevel();
    const dimension = pickItem(
      drawLevel(level, DRAWING_OPTIONS).shapes.filter(
        ({ type }) => type === 'dimension',
      ),
      step,
    );
    const measure = dimension && measureDimension(level, dimension);
    return measure && editor.edit(measure.resize, step.size);
  },
  addLevel: (editor, step) => {
    editor.actions.runEdit(({ project, level }) =>
      addLevel(
        project,
        level.source,
        pickItem(['copy', 'outerWalls', 'empty'], step),
      ),
    );
    editor.actions.setLevel(editor.getProject().levels.at(-1).id);
  },
  setFloorHeight: (editor, { size }) =>
    editor.edit(updateLevel, { floorHeight: 2 + size }),
};

const createCentimetreArbitrary = (min, max) =>
  fc.integer({ min, max }).map(value => value / 100);
const shiftArbitrary = fc.oneof(
  fc.constant(0),
  createCentimetreArbitrary(-500, 500),
  createCentimetreArbitrary(-500, 500),
);

const sessionArbitrary = fc.record({
  projectName: fc.constantFrom(...Object.keys(START_PROJECTS)),
  device: fc.constantFrom(MOUSE, FINGER),
  steps: fc.array(
    fc.record({
      operationName: fc.constantFrom(
        'dragFromWall',
        'dragFromWall',
        'moveWall',
        ...Object.keys(OPERATIONS),
      ),
      toolName: fc.constantFrom('wall', 'room', ...TOOL_NAMES),
      index: fc.nat(1000),
      fraction: fc.constantFrom(0, 0.15, 0.5, 0.8, 1),
      vector: fc.tuple(shiftArbitrary, shiftArbitrary),
      size: createCentimetreArbitrary(40, 800),
    }),
    { maxLength: 14, size: 'max' },
  ),
});

/** Calls `checkStep(editor)` after every step of each random session, and `checkEnd(editor, project)` after the last. */
const assertSessions = ({ checkStep, checkEnd }) =>
  fc.assert(
    fc.property(sessionArbitrary, ({ projectName, device, steps }) => {
      const editor = openEditor(START_PROJECTS[projectName], device);
      const startProject = structuredClone(START_PROJECTS[projectName]);
      steps.forEach(step => {
        OPERATIONS[step.operationName](editor, step);
        checkStep?.(editor);
      });
      checkEnd?.(editor, startProject);
    }),
    RUN_OPTIONS,
  );

test('random edits give a plan that can be drawn, with no misfit opening', () => {
  assertSessions({
    checkStep: editor => {
      const context = editor.getContext();
      const { shapes } = drawLevel(context.level, DRAWING_OPTIONS);
      const overlay = drawOverlay({ ...context, overlay: {} }, DRAWING_OPTIONS);
      // JSON writes NaN and Infinity as null.
      expect(JSON.stringify([shapes, overlay.shapes])).not.toContain('null');
      expect(context.level.openings.filter(({ problem }) => problem)).toEqual(
        [],
      );
    },
  });
});

test('random edits give a valid document', () => {
  assertSessions({
    checkEnd: editor => {
      const document = JSON.parse(JSON.stringify(editor.getProject()));
      expect(validateProject(document)).toBe(document);
    },
  });
});

test('after random edits, rooms plus walls equal the footprint', () => {
  assertSessions({
    checkEnd: editor =>
      getBuilding(editor.getProject()).levels.forEach(level => {
        const { regions, area } = level.footprint;
        const walls = intersectRegions(getWallRegions(level), regions);
        const gaps = subtractRegions(regions, [
          ...walls,
          ...level.rooms.map(room => room.region),
        ]);
        expect(getTotalArea(removeNarrowParts(gaps, MAX_GAP_WIDTH))).toBe(0);
        expect(
          level.floorArea + getTotalArea(walls) + getTotalArea(gaps),
        ).toBeCloseTo(area, 1);
      }),
  });
});

test('undoing random edits restores the document', () => {
  assertSessions({
    checkEnd: (editor, startProject) => {
      while (editor.getUndoCount() > 0) {
        editor.actions.undo();
      }
      expect(editor.getProject()).toEqual(startProject);
    },
  });
});
