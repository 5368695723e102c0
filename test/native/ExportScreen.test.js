import '../../src/services/phone/polyfills.js';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { createQuickProject } from '../support/documents/documentOptions.js';
import { FONT_BYTES } from '../support/documents/fontBytes.js';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../support/native/renderApp.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../support/storedProjects.js';

const studio = createFinalizedTemplate('studio', { name: 'Our studio' });

const renderExport = async (project = studio, options) => {
  const shareFile = jest.fn(async () => 'shared');
  const pickFile = jest.fn();
  const app = await renderApp({
    project,
    routeName: 'Export',
    services: {
      sharing: { hasShareSheet: () => true, shareFile },
      filePicker: { pickFile },
      assetFiles: { read: async () => FONT_BYTES.regular },
    },
    ...options,
  });
  const shareWith = async buttonName => {
    shareFile.mockClear();
    await pressButton(buttonName);
    await waitFor(() => expect(shareFile).toHaveBeenCalled(), {
      timeout: 60_000,
    });
    return shareFile.mock.calls[0][0];
  };
  return { ...app, shareFile, pickFile, shareWith };
};

// Transforming the document libraries can take longer than a query's timeout.
beforeAll(() => import('../../src/services/export/exporter.js'));

test('one tap hands the PDF to the share sheet', async () => {
  const { shareWith } = await renderExport();
  const { name, mimeType, bytes } = await shareWith('Share PDF');
  expect([name, mimeType, strFromU8(bytes.subarray(0, 4))]).toEqual([
    'Our studio.pdf',
    'application/pdf',
    '%PDF',
  ]);
});

test('progress shows until the PDF is made', async () => {
  await renderExport();
  fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));
  expect(
    screen.getByRole('progressbar', { name: 'Making the PDF' }),
  ).toBeOnTheScreen();
  await waitFor(
    () => expect(screen.queryAllByRole('progressbar').length).toBe(0),
    { timeout: 60_000 },
  );
});

test('a failed share is shown, and can be tried again', async () => {
  const { shareFile, shareWith } = await renderExport();
  shareFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await shareWith(/Spreadsheet/);
  await screen.findByText(/could not be made or shared/);
  await shareWith(/Spreadsheet/);
  expect(screen.queryByText(/could not be made or shared/)).toBeNull();
});

test('the choices are stored with the project', async () => {
  const { readProject } = await renderExport();
  await pressControl('checkbox', /Materials/);
  await pressControl('radio', 'A3');
  await pressButton(/Prepared for and by/);
  fireEvent.changeText(screen.getByLabelText('Prepared for'), ' The bank ');
  await pressButton('Save');
  expect((await readProject()).exportSettings).toMatchObject({
    hasMaterials: false,
    paperSize: 'A3',
    preparedFor: 'The bank',
  });
});

test('with nothing ticked, the PDF cannot be shared', async () => {
  await renderExport(createQuickProject());
  await pressControl('checkbox', /Estimate/);
  await pressControl('checkbox', /Materials/);
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('a blank plan says what to do first', async () => {
  await renderExport(createFinalizedProject());
  expect(await screen.findByText(/draw a room first/)).toBeOnTheScreen();
});

test('the preview turns its pages', async () => {
  await renderExport();
  await pressButton('Preview');
  await pressButton('Next page');
  expect(screen.getByText(/^Page 2 of/)).toBeOnTheScreen();
});

test('a file without prices is named so', async () => {
  const { shareWith } = await renderExport(studio, {
    params: { content: 'materials', lot: 'roofing' },
  });
  await pressControl('switch', /Show prices/);
  expect((await shareWith('Share PDF')).name).toBe(
    'Our studio - Materials - Roofing - No prices.pdf',
  );
});

test('all levels of a villa are one archive of DXF files', async () => {
  const { shareWith } = await renderExport(
    createFinalizedTemplate('villa', { name: 'Villa' }),
  );
  await pressButton(/DXF drawing/);
  const { bytes } = await shareWith(/All levels/);
  expect(Object.keys(unzipSync(bytes))).toEqual([
    'Villa - 00 Ground floor.dxf',
    'Villa - 01 Floor 1.dxf',
  ]);
});

test('a backup made in Settings brings back a deleted project', async () => {
  const { shareWith, pickFile, projectRepository } = await renderExport(
    studio,
    {
      routeName: 'Settings',
      params: { projectId: undefined },
    },
  );
  const { bytes } = await shareWith(/Back up all projects/);
  await act(() => projectRepository.setDeleted(studio.id, true));
  pickFile.mockResolvedValue({
    size: bytes.length,
    readBytes: async () => bytes,
  });
  await pressButton(/Open a project file/);
  expect(await screen.findByText('“Our studio” added.')).toBeOnTheScreen();
});
