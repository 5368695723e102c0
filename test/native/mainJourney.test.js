import { PDFDocument } from '@cantoo/pdf-lib';
import { screen, waitFor } from '@testing-library/react-native';

import { launchPhoneApp, listSharedFiles } from '../support/native/phoneApp.js';

import { loadExporter } from '../../src/services/export/loadExporter.js';
import { typeInField } from '../support/native/estimateActions.js';
import { waitForFirstFrame } from '../support/native/phoneGraphicsModules.js';
import {
  drawRoom,
  layOutCanvas,
  readFloorArea,
  readLiveTotal,
} from '../support/native/planActions.js';
import {
  preloadScreens,
  pressButton,
  pressControl,
} from '../support/native/renderApp.js';

const createBlankProject = async name => {
  await pressButton('New project');
  await pressButton(/Blank plan/);
  await typeInField('Project name', name);
  await pressControl('radio', /Metric/);
  await pressButton('Create project');
  await layOutCanvas();
};

const takeSnapshot = async () => {
  await pressButton('3D');
  await waitForFirstFrame();
  await pressButton('Take a snapshot');
  await screen.findByText(/Snapshot saved/);
  await pressButton('Back');
};

const calibrateCement = async price => {
  await pressButton('Estimate');
  await typeInField('Price of one bag', price);
  await pressButton('Use this price');
  await pressButton('Back');
};

const sharePdf = async () => {
  await pressButton('Export');
  await pressButton('Share PDF');
  await waitFor(() => expect(listSharedFiles()).toHaveLength(1), {
    timeout: 60_000,
  });
  return listSharedFiles()[0];
};

const readTotal = () => Number(readLiveTotal().replace(/[^\d.]/g, ''));

beforeAll(async () => {
  await preloadScreens(['PlanEditor', 'Viewer', 'Estimate', 'Export']);
  await loadExporter();
});

test('a room is drawn, seen in 3D, priced, shared as a PDF and kept', async () => {
  await launchPhoneApp();
  await createBlankProject('Maison d’été');

  await drawRoom([0, 0], [5, 4]);
  expect(readFloorArea()).toBe('20.00 m²');

  await takeSnapshot();

  const referenceTotal = readTotal();
  await calibrateCement('12');
  expect(readTotal() / referenceTotal).toBeCloseTo(1.2);

  const { path, type, bytes } = await sharePdf();
  expect(path).toBe('/caches/exports/Maison d’été.pdf');
  expect(type).toBe('application/pdf');
  const pdf = await PDFDocument.load(new Uint8Array(bytes));
  expect(pdf.getTitle()).toContain('Maison d’été');
  // The filter of an embedded JPEG, which is the snapshot.
  expect(bytes.includes('/DCTDecode')).toBe(true);

  screen.unmount();
  await launchPhoneApp();
  expect(screen.getByText('Maison d’été')).toBeOnTheScreen();
});
