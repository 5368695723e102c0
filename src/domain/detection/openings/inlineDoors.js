/** Finds the doors that leave no gap, because their threshold is drawn, by sliding a swing along each wall face. */
import { getAxisPoint, getIntervalOverlap } from '../../geometry/segment.js';
import { createBand } from '../band.js';
import { listSteps } from '../statistics.js';
import { findSwing, listLeafRays, scoreArc } from './swing.js';

const RADII = listSteps(0.55, 1.15, 0.04);
const HINGE_STEP = 0.04;
const MIN_ARC_SCORE = 0.84;
const MIN_DOOR_SCORE = 0.98;

/** Returns a gap with its `swing` for each quarter circle that is centred on the wall, best first. */
export function* findInlineDoors(wall, edges) {
  const arcs = [];
  for (const side of [1, -1]) {
    for (const alongSign of [1, -1]) {
      const rays = listLeafRays(wall, alongSign, side);
      for (const depth of listSteps(
        0,
        Math.min(0.2, wall.thickness / 2),
        0.05,
      )) {
        for (const along of listSteps(0, wall.length, HINGE_STEP)) {
          const pivot = getAxisPoint(
            wall,
            along,
            side * (wall.thickness / 2 - depth),
          );
          for (const radius of RADII) {
            const far = along + alongSign * radius;
            const score =
              far > 0 &&
              far < wall.length &&
              scoreArc(edges, pivot, rays, radius, MIN_ARC_SCORE);
            if (score >= MIN_ARC_SCORE) {
              arcs.push({
                from: Math.min(along, far),
                to: Math.max(along, far),
                score,
              });
            }
          }
        }
        yield;
      }
    }
  }
  const doors = [];
  const tried = [];
  for (const arc of arcs.sort((a, b) => b.score - a.score)) {
    if (tried.every(other => getIntervalOverlap(arc, other) < 0.15)) {
      const gap = createBand(
        getAxisPoint(wall, arc.from),
        getAxisPoint(wall, arc.to),
        wall.thickness,
      );
      const swing = findSwing(edges, gap);
      tried.push(arc);
      if (swing.score >= MIN_DOOR_SCORE)
        doors.push({ ...gap, swing, kind: 'inlineDoor' });
      yield;
    }
  }
  return doors;
}
