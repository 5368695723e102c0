import { getAxisPoint, getIntervalOverlap } from '../../geometry/segment.js';
import { areParallel, createBand, findCrossing, projectBand } from '../band.js';
import { getSideRegions, mapRegions, OUTSIDE } from '../regions.js';
import { haveSameThickness } from '../walls/selectPieces.js';
import { findInlineDoors } from './inlineDoors.js';
import { findInlineWindows, measureStations } from './inlineWindows.js';
import { findLinesInGap, shareSymbol } from './selectGaps.js';
import { findSwing } from './swing.js';

const MIN_SWING = 0.88;
const MIN_OUTER_THICKNESS = 0.28;

export function* findInlineOpenings(walls, { darkness, edges }, style) {
  const regions = yield* mapRegions(walls, darkness);
  const surveyed = [];
  for (const wall of walls) {
    const doors =
      style === 'outlined'
        ? (yield* findInlineDoors(wall, edges, MIN_SWING)).filter(
            door =>
              door.length >= 0.55 &&
              door.swing.hasArc &&
              wall.gaps.every(
                gap =>
                  getIntervalOverlap(
                    projectBand(wall, gap),
                    projectBand(wall, door),
                  ) < 0.15,
              ) &&
              ![...walls, ...surveyed].some(other =>
                other.gaps.some(gap => shareSymbol(door, gap)),
              ),
          )
        : [];
    const gaps = [
      ...wall.gaps,
      ...doors.map(door => ({
        ...door,
        lines: findLinesInGap(darkness, door),
      })),
    ];
    const taken = [
      ...gaps.map(gap => projectBand(wall, gap)),
      ...walls
        .filter(other => !areParallel(wall, other) && other.length > 0.9)
        .map(other => findCrossing(wall, other))
        .filter(Boolean),
    ];
    const stations =
      wall.length < 0.9 || wall.thickness < 0.1
        ? []
        : (yield* measureStations(darkness, wall.fitted ?? wall)).filter(
            ({ along }) =>
              !taken.some(
                ({ from, to }) => along > from - 0.03 && along < to + 0.03,
              ),
          );
    surveyed.push({ ...wall, gaps, stations });
  }
  const result = [];
  for (const { stations, ...wall } of surveyed) {
    const otherStations = surveyed
      .filter(other => haveSameThickness(wall.thickness, other.thickness))
      .flatMap(other => other.stations);
    const windows = findInlineWindows(stations, otherStations)
      .map(({ from, to }) =>
        createBand(
          getAxisPoint(wall, from),
          getAxisPoint(wall, to),
          wall.thickness,
        ),
      )
      .filter(
        gap =>
          getSideRegions(regions, gap).includes(OUTSIDE) ||
          (wall.thickness >= MIN_OUTER_THICKNESS && wall.length > 2.5),
      )
      .map(gap => ({
        ...gap,
        kind: 'inlineWindow',
        swing: findSwing(edges, gap),
        lines: findLinesInGap(darkness, gap),
      }));
    result.push({
      ...wall,
      gaps: [...wall.gaps, ...windows.filter(gap => gap.lines.length >= 2)],
    });
    yield;
  }
  return result;
}
