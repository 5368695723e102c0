/** A unit dome around the camera, painted back to front: gradient, clouds, hills. */
import { siteColors } from '../../../constants/sceneTheme.js';
import { toRadians } from '../../geometry/point.js';
import { addPolygon, negateVector } from '../mesh/faces.js';
import { toLinearColor, toTranslucentColor } from '../mesh/mesh.js';
import { hashToUnit } from '../mesh/noise.js';

const CLOUD_COUNT = 12;
const PUFFS_PER_CLOUD = 5;
const PUFF_SEGMENT_COUNT = 10;

// Altitude in degrees, and colour.
const GRADIENT = [
  [-90, 'haze'],
  [-30, 'haze'],
  [0, 'haze'],
  [1, 'horizon'],
  [9, 'sky'],
  [35, 'zenith'],
  [90, 'zenith'],
];

const getDomePoint = ([bearing, altitude]) => {
  const radius = Math.cos(toRadians(altitude));
  return [
    radius * Math.cos(toRadians(bearing)),
    radius * Math.sin(toRadians(bearing)),
    Math.sin(toRadians(altitude)),
  ];
};

const addPatch = (mesh, angles, colors) => {
  const points = angles.map(getDomePoint);
  addPolygon(
    mesh,
    { material: 'sky', colors },
    points,
    negateVector(points[0]),
  );
};

/** Adds a ring from the altitude `bottom` up to `getTop(bearing)`. */
const addBand = (mesh, stepDeg, bottom, getTop, colorNames) => {
  const [low, high] = colorNames.map(name => toLinearColor(siteColors[name]));
  for (let bearing = 0; bearing < 360; bearing += stepDeg) {
    const next = bearing + stepDeg;
    addPatch(
      mesh,
      [
        [bearing, bottom],
        [next, bottom],
        [next, getTop(next)],
        [bearing, getTop(bearing)],
      ],
      [low, low, high, high],
    );
  }
};

const addCloud = (mesh, index) => {
  const bearing = (360 * (index + 0.6 * hashToUnit(index, 20))) / CLOUD_COUNT;
  const altitude = 4.5 + (index % 3) * 4.5 + 3 * hashToUnit(index, 21);
  const size = 1.6 + altitude / 6;
  const rimColor = toTranslucentColor(siteColors.cloud, 0);
  for (let puff = 0; puff < PUFFS_PER_CLOUD; puff++) {
    const x = bearing + 0.6 * size * puff;
    const y = altitude + 0.35 * size * hashToUnit(index, puff);
    const rim = Array.from({ length: PUFF_SEGMENT_COUNT + 1 }, (_, segment) => {
      const angle = (2 * Math.PI * segment) / PUFF_SEGMENT_COUNT;
      return [
        x + 1.4 * size * Math.cos(angle),
        y + 0.4 * size * Math.sin(angle),
      ];
    });
    addPatch(
      mesh,
      [[x, y], ...rim],
      [toTranslucentColor(siteColors.cloud, 0.6), ...rim.map(() => rimColor)],
    );
  }
};

const createSkyline = (height, phase) => bearing => {
  const angle = toRadians(bearing) + phase;
  return (
    height *
    (1 +
      0.35 * Math.sin(5 * angle) +
      0.22 * Math.sin(13 * angle) +
      0.08 * Math.sin(29 * angle))
  );
};

export function* addSky(mesh) {
  GRADIENT.slice(1).forEach(([top, topColor], index) => {
    const [bottom, bottomColor] = GRADIENT[index];
    addBand(mesh, 15, bottom, () => top, [bottomColor, topColor]);
  });
  for (let index = 0; index < CLOUD_COUNT; index++) {
    addCloud(mesh, index);
    yield;
  }
  addBand(mesh, 2.5, -1, createSkyline(1.5, 0), ['haze', 'farHills']);
  addBand(mesh, 2.5, -2, createSkyline(0.55, 2), ['haze', 'nearHills']);
}
