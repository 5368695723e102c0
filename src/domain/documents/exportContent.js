/** What a project can export, and what its settings select. */
import { getBuilding } from '../building/index.js';
import { listMaterials, summarizeEstimate } from '../estimate/index.js';
import { getExportSettings } from './exportSettings.js';

/** `levels` are the building's. A `scope` of `{ lot }` limits an export to the materials of that lot, or of all for null. */
export const getAvailableContent = (project, scope = null) => {
  const hasMaterials = listMaterials(project, { lot: scope?.lot }).length > 0;
  if (scope) {
    return { levels: [], snapshots: [], hasEstimate: false, hasMaterials };
  }
  return {
    levels: getBuilding(project).levels.filter(level => level.walls.length > 0),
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
