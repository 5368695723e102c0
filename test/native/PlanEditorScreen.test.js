// The editor loads together with the 3D viewer.
import '../support/native/phoneGraphicsModules.js';

import { BackHandler } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getBuilding } from '../../src/domain/building/index.js';
import { drawLevel } from '../../src/domain/drawing/drawLevel.js';
import { getLevelFurniture } from '../../src/domain/furniture/index.js';
import {
  chooseTool,
  closePanel,
  dragOnPlan,
  drawRoom,
  layOutCanvas,
  moveWall,
  readFloorArea,
  readLiveTotal,
  readViewport,
  savePanelFields,
  sendTouches,
  tapPlan,
  toCanvasPixels,
} from '../support/native/planActions.js';
import {
  finishFrame,
  pressButton,
  pressControl,
  renderApp,
} from '../support/native/renderApp.js';
import { openEditorWithRooms } from '../support/planEditor.js';
import { replaceLevelFields } from '../support/plans.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../support/storedProjects.js';

jest.mock('../../src/domain/drawing/drawLevel.js', () => ({
  drawLevel: jest.fn(
    jest.requireActual('../../src/domain/drawing/drawLevel.js').drawLevel,
  ),
}));

const createRoomProject = () => openEditorWithRooms().getProject();

const openPlan = async (project = createRoomProject()) => {
  const app = await renderApp({ project, routeName: 'PlanEditor' });
  await layOutCanvas();
  return { ...app, readLevel: async () => (await app.readProject()).levels[0] };
};

/** Starts a stroke, then lands a second finger and doubles the distance between the two. */
const pinchDuringStroke = async () => {
  await sendTouches('Down', [[60, 300]]);
  await sendTouches('Move', [[150, 300]]);
  await sendTouches('Down', [
    [150, 300],
    [250, 300],
  ]);
  const spreadPixels = [
    [100, 300],
    [300, 300],
  ];
  await sendTouches('Move', spreadPixels, [0, 1]);
  return () => sendTouches('Up', spreadPixels, [0, 1]);
};

test('a room dragged with one finger is stored', async () => {
  const { readLevel } = await openPlan(createFinalizedProject());
  await drawRoom([0, 0], [5, 4]);
  expect(readFloorArea()).toBe('20.00 m²');
  await waitFor(async () => expect((await readLevel()).walls).toHaveLength(4));
});

test('typed lengths and arrows draw a room', async () => {
  await openPlan(createFinalizedProject());
  await chooseTool('Wall');
  for (const [length, direction] of [
    ['5', 'right'],
    ['4', 'up'],
    ['5', 'left'],
    ['4', 'down'],
  ]) {
    fireEvent.changeText(screen.getByLabelText('Length'), length);
    await pressButton(`Draw ${direction}`);
  }
  expect(readFloorArea()).toBe('20.00 m²');
});

test('the floor area follows a drag before it ends', async () => {
  await openPlan();
  const [start, end] = await toCanvasPixels([5.1, 2], [4.1, 2]);
  await sendTouches('Down', [start]);
  await sendTouches('Move', [end]);
  expect(readFloorArea()).toBe('16.00 m²');
  await sendTouches('Cancelled', [end]);
  expect(readFloorArea()).toBe('20.00 m²');
});

test('a smaller house shows what it saves, and Undo restores the total', async () => {
  await openPlan();
  const total = readLiveTotal();
  await moveWall([5.1, 2], [4.1, 2]);
  expect(screen.getByTestId('live-change')).toHaveTextContent(/^−\$/);
  await pressButton('Undo');
  expect(readLiveTotal()).toBe(total);
});

test('a second finger zooms, and adds no wall and no undo step', async () => {
  await openPlan(createFinalizedProject());
  await chooseTool('Wall');
  const { scale } = await readViewport();
  const liftFingers = await pinchDuringStroke();
  await liftFingers();
  expect((await readViewport()).scale).toBeCloseTo(2 * scale);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a zoom redraws the plan once, when the fingers lift', async () => {
  await openPlan();
  await chooseTool('Measure');
  drawLevel.mockClear();
  const liftFingers = await pinchDuringStroke();
  expect(drawLevel).toHaveBeenCalledTimes(0);
  await liftFingers();
  expect(drawLevel).toHaveBeenCalledTimes(1);
});

test('one finger on nothing pans by the whole stroke, and does not redraw the plan', async () => {
  await openPlan();
  const { translateY } = await readViewport();
  drawLevel.mockClear();
  await sendTouches('Down', [[200, 20]]);
  await sendTouches('Move', [[200, 40]]);
  await sendTouches('Move', [[200, 220]]);
  await sendTouches('Up', [[200, 220]]);
  expect((await readViewport()).translateY).toBeCloseTo(translateY + 200);
  expect(drawLevel).toHaveBeenCalledTimes(0);
});

test('a window made wider than its wall is not saved', async () => {
  const { readLevel } = await openPlan();
  await tapPlan([2.5, -0.1]);
  await pressButton('Add a window');
  await savePanelFields({ Width: '6' });
  expect(
    screen.getByText(/6.00 m wide does not fit in a wall 5.00 m long/),
  ).toBeOnTheScreen();
  expect((await readLevel()).openings).toMatchObject([{ width: 1.2 }]);
});

