/** The entry of a Metro bundle that does the app's main job with no screens. */
import '../../../src/services/phone/polyfills.js';

import { decode as decodeJpeg } from 'jpeg-js';

import { findEnclosedSpaces } from '../../../src/domain/building/index.js';
import { buildDxf } from '../../../src/domain/documents/dxf/buildDxf.js';
import { buildPdf } from '../../../src/domain/documents/pdf/buildPdf.js';
import {
  readProjectFile,
  writeProjectFile,
} from '../../../src/domain/documents/projectFile.js';
import { buildSpreadsheet } from '../../../src/domain/documents/spreadsheet/buildSpreadsheet.js';
import { finalizeEdit } from '../../../src/domain/editing/finalizeEdit.js';
import {
  calibratePrices,
  summarizeEstimate,
} from '../../../src/domain/estimate/index.js';
import { addRoom } from '../../../src/domain/plan/edits/rooms.js';
import { createProject } from '../../../src/domain/project/entities.js';
import { createSceneBuilder } from '../../../src/domain/scene/createSceneBuilder.js';
import { buildTemplateFields } from '../../../src/domain/templates/index.js';
import { createI18n } from '../../../src/locales/createI18n.js';
import { createFormatter } from '../../../src/utils/format.js';
import { parseAmount } from '../../../src/utils/parse.js';
import { runToEnd } from '../../../src/utils/slices.js';
import { runDetection } from '../planImageDetection.js';

const PROJECT_FIELDS = {
  id: '6f1f1d0e-5c1b-4c8e-9d55-0b7f6f1f1d0e',
  name: 'Maison d’été',
  currency: 'XOF',
  createdAt: '2027-01-01T00:00:00.000Z',
};

const { t } = createI18n('fr');
const formatter = createFormatter({ language: 'fr', currency: 'XOF' });

const createPricedHouse = () => {
  const draft = createProject({
    ...PROJECT_FIELDS,
    ...buildTemplateFields('bedroom3'),
  });
  const project = finalizeEdit(draft, draft);
  const price = parseAmount('4 500', formatter);
  return finalizeEdit(project, calibratePrices(project, 'cement', { price }));
};

const project = createPricedHouse();

globalThis.mainJob = {
  drawRoom: corners => {
    const blankProject = createProject(PROJECT_FIELDS);
    const level = addRoom(blankProject.levels[0], corners, {
      thickness: 0.2,
      height: 3,
      material: 'default',
    });
    return summarizeEstimate(
      finalizeEdit(blankProject, { ...blankProject, levels: [level] }),
    );
  },

  summarizeEstimate: () => summarizeEstimate(project),
  translateProjectCount: count => t('projects:count', { count }),
  buildScene: () =>
    runToEnd(createSceneBuilder()(project, { view: 'overview' })),
  buildSpreadsheet: () => buildSpreadsheet({ project, t, formatter }),
  buildDxf: () =>
    buildDxf({ project, levelId: project.levels[0].id, t, formatter }),

  // Copying gives the libraries typed arrays of this realm.
  buildPdf: ({ regular, semibold }) =>
    buildPdf({
      project,
      t,
      formatter,
      fontBytes: {
        regular: new Uint8Array(regular),
        semibold: new Uint8Array(semibold),
      },
    }),

  reopenProjectFile: async hashBytes => {
    const bytes = await writeProjectFile({
      projects: [project],
      images: new Map(),
      hashBytes,
    });
    return readProjectFile({ bytes, hashBytes });
  },

  detectRooms: (jpegBytes, metresPerPixel) => {
    const pixels = decodeJpeg(new Uint8Array(jpegBytes), { useTArray: true });
    return findEnclosedSpaces(
      runDetection({ ...pixels, metresPerPixel }).walls,
    );
  },
};
