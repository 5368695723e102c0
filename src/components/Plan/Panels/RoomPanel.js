import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../../constants/limits.js';
import {
  autoPlaceFurniture,
  hasEditedFurniture,
} from '../../../domain/furniture/index.js';
import { createLevelEdit } from '../../../domain/plan/edits/document.js';
import {
  getRoomTypeFields,
  updateRoom,
} from '../../../domain/plan/edits/rooms.js';
import { ROOM_SIZE_RANGE } from '../../../domain/plan/ranges.js';
import { FINISH_LEVELS, ROOM_TYPES } from '../../../domain/project/enums.js';
import { getRoomName } from '../../../domain/project/names.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import {
  Button,
  ChipGroup,
  RowGroup,
  Segments,
  SwitchRow,
  TextField,
} from '../../Common/index.js';
import PlanFields from '../PlanFields.js';
import { createLengthField, createOptions } from '../sizeFields.js';
import { useEditorActions, useEditorContext } from '../usePlanEditor.js';
import PanelFrame from './PanelFrame.js';
import RoomContents from './RoomContents.js';
import { usePanelForm } from './usePanelForm.js';

const getCourtyardFields = isCourtyard => ({
  isCourtyard,
  type: 'other',
  nameKey: isCourtyard ? 'courtyard' : null,
  nameNumber: null,
});

const RoomPanel = ({ element: room }) => {
  const { t } = useTranslation();
  const { formatArea, formatLength } = useFormatter();
  const { project } = useEditorContext();
  const { runEdit } = useEditorActions();

  const form = usePanelForm(
    {
      width: createLengthField(room.width, ROOM_SIZE_RANGE),
      depth: createLengthField(room.depth, ROOM_SIZE_RANGE),
      name: { type: 'text', value: room.name, maxLength: MAX_NAME_LENGTH },
    },
    changes => createLevelEdit(source => updateRoom(source, room.id, changes)),
  );

  return (
    <PanelFrame
      form={form}
      title={getRoomName(room, t)}
      summary={t('plan:room.summary', {
        area: formatArea(room.area),
        perimeter: formatLength(room.perimeter),
      })}
    >
      <PlanFields
        form={form}
        names={['width', 'depth']}
        labels={
          room.isRectangular
            ? {}
            : {
                width: t('plan:room.overallWidth'),
                depth: t('plan:room.overallDepth'),
              }
        }
      />
      {!room.isCourtyard && (
        <ChipGroup
          isLabelHidden
          label={t('plan:fields.type')}
          options={createOptions(ROOM_TYPES, 'common:roomTypes', t)}
          value={room.type}
          onChange={type =>
            form.applyChanges(getRoomTypeFields(project, room, type))
          }
        />
      )}
      <TextField
        label={t('plan:fields.name')}
        placeholder={getRoomName({ ...room, name: '' }, t)}
        {...form.getFieldProps('name')}
      />
      {!room.isCourtyard && (
        <Segments
          label={t('plan:fields.finishLevel')}
          options={createOptions(FINISH_LEVELS, 'common:finishLevels', t)}
          value={room.finishLevel}
          onChange={finishLevel => form.applyChanges({ finishLevel })}
        />
      )}
      <RowGroup>
        <SwitchRow
          title={t('plan:room.courtyard')}
          subtitle={t('plan:room.courtyardHint')}
          value={Boolean(room.isCourtyard)}
          onChange={isCourtyard =>
            form.applyChanges(getCourtyardFields(isCourtyard))
          }
        />
      </RowGroup>
      <RoomContents room={room} />
      {hasEditedFurniture(project, room.id) && (
        <Button
          variant="secondary"
          label={t('plan:room.resetFurniture')}
          onPress={() =>
            runEdit(context => autoPlaceFurniture(context.project, room.id))
          }
        />
      )}
    </PanelFrame>
  );
};

export default RoomPanel;
