import { textStyles } from '../../../constants/documentTheme.js';
import { spacing } from '../../../constants/theme.js';
import { numberQuickRooms } from '../../estimate/index.js';
import { getRoomName } from '../../project/names.js';
import { createSpacer, stackBlocks } from '../layout/items.js';
import { keepWithNext, repeatHeader } from '../layout/paginate.js';
import { createFigureColumn, createTable } from '../layout/table.js';
import {
  CONTENT_WIDTH,
  createHeading,
  createSectionTitle,
} from './pageFrame.js';

const BULLET_COLUMN = { width: 12 };

const createPageTable = ({ fonts }, columns) =>
  createTable({ fonts, columns, width: CONTENT_WIDTH });

const createBulletList = (context, texts) => {
  const table = createPageTable(context, [BULLET_COLUMN, {}]);
  return texts.map(text => table.createRow(['•', text], { rule: null }));
};

const createAssumptionRows = context => {
  const table = createPageTable(context, [
    { width: CONTENT_WIDTH / 2, isWrapped: true },
    { style: textStyles.strong },
  ]);
  return context.basis.assumptions.map(({ label, value }) =>
    table.createRow([label, value]),
  );
};

const createQuickRoomRows = context => {
  const { project, t, formatter } = context;
  if (project.kind !== 'quick') {
    return [];
  }
  const width = CONTENT_WIDTH / 4;
  const table = createPageTable(context, [
    { title: t('documents:columns.room') },
    { title: t('documents:columns.finishLevel'), width },
    { ...createFigureColumn(t('documents:columns.area')), width },
  ]);
  const header = table.createHeaderRow();
  const rows = numberQuickRooms(project.quickRooms).map(room =>
    table.createRow([
      getRoomName(room, t),
      t(`common:finishLevels.${room.finishLevel}`),
      formatter.formatArea(room.area),
    ]),
  );
  return [keepWithNext(header), ...repeatHeader(header, rows)];
};

export const createBasisBlocks = context => {
  const { t, basis } = context;
  const createPart = (heading, rows) =>
    rows.length > 0
      ? [createHeading(context, heading), ...rows, createSpacer(spacing.lg)]
      : [];
  return [
    createSectionTitle(context, basis.title),
    stackBlocks([
      ...createPart(
        t('estimate:basis.assumptions'),
        createAssumptionRows(context),
      ),
      ...createPart(
        t('estimate:basis.exclusions'),
        createBulletList(context, basis.exclusions),
      ),
    ]),
    ...createPart(t('documents:schedule.rooms'), createQuickRoomRows(context)),
  ];
};
