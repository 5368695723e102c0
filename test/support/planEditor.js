/** Drives the plan editor's store with no screen, over the real undo history. Points are in metres. */
import {
  getWallDistance,
  findRoomAt,
} from '../../src/domain/building/index.js';
import { maxBy } from '../../src/domain/geometry/collections.js';
import { interpolate } from '../../src/domain/geometry/point.js';
import { getEditorContext } from '../../src/domain/plan/editorContext.js';
import { createLevelEdit } from '../../src/domain/plan/edits/document.js';
import { createProjectRepository } from '../../src/services/storage/projectRepository.js';
import { createOpenProjectStore } from '../../src/stores/openProjectStore.js';
import { createPlanEditorStore } from '../../src/stores/planEditorStore.js';
import { installAnimationFrames } from './animationFrames.js';
import { createMemoryServices } from './memoryServices.js';
import { createFinalizedProject } from './storedProjects.js';

installAnimationFrames();

export const MOUSE = { metresPerPixel: 0.01, isTouch: false };
export const FINGER = { metresPerPixel: 1 / 30, isTouch: true };

export const RIGHT = [1, 0];
export const DOWN = [0, 1];
export const LEFT = [-1, 0];
export const UP = [0, -1];

export const roundToMillimetre = value => Math.round(value * 1000) / 1000 + 0;

export const openEditor = (
  project = createFinalizedProject(),
  device = MOUSE,
) => {
  const projectStore = createOpenProjectStore({
    projectRepository: createProjectRepository(createMemoryServices()),
  });
  projectStore.setState({ projectId: project.id, project, status: 'ready' });
  const refusalKeys = [];
  const getProject = () => projectStore.getState().project;
  const { applyEdit, undo, redo, flushSaves } = projectStore.getState();
  const withFlush = action => () => {
    action();
    flushSaves();
  };
  const store = createPlanEditorStore({
    applyEdit,
    undo: withFlush(undo),
    redo: withFlush(redo),
    getProject,
  });
  store.subscribe(({ refusal }, previous) => {
    if (refusal && refusal !== previous.refusal) {
      refusalKeys.push(refusal.messageKey);
    }
  });
  const actions = store.getState();
  projectStore.subscribe((_, previous) =>
    actions.showChangedLevel(previous.project),
  );
  const getContext = () => getEditorContext(getProject(), store.getState());
  const getLevel = () => getContext().level;

  const press = point => actions.pressPointer({ ...device, point });
  const move = point => actions.dragPointer({ ...device, point });
  const release = point => actions.releasePointer({ ...device, point });
  const tap = (...points) =>
    points.forEach(point => {
      press(point);
      release(point);
    });
  const drag = (from, to, stepCount = 1) => {
    press(from);
    for (let step = 1; step <= stepCount; step++) {
      move(interpolate(from, to, step / stepCount));
    }
    release(to);
  };

  return {
    actions,
    refusalKeys,
    getState: store.getState,
    getProject,
    getContext,
    getLevel,
    getUndoCount: () => projectStore.getState().undoStack.length,
    getAreas: () =>
      getLevel()
        .rooms.map(room => roundToMillimetre(room.area))
        .sort((a, b) => a - b),
    getOutsideSize: () => {
      const { minX, minY, maxX, maxY } = getLevel().bounds;
      return [maxX - minX, maxY - minY].map(roundToMillimetre);
    },
    findRoom: point => findRoomAt(getLevel(), point),
    findWall: point =>
      maxBy(getLevel().walls, wall => -getWallDistance(point, wall)),
    press,
    move,
    release,
    tap,
    drag,
    tapWith: (toolName, ...points) => {
      actions.setTool(toolName);
      tap(...points);
    },
    dragWith: (toolName, from, to) => {
      actions.setTool(toolName);
      drag(from, to);
    },
    typeWall: (length, direction) =>
      actions.submitToTool({ length, direction }),
    /** Applies `editLevel(documentLevel, ...args)` as a panel would. */
    edit: (editLevel, ...args) =>
      actions.runEdit(createLevelEdit(level => editLevel(level, ...args))),
  };
};

/** Opens an editor on rooms drawn between the inside corners `[minX, minY, maxX, maxY]`, with the Select tool. */
export const openEditorWithRooms = (
  rectangles = [[0, 0, 5, 4]],
  device = MOUSE,
) => {
  const draftEditor = openEditor();
  rectangles.forEach(([minX, minY, maxX, maxY]) =>
    draftEditor.dragWith('room', [minX, minY], [maxX, maxY]),
  );
  return openEditor(draftEditor.getProject(), device);
};

/** A 5 x 4 m room, and a 3 x 4 m room to its right. */
export const TWO_ROOMS = [
  [0, 0, 5, 4],
  [5.2, 0, 8.2, 4],
];
