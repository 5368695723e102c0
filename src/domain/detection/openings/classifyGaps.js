import { getSideRegions, mapRegions, OUTSIDE } from '../regions.js';

const classifyGap = ({ swing, lines, isDashed }, isExterior) => {
  const hasSymbol = swing.score >= 0.5;
  if (isDashed && !hasSymbol && !isExterior) return 'passage';
  if (lines.length === 0) return 'door';
  if (!isExterior) return !hasSymbol && lines.length > 2 ? 'window' : 'door';
  const isCasement =
    swing.leafCount === 2 ||
    (lines.length >= 2 && (swing.angleDeg < 90 || swing.radius < 0.68));
  return swing.score >= 0.75 && !isCasement ? 'door' : 'window';
};

export function* classifyGaps(walls, { darkness }) {
  const regions = yield* mapRegions(walls, darkness);
  return walls.map(wall => ({
    ...wall,
    gaps: wall.gaps.map(gap => ({
      ...gap,
      type: classifyGap(gap, getSideRegions(regions, gap).includes(OUTSIDE)),
    })),
  }));
}
