// This entry needs neither Blob nor Worker, which Hermes lacks.
import writeExcelFile from 'write-excel-file/universal-single-thread';

import { createDocumentContext } from '../documentContext.js';
import { getAvailableContent } from '../exportContent.js';
import {
  BAND,
  createFullWidthRow,
  createHeadRows,
  createSheet,
  createTextCell,
  FONT_SIZE,
} from './cells.js';
import { createEstimateSheet } from './estimateSheet.js';
import { createMaterialSheet } from './materialSheet.js';

const BASIS_COLUMNS = [
  { key: 'assumption', width: 44 },
  { key: 'value', width: 56 },
];

const createBasisSheet = context => {
  const { t, basis } = context;
  const exclusionRows = [
    createFullWidthRow(BASIS_COLUMNS, t('estimate:basis.exclusions'), BAND),
    ...basis.exclusions.map(text => createFullWidthRow(BASIS_COLUMNS, text)),
  ];
  return createSheet(context, {
    name: t('documents:sheetNames.basis'),
    columns: BASIS_COLUMNS,
    rows: [
      ...createHeadRows(context, BASIS_COLUMNS, basis.title),
      ...basis.assumptions.map(({ label, value }) => [
        createTextCell(label),
        createTextCell(value),
      ]),
      ...(basis.exclusions.length > 0 ? exclusionRows : []),
    ],
  });
};

/** Resolves to the bytes of an .xlsx file. `options` is `{ project, t, formatter, scope?, date? }`. */
export const buildSpreadsheet = async options => {
  const context = createDocumentContext(options);
  const { hasEstimate, hasMaterials } = getAvailableContent(
    options.project,
    options.scope,
  );
  const sheets = [
    hasEstimate && createEstimateSheet(context),
    hasMaterials && createMaterialSheet(context),
    hasEstimate && createBasisSheet(context),
  ].filter(Boolean);
  const file = writeExcelFile(sheets, {
    fontFamily: 'Calibri',
    fontSize: FONT_SIZE,
  });
  return new Uint8Array(await file.toArrayBuffer());
};
