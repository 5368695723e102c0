/** Pictures of the 3D view, kept with the project for the PDF. */
import { createId } from '../../utils/createId.js';
import { Refusal } from '../../utils/refusal.js';
import { memoizeByObject } from '../building/memoize.js';
import { getEstimateSettings } from '../estimate/settings.js';

export const SNAPSHOT_SIZE = { width: 1200, height: 800 };
export const SNAPSHOT_ASPECT = SNAPSHOT_SIZE.width / SNAPSHOT_SIZE.height;
export const SNAPSHOT_JPEG_QUALITY = 0.75;

// A PDF with this many snapshots stays under 1 MB.
export const MAX_SNAPSHOT_COUNT = 6;

/** Returns the largest rectangle of a snapshot's shape, centred in a surface. */
export const getSnapshotFrame = surface => {
  const width = Math.floor(
    Math.min(surface.width, surface.height * SNAPSHOT_ASPECT),
  );
  const height = Math.floor(width / SNAPSHOT_ASPECT);
  return {
    x: Math.floor((surface.width - width) / 2),
    y: Math.floor((surface.height - height) / 2),
    width,
    height,
  };
};

const hashText = text => {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  }
  return hash;
};

/** Changes with whatever a picture shows and the estimate prices. */
const getHouseHash = memoizeByObject(project =>
  hashText(
    JSON.stringify([
      project.levels.map(({ floorHeight, walls, openings, stairs }) => [
        floorHeight,
        walls,
        openings,
        stairs,
      ]),
      project.roof,
      project.finishes,
      getEstimateSettings(project).roofCovering,
    ]),
  ),
);

/** Whether the house has changed since the picture. A snapshot with no `houseHash` is taken as current. */
export const isSnapshotOutdated = (project, { houseHash }) =>
  houseHash !== undefined && houseHash !== getHouseHash(project);

/** `fields` must hold mediaId, width, height and createdAt. */
export const addSnapshot = (project, fields) =>
  project.snapshots.length >= MAX_SNAPSHOT_COUNT
    ? new Refusal('viewer:snapshots.tooMany', { limit: MAX_SNAPSHOT_COUNT })
    : {
        ...project,
        snapshots: [
          ...project.snapshots,
          { id: createId(), houseHash: getHouseHash(project), ...fields },
        ],
      };

export const deleteSnapshot = (project, snapshotId) => ({
  ...project,
  snapshots: project.snapshots.filter(({ id }) => id !== snapshotId),
});
