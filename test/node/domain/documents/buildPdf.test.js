import { test } from 'node:test';
import { expect } from 'expect';

import {
  editLine,
  presentEstimate,
  presentMaterials,
} from '../../../../src/domain/estimate/index.js';
import en from '../../../../src/locales/en/index.js';
import {
  addCustomLine,
  applyBuilderPrices,
  createDocumentOptions,
  createQuickProject,
  renameRooms,
} from '../../../support/documents/documentOptions.js';
import { exportPdf } from '../../../support/documents/exportPdf.js';
import {
  findPixels,
  normalizeSpaces,
} from '../../../support/documents/readPdf.js';
import { createSnapshotImage } from '../../../support/documents/snapshots.js';
import { applyEdit, SLAB_LINE_ID } from '../../../support/estimates.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../../../support/storedProjects.js';

const house = applyBuilderPrices(createFinalizedTemplate('bedroom3'));
const options = createDocumentOptions(house);
const estimate = presentEstimate(house, options);
const grandTotalRow = `Grand total ${estimate.totals.at(-1).text}`;
const pdf = await exportPdf(house, { settings: { isMarginFolded: false } });

const listMissing = (text, expectedTexts) =>
  expectedTexts.filter(expected => !text.includes(normalizeSpaces(expected)));

/** Lists the horizontal text that overlaps other text or is within 7.5 mm of a page edge. */
const listLayoutFaults = ({ pages }) =>
  pages.flatMap(({ textRuns, widthMm, heightMm }) => {
    const runs = textRuns.filter(run => !run.isRotated);
    const overlaps = (first, second) =>
      Math.min(first.right, second.right) - Math.max(first.left, second.left) >
        0.1 &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) >
        0.7;
    return runs
      .filter(
        run =>
          Math.min(
            run.left,
            run.top,
            widthMm - run.right,
            heightMm - run.bottom,
          ) < 7.5 || runs.some(other => other !== run && overlaps(run, other)),
      )
      .map(run => run.text);
  });

test('every page has its number, the date and the disclaimer', () => {
  const missing = pdf.pages.flatMap(({ text }, index) =>
    listMissing(text, [
      `Page ${index + 1} of ${pdf.pages.length}`,
      'Mar 14, 2027',
      en.common.disclaimer,
    ]),
  );
  expect(missing).toEqual([]);
});

test('the first page sums up the estimate', () => {
  const { formatArea, formatMoney } = options.formatter;
  const { floorArea, costPerArea, confirmedPct } = estimate.summary;
  const missing = listMissing(pdf.pages[0].text, [
    `Floor area ${formatArea(floorArea)}`,
    `Cost per m² ${formatMoney(costPerArea)}`,
    `Share on confirmed prices ${confirmedPct}%`,
    ...estimate.lots.map(
      lot => `${lot.name} ${lot.shareText} ${lot.subtotalText}`,
    ),
    ...estimate.totals.map(({ label, text }) => `${label} ${text}`),
  ]);
  expect(missing).toEqual([]);
});

test('the summary points to the page on which each section starts', () => {
  const entries = [...pdf.pages[0].text.matchAll(/· ([\w ]+), p\. (\d+)/g)];
  const foundTitles = entries
    .filter(([, title, pageNumber]) =>
      pdf.pages[pageNumber - 1].text.includes(title),
    )
    .map(([, title]) => title);
  expect(foundTitles).toEqual([
    'Detailed estimate',
    'Basis of the estimate',
    'Materials list',
  ]);
});

test('every line prints, with a mark only on an estimated price', () => {
  const rows = estimate.lots.flatMap(lot => [
    ...lot.lines.map(line =>
      [
        line.description,
        line.quantityText,
        line.unit,
        line.unitPriceText,
        line.estimated && 'est.',
        line.totalText,
      ]
        .filter(Boolean)
        .join(' '),
    ),
    `${lot.name} subtotal ${lot.subtotalText}`,
  ]);
  expect(listMissing(pdf.text, rows)).toEqual([]);
});

test('a page that continues a lot repeats its table header', () => {
  const linePages = pdf.pages.filter(page => page.text.includes(' est. $'));
  expect(linePages.length).toBeGreaterThan(2);
  for (const { text } of linePages) {
    expect(text.split(' est. $')[0]).toContain(
      'No. Description Quantity Unit Unit price Amount',
    );
  }
});

test('the assumptions and exclusions follow the last lot', () => {
  expect(pdf.text).toMatch(
    /Finishes subtotal .* Assumptions .* Not included .*Land/,
  );
});

test('a total in reference prices says so', async () => {
  const { text } = await exportPdf(createQuickProject());
  expect(text.match(/Grand total [^$]*/g)).toEqual(
    Array(3).fill('Grand total (reference prices) '),
  );
});

test('a version without prices has the quantities and no money', async () => {
  const { text } = await exportPdf(house, { settings: { hasPrices: false } });
  const [line] = estimate.lots[0].lines;
  expect(text).toContain(`${line.description} ${line.quantityText}`);
  expect(text).not.toMatch(/\$|%|margin|contingency/i);
});

