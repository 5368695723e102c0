import { test } from 'node:test';

import { expect } from 'expect';
import fc from 'fast-check';
import { PerspectiveCamera, Vector3 } from 'three';

import { getBuilding } from '../../../../src/domain/building/index.js';
import {
  addScaled,
  getDistance,
  rotatePoint,
  subtract,
} from '../../../../src/domain/geometry/point.js';
import { isPointInPolygon } from '../../../../src/domain/geometry/polygon.js';
import { createCameraController } from '../../../../src/domain/scene/camera/createCameraController.js';
import { createTouchTracker } from '../../../../src/domain/scene/camera/createTouchTracker.js';
import {
  BODY_RADIUS,
  createWalkSpace,
  locateWalker,
  moveWalker,
  startWalk,
} from '../../../../src/domain/scene/camera/walk.js';
import { createSceneBuilder } from '../../../../src/domain/scene/createSceneBuilder.js';
import { GROUND_ELEVATION } from '../../../../src/domain/scene/dimensions.js';
import { TEMPLATES } from '../../../../src/domain/templates/index.js';
import { runToEnd } from '../../../../src/utils/slices.js';
import { outlineArbitrary } from '../../../support/planArbitraries.js';
import {
  createPlanProject,
  createTemplateProject,
  createWallLoop,
} from '../../../support/plans.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const villa = createTemplateProject('villa');
const [villaStair] = getBuilding(villa).levels[0].stairs;

/** Walks from the first of `points` towards each of the others in turn. */
const walkRoute = (project, [point, ...targets], elevation = 0) => {
  const space = createWalkSpace(project, true);
  return targets.reduce(
    (walker, target) =>
      moveWalker(space, walker, subtract(target, walker.point)),
    { point, elevation },
  );
};

const createController = (view, frame = { width: 390, height: 700 }) => {
  const controller = createCameraController();
  const scene = runToEnd(createSceneBuilder()(villa, { view }));
  controller.configure({
    scene,
    walkSpace: createWalkSpace(villa, false),
    frame,
  });
  return { controller, scene };
};

for (const { id } of TEMPLATES) {
  test(`a walker passes through every doorway of the furnished ${id} template`, () => {
    const project = createFinalizedTemplate(id);
    getBuilding(project).levels.forEach(level =>
      level.openings
        .filter(({ type }) => type !== 'window')
        .forEach(({ center, normal }) => {
          const route = [-0.4, 0.4].map(offset =>
            addScaled(center, normal, offset),
          );
          expect(
            getDistance(
              walkRoute(project, route, level.elevation).point,
              route[1],
            ),
          ).toBeLessThan(0.05);
        }),
    );
  });
}

test('a walk starts just inside the front door', () => {
  const building = getBuilding(villa);
  const walker = startWalk(building);
  expect(
    building.levels[0].roomsById.get(locateWalker(building, walker).roomId)
      .nameKey,
  ).toBe('hall');
  expect(walker.point[1]).toBeGreaterThan(12);
});

test('a window stops a walker', () => {
  expect(
    walkRoute(villa, [
      [2, 10.1],
      [-5, 10.1],
    ]).point[0],
  ).toBeCloseTo(0.1 + BODY_RADIUS);
});

test('a stair takes a walker up a level', () => {
  expect(
    walkRoute(villa, [villaStair.footPoint, villaStair.landingPoint]).elevation,
  ).toBe(3);
});

test('a stair takes a walker down again', () => {
  expect(
    walkRoute(villa, [villaStair.landingPoint, villaStair.footPoint], 3)
      .elevation,
  ).toBe(0);
});

test('stacked flights take a walker to the top of the apartment block', () => {
  const project = createTemplateProject('apartmentBlock');
  const [{ footPoint, landingPoint }] = getBuilding(project).levels[0].stairs;
  const route = [
    footPoint,
    landingPoint,
    [9.6, landingPoint[1]],
    [9.6, footPoint[1]],
    footPoint,
    landingPoint,
  ];
  expect(walkRoute(project, route).elevation).toBe(6);
});

test('a walker cannot fall into a stairwell', () => {
  const walker = walkRoute(villa, [[5.2, villaStair.y], villaStair.center], 3);
  expect(walker.elevation).toBe(3);
  expect(isPointInPolygon(walker.point, villaStair.outline)).toBe(false);
});

test('a walker cannot step off a balcony', () => {
  expect(
    walkRoute(
      villa,
      [
        [2, 14],
        [2, 20],
      ],
      3,
    ).point[1],
  ).toBeLessThan(15.1);
});

test('the veranda steps lead down to the garden', () => {
  expect(
    walkRoute(villa, [
      [5.4, 12],
      [5.4, 18],
    ]).elevation,
  ).toBe(GROUND_ELEVATION);
});

test('a random walk never leaves a room with no door', () => {
  fc.assert(
    fc.property(
      outlineArbitrary,
      fc.array(fc.nat(359), { minLength: 1, maxLength: 6 }),
      (outline, headings) => {
        const space = createWalkSpace(
          createPlanProject([
            { walls: createWallLoop(outline, { thickness: 0.05 }) },
          ]),
          false,
        );
        let walker = startWalk(space.building);
        headings.forEach(heading => {
          walker = moveWalker(space, walker, rotatePoint([15, 0], heading));
          expect(isPointInPolygon(walker.point, outline)).toBe(true);
        });
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

for (const view of ['overview', 'openModel']) {
  for (const frame of [
    { width: 320, height: 600 },
    { width: 1440, height: 500 },
  ]) {
    test(`the ${view} fills a ${frame.width} x ${frame.height} frame with the whole house`, () => {
      const { controller, scene } = createController(view, frame);
      const { position, forward, verticalTangent } = controller.getPose();
      const toVector = ([x, y, elevation]) => new Vector3(x, elevation, y);
      const camera = new PerspectiveCamera(
        (360 * Math.atan(verticalTangent)) / Math.PI,
        frame.width / frame.height,
      );
      camera.position.copy(toVector(position));
      camera.lookAt(toVector(forward).add(camera.position));
      camera.updateMatrixWorld();
      const extent = Math.max(
        ...scene.framedPoints
          .map(point => toVector(point).project(camera))
          .flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]),
      );
      expect(extent).toBeGreaterThan(0.7);
      expect(extent).toBeLessThan(1);
    });
  }
}

test('spreading two fingers magnifies the house by the same ratio', () => {
  let magnification = 1;
  const tracker = createTouchTracker({
    pan: () => {},
    zoom: factor => (magnification *= factor),
  });
  tracker.press([
    { id: 0, point: [100, 0] },
    { id: 1, point: [160, 0] },
  ]);
  tracker.move([{ id: 0, point: [80, 0] }]);
  tracker.move([{ id: 1, point: [180, 0] }]);
  expect(magnification).toBeCloseTo(100 / 60);
});

test('the orbiting camera stays above the ground and outside the house', () => {
  const { controller, scene } = createController('overview');
  controller.zoom(100);
  controller.drag([0, -1000]);
  controller.pan([0, -5000]);
  const { position } = controller.getPose();
  expect(position[2]).toBeGreaterThan(0);
  expect(getDistance(position, scene.site.center)).toBeGreaterThan(
    scene.site.radius,
  );
});

test('a camera with no input requests no frame', () => {
  const { controller } = createController('eyeLevel');
  let requestCount = 0;
  controller.subscribe(() => requestCount++);
  controller.advance(0.016);
  expect(requestCount).toBe(0);
});
