import { test } from 'node:test';

import { expect } from 'expect';
import fc from 'fast-check';
import { Box3, Ray, Triangle, Vector3 } from 'three';

import { getBuilding, getRoof } from '../../../../src/domain/building/index.js';
import { setRoof } from '../../../../src/domain/building/roof/setRoof.js';
import { FURNITURE_MODELS } from '../../../../src/domain/furniture/index.js';
import { sumBy } from '../../../../src/domain/geometry/collections.js';
import { createOpening } from '../../../../src/domain/project/entities.js';
import { ROOF_TYPES } from '../../../../src/domain/project/enums.js';
import {
  getFinishColorKey,
  setFinish,
} from '../../../../src/domain/project/finishes.js';
import {
  createSceneBuilder,
  hasVisibleBuilding,
  VIEWS,
} from '../../../../src/domain/scene/createSceneBuilder.js';
import { addPiece } from '../../../../src/domain/scene/furniture/addFurniture.js';
import {
  createMesh,
  listBatches,
} from '../../../../src/domain/scene/mesh/mesh.js';
import { TEMPLATES } from '../../../../src/domain/templates/index.js';
import { runToEnd } from '../../../../src/utils/slices.js';
import {
  outlineArbitrary,
  wallsArbitrary,
} from '../../../support/planArbitraries.js';
import {
  createPlanProject,
  createRectangle,
  createTemplateProject,
  createWallLoop,
} from '../../../support/plans.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const buildScene = (project, view = 'overview', options = {}) =>
  runToEnd(createSceneBuilder()(project, { view, ...options }));

const listTriangles = batches =>
  batches.flatMap(({ material, positions, normals, indices }) =>
    Array.from({ length: indices.length / 3 }, (_, index) => ({
      material,
      normal: new Vector3().fromArray(normals, 3 * indices[3 * index]),
      triangle: new Triangle(
        ...[0, 1, 2].map(corner =>
          new Vector3().fromArray(positions, 3 * indices[3 * index + corner]),
        ),
      ),
    })),
  );

const toVector = ([x, y, elevation]) => new Vector3(x, elevation, y);

/** Returns the `material` and `point` of the first visible face that a ray meets. */
const castRay = (triangles, origin, direction) => {
  const ray = new Ray(toVector(origin), toVector(direction).normalize());
  return triangles
    .map(({ material, triangle: { a, b, c } }) => ({
      material,
      point: ray.intersectTriangle(a, b, c, true, new Vector3()),
    }))
    .filter(({ material, point }) => point && material !== 'shade')
    .sort(
      (a, b) => a.point.distanceTo(ray.origin) - b.point.distanceTo(ray.origin),
    )[0];
};

const createCabin = () => {
  const walls = createWallLoop(createRectangle(0, 0, 6, 4));
  return createPlanProject([
    {
      walls,
      openings: [
        createOpening({ wallId: walls[0].id, type: 'window', offset: 2 }),
      ],
    },
  ]);
};

for (const { id } of TEMPLATES) {
  test(`the ${id} template shows the roof area that is priced`, () => {
    ROOF_TYPES.forEach(type => {
      const project = setRoof(createTemplateProject(id), { type });
      const covering = buildScene(project).roof.filter(
        batch => batch.material !== 'matte',
      );
      expect(
        sumBy(listTriangles(covering), ({ triangle }) => triangle.getArea()),
      ).toBeCloseTo(getRoof(project).slopeArea, 2);
    });
  });
}

test('every triangle of the furnished villa is wound to face its normal', () => {
  const { house, roof, furniture, garden } = buildScene(
    createFinalizedTemplate('villa'),
  );
  const reversed = listTriangles([
    ...house,
    ...roof,
    ...furniture,
    ...garden,
  ]).filter(
    ({ triangle, normal }) =>
      triangle.getArea() > 1e-6 &&
      triangle.getNormal(new Vector3()).dot(normal) <= 0,
  );
  expect(reversed.length).toBe(0);
});

test('every furniture model stays within its plan outline', () => {
  Object.entries(FURNITURE_MODELS).forEach(([model, { width, depth }]) => {
    const mesh = createMesh();
    addPiece(mesh, { model, x: 0, y: 0, rotation: 0 }, 0);
    const { positions } = listBatches(mesh).find(
      batch => batch.material === 'matte',
    );
    const { min, max } = new Box3().setFromArray(positions);
    const excess = Math.max(
      -min.x - width / 2,
      max.x - width / 2,
      -min.z - depth / 2,
      max.z - depth / 2,
    );
    expect({ model, isWithin: excess < 0.005 }).toEqual({
      model,
      isWithin: true,
    });
  });
});

