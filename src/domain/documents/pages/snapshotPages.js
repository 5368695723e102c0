import { textStyles } from '../../../constants/documentTheme.js';
import { spacing } from '../../../constants/theme.js';
import { isSnapshotOutdated } from '../../scene/snapshots.js';
import { createImage, createSpacer, stackBlocks } from '../layout/items.js';
import {
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  createSectionTitle,
  createTextBlock,
  flowBlocks,
} from './pageFrame.js';

const MAX_SNAPSHOTS_PER_PAGE = 2;

const createOutdatedCaption = context =>
  stackBlocks([
    createSpacer(spacing.xs),
    createTextBlock(
      context,
      context.t('documents:outdatedView'),
      textStyles.caption,
    ),
  ]);

const createSnapshotBlock = (context, snapshot, maxHeight) => {
  const caption = isSnapshotOutdated(context.project, snapshot)
    ? createOutdatedCaption(context)
    : createSpacer(0);
  const width = CONTENT_WIDTH;
  const height = Math.min(
    maxHeight - caption.height,
    (width * snapshot.height) / snapshot.width,
  );
  return stackBlocks([
    { height, items: [createImage(snapshot.mediaId, { width, height })] },
    caption,
  ]);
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
      createSnapshotBlock(context, snapshot, maxHeight),
      createSpacer(spacing.lg),
    ]),
  ]);
};
