import { lineWidths, pageMetrics } from '../../../constants/documentTheme.js';
import { palette } from '../../../constants/theme.js';
import { getOpeningSchedule } from '../../drawing/index.js';
import { getLevelName } from '../../project/names.js';
import {
  alignBlocks,
  createGroup,
  createRectangle,
  stackBlocks,
} from '../layout/items.js';
import { arrangeSheets } from '../planSheet/arrangeSheets.js';
import { placeDrawing } from '../planSheet/drawingItems.js';
import { createSchedules, SCHEDULE_GAP } from '../planSheet/schedules.js';
import {
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  createHeading,
  createSectionTitle,
  flowBlocks,
} from './pageFrame.js';

const { sheetMargin } = pageMetrics;
const MAX_UNBROKEN_HEIGHT = CONTENT_HEIGHT / 2;

const createSheet = (layout, index) => {
  const { paper, frame, bounds, scale, planBox, panelOrigin } = layout;
  const { shapes } = layout.drawings[index];
  const titleBlock = layout.titleBlocks[index];
  const items = [
    placeDrawing({ bounds, shapes }, scale.pointsPerMetre, planBox),
    createGroup(...panelOrigin, layout.panels[index].items),
    createGroup(0, frame.height - titleBlock.height, titleBlock.items),
    createRectangle(frame, {
      stroke: palette.text,
      strokeWidth: lineWidths.medium,
    }),
  ];
  return {
    ...paper,
    margin: sheetMargin,
    items: [createGroup(sheetMargin, sheetMargin, items)],
  };
};

/** Sets a level's schedules side by side, unless they are so long that they should break across pages. */
const createLevelSchedules = (context, level, names) => {
  const pitch = (CONTENT_WIDTH + SCHEDULE_GAP) / names.length;
  const row = alignBlocks(
    createSchedules(context, level, { names, width: pitch - SCHEDULE_GAP }).map(
      stackBlocks,
    ),
    pitch,
  );
  if (row.height === 0) {
    return [];
  }
  return [
    createHeading(context, getLevelName(level, level.index, context.t)),
    ...(row.height <= MAX_UNBROKEN_HEIGHT
      ? [row]
      : createSchedules(context, level, {
          names,
          width: CONTENT_WIDTH,
        }).flat()),
  ];
};

const createSchedulePages = (context, names) => {
  const blocks = context.content.levels.flatMap(level =>
    createLevelSchedules(context, level, names),
  );
  const title = context.t('documents:sections.schedules');
  return blocks.length > 0
    ? flowBlocks(context, [createSectionTitle(context, title), ...blocks])
    : [];
};

export const createPlanPages = documentContext => {
  const { building, content, t } = documentContext;
  if (content.levels.length === 0) {
    return [];
  }
  const context = {
    ...documentContext,
    openingSchedule: getOpeningSchedule(building, t),
  };
  const layout = arrangeSheets(context);
  const [firstSheet, ...otherSheets] = content.levels.map((_, index) =>
    createSheet(layout, index),
  );
  const title = t('documents:sections.plans', { count: content.levels.length });
  return [
    { ...firstSheet, sectionTitles: [title] },
    ...otherSheets,
    ...createSchedulePages(context, layout.offSheet),
  ];
};