test('a window is glass in a hole through the wall', () => {
  const triangles = listTriangles(buildScene(createCabin()).house);
  const opaqueTriangles = triangles.filter(
    ({ material }) => material !== 'glass',
  );
  expect(castRay(triangles, [2.3, -1, 1.5], [0, 1, 0]).material).toBe('glass');
  expect(
    castRay(opaqueTriangles, [2.3, -1, 1.5], [0, 1, 0]).point.z,
  ).toBeCloseTo(3.9);
});

test('the open model cuts walls at 1.2 m, with solid tops and no roof', () => {
  const { house, roof } = buildScene(createCabin(), 'openModel');
  const triangles = listTriangles([...house, ...roof]);
  expect(castRay(triangles, [0, 2, 10], [0, 0, -1]).point.y).toBeCloseTo(1.2);
  expect(castRay(triangles, [3, 2.1, 10], [0, 0, -1]).material).toBe(
    'floorTile',
  );
});

test('the open model hides the levels above the chosen one', () => {
  const project = createTemplateProject('villa');
  const getFloorElevation = levelIndex =>
    castRay(
      listTriangles(buildScene(project, 'openModel', { levelIndex }).house),
      [2, 10, 20],
      [0, 0, -1],
    ).point.y;
  expect(getFloorElevation(0)).toBeCloseTo(0, 1);
  expect(getFloorElevation(1)).toBeCloseTo(3, 1);
});

test('a room has a ceiling at eye level', () => {
  const triangles = listTriangles(buildScene(createCabin(), 'eyeLevel').house);
  expect(castRay(triangles, [1, 1, 1.5], [0, 0, 1]).point.y).toBeCloseTo(3, 1);
});

test("a room's own finish shows on its side of a wall only", () => {
  const template = createTemplateProject('bedroom3');
  const kitchen = template.levels[0].rooms.find(
    room => room.type === 'kitchen',
  );
  const triangles = listTriangles(
    buildScene(
      setFinish(template, {
        targetId: kitchen.id,
        surface: 'wall',
        kind: 'tile',
      }),
    ).house,
  );
  expect(castRay(triangles, [2, 1, 1.5], [1, 0, 0]).material).toBe('wallTile');
  expect(castRay(triangles, [4, 1, 1.5], [-1, 0, 0]).material).toBe('matte');
});

test("an unknown colour falls back to the surface's default", () => {
  expect(
    getFinishColorKey('facade', { kind: 'paint', color: 'constructor' }),
  ).toBe('cream');
});

test('gable walls close the roof space of a random outline', () => {
  fc.assert(
    fc.property(
      outlineArbitrary,
      fc.constantFrom('lengthwise', 'crosswise'),
      (outline, ridgeDirection) => {
        const project = createPlanProject(
          [{ walls: createWallLoop(outline) }],
          { type: 'gable', ridgeDirection },
        );
        const triangles = listTriangles(buildScene(project).roof);
        getBuilding(project)
          .levels[0].outsideEdges.filter(edge => edge.length > 0.5)
          .forEach(({ start, end, normal }) => {
            const origin = [0, 1].map(
              axis =>
                0.43 * start[axis] + 0.57 * end[axis] + 0.01 * normal[axis],
            );
            const soffitElevation = castRay(
              triangles,
              [...origin, 2],
              [0, 0, 1],
            ).point.y;
            if (soffitElevation > 3.1) {
              const rayOrigin = [...origin, (3 + soffitElevation) / 2];
              expect(
                castRay(triangles, rayOrigin, [
                  -normal[0],
                  -normal[1],
                  0,
                ]).point.distanceTo(toVector(rayOrigin)),
              ).toBeLessThan(0.02);
            }
          });
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('any walls give a scene of finite numbers', () => {
  fc.assert(
    fc.property(
      wallsArbitrary,
      wallsArbitrary,
      fc.constantFrom(...VIEWS),
      fc.constantFrom(...ROOF_TYPES),
      (walls, upperWalls, view, type) => {
        const project = createPlanProject([{ walls }, { walls: upperWalls }], {
          type,
        });
        fc.pre(hasVisibleBuilding(project));
        const { house, roof, garden, framedPoints } = buildScene(
          project,
          view,
          { levelIndex: 1 },
        );
        expect(framedPoints.length).toBeGreaterThan(0);
        expect(
          [...house, ...roof, ...garden].every(
            ({ positions, normals, colors, uvs }) =>
              [positions, normals, colors, uvs].every(values =>
                values.every(Number.isFinite),
              ),
          ),
        ).toBe(true);
      },
    ),
    { seed: 1, numRuns: 80 },
  );
});

test('a roof change rebuilds the roof and not the house', () => {
  const builder = createSceneBuilder();
  const buildOverview = project =>
    runToEnd(builder(project, { view: 'overview' }));
  const cabin = createCabin();
  const before = buildOverview(cabin);
  const after = buildOverview(setRoof(cabin, { pitchDeg: 40 }));
  expect(after.house === before.house).toBe(true);
  expect(after.roof === before.roof).toBe(false);
});
