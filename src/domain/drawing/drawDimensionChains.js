/** The dimension chains round a plan: openings, then inside sizes with wall thicknesses, then the overall size. */
import { groupBy, maxBy } from '../geometry/collections.js';
import { dot, getNormal, scale, TOLERANCE } from '../geometry/point.js';
import { getPolygonEdges, orientPolygon } from '../geometry/polygon.js';
import {
  createAxis,
  getAxisOffset,
  getAxisPoint,
  getIntervalOverlap,
  getLateralOffset,
  projectSegment,
} from '../geometry/segment.js';
import { createDimension } from './createDimension.js';
import { getSwingOutlines } from './drawOpening.js';
import { getMainDirection } from './getMainDirection.js';

const MIN_ALIGNED_COSINE = 0.9999;
const MIN_STOP_GAP = 0.02;
const MIN_SLANTED_LENGTH = 0.5;

// In text sizes.
const FIRST_CHAIN_GAP = 1.9;
const MARK_CLEARANCE = 1.4;
const CHAIN_SPACING = 1.7;

/** A side is an axis through the origin whose normal points away from the building. */
const getSides = xAxis =>
  [scale(xAxis, -1), getNormal(xAxis), xAxis, scale(getNormal(xAxis), -1)].map(
    direction => createAxis([0, 0], direction),
  );

const projectEdge = (side, { start, end }) => ({
  ...projectSegment(side, start, end),
  depth: getLateralOffset(side, start),
});

const getFacades = (level, side) =>
  level.outsideEdges
    .filter(edge => dot(edge.normal, side.normal) > MIN_ALIGNED_COSINE)
    .map(edge => ({ ...projectEdge(side, edge), wallId: edge.wallId }));

/** Returns the ends of `spans` that no span of `screens` hides from the side. */
const getVisibleEnds = (spans, screens) =>
  spans.flatMap(({ from, to, depth }) =>
    [from, to].filter(
      stop =>
        !screens.some(
          screen =>
            screen.depth > depth + TOLERANCE &&
            screen.from < stop - TOLERANCE &&
            screen.to > stop + TOLERANCE,
        ),
    ),
  );

/** Joins the spans that continue each other, as where one room runs along two walls. */
const mergeSpans = spans => {
  const merged = [];
  [...spans]
    .sort((a, b) => a.from - b.from)
    .forEach(span => {
      const previous = merged.find(
        ({ to, depth }) =>
          Math.abs(to - span.from) < MIN_STOP_GAP &&
          Math.abs(depth - span.depth) < MIN_STOP_GAP,
      );
      if (previous) {
        previous.to = span.to;
        previous.isOnFacade ||= span.isOnFacade;
      } else {
        merged.push({ ...span });
      }
    });
  return merged;
};

const getRoomSpans = (level, side, facadesByWallId) =>
  level.rooms.flatMap(room => {
    const spans = room.edges
      .filter(edge => dot(edge.normal, side.normal) < -MIN_ALIGNED_COSINE)
      .map(edge => {
        const span = projectEdge(side, edge);
        span.isOnFacade = facadesByWallId
          .get(edge.wallId)
          ?.some(facade => getIntervalOverlap(facade, span) > MIN_STOP_GAP);
        return span;
      });
    return mergeSpans(spans).filter(span => span.isOnFacade);
  });

/** Returns the edges of the openings that face the side, also from behind a veranda. */
const getOpeningStops = (level, side) => {
  const walls = level.walls.filter(
    wall =>
      !wall.isOpen &&
      wall.outerSide * dot(wall.normal, side.normal) > MIN_ALIGNED_COSINE,
  );
  const openings = walls
    .flatMap(wall => wall.openings)
    .filter(opening => opening.isExternal);
  const projectOntoSide = edge => projectEdge(side, edge);
  return getVisibleEnds(
    openings.map(projectOntoSide),
    walls.map(projectOntoSide),
  );
};

const createChain = stops =>
  [...stops]
    .sort((a, b) => a - b)
    .filter(
      (stop, index, sorted) =>
        index === 0 || stop - sorted[index - 1] > MIN_STOP_GAP,
    );

/** Returns the stops of each chain of a side, innermost first. */
const getChains = (level, side, hasOpeningChain, hasOverallChain) => {
  const facadesByWallId = groupBy(
    getFacades(level, side),
    ({ wallId }) => wallId,
  );
  const offsets = level.footprint.regions.flatMap(({ outer }) =>
    outer.map(point => getAxisOffset(side, point)),
  );
  const extent = [Math.min(...offsets), Math.max(...offsets)];
  const roomSpans = getRoomSpans(level, side, facadesByWallId);
  const chains = [
    hasOpeningChain ? getOpeningStops(level, side) : [],
    getVisibleEnds(roomSpans, roomSpans),
  ]
    .map(stops => createChain([...extent, ...stops]))
    .filter(chain => chain.length > 2);
  return hasOverallChain ? [...chains, extent] : chains;
};

const drawSlantedFacades = (level, sides, gap, options) =>
  level.footprint.regions
    .flatMap(({ outer }) => getPolygonEdges(orientPolygon(outer, -1)))
    .filter(
      ({ length, normal }) =>
        length >= MIN_SLANTED_LENGTH &&
        sides.every(side => dot(normal, side.normal) <= MIN_ALIGNED_COSINE),
    )
    .map(({ start, end }) => createDimension(start, end, gap, options));

export const drawDimensionChains = (level, options) => {
  if (level.footprint.regions.length === 0) {
    return [];
  }
  const { textSize, marksById, hasOpeningDimensions } = options;
  const gap = (FIRST_CHAIN_GAP + (marksById ? MARK_CLEARANCE : 0)) * textSize;
  const sides = getSides(getMainDirection(level.walls));
  const obstaclePoints = [
    ...level.outsideEdges.map(edge => edge.start),
    ...level.stairs.flatMap(stair => stair.outline),
    ...getSwingOutlines(
      level.openings.filter(opening => opening.isExternal),
    ).flat(),
  ];

  const drawSide = (side, sideIndex) => {
    const getDepth = point => getLateralOffset(side, point);
    const depth = getDepth(maxBy(obstaclePoints, getDepth));
    // Opposite sides have the same overall size, so only the top and the left show it.
    const chains = getChains(level, side, hasOpeningDimensions, sideIndex < 2);
    return chains.flatMap((stops, chainIndex) =>
      stops
        .slice(1)
        .map((stop, index) =>
          createDimension(
            getAxisPoint(side, stops[index], depth),
            getAxisPoint(side, stop, depth),
            gap + chainIndex * CHAIN_SPACING * textSize,
            options,
          ),
        ),
    );
  };
  return [
    ...sides.flatMap(drawSide),
    ...drawSlantedFacades(level, sides, gap, options),
  ];
};
