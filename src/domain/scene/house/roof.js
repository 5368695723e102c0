/** Gives the building's roof faces a thickness, a covering and trim. */
import { houseColors } from '../../../constants/sceneTheme.js';
import { mapInSlices } from '../../../utils/slices.js';
import { getBuilding } from '../../building/index.js';
import { PARAPET_HEIGHT } from '../../building/roof/roofWalls.js';
import { getEstimateSettings } from '../../estimate/settings.js';
import { intersectRegions, offsetRegions } from '../../geometry/clipping.js';
import { addScaled } from '../../geometry/point.js';
import { createRegion } from '../../geometry/region.js';
import { createAxis, getAxisRectangle } from '../../geometry/segment.js';
import {
  addBeam,
  addPolygon,
  addPrism,
  addRings,
  addSides,
  liftTo,
  negateVector,
  normalizeVector,
} from '../mesh/faces.js';
import { createSurface, scaleColor } from '../mesh/mesh.js';
import { getFinishSurface, HOUSE_SURFACES } from './surfaces.js';

// Measured plumb, so that faces of any pitch still meet.
const ROOF_THICKNESS = 0.15;

const COVERING_SURFACES = {
  flatSlab: createSurface(houseColors.roofSlab, 'render'),
  metalSheet: createSurface(houseColors.metalSheet, 'roofSheet'),
  clayTile: createSurface(houseColors.clayTile, 'roofTile'),
  concreteTile: createSurface(houseColors.concreteTile, 'roofTile'),
};

export const getCoveringSurface = project =>
  COVERING_SURFACES[
    project.roof.type === 'flat'
      ? 'flatSlab'
      : getEstimateSettings(project).roofCovering
  ];

const addFace = (mesh, covering, { points, holes, plane }) => {
  const rings = [points, ...holes];
  const normal = normalizeVector([-plane.gradient[0], -plane.gradient[1], 1]);
  addRings(mesh, HOUSE_SURFACES.trim, rings, negateVector(normal));
  addRings(
    mesh,
    covering,
    rings.map(ring =>
      ring.map(point => liftTo(point, point[2] + ROOF_THICKNESS)),
    ),
    normal,
  );
};

const addEdges = (mesh, covering, edges) => {
  const { trim, flashing } = HOUSE_SURFACES;
  const top = ROOF_THICKNESS;
  const capping = {
    material: 'matte',
    color: scaleColor(covering.color, 0.62),
  };
  const fascia = [
    [trim, 0.04, [-0.05, top - 0.02]],
    [capping, 0.09, [top - 0.02, top + 0.02]],
  ];

  const beamsByKind = {
    eave: fascia,
    verge: fascia,
    ridge: [[capping, 0.2, [top - 0.05, top + 0.04]]],
    hip: [[capping, 0.15, [top - 0.02, top + 0.04]]],
    valley: [[flashing, 0.16, [top, top + 0.035]]],
    abutment: [[flashing, 0.08, [0, top + 0.06]]],
  };
  edges.forEach(({ kind, start, end }) =>
    beamsByKind[kind].forEach(([surface, width, heights]) =>
      addBeam(mesh, surface, [start, end], width, heights),
    ),
  );
};

/** A gable can be concave, so it is filled with one upright strip under each top edge. */
const addGable = (mesh, facade, { points, normal }) => {
  const bottom = Math.min(...points.map(point => point[2]));
  points.forEach((start, index) => {
    const end = points[(index + 1) % points.length];
    if (Math.max(start[2], end[2]) > bottom) {
      const strip = [start, end, liftTo(end, bottom), liftTo(start, bottom)];
      addPolygon(mesh, facade, strip, liftTo(normal, 0));
      addPolygon(mesh, facade, strip, negateVector(liftTo(normal, 0)));
    }
  });
};

/** Each parapet is extended at both ends and then trimmed to the footprint, which closes the corners. */
const addParapets = (mesh, facade, { parapets, baseElevation }, level) => {
  const regions = intersectRegions(
    parapets.map(({ points, normal, thickness }) => {
      const axis = createAxis(
        ...points
          .slice(0, 2)
          .map(point => addScaled(point, normal, -thickness / 2)),
      );
      return createRegion(
        getAxisRectangle(axis, -thickness, axis.length + thickness, thickness),
      );
    }),
    level.footprint.regions,
  );
  const top = baseElevation + PARAPET_HEIGHT;
  addSides(mesh, facade, regions, baseElevation, top);
  addPrism(
    mesh,
    HOUSE_SURFACES.trim,
    offsetRegions(regions, 0.04),
    top,
    top + 0.06,
  );
};

export const addRoof = (mesh, project, roof) => {
  const { levelsById } = getBuilding(project);
  const covering = getCoveringSurface(project);
  const facade = getFinishSurface(project, 'facade');
  return mapInSlices(roof.sections, section => {
    section.faces.forEach(face => addFace(mesh, covering, face));
    addEdges(mesh, covering, section.edges);
    section.gables.forEach(gable => addGable(mesh, facade, gable));
    if (section.parapets.length > 0) {
      addParapets(mesh, facade, section, levelsById.get(section.levelId));
    }
  });
};
