/** The Measure tool. It is 'idle', 'measuring' from `start`, or 'measured' to `end`. It snaps to wall faces. */
import { createMeasure } from '../measures.js';
import { snapPoint } from '../snapping/snapPoint.js';

const snapToFaces = (point, anchor, { level, tolerances }) => {
  const edges = [
    ...level.outsideEdges,
    ...[...level.rooms, ...level.courtyards].flatMap(room => room.edges),
  ];
  const outlines = [...level.openings, ...level.stairs].map(
    ({ outline }) => outline,
  );
  return snapPoint(point, {
    anchor,
    corners: [...edges.map(edge => edge.start), ...outlines.flat()],
    segments: edges,
    tolerances,
  });
};

const getOverlay = ({ start, end }) => ({
  markers: [start, end].filter(Boolean),
  measures: end ? [createMeasure(start, end, 0)] : [],
});

const trackPointer = (state, { origin, point, isDrag }, context) => {
  const isContinued = state.phase === 'measuring' && !isDrag;
  const start = isContinued
    ? state.start
    : snapToFaces(origin, null, context).point;
  if (!isDrag && !isContinued) {
    return {
      state: { phase: 'measuring', start },
      overlay: { ...getOverlay(state), markers: [start] },
    };
  }
  const { point: end, guides } = snapToFaces(point, start, context);
  return {
    state: { phase: 'measured', start, end },
    overlay: { ...getOverlay({ start, end }), guides },
  };
};

export const measureTool = {
  initialState: { phase: 'idle' },
  track: trackPointer,
  getOverlay,
};
