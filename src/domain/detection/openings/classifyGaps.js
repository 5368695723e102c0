import { isExternal, mapRegions } from '../regions.js';
import { hasDoorSymbol, OPEN_ANGLE_DEG } from './swing.js';

const MIN_INDOOR_SWING_SCORE = 0.5;
const MIN_ENTRANCE_WIDTH = 0.68;
const MAX_SINGLE_LINE_WINDOW_WIDTH = 2.25;

/** Some plans draw the swing of a window too, as two leaves, or as a narrow or part-open one behind a sill. */
const isCasement = ({ swing, lineCount }) =>
  swing.leafCount === 2 ||
  (lineCount >= 2 &&
    (swing.angleDeg < OPEN_ANGLE_DEG || swing.radius < MIN_ENTRANCE_WIDTH));

const classifyExternalGap = gap => {
  const isGate =
    gap.lineCount === 1 && gap.length > MAX_SINGLE_LINE_WINDOW_WIDTH;
  return gap.lineCount === 0 ||
    isGate ||
    (hasDoorSymbol(gap) && !isCasement(gap))
    ? 'door'
    : 'window';
};

const classifyInternalGap = ({ swing, isDashed, lineCount }) => {
  if (swing.score >= MIN_INDOOR_SWING_SCORE) {
    return 'door';
  }
  if (isDashed) {
    return 'passage';
  }
  // One or two lines are a sliding door.
  return lineCount > 2 ? 'window' : 'door';
};

/** Gives each gap of each wall its opening `type`. */
export function* classifyGaps(walls, { darkness }) {
  const regions = yield* mapRegions(walls, darkness);
  const addType = gap => ({
    ...gap,
    type: isExternal(regions, gap)
      ? classifyExternalGap(gap)
      : classifyInternalGap(gap),
  });
  return walls.map(wall => ({ ...wall, gaps: wall.gaps.map(addType) }));
}
