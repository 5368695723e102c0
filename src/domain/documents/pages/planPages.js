import { lineWidths, pageMetrics } from '../../../constants/documentTheme.js';
import { palette, spacing } from '../../../constants/theme.js';
import { getOpeningSchedule } from '../../drawing/index.js';
import { getLevelName } from '../../project/names.js';
import { createGroup, createRectangle, createSpacer } from '../layout/items.js';
import {
  arrangeSheets,
  SCHEDULE_CREATORS,
} from '../planSheet/arrangeSheets.js';
import { placeDrawing } from '../planSheet/drawingItems.js';
import {
  CONTENT_WIDTH,
  createHeading,
  createSectionTitle,
  flowBlocks,
} from './pageFrame.js';

const { sheetMargin } = pageMetrics;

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

/** Returns the pages of the schedules that the sheets had no space for. */
const createSchedulePages = (context, scheduleCreators) => {
  const blocks = context.content.levels.flatMap(level => {
    const scheduleBlocks = scheduleCreators
      .map(createSchedule => createSchedule(context, level, CONTENT_WIDTH))
      .filter(schedule => schedule.length > 0)
      .flatMap(schedule => [...schedule, createSpacer(spacing.lg)]);
    const levelName = getLevelName(level, level.index, context.t);
    return scheduleBlocks.length > 0
      ? [createHeading(context, levelName), ...scheduleBlocks]
      : [];
  });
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
    ...createSchedulePages(
      context,
      SCHEDULE_CREATORS.slice(layout.scheduleCount),
    ),
  ];
};
