/** `options` is `{ project, t, formatter, scope }` throughout. */
import { zipSync } from 'fflate';

import { FONT_ASSETS } from '../../assets/fonts.js';
import { fontFamilies } from '../../constants/theme.js';
import { buildDxf } from '../../domain/documents/dxf/buildDxf.js';
import { getSelectedContent } from '../../domain/documents/exportContent.js';
import { getExportSettings } from '../../domain/documents/exportSettings.js';
import { buildPdf, layOutPdf } from '../../domain/documents/pdf/buildPdf.js';
import { buildSpreadsheet } from '../../domain/documents/spreadsheet/buildSpreadsheet.js';
import { getEstimateSettings } from '../../domain/estimate/index.js';
import { getLevelName } from '../../domain/project/names.js';
import { createFile } from './createFile.js';
import { readImages } from './readImages.js';

/** Names the versions apart, so that prices or a margin are not sent out by mistake. */
const getNameParts = ({ project, t, scope }) => {
  const { hasPrices, isMarginFolded } = getExportSettings(project);
  const showsCosts =
    !isMarginFolded && getEstimateSettings(project).marginPct > 0;
  return {
    name: project.name,
    detail: [
      scope && t('documents:sheetNames.materials'),
      scope?.lot && t(`common:lots.${scope.lot}`),
      !hasPrices && t('documents:fileNames.noPrices'),
      hasPrices && showsCosts && t('documents:fileNames.costPrices'),
    ]
      .filter(Boolean)
      .join(' - '),
  };
};

const readPdfInputs = async (services, options) => {
  const { snapshots } = getSelectedContent(options.project, options.scope);
  const readFont = family => services.assetFiles.read(FONT_ASSETS[family]);
  const [regular, semibold, images] = await Promise.all([
    readFont(fontFamilies.regular),
    readFont(fontFamilies.semibold),
    readImages(
      services,
      snapshots.map(snapshot => snapshot.mediaId),
    ),
  ]);
  return { ...options, fontBytes: { regular, semibold }, images };
};

export const createPdfPreview = async (services, options) =>
  (await layOutPdf(await readPdfInputs(services, options))).pages;

export const createPdfFile = async (services, options) => {
  const { t } = options;
  const { bytes, omittedCharacters, missingSnapshotCount } = await buildPdf(
    await readPdfInputs(services, options),
  );
  return createFile({
    ...getNameParts(options),
    extension: 'pdf',
    bytes,
    warnings: [
      omittedCharacters.length > 0 &&
        t('documents:warnings.omittedCharacters', {
          example: omittedCharacters[0],
        }),
      missingSnapshotCount > 0 &&
        t('documents:warnings.missingImages', { count: missingSnapshotCount }),
    ],
  });
};

export const createSpreadsheetFile = async options =>
  createFile({
    ...getNameParts(options),
    extension: 'xlsx',
    bytes: await buildSpreadsheet(options),
  });

/** One of the building's `levels` gives a DXF file, and several give a ZIP archive of them. */
export const createDxfFile = async ({ levels, ...options }) => {
  const { project, t } = options;
  const createLevelFile = (level, prefix = '') =>
    createFile({
      name: project.name,
      detail: prefix + getLevelName(level, level.index, t),
      extension: 'dxf',
      bytes: buildDxf({ ...options, levelId: level.id }),
    });
  if (levels.length === 1) {
    return createLevelFile(levels[0]);
  }
  // The number keeps levels of the same name apart, and in order.
  const entries = levels
    .map(level =>
      createLevelFile(level, `${String(level.index).padStart(2, '0')} `),
    )
    .map(({ name, bytes }) => [name, bytes]);
  return createFile({
    name: project.name,
    detail: 'DXF',
    extension: 'zip',
    bytes: zipSync(Object.fromEntries(entries)),
  });
};
