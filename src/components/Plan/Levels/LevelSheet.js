import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../../constants/limits.js';
import { createLevelEdit } from '../../../domain/plan/edits/document.js';
import { deleteLevel, updateLevel } from '../../../domain/plan/edits/levels.js';
import { FLOOR_HEIGHT_RANGE } from '../../../domain/plan/ranges.js';
import { getLevelName } from '../../../domain/project/names.js';
import { useForm } from '../../../hooks/useForm.js';
import { isRefusal } from '../../../utils/refusal.js';
import {
  Button,
  Dialog,
  FormSheet,
  ListRow,
  RowGroup,
  SwitchRow,
  TextField,
} from '../../Common/index.js';
import { createLengthField } from '../sizeFields.js';
import { useEditorActions, useEditorContext } from '../usePlanEditor.js';
import RoomList from './RoomList.js';

const createEdit = changes =>
  createLevelEdit(source => updateLevel(source, changes));

const LevelSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { project, level } = useEditorContext();
  const { runEdit, submitEdit, setLevel } = useEditorActions();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { underlay } = level.source;
  const name = getLevelName(level, level.index, t);

  const form = useForm({
    fields: {
      name: { type: 'text', value: level.name, maxLength: MAX_NAME_LENGTH },
      floorHeight: createLengthField(level.floorHeight, FLOOR_HEIGHT_RANGE),
    },
    onSubmit: (_, changes) => {
      const result = form.isDirty && submitEdit(createEdit(changes));
      return isRefusal(result) ? result : onClose();
    },
  });

  const removeLevel = () => {
    onClose();
    const { levels } = runEdit(context =>
      deleteLevel(context.project, level.id),
    );
    setLevel(levels[Math.max(level.index - 1, 0)].id);
  };

  return (
    <FormSheet
      form={form}
      title={name}
      secondaryAction={
        project.levels.length > 1 && (
          <Button
            variant="dangerTint"
            label={t('plan:levels.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      onClose={onClose}
    >
      <TextField
        label={t('plan:fields.name')}
        placeholder={getLevelName({ name: '' }, level.index, t)}
        {...form.getFieldProps('name')}
      />
      <TextField
        label={t('plan:levels.floorHeight')}
        hint={t('plan:levels.floorHeightHint')}
        {...form.getFieldProps('floorHeight')}
      />
      {underlay && (
        <RowGroup>
          <SwitchRow
            icon="image-outline"
            title={t('plan:levels.showUnderlay')}
            value={underlay.isVisible}
            onChange={isVisible =>
              runEdit(createEdit({ underlay: { ...underlay, isVisible } }))
            }
          />
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('plan:levels.removeUnderlay')}
            trailing={null}
            onPress={() => runEdit(createEdit({ underlay: null }))}
          />
        </RowGroup>
      )}
      <RoomList onSelect={form.submit} />
      {isConfirmingDelete && (
        <Dialog
          isDestructive
          title={t('plan:levels.deleteTitle', { level: name })}
          message={t('plan:levels.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={removeLevel}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormSheet>
  );
};

export default LevelSheet;
