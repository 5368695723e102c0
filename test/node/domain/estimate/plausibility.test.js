/** The templates against the bands of docs/estimating.md. */
import { test } from 'node:test';
import { expect } from 'expect';

import { getBuilding } from '../../../../src/domain/building/index.js';
import { summarizeEstimate } from '../../../../src/domain/estimate/index.js';
import { TEMPLATES } from '../../../../src/domain/templates/index.js';
import {
  createQuickProject,
  getMaterialQuantity,
} from '../../../support/estimates.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const COMMON_BANDS = {
  costInBags: [28, 60],
  labour: [25, 50],
  sitePrep: [1, 6],
  foundations: [7, 26],
  structure: [6, 35],
  masonry: [4, 16],
  roofing: [3, 22],
  joinery: [5, 15],
  plumbing: [4, 15],
  electrical: [3, 9],
  finishes: [14, 35],
};
const BUNGALOW_BANDS = {
  cement: [2.3, 4.5],
  rebar: [8, 25],
  blocks: [18, 35],
  sand: [0.3, 0.7],
};
const SLAB_BANDS = {
  cement: [3.5, 6.5],
  rebar: [25, 60],
  blocks: [14, 30],
  sand: [0.35, 0.8],
};

// Half of the floor area is under a slab, so each limit lies midway between the two above.
const MIXED_BANDS = {
  cement: [2.9, 5.5],
  rebar: [16.5, 42.5],
  blocks: [16, 32.5],
  sand: [0.325, 0.75],
};

const MATERIAL_BANDS = {
  villa: MIXED_BANDS,
  duplex: MIXED_BANDS,
  apartmentBlock: SLAB_BANDS,
};

/** The figures that the docs report as outside their band. */
const DOCUMENTED_OUTLIERS = {
  bedroom4: ['sand'],
  villa: ['costInBags', 'cement', 'sand'],
  duplex: ['sand'],
  apartmentBlock: ['structure'],
};

const measureIntensities = project => {
  const { subtotal, lots, costSplit } = summarizeEstimate(project);
  const { builtArea } = getBuilding(project);
  const getPerArea = code => getMaterialQuantity(project, code) / builtArea;
  return {
    costInBags: subtotal / 10 / builtArea,
    labour: costSplit[0].sharePct,
    cement: getPerArea('cement'),
    rebar: getPerArea('rebar'),
    blocks: getPerArea('sandcrete150') + getPerArea('sandcrete225'),
    sand: getPerArea('sand'),
    ...Object.fromEntries(
      lots.map(lot => [lot.lot, (100 * lot.subtotal) / subtotal]),
    ),
  };
};

const listOutliers = (figures, bands, tolerance) =>
  Object.keys(bands).filter(name => {
    const [min, max] = bands[name];
    return !(
      figures[name] >= min * (1 - tolerance) &&
      figures[name] <= max * (1 + tolerance)
    );
  });

TEMPLATES.forEach(({ id }) => {
  const project = createFinalizedTemplate(id);
  const figures = measureIntensities(project);
  const bands = { ...COMMON_BANDS, ...(MATERIAL_BANDS[id] ?? BUNGALOW_BANDS) };

  test(`${id} lies within every band, apart from its documented outliers`, () => {
    expect(listOutliers(figures, bands, 0)).toEqual(
      DOCUMENTED_OUTLIERS[id] ?? [],
    );
  });

  test(`${id} misses no band by more than 10%`, () => {
    expect(listOutliers(figures, bands, 0.1)).toEqual([]);
  });

  if (project.levels.length === 1) {
    test(`a quick estimate of the rooms of ${id} is within 15% of its plan's`, () => {
      const { rooms } = getBuilding(project).levels[0];
      const quickProject = createQuickProject(
        rooms.map(room => [room.type, room.area]),
      );
      const ratio =
        summarizeEstimate(quickProject).grandTotal /
        summarizeEstimate(project).grandTotal;
      expect(Math.abs(ratio - 1)).toBeLessThan(0.15);
    });
  }
});
