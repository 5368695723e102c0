import { useTranslation } from 'react-i18next';

import { useForm } from '../../../hooks/useForm.js';
import { FormSheet, SelectField } from '../../Common/index.js';
import PlanFields from '../PlanFields.js';
import {
  createMaterialOptions,
  createOpeningFields,
  createWallFields,
} from '../sizeFields.js';
import { useEditorActions, useEditorContext } from '../usePlanEditor.js';

const FIELD_NAMES = {
  wall: ['thickness', 'height'],
  door: ['width', 'height'],
  window: ['width', 'height', 'sillHeight'],
};

/** The size of the walls, doors or windows that are drawn next. `name` is 'wall', 'door' or 'window'. */
const ToolSettingsSheet = ({ name, onClose }) => {
  const { t } = useTranslation();
  const { updateSettings } = useEditorActions();
  const values = useEditorContext().settings[name];
  const form = useForm({
    fields:
      name === 'wall'
        ? {
            ...createWallFields(values),
            material: { type: 'choice', value: values.material },
          }
        : createOpeningFields(values),
    onSubmit: (_, changedValues) => {
      updateSettings(name, changedValues);
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t(`plan:settings.${name}`)} onClose={onClose}>
      <PlanFields form={form} names={FIELD_NAMES[name]} />
      {name === 'wall' && (
        <SelectField
          label={t('plan:fields.material')}
          options={createMaterialOptions(t)}
          {...form.getChoiceProps('material')}
        />
      )}
    </FormSheet>
  );
};

export default ToolSettingsSheet;
