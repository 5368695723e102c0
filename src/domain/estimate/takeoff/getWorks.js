/** The take-off: every work that a project's plan or room list needs. */
import { runToEnd } from '../../../utils/slices.js';
import { createGeneratorCache } from '../../building/memoize.js';
import { WORK_CODES } from '../catalog/works.js';
import { createCatalogComparator } from '../lines.js';
import { DEFAULT_METHOD, getEstimateSettings } from '../settings.js';
import { listFinishWorks } from './finishes.js';
import { listGroundworks } from './groundworks.js';
import { listJoineryWorks } from './joinery.js';
import { listMasonryWorks } from './masonry.js';
import { measurePlan } from './measurePlan.js';
import { measureQuickRooms } from './measureQuickRooms.js';
import { listRoofingWorks } from './roofing.js';
import { listElectricalWorks, listPlumbingWorks } from './services.js';
import { listStructureWorks } from './structure.js';
import { mergeWorks } from './work.js';

const compareWorks = createCatalogComparator(WORK_CODES);

function* measureHouse(project, settings) {
  const measurements =
    project.kind === 'quick'
      ? measureQuickRooms(project, settings)
      : yield* measurePlan(project, settings);
  const { levels, roof } = measurements;
  return {
    ...measurements,
    levels: levels.map((level, index) => ({
      ...level,
      isUnderSlab:
        level.slab.area > 0 &&
        (roof.isFlat || levels[index + 1]?.slab.area > 0),
    })),
    storeyCount: levels.filter(level => level.slab.area > 0).length,
    rooms: levels.flatMap(level => level.rooms),
    openings: levels.flatMap(level => level.openings),
  };
}

function* takeOffWorks(project) {
  if (project.kind === 'quick' && project.quickRooms.length === 0) {
    return [];
  }
  const settings = getEstimateSettings(project);
  const house = yield* measureHouse(project, settings);
  const works = [
    ...listGroundworks(house, settings),
    ...listStructureWorks(house, settings),
    ...listMasonryWorks(house, settings),
    ...listRoofingWorks(house, settings),
    ...listJoineryWorks(house),
    ...listPlumbingWorks(house, settings),
    ...listElectricalWorks(house, settings),
    ...listFinishWorks(house, project),
  ];
  yield;
  return mergeWorks(works).sort(compareWorks);
}

const getCachedWorks = createGeneratorCache();

export const getWorksInSlices = project => {
  const { kind, levels, quickRooms, roof, finishes } = project;
  const settings = getEstimateSettings(project);
  const methodValues = Object.keys(DEFAULT_METHOD).map(name => settings[name]);
  return getCachedWorks(
    levels,
    [kind, quickRooms, roof, finishes, ...methodValues],
    () => takeOffWorks(project),
  );
};

export const getWorks = project => runToEnd(getWorksInSlices(project));