test('a door’s hinge and side can be flipped', async () => {
  const { readLevel } = await openPlan();
  await tapPlan([2.5, -0.1]);
  await pressButton('Add a door');
  const [door] = (await readLevel()).openings;
  await pressButton('Flip hinge');
  await pressButton('Flip side');
  const [flippedDoor] = (await readLevel()).openings;
  expect(flippedDoor.hinge).not.toBe(door.hinge);
  expect(flippedDoor.swingSide).toBe(-door.swingSide);
});

test('a name that was typed is kept when the panel closes', async () => {
  const { readLevel } = await openPlan();
  await tapPlan([2.5, 2]);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Studio');
  await pressControl('radio', 'Premium');
  await closePanel();
  expect((await readLevel()).rooms).toMatchObject([
    { name: 'Studio', finishLevel: 'premium' },
  ]);
});

test('a refused stroke says why', async () => {
  await openPlan();
  await moveWall([5.1, 2], [-0.6, 2]);
  expect(screen.getByText(/would leave no space for a room/)).toBeOnTheScreen();
});

test('Android’s back key closes the panel and stays on the plan', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openPlan();
  await tapPlan([2.5, 2]);
  const [, handleBack] = addListener.mock.lastCall;
  expect(await act(async () => handleBack())).toBe(true);
  await finishFrame();
  expect(screen.getByLabelText('Tools')).toBeOnTheScreen();
});

test('a courtyard has no floor area', async () => {
  await openPlan();
  await tapPlan([2.5, 2]);
  await pressControl('switch', /Courtyard/);
  expect(readFloorArea()).toBe('0.00 m²');
});

test('a stair with too few steps is flagged as steep', async () => {
  await openPlan();
  await chooseTool('Stair');
  await dragOnPlan([0.5, 2], [3, 2]);
  await savePanelFields({ Steps: '12' });
  expect(screen.getByText(/These steps are steep/)).toBeOnTheScreen();
});

test('a stair with no level above offers to add one', async () => {
  const { readProject } = await openPlan();
  await chooseTool('Stair');
  await dragOnPlan([0.5, 2], [3, 2]);
  await pressButton('Add');
  await pressButton(/outer walls/);
  const { levels } = await readProject();
  expect(levels[0].stairs[0].toLevelId).toBe(levels[1].id);
});

test('large text is limited around the canvas, but not in a sheet opened from there', async () => {
  await openPlan();
  expect(screen.getByText('Ground floor')).toHaveProp(
    'maxFontSizeMultiplier',
    1.3,
  );
  await pressButton('Add a level');
  expect(screen.getByText(/outer walls/)).toHaveProp(
    'maxFontSizeMultiplier',
    2,
  );
});

test('a plan check leads to its room', async () => {
  await openPlan();
  await pressButton(/^Plan checks/);
  await pressButton(/Room has no way in/);
  expect(screen.getByText('20.00 m² · Perimeter 18.00 m')).toBeOnTheScreen();
});

test('a level can be added from the outer walls, and deleted', async () => {
  await openPlan();
  await pressButton('Add a level');
  await pressButton(/From the outer walls/);
  expect(readFloorArea()).toBe('40.00 m²');
  expect(screen.getByRole('radio', { name: 'Floor 1' })).toBeChecked();
  await pressButton('Level options');
  await pressButton('Delete level');
  await pressButton('Delete');
  expect(readFloorArea()).toBe('20.00 m²');
});

test('a level can be renamed and raised', async () => {
  const { readLevel } = await openPlan();
  await pressButton('Level options');
  await savePanelFields({ Name: 'Shop', 'Floor height': '3,6' });
  expect(await readLevel()).toMatchObject({ name: 'Shop', floorHeight: 3.6 });
});

test('the imported image can be hidden, and removed', async () => {
  const underlay = {
    mediaId: 'a'.repeat(64),
    x: 0,
    y: 0,
    width: 8,
    height: 6,
    rotation: 0,
    isVisible: true,
  };
  const { readLevel } = await openPlan(
    replaceLevelFields(createRoomProject(), 0, { underlay }),
  );
  await pressButton('Level options');
  await pressControl('switch', /Show the imported image/);
  expect((await readLevel()).underlay.isVisible).toBe(false);
  await pressButton(/Remove the imported image/);
  expect((await readLevel()).underlay).toBeNull();
});

test('a piece of furniture can be removed', async () => {
  const project = createFinalizedTemplate('studio');
  const listBeds = document =>
    getLevelFurniture(document, getBuilding(document).levels[0]).filter(
      ({ model }) => /bed$/i.test(model),
    );
  const [bed] = listBeds(project);
  const { readProject } = await openPlan(project);
  await pressControl('switch', 'Show furniture');
  await tapPlan([bed.x, bed.y]);
  await pressButton('Delete');
  expect(listBeds(await readProject())).toEqual([]);
});
