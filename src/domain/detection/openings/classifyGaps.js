import { getSideRegions, mapRegions, OUTSIDE } from '../regions.js';

const classifyGap = ({ swing, lines, length }, isExterior) => {
  if (lines.length === 0)
    return swing.score > 0 || length < 1.1 ? 'door' : 'passage';
  if (!isExterior)
    return swing.score < 0.6 && lines.length > 2 ? 'window' : 'door';
  return swing.score >= 0.87 && swing.leafCount === 1 ? 'door' : 'window';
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
