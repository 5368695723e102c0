import { spacing } from '../../../constants/theme.js';
import { createImage, createSpacer } from '../layout/items.js';
import {
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  createSectionTitle,
  flowBlocks,
} from './pageFrame.js';

const MAX_SNAPSHOTS_PER_PAGE = 2;

const createSnapshotBlock = (snapshot, maxHeight) => {
  const width = CONTENT_WIDTH;
  const height = Math.min(
    maxHeight,
    (width * snapshot.height) / snapshot.width,
  );
  return { height, items: [createImage(snapshot.mediaId, { width, height })] };
};

export const createSnapshotPages = context => {
  const { snapshots, t } = context;
  if (snapshots.length === 0) {
    return [];
  }
  const title = createSectionTitle(
    context,
    t('documents:sections.views', { count: snapshots.length }),
    t('documents:viewsNote'),
  );
  const rowCount = Math.min(snapshots.length, MAX_SNAPSHOTS_PER_PAGE);
  const maxHeight = (CONTENT_HEIGHT - title.height) / rowCount - spacing.lg;
  return flowBlocks(context, [
    title,
    ...snapshots.flatMap(snapshot => [
      createSnapshotBlock(snapshot, maxHeight),
      createSpacer(spacing.lg),
    ]),
  ]);
};
