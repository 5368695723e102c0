import { textStyles } from '../../../constants/documentTheme.js';
import { spacing } from '../../../constants/theme.js';
import { numberQuickRooms } from '../../estimate/index.js';
import { getRoomName } from '../../project/names.js';
import { alignBlocks, createSpacer, stackBlocks } from '../layout/items.js';
import { keepWithNext, repeatHeader } from '../layout/paginate.js';
import { createFigureColumn, createTable } from '../layout/table.js';
import {
  CONTENT_WIDTH,
  createHeading,
  createSectionTitle,
} from './pageFrame.js';

const BULLET_COLUMN = { width: 12 };
const ASSUMPTIONS_WIDTH = CONTENT_WIDTH * 0.54;

const createAssumptionList = (context, width) => {
  const { fonts, t, basis } = context;
  const columns = [
    { width: width / 2, isWrapped: true },
    { style: textStyles.strong },
  ];
  const table = createTable({ fonts, columns, width });
  return stackBlocks([
    createHeading(context, t('estimate:basis.assumptions')),
    ...basis.assumptions.map(({ label, value }) =>
      table.createRow([label, value]),
    ),
  ]);
};

const createExclusionList = (context, width) => {
  const { fonts, t, basis } = context;
  const table = createTable({ fonts, columns: [BULLET_COLUMN, {}], width });
  return stackBlocks([
    createHeading(context, t('estimate:basis.exclusions')),
    ...basis.exclusions.map(text =>
      table.createRow(['•', text], { rule: null }),
    ),
  ]);
};

const createQuickRoomRows = context => {
  const { project, fonts, t, formatter } = context;
  if (project.kind !== 'quick') {
    return [];
  }
  const width = CONTENT_WIDTH / 4;
  const columns = [
    { title: t('documents:columns.room') },
    { title: t('documents:columns.finishLevel'), width },
    { ...createFigureColumn(t('documents:columns.area')), width },
  ];
  const table = createTable({ fonts, columns, width: CONTENT_WIDTH });
  const header = table.createHeaderRow();
  const rows = numberQuickRooms(project.quickRooms).map(room =>
    table.createRow([
      getRoomName(room, t),
      t(`common:finishLevels.${room.finishLevel}`),
      formatter.formatArea(room.area),
    ]),
  );
  return [
    createHeading(context, t('documents:schedule.rooms')),
    keepWithNext(header),
    ...repeatHeader(header, rows),
    createSpacer(spacing.lg),
  ];
};

export const createBasisBlocks = context => {
  const { title, exclusions } = context.basis;
  const pitch = ASSUMPTIONS_WIDTH + spacing.xl;
  return [
    createSectionTitle(context, title),
    ...createQuickRoomRows(context),
    exclusions.length > 0
      ? alignBlocks(
          [
            createAssumptionList(context, ASSUMPTIONS_WIDTH),
            createExclusionList(context, CONTENT_WIDTH - pitch),
          ],
          pitch,
        )
      : createAssumptionList(context, CONTENT_WIDTH),
  ];
};
