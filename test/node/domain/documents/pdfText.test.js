import { test } from 'node:test';
import { expect } from 'expect';

import { getBounds } from '../../../../src/domain/geometry/bounds.js';
import { CURRENCIES } from '../../../../src/utils/currencies.js';
import {
  addCustomLine,
  createRoomProject,
  renameRooms,
} from '../../../support/documents/documentOptions.js';
import { exportPdf, PLANS_ONLY } from '../../../support/documents/exportPdf.js';
import { findPixels } from '../../../support/documents/readPdf.js';
import { createFinalizedProject } from '../../../support/storedProjects.js';

const PIXELS_PER_MM = 16;

const exportRoomNamed = name =>
  exportPdf(renameRooms(createRoomProject(5.2, 4.2), name), {
    settings: PLANS_ONLY,
  });

/** Counts the glyphs of a run on the first page, as the stretches of inked pixel columns. */
const countPrintedGlyphs = async ({ bytes, pages }, text) => {
  const { left, right, top, bottom } = pages[0].textRuns.find(
    run => run.text === text,
  );
  const points = await findPixels(bytes, {
    pixelsPerMm: PIXELS_PER_MM,
    area: { left, top, width: right - left, height: bottom - top },
    isMatch: ([red]) => red < 100,
  });
  const columns = new Set(points.map(([x]) => Math.round(x * PIXELS_PER_MM)));
  return [...columns].filter(column => !columns.has(column - 1)).length;
};

test('Cyrillic, accents and currency signs print and can be extracted', async () => {
  const name = 'Кухня ő m² ₦ ₹';
  const pdf = await exportRoomNamed(name);
  expect(pdf.text).toContain(name);
  expect(await countPrintedGlyphs(pdf, name)).toBe(10);
});

test('an emoji is left out, with no box in its place', async () => {
  const pdf = await exportRoomNamed('Den 👩‍🍳️ one');
  expect(await countPrintedGlyphs(pdf, 'Den one')).toBe(6);
});

test('1000 EUR in French prints as "1 000,00 €"', async () => {
  const project = addCustomLine(
    createFinalizedProject({ currency: 'EUR', contingencyPct: 0 }),
  );
  const pdf = await exportPdf(project, { language: 'fr' });
  expect(pdf.text).toContain('Total général 1 000,00 €');
  expect(await countPrintedGlyphs(pdf, '1 000,00 €')).toBe(8);
});

test('an accent with no composed letter prints over its own letter', async () => {
  const getInkBounds = async name => {
    const { bytes, pages } = await exportRoomNamed(name);
    const { left, top } = pages[0].textRuns.find(run =>
      run.text.startsWith('ọ'),
    );
    const points = await findPixels(bytes, {
      pixelsPerMm: PIXELS_PER_MM,
      area: { left: left - 2, top, width: 6, height: 2.5 },
      isMatch: ([red]) => red < 100,
    });
    return getBounds(points);
  };
  const plain = await getInkBounds('ọ');
  const accented = await getInkBounds('ọ\u0300');
  expect(accented).toMatchObject({ minX: plain.minX, maxX: plain.maxX });
  expect(accented.minY).toBeLessThan(plain.minY);
});

test('letters that the font lacks are marked as omitted, and reported', async () => {
  const pdf = await exportRoomNamed('Kitchen 厨房');
  expect(pdf.text).toContain('Kitchen […]');
  expect(pdf.omittedCharacters).toEqual(['厨', '房']);
});

test('a name with nothing printable gives way to the default name', async () => {
  const pdf = await exportPdf(
    createRoomProject(5, 4, { name: 'بيت العائلة' }),
    { settings: PLANS_ONLY },
  );
  expect(pdf.text).toContain('Project House project');
});

test('a currency sign that the font lacks prints as its code', async () => {
  expect((await exportRoomNamed('Shop ৳500')).text).toContain('Shop BDT 500');
});

test('every currency’s symbol can be printed, in both languages', async () => {
  const amounts = ['en', 'fr'].flatMap(language =>
    ['symbol', 'narrowSymbol'].flatMap(currencyDisplay =>
      CURRENCIES.map(currency =>
        (1000).toLocaleString(language, {
          style: 'currency',
          currency,
          currencyDisplay,
        }),
      ),
    ),
  );
  const pdf = await exportRoomNamed([...new Set(amounts.join(''))].join(''));
  expect(pdf.omittedCharacters).toEqual([]);
});
