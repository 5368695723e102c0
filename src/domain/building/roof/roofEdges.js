/** Classifies the edges of one section's faces. */
import { doBoundsOverlap } from '../../geometry/bounds.js';
import { dot, subtract } from '../../geometry/point.js';
import { getRegionEdges } from '../../geometry/region.js';
import {
  createAxis,
  getAxisPoint,
  getLateralOffset,
  projectSegment,
} from '../../geometry/segment.js';
import { liftPoint } from './faces.js';
import { isAbutting } from './sections.js';

export const ROOF_EDGE_KINDS = [
  'ridge',
  'hip',
  'valley',
  'eave',
  'verge',
  'abutment',
];

const EDGE_TOLERANCE = 0.005;
const MIN_EDGE_LENGTH = 0.02;
const MIN_FOLD_GRADIENT = 1e-3;

// An edge is level when it climbs at less than this fraction of its face's gradient.
const MAX_LEVEL_GRADIENT_FRACTION = 0.2;

/** Returns the part of `edge` that `otherEdge` lies along, as a list of at most one axis. */
const findSharedParts = (edge, otherEdge) => {
  const extent = projectSegment(edge, otherEdge.start, otherEdge.end);
  const from = Math.max(extent.from, 0);
  const to = Math.min(extent.to, edge.length);
  if (to - from < MIN_EDGE_LENGTH) {
    return [];
  }
  const ends = [getAxisPoint(edge, from), getAxisPoint(edge, to)];
  return ends.every(
    point => Math.abs(getLateralOffset(otherEdge, point)) <= EDGE_TOLERANCE,
  )
    ? [createAxis(...ends)]
    : [];
};

const findSharedEdges = (edges, otherEdges) =>
  edges.flatMap(edge =>
    otherEdges.flatMap(otherEdge => findSharedParts(edge, otherEdge)),
  );

const isLevel = (edge, { plane }) =>
  Math.abs(dot(plane.gradient, edge.direction)) <=
  MAX_LEVEL_GRADIENT_FRACTION * Math.hypot(...plane.gradient);

/** Returns null between coplanar faces. */
const classifyFold = (edge, face, otherFace) => {
  const fold = dot(
    subtract(face.plane.gradient, otherFace.plane.gradient),
    edge.normal,
  );
  if (Math.abs(fold) < MIN_FOLD_GRADIENT) {
    return null;
  }
  if (fold > 0) {
    return 'valley';
  }
  return isLevel(edge, face) ? 'ridge' : 'hip';
};

const classifyBorder = (edge, face, upperRegions) => {
  if (isAbutting(edge, upperRegions)) {
    return 'abutment';
  }
  // A border is an eave when the face drains across it, and a verge when it drains along it.
  const { gradient } = face.plane;
  return dot(gradient, edge.normal) >=
    Math.abs(dot(gradient, edge.direction)) / 2
    ? 'eave'
    : 'verge';
};

const createRoofEdge = (kind, edge, face) => {
  const start = liftPoint(face, edge.start);
  const end = liftPoint(face, edge.end);
  return {
    kind,
    start,
    end,
    length: Math.hypot(edge.length, end[2] - start[2]),
  };
};

export const findRoofEdges = (faces, cover, upperRegions) => {
  const coverEdges = cover.flatMap(getRegionEdges);
  const edgesByFace = new Map(
    faces.map(face => [face, getRegionEdges(face.region)]),
  );
  return faces.flatMap((face, index) => {
    const edges = edgesByFace.get(face);
    const borders = findSharedEdges(edges, coverEdges).map(edge =>
      createRoofEdge(classifyBorder(edge, face, upperRegions), edge, face),
    );
    const folds = faces
      .slice(index + 1)
      .filter(other =>
        doBoundsOverlap(face.bounds, other.bounds, EDGE_TOLERANCE),
      )
      .flatMap(other =>
        findSharedEdges(edges, edgesByFace.get(other)).map(edge =>
          createRoofEdge(classifyFold(edge, face, other), edge, face),
        ),
      );
    return [...borders, ...folds.filter(({ kind }) => kind)];
  });
};
