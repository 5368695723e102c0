/** A level's schedules of openings and of rooms. */
import { textStyles } from '../../../constants/documentTheme.js';
import { palette } from '../../../constants/theme.js';
import { listSolidWalls } from '../../building/index.js';
import { ROOM_TYPES } from '../../project/enums.js';
import { getRoomName } from '../../project/names.js';
import { createSpacer, stackBlocks } from '../layout/items.js';
import { keepWithNext, repeatHeader } from '../layout/paginate.js';
import { createFigureColumn, createTable } from '../layout/table.js';

export const SCHEDULE_GAP = 12;
const CELL_PADDING = 2;
const NO_VALUE = '–';

// Feet and inches with fractions need wider columns.
export const SCHEDULE_WIDTHS = {
  metric: { table: 194, size: 56, sill: 30, area: 46 },
  imperial: { table: 244, size: 92, sill: 44, area: 50 },
};

const createNumberColumn = (title, width) => ({
  ...createFigureColumn(title, textStyles.sheetFigure),
  width,
});

const createScheduleTable = (
  fonts,
  { title, columns, rows, footRows = [], width },
) => {
  if (rows.length === 0) {
    return [];
  }
  const table = createTable({ fonts, columns, width, padding: CELL_PADDING });
  const header = table.createHeaderRow(textStyles.smallLabel);
  const bodyRows = rows.map(cells => table.createRow(cells));
  const createUnruledRow = (cells, style) =>
    table.createRow(cells, { style, rule: null });
  return [
    keepWithNext(
      createUnruledRow(
        [{ text: title, span: columns.length }],
        textStyles.strong,
      ),
    ),
    keepWithNext(header),
    ...repeatHeader(header, [
      ...bodyRows.slice(0, -1),
      stackBlocks([
        bodyRows.at(-1),
        ...footRows.map(cells =>
          createUnruledRow(cells, textStyles.sheetStrong),
        ),
      ]),
    ]),
    createSpacer(SCHEDULE_GAP),
  ];
};

/** `type` limits the schedule to doors or to windows. */
const createOpeningSchedule = (context, level, width, type) => {
  const { fonts, t, formatter, openingSchedule } = context;
  const { formatDimension } = formatter;
  const widths = SCHEDULE_WIDTHS[formatter.unitSystem];
  const openingIds = new Set(level.openings.map(opening => opening.id));
  const levelRows = openingSchedule.rows
    .map(row => ({
      ...row,
      count: row.openingIds.filter(id => openingIds.has(id)).length,
    }))
    .filter(row => row.count > 0 && (!type || row.type === type));

  return createScheduleTable(fonts, {
    width,
    title: t(`documents:schedule.${type ? `${type}.title` : 'openings'}`),
    columns: [
      {
        title: t('documents:schedule.mark'),
        width: 22,
        style: { ...textStyles.sheetStrong, color: palette.brandOnTint },
      },
      { title: t('documents:schedule.type'), style: textStyles.sheetText },
      createNumberColumn(t('documents:schedule.openingSize'), widths.size),
      createNumberColumn(t('documents:schedule.sill'), widths.sill),
      createNumberColumn(t('documents:schedule.count'), 22),
    ],
    rows: levelRows.map(row => [
      row.mark,
      t(
        `documents:schedule.${row.type}.${row.isExternal ? 'external' : 'internal'}`,
      ),
      [row.width, row.height].map(formatDimension).join(' × '),
      row.type === 'window' ? formatDimension(row.sillHeight) : NO_VALUE,
      formatter.formatNumber(row.count),
    ]),
  });
};

const sortRooms = rooms =>
  [...rooms].sort(
    (first, second) =>
      ROOM_TYPES.indexOf(first.type) - ROOM_TYPES.indexOf(second.type) ||
      first.nameNumber - second.nameNumber ||
      second.area - first.area,
  );

/** The chains have no space to print wall thicknesses. */
const describeLevelSizes = (level, t, { formatDimension }) => {
  const thicknesses = listSolidWalls(level)
    .map(wall => wall.thickness)
    .sort((first, second) => first - second);
  const extremes = [thicknesses[0] ?? 0, thicknesses.at(-1) ?? 0];
  return t('documents:schedule.levelSizes', {
    thicknesses: [...new Set(extremes.map(formatDimension))].join(' – '),
    height: formatDimension(level.floorHeight),
  });
};

const createRoomSchedule = ({ fonts, t, formatter }, level, width) => {
  const widths = SCHEDULE_WIDTHS[formatter.unitSystem];
  const notes = [
    level.rooms.some(room => !room.isRectangular) &&
      t('documents:schedule.overallSize'),
    describeLevelSizes(level, t, formatter),
  ].filter(Boolean);
  return createScheduleTable(fonts, {
    width,
    title: t('documents:schedule.rooms'),
    columns: [
      { title: t('documents:columns.room'), style: textStyles.sheetText },
      createNumberColumn(t('documents:schedule.roomSize'), widths.size),
      createNumberColumn(t('documents:columns.area'), widths.area),
    ],
    rows: sortRooms(level.rooms).map(room => [
      getRoomName(room, t),
      (room.isRectangular ? '' : '≤ ') +
        [room.width, room.depth].map(formatter.formatDimension).join(' × '),
      formatter.formatArea(room.area),
    ]),
    footRows: [
      [
        { text: t('documents:sheet.floorArea'), span: 2 },
        formatter.formatArea(level.floorArea),
      ],
      ...notes.map(text => [{ text, span: 3, style: textStyles.small }]),
    ],
  });
};

const SCHEDULE_CREATORS = {
  openings: createOpeningSchedule,
  doors: (...args) => createOpeningSchedule(...args, 'door'),
  windows: (...args) => createOpeningSchedule(...args, 'window'),
  rooms: createRoomSchedule,
};

/** Returns a list of blocks for each of the `names` that has rows on `level`. */
export const createSchedules = (context, level, { names, width }) =>
  names
    .map(name => SCHEDULE_CREATORS[name](context, level, width))
    .filter(blocks => blocks.length > 0);
