/** Moves projects between storage and project files. */
import {
  checkProjectFileSize,
  readProjectFile,
  writeProjectFile,
} from '../../domain/documents/projectFile.js';
import { copyProject } from '../../domain/project/copyProject.js';
import { listMediaIds } from '../../domain/project/listMediaIds.js';
import { createFile } from './createFile.js';
import { readImages } from './readImages.js';

const createArchive = async (
  services,
  { projects, mediaIds, t, ...nameParts },
) => {
  const images = await readImages(services, mediaIds);
  const count = mediaIds.length - images.size;
  return createFile({
    ...nameParts,
    extension: 'lintel',
    bytes: await writeProjectFile({
      projects,
      images,
      hashBytes: services.hashBytes,
    }),
    warnings: [count > 0 && t('documents:warnings.missingImages', { count })],
  });
};

export const createProjectFile = (services, { project, t }) =>
  createArchive(services, {
    projects: [project],
    mediaIds: listMediaIds(project),
    name: project.name,
    t,
  });

const listVisibleRows = async projectRepository =>
  (await projectRepository.listRows()).filter(row => !row.deleted);

const loadDocuments = (projectRepository, rows) =>
  Promise.all(
    rows.map(
      async ({ id }) => (await projectRepository.loadProject(id)).document,
    ),
  );

const formatLocalIsoDate = date =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');

export const createBackupFile = async (services, { t, date = new Date() }) => {
  // Oldest first, so that a restored list keeps its order.
  const rows = (await listVisibleRows(services.projectRepository)).sort(
    (first, second) => (first.updatedAt < second.updatedAt ? -1 : 1),
  );
  return createArchive(services, {
    projects: await loadDocuments(services.projectRepository, rows),
    mediaIds: [...new Set(rows.flatMap(row => row.summary.mediaIds))],
    name: t('documents:fileNames.backup'),
    detail: formatLocalIsoDate(date),
    t,
  });
};

const getContentKey = project =>
  JSON.stringify({ ...project, id: null, name: null });

/**
 * Returns the copy of `project` to store, or null if one of `rows` already holds
 * it. The id is always new: the old one would replace a project here or, through sync, elsewhere.
 */
const prepareCopy = async (
  { projectRepository, createUuid },
  { project, rows, suffix },
) => {
  const renamedCopy = copyProject(project, { id: createUuid(), suffix });
  const namesakes = await loadDocuments(
    projectRepository,
    rows.filter(row =>
      [project.name, renamedCopy.name].includes(row.summary.name),
    ),
  );
  if (namesakes.map(getContentKey).includes(getContentKey(project))) {
    return null;
  }
  return namesakes.some(({ name }) => name === project.name)
    ? renamedCopy
    : { ...project, id: renamedCopy.id };
};

/**
 * Adds the projects of a picked `file`, with `suffix` after a name that is taken.
 * Resolves to `{ addedProjects, existingCount, failures, missingImageCount }`.
 */
export const openProjectFile = async (services, { file, suffix }) => {
  const { projectRepository, mediaRepository, hashBytes } = services;
  checkProjectFileSize(file.size);
  const { projects, images, failures } = await readProjectFile({
    bytes: await file.readBytes(),
    hashBytes,
  });
  if (projects.length === 0) {
    throw failures[0].refusal;
  }

  for (const bytes of images.values()) {
    await mediaRepository.saveJpeg(bytes);
  }
  const rows = await listVisibleRows(projectRepository);
  const addedProjects = [];
  for (const project of projects) {
    const copy = await prepareCopy(services, { project, rows, suffix });
    if (copy) {
      await projectRepository.saveProject(copy);
      addedProjects.push(copy);
    }
  }
  services.requestPersistentStorage?.();

  const mediaIds = [...new Set(addedProjects.flatMap(listMediaIds))];
  const arePresent = await Promise.all(mediaIds.map(mediaRepository.hasJpeg));
  return {
    addedProjects,
    existingCount: projects.length - addedProjects.length,
    failures,
    missingImageCount: arePresent.filter(isPresent => !isPresent).length,
  };
};
