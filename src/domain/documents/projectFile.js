/** The project file: a ZIP archive of projects and their images. docs/exports.md gives its layout. */
import {
  strFromU8,
  strToU8,
  unzipSync,
  Zip,
  ZipDeflate,
  ZipPassThrough,
} from 'fflate';
import { array, number, object, string } from 'yup';

import {
  MAX_DOCUMENT_BYTES,
  MAX_MEDIA_BYTES,
  MAX_NAME_LENGTH,
} from '../../constants/limits.js';
import { isRefusal, Refusal } from '../../utils/refusal.js';
import { createSlicePauser } from '../../utils/slices.js';
import { summarizeProject } from '../editing/summarizeProject.js';
import { sumBy } from '../geometry/collections.js';
import { listMediaIds } from '../project/listMediaIds.js';
import { validateProject } from '../project/validateProject.js';

const MAX_PROJECT_FILE_BYTES = 200 * 1024 * 1024;

const FILE_VERSION = 1;
const MANIFEST_PATH = 'lintel.json';
// Where a ZIP archive holds the name of its first entry.
const FIRST_ENTRY_NAME_OFFSET = 30;

const manifestSchema = object({
  fileVersion: number().required().oneOf([FILE_VERSION]),
  projects: array(
    object({
      id: string().required(),
      name: string().required().max(MAX_NAME_LENGTH),
      sha256: string().required(),
    }).required(),
  )
    .required()
    .min(1),
}).required();

const getProjectPath = projectId => `projects/${projectId}.json`;
const getImagePath = mediaId => `media/${mediaId}.jpg`;
const createRefusal = reason => new Refusal(`documents:refusals.${reason}`);

export const checkProjectFileSize = byteCount => {
  if (byteCount > MAX_PROJECT_FILE_BYTES) {
    throw createRefusal('fileTooLarge');
  }
};

const concatenateBytes = chunks => {
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
};

// fflate's own asynchronous API needs workers, which Hermes lacks.
const zipInSlices = async bytesByPath => {
  const pauseWhenDue = createSlicePauser();
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for (const [path, bytes] of Object.entries(bytesByPath)) {
    const entry = path.endsWith('.jpg')
      ? new ZipPassThrough(path)
      : new ZipDeflate(path);
    zip.add(entry);
    entry.push(bytes, true);
    await pauseWhenDue();
  }
  zip.end();
  return concatenateBytes(chunks);
};

/** `images` maps a media id to JPEG bytes; `hashBytes` resolves to a hexadecimal SHA-256. */
export const writeProjectFile = async ({ projects, images, hashBytes }) => {
  const manifest = { fileVersion: FILE_VERSION, projects: [] };
  const entries = {};
  let unpackedByteCount = 0;
  const pauseWhenDue = createSlicePauser();
  for (const project of projects) {
    await pauseWhenDue();
    const bytes = strToU8(JSON.stringify(project));
    const sha256 = await hashBytes(bytes);
    manifest.projects.push({ id: project.id, name: project.name, sha256 });
    entries[getProjectPath(project.id)] = bytes;
    unpackedByteCount += bytes.length;
  }
  for (const [mediaId, bytes] of images) {
    entries[getImagePath(mediaId)] = bytes;
    unpackedByteCount += bytes.length;
  }
  // The reserve covers the manifest and ZIP headers, so that a written file can always be opened.
  if (unpackedByteCount > MAX_PROJECT_FILE_BYTES - MAX_DOCUMENT_BYTES) {
    throw createRefusal('backupTooLarge');
  }
  return zipInSlices({
    [MANIFEST_PATH]: strToU8(JSON.stringify(manifest)),
    ...entries,
  });
};

/**
 * Returns `readEntry(path)`, which gives null for a missing or unreadable entry.
 * Sizes are checked before unpacking: fflate never inflates past a declared size.
 */
const createEntryReader = archiveBytes => {
  let unpackedByteCount = 0;
  return path => {
    const filter = ({ name, size, originalSize }) => {
      if (name === path) {
        unpackedByteCount += Math.max(size, originalSize);
        checkProjectFileSize(unpackedByteCount);
      }
      return name === path;
    };
    try {
      return unzipSync(archiveBytes, { filter })[path] ?? null;
    } catch (error) {
      if (isRefusal(error)) {
        throw error;
      }
      return null;
    }
  };
};

const parseJson = bytes => {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return null;
  }
};

// A truncated archive has lost its index, but still starts with its first entry.
const startsWithManifest = archiveBytes =>
  strToU8(MANIFEST_PATH).every(
    (byte, index) => archiveBytes[FIRST_ENTRY_NAME_OFFSET + index] === byte,
  );

const readManifest = (archiveBytes, readEntry) => {
  if (archiveBytes.length === 0) {
    throw createRefusal('emptyFile');
  }
  const bytes = readEntry(MANIFEST_PATH);
  if (!bytes && !startsWithManifest(archiveBytes)) {
    throw createRefusal('foreignFile');
  }
  const manifest =
    bytes?.length <= MAX_DOCUMENT_BYTES ? parseJson(bytes) : null;
  if (manifest?.fileVersion > FILE_VERSION) {
    throw createRefusal('newerFile');
  }
  if (!manifestSchema.isValidSync(manifest, { strict: true })) {
    throw createRefusal('damagedFile');
  }
  return manifest;
};

/** The schema cannot see every inconsistency, such as a line whose price item is missing. */
const canSummarize = project => {
  try {
    return Boolean(summarizeProject(project));
  } catch {
    return false;
  }
};

const parseProject = bytes => {
  if (bytes?.length > MAX_DOCUMENT_BYTES) {
    return new Refusal('common:refusals.projectTooLarge');
  }
  const document = bytes && parseJson(bytes);
  const result = document && validateProject(document);
  return isRefusal(result) || (result && canSummarize(result))
    ? result
    : createRefusal('damagedFile');
};

/**
 * Resolves to the intact `projects` and `images`, with `{ name, refusal }` in
 * `failures` for each other project. Throws a Refusal for an unreadable file.
 */
export const readProjectFile = async ({ bytes, hashBytes }) => {
  checkProjectFileSize(bytes.length);
  const readEntry = createEntryReader(bytes);
  // fflate ignores ZIP checksums, so a flipped bit could silently change a price.
  const readVerifiedEntry = async (path, sha256) => {
    const entry = readEntry(path);
    return entry && (await hashBytes(entry)) === sha256 ? entry : null;
  };

  const projects = [];
  const failures = [];
  const pauseWhenDue = createSlicePauser();
  for (const { id, name, sha256 } of readManifest(bytes, readEntry).projects) {
    await pauseWhenDue();
    const result = parseProject(
      await readVerifiedEntry(getProjectPath(id), sha256),
    );
    if (isRefusal(result)) {
      failures.push({ name, refusal: result });
    } else {
      projects.push(result);
    }
  }

  const images = new Map();
  for (const mediaId of new Set(projects.flatMap(listMediaIds))) {
    await pauseWhenDue();
    const image = await readVerifiedEntry(getImagePath(mediaId), mediaId);
    if (image && image.length <= MAX_MEDIA_BYTES) {
      images.set(mediaId, image);
    }
  }
  return { projects, images, failures };
};