test('by default the margin is never named, which leaves the total unchanged', async () => {
  const { text } = await exportPdf(house);
  expect(text).toContain(grandTotalRow);
  expect(text).not.toMatch(/margin/i);
});

test('imperial units leave the total unchanged', async () => {
  const { pages } = await exportPdf({ ...house, unitSystem: 'imperial' });
  expect(listMissing(pages[0].text, [grandTotalRow, 'Cost per ft²'])).toEqual(
    [],
  );
});

test('"Prepared for" and "Prepared by" print only when they are filled in', async () => {
  const { text } = await exportPdf(house, {
    settings: { preparedFor: 'The bank' },
  });
  expect(text).toContain('Prepared for The bank');
  expect(text).not.toContain('Prepared by');
});

test('the materials of one lot can be exported alone', async () => {
  const { text } = await exportPdf(house, { scope: { lot: 'roofing' } });
  const rows = presentMaterials(house, {
    ...options,
    lot: 'roofing',
    isMarginFolded: true,
  }).map(row => `${row.quantityText} ${row.unit} ${row.costText}`);
  expect(listMissing(text, ['Materials list – Roofing', ...rows])).toEqual([]);
  expect(text).not.toMatch(/Grand total|Scale|Floor tiles/);
});

const exportMagentaSnapshot = fields => {
  const { snapshot, bytes } = createSnapshotImage([255, 0, 255]);
  return exportPdf(
    { ...house, snapshots: [{ ...snapshot, ...fields }] },
    { images: new Map([[snapshot.mediaId, bytes]]) },
  );
};

const findMagentaPixels = ({ bytes }) =>
  findPixels(bytes, {
    pixelsPerMm: 1,
    isMatch: ([red, green, blue]) => red > 240 && green < 20 && blue > 240,
  });

test('a snapshot is the summary’s picture', async () => {
  const pixels = await findMagentaPixels(await exportMagentaSnapshot());
  expect(pixels.length).toBeGreaterThan(100 * 70);
});

test('a snapshot of an earlier house is not the summary’s picture', async () => {
  const result = await exportMagentaSnapshot({ houseHash: 1 });
  expect(await findMagentaPixels(result)).toEqual([]);
});

test('a snapshot of an earlier house has a caption that says so', async () => {
  const { text } = await exportMagentaSnapshot({ houseHash: 1 });
  expect(text).toContain('An earlier version of the house');
});

test('a snapshot whose image is missing or unreadable is left out and counted', async () => {
  const snapshots = [
    [0, 0, 0],
    [9, 9, 9],
  ].map(color => createSnapshotImage(color).snapshot);
  const result = await exportPdf(
    { ...house, snapshots },
    { images: new Map([[snapshots[0].mediaId, new Uint8Array(20)]]) },
  );
  expect(result.missingSnapshotCount).toBe(2);
  expect(result.text).not.toContain('3D view');
});

test('a project with nothing to print is refused', async () => {
  await expect(exportPdf(createFinalizedProject())).rejects.toMatchObject({
    messageKey: 'documents:refusals.noContent',
  });
});

test('the longest names and largest amounts print whole, without overlapping', async () => {
  const name = 'W'.repeat(80);
  const description = 'Großes Einfahrtstor '.repeat(10).trim();
  const project = addCustomLine(
    renameRooms({ ...house, name, currency: 'NGN' }, name),
    {
      description,
      quantity: 9,
      unitPrice: 1e11,
    },
  );
  const result = await exportPdf(project, {
    settings: { preparedFor: 'M'.repeat(120), preparedBy: 'Œuvre '.repeat(20) },
  });
  expect(result.pages[0].text.replaceAll(' ', '')).toContain(name);
  expect(
    listMissing(result.text, [description, 'NGN 1,035,000,000,000.00']),
  ).toEqual([]);
  expect(listLayoutFaults(result)).toEqual([]);
});

const SAMPLE_PROJECTS = {
  studio: createFinalizedTemplate('studio'),
  villa: createFinalizedTemplate('villa'),
  'apartment block': createFinalizedTemplate('apartmentBlock'),
  'quick estimate': createQuickProject(),
};

for (const [name, project] of Object.entries(SAMPLE_PROJECTS)) {
  for (const [unitSystem, language] of [
    ['metric', 'en'],
    ['imperial', 'fr'],
  ]) {
    test(`no text overlaps or is untranslated: ${name}, ${unitSystem}, ${language}`, async () => {
      const result = await exportPdf({ ...project, unitSystem }, { language });
      expect(listLayoutFaults(result)).toEqual([]);
      expect(result.text).not.toMatch(/[a-z]\.[a-z]{2}|undefined|NaN|{{/);
    });
  }
}

test('a request for quotation says which work includes its materials', async () => {
  const project = applyEdit(house, editLine, SLAB_LINE_ID, {
    unitPrice: 200,
    includesMaterials: true,
    description: 'Slab',
  });
  const { text } = await exportPdf(project, { settings: { hasPrices: false } });
  expect(text).toContain('Slab (materials included)');
});
