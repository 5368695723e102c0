/** What a project can export, and what its settings select. */
import { getBuilding } from '../building/index.js';
import { listMaterials, summarizeEstimate } from '../estimate/index.js';
import { TOLERANCE } from '../geometry/point.js';
import { getExportSettings } from './exportSettings.js';

/** Returns the building's levels that have something to draw. */
export const listDrawnLevels = project =>
  getBuilding(project).levels.filter(level =>
    level.walls.some(wall => wall.length > TOLERANCE),
  );

/** A `scope` of `{ lot }` limits an export to the materials of that lot, or of all for null. */
export const getAvailableContent = (project, scope = null) => {
  const hasMaterials = listMaterials(project, { lot: scope?.lot }).length > 0;
  if (scope) {
    return { levels: [], snapshots: [], hasEstimate: false, hasMaterials };
  }
  return {
    levels: listDrawnLevels(project),
    snapshots: project.snapshots,
    hasEstimate: summarizeEstimate(project).lines.length > 0,
    hasMaterials,
  };
};

export const getSelectedContent = (project, scope = null) => {
  const available = getAvailableContent(project, scope);
  if (scope) {
    return available;
  }
  const settings = getExportSettings(project);
  return {
    levels: available.levels.filter(
      ({ id }) => !settings.excludedLevelIds.includes(id),
    ),
    snapshots: available.snapshots.filter(
      ({ id }) => !settings.excludedSnapshotIds.includes(id),
    ),
    hasEstimate: available.hasEstimate && settings.hasEstimate,
    hasMaterials: available.hasMaterials && settings.hasMaterials,
  };
};

export const isContentEmpty = content =>
  content.levels.length + content.snapshots.length === 0 &&
  !content.hasEstimate &&
  !content.hasMaterials;
