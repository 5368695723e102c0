import { test } from 'node:test';
import { expect } from 'expect';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { createI18n } from '../../../../src/locales/createI18n.js';
import {
  createBackupFile,
  createProjectFile,
  openProjectFile,
} from '../../../../src/services/export/projectFiles.js';
import { createMediaRepository } from '../../../../src/services/storage/mediaRepository.js';
import { createProjectRepository } from '../../../../src/services/storage/projectRepository.js';
import { isRefusal } from '../../../../src/utils/refusal.js';
import {
  applyBuilderPrices,
  createQuickProject,
} from '../../../support/documents/documentOptions.js';
import { createSnapshotImage } from '../../../support/documents/snapshots.js';
import { createMemoryServices } from '../../../support/memoryServices.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../../../support/storedProjects.js';

const { t } = createI18n('en');
const image = createSnapshotImage([200, 120, 40]);
const villa = applyBuilderPrices(
  createFinalizedTemplate('villa', {
    name: 'Villa',
    snapshots: [image.snapshot],
  }),
);
const quickProject = createQuickProject({ name: 'Кухня 🏠' });

const createDevice = async (projects = []) => {
  const services = createMemoryServices();
  const device = {
    ...services,
    projectRepository: createProjectRepository(services),
    mediaRepository: createMediaRepository(services),
  };
  for (const project of projects) {
    await device.projectRepository.saveProject(project);
    await device.mediaRepository.saveJpeg(image.bytes);
  }
  return device;
};

const listProjects = async ({ projectRepository }) => {
  const rows = await projectRepository.listRows();
  const stored = await Promise.all(
    rows.map(row => projectRepository.loadProject(row.id)),
  );
  return stored
    .map(({ document }) => document)
    .sort((first, second) => (first.name < second.name ? -1 : 1));
};

const openBytes = (device, bytes, size = bytes.length) =>
  openProjectFile(device, {
    file: { size, readBytes: async () => bytes },
    suffix: '(from file)',
  });

const withAnyId = project => ({ ...project, id: expect.any(String) });

const sourceDevice = await createDevice([villa, quickProject]);
const backup = await createBackupFile(sourceDevice, {
  t,
  date: new Date(2027, 2, 4),
});

const exportProject = async project =>
  (await createProjectFile(sourceDevice, { project, t })).bytes;
const replaceEntry = (path, bytes) =>
  zipSync({ ...unzipSync(backup.bytes), [path]: bytes });

test('a backup is named by its date', () => {
  expect(backup.name).toBe('Lintel backup - 2027-03-04.lintel');
});

test('a backup restores whole into an empty install', async () => {
  const device = await createDevice();
  await openBytes(device, backup.bytes);
  expect(await listProjects(device)).toEqual(
    [villa, quickProject].map(withAnyId),
  );
  expect(await device.mediaRepository.readJpeg(image.snapshot.mediaId)).toEqual(
    image.bytes,
  );
});

test('a backup leaves out deleted projects', async () => {
  const device = await createDevice([villa, quickProject]);
  await device.projectRepository.setDeleted(villa.id, true);
  const { bytes } = await createBackupFile(device, { t });
  expect(Object.keys(unzipSync(bytes))).toEqual([
    'lintel.json',
    `projects/${quickProject.id}.json`,
  ]);
});

test('opening an older version keeps the newer one beside it', async () => {
  const editedVilla = { ...villa, contingencyPct: 25 };
  const device = await createDevice([editedVilla]);
  await openBytes(device, await exportProject(villa));
  expect(await listProjects(device)).toEqual([
    editedVilla,
    withAnyId({ ...villa, name: 'Villa (from file)' }),
  ]);
});

test('an opened project has a new id, so that sync cannot overwrite its original', async () => {
  const { addedProjects } = await openBytes(
    await createDevice(),
    await exportProject(villa),
  );
  expect(addedProjects[0].id).not.toBe(villa.id);
});

test('opening a backup twice adds nothing the second time', async () => {
  const device = await createDevice();
  await openBytes(device, backup.bytes);
  expect(await openBytes(device, backup.bytes)).toMatchObject({
    addedProjects: [],
    existingCount: 2,
  });
});

test('a damaged project does not block the others in a backup', async () => {
  const bytes = replaceEntry(`projects/${villa.id}.json`, strToU8('{}'));
  expect(await openBytes(await createDevice(), bytes)).toMatchObject({
    addedProjects: [{ name: quickProject.name }],
    failures: [{ name: 'Villa' }],
  });
});

test('a project opens without its damaged image, which is counted', async () => {
  const bytes = replaceEntry(
    `media/${image.snapshot.mediaId}.jpg`,
    image.bytes.slice(1),
  );
  const { addedProjects, missingImageCount } = await openBytes(
    await createDevice(),
    bytes,
  );
  expect([addedProjects.length, missingImageCount]).toEqual([2, 1]);
});

const createExpandingArchive = () => {
  const projects = Array(21).fill({ id: 'a', name: 'A', sha256: '0' });
  return zipSync({
    'lintel.json': strToU8(JSON.stringify({ fileVersion: 1, projects })),
    'projects/a.json': [new Uint8Array(10 * 2 ** 20), { level: 0 }],
  });
};

const REFUSED_FILES = {
  'an empty file': [new Uint8Array(), /is empty/],
  'a photo': [image.bytes, /not a Lintel project file/],
  'another ZIP archive': [
    zipSync({ 'notes.txt': strToU8('hello') }),
    /not a Lintel project file/,
  ],
  'a truncated download': [
    backup.bytes.slice(0, -200),
    /damaged or incomplete/,
  ],
  'a newer file': [
    replaceEntry('lintel.json', strToU8('{"fileVersion":2}')),
    /newer version/,
  ],
  'a newer project': [
    await exportProject({ ...villa, formatVersion: 2 }),
    /newer version/,
  ],
  'an invalid project': [
    await exportProject({ ...villa, contingencyPct: 99 }),
    /contingencyPct/,
  ],
  'an oversized project': [
    await exportProject({ ...villa, notes: 'x'.repeat(6e6) }),
    /5 MB/,
  ],
  'an archive that unpacks to 210 MB': [createExpandingArchive(), /200 MB/],
};

for (const [name, [bytes, expectedMessage]] of Object.entries(REFUSED_FILES)) {
  test(`${name} is refused with its cause, and stores nothing`, async () => {
    const device = await createDevice();
    const refusal = await openBytes(device, bytes).catch(error => error);
    expect(t(refusal.messageKey, refusal.params)).toMatch(expectedMessage);
    expect(await listProjects(device)).toEqual([]);
  });
}

test('an oversized file is refused before it is read', async () => {
  await expect(
    openBytes(await createDevice(), null, 2 ** 30),
  ).rejects.toMatchObject({
    messageKey: 'documents:refusals.fileTooLarge',
  });
});

test('a flipped bit anywhere in a file is refused or changes nothing', async () => {
  const project = createFinalizedProject();
  const bytes = await exportProject(project);
  for (let index = 0; index < bytes.length; index += 3) {
    const damagedBytes = bytes.slice();
    damagedBytes[index] ^= 1 << (index % 8);
    const result = await openBytes(await createDevice(), damagedBytes).catch(
      error => error,
    );
    const openedProjects = isRefusal(result) ? [project] : result.addedProjects;
    expect(openedProjects).toEqual([withAnyId(project)]);
  }
});
