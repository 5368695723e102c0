/** Chooses one scale and layout for the sheets of all levels, so that they can be laid over each other. */
import {
  pageMetrics,
  paperSizes,
  PLAN_TEXT_SIZE,
} from '../../../constants/documentTheme.js';
import { drawLevel } from '../../drawing/index.js';
import { mergeBounds } from '../../geometry/bounds.js';
import { cacheByKey } from '../cacheByKey.js';
import { alignBlocks, stackBlocks } from '../layout/items.js';
import { getBoundsSize } from './drawingItems.js';
import { STANDARD_SCALES } from './scales.js';
import { createSchedules, SCHEDULE_GAP, SCHEDULE_WIDTHS } from './schedules.js';
import { createTitleBlock } from './titleBlock.js';

const PLAN_PADDING = 4;
const MAX_SCHEDULE_PITCH = 280;

/** Which schedules go on the sheet and which on a later page, in order of preference. */
const SCHEDULE_SPLITS = [
  { onSheet: ['openings', 'rooms'], offSheet: [], minRatio: 0 },
  { onSheet: ['doors', 'windows'], offSheet: ['rooms'], minRatio: 0 },
  // Below about 1:100 small rooms lose their labels, so the plan then takes the whole sheet.
  { onSheet: [], offSheet: ['openings', 'rooms'], minRatio: 96 },
];

const listPapers = paperSize => {
  const { width, height } = paperSizes[paperSize];
  return [
    { width, height },
    { width: height, height: width },
  ];
};

const getFrameSize = ({ width, height }) => ({
  width: width - 2 * pageMetrics.sheetMargin,
  height: height - pageMetrics.sheetMargin - pageMetrics.footerHeight,
});

const getMaxHeight = blocks => Math.max(...blocks.map(block => block.height));

const doesPlanFit = (bounds, scale, box) => {
  const { width, height } = getBoundsSize(bounds, scale.pointsPerMetre);
  return (
    width + 2 * PLAN_PADDING <= box.width &&
    height + 2 * PLAN_PADDING <= box.height
  );
};

/** Sets the schedules side by side under the plan. */
const arrangeBelow = (area, getSchedules) => {
  const pitch = Math.min((area.width - SCHEDULE_GAP) / 2, MAX_SCHEDULE_PITCH);
  const panels = getSchedules(pitch - SCHEDULE_GAP).map(schedules =>
    alignBlocks(schedules, pitch),
  );
  const planHeight = area.height - getMaxHeight(panels);
  return {
    panels,
    panelOrigin: [SCHEDULE_GAP, planHeight],
    planBox: { width: area.width, height: planHeight },
  };
};

/** Stacks the schedules to the right of the plan. Returns null if they are too tall. */
const arrangeBeside = (area, getSchedules, tableWidth) => {
  const panels = getSchedules(tableWidth).map(stackBlocks);
  const planWidth = area.width - tableWidth - SCHEDULE_GAP;
  return getMaxHeight(panels) + SCHEDULE_GAP > area.height
    ? null
    : {
        panels,
        panelOrigin: [planWidth, SCHEDULE_GAP],
        planBox: { width: planWidth, height: area.height },
      };
};

/** Returns the layout with the most schedules in which `bounds` fit, or undefined. */
const findLayout = (context, { bounds, scale, splits }) => {
  const { content, settings, formatter } = context;
  const sheets = listPapers(settings.paperSize).map(paper => {
    const frame = getFrameSize(paper);
    const titleBlocks = content.levels.map(level =>
      createTitleBlock(context, level, scale, frame.width),
    );
    const area = { ...frame, height: frame.height - getMaxHeight(titleBlocks) };
    return { paper, frame, titleBlocks, area };
  });
  const tableWidth = SCHEDULE_WIDTHS[formatter.unitSystem].table;

  return splits
    .filter(split => scale.ratio >= split.minRatio)
    .flatMap(({ getSchedules, offSheet }) =>
      sheets.flatMap(sheet =>
        [arrangeBeside, arrangeBelow]
          .map(arrange => arrange(sheet.area, getSchedules, tableWidth))
          .filter(Boolean)
          .map(arrangement => ({ ...sheet, ...arrangement, offSheet })),
      ),
    )
    .find(layout => doesPlanFit(bounds, scale, layout.planBox));
};

/**
 * Returns the layout at the largest standard scale that fits. `drawings`,
 * `titleBlocks` and `panels` have an entry for each level. `offSheet` names the
 * schedules that the panels lack.
 */
export const arrangeSheets = context => {
  const { content, settings, t, formatter, openingSchedule } = context;
  const wallBounds = mergeBounds(content.levels.map(level => level.bounds));
  const frames = listPapers(settings.paperSize).map(getFrameSize);
  const splits = SCHEDULE_SPLITS.map(split => ({
    ...split,
    getSchedules: cacheByKey(width =>
      content.levels.map(level =>
        createSchedules(context, level, { names: split.onSheet, width }).map(
          stackBlocks,
        ),
      ),
    ),
  }));

  // Drawing is the slow step, so scales at which the bare walls overflow are skipped.
  const scales = STANDARD_SCALES[formatter.unitSystem].filter(scale =>
    frames.some(frame => doesPlanFit(wallBounds, scale, frame)),
  );
  for (const scale of scales) {
    const drawings = content.levels.map(level =>
      drawLevel(level, {
        t,
        formatter,
        textSize: PLAN_TEXT_SIZE / scale.pointsPerMetre,
        hasOpeningDimensions: true,
        marksById: openingSchedule.marksById,
      }),
    );
    const bounds = mergeBounds(drawings.map(drawing => drawing.bounds));
    const layout = findLayout(context, { bounds, scale, splits });
    if (layout) {
      return { ...layout, scale, drawings, bounds };
    }
  }
  throw new Error(`No scale fits the bounds ${JSON.stringify(wallBounds)}`);
};
