import { useState } from 'react';

import {
  addQuickRooms,
  deleteQuickRoom,
  editQuickRoom,
  FINISH_FACTORS,
  QUICK_ROOM_AREA_RANGE,
  TYPICAL_ROOM_AREAS,
} from '../../domain/estimate/index.js';
import { FINISH_LEVELS, ROOM_TYPES } from '../../domain/project/enums.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useForm } from '../../hooks/useForm.js';
import { useRunEdit, useSubmitEdit } from '../../hooks/useSubmitEdit.js';
import {
  FieldRow,
  Button,
  ChipGroup,
  FormSheet,
  Segments,
  TextField,
} from '../Common/index.js';
import Note from '../Estimate/Note.js';

const COUNT_RANGE = { min: 1, max: 20 };
const ESSENTIAL_ROOM_TYPES = ['living', 'bedroom', 'kitchen', 'bath'];

const suggestRoomType = quickRooms =>
  ESSENTIAL_ROOM_TYPES.find(
    type => !quickRooms.some(room => room.type === type),
  ) ?? 'bedroom';

/** Edits `room`, or adds rooms when it is undefined. */
const RoomSheet = ({ room, onClose }) => {
  const { project, t, formatter } = useEstimate();
  const submitEdit = useSubmitEdit();
  const runEdit = useRunEdit();
  const [type, setType] = useState(
    room?.type ?? suggestRoomType(project.quickRooms),
  );
  const typicalArea = TYPICAL_ROOM_AREAS[type];

  const form = useForm({
    fields: {
      area: {
        type: 'area',
        value: room?.area ?? typicalArea,
        range: QUICK_ROOM_AREA_RANGE,
      },
      count: { type: 'number', value: 1, range: COUNT_RANGE, isInteger: true },
      finishLevel: {
        type: 'choice',
        value: (room ?? project.quickRooms.at(-1))?.finishLevel ?? 'standard',
      },
    },
    onSubmit: ({ count, ...fields }) =>
      submitEdit(
        current =>
          room
            ? editQuickRoom(current, room.id, { type, ...fields })
            : addQuickRooms(current, { type, ...fields }, count),
        onClose,
      ),
  });

  return (
    <FormSheet
      form={form}
      title={t(room ? 'estimate:quick.editRoom' : 'estimate:quick.addRoom')}
      submitLabel={t(room ? 'common:actions.save' : 'common:actions.add')}
      onClose={onClose}
      secondaryAction={
        room && (
          <Button
            variant="dangerTint"
            label={t('common:actions.delete')}
            onPress={() =>
              runEdit(current => deleteQuickRoom(current, room.id), onClose)
            }
          />
        )
      }
    >
      <ChipGroup
        label={t('estimate:quick.type')}
        options={ROOM_TYPES.map(value => ({
          value,
          label: t(`common:roomTypes.${value}`),
        }))}
        value={type}
        onChange={setType}
      />
      <FieldRow>
        <TextField
          label={t('estimate:quick.area')}
          hint={t('estimate:quick.typicalArea', {
            area: formatter.formatArea(typicalArea, 0),
          })}
          {...form.getFieldProps('area')}
        />
        {!room && (
          <TextField
            label={t('estimate:quick.count')}
            {...form.getFieldProps('count')}
          />
        )}
      </FieldRow>
      <Segments
        label={t('estimate:quick.finishLevel')}
        options={FINISH_LEVELS.map(value => ({
          value,
          label: t(`common:finishLevels.${value}`),
        }))}
        {...form.getChoiceProps('finishLevel')}
      />
      <Note>
        {t('estimate:quick.finishHint', {
          factor: formatter.formatNumber(
            FINISH_FACTORS[form.values.finishLevel],
            1,
            1,
          ),
        })}
      </Note>
    </FormSheet>
  );
};

export default RoomSheet;
